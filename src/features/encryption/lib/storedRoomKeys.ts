import type { RoomKeys } from '../../../api/generated';

const MAX_PERSISTED_SHARE_COUNT = 50;

export interface StoredRoomKeys extends Omit<RoomKeys, 'recipients'> {
  /** The shares up to this epoch are only on the server. 0 if `shares` is complete. */
  lastOmittedEpoch: number;
}

/** An epoch never goes back, and a stored share is never replaced. */
export function mergeRoomKeys(
  storedKeys: StoredRoomKeys | undefined,
  loadedKeys: Omit<RoomKeys, 'recipients'>,
  afterEpoch: number,
): StoredRoomKeys {
  const { shares = [], latestEpoch = 0, lastOmittedEpoch = 0 } = storedKeys ?? {};
  return {
    ...loadedKeys,
    latestEpoch: Math.max(latestEpoch, loadedKeys.latestEpoch),
    lastOmittedEpoch: Math.min(lastOmittedEpoch, afterEpoch),
    shares: [
      ...loadedKeys.shares.filter(({ epoch }) => epoch > afterEpoch && epoch <= lastOmittedEpoch),
      ...shares,
      ...loadedKeys.shares.filter(({ epoch }) => epoch > latestEpoch),
    ],
  };
}

/** Each join and leave adds a share, so only the newest are persisted. */
export function omitOldShares(keys: StoredRoomKeys): StoredRoomKeys {
  const lastOmittedShare = keys.shares.at(-MAX_PERSISTED_SHARE_COUNT - 1);
  return {
    ...keys,
    shares: keys.shares.slice(-MAX_PERSISTED_SHARE_COUNT),
    lastOmittedEpoch: lastOmittedShare?.epoch ?? keys.lastOmittedEpoch,
  };
}
