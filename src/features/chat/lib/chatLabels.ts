import { describeNotice } from './describeNotice';
import { type ChatEntry, getAuthor, getContent, isSent, summarizeContent } from './messageContent';

export function describeAuthor(entry: ChatEntry, userId?: string): string {
  if (!isSent(entry)) {
    return 'You';
  }
  const name = entry.authorId === userId ? 'You' : getAuthor(entry).displayName;
  return entry.hasFormerKey ? `${name} (earlier safety number)` : name;
}

/** Formats as "Theo: Fuel stop in 10" or "You sent a photo". */
export function describeEntry(entry: ChatEntry, userId: string): string {
  const name = describeAuthor(entry, userId);
  if (isSent(entry) && entry.notice) {
    return describeNotice(entry.notice, name);
  }
  const { text, photos, files } = getContent(entry);
  if (text || files.length > 0) {
    return `${name}: ${summarizeContent(entry)}`;
  }
  return `${name} sent ${photos.length === 1 ? 'a photo' : `${photos.length} photos`}`;
}

export function describeTyping(names: string[]): string | undefined {
  if (names.length === 0) {
    return undefined;
  }
  const subject = names.length > 2 ? `${names.length} people` : names.join(' and ');
  return `${subject} ${names.length === 1 ? 'is' : 'are'} typing…`;
}
