import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { CONTROL_RADIUS, createStylesHook, MIN_TARGET_SIZE } from '../../theme/theme';
import { AppText } from '../AppText';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, children }: FieldTexts & { children: ReactNode }) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

export const useFieldStyles = createStylesHook(colors => ({
  frame: { gap: 6 },
  box: {
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  focusedBox: { borderColor: colors.onTonal },
  invalidBox: { borderColor: colors.danger },
  boxContent: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
}));
