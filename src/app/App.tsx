import { RoomAudioGuard } from '../features/recordings/components/RoomAudioGuard';
import { Toast } from '../features/toast/Toast';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppProviders } from './AppProviders';
import type { Runtime } from './createRuntime';
import { ErrorBoundary } from './ErrorBoundary';

export function App({ store, dependencies }: Runtime) {
  return (
    <AppProviders store={store} dependencies={dependencies}>
      <ErrorBoundary onError={dependencies.services.crashReporter.reportError}>
        <RootNavigator />
        <Toast />
        <RoomAudioGuard />
      </ErrorBoundary>
    </AppProviders>
  );
}
