import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

/** The library's default options follow the system's haptics setting. */
export const nativeHapticsService: Services['haptics'] = {
  play: intent => trigger(FEEDBACK_TYPES[intent]),
};
