import type { NewPoll } from '../../../../api/generated';

export interface PollFormValues {
  isQuiz: boolean;
  question: string;
  options: { text: string; isCorrect: boolean }[];
  /** `null` leaves the poll open until someone closes it. */
  durationSec: number | null;
}

export const EMPTY_OPTION = { text: '', isCorrect: false };

function normalizeOption(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Blank rows are ignored, so an option that was added by mistake need not be removed. */
export function listFilledOptions(options: PollFormValues['options']) {
  return options.filter(option => normalizeOption(option.text) !== '');
}

export function isDuplicateOption(options: PollFormValues['options'], index: number): boolean {
  const texts = options.map(option => normalizeOption(option.text));
  return texts.slice(0, index).some(text => text !== '' && text === texts[index]);
}

export function findCorrectIndex(options: PollFormValues['options']): number | undefined {
  const index = listFilledOptions(options).findIndex(option => option.isCorrect);
  return index === -1 ? undefined : index;
}

export function toNewPoll(values: PollFormValues): NewPoll {
  const { question, isQuiz, options, durationSec } = values;
  return {
    question,
    isQuiz,
    options: listFilledOptions(options).map(option => option.text),
    correctIndex: isQuiz ? findCorrectIndex(options) : undefined,
    durationSec: durationSec || undefined,
  };
}
