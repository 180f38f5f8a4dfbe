import type { KeyRecipient, KeyShare, RoomKeys } from '../../../../api/generated';
import { isSignedByDistributor } from '../../../../crypto/keyDistribution';
import {
  DISTRIBUTION_VERSION,
  includesDistributor,
  matchesRecipients,
  type MemberIdentity,
} from '../../../../crypto/roster';
import { TimeSlice } from '../../../../crypto/TimeSlice';

/**
 * `incomplete`: a version 1 roster does not match its hash, as after the deletion of an account.
 * `unchecked`: release 1.0 stored the share on this phone, and its roster has not loaded yet.
 */
type RosterStatus = 'verified' | 'invalid' | 'incomplete' | 'unchecked';

export interface CheckedShare extends KeyShare {
  rosterStatus: RosterStatus;
  hasMapKey: boolean;
}

export interface CheckedRoomKeys extends RoomKeys {
  shares: CheckedShare[];
}

function checkShare(
  roomId: string,
  viewer: MemberIdentity,
  share: KeyShare,
  roster: KeyRecipient[],
): CheckedShare {
  const ownEntry = roster.find(
    ({ user, identityKey }) => user?.id === viewer.userId && identityKey === viewer.identityKey,
  );

  function getRosterStatus(): RosterStatus {
    if (!isSignedByDistributor(roomId, share)) {
      return 'invalid';
    }
    if (!matchesRecipients(roomId, share, roster)) {
      return share.version === DISTRIBUTION_VERSION ? 'invalid' : 'incomplete';
    }
    return ownEntry && includesDistributor(share, roster) ? 'verified' : 'invalid';
  }

  return { ...share, rosterStatus: getRosterStatus(), hasMapKey: ownEntry?.hasMapKey === true };
}

/** Compares the recipients that the server reports with each signed roster. Keeps one share per epoch. */
export async function checkRoomKeys(
  roomId: string,
  viewer: MemberIdentity,
  keys: RoomKeys,
): Promise<CheckedRoomKeys> {
  const timeSlice = new TimeSlice();
  const shares: CheckedShare[] = [];
  for (const share of keys.shares) {
    if (share.epoch > (shares.at(-1)?.epoch ?? 0) && share.epoch <= keys.latestEpoch) {
      const roster = keys.recipients.filter(({ epochs }) => epochs.includes(share.epoch));
      shares.push(checkShare(roomId, viewer, share, roster));
      await timeSlice.yieldIfExhausted();
    }
  }
  return { ...keys, shares };
}
