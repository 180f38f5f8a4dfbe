import { addKeyVersions, markSharesUnchecked } from '../features/base/encryption/lib/storedFormat';
import {
  addEmergencySettings,
  addRoomAppearance,
  addRoomPeer,
  addSendStates,
  convertReplaySetting,
} from '../features/base/rooms/storedFormat';
import { addQueuedExpiry } from '../features/map/lib/addQueuedExpiry';
import { listResumeRooms } from '../features/walkie/lib/storedFormat';
import type { RootState } from './rootReducer';

/** A persisted slice, one room's entry in the chat cache, or a keychain record. */
type FormatName = keyof RootState | 'roomChat' | 'identity' | 'trust';

type StoredFields = Record<string, unknown>;
type Migration = (fields: StoredFields) => StoredFields;

/**
 * Each format's migrations, oldest first. A stored value's `formatVersion` is the number of them
 * that it already reflects. Append one to rename or retype a field, and never edit a released one.
 */
export const MIGRATIONS: Partial<Record<FormatName, Migration[]>> = {
  encryption: [markSharesUnchecked, addKeyVersions],
  map: [addQueuedExpiry],
  rooms: [
    addRoomAppearance,
    addRoomPeer,
    addSendStates,
    addEmergencySettings,
    convertReplaySetting,
  ],
  talk: [listResumeRooms],
};

export function serializeStoredValue(formatName: FormatName, value: object): string {
  return JSON.stringify({ ...value, formatVersion: MIGRATIONS[formatName]?.length ?? 0 });
}

/** Returns the value in its current format. */
export function parseStoredValue(formatName: FormatName, json: string): unknown {
  const { formatVersion, ...fields } = JSON.parse(json) as { formatVersion?: number };
  const pendingMigrations = MIGRATIONS[formatName]?.slice(formatVersion) ?? [];
  return pendingMigrations.reduce((value, migrate) => migrate(value), fields);
}
