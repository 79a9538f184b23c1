import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ExportCard } from './ExportCard';
import { ImportCard } from './ImportCard';

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')}>
      <Notice tone="info" icon="cellphone-lock" message={t('backup.intro')} />
      <ExportCard />
      <ImportCard />
    </Screen>
  );
}
