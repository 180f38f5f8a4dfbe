import type { BackgroundPushToTalk, BackgroundTalkEvent } from '../../backgroundPushToTalk';
import type { CrashReporter } from '../../crashReporter';
import type { Control } from '../../specs/NativeForegroundServiceAndroid';
import type { WakeLock } from '../../wakeLock';
import { BufferedEmitter } from '../BufferedEmitter';
import type { ForegroundService } from './ForegroundService';
import type { ServiceState } from './serviceContent';

/** A car sends Play by itself within this time of connecting, before or after its audio device appears. */
export const AUTOPLAY_WINDOW_MS = 10_000;
/** Covers the start of a turn. While audio flows, Android keeps the processor awake itself. */
const TURN_START_TIMEOUT_MS = 15_000;

export function createAndroidPushToTalk(
  service: ForegroundService,
  wakeLock: WakeLock,
  crashReporter: CrashReporter,
): BackgroundPushToTalk {
  const events = new BufferedEmitter<BackgroundTalkEvent>();
  let deviceAddedAtMs = -Infinity;
  let playPressedAtMs = -Infinity;

  /** A turn neither waits for the notification nor fails with it. */
  function showTurn(changes: Partial<ServiceState>): void {
    service.updateState(changes).catch(crashReporter.reportError);
    if (service.state.isTransmitting || service.state.speakerName !== null) {
      wakeLock.acquireLock('turn', TURN_START_TIMEOUT_MS);
    } else {
      wakeLock.releaseLock('turn');
    }
  }

  function reportTransmission(isTransmitting: boolean): void {
    const isAllowed = !isTransmitting || service.state.channel?.canTalk;
    if (isAllowed && isTransmitting !== service.state.isTransmitting) {
      showTurn({ isTransmitting });
      events.emit({ type: isTransmitting ? 'transmissionStarted' : 'transmissionEnded' });
    }
  }

  function handleControl(control: Control): void {
    switch (control) {
      case 'leave':
        return events.emit({ type: 'channelLeft' });
      case 'talk':
      case 'stop':
        return reportTransmission(control === 'talk');
      case 'toggle':
        return reportTransmission(!service.state.isTransmitting);
      case 'play':
        if (Date.now() - deviceAddedAtMs >= AUTOPLAY_WINDOW_MS) {
          playPressedAtMs = Date.now();
          reportTransmission(true);
        }
    }
  }

  service.addControlListener(control => {
    if (service.state.channel) {
      handleControl(control);
    }
  });

  service.addAudioDeviceListener(() => {
    deviceAddedAtMs = Date.now();
    if (deviceAddedAtMs - playPressedAtMs < AUTOPLAY_WINDOW_MS) {
      reportTransmission(false);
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
    // The app activates its own audio, and plays its own click once the microphone is sent.
    setCaptureEnabled: () => {},
  };
}
