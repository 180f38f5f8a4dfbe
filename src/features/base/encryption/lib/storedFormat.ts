type StoredFields = Record<string, unknown>;

/** Release 1.0 stored no rosters. Its shares open as before until the next load verifies them. */
export function markSharesUnchecked(fields: StoredFields): StoredFields {
  const rooms = fields.rooms as Record<string, { shares: object[] }>;
  const entries = Object.entries(rooms).map(([roomId, keys]) => {
    const shares = keys.shares.map(share => ({
      ...share,
      version: 1,
      rosterStatus: 'unchecked',
      hasMapKey: true,
    }));
    return [roomId, { ...keys, shares, recipients: [], replacedKeys: [] }] as const;
  });
  return { ...fields, rooms: Object.fromEntries(entries) };
}

/** No version on the server is empty, so the next synchronization replaces it. */
export function addKeyVersions({ rooms = {}, ...slice }: { rooms?: Record<string, object> }) {
  const entries = Object.entries(rooms).map(
    ([id, keys]) => [id, { ...keys, version: '' }] as const,
  );
  return { ...slice, rooms: Object.fromEntries(entries) };
}
