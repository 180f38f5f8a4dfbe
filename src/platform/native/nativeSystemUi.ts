import { Linking, Share } from 'react-native';

import type { SystemUi } from '../system';

export const nativeSystemUi: SystemUi = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  openSettings: () => Linking.openSettings(),
};
