import { sha512 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';

import { encodeFields } from './encoding';
import type { MemberIdentity } from './roster';
import { TimeSlice } from './TimeSlice';

/** Each round multiplies the cost of searching for another key with the same digits. */
const HASH_ROUND_COUNT = 5200;
const GROUP_COUNT_PER_MEMBER = 6;
const GROUP_BYTE_COUNT = 5;
const GROUP_DIGIT_COUNT = 5;
const QR_PREFIX = 'squelch-safety:1:';

async function computeFingerprint({ userId, identityKey }: MemberIdentity): Promise<string[]> {
  const timeSlice = new TimeSlice();
  let hash = sha512(encodeFields('fingerprint', userId, identityKey));
  const salt = hash.slice(0, 32);
  for (let round = 0; round < HASH_ROUND_COUNT; round += 1) {
    hash = sha512(concatBytes(hash, salt));
    await timeSlice.yieldIfExhausted();
  }
  return Array.from({ length: GROUP_COUNT_PER_MEMBER }, (_value, index) => {
    const bytes = hash.subarray(index * GROUP_BYTE_COUNT, (index + 1) * GROUP_BYTE_COUNT);
    const value = bytes.reduce((total, byte) => total * 256 + byte, 0);
    return String(value % 10 ** GROUP_DIGIT_COUNT).padStart(GROUP_DIGIT_COUNT, '0');
  });
}

/** Resolves with 12 groups of 5 digits, which do not depend on the order of the arguments. */
export async function computeSafetyNumber(
  first: MemberIdentity,
  second: MemberIdentity,
): Promise<string[]> {
  const fingerprints = [await computeFingerprint(first), await computeFingerprint(second)];
  return (first.userId < second.userId ? fingerprints : fingerprints.reverse()).flat();
}

export function formatQrText(groups: string[]): string {
  return QR_PREFIX + groups.join('');
}

export function compareQrText(groups: string[], text: string): 'match' | 'mismatch' | 'unrelated' {
  if (!text.startsWith(QR_PREFIX)) {
    return 'unrelated';
  }
  return text === formatQrText(groups) ? 'match' : 'mismatch';
}
