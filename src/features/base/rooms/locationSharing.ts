import { createAction } from '@reduxjs/toolkit';

import type { LocationModeUpdate, Membership } from '../../../api/generated';
import { formatTime } from '../../../utils/format';

/** How the user shares a position with one room. `expiresAt` is in server time. */
export type Sharing = Required<LocationModeUpdate>;

export const NO_SHARING: Sharing = { mode: 'off', expiresAt: null };
export const DEFAULT_SHARING_HOURS = 8;

const HOUR_MS = 3_600_000;

/** Ends all sharing that is due by the payload, a server time in milliseconds. */
export const sharingExpired = createAction<number>('rooms/sharingExpired');

export function getSharing({ locationMode, locationExpiresAt }: Membership): Sharing {
  return { mode: locationMode, expiresAt: locationExpiresAt };
}

/** `hours` is null for sharing that lasts until it is turned off. */
export function getExpiry(hours: number | null, nowMs: number): string | null {
  return hours === null ? null : new Date(nowMs + hours * HOUR_MS).toISOString();
}

/** Returns `Infinity` if nothing is due to end. */
export function getExpiryMs({ mode, expiresAt }: Sharing): number {
  return mode !== 'off' && expiresAt ? Date.parse(expiresAt) : Infinity;
}

/** Completes "until …". */
export function describeExpiry({ expiresAt }: Sharing): string {
  return expiresAt ? formatTime(expiresAt) : 'turned off';
}
