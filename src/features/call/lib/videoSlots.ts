import type { VideoSource, VideoSubscription } from '../../../api/generated';

export type VideoRequest = Omit<VideoSubscription, 'slotIndex'>;

export function isSameSource(left: VideoSource | null | undefined, right: VideoSource): boolean {
  return left?.senderId === right.senderId && left.kind === right.kind;
}

/** A source that stays requested keeps its slot, so that its picture is not interrupted. */
export function assignSlots(
  requests: VideoRequest[],
  previous: VideoSubscription[],
): VideoSubscription[] {
  const keptIndexes = requests.map(
    request => previous.find(subscription => isSameSource(subscription, request))?.slotIndex,
  );
  const freeIndexes = [...requests.keys()].filter(index => !keptIndexes.includes(index));
  return requests.map((request, index) => ({
    ...request,
    slotIndex: keptIndexes[index] ?? freeIndexes.shift() ?? index,
  }));
}
