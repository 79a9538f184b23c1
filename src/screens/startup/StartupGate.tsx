import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SkeletonList } from '../../components/SkeletonList';
import { useServices, useStores } from '../../hooks/appContext';
import { useSingleton } from '../../hooks/useRecords';
import { resolveLanguage } from '../../i18n/createI18n';
import type { StartupStore } from '../../stores/startup';
import { createStylesHook } from '../../theme/theme';

function StartupPage({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <ScreenHeader title={t('appName')} icon="truck" />
      {children}
    </View>
  );
}

function FailurePage({ cause, onRetry }: { cause: 'readFailed' | 'crashed'; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <StartupPage>
      <EmptyState
        tone="danger"
        icon="alert-circle-outline"
        title={t(`startup.${cause}.title`)}
        message={t(`startup.${cause}.message`)}
        action={{ label: t('actions.retry'), onPress: onRetry }}
      />
    </StartupPage>
  );
}

function useLanguagePreference(): void {
  const { i18n } = useTranslation();
  const { locale } = useServices();
  const preference = useSingleton(useStores().preferences).language;

  useLayoutEffect(() => {
    const language = preference ?? resolveLanguage(locale.getLanguageTags());
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }, [preference, locale, i18n]);
}

/** Shows `children` once the stores are open. A failed read is never taken for an empty install. */
export function StartupGate({ store, children }: { store: StartupStore; children: ReactNode }) {
  const { splash } = useServices();
  const { status, retry } = useStore(store);
  useLanguagePreference();

  useEffect(() => {
    if (status !== 'loading') {
      splash.hide();
    }
  }, [status, splash]);

  if (status === 'loading') {
    return (
      <StartupPage>
        <SkeletonList />
      </StartupPage>
    );
  }
  if (status === 'failed') {
    return <FailurePage cause="readFailed" onRetry={retry} />;
  }
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <FailurePage cause="crashed" onRetry={resetErrorBoundary} />
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createStylesHook(colors => ({
  page: { flex: 1, backgroundColor: colors.background },
}));
