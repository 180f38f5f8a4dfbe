import { weakMapMemoize } from '@reduxjs/toolkit';

import type { KeyRecipient, Profile } from '../../../api/generated';
import { getRoster, type StoredRoomKeys } from '../../base/encryption/lib/storedRoomKeys';

/** `unknown`: the roster is incomplete. `map`: a reader now also receives positions and pins. */
export type ReaderChangeType = 'added' | 'newKey' | 'map' | 'unknown';

interface ReaderChange {
  epoch: number;
  type: ReaderChangeType;
  /** null for a deleted account, and for `unknown`. */
  user: Profile | null;
}

interface MessagePosition {
  sequence: number;
  keyEpoch?: number;
}

function getChangeType(recipient: KeyRecipient, previous?: KeyRecipient): ReaderChangeType | null {
  if (!previous) {
    return 'added';
  }
  if (previous.identityKey !== recipient.identityKey) {
    return 'newKey';
  }
  return recipient.hasMapKey && !previous.hasMapKey ? 'map' : null;
}

/** Returns who gained access in each epoch, compared with the previous one that this phone holds. */
export const listReaderChanges = weakMapMemoize((keys: StoredRoomKeys): ReaderChange[] => {
  const changes: ReaderChange[] = [];
  let previousRoster = getRoster(keys, keys.lastOmittedEpoch);
  for (const { epoch, rosterStatus } of keys.shares) {
    if (rosterStatus === 'incomplete') {
      changes.push({ epoch, type: 'unknown', user: null });
    } else if (rosterStatus === 'verified') {
      const previousEntries = new Map(previousRoster.map(entry => [entry.userHash, entry]));
      const roster = getRoster(keys, epoch);
      for (const recipient of roster) {
        const type = getChangeType(recipient, previousEntries.get(recipient.userHash));
        if (type) {
          changes.push({ epoch, type, user: recipient.user });
        }
      }
      previousRoster = roster;
    }
  }
  return changes;
});

/** Returns the members who replaced the key for which a message was sealed, before they read it. */
export function listUnreachedMembers(
  keys: StoredRoomKeys,
  { sequence, keyEpoch = 0 }: MessagePosition,
): Profile[] {
  const roster = getRoster(keys, keyEpoch);
  return keys.replacedKeys
    .filter(
      ({ userId, identityKey, lastReadSequence }) =>
        sequence > lastReadSequence &&
        roster.some(entry => entry.user?.id === userId && entry.identityKey === identityKey),
    )
    .flatMap(({ userId }) => keys.members.find(({ user }) => user.id === userId)?.user ?? []);
}

/** A read position also passes the messages that its owner could not open. */
export function couldOpenMessage(
  keys: StoredRoomKeys | undefined,
  message: MessagePosition,
  userId: string,
): boolean {
  const roster = keys ? getRoster(keys, message.keyEpoch ?? 0) : [];
  if (!keys || roster.length === 0) {
    return true;
  }
  return (
    roster.some(({ user }) => user?.id === userId) &&
    !listUnreachedMembers(keys, message).some(({ id }) => id === userId)
  );
}
