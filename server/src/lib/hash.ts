import { createHash } from 'node:crypto';

const CONTENT_HASH_LENGTH = 16;

export function hashSha256(value: string | Buffer): string {
  return createHash('sha256').update(value).digest('hex');
}

/** Equals the app's `hashContent`. */
export function hashContent(value: unknown): string {
  return hashSha256(JSON.stringify(value)).slice(0, CONTENT_HASH_LENGTH);
}
