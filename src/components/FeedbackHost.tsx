import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Portal, Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';
import { useFeedbackStore } from '../hooks/appContext';
import { CONTROL_RADIUS, TAB_BAR_HEIGHT } from '../theme/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Sheet } from './Sheet';

const TOAST_DURATIONS_MS = { success: 2500, error: 8000 };
const FOOTER_HEIGHT = 70;

function ToastBar() {
  const store = useFeedbackStore();
  const toast = useStore(store, state => state.toast);
  if (!toast) {
    return null;
  }
  return (
    <Snackbar
      key={toast.message}
      visible
      duration={TOAST_DURATIONS_MS[toast.tone]}
      onDismiss={() => store.setState({ toast: null })}
      wrapperStyle={styles.toastWrapper}
      style={styles.toast}
    >
      <View style={layoutStyles.row}>
        <Icon name={toast.tone === 'error' ? 'alert-circle' : 'check-circle'} color="background" />
        <AppText color="background" style={layoutStyles.fill}>
          {toast.message}
        </AppText>
      </View>
    </Snackbar>
  );
}

function ConfirmationSheet() {
  const { t } = useTranslation();
  const store = useFeedbackStore();
  const confirmation = useStore(store, state => state.confirmation);
  if (!confirmation) {
    return null;
  }
  const { title, message, confirmLabel, cancelLabel, isDestructive, resolve } = confirmation;

  function submitAnswer(isConfirmed: boolean) {
    store.setState({ confirmation: null });
    resolve(isConfirmed);
  }

  return (
    <Sheet
      title={title}
      onDismiss={() => submitAnswer(false)}
      footer={
        <ButtonRow>
          <Button
            variant="tonal"
            label={cancelLabel ?? t('actions.cancel')}
            onPress={() => submitAnswer(false)}
          />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => submitAnswer(true)}
          />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}

/** Layers the screens, then the sheets, then the toast. */
export function FeedbackHost({ children }: { children: ReactNode }) {
  const isCovered = useStore(useFeedbackStore(), state => state.overlayCount > 0);
  return (
    <>
      <Portal.Host>
        <View style={layoutStyles.fill} collapsable={false} aria-hidden={isCovered}>
          {children}
        </View>
        <ConfirmationSheet />
      </Portal.Host>
      <ToastBar />
    </>
  );
}

const styles = StyleSheet.create({
  toastWrapper: { bottom: TAB_BAR_HEIGHT + FOOTER_HEIGHT },
  toast: { borderRadius: CONTROL_RADIUS, pointerEvents: 'none' },
});
