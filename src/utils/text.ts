import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Counts as the user and the server do: an emoji is one character, and outer spaces are none. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export function getInitial(name: string): string {
  const [initial = ''] = splitGraphemes(name.trim());
  return initial.toUpperCase();
}

/** Removes case and accents, for matching what a user types against a name. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns a react-hook-form `validate` rule for a required text field. */
export function createTextValidator(requiredMessage: string, maxLength: number) {
  return (text: string): string | true => {
    const length = countCharacters(text);
    if (length === 0) {
      return requiredMessage;
    }
    return length <= maxLength || `Use at most ${maxLength} characters.`;
  };
}
