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

/** Returns "2 of 5 used · 3 hours left" or "1 use · No expiry". */
export function describeInviteLimits(
  { uses, maxUses, expiresAt }: InviteLimits,
  nowMs: number,
): string {
  const usage = maxUses === null ? formatCount(uses, 'use') : `${uses} of ${maxUses} used`;
  if (expiresAt === null) {
    return `${usage} · No expiry`;
  }
  return Date.parse(expiresAt) > nowMs
    ? `${usage} · ${formatDistanceStrict(expiresAt, nowMs)} left`
    : usage;
}
