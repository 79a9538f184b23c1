import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { Calculation } from '../domain/calculation';
import { createShareMessage } from '../i18n/createShareMessage';
import { saveCalculation } from '../stores/saveCalculation';
import { useServices, useStores } from './appContext';
import { useDeletion } from './useDeletion';
import { useFeedback } from './useFeedback';
import { useTask } from './useTask';
import { useToday } from './useToday';

/** Returns a function that stores a calculation, confirms it, and resolves with its success. */
export function useCalculationSave() {
  const { t } = useTranslation();
  const stores = useStores();
  const today = useToday();
  const { showSuccess } = useFeedback();
  const { runTask } = useTask();
  return (calculation: Calculation) =>
    runTask(async () => {
      await saveCalculation(stores, calculation, today);
      showSuccess(t('calculations.saved'));
    });
}

export function useCalculationShare() {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { runTask } = useTask();
  return (calculation: Calculation) =>
    runTask(() => sharing.shareText(createShareMessage(calculation, t)), t('share.failed'));
}

export function useCalculationDeletion() {
  const { t } = useTranslation();
  const { calculations } = useStores();
  const deleteRecord = useDeletion();
  return useCallback(
    (id: string) => {
      const texts = {
        title: t('calculations.deleteTitle'),
        message: t('calculations.deleteMessage', { title: calculations.findRecord(id)?.title }),
        successMessage: t('calculations.deleted'),
      };
      return deleteRecord(texts, () => calculations.remove(id));
    },
    [calculations, deleteRecord, t],
  );
}
