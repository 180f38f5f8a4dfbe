import type { Room } from '../../../api/generated';

/** Whether the other person of a direct room has yet to accept, or has left. */
export function isAwaitingPeer(
  room: Pick<Room, 'memberCount'> & Partial<Pick<Room, 'peer'>>,
): boolean {
  return Boolean(room.peer) && room.memberCount < 2;
}
