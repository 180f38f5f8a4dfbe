import type { LocationMode } from '../../../api/generated';
import { DEFAULT_SHARING_HOURS, getExpiry } from '../../base/rooms/locationSharing';

/** Migrates the stored map slice of release 1.0, in which a queued mode had no end. */
export function addQueuedExpiry(fields: Record<string, unknown>) {
  const expiresAt = getExpiry(DEFAULT_SHARING_HOURS, Date.now());
  const entries = Object.entries(fields.queuedModes as Record<string, LocationMode>);
  return {
    ...fields,
    queuedModes: Object.fromEntries(entries.map(([roomId, mode]) => [roomId, { mode, expiresAt }])),
  };
}
