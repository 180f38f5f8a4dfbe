import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { readChunks, type TemporaryFile } from '../platform/binaryFiles';
import type { PlatformServices } from '../platform/services';
import { decodeBase64, encodeBase64, encodeFields } from './encoding';
import { KEY_LENGTH } from './symmetric';

export const CHUNK_LENGTH = 1024 * 1024;
/** The nonce and the tag of AES-GCM. */
export const CHUNK_OVERHEAD_LENGTH = 28;

type Services = Pick<PlatformServices, 'binaryFiles' | 'cryptography'>;

/** Travels inside a signed envelope. */
export interface FileSecret {
  key: string;
  /** Covers the encrypted chunks and their order, so a holder of `key` cannot replace the file. */
  digest: string;
}

/** Returns an identifier of the file's content that is safe in a path and unknown to the server. */
export function hashFileSecret({ key, digest }: FileSecret): string {
  return bytesToHex(sha256(encodeFields('file', key, digest)));
}

/** Encrypts with a new key. `sizeBytes` is the size of the plaintext. */
export async function encryptFile(
  services: Services,
  sourceUri: string,
  output: TemporaryFile,
): Promise<{ secret: FileSecret; sizeBytes: number }> {
  const { binaryFiles, cryptography } = services;
  const key = cryptography.getRandomBytes(KEY_LENGTH);
  const hash = sha256.create();
  const sizeBytes = await readChunks(binaryFiles, sourceUri, CHUNK_LENGTH, async chunk => {
    const ciphertext = await cryptography.encryptBytes(key, chunk);
    hash.update(await cryptography.hashBytes(ciphertext));
    output.appendBytes(ciphertext);
  });
  return { secret: { key: encodeBase64(key), digest: encodeBase64(hash.digest()) }, sizeBytes };
}

/** After a rejection, `output` holds unverified data and must be deleted. */
export async function decryptFile(
  services: Services,
  sourceUri: string,
  output: TemporaryFile,
  secret: FileSecret,
): Promise<void> {
  const { binaryFiles, cryptography } = services;
  const key = decodeBase64(secret.key);
  const hash = sha256.create();
  await readChunks(binaryFiles, sourceUri, CHUNK_LENGTH + CHUNK_OVERHEAD_LENGTH, async chunk => {
    hash.update(await cryptography.hashBytes(chunk));
    output.appendBytes(await cryptography.decryptBytes(key, chunk));
  });
  if (encodeBase64(hash.digest()) !== secret.digest) {
    throw new Error('The encrypted file does not match secret.digest');
  }
}
