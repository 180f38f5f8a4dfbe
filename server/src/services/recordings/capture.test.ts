import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { encodeTone } from '../../../dev/opusFrames.js';
import { joinWalkieRoom } from '../../../test/createWalkieRoom.js';
import { createPremiumRoom, startRecording, waitForRecording } from '../../../test/recordings.js';
import { startAiServer } from '../../../test/startAiServer.js';
import { startServerProcess } from '../../../test/startServerProcess.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { TestParticipant } from '../../../test/TestParticipant.js';
import { resetOutdatedConsents } from '../../repositories/aiConsent.js';
import { unlockOrphanedJobs } from '../../repositories/workerPools.js';

const aiServer = await startAiServer();
const server = await startTestServer({ integrations: aiServer.clients });
beforeEach(aiServer.reset);
afterAll(() => server.stop().then(aiServer.stop));

async function speakTone(participant, frequencyHz) {
  await participant.takeTurn();
  await participant.media.playFrames(encodeTone(frequencyHz, 1000));
  await participant.releaseTurn();
}

async function stopRecording(host, roomId, path) {
  await host.post(`/rooms/${roomId}/recordings/stop`).expect(204);
  return waitForRecording(host, path);
}

const listTexts = recording => recording.transcript.map(segment => segment.text);

describe('starting and stopping', () => {
  it('refuses a room whose owner has no premium plan', async () => {
    const host = await server.createUser({ tier: 'pro' });
    const room = await host.createRoom();

    const response = await host.post(`/rooms/${room.id}/recordings`);

    expect(response.body.error.code).toBe('plan_required');
  });

  it('creates one recording for two simultaneous starts', async () => {
    const { host, roomId } = await createPremiumRoom(server);

    const paths = await Promise.all([startRecording(host, roomId), startRecording(host, roomId)]);

    expect(paths[0]).toBe(paths[1]);
  });

  it('tells connected members', async () => {
    const { host, member, roomId } = await createPremiumRoom(server);
    const socket = await member.connect();

    await startRecording(host, roomId);

    expect((await socket.waitForEvent('recording.toggled')).recordingStartedAt).not.toBeNull();
  });

  it('tells the host when a full disk ends the recording', async () => {
    const { host, roomId } = await createPremiumRoom(server);
    const socket = await host.connect();
    await startRecording(host, roomId);

    server.context.relay.events.emit('recordingFailed', { roomId, isDiskFull: true });

    expect(await socket.waitForEvent('recording.aborted')).toMatchObject({
      roomId,
      reason: 'disk_full',
    });
  });

  it('tells a member who joins the audio later', async () => {
    const { host, member, roomId } = await createPremiumRoom(server);
    await startRecording(host, roomId);

    const { socket } = await TestParticipant.join(member, roomId);

    expect((await socket.waitForEvent('recording.toggled')).recordingStartedAt).not.toBeNull();
  });

  it('discloses the recording and AI in the preview of an invite', async () => {
    const { host, roomId } = await createPremiumRoom(server);
    const { code } = await host.createInvite(roomId);
    const joiner = await server.createUser();

    await startRecording(host, roomId);

    expect((await joiner.get(`/invites/${code}`)).body).toMatchObject({
      recordingStartedAt: expect.any(String),
      usesAi: true,
    });
  });

  it('stops after 4 hours', async () => {
    const ownServer = await startTestServer();
    onTestFinished(() => ownServer.stop());
    const { host, roomId } = await createPremiumRoom(ownServer);
    const path = await startRecording(host, roomId);

    ownServer.clock.advance(4 * 3_600_000 + 30_000);
    await ownServer.runJob('finishOverlongRecordings');

    expect((await host.get(path)).body).toMatchObject({ state: 'processing', durationSec: 14_400 });
  });
});

describe('capture', () => {
  it('holds only the turns between start and stop, with their speakers', async () => {
    const { host, member, roomId } = await createPremiumRoom(server);
    const [maya, jonas] = await Promise.all(
      [host, member].map(user => joinWalkieRoom(user, roomId)),
    );
    await speakTone(maya, 300);
    const path = await startRecording(host, roomId);
    await speakTone(jonas, 500);
    await speakTone(maya, 700);

    const recording = await stopRecording(host, roomId, path);

    expect(recording.transcript).toMatchObject([
      { speakerId: member.id, text: '500 Hz for 1 s' },
      { speakerId: host.id, text: '700 Hz for 1 s' },
    ]);
  });

  async function speakInCall(host, roomId) {
    const participant = await TestParticipant.join(host, roomId);
    onTestFinished(() => participant.close());
    await participant.socket.request({ type: 'call.microphone', roomId, isOn: true });
    await participant.media.playFrames(encodeTone(500, 1000));
    return participant;
  }

  it('records a conference', async () => {
    const { host, roomId } = await createPremiumRoom(server, { mode: 'conference' });
    const path = await startRecording(host, roomId);

    await speakInCall(host, roomId);

    expect(listTexts(await stopRecording(host, roomId, path))).toEqual(['500 Hz for 1 s']);
  });

  it('records a podium until it ends', async () => {
    const { host, roomId } = await createPremiumRoom(server, { mode: 'podium' });
    const path = await startRecording(host, roomId);
    await (await host.connect()).request({ type: 'stage.start', roomId });
    server.clock.advance(30_000);
    const { socket } = await speakInCall(host, roomId);

    await socket.request({ type: 'stage.end', roomId });

    expect(listTexts(await waitForRecording(host, path))).toEqual(['500 Hz for 1 s']);
  });
});

describe('crash recovery', { timeout: 90_000 }, () => {
  /** Stands for the passing of the heartbeat timeout, which follows PostgreSQL's clock. */
  async function expireJobLocks(db) {
    await db.execute(
      sql`update graphile_worker._private_jobs set locked_at = locked_at - interval '1 minute'`,
    );
  }

  async function startRecordedProcess() {
    const serverProcess = await startServerProcess(aiServer.variables);
    onTestFinished(() => serverProcess.stop());
    const { host, roomId } = await createPremiumRoom(serverProcess);
    const path = await startRecording(host, roomId);
    await speakTone(await joinWalkieRoom(host, roomId), 300);
    return { serverProcess, host, roomId, path };
  }

  it('keeps the captured audio and continues the capture', async () => {
    const { serverProcess, host, roomId, path } = await startRecordedProcess();

    await serverProcess.restart();
    await speakTone(await joinWalkieRoom(host, roomId), 700);

    expect(listTexts(await stopRecording(host, roomId, path))).toEqual([
      '300 Hz for 1 s',
      '700 Hz for 1 s',
    ]);
  });

  it('keeps a consent that was given for the same AI provider', async () => {
    const user = await server.createUser({ aiConsent: null, aiConsentProviderName: null });
    await user.patch('/me', { aiConsent: true }).expect(200);

    await resetOutdatedConsents(server.db, aiServer.variables.AI_PROVIDER_NAME, server.clock.now());

    expect((await user.get('/me')).body.aiConsent).toBe(true);
  });

  it('asks again, and transcribes nothing, when AI_PROVIDER_NAME has changed', async () => {
    const { serverProcess, host, roomId, path } = await startRecordedProcess();

    await serverProcess.restart({ AI_PROVIDER_NAME: 'Other AI' });

    expect((await host.get('/me')).body.aiConsent).toBeNull();
    expect(listTexts(await stopRecording(host, roomId, path))).toEqual([]);
  });

  it('resumes the job that the crash interrupted', async () => {
    const { serverProcess, host, roomId, path } = await startRecordedProcess();
    aiServer.interceptors.chat = vi.fn();
    await host.post(`/rooms/${roomId}/recordings/stop`);
    await expect.poll(() => aiServer.interceptors.chat, { timeout: 30_000 }).toHaveBeenCalled();

    await serverProcess.kill();
    aiServer.reset();
    await expireJobLocks(serverProcess.db);
    await serverProcess.db.execute(
      sql`update worker_pools set heartbeat_at = heartbeat_at - interval '1 minute'`,
    );
    await serverProcess.restart();

    expect((await waitForRecording(host, path)).summary).toContain('Maya');
  });

  it('leaves the long job of a running instance locked', async () => {
    const { host, roomId } = await createPremiumRoom(server);
    const finishRequest = await new Promise(resolve => {
      aiServer.interceptors.chat = (_response, next) => resolve(next);
      void host.connect().then(socket =>
        socket.send({
          type: 'chat.send',
          roomId,
          clientMessageId: '1',
          body: '@assistant Hello',
        }),
      );
    });
    onTestFinished(() => finishRequest());

    await expireJobLocks(server.db);
    await unlockOrphanedJobs(server.db, 30);

    const { rows } = await server.db.execute(
      sql`select task_identifier from graphile_worker.jobs where locked_by is not null`,
    );
    expect(rows).toContainEqual({ task_identifier: 'answerAssistantQuestion' });
  });
});
