import type { LiveContext } from '../../../context.js';
import { parseJson } from '../../../lib/parseJson.js';
import type { PeerMessage } from '../../../relay/MediaRelay.js';
import type { ServerEventOf } from '../../../schemas/events.js';
import { floorCommandSchema } from '../../../schemas/turns.js';
import { toOpenTurn } from '../base/presence.js';

/**
 * Runs a command once, however many copies arrive on the socket and the media connection. A copy
 * gets the first one's result, and a command that a newer one has overtaken never runs.
 */
export function runFloorCommand(
  { liveRooms: { floorCommandByUser } }: LiveContext,
  userId: string,
  sequence: number,
  runCommand: () => Promise<void> | void,
): Promise<void> {
  const previous = floorCommandByUser.get(userId);
  if (previous && sequence <= previous.sequence) {
    return sequence === previous.sequence ? previous.result : Promise.resolve();
  }
  const result = Promise.allSettled([previous?.result]).then(runCommand);
  floorCommandByUser.set(userId, { sequence, result });
  return result;
}

/** Answers a command from a media connection. Only its copy on the socket reports an error. */
export async function handlePeerMessage(
  { clock, liveRooms, relay, roomRouter }: LiveContext,
  { roomId, userId, message }: PeerMessage,
): Promise<void> {
  const event = parseJson(floorCommandSchema, message);
  const { sequence } = event;
  const liveRoom = liveRooms.findWalkie(roomId);
  // A connection can outlast its socket for a moment, and `accessByUser` does not.
  if (sequence === undefined || event.roomId !== roomId || !liveRoom?.accessByUser.has(userId)) {
    return;
  }
  await roomRouter.runCommand('handleClientEvent', roomId, userId, event);

  const { floor } = liveRoom;
  const turn = floor?.speaker.id === userId ? toOpenTurn(floor, clock.now()) : null;
  const reply: ServerEventOf<'turn.reply'> = { type: 'turn.reply', sequence, turn };
  relay.sendPeerMessage({ roomId, userId, message: JSON.stringify(reply) });
}
