import type { PlatformServices } from '../services';

/** The services whose native modules differ between Android and iOS. */
export type SystemServices = Pick<
  PlatformServices,
  | 'audioSession'
  | 'backgroundActivity'
  | 'backgroundPushToTalk'
  | 'geolocation'
  | 'soundPlayer'
  | 'talkButtons'
  | 'voiceRecorder'
  | 'wakeLock'
>;
