import type { ColorName } from '../theme/colors';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { text: ColorName; fill: ColorName }> = {
  neutral: { text: 'textSecondary', fill: 'subtle' },
  info: { text: 'onTonal', fill: 'tonal' },
  success: { text: 'success', fill: 'successTint' },
  warning: { text: 'warning', fill: 'warningTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
};
