import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/layout/ErrorBoundary';
import { StoreProvider } from './components/layout/StoreProvider';
import { ThemeProvider } from './components/layout/ThemeProvider';
import { ToastHost } from './components/overlays/ToastHost';
import { PlatformContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/Platform';

interface AppProps {
  platform: Platform;
  apiUrl: string;
}

export function App({ platform, apiUrl }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <PlatformContext value={platform}>
            <StoreProvider apiUrl={apiUrl}>
              <ThemeProvider>
                <ErrorBoundary crashReporter={platform.crashReporter}>
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </StoreProvider>
          </PlatformContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
