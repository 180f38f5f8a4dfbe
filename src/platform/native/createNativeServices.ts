import AsyncStorage from '@react-native-async-storage/async-storage';
import { getBuildNumber, getVersion } from 'react-native-device-info';

import type { AppConfig } from '../../config/appConfig';
import type { PlatformServices } from '../services';
import NativeVideoEffects from '../specs/NativeVideoEffects';
import { createNativePush } from './createNativePush';
import { createNotifeeDisplay } from './createNotifeeDisplay';
import { createSentryReporter } from './createSentryReporter';
import { createSystemServices } from './createSystemServices';
import { expoCryptography } from './expoCryptography';
import { expoPhotoEncoder } from './expoPhotoEncoder';
import { FrameProcessorEffects } from './FrameProcessorEffects';
import { keychainStorage } from './keychainStorage';
import { nativeAudioPlayer } from './nativeAudioPlayer';
import { nativeBilling } from './nativeBilling';
import { nativeBinaryFiles } from './nativeBinaryFiles';
import { nativeDateTimePicker } from './nativeDateTimePicker';
import { nativeFileStore } from './nativeFileStore';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeFileUi } from './nativeFileUi';
import { nativePhotoPicker } from './nativePhotoPicker';
import { nativeQrCamera } from './nativeQrCamera';
import { nativeScreenCapture } from './nativeScreenCapture';
import { nativeSystemUi } from './nativeSystemUi';
import { nativeTileStore } from './nativeTileStore';
import { nativeVideoFiles } from './nativeVideoFiles';
import { nativeWebRtc } from './nativeWebRtc';
import { nativeWebView } from './nativeWebView';

export function createNativeServices(config: AppConfig): PlatformServices {
  const crashReporter = createSentryReporter(config.sentryDsn);
  return {
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    ...createSystemServices(crashReporter),
    audioPlayer: nativeAudioPlayer,
    billing: nativeBilling,
    crashReporter,
    binaryFiles: nativeBinaryFiles,
    cryptography: expoCryptography,
    dateTimePicker: nativeDateTimePicker,
    fileStore: nativeFileStore,
    fileSystem: nativeFileSystem,
    fileUi: nativeFileUi,
    notificationDisplay: createNotifeeDisplay(),
    photoEncoder: expoPhotoEncoder,
    photoPicker: nativePhotoPicker,
    push: createNativePush(),
    qrCamera: nativeQrCamera,
    screenCapture: nativeScreenCapture,
    secureStorage: keychainStorage,
    storage: AsyncStorage,
    systemUi: nativeSystemUi,
    tileStore: nativeTileStore,
    videoEffects: new FrameProcessorEffects(NativeVideoEffects),
    videoFiles: nativeVideoFiles,
    webRtc: nativeWebRtc,
    webView: nativeWebView,
  };
}
