import type { KeyDistribution, KeyShare } from '../api/generated';
import { encodeBase64, encodeFields } from './encoding';
import { type Identity, requireValidSignature } from './Identity';
import { DISTRIBUTION_VERSION, hashRoster, type RosterMember } from './roster';
import { decryptWithKey, deriveKey, encryptWithKey, KEY_LENGTH } from './symmetric';
import { TimeSlice } from './TimeSlice';

type KeyHeader = Omit<KeyShare, 'signature' | 'wrappedKey'>;

export interface EpochSecrets {
  roomKey: Uint8Array;
  /** Absent for a broadcast's listener, and in version 1. */
  mapKey?: Uint8Array;
}

/** One-way, so the map key opens everything and the room key opens no position or pin. */
function deriveRoomKey(mapKey: Uint8Array): Uint8Array {
  return deriveKey(mapKey, encodeFields('room'));
}

/** Signed, so that a distributor cannot give members different keys for one epoch. */
function computeCommitment(roomKey: Uint8Array): string {
  return encodeBase64(deriveKey(roomKey, encodeFields('commitment')));
}

function encodeHeader(roomId: string, header: KeyHeader): Uint8Array {
  const { epoch, distributorKey, rosterHash, commitment } = header;
  const purpose = header.version === DISTRIBUTION_VERSION ? 'distribution/2' : 'distribution';
  return encodeFields(purpose, roomId, epoch, distributorKey, rosterHash, commitment);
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

/** Generates the keys of `epoch`, and wraps one of them to each member of `roster`. */
export async function createDistribution(
  identity: Identity,
  roomId: string,
  epoch: number,
  roster: RosterMember[],
): Promise<KeyDistribution> {
  const mapKey = identity.getRandomBytes(KEY_LENGTH);
  const roomKey = deriveRoomKey(mapKey);
  const header = {
    epoch,
    version: DISTRIBUTION_VERSION,
    distributorKey: identity.publicKey,
    rosterHash: hashRoster(roomId, roster),
    commitment: computeCommitment(roomKey),
  } as const;
  const timeSlice = new TimeSlice();
  const recipients: KeyDistribution['recipients'] = [];
  for (const { userId, identityKey, hasMapKey } of roster) {
    const secret = identity.getPairwiseSecret(identityKey);
    const wrappingKey = deriveWrappingKey(secret, roomId, header, identityKey);
    const wrappedKey = encryptWithKey(
      wrappingKey,
      hasMapKey ? mapKey : roomKey,
      identity.getRandomBytes,
    );
    recipients.push({ userId, identityKey, hasMapKey, wrappedKey });
    await timeSlice.yieldIfExhausted();
  }
  return { ...header, signature: identity.signData(encodeHeader(roomId, header)), recipients };
}

export function isSignedByDistributor(roomId: string, share: KeyShare): boolean {
  try {
    requireValidSignature(share.distributorKey, encodeHeader(roomId, share), share.signature);
    return true;
  } catch {
    return false;
  }
}

/** Throws unless the distributor signed `share` for this room and wrapped it to `identity`. */
export function unwrapSecrets(identity: Identity, roomId: string, share: KeyShare): EpochSecrets {
  requireValidSignature(share.distributorKey, encodeHeader(roomId, share), share.signature);
  const secret = identity.getPairwiseSecret(share.distributorKey);
  const wrappingKey = deriveWrappingKey(secret, roomId, share, identity.publicKey);
  const key = decryptWithKey(wrappingKey, share.wrappedKey);
  const candidates: EpochSecrets[] = [
    { roomKey: deriveRoomKey(key), mapKey: key },
    { roomKey: key },
  ];
  const secrets = candidates.find(({ roomKey }) => computeCommitment(roomKey) === share.commitment);
  if (!secrets) {
    throw new Error(`The room key of epoch ${share.epoch} does not match its commitment`);
  }
  return secrets;
}
