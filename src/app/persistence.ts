import { rememberEnhancer } from 'redux-remember';

import { createEncryptedStorage } from '../crypto/createEncryptedStorage';
import { trimForPersistence } from '../features/base/encryption/encryptionSlice';
import type { KeyValueStorage } from '../platform/storage';
import type { Dependencies } from './dependencies';
import { rootReducer, type RootState } from './rootReducer';
import { parseStoredValue, serializeStoredValue } from './storedFormats';

/** Never changes: `storedFormats.ts` versions each value. */
const STORAGE_KEY_PREFIX = 'v1:';

/** The fields of each slice that survive a restart. Other fields start from their initial value. */
const PERSISTED_FIELDS: { [Name in keyof RootState]?: (keyof RootState[Name])[] } = {
  account: ['user'],
  blocks: ['ids', 'entities', 'isLoaded'],
  connection: ['clockOffsetMs'],
  drafts: ['byRoomId'],
  emergency: ['items'],
  encryption: ['identityKey', 'rooms'],
  map: ['hasRequestedPermission', 'lastView', 'pinsByRoomId', 'queuedModes', 'sitesByRoomId'],
  navigation: ['requestedRoute'],
  outbox: ['messages', 'cancellations'],
  notifications: ['hasRequestedPermission', 'handledIdsByRoom', 'createdSince'],
  preferences: [
    'appearance',
    'isHandsFree',
    'talkButton',
    'areHeadsetButtonsEnabled',
    'areSoundsEnabled',
    'isVibrationEnabled',
    'areNotificationsEnabled',
    'isStayConnectedEnabled',
    'joinsWithMicrophone',
    'joinsWithCamera',
    'videoBackground',
  ],
  rooms: ['ids', 'entities', 'encryptedIds', 'pinnedIds', 'isLoaded'],
  session: ['signOutReason', 'formerUserId'],
  streets: ['coverage', 'cacheSizeBytes', 'consentByRoomId', 'savedAreas'],
  talk: ['resumeRoomIds'],
  users: ['profiles', 'memberIdsByRoom', 'changedSince'],
};

/** These hold the unsent text of every room, encrypted rooms included. */
const ENCRYPTED_SLICE_NAMES: (keyof RootState)[] = ['drafts', 'outbox'];

export function createPersistenceEnhancer({ services, storageReader }: Dependencies) {
  const addReadRetries = (source: KeyValueStorage): KeyValueStorage => ({
    getItem: key => storageReader.readItem(source, key),
    setItem: (key, value) => source.setItem(key, value),
    removeItem: key => source.removeItem(key),
  });
  const encryptedKeys = ENCRYPTED_SLICE_NAMES.map(name => STORAGE_KEY_PREFIX + name);
  const storage = createEncryptedStorage(
    {
      crashReporter: services.crashReporter,
      cryptography: services.cryptography,
      secureStorage: addReadRetries(services.secureStorage),
      storage: addReadRetries(services.storage),
    },
    encryptedKeys,
  );
  const initialState = rootReducer(undefined, { type: 'persistence/initialize' });

  return rememberEnhancer(storage, Object.keys(PERSISTED_FIELDS), {
    prefix: STORAGE_KEY_PREFIX,
    errorHandler: services.crashReporter.reportError,
    serialize(slice: object, name) {
      const fields: string[] = PERSISTED_FIELDS[name as keyof RootState] ?? [];
      const trimmedSlice =
        name === 'encryption' ? trimForPersistence(slice as RootState['encryption']) : slice;
      const entries = Object.entries(trimmedSlice).filter(([field]) => fields.includes(field));
      return serializeStoredValue(name as keyof RootState, Object.fromEntries(entries));
    },
    unserialize(json: string, name) {
      const sliceName = name as keyof RootState;
      try {
        return { ...initialState[sliceName], ...(parseStoredValue(sliceName, json) as object) };
      } catch (error) {
        // redux-remember would discard every slice.
        services.crashReporter.reportError(error);
        return initialState[sliceName];
      }
    },
  });
}
