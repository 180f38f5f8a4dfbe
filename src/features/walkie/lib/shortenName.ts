/** The number of characters that fit below an avatar. */
const MAX_LENGTH = 9;

function getFirstWord(name: string): string {
  return name.split(' ')[0] ?? name;
}

/** Returns the first word of a long `name`, unless another entry of `allNames` starts with it too. */
export function shortenName(name: string, allNames: string[]): string {
  const firstWord = getFirstWord(name);
  const isAmbiguous = allNames.some(other => other !== name && getFirstWord(other) === firstWord);
  return name.length <= MAX_LENGTH || isAmbiguous ? name : firstWord;
}
