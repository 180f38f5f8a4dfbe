import express, { type RequestHandler, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';

import { createFakeCompletion } from '../dev/fakeAi.js';
import { createLanguageModel, createTranscriber } from '../src/integrations/ai/createAiClients.js';
import { startHttpServer } from './startHttpServer.js';

const API_KEY = 'test-api-key';
const MODEL_NAME = 'test-model';
const SAMPLE_RATE = 16_000;

const chatRequestSchema = z.object({
  model: z.literal(MODEL_NAME),
  messages: z.tuple([
    z.object({ role: z.literal('system'), content: z.string() }),
    z.object({ role: z.literal('user'), content: z.string() }),
  ]),
  response_format: z
    .object({
      type: z.literal('json_schema'),
      json_schema: z.object({ name: z.string(), schema: z.object({ type: z.literal('object') }) }),
    })
    .optional(),
});

const transcriptionFieldsSchema = z.object({
  model: z.literal(MODEL_NAME),
  response_format: z.literal('json'),
});

function parseWav(wav: Buffer): Int16Array {
  const isValid =
    wav.toString('ascii', 0, 4) === 'RIFF' &&
    wav.readUInt32LE(4) === wav.length - 8 &&
    wav.readUInt16LE(22) === 1 &&
    wav.readUInt32LE(24) === SAMPLE_RATE &&
    wav.readUInt16LE(34) === 16 &&
    wav.readUInt32LE(40) <= 30 * SAMPLE_RATE * 2;
  if (!isValid) {
    throw new Error('file: Expected at most 30 s of 16-bit, 16 kHz mono WAV');
  }
  return new Int16Array(new Uint8Array(wav.subarray(44)).buffer);
}

/** Measures the pitch by zero crossings, so that a transcript proves which audio arrived. */
function describeTone(samples: Int16Array): string {
  const durationSec = samples.length / SAMPLE_RATE;
  const cycleCount = samples.filter(
    (sample, index) => sample > 0 && (samples[index - 1] ?? 0) <= 0,
  ).length;
  const frequencyHz = Math.round(cycleCount / durationSec / 100) * 100;
  return `${frequencyHz} Hz for ${Math.round(durationSec)} s`;
}

type Interceptor = (response: Response, next: () => void) => unknown;

/** A server that speaks the chat completion and transcription protocols, with real clients for it. */
export async function startAiServer({ timeoutMs = 20_000 } = {}) {
  const state = {
    /** Handles a request before the normal reply, which it can reach with `next`. */
    interceptors: {} as { chat?: Interceptor; transcription?: Interceptor },
    /** The user message of each chat request that got the normal reply. */
    chatInputs: [] as string[],
  };

  function createInterceptor(name: 'chat' | 'transcription'): RequestHandler {
    return (request, response, next) => {
      if (request.get('Authorization') !== `Bearer ${API_KEY}`) {
        return response.sendStatus(401);
      }
      const interceptor = state.interceptors[name];
      return interceptor ? interceptor(response, () => next()) : next();
    };
  }

  const app = express().use(express.json(), multer().single('file'));
  app.post('/v1/chat/completions', createInterceptor('chat'), (request, response) => {
    const { messages, response_format: format } = chatRequestSchema.parse(request.body);
    state.chatInputs.push(messages[1].content);
    sendCompletion(response, createFakeCompletion(messages[1].content, format?.json_schema.name));
  });
  app.post('/v1/audio/transcriptions', createInterceptor('transcription'), (request, response) => {
    transcriptionFieldsSchema.parse(request.body);
    response.json({ text: describeTone(parseWav(request.file?.buffer ?? Buffer.alloc(0))) });
  });
  const server = await startHttpServer(app);

  const variables = {
    AI_PROVIDER_NAME: 'Example AI',
    LANGUAGE_MODEL_URL: `${server.url}/v1/chat/completions`,
    LANGUAGE_MODEL_NAME: MODEL_NAME,
    LANGUAGE_MODEL_API_KEY: API_KEY,
    TRANSCRIBER_URL: `${server.url}/v1/audio/transcriptions`,
    TRANSCRIBER_MODEL_NAME: MODEL_NAME,
    TRANSCRIBER_API_KEY: API_KEY,
  };
  const endpoint = { model: MODEL_NAME, apiKey: API_KEY, timeoutMs };
  const clients = {
    aiProviderName: variables.AI_PROVIDER_NAME,
    languageModel: createLanguageModel({ ...endpoint, url: variables.LANGUAGE_MODEL_URL }),
    transcriber: createTranscriber({ ...endpoint, url: variables.TRANSCRIBER_URL }),
  };

  return Object.assign(state, {
    clients,
    variables,
    reset: () => void Object.assign(state, { interceptors: {}, chatInputs: [] }),
    stop: () => server.stop(),
  });
}

export function sendCompletion(
  response: Response,
  content: string | null,
  finishReason = 'stop',
): void {
  const message = { role: 'assistant', content };
  response.json({ choices: [{ index: 0, message, finish_reason: finishReason }] });
}
