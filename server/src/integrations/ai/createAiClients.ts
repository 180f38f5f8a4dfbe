import { z } from 'zod';

import type { Config } from '../../config.js';
import { parseJson } from '../../lib/parseJson.js';
import type { AiClients, LanguageModel, Transcriber } from './ai.js';
import { type Endpoint, postToEndpoint } from './postToEndpoint.js';

const choiceSchema = z.object({ message: z.object({ content: z.string().trim().min(1) }) });
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/** Also rejects the `{ "error" }` that whisper.cpp sends with status 200. */
const transcriptionSchema = z.object({ text: z.string() });

export function createLanguageModel(endpoint: Endpoint): LanguageModel {
  return {
    async completeText({ instructions, input, jsonSchema, signal }) {
      const json = JSON.stringify({
        model: endpoint.model,
        messages: [
          { role: 'system', content: instructions },
          { role: 'user', content: input },
        ],
        response_format: jsonSchema && { type: 'json_schema', json_schema: jsonSchema },
      });
      const body = new Blob([json], { type: 'application/json' });
      const response = await postToEndpoint(endpoint, { body, signal });
      return parseJson(completionSchema, response).choices[0].message.content;
    },
  };
}

export function createTranscriber(endpoint: Endpoint, language?: string): Transcriber {
  return {
    async transcribeAudio(wav, signal) {
      const body = new FormData();
      body.set('file', new Blob([new Uint8Array(wav)], { type: 'audio/wav' }), 'segment.wav');
      body.set('model', endpoint.model);
      body.set('response_format', 'json');
      if (language) {
        body.set('language', language);
      }
      return parseJson(transcriptionSchema, await postToEndpoint(endpoint, { body, signal })).text;
    },
  };
}

export function createAiClients(config: Config): AiClients {
  const timeoutMs = config.AI_TIMEOUT_SEC * 1000;
  const clients: AiClients = {};
  if (config.LANGUAGE_MODEL_URL) {
    clients.languageModel = createLanguageModel({
      url: config.LANGUAGE_MODEL_URL,
      model: config.LANGUAGE_MODEL_NAME,
      apiKey: config.LANGUAGE_MODEL_API_KEY,
      timeoutMs,
    });
  }
  if (config.TRANSCRIBER_URL) {
    const endpoint = {
      url: config.TRANSCRIBER_URL,
      model: config.TRANSCRIBER_MODEL_NAME,
      apiKey: config.TRANSCRIBER_API_KEY,
      timeoutMs,
    };
    clients.transcriber = createTranscriber(endpoint, config.TRANSCRIBER_LANGUAGE);
  }
  return clients;
}
