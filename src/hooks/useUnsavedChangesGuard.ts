import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from './useFeedback';

/** What the header's arrow, the system's back gesture and a tap on the active tab dispatch. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP', 'POP_TO_TOP'];

/** Returns a function that resolves with whether the user agrees to lose their edits. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const { requestConfirmation } = useFeedback();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks before the user goes back from a screen with unsaved changes. A screen that leaves through
 * `navigate`, `popTo`, `replace` or `reset`, as after saving, is not asked.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  // Arming the guard re-renders the navigators, which must not delay the first keystroke's frame.
  usePreventRemove(useDeferredValue(hasUnsavedChanges), async ({ data: { action } }) => {
    if (!BACK_ACTION_TYPES.includes(action.type) || 'isDiscardConfirmed' in action) {
      navigation.dispatch(action);
    } else if (await confirmDiscard()) {
      // The mark travels with the action, so other screens that it closes do not ask again.
      const confirmedAction = { ...action, isDiscardConfirmed: true };
      navigation.dispatch(confirmedAction);
    }
  });
}
