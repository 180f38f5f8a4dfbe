import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { sendCompletion, startAiServer } from '../../../test/startAiServer.js';
import { summarizeTranscript } from '../../services/recordings/summarization.js';
import { createLanguageModel } from './createAiClients.js';

const aiServer = await startAiServer();
const { languageModel, transcriber } = aiServer.clients;
beforeEach(aiServer.reset);
afterAll(aiServer.stop);

const request = { instructions: 'Answer.', input: 'Which gate?' };

describe('HTTP clients', () => {
  it.each([429, 503])('retries status %i', async status => {
    aiServer.interceptors.chat = vi
      .fn(response => sendCompletion(response, 'Gate C'))
      .mockImplementationOnce(response => response.sendStatus(status));

    expect(await languageModel.completeText(request)).toBe('Gate C');
  });

  it.each([
    [500, 3],
    [400, 1],
  ])('fails on status %i after %i attempts', async (status, attemptCount) => {
    aiServer.interceptors.chat = vi.fn(response => response.sendStatus(status));

    await expect(languageModel.completeText(request)).rejects.toThrow(`status ${status}`);
    expect(aiServer.interceptors.chat).toHaveBeenCalledTimes(attemptCount);
  });

  it('times out on a response that never ends', async () => {
    const { LANGUAGE_MODEL_URL: url, LANGUAGE_MODEL_API_KEY: apiKey } = aiServer.variables;
    const client = createLanguageModel({ url, apiKey, model: 'test-model', timeoutMs: 50 });
    aiServer.interceptors.chat = response => response.write('{');

    await expect(client.completeText(request)).rejects.toThrow('did not respond in 50 ms');
  });

  it('rejects a completion without content', async () => {
    aiServer.interceptors.chat = response => sendCompletion(response, null);

    await expect(languageModel.completeText(request)).rejects.toThrow('content');
  });

  it('rejects a transcription error that has status 200', async () => {
    aiServer.interceptors.transcription = response => response.json({ error: 'failed to read' });

    await expect(transcriber.transcribeAudio(Buffer.from('audio'))).rejects.toThrow('text');
  });
});

describe('summarizeTranscript', () => {
  function createTranscript(segmentCount) {
    return Array.from({ length: segmentCount }, (_, index) => ({
      startSec: 10 * index,
      speakerNumber: 1,
      text: '六時半にゲートを開けます。'.repeat(5),
    }));
  }

  it('sends each line of a long transcript once, in requests under 8 KB', async () => {
    await summarizeTranscript(languageModel, createTranscript(200));

    expect(aiServer.chatInputs.flatMap(input => JSON.parse(input).lines)).toHaveLength(200);
    expect(aiServer.chatInputs.filter(input => Buffer.byteLength(input) > 8000)).toEqual([]);
  });

  it.each([
    ['text that is not JSON', 'Here is your summary'],
    ['a chapter past the last line', '{"summary":"A","chapters":[{"title":"B","lineIndex":2}]}'],
  ])('rejects %s', async (_title, content) => {
    aiServer.interceptors.chat = response => sendCompletion(response, content);

    await expect(summarizeTranscript(languageModel, createTranscript(2))).rejects.toThrow();
  });
});
