import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { ColorName } from '../theme/colors';
import { CONTROL_RADIUS, MIN_TARGET_SIZE, useColors } from '../theme/theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { text: 'onPrimary', fill: 'primary' },
  tonal: { text: 'onTonal', fill: 'tonal' },
  danger: { text: 'danger', fill: 'dangerTint' },
  text: { text: 'onTonal', fill: null },
} satisfies Record<string, { text: ColorName; fill: ColorName | null }>;

const DISABLED_COLORS = { text: 'textMuted', fill: 'subtle' } as const;

/** Past this, a footer's stacked buttons and the keyboard would leave no room for the form. */
const MAX_FONT_SCALE = 1.4;

export interface ButtonAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  disabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Unlike Paper's Button, its label wraps instead of being cut under large text. */
export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, disabled, isLoading, style } = props;
  const colors = useColors();
  const { text, fill } = disabled ? DISABLED_COLORS : VARIANT_COLORS[variant];

  return (
    <Touchable
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
      contentStyle={styles.content}
    >
      {isLoading ? (
        <View aria-hidden>
          <ActivityIndicator size={18} color={colors[text]} />
        </View>
      ) : (
        icon && <Icon name={icon} color={text} size={20} />
      )}
      <AppText
        variant="strong"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={text}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: CONTROL_RADIUS, justifyContent: 'center', maxWidth: '100%' },
  content: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 12,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
