import type { Room } from '../../api/generated';
import type { RootState } from '../../app/redux';
import { selectRoom } from '../rooms/roomsSlice';

export function selectAudibleRoom(state: RootState): Room | undefined {
  const { audibleRoomId } = state.live;
  return audibleRoomId ? selectRoom(state, audibleRoomId) : undefined;
}
