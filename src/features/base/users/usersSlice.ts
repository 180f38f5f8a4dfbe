import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api, type Profile, type SyncChanges } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import { roomsRemoved } from '../rooms/roomsSlice';

/** With 200 members in each, the stored value stays below Android's limit of 2 MB. */
const MAX_MEMBER_LIST_COUNT = 30;

interface UsersState {
  /** These replace the copy of an author that each message carries. */
  profiles: Record<string, Profile>;
  /** The least recently loaded room is first. */
  memberIdsByRoom: Record<string, string[]>;
  changedSince: string | null;
}

export function isSameProfile(first: Profile, second: Profile | undefined): boolean {
  return first.displayName === second?.displayName && first.avatarUrl === second.avatarUrl;
}

function upsertProfile(state: UsersState, profile: Profile): void {
  if (!isSameProfile(profile, state.profiles[profile.id])) {
    state.profiles[profile.id] = profile;
  }
}

export const usersSlice = createSlice({
  name: 'users',
  initialState: (): UsersState => ({ profiles: {}, memberIdsByRoom: {}, changedSince: null }),
  reducers: {
    profilesSynchronized(state, { payload }: PayloadAction<NonNullable<SyncChanges['profiles']>>) {
      payload.items.forEach(profile => upsertProfile(state, profile));
      state.changedSince = payload.nextChangedSince;
    },
    /** Keeps only the members and `authorIds`. */
    profilesPruned(state, { payload }: PayloadAction<{ authorIds: string[] }>) {
      const keptIds = new Set([payload.authorIds, ...Object.values(state.memberIdsByRoom)].flat());
      const unusedIds = Object.keys(state.profiles).filter(userId => !keptIds.has(userId));
      unusedIds.forEach(userId => delete state.profiles[userId]);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('profile.updated'), (state, { payload }) => {
        upsertProfile(state, payload.profile);
      })
      .addCase(getEventAction('chat.message'), (state, { payload: { message } }) => {
        // The author can have changed while they shared no room with the user.
        if (message.author && message.author.id in state.profiles) {
          upsertProfile(state, message.author);
        }
      })
      .addCase(roomsRemoved, (state, { payload: roomIds }) => {
        roomIds.forEach(roomId => delete state.memberIdsByRoom[roomId]);
      })
      .addMatcher(api.endpoints.listMembers.matchFulfilled, (state, { meta, payload }) => {
        const { roomId, query, cursor, status = 'active' } = meta.arg.originalArgs;
        if (status === 'active' && !query && !cursor) {
          payload.items.forEach(member => upsertProfile(state, member.user));
          const lists = Object.entries(state.memberIdsByRoom).filter(([id]) => id !== roomId);
          lists.push([roomId, payload.items.map(member => member.user.id)]);
          state.memberIdsByRoom = Object.fromEntries(lists.slice(-MAX_MEMBER_LIST_COUNT));
        }
      });
  },
  selectors: {
    selectProfiles: state => state.profiles,
    /** The members as `useMembers` last loaded them, also after a restart. */
    selectMemberProfiles: createSelector(
      [
        (state: UsersState) => state.profiles,
        (state: UsersState, roomId: string) => state.memberIdsByRoom[roomId],
      ],
      (profiles, userIds = []) => userIds.flatMap(userId => profiles[userId] ?? []),
    ),
  },
});

export const { profilesPruned, profilesSynchronized } = usersSlice.actions;
export const { selectMemberProfiles, selectProfiles } = usersSlice.selectors;
