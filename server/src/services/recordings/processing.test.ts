import { mkdir, readdir, rm } from 'node:fs/promises';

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
import { insertRecording } from '../../repositories/recordings.js';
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

describe('a complete recording', () => {
  let host, member, path, recording;
  beforeAll(async () => {
    ({ host, member, path, recording } = await createRecordedRoom());
  });

  async function translateRecording(language) {
    await member.put(`${path}/translations/${language}`).expect(204);
    const { translations } = await waitForRecording(
      member,
      path,
      result => result.translations[language].state !== 'pending',
    );
    return translations[language];
  }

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

  it('cannot be read through another room', async () => {
    const otherRoom = await host.createRoom();

    await host.get(`/rooms/${otherRoom.id}/recordings/${recording.id}`).expect(404);
  });
});

describe('failures', () => {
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
