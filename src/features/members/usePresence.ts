import { useAppSelector } from '../../app/redux';
import { selectIsOnline } from '../base/connection/connectionSlice';
import { selectListenerIds } from '../base/mediaSession/mediaSessionSlice';
import { useRoom } from '../base/rooms/RoomContext';
import { selectTurn } from '../walkie/talkSlice';

/** Returns `undefined` where presence is unknown: offline, and in a broadcast, which lists no listeners. */
export function usePresence(userId: string) {
  const { id: roomId, mode } = useRoom();

  return useAppSelector(state => {
    if (mode === 'podium' || !selectIsOnline(state)) {
      return undefined;
    }
    if (selectTurn(state, roomId)?.speaker.id === userId) {
      return 'Talking';
    }
    if (selectListenerIds(state, roomId).includes(userId)) {
      return mode === 'conference' ? 'In the call' : 'Listening';
    }
    return 'Away';
  });
}
