import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import type { Invite } from '../../../api/generated';
import { formatCount } from '../../../utils/format';

type InviteLimits = Pick<Invite, 'uses' | 'maxUses' | 'expiresAt'>;

/** Returns why an invite no longer admits anyone, or `undefined` if it does. */
export function describeInviteEnd(
  { uses, maxUses, expiresAt }: InviteLimits,
  nowMs: number,
): string | undefined {
  if (expiresAt !== null && Date.parse(expiresAt) <= nowMs) {
    return 'Expired';
  }
  return maxUses !== null && uses >= maxUses ? 'Used up' : undefined;
}

function describeUses(uses: number, maxUses: number | null): string {
  if (uses === 0 && (maxUses === null || maxUses === 1)) {
    return 'Not used yet';
  }
  return maxUses === null ? `Used ${formatCount(uses, 'time')}` : `${uses} of ${maxUses} used`;
}

/** Returns "2 of 5 used · 3 hours left" or "Used 3 times · No expiry". */
export function describeInviteLimits(
  { uses, maxUses, expiresAt }: InviteLimits,
  nowMs: number,
): string {
  const usage = describeUses(uses, maxUses);
  if (expiresAt === null) {
    return `${usage} · No expiry`;
  }
  return Date.parse(expiresAt) > nowMs
    ? `${usage} · ${formatDistanceStrict(expiresAt, nowMs)} left`
    : usage;
}
