import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Profile } from '../../../../api/generated';
import type { Contacts } from './contacts';
import type { StoredRoomKeys } from './storedRoomKeys';

/** The members, and then everyone in a verified roster under the name that the phone first saw. */
export const listProfiles = weakMapMemoize(({ members, recipients }: StoredRoomKeys) =>
  [...members, ...recipients].flatMap(({ user }) => user ?? []),
);

function normalizeName({ displayName }: Profile): string {
  return displayName.normalize('NFKC').replace(/\s+/g, '').toLowerCase();
}

/** Neither another account nor a key that awaits approval may pass for a verified person by name. */
const markUnverified = weakMapMemoize(
  (keys: StoredRoomKeys, contacts: Contacts, profile: Profile): Profile => {
    const isVerified = ({ id }: Profile) => contacts[id]?.status === 'verified';
    const hasDuplicateName =
      !isVerified(profile) &&
      listProfiles(keys).some(
        other => isVerified(other) && normalizeName(other) === normalizeName(profile),
      );
    return hasDuplicateName || contacts[profile.id]?.status === 'needsApproval'
      ? { ...profile, displayName: `${profile.displayName} (not verified)` }
      : profile;
  },
);

/** Returns the profile to show for a signed `userId`. `fallback` counts only if it has that id. */
export function findProfile(
  keys: StoredRoomKeys,
  contacts: Contacts,
  userId: string,
  fallback?: Profile | null,
): Profile | null {
  const profile = listProfiles(keys).find(({ id }) => id === userId) ?? fallback;
  return profile?.id === userId ? markUnverified(keys, contacts, profile) : null;
}
