import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { CARD_RADIUS, createStylesHook } from '../theme/theme';
import { AppText } from './AppText';

interface CardProps {
  title?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, style, children }: CardProps) {
  const styles = useCardStyles();
  return (
    <View style={[styles.surface, styles.content, style]}>
      {title && (
        <AppText variant="strong" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

/** Exported for cards that are pressable as a whole. */
export const useCardStyles = createStylesHook(colors => ({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: CARD_RADIUS,
  },
  content: { padding: 14, gap: 12 },
}));
