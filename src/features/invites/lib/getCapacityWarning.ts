import type { Room } from '../../../api/generated';
import { formatCount } from '../../../utils/format';

/** Returns why an invited person may be unable to join, or `null`. */
export function getCapacityWarning(
  { mode, encrypted, memberCount, maxMembers, limits }: Room,
  inviteeCount = 1,
): string | null {
  if (mode === 'podium' && limits.maxListeners === 0) {
    return 'Nobody can join this broadcast while its host is on the Free plan.';
  }
  if (mode !== 'podium' || encrypted) {
    const vacancyCount = maxMembers - memberCount;
    if (vacancyCount <= 0) {
      return `This room is full at ${maxMembers} members.`;
    }
    return inviteeCount > vacancyCount
      ? `This room has space for only ${vacancyCount} more.`
      : null;
  }
  // `memberCount` includes the stage, so the last few listeners can still fit.
  return memberCount > limits.maxListeners
    ? `This broadcast is at or near its limit of ${formatCount(limits.maxListeners, 'listener')}.`
    : null;
}
