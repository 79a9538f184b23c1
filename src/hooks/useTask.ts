import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/** Runs a user's action: one at a time, so a double tap acts once, and with a toast on failure. */
export function useTask() {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  /** Resolves with whether `task` ran and succeeded. The default message is for a failed write. */
  const runTask = useCallback(
    async (task: () => Promise<unknown>, errorMessage?: string): Promise<boolean> => {
      if (isRunningRef.current) {
        return false;
      }
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await task();
        return true;
      } catch {
        showError(errorMessage ?? t('storage.saveFailed'));
        return false;
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [showError, t],
  );

  return { runTask, isRunning };
}
