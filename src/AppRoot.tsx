import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FeedbackHost } from './components/FeedbackHost';
import { AppContext } from './hooks/appContext';
import { createI18n, resolveLanguage } from './i18n/createI18n';
import { AppNavigator } from './navigation/AppNavigator';
import { StartupGate } from './screens/startup/StartupGate';
import type { Services } from './services/types';
import { createStores } from './stores/createStores';
import { createFeedbackStore } from './stores/feedback';
import { startOpeningStores } from './stores/startup';
import { DARK_THEME, LIGHT_THEME } from './theme/theme';

function createDependencies(services: Services) {
  const stores = createStores(services);
  return {
    services,
    stores,
    startupStore: startOpeningStores(stores, services.storage),
    feedbackStore: createFeedbackStore(),
    i18n: createI18n(resolveLanguage(services.locale.getLanguageTags())),
    // The screens decide what offline means, and the user decides when to retry.
    queryClient: new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
        mutations: { networkMode: 'always' },
      },
    }),
  };
}

export function AppRoot({ services }: { services: Services }) {
  const [dependencies] = useState(() => createDependencies(services));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={dependencies}>
            <I18nextProvider i18n={dependencies.i18n}>
              <QueryClientProvider client={dependencies.queryClient}>
                <PaperProvider theme={theme}>
                  <StatusBar barStyle="light-content" />
                  <FeedbackHost>
                    <StartupGate store={dependencies.startupStore}>
                      <AppNavigator />
                    </StartupGate>
                  </FeedbackHost>
                </PaperProvider>
              </QueryClientProvider>
            </I18nextProvider>
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
