import { mapValues } from '../../../../utils/mapValues';

type StoredKeys = { rooms?: Record<string, { shares: object[] }> };

/** Release 1.0 stored no rosters. Its shares open as before until the next load verifies them. */
export function markSharesUnchecked({ rooms = {}, ...slice }: StoredKeys) {
  const shareFields = { version: 1, rosterStatus: 'unchecked', hasMapKey: true };
  return {
    ...slice,
    rooms: mapValues(rooms, keys => {
      const shares = keys.shares.map(share => ({ ...share, ...shareFields }));
      return { ...keys, shares, recipients: [], replacedKeys: [] };
    }),
  };
}

/** No version on the server is empty, so the next synchronization replaces it. */
export function addKeyVersions({ rooms = {}, ...slice }: StoredKeys) {
  return { ...slice, rooms: mapValues(rooms, keys => ({ ...keys, version: '' })) };
}
