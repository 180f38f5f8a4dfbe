import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../../../app/redux';
import type { RosterMember } from '../../../crypto/roster';
import { selectIsRoomEncrypted, selectRooms } from '../rooms/roomsSlice';
import {
  selectContact,
  selectContacts,
  selectHasCurrentKeys,
  selectRoomKeys,
} from './encryptionSlice';
import { needsOmittedShare, type DecryptionContext } from './lib/envelopeVerification';

/** Locates the encrypted content in the store, which belongs to the features above this one. */
export interface EnvelopeSource {
  /** Every envelope of the room, the most urgent first. It must be memoized. */
  selectEnvelopes: (state: RootState, roomId: string) => string[];
  /** Whether the content stored on the phone has been loaded. */
  selectIsLoaded: (state: RootState) => boolean;
  /** The room whose envelopes are opened first. */
  selectPriorityRoomId: (state: RootState) => string | null;
}

export const selectEncryptedRoomIds = createSelector([selectRooms], rooms =>
  rooms.filter(room => room.encrypted && room.membership.status === 'active').map(room => room.id),
);

const selectEncryptedRoomContext = createSelector(
  [
    selectRoomKeys,
    (state: RootState, roomId: string) => state.encryption.openedEnvelopes[roomId],
    selectContacts,
  ],
  (keys, openedEnvelopes = {}, contacts): DecryptionContext => ({
    keys,
    openedEnvelopes,
    contacts,
  }),
);

/** Returns null for an unencrypted room. */
export function selectDecryptionContext(
  state: RootState,
  roomId: string,
): DecryptionContext | null {
  return selectIsRoomEncrypted(state, roomId) ? selectEncryptedRoomContext(state, roomId) : null;
}

export function selectEnvelopes(
  state: RootState,
  roomId: string,
  envelopeSource: EnvelopeSource,
): string[] {
  return envelopeSource.selectEnvelopes(state, roomId);
}

export const selectNeedsOmittedShares = createSelector(
  [selectRoomKeys, selectEnvelopes],
  (keys, envelopes) => envelopes.some(envelope => keys && needsOmittedShare(keys, envelope)),
);

export function selectShouldLoadKeys(
  state: RootState,
  roomId: string,
  envelopeSource: EnvelopeSource,
): boolean {
  return (
    !selectHasCurrentKeys(state, roomId) || selectNeedsOmittedShares(state, roomId, envelopeSource)
  );
}

/** Takes each key from `contacts`, so a room key goes only to the key behind the safety number. */
export function selectRoster(state: RootState, roomId: string): RosterMember[] {
  const members = selectRoomKeys(state, roomId)?.members ?? [];
  return members.flatMap(({ user, hasMapKey }) => {
    const contact = selectContact(state, user.id);
    return contact ? { userId: user.id, identityKey: contact.identityKey, hasMapKey } : [];
  });
}

export function selectNeedsApproval(state: RootState, roomId: string): boolean {
  const members = selectDecryptionContext(state, roomId)?.keys?.members ?? [];
  return members.some(({ user }) => selectContact(state, user.id)?.status === 'needsApproval');
}
