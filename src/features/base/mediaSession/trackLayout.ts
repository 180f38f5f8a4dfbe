import type { Room } from '../../../api/generated';
import type { TrackLayout } from '../../../media/MediaSession';
import { isOnStage } from '../rooms/isOnStage';

export const CONFERENCE_SLOT_COUNT = 8;

export function getTrackLayout(room: Room): TrackLayout {
  switch (room.mode) {
    case 'walkie':
      return { canSend: true, audioTrackCount: 1, videoSlotCount: 0, hasFloorChannel: true };
    case 'conference':
      return { canSend: true, audioTrackCount: 3, videoSlotCount: CONFERENCE_SLOT_COUNT };
    case 'podium':
      return { canSend: isOnStage(room), audioTrackCount: 3, videoSlotCount: 1 };
  }
}
