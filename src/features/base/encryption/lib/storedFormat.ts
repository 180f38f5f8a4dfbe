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
