import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import type { RandomSource } from '../platform/cryptography';
import { decodeBase64, encodeBase64 } from './encoding';

export const KEY_LENGTH = 32;
const NONCE_LENGTH = 24;

export function deriveKey(secret: Uint8Array, info: Uint8Array): Uint8Array {
  return hkdf(sha256, secret, undefined, info, KEY_LENGTH);
}

/** Returns the random nonce, the ciphertext and the tag, in Base64. */
export function encryptWithKey(
  key: Uint8Array,
  plaintext: Uint8Array,
  getRandomBytes: RandomSource,
): string {
  const nonce = getRandomBytes(NONCE_LENGTH);
  return encodeBase64(concatBytes(nonce, xchacha20poly1305(key, nonce).encrypt(plaintext)));
}

/** Throws if `ciphertext` was altered or belongs to another key. */
export function decryptWithKey(key: Uint8Array, ciphertext: string): Uint8Array {
  const bytes = decodeBase64(ciphertext);
  return xchacha20poly1305(key, bytes.slice(0, NONCE_LENGTH)).decrypt(bytes.slice(NONCE_LENGTH));
}
