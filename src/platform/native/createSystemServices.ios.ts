import type { CrashReporter } from '../crashReporter';
import NativeAudioSessionIOS from '../specs/NativeAudioSessionIOS';
import NativeLocationIOS from '../specs/NativeLocationIOS';
import NativePushToTalkIOS from '../specs/NativePushToTalkIOS';
import NativeSoundPlayerIOS from '../specs/NativeSoundPlayerIOS';
import NativeWakeLock from '../specs/NativeWakeLock';
import { createIosGeolocation } from './ios/createIosGeolocation';
import { createIosSoundPlayer } from './ios/createIosSoundPlayer';
import { createIosVoiceRecorder } from './ios/createIosVoiceRecorder';
import { iosBackgroundActivity } from './ios/iosBackgroundActivity';
import { IosPushToTalk } from './ios/IosPushToTalk';
import { RoutedAudioSession } from './RoutedAudioSession';
import type { SystemServices } from './systemServices';
import { createTalkButtons } from './talkButtons/createTalkButtons';

/** Must not import the libraries that react-native.config.js excludes, which throw without their pods. */
export function createSystemServices(crashReporter: CrashReporter): SystemServices {
  return {
    audioSession: new RoutedAudioSession(NativeAudioSessionIOS, crashReporter),
    backgroundActivity: iosBackgroundActivity,
    backgroundPushToTalk: new IosPushToTalk(NativePushToTalkIOS, NativeWakeLock, crashReporter),
    geolocation: createIosGeolocation(NativeLocationIOS),
    soundPlayer: createIosSoundPlayer(NativeSoundPlayerIOS),
    talkButtons: createTalkButtons(NativeWakeLock),
    voiceRecorder: createIosVoiceRecorder(() =>
      NativeAudioSessionIOS.restoreSession().catch(crashReporter.reportError),
    ),
    wakeLock: NativeWakeLock,
  };
}
