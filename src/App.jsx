import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/feedback/ErrorBoundary';
import ToastProvider from './components/feedback/ToastProvider';
import FormatProvider from './components/FormatProvider';
import ThemeProvider from './components/ThemeProvider';
import AppLock from './features/appLock/components/AppLock';
import { useInviteLinkListener } from './features/household/hooks/useInviteLinkListener';
import { useStartup } from './hooks/useStartup';
import RootNavigator from './navigation/RootNavigator';
import { AppContext } from './store/AppContext';
import { createStores } from './store/createStores';

/** `services` holds one adapter per outside system and is built by the entry point. */
export default function App({ services, navigationRef }) {
  const [stores] = useState(() => createStores(services));
  const isStarted = useStartup(stores);
  useInviteLinkListener(stores.sessionStore);

  if (!isStarted) {
    return null;
  }

  return (
    <AppContext value={stores}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <ErrorBoundary onError={services.crashReports.reportError}>
                <FormatProvider>
                  <ToastProvider>
                    <AppLock>
                      <RootNavigator navigationRef={navigationRef} />
                    </AppLock>
                  </ToastProvider>
                </FormatProvider>
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
