import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

function deriveKey(secret: string): Buffer {
  return createHash('sha256').update(secret).digest();
}

/** `secret` must be random: it is hashed and not stretched. */
export function encryptText(secret: string, text: string): string {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret), nonce);
  const parts = [nonce, cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return Buffer.concat(parts).toString('base64');
}

export function decryptText(secret: string, encryptedText: string): string {
  const bytes = Buffer.from(encryptedText, 'base64');
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secret), bytes.subarray(0, NONCE_LENGTH));
  decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
  const ciphertext = bytes.subarray(NONCE_LENGTH, -TAG_LENGTH);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
