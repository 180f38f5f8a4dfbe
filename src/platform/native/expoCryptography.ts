import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digest,
  getRandomValues,
} from 'expo-crypto';

import type { Cryptography } from '../cryptography';

export const expoCryptography: Cryptography = {
  // expo-crypto's own `getRandomBytes` can fall back to `Math.random`.
  getRandomBytes: length => getRandomValues(new Uint8Array(length)),

  async encryptBytes(key, plaintext) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return sealedData.combined();
  },

  decryptBytes: async (key, ciphertext) =>
    aesDecryptAsync(AESSealedData.fromCombined(ciphertext), await AESEncryptionKey.import(key)),

  hashBytes: async bytes =>
    new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>)),
};
