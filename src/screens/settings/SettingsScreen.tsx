import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { CostsGroup } from './CostsGroup';
import { FleetGroup } from './FleetGroup';
import { GeneralGroup } from './GeneralGroup';
import { TableGroup } from './TableGroup';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.SettingsTab')}>
      <CostsGroup />
      <FleetGroup />
      <TableGroup />
      <GeneralGroup />
    </Screen>
  );
}
