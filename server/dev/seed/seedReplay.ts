import type { ServerContext } from '../../src/context.js';
import { DISK_REPLAY_MINUTES } from '../../src/db/tables/rooms.js';
import { updateRoom } from '../../src/repositories/rooms.js';
import { encodeGreeting } from '../echoBot/startEchoBot.js';
import { storePastTurn } from '../storePastTurn.js';

const CONVERSATION_AGES_MINUTES = [310, 125, 40];

/** Gives the room 12 hours of Replay, with three conversations in which each speaker talks once. */
export async function seedReplay(
  context: ServerContext,
  roomId: string,
  speakers: { id: string }[],
): Promise<void> {
  await updateRoom(context.db, roomId, { replayMinutes: DISK_REPLAY_MINUTES });
  const frames = await encodeGreeting();
  for (const ageMinutes of CONVERSATION_AGES_MINUTES) {
    for (const [index, { id: speakerId }] of speakers.entries()) {
      await storePastTurn(context, { roomId, speakerId, frames, ageMinutes: ageMinutes - index });
    }
  }
}
