import type { ServerContext } from '../../context.js';
import { requirePermission } from '../access/permissions.js';

const TYPING_EVENT_INTERVAL_MS = 500;

export async function publishTyping(
  { db, hub, coalescer }: ServerContext,
  userId: string,
  roomId: string,
): Promise<void> {
  await requirePermission(db, userId, roomId, 'chat');
  coalescer.schedule(`typing:${roomId}`, TYPING_EVENT_INTERVAL_MS, () =>
    hub.sendToRoom(roomId, { type: 'chat.typing', roomId, userId }),
  );
}
