import { useAppSelector } from '../../app/redux';
import { selectScreenSharer } from '../call/callSelectors';
import { useVideoSubscriptions } from '../call/useVideoSubscriptions';
import { selectDocument } from '../documents/documentSlice';
import { useRoom } from '../rooms/RoomContext';

/** Returns what the stage shows, and subscribes to it if it is a screen. Call it once per screen. */
export function usePresentation() {
  const { state: roomState, permissions, membership } = useRoom();
  const isSplashPlaying = useAppSelector(state => state.splash.broadcast !== null);
  const sharer = useAppSelector(selectScreenSharer);
  const stageDocument = useAppSelector(selectDocument);
  const isLive = roomState === 'live';
  useVideoSubscriptions(
    sharer && sharer.id !== membership.userId
      ? [{ senderId: sharer.id, kind: 'screen', maxLayer: 0 }]
      : [],
  );

  if (isSplashPlaying) {
    return { type: 'splash' } as const;
  }
  if (sharer && isLive) {
    return { type: 'screen', sharer } as const;
  }
  // The people on stage can prepare a document before the broadcast.
  if (stageDocument && (isLive || permissions.includes('present'))) {
    return { type: 'document', stageDocument } as const;
  }
  return isLive ? ({ type: 'speakers' } as const) : ({ type: 'splash' } as const);
}
