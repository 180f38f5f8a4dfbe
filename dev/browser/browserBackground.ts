import type { BackgroundActivity } from '../../src/platform/backgroundActivity';
import type {
  BackgroundPushToTalk,
  BackgroundTalkEvent,
} from '../../src/platform/backgroundPushToTalk';

declare global {
  interface WindowEventMap {
    backgroundTalk: CustomEvent<BackgroundTalkEvent>;
  }
}

const resolveImmediately = () => Promise.resolve();

/** A hidden tab keeps running without being asked. `sessionStorage.isBatteryRestricted = true` imitates Android. */
export const browserBackgroundActivity: BackgroundActivity = {
  start: resolveImmediately,
  stop: resolveImmediately,
  addKeepAliveListener: () => {},
  isBatteryRestricted: () =>
    Promise.resolve(sessionStorage.getItem('isBatteryRestricted') === 'true'),
  openBatterySettings: () => Promise.resolve(alert('A phone opens its battery settings.')),
};

/** To act as the Lock Screen: `dispatchEvent(new CustomEvent('backgroundTalk', { detail: event }))`. */
export const browserBackgroundPushToTalk: BackgroundPushToTalk = {
  /** `sessionStorage.suspendsBetweenTurns = true` imitates iOS. */
  get suspendsBetweenTurns() {
    return sessionStorage.getItem('suspendsBetweenTurns') === 'true';
  },
  setChannel: resolveImmediately,
  setSpeakerName: resolveImmediately,
  beginTransmission: resolveImmediately,
  endTransmission: resolveImmediately,
  hasSystemTones: () => false,
  setCaptureEnabled: () => {},
  addListener: listener =>
    window.addEventListener('backgroundTalk', event => listener(event.detail)),
};
