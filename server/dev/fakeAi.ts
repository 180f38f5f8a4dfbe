import { WAV_HEADER_BYTES } from '../src/audio/wav.js';
import type { AiClients } from '../src/integrations/ai/ai.js';

const WAV_BYTES_PER_SEC = 32_000;
const LINES_PER_CHAPTER = 3;

function createSummary({ lines }: { lines: string[] }): string {
  const labels = [...new Set(lines.flatMap(line => line.match(/SPEAKER_\d+/) ?? []))];
  return JSON.stringify({
    summary: `Stand-in summary of a conversation with ${labels.join(' and ')}.`,
    chapters: Array.from({ length: Math.ceil(lines.length / LINES_PER_CHAPTER) }, (_, index) => ({
      title: `Stand-in chapter ${index + 1}`,
      lineIndex: index * LINES_PER_CHAPTER,
    })),
  });
}

function createTranslation(input: { targetLanguage: string; texts: string[] }): string {
  return JSON.stringify({
    texts: input.texts.map(text => `Stand-in translation (${input.targetLanguage}): ${text}`),
  });
}

function createAnswer(input: { messages: unknown[]; question: { author: string } }): string {
  return `Stand-in answer for ${input.question.author}. Earlier messages read: ${input.messages.length}.`;
}

/** `schemaName` is that of the requested JSON schema. The assistant requests none. */
export function createFakeCompletion(inputJson: string, schemaName = 'none'): string {
  const input = JSON.parse(inputJson) as never;
  switch (schemaName) {
    case 'summary':
      return createSummary(input);
    case 'translation':
      return createTranslation(input);
    default:
      return createAnswer(input);
  }
}

export const fakeAiClients: AiClients = {
  aiProviderName: 'Stand-in AI',
  languageModel: {
    completeText: ({ input, jsonSchema }) =>
      Promise.resolve(createFakeCompletion(input, jsonSchema?.name)),
  },
  transcriber: {
    transcribeAudio(wav) {
      const durationSec = (wav.length - WAV_HEADER_BYTES) / WAV_BYTES_PER_SEC;
      return Promise.resolve(`Stand-in transcript of ${durationSec.toFixed(1)} s of audio.`);
    },
  },
};
