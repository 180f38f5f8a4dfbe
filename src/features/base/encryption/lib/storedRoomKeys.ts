import { weakMapMemoize } from '@reduxjs/toolkit';

import type { KeyRecipient } from '../../../../api/generated';
import { DISTRIBUTION_VERSION } from '../../../../crypto/roster';
import type { CheckedRoomKeys, CheckedShare } from './rosterVerification';

const MAX_PERSISTED_SHARE_COUNT = 50;

/** `recipients` holds verified rosters only. */
export interface StoredRoomKeys extends CheckedRoomKeys {
  /** The shares up to this epoch are only on the server. 0 if `shares` is complete. */
  lastOmittedEpoch: number;
}

export function findShare(keys: StoredRoomKeys, epoch: number): CheckedShare | undefined {
  return keys.shares.findLast(share => share.epoch === epoch);
}

/** Empty unless the roster of `epoch` was verified. */
export const getRoster = weakMapMemoize((keys: StoredRoomKeys, epoch: number) =>
  keys.recipients.filter(({ epochs }) => epochs.includes(epoch)),
);

export function hasUncheckedShares(keys: StoredRoomKeys): boolean {
  return keys.shares.some(share => share.rosterStatus === 'unchecked');
}

function filterEpochs(recipients: KeyRecipient[], isKept: (epoch: number) => boolean) {
  return recipients
    .map(recipient => ({ ...recipient, epochs: recipient.epochs.filter(isKept) }))
    .filter(({ epochs }) => epochs.length > 0);
}

/** Joins the epochs of equal entries, and sorts the entries by their last epoch. */
function mergeRecipients(recipients: KeyRecipient[]): KeyRecipient[] {
  const entries = new Map<string, KeyRecipient>();
  for (const recipient of recipients) {
    const { user, userHash, identityKey, hasMapKey, epochs } = recipient;
    const id = JSON.stringify([user?.id, userHash, identityKey, hasMapKey]);
    const entry = entries.get(id) ?? recipient;
    entries.set(id, { ...entry, epochs: [...new Set([...entry.epochs, ...epochs])] });
  }
  return [...entries.values()].sort(
    (first, second) => Math.max(...first.epochs) - Math.max(...second.epochs),
  );
}

/** Version 1 cannot follow version 2, so the server cannot use it to withhold a roster. */
function rejectDowngrades(shares: CheckedShare[]): CheckedShare[] {
  const upgradeEpoch = shares.find(share => share.version === DISTRIBUTION_VERSION)?.epoch;
  return shares.map(share =>
    share.rosterStatus === 'incomplete' && share.epoch > (upgradeEpoch ?? Infinity)
      ? { ...share, rosterStatus: 'invalid' }
      : share,
  );
}

/** An epoch never goes back, and a checked share and its roster are never replaced. */
export function mergeRoomKeys(
  storedKeys: StoredRoomKeys | undefined,
  loadedKeys: CheckedRoomKeys,
  afterEpoch: number,
): StoredRoomKeys {
  const keptKeys = storedKeys && !hasUncheckedShares(storedKeys) ? storedKeys : undefined;
  const { shares = [], recipients = [], latestEpoch = 0, lastOmittedEpoch = 0 } = keptKeys ?? {};
  const olderShares = loadedKeys.shares.filter(
    ({ epoch }) => epoch > afterEpoch && epoch <= lastOmittedEpoch,
  );
  const newerShares = loadedKeys.shares.filter(({ epoch }) => epoch > latestEpoch);
  const verifiedEpochs = new Set(
    [...olderShares, ...newerShares]
      .filter(share => share.rosterStatus === 'verified')
      .map(share => share.epoch),
  );
  return {
    ...loadedKeys,
    latestEpoch: Math.max(latestEpoch, loadedKeys.latestEpoch),
    lastOmittedEpoch: Math.min(lastOmittedEpoch, afterEpoch),
    shares: rejectDowngrades([...olderShares, ...shares, ...newerShares]),
    recipients: mergeRecipients([
      ...recipients,
      ...filterEpochs(loadedKeys.recipients, epoch => verifiedEpochs.has(epoch)),
    ]),
  };
}

/** Each join and leave adds a share, so only the newest are persisted. */
export function omitOldShares(keys: StoredRoomKeys): StoredRoomKeys {
  const lastOmittedEpoch =
    keys.shares.at(-MAX_PERSISTED_SHARE_COUNT - 1)?.epoch ?? keys.lastOmittedEpoch;
  return {
    ...keys,
    shares: keys.shares.slice(-MAX_PERSISTED_SHARE_COUNT),
    // The roster of `lastOmittedEpoch` tells whom the next epoch added.
    recipients: filterEpochs(keys.recipients, epoch => epoch >= lastOmittedEpoch),
    lastOmittedEpoch,
  };
}
