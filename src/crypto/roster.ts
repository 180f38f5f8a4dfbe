import { sha256 } from '@noble/hashes/sha2.js';
import { weakMapMemoize } from '@reduxjs/toolkit';

import type { KeyRecipient, KeyShare } from '../api/generated';
import { encodeBase64, encodeFields } from './encoding';

/** Version 1, of release 1.0, hashes plain user ids and has no map key. */
export const DISTRIBUTION_VERSION = 2;

export interface MemberIdentity {
  userId: string;
  identityKey: string;
}

export interface RosterMember extends MemberIdentity {
  hasMapKey: boolean;
}

function hashFields(purpose: string, ...fields: string[]): string {
  return encodeBase64(sha256(encodeFields(purpose, ...fields)));
}

function hashEntries(purpose: string, entries: unknown[][]): string {
  return hashFields(purpose, ...entries.map(entry => JSON.stringify(entry)).sort());
}

/** A roster names users by this hash, so it stays verifiable after the server deletes an id. */
export const hashUserId = weakMapMemoize((roomId: string, userId: string) =>
  hashFields('member', roomId, userId),
);

export function hashRoster(roomId: string, roster: RosterMember[]): string {
  return hashRecipients(
    roster.map(member => ({ ...member, userHash: hashUserId(roomId, member.userId) })),
  );
}

function hashRecipients(recipients: Omit<KeyRecipient, 'user' | 'epochs'>[]): string {
  return hashEntries(
    'roster/2',
    recipients.map(({ userHash, identityKey, hasMapKey }) => [userHash, identityKey, hasMapKey]),
  );
}

function hashVersion1Recipients(recipients: KeyRecipient[]): string {
  return hashEntries(
    'roster',
    recipients.map(({ user, identityKey }) => [user?.id, identityKey]),
  );
}

export function includesDistributor(share: KeyShare, roster: { identityKey: string }[]): boolean {
  return roster.some(({ identityKey }) => identityKey === share.distributorKey);
}

/** Returns whether a member of `roster` made the key, for exactly the members of `roster`. */
export function matchesRoster(roomId: string, share: KeyShare, roster: RosterMember[]): boolean {
  return share.rosterHash === hashRoster(roomId, roster) && includesDistributor(share, roster);
}

/** Returns whether `recipients`, as the server reports them, are the roster that `share` names. */
export function matchesRecipients(
  roomId: string,
  share: KeyShare,
  recipients: KeyRecipient[],
): boolean {
  const rosterHash =
    share.version === DISTRIBUTION_VERSION
      ? hashRecipients(recipients)
      : hashVersion1Recipients(recipients);
  return (
    share.rosterHash === rosterHash &&
    new Set(recipients.map(({ userHash }) => userHash)).size === recipients.length &&
    recipients.every(({ user, userHash }) => !user || hashUserId(roomId, user.id) === userHash)
  );
}
