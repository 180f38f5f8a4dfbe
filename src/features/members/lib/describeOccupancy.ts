import type { Room } from '../../../api/generated';

/** A broadcast has separate member and listener limits, so its total is shown without one. */
export function describeOccupancy({ mode, memberCount, maxMembers }: Room): string {
  return mode === 'podium'
    ? `People · ${memberCount.toLocaleString('en-US')}`
    : `Members · ${memberCount} of ${maxMembers}`;
}
