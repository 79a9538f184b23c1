import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedbackStore } from '../hooks/appContext';
import { createStylesHook, PAGE_PADDING } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';

const SLIDE_DISTANCE = 120;

interface SheetProps {
  title: string;
  onDismiss(): void;
  footer?: ReactNode;
  /** Keeps the sheet at full height, for content whose length changes as the user types. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * Renders `children` above every screen for as long as it is mounted. They see the app's
 * providers, but no navigation or form context. The state of a text input belongs inside, because
 * props reach a portal one render late and the cursor would jump.
 */
export function SheetPortal({ children }: { children: ReactNode }) {
  const feedbackStore = useFeedbackStore();

  useEffect(() => {
    Keyboard.dismiss();
    feedbackStore.setState(state => ({ overlayCount: state.overlayCount + 1 }));
    return () => feedbackStore.setState(state => ({ overlayCount: state.overlayCount - 1 }));
  }, [feedbackStore]);

  return <Portal>{children}</Portal>;
}

/** The visible part of a bottom sheet. Render it inside `SheetPortal`. */
export function SheetFrame({ title, onDismiss, footer, isFullHeight, children }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(SLIDE_DISTANCE));

  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 200,
      easing,
      useNativeDriver: true,
    });
    slide.start();
    return slide.stop;
  }, [translateY]);

  return (
    <Modal
      visible
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('actions.dismiss')}
      style={styles.modal}
      contentContainerStyle={layoutStyles.fullHeight}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + 8 }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.sheet,
            isFullHeight && layoutStyles.fill,
            { paddingBottom: insets.bottom, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <AppText variant="title" role="heading" style={layoutStyles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('actions.close')} onPress={onDismiss} />
          </View>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A bottom sheet with no text input of its own. It is open for as long as it is mounted. */
export function Sheet(props: SheetProps) {
  return (
    <SheetPortal>
      <SheetFrame {...props} />
    </SheetPortal>
  );
}

const useStyles = createStylesHook(colors => ({
  modal: { marginTop: 0, marginBottom: 0, overflow: 'hidden' },
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.card,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: PAGE_PADDING,
    paddingRight: 4,
    paddingVertical: 6,
  },
  content: { paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING, gap: 12 },
}));
