import { version } from '../../package.json';
import { expoCryptography } from '../../src/platform/native/expoCryptography';
import { expoPhotoEncoder } from '../../src/platform/native/expoPhotoEncoder';
import type { PlatformServices } from '../../src/platform/services';
import { FakeBilling } from '../FakeBilling';
import { FakePush } from '../FakePush';
import { browserAudioPlayer } from './browserAudioPlayer';
import { browserAudioSession } from './browserAudioSession';
import { browserBackgroundActivity, browserBackgroundPushToTalk } from './browserBackground';
import { browserBinaryFiles } from './browserBinaryFiles';
import { browserDateTimePicker } from './browserDateTimePicker';
import { browserFileSystem, browserFileUi, browserPhotoPicker } from './browserFiles';
import { browserFileStore } from './browserFileStore';
import { browserGeolocation } from './browserGeolocation';
import { browserQrCamera } from './browserQrCamera';
import { browserScreenCapture } from './browserScreenCapture';
import { browserSoundPlayer } from './browserSoundPlayer';
import { browserTileStore } from './browserTileStore';
import { browserVideoFiles } from './browserVideoFiles';
import { browserVoiceRecorder } from './browserVoiceRecorder';
import { browserWebRtc } from './browserWebRtc';
import { browserWebView } from './browserWebView';
import { CanvasVideoEffects } from './CanvasVideoEffects';
import { createBrowserNotificationDisplay } from './createBrowserNotificationDisplay';
import { createTabStorage } from './createTabStorage';
import { FakeTalkButtons } from './FakeTalkButtons';

export function createBrowserServices(): PlatformServices {
  // In the browser's console, `fakeBilling.outcome = 'fail'` makes the store fail.
  const fakeBilling = new FakeBilling();
  const fakePush = new FakePush();
  const fakeTalkButtons = new FakeTalkButtons();
  Object.assign(globalThis, { fakeBilling, fakePush, fakeTalkButtons });

  return {
    appVersion: version,
    audioPlayer: browserAudioPlayer,
    audioSession: browserAudioSession,
    backgroundActivity: browserBackgroundActivity,
    backgroundPushToTalk: browserBackgroundPushToTalk,
    billing: fakeBilling,
    crashReporter: { reportError: error => reportError(error) },
    binaryFiles: browserBinaryFiles,
    cryptography: expoCryptography,
    dateTimePicker: browserDateTimePicker,
    fileStore: browserFileStore,
    fileSystem: browserFileSystem,
    geolocation: browserGeolocation,
    fileUi: browserFileUi,
    notificationDisplay: createBrowserNotificationDisplay(),
    photoEncoder: expoPhotoEncoder,
    photoPicker: browserPhotoPicker,
    push: fakePush,
    qrCamera: browserQrCamera,
    screenCapture: browserScreenCapture,
    secureStorage: createTabStorage('keychain:'),
    soundPlayer: browserSoundPlayer,
    storage: createTabStorage('storage:'),
    systemUi: {
      shareText: text => Promise.resolve(alert(`A phone opens its share sheet with:\n\n${text}`)),
      openSettings: () =>
        Promise.resolve(alert("Change the permission in this browser's site settings.")),
    },
    talkButtons: fakeTalkButtons,
    tileStore: browserTileStore,
    videoEffects: new CanvasVideoEffects(),
    videoFiles: browserVideoFiles,
    voiceRecorder: browserVoiceRecorder,
    wakeLock: { acquireLock: () => {}, releaseLock: () => {} },
    webRtc: browserWebRtc,
    webView: browserWebView,
  };
}
