import type { LiveContext } from '../../../context.js';
import type { Database } from '../../../db/client.js';
import { ApiError } from '../../../errors.js';
import * as documentRepository from '../../../repositories/documents.js';
import { listStrokes } from '../../../repositories/inkStrokes.js';
import type { PageAddress } from '../../../schemas/documents.js';
import type { ClientEventOf, ServerEventOf } from '../../../schemas/events.js';
import { getFileId } from '../../../schemas/files.js';
import { requirePermission } from '../../access/permissions.js';
import { requireRoomEncryption } from '../../encryption/currentKey.js';
import { attachFile, deleteFiles, toMediaFile } from '../../files/files.js';

const SYNC_INTERVAL_MS = 100;

/**
 * Keeps a room's document events in the order of their changes. The key differs from the room's
 * own, so that a page turn does not wait for listeners who are joining.
 */
function queueDocumentTask(context: LiveContext, roomId: string, task: () => Promise<void>) {
  return context.liveRooms.queue.run(`document:${roomId}`, task);
}

async function loadDocumentState(
  db: Database,
  roomId: string,
): Promise<ServerEventOf<'doc.state'>> {
  const row = await documentRepository.findDocument(db, roomId);
  if (!row) {
    return { type: 'doc.state', roomId, document: null };
  }
  const { id, file, envelope, pageCount, pageIndex } = row;
  const strokes = await listStrokes(db, { documentId: id, pageIndex });
  const document = { id, file: toMediaFile(file), envelope, pageCount, pageIndex, strokes };
  return { type: 'doc.state', roomId, document };
}

async function publishDocumentState({ db, hub }: LiveContext, roomId: string): Promise<void> {
  hub.sendToRoom(roomId, await loadDocumentState(db, roomId));
}

/** Runs `task` if `userId` may present and the address is a page of the open document. */
export async function editDocument(
  context: LiveContext,
  userId: string,
  { roomId, documentId, pageIndex }: PageAddress,
  task: () => Promise<void>,
): Promise<void> {
  await requirePermission(context.db, userId, roomId, 'present');
  await queueDocumentTask(context, roomId, async () => {
    const document = await documentRepository.findDocument(context.db, roomId);
    if (document?.id !== documentId || pageIndex >= document.pageCount) {
      throw new ApiError('not_found', `Page ${pageIndex} of document ${documentId} is not open`);
    }
    await task();
  });
}

/** Listeners who arrive together share one query. */
export async function syncDocument(
  context: LiveContext,
  userId: string,
  { roomId }: ClientEventOf<'doc.sync'>,
): Promise<void> {
  const { coalescer, db, hub } = context;
  await requirePermission(db, userId, roomId, 'view');
  coalescer.scheduleBatch(`documentSync:${roomId}`, SYNC_INTERVAL_MS, userId, userIds =>
    queueDocumentTask(context, roomId, async () =>
      hub.sendToUsers(userIds, await loadDocumentState(db, roomId)),
    ),
  );
}

/** The presenter's phone counts the pages, because the server cannot read an encrypted file. */
export async function openDocument(
  context: LiveContext,
  userId: string,
  event: ClientEventOf<'doc.open'>,
): Promise<void> {
  const { roomId, fileUrl, pageCount, envelope } = event;
  const { room } = await requirePermission(context.db, userId, roomId, 'present');
  await queueDocumentTask(context, roomId, async () => {
    await context.db.transaction(async transaction => {
      await requireRoomEncryption(transaction, room, event);
      const { mime } = await attachFile(transaction, userId, fileUrl, { roomId });
      if (mime !== 'application/pdf' && !room.encrypted) {
        throw new ApiError('invalid_document', `fileUrl has type ${mime}, not application/pdf`);
      }
      const previous = await documentRepository.findDocument(transaction, roomId);
      await deleteFiles(transaction, previous ? [previous.id] : []);
      const id = getFileId(fileUrl);
      await documentRepository.insertDocument(transaction, { id, roomId, envelope, pageCount });
    });
    await publishDocumentState(context, roomId);
  });
}

export function closeDocument(
  context: LiveContext,
  userId: string,
  { roomId, documentId }: ClientEventOf<'doc.close'>,
): Promise<void> {
  return editDocument(context, userId, { roomId, documentId, pageIndex: 0 }, async () => {
    await context.db.transaction(transaction => deleteFiles(transaction, [documentId]));
    await publishDocumentState(context, roomId);
  });
}

export function setDocumentPage(
  context: LiveContext,
  userId: string,
  page: PageAddress,
): Promise<void> {
  return editDocument(context, userId, page, async () => {
    await documentRepository.updatePageIndex(context.db, page.documentId, page.pageIndex);
    await publishDocumentState(context, page.roomId);
  });
}
