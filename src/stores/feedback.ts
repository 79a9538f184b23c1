import { createStore } from 'zustand';

export interface ConfirmationTexts {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Toast {
  tone: 'success' | 'error';
  message: string;
}

interface FeedbackState {
  toast: Toast | null;
  confirmation: (ConfirmationTexts & { resolve(isConfirmed: boolean): void }) | null;
  /** Open sheets and dialogs. While above 0, screen readers skip the screen behind them. */
  overlayCount: number;
}

export function createFeedbackStore() {
  return createStore<FeedbackState>(() => ({ toast: null, confirmation: null, overlayCount: 0 }));
}

export type FeedbackStore = ReturnType<typeof createFeedbackStore>;
