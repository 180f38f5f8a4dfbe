import type { KeyDistribution, KeyShare } from '../src/api/generated';
import { generateIdentityRecord, Identity } from '../src/crypto/Identity';
import { nodeCryptography } from './nodeCryptography';

export function createMember(userId: string) {
  const { getRandomBytes } = nodeCryptography;
  const record = generateIdentityRecord(getRandomBytes);
  const identity = new Identity(record, getRandomBytes);
  return { userId, record, identity, identityKey: identity.publicKey, hasMapKey: true };
}

/** Returns the part of `distribution` that the server gives to one member. */
export function getShare({ recipients, ...header }: KeyDistribution, userId: string): KeyShare {
  const wrappedKey = recipients.find(recipient => recipient.userId === userId)?.wrappedKey ?? '';
  return { ...header, wrappedKey };
}

/** Changes the first character of Base64 text, which always changes the bytes. */
export function alterBase64(text: string): string {
  return (text.startsWith('A') ? 'B' : 'A') + text.slice(1);
}
