import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { RecordingGuard } from '../features/chat/voice/RecordingGuard';
import { ThemeProvider } from '../theme/ThemeProvider';
import type { Runtime } from './createRuntime';
import { DependenciesContext } from './dependencies';
import { useAppSelector } from './redux';

function PreferredThemeProvider({ children }: PropsWithChildren) {
  const appearance = useAppSelector(state => state.preferences.appearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

export function AppProviders({ store, dependencies, children }: PropsWithChildren<Runtime>) {
  return (
    <StoreProvider store={store}>
      <DependenciesContext value={dependencies}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <PreferredThemeProvider>
                <RecordingGuard>{children}</RecordingGuard>
              </PreferredThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </DependenciesContext>
    </StoreProvider>
  );
}
