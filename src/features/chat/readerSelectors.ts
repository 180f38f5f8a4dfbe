import { createSelector } from '@reduxjs/toolkit';

import type { Profile } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectContacts, selectRoomKeys } from '../base/encryption/encryptionSlice';
import { hasWarning } from '../base/encryption/lib/contacts';
import { findProfile, listProfiles } from '../base/encryption/lib/profiles';
import { selectRoomChat } from './chatSlice';
import { listReaderChanges } from './lib/readers';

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
