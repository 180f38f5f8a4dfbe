import { Linking } from 'react-native';

import type { BackgroundActivity } from '../../backgroundActivity';

/** iOS needs no request: `UIBackgroundModes` keeps the app running while it uses audio or location. */
export const iosBackgroundActivity: BackgroundActivity = {
  start: () => Promise.resolve(),
  stop: () => Promise.resolve(),
  addKeepAliveListener: () => {},
  isBatteryRestricted: () => Promise.resolve(false),
  openBatterySettings: () => Linking.openSettings(),
};
