import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';
import { useTask } from './useTask';

interface DeletionTexts {
  title: string;
  message: string;
  successMessage: string;
}

/** Returns a function that asks, runs `remove`, and resolves with whether the record is gone. */
export function useDeletion() {
  const { t } = useTranslation();
  const { requestConfirmation, showSuccess } = useFeedback();
  const { runTask } = useTask();

  return useCallback(
    async ({ successMessage, ...texts }: DeletionTexts, remove: () => Promise<void>) => {
      const confirmation = { ...texts, confirmLabel: t('actions.delete'), isDestructive: true };
      const isDeleted =
        (await requestConfirmation(confirmation)) &&
        (await runTask(remove, t('storage.deleteFailed')));
      if (isDeleted) {
        showSuccess(successMessage);
      }
      return isDeleted;
    },
    [requestConfirmation, runTask, showSuccess, t],
  );
}
