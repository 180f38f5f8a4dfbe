import type { Room } from '../../../api/generated';
import type { TrackLayout } from '../../../media/MediaSession';

export function getTrackLayout({ mode, permissions }: Room): TrackLayout {
  switch (mode) {
    case 'walkie':
      return { canSend: true, audioTrackCount: 1, videoSlotCount: 0 };
    case 'conference':
      return { canSend: true, audioTrackCount: 3, videoSlotCount: 8 };
    case 'podium':
      return { canSend: permissions.includes('present'), audioTrackCount: 3, videoSlotCount: 1 };
  }
}
