import type { AudioPlayer } from './audioPlayer';
import type { AudioSession } from './audioSession';
import type { BackgroundActivity } from './backgroundActivity';
import type { BackgroundPushToTalk } from './backgroundPushToTalk';
import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { DateTimePicker } from './dateTimePicker';
import type { FileStore, FileSystem, FileUi } from './files';
import type { Geolocation } from './geolocation';
import type { NotificationDisplay } from './notificationDisplay';
import type { PhotoPicker } from './photoPicker';
import type { Push } from './push';
import type { QrCamera } from './qrCamera';
import type { ScreenCapture } from './screenCapture';
import type { SoundPlayer } from './soundPlayer';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { SystemUi } from './system';
import type { VideoEffects } from './videoEffects';
import type { WebRtc } from './webRtc';
import type { WebView } from './webView';

/** What the app needs from the phone. An entry point builds these and passes them in. */
export interface PlatformServices {
  appVersion: string;
  audioPlayer: AudioPlayer;
  audioSession: AudioSession;
  backgroundActivity: BackgroundActivity;
  backgroundPushToTalk: BackgroundPushToTalk;
  billing: Billing;
  crashReporter: CrashReporter;
  dateTimePicker: DateTimePicker;
  fileStore: FileStore;
  fileSystem: FileSystem;
  geolocation: Geolocation;
  fileUi: FileUi;
  notificationDisplay: NotificationDisplay;
  photoPicker: PhotoPicker;
  push: Push;
  qrCamera: QrCamera;
  screenCapture: ScreenCapture;
  secureStorage: SecureStorage;
  soundPlayer: SoundPlayer;
  storage: KeyValueStorage;
  systemUi: SystemUi;
  videoEffects: VideoEffects;
  webRtc: WebRtc;
  webView: WebView;
}
