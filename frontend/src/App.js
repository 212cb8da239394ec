import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashScreen } from './components/CrashScreen';
import { AppStateContext } from './context/AppStateContext';
import { BusinessDateProvider } from './context/BusinessDateProvider';
import { FeedbackProviders } from './context/FeedbackProviders';
import { LocaleProvider } from './context/LocaleProvider';
import { ServicesContext } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeProvider';
import { useQueryManagers } from './hooks/useQueryManagers';
import { SessionRouter } from './navigation/SessionRouter';
import { loadAppState } from './state/loadAppState';
import { createQueryClient } from './state/queryCache';
import { FONT_ASSETS } from './theme/typography';

/** `services` is the result of createServices. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [appState, setAppState] = useState(null);
  // The signed-out screens use this client. A resident's screens have a persisted one.
  const [queryClient] = useState(createQueryClient);
  const isReady = appState !== null && (areFontsLoaded || fontError !== null);
  useQueryManagers(services);

  useEffect(() => {
    loadAppState(services).then(setAppState);
  }, [services]);

  useEffect(() => {
    if (isReady) services.splashScreen.hide();
  }, [isReady, services]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <AppStateContext value={appState}>
              <LocaleProvider>
                <ThemeProvider>
                  <StatusBar style="light" />
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <QueryClientProvider client={queryClient}>
                      <BusinessDateProvider>
                        <FeedbackProviders>
                          <SessionRouter />
                        </FeedbackProviders>
                      </BusinessDateProvider>
                    </QueryClientProvider>
                  </ErrorBoundary>
                </ThemeProvider>
              </LocaleProvider>
            </AppStateContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
