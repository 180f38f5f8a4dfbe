import { z } from 'zod';

import type { Config } from '../../config.js';
import { parseJson } from '../../lib/parseJson.js';
import type { AiClients, LanguageModel, Transcriber } from './ai.js';
import { AiTokenLimitError } from './aiErrors.js';
import { type Endpoint, postToEndpoint } from './postToEndpoint.js';

/**
 * A reasoning model's leading block. Some chat templates put the opening tag into the prompt, and a
 * model that stops early writes no closing tag.
 */
const REASONING_PATTERN = /^.*?<\/think>|^\s*<think>.*/s;

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema]) });

/** Also rejects the `{ "error" }` that whisper.cpp sends with status 200. */
const transcriptionSchema = z.object({ text: z.string() });

function parseCompletion(response: string): string {
  const [{ finish_reason: finishReason, message }] = parseJson(completionSchema, response).choices;
  if (finishReason === 'length') {
    throw new AiTokenLimitError('The completion was truncated: finish_reason is length');
  }
  const text = message.content?.replace(REASONING_PATTERN, '').trim();
  if (!text || finishReason === 'content_filter') {
    throw new Error(`The completion has no usable content: finish_reason is ${finishReason}`);
  }
  return text;
}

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
      return parseCompletion(await postToEndpoint(endpoint, { body, signal }));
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
  if (!config.LANGUAGE_MODEL_URL && !config.TRANSCRIBER_URL) {
    return {};
  }
  if (!config.AI_PROVIDER_NAME) {
    throw new Error('AI_PROVIDER_NAME is required with LANGUAGE_MODEL_URL or TRANSCRIBER_URL');
  }
  const timeoutMs = config.AI_TIMEOUT_SEC * 1000;
  const clients: AiClients = { aiProviderName: config.AI_PROVIDER_NAME };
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
