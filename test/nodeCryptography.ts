import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

import type { Cryptography } from '../src/platform/cryptography';

const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

export const nodeCryptography: Cryptography = {
  getRandomBytes: length => new Uint8Array(randomBytes(length)),

  encryptBytes(key, plaintext) {
    const nonce = randomBytes(NONCE_LENGTH);
    const cipher = createCipheriv('aes-256-gcm', key, nonce);
    const parts = [nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
    return Promise.resolve(Buffer.concat(parts));
  },

  decryptBytes(key, ciphertext) {
    const decipher = createDecipheriv('aes-256-gcm', key, ciphertext.subarray(0, NONCE_LENGTH));
    decipher.setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    const plaintext = decipher.update(ciphertext.subarray(NONCE_LENGTH, -TAG_LENGTH));
    return Promise.resolve(Buffer.concat([plaintext, decipher.final()]));
  },

  hashBytes: bytes => Promise.resolve(new Uint8Array(createHash('sha256').update(bytes).digest())),
};
