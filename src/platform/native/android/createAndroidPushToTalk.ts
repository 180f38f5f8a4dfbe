import type { BackgroundPushToTalk, BackgroundTalkEvent } from '../../backgroundPushToTalk';
import type { CrashReporter } from '../../crashReporter';
import { BufferedEmitter } from '../BufferedEmitter';
import type { ForegroundService } from './ForegroundService';
import type { ServiceState } from './serviceContent';

export function createAndroidPushToTalk(
  service: ForegroundService,
  crashReporter: CrashReporter,
): BackgroundPushToTalk {
  const events = new BufferedEmitter<BackgroundTalkEvent>();

  /** A turn neither waits for the notification nor fails with it. */
  function showTurn(changes: Partial<ServiceState>): void {
    service.updateState(changes).catch(crashReporter.reportError);
  }

  service.addControlListener(control => {
    const { channel, isTransmitting } = service.state;
    if (!channel) {
      return;
    }
    if (control === 'leave') {
      events.emit({ type: 'channelLeft' });
    } else if (isTransmitting && control !== 'talk') {
      showTurn({ isTransmitting: false });
      events.emit({ type: 'transmissionEnded' });
    } else if (!isTransmitting && control !== 'stop' && channel.canTalk) {
      showTurn({ isTransmitting: true });
      events.emit({ type: 'transmissionStarted' });
    }
  });

  return {
    suspendsBetweenTurns: false,
    setChannel: channel =>
      service.updateState(channel ? { channel } : { channel, speakerName: null, isTransmitting: false }),
    setSpeakerName: speakerName => Promise.resolve(showTurn({ speakerName })),
    beginTransmission: () => Promise.resolve(showTurn({ isTransmitting: true })),
    endTransmission: () => Promise.resolve(showTurn({ isTransmitting: false })),
    hasSystemTones: () => false,
    addListener: listener => events.addListener(listener),
  };
}
