import { randomUUID } from 'node:crypto';

import { createSlideDeck, SLIDE_COUNT } from '../dev/samplePdf.js';
import type { MediaFile } from '../src/schemas/files.js';
import { publishRoomState } from '../src/services/live/base/presence.js';
import type { TestServer } from './startTestServer.js';
import type { TestSocket } from './TestSocket.js';
import type { TestUser } from './TestUser.js';

/** The app's offers, as options of `TestParticipant.join`. */
export const SPEAKER_OFFER = { audioTrackCount: 3, videoSlotCount: 1 };
export const LISTENER_OFFER = { ...SPEAKER_OFFER, receiveOnly: true };

/** Creates a podium room that is not live, with a host and two listeners. */
export async function createPodiumRoom(server: Pick<TestServer, 'createUser'>) {
  const [host, listener, otherListener] = await Promise.all([
    server.createUser({ displayName: 'Maya', tier: 'pro' }),
    server.createUser({ displayName: 'Jonas' }),
    server.createUser({ displayName: 'Ines' }),
  ]);
  const room = await host.createRoom({
    name: 'Safety Briefing',
    mode: 'podium',
    members: [listener, otherListener],
  });
  return { roomId: room.id, roomName: room.name, host, listener, otherListener };
}

/** Adds peers without a connection to an open room. Returns a function that removes them. */
export function simulateListeners({ context }: TestServer, roomId: string, count: number) {
  const peers = context.liveRooms.rooms.get(roomId)?.peers;
  const userIds = Array.from({ length: count }, () => randomUUID());
  userIds.forEach(userId => peers?.set(userId, { offerId: '', isConnected: true }));
  publishRoomState(context, roomId);
  return () => userIds.forEach(userId => peers?.delete(userId));
}

/** Puts the sample slides on the stage, and returns the address of their first page. */
export async function openSlideDeck(user: TestUser, socket: TestSocket, roomId: string) {
  const { url } = (await user.uploadFile(createSlideDeck(), 'Crowd plan.pdf')).body as MediaFile;
  socket.send({ type: 'doc.open', roomId, fileUrl: url, pageCount: SLIDE_COUNT });
  const { document } = await socket.waitForEvent(
    'doc.state',
    event => event.document?.file.url === url,
  );
  return { roomId, documentId: document?.id, pageIndex: 0 };
}
