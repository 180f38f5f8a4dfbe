import type { ReaderChangeType } from './readers';

const MAX_NAME_COUNT = 3;

const SENTENCES: Record<ReaderChangeType, (names: string) => string> = {
  added: names => `${names} can read messages from here on.`,
  newKey: names => `${names} can read messages from here on with new keys.`,
  map: names => `${names} can see the map from here on.`,
  unknown: () => 'This phone can’t confirm who could read the messages from here on.',
};

interface NamedChange {
  type: ReaderChangeType;
  name: string;
}

/** Formats as "Maya, Theo and Priya" or "Maya, Theo and 4 others". */
export function formatNames(names: string[], maxCount = MAX_NAME_COUNT): string {
  const parts =
    names.length > maxCount
      ? [...names.slice(0, maxCount - 1), `${names.length - maxCount + 1} others`]
      : names;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** Returns one sentence for each type of change. */
export function describeReaderChanges(changes: NamedChange[], maxNameCount?: number): string {
  const types = [...new Set(changes.map(change => change.type))];
  const sentences = types.map(type => {
    const names = changes.filter(change => change.type === type).map(change => change.name);
    return SENTENCES[type](formatNames(names, maxNameCount));
  });
  return sentences.join(' ');
}
