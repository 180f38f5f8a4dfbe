import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppConfig } from '../../config/appConfig';
import type { PlatformServices } from '../services';
import { createSentryReporter } from './createSentryReporter';
import { keychainStorage } from './keychainStorage';
import { nativeBilling } from './nativeBilling';
import { nativeFileSystem } from './nativeFileSystem';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeQrCamera } from './nativeQrCamera';
import { nativeSystemUi } from './nativeSystemUi';

export function createNativeServices(config: AppConfig): PlatformServices {
  return {
    billing: nativeBilling,
    crashReporter: createSentryReporter(config.sentryDsn),
    fileSystem: nativeFileSystem,
    photoPicker: nativePhotoPicker,
    qrCamera: nativeQrCamera,
    secureStorage: keychainStorage,
    storage: AsyncStorage,
    systemUi: nativeSystemUi,
  };
}
