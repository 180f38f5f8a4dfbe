import { Platform } from 'react-native';

import type { CrashReporter } from '../crashReporter';
import type { PlatformServices } from '../services';
import NativeForegroundServiceAndroid from '../specs/NativeForegroundServiceAndroid';
import NativePushToTalkIOS from '../specs/NativePushToTalkIOS';
import { createAndroidPushToTalk } from './android/createAndroidPushToTalk';
import { ForegroundService } from './android/ForegroundService';
import { IosPushToTalk } from './ios/IosPushToTalk';

export function createBackgroundServices(
  crashReporter: CrashReporter,
): Pick<PlatformServices, 'backgroundActivity' | 'backgroundPushToTalk'> {
  if (NativeForegroundServiceAndroid) {
    const service = new ForegroundService(NativeForegroundServiceAndroid, crashReporter);
    return {
      backgroundActivity: service,
      backgroundPushToTalk: createAndroidPushToTalk(service, crashReporter),
    };
  }
  if (NativePushToTalkIOS) {
    return {
      // iOS needs no request: `UIBackgroundModes` keeps the app running while it uses audio or location.
      backgroundActivity: { start: () => Promise.resolve(), stop: () => Promise.resolve() },
      backgroundPushToTalk: new IosPushToTalk(NativePushToTalkIOS, crashReporter),
    };
  }
  throw new Error(
    `The ${Platform.OS} build registers neither ForegroundServiceAndroid nor PushToTalkIOS`,
  );
}
