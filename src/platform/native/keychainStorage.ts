import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecureStorage } from '../storage';

function getServiceName(key: string): string {
  return `app.squelch.${key}`;
}

export const keychainStorage: SecureStorage = {
  async getItem(key) {
    const entry = await getGenericPassword({ service: getServiceName(key) });
    return entry ? entry.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: getServiceName(key),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async removeItem(key) {
    await resetGenericPassword({ service: getServiceName(key) });
  },
};
