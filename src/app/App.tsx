import { useEffect } from 'react';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { MicrophonePromptSheet } from '../features/base/mediaSession/MicrophonePromptSheet';
import { ToastLayout } from '../features/base/toast/ToastLayout';
import { IncomingAlert } from '../features/direct/components/IncomingAlert';
import { EmergencyLayout } from '../features/emergency/components/EmergencyLayout';
import { OnAirLayout } from '../features/onAir/components/OnAirLayout';
import { StillLiveSheet } from '../features/podium/components/StillLiveSheet';
import { RoomAudioGuard } from '../features/recordings/components/RoomAudioGuard';
import { RootNavigator } from '../navigation/RootNavigator';
import { AppProviders } from './AppProviders';
import type { Runtime } from './createRuntime';
import { appMounted } from './redux';

export function App({ store, dependencies }: Runtime) {
  useEffect(() => void store.dispatch(appMounted()), [store]);

  return (
    <AppProviders store={store} dependencies={dependencies}>
      {/* Outside the boundary, because a failed screen does not stop the microphone. */}
      <EmergencyLayout>
        <OnAirLayout>
          <ErrorBoundary onError={dependencies.services.crashReporter.reportError}>
            <ToastLayout>
              <RootNavigator />
              <MicrophonePromptSheet />
              <StillLiveSheet />
            </ToastLayout>
            <IncomingAlert />
            <RoomAudioGuard />
          </ErrorBoundary>
        </OnAirLayout>
      </EmergencyLayout>
    </AppProviders>
  );
}
