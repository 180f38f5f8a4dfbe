import { setTimeout as sleep } from 'node:timers/promises';

import { encodeTone } from '../dev/opusFrames.js';
import { storeRecording } from '../dev/storeRecording.js';
import type { Recording, RecordingKey } from '../src/schemas/recordings.js';
import type { NewRoom } from '../src/schemas/rooms.js';
import type { TestServer } from './startTestServer.js';
import type { TestUser } from './TestUser.js';

const MIN_POLL_INTERVAL_MS = 100;

export function toRecordingPath({ roomId, recordingId }: RecordingKey): string {
  return `/rooms/${roomId}/recordings/${recordingId}`;
}

export async function createPremiumRoom(
  server: Pick<TestServer, 'createUser'>,
  settings: Partial<NewRoom> = {},
) {
  const [host, member] = await Promise.all([
    server.createUser({ displayName: 'Maya', tier: 'premium' }),
    server.createUser({ displayName: 'Jonas' }),
  ]);
  const room = await host.createRoom({ ...settings, members: [member] });
  return { host, member, room, roomId: room.id };
}

/** Returns the path of the new recording. */
export async function startRecording(host: TestUser, roomId: string): Promise<string> {
  const response = await host.post(`/rooms/${roomId}/recordings`).expect(201);
  return toRecordingPath({ roomId, recordingId: (response.body as Recording).id });
}

export async function waitForRecording(
  user: TestUser,
  path: string,
  predicate = (recording: Recording) => recording.aiState !== 'pending',
): Promise<Recording> {
  const startedAtMs = performance.now();
  for (;;) {
    const recording = (await user.get(path).expect(200)).body as Recording;
    if (predicate(recording)) {
      return recording;
    }
    // The audio task has a low priority, so frequent requests would starve it on a busy machine.
    await sleep(Math.max(MIN_POLL_INTERVAL_MS, (performance.now() - startedAtMs) / 10));
  }
}

/** Processes a recording, without the relay, in which each speaker sends a tone of 1 s. */
export async function createRecording(
  server: TestServer,
  roomId: string,
  speakers: [TestUser, ...TestUser[]],
) {
  const utterances = speakers.map((speaker, index) => ({
    speakerId: speaker.id,
    startSec: 2 * index,
    frames: encodeTone(400 * (index + 1), 1000),
  }));
  const durationSec = 2 * speakers.length;
  const path = toRecordingPath(
    await storeRecording(server.context, { roomId, durationSec, utterances }),
  );
  return { path, recording: await waitForRecording(speakers[0], path) };
}
