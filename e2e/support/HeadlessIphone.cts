import { foregroundChanged } from '../../src/features/base/connection/connectionSlice';
import { signedIn } from '../../src/features/base/session/sessionSlice';
import { addCapturedTurnListeners } from '../../src/features/walkie/listeners/capturedTurn';
import { addPlaybackOrderListeners } from '../../src/features/walkie/listeners/playbackOrder';
import { addSuspensionListeners } from '../../src/features/walkie/listeners/suspension';
import { addSystemControlListeners } from '../../src/features/walkie/listeners/systemControls';
import { IosPushToTalk } from '../../src/platform/native/ios/IosPushToTalk';
import { FakePushToTalkModule } from '../../test/FakePushToTalkModule';
import { HeadlessMediaClient } from './HeadlessMediaClient.cts';

/** Adds the app's background logic and its iOS adapter. Only `system`, the native module, is fake. */
export class HeadlessIphone extends HeadlessMediaClient {
  constructor(serverUrl, user, room, services) {
    const system = new FakePushToTalkModule();
    const backgroundPushToTalk = new IosPushToTalk(system, services.wakeLock, {
      reportError: console.error,
    });
    super(serverUrl, user, room, { ...services, backgroundPushToTalk }, [
      addCapturedTurnListeners,
      addPlaybackOrderListeners,
      addSuspensionListeners,
      addSystemControlListeners,
    ]);
    this.system = system;
    this.store.dispatch(signedIn());
  }

  get isSuspended() {
    return this.store.getState().mediaSession.isSuspended;
  }

  lockScreen() {
    this.store.dispatch(foregroundChanged(false));
  }
}
