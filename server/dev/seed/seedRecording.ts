import { subDays } from 'date-fns/subDays';

import type { ServerContext } from '../../src/context.js';
import { encodeGreeting } from '../echoBot/startEchoBot.js';
import { storeRecording } from '../storeRecording.js';

const FRAMES_PER_SEC = 50;
const PAUSE_SEC = 2;

/** Adds a recording in which each speaker talks twice. The ordinary job processes it. */
export async function seedRecording(
  context: ServerContext,
  roomId: string,
  speakers: { id: string }[],
): Promise<void> {
  const frames = await encodeGreeting();
  const turnSec = frames.length / FRAMES_PER_SEC + PAUSE_SEC;
  const utterances = [...speakers, ...speakers].map((speaker, index) => ({
    speakerId: speaker.id,
    startSec: index * turnSec,
    frames,
  }));
  await storeRecording(context, {
    roomId,
    utterances,
    durationSec: utterances.length * turnSec,
    createdAt: subDays(context.clock.now(), 1),
  });
}
