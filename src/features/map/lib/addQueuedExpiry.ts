import type { LocationMode } from '../../../api/generated';
import { mapValues } from '../../../utils/mapValues';
import { DEFAULT_SHARING_HOURS, getExpiry } from '../../base/rooms/locationSharing';

/** Migrates the stored map slice of release 1.0, in which a queued mode had no end. */
export function addQueuedExpiry(fields: Record<string, unknown>) {
  const expiresAt = getExpiry(DEFAULT_SHARING_HOURS, Date.now());
  const modes = fields.queuedModes as Record<string, LocationMode>;
  return { ...fields, queuedModes: mapValues(modes, mode => ({ mode, expiresAt })) };
}
