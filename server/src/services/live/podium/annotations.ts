import type { LiveContext } from '../../../context.js';
import { ApiError } from '../../../errors.js';
import * as strokeRepository from '../../../repositories/inkStrokes.js';
import type { PageAddress } from '../../../schemas/documents.js';
import type { ClientEventOf } from '../../../schemas/events.js';
import { requirePermission } from '../../access/permissions.js';
import { editDocument } from './documents.js';

/** Bounds `doc.state`, which carries a page's ink to every listener. */
const MAX_PAGE_POINT_COUNT = 5000;
const INK_RATE_LIMIT = { name: 'ink segments', maxCount: 200, windowSec: 10 };
const MIN_POINTER_INTERVAL_MS = 40;
const MAX_POINTER_DELIVERIES_PER_MS = 10;

export async function addInk(
  context: LiveContext,
  userId: string,
  event: ClientEventOf<'doc.ink'>,
): Promise<void> {
  const { db, hub, rateLimiter } = context;
  const { roomId, segment } = event;
  await rateLimiter.consume(INK_RATE_LIMIT, userId);
  await editDocument(context, userId, event, async () => {
    // After an outage, the phone repeats each segment whose reply it did not get.
    if (await strokeRepository.hasSegment(db, userId, segment)) {
      return;
    }
    const pointCount = await strokeRepository.countPoints(db, event);
    if (pointCount + segment.points.length > MAX_PAGE_POINT_COUNT) {
      throw new ApiError('page_full', `A page holds ${MAX_PAGE_POINT_COUNT} ink points`);
    }
    if (!(await strokeRepository.storeSegment(db, event, userId, segment))) {
      throw new ApiError(
        'not_found',
        `Stroke ${segment.strokeId} cannot continue at offset ${segment.offset}`,
      );
    }
    hub.sendToRoom(roomId, { ...event, authorId: userId });
  });
}

function publishStrokeDeletion(
  { hub }: LiveContext,
  roomId: string,
  strokes: { id: string }[],
): void {
  if (strokes.length > 0) {
    hub.sendToRoom(roomId, { type: 'doc.erased', roomId, strokeIds: strokes.map(({ id }) => id) });
  }
}

export function undoInk(context: LiveContext, userId: string, page: PageAddress): Promise<void> {
  return editDocument(context, userId, page, async () => {
    const strokes = await strokeRepository.deleteNewestStroke(context.db, page, userId);
    publishStrokeDeletion(context, page.roomId, strokes);
  });
}

export function clearInk(context: LiveContext, userId: string, page: PageAddress): Promise<void> {
  return editDocument(context, userId, page, async () => {
    publishStrokeDeletion(
      context,
      page.roomId,
      await strokeRepository.deleteStrokes(context.db, page),
    );
  });
}

/** Reaches only the people in the room's audio, and less often the more of them there are. */
export async function movePointer(
  { coalescer, db, hub, liveRooms }: LiveContext,
  userId: string,
  event: ClientEventOf<'doc.pointer'>,
): Promise<void> {
  await requirePermission(db, userId, event.roomId, 'present');
  const peers = liveRooms.rooms.get(event.roomId)?.peers;
  if (peers) {
    const intervalMs = Math.max(
      MIN_POINTER_INTERVAL_MS,
      peers.size / MAX_POINTER_DELIVERIES_PER_MS,
    );
    coalescer.schedule(`pointer:${event.roomId}`, intervalMs, () =>
      hub.sendToUsers(peers.keys(), { ...event, authorId: userId }),
    );
  }
}
