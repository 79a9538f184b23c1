import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, PAGE_PADDING, TAB_BAR_HEIGHT } from '../theme/theme';
import { layoutStyles } from './layoutStyles';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/**
 * The room kept under the focused input for its error or an offer's verdict. A short phone gets
 * less, or the input itself would scroll under the header.
 */
function getKeyboardClearance(windowHeight: number): number {
  return Math.min(96, Math.max(8, windowHeight - 620));
}

interface ScreenProps extends ScreenHeaderProps {
  /** The main actions. The footer rises with the keyboard. */
  footer?: ReactNode;
  /** False gives `children` the bare remaining space, for a screen with its own list. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function Screen({ footer, isScrollable = true, children, ...headerProps }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const navigation = useNavigation();
  const { key } = useRoute();
  const isRootScreen = useNavigationState(state => state.routes[0]?.key === key);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <View style={styles.screen}>
      <ScreenHeader {...headerProps} onBack={isRootScreen ? undefined : navigation.goBack} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={layoutStyles.fill}
          contentContainerStyle={styles.content}
          bottomOffset={footerHeight + getKeyboardClearance(windowHeight)}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={layoutStyles.fill}>{children}</View>
      )}
      {footer && (
        // The keyboard covers the tab bar, so the footer rises by that much less.
        <KeyboardStickyView offset={{ opened: TAB_BAR_HEIGHT + insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, padding: PAGE_PADDING, gap: 12 },
  footer: {
    backgroundColor: colors.card,
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingHorizontal: PAGE_PADDING,
    paddingVertical: 10,
    gap: 8,
  },
}));
