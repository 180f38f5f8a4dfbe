import type { CrashReporter } from '../crashReporter';
import NativeAudioManagerAndroid from '../specs/NativeAudioManagerAndroid';
import NativeForegroundServiceAndroid from '../specs/NativeForegroundServiceAndroid';
import NativeTalkKeysAndroid from '../specs/NativeTalkKeysAndroid';
import NativeTimersAndroid from '../specs/NativeTimersAndroid';
import NativeWakeLock from '../specs/NativeWakeLock';
import { AndroidAudioDriver } from './android/AndroidAudioDriver';
import { androidGeolocation } from './android/androidGeolocation';
import { androidSoundPlayer } from './android/androidSoundPlayer';
import { createAndroidPushToTalk } from './android/createAndroidPushToTalk';
import { ForegroundService } from './android/ForegroundService';
import { installHandlerTimers } from './android/installHandlerTimers';
import { expoVoiceRecorder } from './expoVoiceRecorder';
import { RoutedAudioSession } from './RoutedAudioSession';
import type { SystemServices } from './systemServices';
import { createTalkButtons } from './talkButtons/createTalkButtons';
import { TalkKeys } from './talkButtons/TalkKeys';

/** Android's adapters. An iOS bundle contains createSystemServices.ios.ts instead. */
export function createSystemServices(crashReporter: CrashReporter): SystemServices {
  installHandlerTimers(NativeTimersAndroid);
  const audioDriver = new AndroidAudioDriver(NativeAudioManagerAndroid, crashReporter);
  const service = new ForegroundService(NativeForegroundServiceAndroid, crashReporter);
  return {
    audioSession: new RoutedAudioSession(audioDriver, crashReporter),
    backgroundActivity: service,
    backgroundPushToTalk: createAndroidPushToTalk(service, NativeWakeLock, crashReporter),
    geolocation: androidGeolocation,
    soundPlayer: androidSoundPlayer,
    talkButtons: createTalkButtons(NativeWakeLock, new TalkKeys(NativeTalkKeysAndroid)),
    voiceRecorder: expoVoiceRecorder,
    wakeLock: NativeWakeLock,
  };
}
