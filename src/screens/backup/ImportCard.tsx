import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  type BackupRefusal,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_MEGABYTES,
  parseBackup,
} from '../../domain/backup';
import { useServices, useStores } from '../../hooks/appContext';
import { useTask } from '../../hooks/useTask';
import { planImport } from '../../stores/backup';
import { type ImportPreview, ImportSheet } from './ImportSheet';
import { useOutcomeNotice } from './useOutcomeNotice';

export function ImportCard() {
  const { t } = useTranslation();
  const stores = useStores();
  const { files } = useServices();
  const { runTask, isRunning } = useTask();
  const { notice, showOutcome, clearOutcome } = useOutcomeNotice();
  const [preview, setPreview] = useState<ImportPreview | null>(null);

  function showRefusal(refusal: BackupRefusal) {
    const path = refusal.cause === 'invalidRecord' ? refusal.path : '';
    const values = { path, maxMegabytes: MAX_BACKUP_MEGABYTES };
    const message = t(`backup.import.refusals.${refusal.cause}`, values);
    showOutcome({ tone: 'danger', title: t('backup.import.refusedTitle'), message });
  }

  async function previewBackup(text: string) {
    const parsed = parseBackup(text);
    if (parsed.status === 'refused') {
      showRefusal(parsed.refusal);
      return;
    }
    const plan = await planImport(stores, parsed.backup);
    if (plan.some(({ added, updated }) => added.length + updated.length > 0)) {
      setPreview({ backup: parsed.backup, plan });
    } else {
      const title = t('backup.import.upToDateTitle');
      showOutcome({ tone: 'success', title, message: t('backup.import.upToDateMessage') });
    }
  }

  async function pickBackup() {
    clearOutcome();
    const file = await files.pickTextFile(MAX_BACKUP_BYTES);
    if (file.status === 'picked') {
      await previewBackup(file.text);
    } else if (file.status === 'tooLarge') {
      showRefusal({ cause: 'tooLarge' });
    }
  }

  return (
    <Card title={t('backup.import.title')}>
      {notice ?? (
        <AppText variant="note" color="textSecondary">
          {t('backup.import.message', { maxMegabytes: MAX_BACKUP_MEGABYTES })}
        </AppText>
      )}
      <Button
        variant="tonal"
        icon="folder-open"
        label={t('backup.import.pick')}
        isLoading={isRunning}
        onPress={() => runTask(pickBackup, t('backup.import.readFailed'))}
      />
      {preview && <ImportSheet {...preview} onDismiss={() => setPreview(null)} />}
    </Card>
  );
}
