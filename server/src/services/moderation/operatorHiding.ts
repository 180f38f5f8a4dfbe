import type { ServerContext } from '../../context.js';
import { updateRoom } from '../../repositories/rooms.js';
import { publishRoomChange } from '../rooms/rooms.js';

/** With `false`, the room stays hidden until a host lists it. */
export async function setHiddenByOperator(
  context: ServerContext,
  roomId: string,
  isHiddenByOperator: boolean,
): Promise<void> {
  const changes = isHiddenByOperator
    ? { isHiddenByOperator, hidden: true }
    : { isHiddenByOperator };
  await updateRoom(context.db, roomId, changes);
  publishRoomChange(context, roomId);
}
