import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppWindow, ChosenScheme } from './components/AppWindow';
import { useLaunch } from './hooks/startup/useLaunch';
import { AppNavigator } from './navigation/AppNavigator';
import { CrashGuard } from './navigation/CrashGuard';
import { Startup } from './navigation/Startup';
import type { Ports } from './ports/Ports';
import { OpeningScreen } from './screens/Opening/OpeningScreen';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';

export function App({ ports }: { ports: Ports }): ReactElement {
  const [launch, retry] = useLaunch(ports);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppWindow>
          {launch.status === 'opening' && <OpeningScreen />}
          {launch.status === 'failed' && (
            <RecoveryScreen
              title="Your data didn’t open"
              error={launch.error}
              onRetry={retry}
            />
          )}
          {launch.status === 'open' && (
            <Provider store={launch.store}>
              <ChosenScheme>
                <CrashGuard>
                  <AppNavigator />
                </CrashGuard>
              </ChosenScheme>
              <Startup />
            </Provider>
          )}
        </AppWindow>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
