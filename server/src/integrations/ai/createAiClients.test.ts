import { afterAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { sendCompletion, startAiServer } from '../../../test/startAiServer.js';
import { summarizeTranscript } from '../../services/recordings/summarization.js';
import { AiUnavailableError } from './aiErrors.js';
import { createAiClients, createLanguageModel } from './createAiClients.js';

const aiServer = await startAiServer();
const { languageModel, transcriber } = aiServer.clients;
beforeEach(aiServer.reset);
afterAll(aiServer.stop);

const request = { instructions: 'Answer.', input: 'Which gate?' };

describe('HTTP clients', () => {
  it.each([408, 429, 503])('reports status %i as unavailable', async status => {
    aiServer.interceptors.chat = response => response.sendStatus(status);

    await expect(languageModel.completeText(request)).rejects.toThrow(AiUnavailableError);
  });

  it.each([
    ['seconds', '3600', 1],
    ['a date', new Date(Date.now() + 7_200_000).toUTCString(), 2],
    ['an invalid value', 'soon', 0],
  ])('reads Retry-After with %s', async (_title, value, expectedHours) => {
    aiServer.interceptors.chat = response => response.set('Retry-After', value).sendStatus(429);

    const { retryAfterMs } = await languageModel.completeText(request).catch(error => error);

    expect(Math.round(retryAfterMs / 3_600_000)).toBe(expectedHours);
  });

  it.each(['<think>\nC or D?\n</think>\n\nGate C', 'C or D?</think>Gate C'])(
    'removes the reasoning from %j',
    async content => {
      aiServer.interceptors.chat = response => sendCompletion(response, content);

      expect(await languageModel.completeText(request)).toBe('Gate C');
    },
  );

  it.each([
    ['Gate', 'length'],
    ['Gate', 'content_filter'],
    ['<think>C or D?', 'stop'],
  ])('rejects %j with finish_reason %s', async (content, finishReason) => {
    aiServer.interceptors.chat = response => sendCompletion(response, content, finishReason);

    await expect(languageModel.completeText(request)).rejects.toThrow(finishReason);
  });

  it("requires the provider's name with an endpoint", () => {
    const { TRANSCRIBER_URL } = aiServer.variables;

    expect(() => createAiClients({ TRANSCRIBER_URL })).toThrow('AI_PROVIDER_NAME');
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
    ['is truncated', response => sendCompletion(response, '{"summ', 'length')],
    ['is refused', response => response.status(400).send('exceeds the available context size')],
  ])('halves a chunk that %s for its length', async (_title, interceptor) => {
    aiServer.interceptors.chat = vi
      .fn((_response, next) => next())
      .mockImplementationOnce(interceptor);

    await summarizeTranscript(languageModel, createTranscript(5));

    expect(aiServer.chatInputs.map(input => JSON.parse(input).lines.length)).toEqual([3, 2]);
  });

  it('accepts JSON in a code fence', async () => {
    const json = '{"summary":"A","chapters":[{"title":"B","lineIndex":0}]}';
    aiServer.interceptors.chat = response => sendCompletion(response, '```json\n' + json + '\n```');

    expect((await summarizeTranscript(languageModel, createTranscript(1))).summary).toBe('A');
  });

  it.each([
    ['text that is not JSON', 'Here is your summary'],
    ['a chapter past the last line', '{"summary":"A","chapters":[{"title":"B","lineIndex":2}]}'],
  ])('rejects %s', async (_title, content) => {
    aiServer.interceptors.chat = response => sendCompletion(response, content);

    await expect(summarizeTranscript(languageModel, createTranscript(2))).rejects.toThrow();
  });
});
