import { useMemo } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';
import type { ConfirmationTexts, Toast } from '../stores/feedback';
import { useFeedbackStore, useServices } from './appContext';

export function useFeedback() {
  const store = useFeedbackStore();
  const { haptics } = useServices();

  return useMemo(() => {
    function showToast(toast: Toast) {
      Keyboard.dismiss();
      haptics.play(toast.tone);
      AccessibilityInfo.announceForAccessibility(toast.message);
      store.setState({ toast });
    }

    return {
      showSuccess: (message: string) => showToast({ tone: 'success', message }),
      showError: (message: string) => showToast({ tone: 'error', message }),

      /** Opens a dialog and resolves with whether the user confirmed. */
      requestConfirmation(texts: ConfirmationTexts): Promise<boolean> {
        store.getState().confirmation?.resolve(false);
        return new Promise(resolve => store.setState({ confirmation: { ...texts, resolve } }));
      },
    };
  }, [store, haptics]);
}
