import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { PlatformServices } from '../platform/services';
import type { KeyValueStorage } from '../platform/storage';
import { SerialQueue } from '../utils/SerialQueue';
import { decodeBase64, decodeUtf8, encodeBase64 } from './encoding';
import { decryptWithKey, encryptWithKey, KEY_LENGTH } from './symmetric';

const KEYCHAIN_ENTRY_NAME = 'storageKey';

type Services = Pick<
  PlatformServices,
  'crashReporter' | 'cryptography' | 'secureStorage' | 'storage'
>;

/** Wraps `storage`. The values of `encryptedKeys` are encrypted with a key from the keychain. */
export function createEncryptedStorage(
  { crashReporter, cryptography, secureStorage, storage }: Services,
  encryptedKeys: string[],
): KeyValueStorage {
  const queue = new SerialQueue();
  let cachedSecret: Uint8Array | undefined;

  async function loadSecret(): Promise<Uint8Array> {
    const storedSecret = await secureStorage.getItem(KEYCHAIN_ENTRY_NAME);
    if (storedSecret) {
      return decodeBase64(storedSecret);
    }
    const secret = cryptography.getRandomBytes(KEY_LENGTH);
    await secureStorage.setItem(KEYCHAIN_ENTRY_NAME, encodeBase64(secret));
    return secret;
  }

  const getSecret = () => queue.run(async () => (cachedSecret ??= await loadSecret()));

  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      if (value === null || !encryptedKeys.includes(key)) {
        return value;
      }
      const secret = await getSecret();
      try {
        return decodeUtf8(decryptWithKey(secret, value));
      } catch (error) {
        // A backup restores the value without the keychain. The other values must still load.
        crashReporter.reportError(error);
        return null;
      }
    },

    async setItem(key, value) {
      const storedValue = encryptedKeys.includes(key)
        ? encryptWithKey(await getSecret(), utf8ToBytes(value), cryptography.getRandomBytes)
        : value;
      await storage.setItem(key, storedValue);
    },

    removeItem: key => storage.removeItem(key),
  };
}
