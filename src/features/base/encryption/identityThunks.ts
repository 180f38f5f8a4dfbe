import { RequestError } from '../../../api/errors';
import type { IdentityKeyUpdate } from '../../../api/generated';
import type { AppThunk, RootState } from '../../../app/redux';
import { parseStoredValue, serializeStoredValue } from '../../../app/storedFormats';
import { generateIdentityRecord, Identity, type IdentityRecord } from '../../../crypto/Identity';
import type { PlatformServices } from '../../../platform/services';
import { encryptedRoomsRestored } from '../rooms/roomsSlice';
import { identityLoaded, identityPublished } from './encryptionSlice';
import type { Contacts } from './lib/contacts';

const KEYCHAIN_LOCK = 'keychain';
const PUBLICATION_LOCK = 'publication';

/** What the server must not be able to reset by ending the session. */
interface TrustRecord {
  contacts: Contacts;
  encryptedRoomIds: string[];
}

const getIdentityEntryName = (userId: string) => `identity.${userId}`;
const getTrustEntryName = (userId: string) => `trust.${userId}`;

/** Returns the user's id. Pass `expectedId` after an `await`, to stop if the account has changed. */
export function requireUserId(state: RootState, expectedId?: string): string {
  const userId = state.account.user?.id;
  if (!userId || userId !== (expectedId ?? userId)) {
    throw new RequestError('cancelled', 'The account has signed out');
  }
  return userId;
}

async function createRecord(
  { cryptography, secureStorage }: PlatformServices,
  userId: string,
): Promise<IdentityRecord> {
  const record = generateIdentityRecord(cryptography.getRandomBytes);
  await secureStorage.setItem(
    getIdentityEntryName(userId),
    serializeStoredValue('identity', record),
  );
  return record;
}

/** A keychain error propagates: treating it as an absent entry would replace the identity. */
async function loadOrCreateRecord(
  services: PlatformServices,
  userId: string,
): Promise<IdentityRecord> {
  const json = await services.secureStorage.getItem(getIdentityEntryName(userId));
  return json
    ? (parseStoredValue('identity', json) as IdentityRecord)
    : createRecord(services, userId);
}

export function loadIdentity(): AppThunk<Promise<void>> {
  return (dispatch, getState, { keyring, services }) =>
    keyring.runExclusively(KEYCHAIN_LOCK, async () => {
      if (getState().encryption.isIdentityLoaded) {
        return;
      }
      const userId = requireUserId(getState());
      const record = await loadOrCreateRecord(services, userId);
      const trustJson = await services.secureStorage.getItem(getTrustEntryName(userId));
      const trust = parseStoredValue('trust', trustJson ?? '{}') as Partial<TrustRecord>;
      requireUserId(getState(), userId);
      keyring.setIdentity(new Identity(record, services.cryptography.getRandomBytes));
      dispatch(encryptedRoomsRestored(trust.encryptedRoomIds ?? []));
      dispatch(
        identityLoaded({ userId, identityKey: record.publicKey, contacts: trust.contacts ?? {} }),
      );
    });
}

/** Each synchronization tells whether another phone has replaced the published key. */
export function publishIdentity(): AppThunk<Promise<void>> {
  return (dispatch, getState, { http, keyring }) =>
    keyring.runExclusively(PUBLICATION_LOCK, async () => {
      await dispatch(loadIdentity());
      if (!getState().encryption.isIdentityPublished) {
        const data: IdentityKeyUpdate = { identityKey: keyring.getIdentity().publicKey };
        await http.request({ method: 'PUT', url: '/me/identity-key', data });
        dispatch(identityPublished());
      }
    });
}

/** Replaces the identity, as a new phone would. Other people's keys keep their status. */
export function resetIdentity(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { keyring, services }) => {
    const userId = requireUserId(getState());

    async function replaceRecord(): Promise<void> {
      const record = await createRecord(services, userId);
      requireUserId(getState(), userId);
      keyring.setIdentity(new Identity(record, services.cryptography.getRandomBytes));
      const { contacts } = getState().encryption;
      dispatch(identityLoaded({ userId, identityKey: record.publicKey, contacts }));
    }

    await dispatch(loadIdentity());
    // A publication of the earlier key must not finish later and count for the new one.
    await keyring.runExclusively(PUBLICATION_LOCK, () =>
      keyring.runExclusively(KEYCHAIN_LOCK, replaceRecord),
    );
    await dispatch(publishIdentity());
  };
}

export function saveTrustRecord(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { keyring, services }) => {
    const state = getState();
    const record: TrustRecord = {
      contacts: state.encryption.contacts,
      encryptedRoomIds: state.rooms.encryptedIds,
    };
    const entryName = getTrustEntryName(requireUserId(state));
    return keyring.runExclusively(KEYCHAIN_LOCK, () =>
      services.secureStorage.setItem(entryName, serializeStoredValue('trust', record)),
    );
  };
}

export function deleteIdentity(userId: string): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { keyring, services: { secureStorage } }) =>
    keyring.runExclusively(KEYCHAIN_LOCK, async () => {
      await secureStorage.removeItem(getIdentityEntryName(userId));
      await secureStorage.removeItem(getTrustEntryName(userId));
    });
}
