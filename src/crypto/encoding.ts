import { utf8ToBytes } from '@noble/hashes/utils.js';

export function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

export function decodeBase64(text: string): Uint8Array {
  return Uint8Array.from(atob(text), character => character.charCodeAt(0));
}

export function decodeUtf8(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes);
}

/**
 * Encodes the input of a signature, hash or key derivation without ambiguity. `purpose` keeps the
 * output of one operation from being valid for another.
 */
export function encodeFields(purpose: string, ...fields: (string | number)[]): Uint8Array {
  return utf8ToBytes(JSON.stringify([`squelch/1/${purpose}`, ...fields]));
}
