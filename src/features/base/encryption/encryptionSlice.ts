import { createSlice, isAnyOf, original, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '../../../api/errors';
import { getEventAction } from '../../../api/serverEvents';
import type { MemberIdentity } from '../../../crypto/roster';
import { mapValues } from '../../../utils/mapValues';
import { roomsRemoved } from '../rooms/roomsSlice';
import { userSynchronized } from '../session/accountSlice';
import { type Contacts, recordIdentities } from './lib/contacts';
import type { OpenedEnvelopes } from './lib/envelopeVerification';
import type { CheckedRoomKeys } from './lib/rosterVerification';
import { mergeRoomKeys, omitOldShares, type StoredRoomKeys } from './lib/storedRoomKeys';

interface EncryptionState {
  /** The public key that `rooms` holds shares for. */
  identityKey: string | null;
  isIdentityLoaded: boolean;
  isIdentityPublished: boolean;
  /** Stored in the keychain, so that a sign-out does not reset them. Includes the user. */
  contacts: Contacts;
  rooms: Record<string, StoredRoomKeys>;
  /** A change deletes the room's entry, so a response that predates it is not marked `current`. */
  keyStatuses: Partial<Record<string, 'synchronizing' | 'loading' | 'current'>>;
  loadErrorCodes: Partial<Record<string, RequestErrorCode>>;
  /** Plaintext, by room id. It is never persisted. */
  openedEnvelopes: Partial<Record<string, OpenedEnvelopes>>;
}

type RoomAction<Fields = unknown> = PayloadAction<{ roomId: string } & Fields>;

const isKeyEvent = isAnyOf(
  getEventAction('keys.changed'),
  getEventAction('members.changed'),
  getEventAction('membership.updated'),
);

export const encryptionSlice = createSlice({
  name: 'encryption',
  initialState: (): EncryptionState => ({
    identityKey: null,
    isIdentityLoaded: false,
    isIdentityPublished: false,
    contacts: {},
    rooms: {},
    keyStatuses: {},
    loadErrorCodes: {},
    openedEnvelopes: {},
  }),
  reducers: {
    identityLoaded(state, { payload }: PayloadAction<MemberIdentity & { contacts: Contacts }>) {
      const { userId, identityKey, contacts } = payload;
      if (identityKey !== state.identityKey) {
        state.rooms = {};
        state.keyStatuses = {};
        state.openedEnvelopes = {};
        state.isIdentityPublished = false;
      }
      state.identityKey = identityKey;
      state.isIdentityLoaded = true;
      state.contacts = {
        ...contacts,
        [userId]: { identityKey, formerKeys: [], status: 'verified' },
      };
    },
    identityPublished(state) {
      state.isIdentityPublished = true;
    },
    roomKeysInvalidated(state, { payload: { roomId } }: RoomAction) {
      delete state.keyStatuses[roomId];
    },
    keyCursorsSent(state, { payload: roomIds }: PayloadAction<string[]>) {
      for (const roomId of roomIds) {
        state.keyStatuses[roomId] ??= 'synchronizing';
      }
    },
    roomKeysConfirmed(state, { payload: roomIds }: PayloadAction<string[]>) {
      for (const roomId of roomIds.filter(id => state.keyStatuses[id] === 'synchronizing')) {
        state.keyStatuses[roomId] = 'current';
        delete state.loadErrorCodes[roomId];
      }
    },
    roomKeysRequested(state, { payload: { roomId } }: RoomAction) {
      state.keyStatuses[roomId] = 'loading';
    },
    roomKeysFailed(state, { payload }: RoomAction<{ errorCode: RequestErrorCode }>) {
      state.loadErrorCodes[payload.roomId] = payload.errorCode;
    },
    roomKeysLoaded(
      state,
      { payload }: RoomAction<{ viewerId: string; afterEpoch: number; keys: CheckedRoomKeys }>,
    ) {
      const { roomId, viewerId, afterEpoch } = payload;
      const keys = mergeRoomKeys(original(state)?.rooms[roomId], payload.keys, afterEpoch);
      state.rooms[roomId] = keys;
      const recipients = keys.recipients.flatMap(({ user, identityKey }) =>
        user ? { userId: user.id, identityKey } : [],
      );
      const isOther = ({ userId }: MemberIdentity) => userId !== viewerId;
      const members = keys.members.map(({ user, identityKey }) => ({
        userId: user.id,
        identityKey,
      }));
      recordIdentities(state.contacts, recipients.filter(isOther), members.filter(isOther));
      delete state.loadErrorCodes[roomId];
      if (state.keyStatuses[roomId] === 'loading') {
        state.keyStatuses[roomId] = 'current';
      }
    },
    /** Names the key that the user saw, which can have been replaced since. */
    identityReviewed(state, { payload }: PayloadAction<MemberIdentity & { isVerified: boolean }>) {
      const contact = state.contacts[payload.userId];
      if (contact?.identityKey === payload.identityKey) {
        contact.status = payload.isVerified ? 'verified' : 'unverified';
      }
    },
    openedEnvelopesChanged(state, { payload }: RoomAction<{ envelopes: OpenedEnvelopes }>) {
      state.openedEnvelopes[payload.roomId] = payload.envelopes;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('connection.ready'), state => {
        state.keyStatuses = {};
      })
      .addCase(userSynchronized, (state, { payload: { identityKey } }) => {
        state.isIdentityPublished = identityKey !== null && identityKey === state.identityKey;
        if (identityKey && !state.isIdentityPublished) {
          // The response holds the shares of the identity that another phone has published.
          state.keyStatuses = {};
        }
      })
      .addCase(roomsRemoved, (state, { payload: roomIds }) => {
        for (const roomId of roomIds) {
          delete state.rooms[roomId];
          delete state.keyStatuses[roomId];
          delete state.openedEnvelopes[roomId];
        }
      })
      .addMatcher(isKeyEvent, (state, { payload: { roomId } }) => {
        delete state.keyStatuses[roomId];
      });
  },
  selectors: {
    selectContact: (state, userId: string) => state.contacts[userId],
    selectContacts: state => state.contacts,
    selectHasCurrentKeys: (state, roomId: string) => state.keyStatuses[roomId] === 'current',
    selectKeyErrorCode: (state, roomId: string) => state.loadErrorCodes[roomId],
    selectRoomKeys: (state, roomId: string) => state.rooms[roomId],
  },
});

export const {
  identityLoaded,
  identityPublished,
  identityReviewed,
  keyCursorsSent,
  openedEnvelopesChanged,
  roomKeysConfirmed,
  roomKeysFailed,
  roomKeysInvalidated,
  roomKeysLoaded,
  roomKeysRequested,
} = encryptionSlice.actions;
export const {
  selectContact,
  selectContacts,
  selectHasCurrentKeys,
  selectKeyErrorCode,
  selectRoomKeys,
} = encryptionSlice.selectors;

export function trimForPersistence(state: EncryptionState): EncryptionState {
  return { ...state, rooms: mapValues(state.rooms, omitOldShares) };
}
