import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { createStylesHook } from '../theme/theme';

interface AppTextProps extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
}

export const AppText = memo(
  ({ variant = 'body', color = 'text', style, ...props }: AppTextProps) => {
    const colorStyle = useColorStyles()[color];
    return <Text {...props} style={[styles.text, variants[variant], colorStyle, style]} />;
  },
);

const variants = StyleSheet.create({
  display: { fontSize: 28, lineHeight: 34, fontWeight: '800' },
  headline: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  title: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  medium: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  note: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
});

const useColorStyles = createStylesHook(colors =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
