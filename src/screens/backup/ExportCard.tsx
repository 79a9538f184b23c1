import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { MAX_BACKUP_MEGABYTES } from '../../domain/backup';
import { toIsoDate } from '../../domain/dates';
import { useServices, useStores } from '../../hooks/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useTask } from '../../hooks/useTask';
import { exportBackup } from '../../stores/backup';
import { RecordCounts } from './RecordCounts';
import { useOutcomeNotice } from './useOutcomeNotice';

type Destination = 'file' | 'shareSheet';

export function ExportCard() {
  const { t } = useTranslation();
  const stores = useStores();
  const { clock, files, sharing } = useServices();
  const { showSuccess } = useFeedback();
  const { runTask, isRunning } = useTask();
  const { notice, showOutcome, clearOutcome } = useOutcomeNotice();
  const [lastDestination, setLastDestination] = useState<Destination | null>(null);

  async function deliverBackup(destination: Destination) {
    setLastDestination(destination);
    clearOutcome();
    const now = clock.getNow();
    const result = await exportBackup(stores, now);
    if (result.status === 'tooLarge') {
      const message = t('backup.export.tooLarge', { maxMegabytes: MAX_BACKUP_MEGABYTES });
      showOutcome({ tone: 'danger', message });
      return;
    }
    if (result.omittedCount > 0) {
      const message = t('backup.export.omitted', { count: result.omittedCount });
      showOutcome({ tone: 'warning', message });
    }
    const fileName = t('backup.fileName', { date: toIsoDate(now) });
    const file = await files.createTextFile(result.text, fileName, 'application/json');
    if (destination === 'shareSheet') {
      await sharing.shareFile(file);
    } else if ((await files.saveFile(file)) === 'saved') {
      showSuccess(t('backup.export.saved'));
    }
  }

  const getButtonProps = (destination: Destination) => ({
    isLoading: isRunning && lastDestination === destination,
    onPress: () => runTask(() => deliverBackup(destination), t('backup.export.failed')),
  });

  return (
    <Card title={t('backup.export.title')}>
      <RecordCounts />
      <AppText variant="note" color="textSecondary">
        {t('backup.export.message')}
      </AppText>
      {notice}
      <Columns minWidth={155}>
        <Button
          variant="tonal"
          icon="share-variant"
          label={t('backup.export.share')}
          {...getButtonProps('shareSheet')}
        />
        <Button icon="download" label={t('backup.export.save')} {...getButtonProps('file')} />
      </Columns>
    </Card>
  );
}
