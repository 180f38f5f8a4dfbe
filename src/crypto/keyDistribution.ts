import { sha256 } from '@noble/hashes/sha2.js';

import type { KeyDistribution, KeyShare, MemberIdentity } from '../api/generated';
import { encodeBase64, encodeFields } from './encoding';
import { type Identity, requireValidSignature } from './Identity';
import { decryptWithKey, deriveKey, encryptWithKey, KEY_LENGTH } from './symmetric';
import { TimeSlice } from './TimeSlice';

type KeyHeader = Omit<KeyShare, 'signature' | 'wrappedKey'>;

function hashRoster(roster: MemberIdentity[]): string {
  const entries = roster.map(({ userId, identityKey }) => JSON.stringify([userId, identityKey]));
  return encodeBase64(sha256(encodeFields('roster', ...entries.sort())));
}

/** Signed, so that a distributor cannot give members different keys for one epoch. */
function computeCommitment(roomKey: Uint8Array): string {
  return encodeBase64(deriveKey(roomKey, encodeFields('commitment')));
}

function encodeHeader(roomId: string, header: KeyHeader): Uint8Array {
  const { epoch, distributorKey, rosterHash, commitment } = header;
  return encodeFields('distribution', roomId, epoch, distributorKey, rosterHash, commitment);
}

function deriveWrappingKey(
  pairwiseSecret: Uint8Array,
  roomId: string,
  { epoch, distributorKey }: KeyHeader,
  recipientKey: string,
): Uint8Array {
  const info = encodeFields('wrap', roomId, epoch, distributorKey, recipientKey);
  return deriveKey(pairwiseSecret, info);
}

/** Generates the room key of `epoch` and wraps it to each member of `roster`. */
export async function createDistribution(
  identity: Identity,
  roomId: string,
  epoch: number,
  roster: MemberIdentity[],
): Promise<KeyDistribution> {
  const roomKey = identity.getRandomBytes(KEY_LENGTH);
  const header = {
    epoch,
    distributorKey: identity.publicKey,
    rosterHash: hashRoster(roster),
    commitment: computeCommitment(roomKey),
  };
  const timeSlice = new TimeSlice();
  const recipients: KeyDistribution['recipients'] = [];
  for (const { userId, identityKey } of roster) {
    const secret = identity.getPairwiseSecret(identityKey);
    const wrappingKey = deriveWrappingKey(secret, roomId, header, identityKey);
    const wrappedKey = encryptWithKey(wrappingKey, roomKey, identity.getRandomBytes);
    recipients.push({ userId, identityKey, wrappedKey });
    await timeSlice.yieldIfExhausted();
  }
  return { ...header, signature: identity.signData(encodeHeader(roomId, header)), recipients };
}

/** Throws unless the distributor signed `share` for this room and wrapped it to `identity`. */
export function unwrapRoomKey(identity: Identity, roomId: string, share: KeyShare): Uint8Array {
  requireValidSignature(share.distributorKey, encodeHeader(roomId, share), share.signature);
  const secret = identity.getPairwiseSecret(share.distributorKey);
  const wrappingKey = deriveWrappingKey(secret, roomId, share, identity.publicKey);
  const roomKey = decryptWithKey(wrappingKey, share.wrappedKey);
  if (computeCommitment(roomKey) !== share.commitment) {
    throw new Error(`The room key of epoch ${share.epoch} does not match its commitment`);
  }
  return roomKey;
}

/** Returns whether a member of `roster` made the key, for exactly the members of `roster`. */
export function matchesRoster(share: KeyShare, roster: MemberIdentity[]): boolean {
  return (
    share.rosterHash === hashRoster(roster) &&
    roster.some(member => member.identityKey === share.distributorKey)
  );
}
