import { mkdir, readdir, rm } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  createPremiumRoom,
  createRecording,
  startRecording,
  toRecordingPath,
  waitForRecording,
} from '../../../test/recordings.js';
import { sendCompletion, startAiServer } from '../../../test/startAiServer.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { startUpgradedServer } from '../../../test/startUpgradedServer.js';
import { insertRecording } from '../../repositories/recordings.js';
import { AiConsentError, AiGateway } from '../ai/AiGateway.js';
import { getPacketDirectory } from '../files/recordingFiles.js';

const aiServer = await startAiServer();
const server = await startTestServer({ integrations: aiServer.clients });
beforeEach(aiServer.reset);
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.stop().then(aiServer.stop));

async function createRecordedRoom(settings) {
  const room = await createPremiumRoom(server, settings);
  return { ...room, ...(await createRecording(server, room.roomId, [room.host, room.member])) };
}

async function retryRecording(host, path) {
  await host.post(`${path}/retry`).expect(204);
  return waitForRecording(host, path);
}

async function listStoredFiles(recordingId) {
  const paths = await readdir(server.context.config.MEDIA_DIRECTORY, { recursive: true });
  return paths.flatMap(path => path.split(`${recordingId}/`).slice(1));
}

async function loadTranslation(user, path, language) {
  await user.put(`${path}/translations/${language}`).expect(204);
  const { translations } = await waitForRecording(
    user,
    path,
    result => result.translations[language].state !== 'pending',
  );
  return translations[language];
}

const setConsent = (user, aiConsent) => user.patch('/me', { aiConsent }).expect(200);

describe('a complete recording', () => {
  let host, member, path, recording;
  beforeAll(async () => {
    ({ host, member, path, recording } = await createRecordedRoom());
  });

  const translateRecording = language => loadTranslation(member, path, language);

  it('has a summary and chapters', () => {
    expect(recording).toMatchObject({
      state: 'ready',
      summary: 'Stand-in summary of a conversation with Maya and Jonas.',
      chapters: [{ title: 'Stand-in chapter 1', startSec: 0 }],
    });
  });

  it('has a waveform that is high during the tones and zero between them', () => {
    const levels = [15, 45, 75, 105].map(index => Math.round(recording.waveform[index] / 100));

    expect(levels).toEqual([1, 0, 1, 0]);
  });

  it('has its index before its audio, so that it plays while it downloads', async () => {
    const { body } = await member.get(recording.mediaUrl).responseType('blob');

    expect(body.toString('latin1').match(/moov|mdat/g)).toEqual(['moov', 'mdat']);
  });

  it("keeps no speaker's separate audio", async () => {
    await expect.poll(() => listStoredFiles(recording.id)).toEqual(['audio.m4a']);
  });

  it('is translated on request', async () => {
    expect(await translateRecording('ja')).toEqual({
      state: 'ready',
      summary: `Stand-in translation (ja): ${recording.summary}`,
      chapterTitles: ['Stand-in translation (ja): Stand-in chapter 1'],
      transcriptTexts: ['400', '800'].map(hz => `Stand-in translation (ja): ${hz} Hz for 1 s`),
      omittedSegmentCount: 0,
    });
  });

  it('reuses a stored translation', async () => {
    await translateRecording('es');
    aiServer.reset();

    await translateRecording('es');

    expect(aiServer.chatInputs).toEqual([]);
  });

  it('fails a translation that omits texts, and succeeds on a retry', async () => {
    aiServer.interceptors.chat = response => sendCompletion(response, '{"texts":[]}');
    expect((await translateRecording('ar')).state).toBe('failed');
    aiServer.reset();

    expect((await translateRecording('ar')).state).toBe('ready');
  });

  it('translates nothing of a speaker without consent, until they consent', async () => {
    await setConsent(member, false);
    const partialTranslation = await translateRecording('de');
    const sentTexts = aiServer.chatInputs.flatMap(input => JSON.parse(input).texts);
    await setConsent(member, true);

    expect(sentTexts).toEqual(['400 Hz for 1 s']);
    expect(partialTranslation).toMatchObject({
      summary: recording.summary,
      transcriptTexts: ['Stand-in translation (de): 400 Hz for 1 s', '800 Hz for 1 s'],
      omittedSegmentCount: 1,
    });
    expect((await translateRecording('de')).omittedSegmentCount).toBe(0);
  });

  it('repeats no request of a translation that meets a rate limit halfway', async () => {
    aiServer.interceptors.chat = vi
      .fn((_response, next) => next())
      .mockImplementationOnce((_response, next) => next())
      .mockImplementationOnce(response => response.sendStatus(429));

    expect((await translateRecording('fr')).state).toBe('ready');
    expect(aiServer.chatInputs).toHaveLength(3);
  });

  it('queues a delayed translation no earlier than Retry-After', async () => {
    const minRunAt = new Date(server.clock.now().getTime() + 1_800_000);
    aiServer.interceptors.chat = response => response.set('Retry-After', '1800').sendStatus(429);

    expect((await translateRecording('pt')).state).toBe('delayed');

    const query = sql`select 1 from graphile_worker.jobs
      where task_identifier = 'translateRecording' and run_at >= ${minRunAt}`;
    await expect.poll(async () => (await server.db.execute(query)).rowCount).toBe(1);
  });

  it('fails a translation that has been delayed for an hour', async () => {
    aiServer.interceptors.chat = response => response.sendStatus(503);

    await server.runJob('translateRecording', {
      roomId: recording.roomId,
      recordingId: recording.id,
      language: 'zh',
      delayedSinceMs: server.clock.now().getTime() - 3_600_000,
    });

    expect((await host.get(path)).body.translations.zh.state).toBe('failed');
  });

  it('cannot be read through another room', async () => {
    const otherRoom = await host.createRoom();

    await host.get(`/rooms/${otherRoom.id}/recordings/${recording.id}`).expect(404);
  });
});

describe('consent', () => {
  it('leaves a speaker without consent out of the texts, but not out of the audio', async () => {
    const { host, member, roomId } = await createPremiumRoom(server);
    await setConsent(host, false);
    aiServer.interceptors.transcription = vi.fn((_response, next) => next());

    const { recording } = await createRecording(server, roomId, [host, member]);

    expect(aiServer.interceptors.transcription).toHaveBeenCalledTimes(1);
    expect(recording).toMatchObject({
      hasOmittedSpeech: true,
      transcript: [{ text: '800 Hz for 1 s' }],
    });
    expect(recording.waveform[15]).toBeGreaterThan(50);
  });

  it('transcribes on a retry if no speaker had consented', async () => {
    const { host, roomId } = await createPremiumRoom(server);
    await setConsent(host, false);
    const { path, recording } = await createRecording(server, roomId, [host]);
    expect(recording.aiState).toBe('consent_required');

    await setConsent(host, true);

    expect(await retryRecording(host, path)).toMatchObject({
      hasOmittedSpeech: false,
      transcript: [{ text: '400 Hz for 1 s' }],
    });
  });

  it('is enforced by the gateway for a caller that does not filter', async () => {
    const { host, member, roomId } = await createPremiumRoom(server);
    await setConsent(member, false);
    const model = new AiGateway(server.context, roomId).createLanguageModel([host.id, member.id]);

    await expect(model.completeText({ instructions: '', input: '' })).rejects.toThrow(
      AiConsentError,
    );
  });

  it('is unanswered for a user of release 1.0', async () => {
    const upgrade = await startUpgradedServer(async database => ({
      userId: await database.insertUser(),
    }));
    const user = await upgrade.server.signInUser(upgrade.userId);

    expect((await user.get('/me')).body.aiConsent).toBeNull();
  });
});

describe('failures', () => {
  it('only delays the texts while the model loads', async () => {
    aiServer.interceptors.chat = response => response.set('Retry-After', '1800').sendStatus(503);
    const { host, path, recording, roomId } = await createRecordedRoom();
    expect(recording).toMatchObject({ state: 'ready', aiState: 'delayed' });
    aiServer.reset();

    await server.runJob('processRecording', { roomId, recordingId: recording.id });

    expect((await host.get(path)).body.summary).toContain('Stand-in summary');
  });

  it.each([
    ['a transcription error', 'transcription', response => response.sendStatus(400)],
    ['an invalid summary', 'chat', response => sendCompletion(response, 'Sure!')],
  ])('keeps the audio playable after %s', async (_title, endpointName, interceptor) => {
    aiServer.interceptors[endpointName] = interceptor;

    const { member, recording } = await createRecordedRoom();

    expect(recording).toMatchObject({ state: 'ready', aiState: 'failed', summary: null });
    await member.get(recording.mediaUrl).expect(200);
  });

  it('sends no text to the language model after the host turns AI off', async () => {
    const { host, roomId } = await createPremiumRoom(server);
    aiServer.interceptors.transcription = (_response, next) =>
      host.patch(`/rooms/${roomId}`, { aiEnabled: false }).then(next);

    const { recording } = await createRecording(server, roomId, [host]);

    expect(recording.aiState).toBe('turned_off');
    expect(aiServer.chatInputs).toEqual([]);
  });

  it('transcribes only the remaining segments on a retry', async () => {
    aiServer.interceptors.transcription = vi
      .fn((_response, next) => next())
      .mockImplementationOnce(response => response.json({ text: 'First attempt' }))
      .mockImplementationOnce(response => response.sendStatus(400));
    const { host, path } = await createRecordedRoom();

    const { transcript } = await retryRecording(host, path);

    expect(transcript.map(({ text }) => text)).toEqual(['First attempt', '800 Hz for 1 s']);
  });

  it('fails when the audio cannot be mixed, and succeeds on a retry', async () => {
    const { host, roomId } = await createPremiumRoom(server, { aiEnabled: false });
    const path = await startRecording(host, roomId);
    const directory = getPacketDirectory(server.context.storage, {
      roomId,
      recordingId: path.split('/').at(-1),
    });
    await rm(directory, { recursive: true });
    await host.post(`/rooms/${roomId}/recordings/stop`);
    expect((await waitForRecording(host, path)).state).toBe('failed');
    await mkdir(directory);

    expect((await retryRecording(host, path)).state).toBe('ready');
  });

  it('sends no audio to the transcriber when the host has turned AI off', async () => {
    aiServer.interceptors.transcription = vi.fn();

    const { recording } = await createRecordedRoom({ aiEnabled: false });

    expect(recording.aiState).toBe('turned_off');
    expect(aiServer.interceptors.transcription).not.toHaveBeenCalled();
  });

  it('stops a running transcription when the host turns AI off', async () => {
    const { host, member, roomId } = await createPremiumRoom(server);
    aiServer.interceptors.transcription = (_response, next) =>
      host.patch(`/rooms/${roomId}`, { aiEnabled: false }).then(next);

    const { recording } = await createRecording(server, roomId, [host, member]);

    expect(recording).toMatchObject({
      aiState: 'turned_off',
      transcript: [{ speakerId: host.id }],
    });
  });

  it('reports that no transcriber is configured', async () => {
    vi.spyOn(server.context, 'transcriber', 'get').mockReturnValue(undefined);

    const { recording } = await createRecordedRoom();

    expect(recording).toMatchObject({ state: 'ready', aiState: 'not_configured', transcript: [] });
  });
});

describe('deletion', () => {
  it.each([
    ['recording', toRecordingPath],
    ['room', ({ roomId }) => `/rooms/${roomId}`],
  ])('deletes the files with the %s', async (_title, getPath) => {
    const { host, roomId } = await createPremiumRoom(server);
    const { id } = await insertRecording(server.db, {
      roomId,
      state: 'failed',
      createdAt: new Date(),
    });
    const key = { roomId, recordingId: id };
    await mkdir(getPacketDirectory(server.context.storage, key), { recursive: true });

    await host.delete(getPath(key)).expect(204);

    await expect.poll(() => listStoredFiles(id)).toEqual([]);
  });

  it('replaces the name of a deleted account', async () => {
    const { host, member, path } = await createRecordedRoom();

    await member.delete('/me').expect(204);

    expect((await host.get(path)).body).toMatchObject({
      summary: 'Stand-in summary of a conversation with Maya and Deleted user.',
      transcript: [{ speakerId: host.id }, { speakerId: null }],
    });
  });
});
