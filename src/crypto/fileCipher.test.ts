import { randomBytes } from 'node:crypto';

import { nodeCryptography } from '../../test/nodeCryptography';
import { decodeBase64 } from './encoding';
import { CHUNK_LENGTH, CHUNK_OVERHEAD_LENGTH, decryptFile, encryptFile } from './fileCipher';

const SEALED_CHUNK_LENGTH = CHUNK_LENGTH + CHUNK_OVERHEAD_LENGTH;

/** Runs `encryptFile` or `decryptFile` on bytes in memory. */
async function transformBytes(transformFile, bytes, secret) {
  const chunks = [];
  const services = {
    cryptography: nodeCryptography,
    binaryFiles: {
      readBytes: async (_uri, offset, length) => bytes.subarray(offset, offset + length),
    },
  };
  const output = { appendBytes: chunk => chunks.push(chunk) };
  const result = await transformFile(services, 'file:///source', output, secret);
  return { ...result, chunks };
}

const plaintext = randomBytes(2.5 * CHUNK_LENGTH);

test('restores a file of several chunks', async () => {
  const { secret, chunks } = await transformBytes(encryptFile, plaintext);

  const result = await transformBytes(decryptFile, Buffer.concat(chunks), secret);

  expect(Buffer.concat(result.chunks).equals(plaintext)).toBe(true);
});

test('handles 25 MB one megabyte at a time', async () => {
  const { chunks } = await transformBytes(encryptFile, Buffer.alloc(25 * 1024 * 1024));

  expect(chunks.map(chunk => chunk.length)).toEqual(Array(25).fill(SEALED_CHUNK_LENGTH));
});

test.each([
  ['reordered', ([first, second, third]) => [second, first, third]],
  ['truncated', chunks => chunks.slice(0, 2)],
  [
    'replaced by someone who has the key',
    async (_chunks, key) => [await nodeCryptography.encryptBytes(key, randomBytes(10))],
  ],
])('rejects a file whose chunks were %s', async (_description, changeChunks) => {
  const { secret, chunks } = await transformBytes(encryptFile, plaintext);
  const ciphertext = Buffer.concat(await changeChunks(chunks, decodeBase64(secret.key)));

  await expect(transformBytes(decryptFile, ciphertext, secret)).rejects.toThrow('digest');
});
