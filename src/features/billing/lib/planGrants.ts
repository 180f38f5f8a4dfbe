import type { PlanGrant, Tier } from '../../../api/generated';

const TIER_ORDER: Tier[] = ['free', 'pro', 'premium'];

/** Each tier includes the lower ones. */
export function includesTier(heldTier: Tier | undefined, tier: Tier): boolean {
  return TIER_ORDER.indexOf(heldTier ?? 'free') >= TIER_ORDER.indexOf(tier);
}

export function describeGrant({ expiresAt }: PlanGrant): string {
  return `Given to you until ${new Date(expiresAt).toLocaleDateString(undefined, { day: 'numeric', month: 'long', year: 'numeric' })}`;
}
