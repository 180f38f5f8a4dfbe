import { useAppSelector } from '../../app/redux';
import { useRoom } from '../base/rooms/RoomContext';
import { selectScreenSharer } from '../call/callSelectors';
import { useVideoSubscriptions } from '../call/useVideoSubscriptions';
import { selectShownDocument } from './documents/documentSelectors';

/** Returns what the stage shows, and subscribes to it if it is a screen. Call it once per screen. */
export function usePresentation() {
  const { state: roomState, permissions, membership } = useRoom();
  const isSplashPlaying = useAppSelector(state => state.splash.podium !== null);
  const sharer = useAppSelector(selectScreenSharer);
  const presentedDocument = useAppSelector(selectShownDocument);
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
  if (presentedDocument && (isLive || permissions.includes('present'))) {
    return { type: 'document', presentedDocument } as const;
  }
  return isLive ? ({ type: 'speakers' } as const) : ({ type: 'splash' } as const);
}
