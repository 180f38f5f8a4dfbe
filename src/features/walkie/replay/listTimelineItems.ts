import type { MissedTurn, Profile, ReplayTurn } from '../../../api/generated';

export interface TimelineItem {
  id: string;
  speaker: Profile;
  startedAt: string;
  isMissed?: boolean;
  /** Absent for a missed turn that has no audio. */
  turn?: ReplayTurn;
}

/** Merges the loaded turns with the missed ones that have no audio, newest first. */
export function listTimelineItems(
  loadedTurns: ReplayTurn[],
  missedTurns: MissedTurn[],
  { hasOlderTurns, nowMs }: { hasOlderTurns: boolean; nowMs: number },
): TimelineItem[] {
  const missedIds = new Set(missedTurns.map(turn => turn.turnId));
  const oldestShownTime = hasOlderTurns ? (loadedTurns.at(-1)?.startedAt ?? '') : '';
  const itemsById = new Map<string, TimelineItem>();
  for (const { turnId: id, speaker, startedAt } of missedTurns) {
    itemsById.set(id, { id, speaker, startedAt, isMissed: true });
  }
  for (const turn of loadedTurns.filter(({ expiresAt }) => Date.parse(expiresAt) > nowMs)) {
    const { id, speaker, startedAt } = turn;
    itemsById.set(id, { id, speaker, startedAt, isMissed: missedIds.has(id), turn });
  }
  return [...itemsById.values()]
    .filter(item => item.startedAt >= oldestShownTime)
    .sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
}
