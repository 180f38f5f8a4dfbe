import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { foldText, hasVisibleCharacter, splitNameQuery } from './textMatching.generated';

/** Counts as the user and the server do: an emoji is one character, and outer spaces are none. */
export function countCharacters(text: string): number {
  return countGraphemes(text.trim());
}

export function getInitial(name: string): string {
  const [initial = ''] = splitGraphemes(name.trim());
  return initial.toUpperCase();
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The rule of the server's name search. */
export function matchesName(name: string, query: string): boolean {
  const foldedName = foldText(name);
  return splitNameQuery(query).every(word => foldedName.includes(word));
}

/** Returns a react-hook-form `validate` rule for a required text field. */
export function createTextValidator(requiredMessage: string, maxLength: number) {
  return (text: string): string | true => {
    if (!hasVisibleCharacter(text)) {
      return requiredMessage;
    }
    return countCharacters(text) <= maxLength || `Use at most ${maxLength} characters.`;
  };
}
