import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { api, type MediaFile, type Profile } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { readEpoch } from '../../crypto/envelope';
import type { RosterMember } from '../../crypto/roster';
import { selectRoomChat } from '../chat/chatSlice';
import { selectDocument } from '../documents/documentSlice';
import { selectMeetPins } from '../map/mapSlice';
import { selectReportedMessages } from '../reports/reportsApi';
import { selectIsRoomEncrypted, selectRooms } from '../rooms/roomsSlice';
import {
  selectContact,
  selectContacts,
  selectHasCurrentKeys,
  selectRoomKeys,
} from './encryptionSlice';
import { hasWarning } from './lib/contacts';
import { parseEncryptedFile } from './lib/encryptedFiles';
import {
  needsOmittedShare,
  readEnvelope,
  type ReadingContext,
  type UnreadableStatus,
} from './lib/envelopeReading';
import { findProfile, listProfiles } from './lib/profiles';
import { listReaderChanges } from './lib/readers';

export const selectEncryptedRoomIds = createSelector([selectRooms], rooms =>
  rooms.filter(room => room.encrypted && room.membership.status === 'active').map(room => room.id),
);

const selectEncryptedRoomContext = createSelector(
  [
    selectRoomKeys,
    (state: RootState, roomId: string) => state.encryption.openedEnvelopes[roomId],
    selectContacts,
  ],
  (keys, openedEnvelopes = {}, contacts): ReadingContext => ({ keys, openedEnvelopes, contacts }),
);

/** Returns null for an unencrypted room. */
export function selectReadingContext(state: RootState, roomId: string): ReadingContext | null {
  return selectIsRoomEncrypted(state, roomId) ? selectEncryptedRoomContext(state, roomId) : null;
}

const getMapSelector = weakMapMemoize((roomId: string) =>
  api.endpoints.getRoomMap.select({ roomId }),
);

/** Every envelope of the room in the store, the most urgent first. */
export const selectEnvelopes = createSelector(
  [
    (state: RootState, roomId: string) => selectRoomChat(state, roomId).messages,
    selectMeetPins,
    (state: RootState, roomId: string) => getMapSelector(roomId)(state).data?.locations,
    (state: RootState, roomId: string) => selectRoomKeys(state, roomId)?.grantableItems,
    (state: RootState, roomId: string) =>
      state.document.roomId === roomId ? state.document.current?.envelope : null,
    selectReportedMessages,
  ],
  (messages, pins, locations = [], grantableItems = [], documentEnvelope, reportedMessages) => {
    const items = [...pins, ...locations, ...grantableItems];
    const texts = [
      documentEnvelope ?? '',
      ...items.map(item => ('envelope' in item ? item.envelope : '')),
      ...reportedMessages.map(({ body }) => body),
      ...messages.flatMap(({ body, quote }) => [quote?.body ?? '', body]).reverse(),
    ];
    return [...new Set(texts)].filter(text => readEpoch(text) !== null);
  },
);

export const selectNeedsOmittedShares = createSelector(
  [selectRoomKeys, selectEnvelopes],
  (keys, envelopes) => envelopes.some(envelope => keys && needsOmittedShare(keys, envelope)),
);

export function selectShouldLoadKeys(state: RootState, roomId: string): boolean {
  return !selectHasCurrentKeys(state, roomId) || selectNeedsOmittedShares(state, roomId);
}

/** The file of the stage's document, with its key in an encrypted room. */
export const selectDocumentSource = createSelector(
  [selectDocument, (state: RootState) => selectReadingContext(state, state.document.roomId ?? '')],
  (stageDocument, context): MediaFile | UnreadableStatus | undefined => {
    if (!stageDocument || !context) {
      return stageDocument?.file;
    }
    const reading = readEnvelope(context, stageDocument.envelope ?? '', { kind: 'document' });
    return typeof reading === 'string'
      ? reading
      : (parseEncryptedFile(stageDocument.file.url, reading.content) ?? 'rejected');
  },
);

/** Takes each key from `contacts`, so a room key goes only to the key behind the safety number. */
export function selectRoster(state: RootState, roomId: string): RosterMember[] {
  const members = selectRoomKeys(state, roomId)?.members ?? [];
  return members.flatMap(({ user, hasMapKey }) => {
    const contact = selectContact(state, user.id);
    return contact ? { userId: user.id, identityKey: contact.identityKey, hasMapKey } : [];
  });
}

export function selectNeedsApproval(state: RootState, roomId: string): boolean {
  const members = selectReadingContext(state, roomId)?.keys?.members ?? [];
  return members.some(({ user }) => selectContact(state, user.id)?.status === 'needsApproval');
}

/** Includes the rosters and authors, so that hiding a member does not hide the warning. */
export const selectUserWithWarning = createSelector(
  [
    selectRoomKeys,
    (state: RootState, roomId: string) => selectRoomChat(state, roomId).messages,
    selectContacts,
  ],
  (keys, messages, contacts): Profile | undefined =>
    keys &&
    [...listProfiles(keys), ...messages.flatMap(({ author }) => author ?? [])].find(user =>
      hasWarning(contacts[user.id]),
    ),
);

/** Each gain of access by someone other than the user, oldest first. */
export const selectReaderChanges = createSelector(
  [selectRoomKeys, selectContacts, (state: RootState) => state.account.user?.id],
  (keys, contacts, userId) => {
    if (!keys) {
      return [];
    }
    return listReaderChanges(keys)
      .filter(({ user }) => user?.id !== userId)
      .map(({ epoch, type, user }) => {
        const profile = user && findProfile(keys, contacts, user.id);
        return { epoch, type, name: profile?.displayName ?? 'Deleted user' };
      });
  },
);
