import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Notice } from '../../components/Notice';
import { useServices } from '../../hooks/appContext';

const TONE_HAPTICS = { success: 'success', warning: 'warning', danger: 'error' } as const;

interface Outcome {
  tone: keyof typeof TONE_HAPTICS;
  title?: string;
  message: string;
}

/** An outcome that must stay on screen for longer than a toast. The caller renders `notice`. */
export function useOutcomeNotice() {
  const { haptics } = useServices();
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function showOutcome(newOutcome: Outcome) {
    const { tone, title, message } = newOutcome;
    haptics.play(TONE_HAPTICS[tone]);
    AccessibilityInfo.announceForAccessibility(title ? `${title} ${message}` : message);
    setOutcome(newOutcome);
  }

  return {
    notice: outcome && <Notice {...outcome} />,
    showOutcome,
    clearOutcome: () => setOutcome(null),
  };
}
