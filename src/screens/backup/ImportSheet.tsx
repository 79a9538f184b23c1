import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { ValueRow } from '../../components/ValueRow';
import type { Backup, RecordKind } from '../../domain/backup';
import { useStores } from '../../hooks/appContext';
import { useFeedback } from '../../hooks/useFeedback';
import { useTask } from '../../hooks/useTask';
import { importBackup, type ImportPlan } from '../../stores/backup';

export interface ImportPreview {
  backup: Backup;
  plan: ImportPlan;
}

/** The other kinds have one record, for which a count says nothing. */
const COUNTED_KINDS: RecordKind[] = ['calculations', 'routes', 'vehicles'];

function describeChanges({ kind, added, updated }: ImportPlan[number], t: TFunction): string {
  if (!COUNTED_KINDS.includes(kind)) {
    return t('backup.import.fromBackup');
  }
  return [
    added.length > 0 && t('backup.import.added', { count: added.length }),
    updated.length > 0 && t('backup.import.updated', { count: updated.length }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Shows what a validated backup will change, and imports it on confirmation. */
export function ImportSheet({ backup, plan, onDismiss }: ImportPreview & { onDismiss(): void }) {
  const { t, i18n } = useTranslation();
  const stores = useStores();
  const { showSuccess } = useFeedback();
  const { runTask, isRunning } = useTask();
  const changes = plan.filter(({ added, updated }) => added.length + updated.length > 0);
  const keptCount = plan.reduce((sum, { kept }) => sum + kept.length, 0);

  async function confirmImport() {
    if (await runTask(() => importBackup(stores, backup), t('backup.import.interrupted'))) {
      onDismiss();
      // The import can change the language, which this render's `t` would not follow.
      const lng = stores.preferences.getValue().language ?? i18n.language;
      showSuccess(t('backup.import.imported', { lng }));
    }
  }

  return (
    <Sheet
      title={t('backup.import.previewTitle', { exportedAt: backup.exportedAt })}
      onDismiss={() => !isRunning && onDismiss()}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={t('actions.cancel')}
            disabled={isRunning}
            onPress={onDismiss}
          />
          <Button
            label={t('backup.import.confirm')}
            isLoading={isRunning}
            onPress={confirmImport}
          />
        </ButtonRow>
      }
    >
      {changes.map(change => (
        <ValueRow
          key={change.kind}
          label={t(`backup.kinds.${change.kind}`)}
          value={describeChanges(change, t)}
          valueColor="onTonal"
        />
      ))}
      <Notice
        tone="neutral"
        icon="shield-check-outline"
        title={t('backup.import.deletesNothing')}
        message={keptCount > 0 ? t('backup.import.kept', { count: keptCount }) : undefined}
      />
    </Sheet>
  );
}
