import {useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {ErrorBoundary} from '@components/organisms/ErrorBoundary';
import {FeedbackProviders} from '@components/organisms/overlays/FeedbackProviders';
import {LedgerStoreContext} from '@context/LedgerStoreContext';
import {PreferencesProvider} from '@context/PreferencesProvider';
import {ServicesContext} from '@context/ServicesContext';
import {LoadGate} from '@navigation/LoadGate';
import {FailureScreen} from '@screens/FailureScreen/FailureScreen';
import type {Services} from '@services/Services';
import {createLedgerStore} from '@store/ledgerStore';

// The fallback has its own providers, because the boundary also covers sheets and dialogs.
function renderFailure(retry: () => void) {
  return (
    <FeedbackProviders>
      <FailureScreen cause="render" onRetry={retry} />
    </FeedbackProviders>
  );
}

export function App({services}: {services: Services}) {
  const [store] = useState(() => createLedgerStore(services));
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <LedgerStoreContext value={store}>
              <PreferencesProvider>
                <ErrorBoundary renderFallback={renderFailure}>
                  <FeedbackProviders>
                    <LoadGate />
                  </FeedbackProviders>
                </ErrorBoundary>
              </PreferencesProvider>
            </LedgerStoreContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
