import type { Database } from '../../db/client.js';
import type { UserRow } from '../../db/tables/users.js';
import { extractIndexTerms, findMentionRanges, getSearchableText } from '../../lib/textMatching.js';
import { listMentioningMessages } from '../../repositories/accounts.js';
import { updateMessage } from '../../repositories/messages.js';
import { type ChatLogEvent, recordInvalidation } from './eventLog.js';

const MAX_FORMER_NAME_COUNT = 20;

export function listNames({ displayName, formerNames }: UserRow): string[] {
  return [displayName, ...formerNames].filter(name => name !== '');
}

/** Returns `formerNames` as it is after `user` has taken `nextName`. */
export function listFormerNames(user: UserRow, nextName = user.displayName): string[] {
  return listNames(user)
    .filter(name => name !== nextName)
    .slice(0, MAX_FORMER_NAME_COUNT);
}

export function replaceMentions(body: string, names: string[], substituteName: string): string {
  return findMentionRanges(body, names).reduceRight(
    (text, { start, end }) => `${text.slice(0, start)}@${substituteName}${text.slice(end)}`,
    body,
  );
}

/** Call in the transaction that deletes `user`. Send each event to its room after the commit. */
export async function removeMentions(
  transaction: Database,
  user: UserRow,
): Promise<ChatLogEvent[]> {
  const events: ChatLogEvent[] = [];
  const messages = await listMentioningMessages(transaction, user.id);
  for (const roomId of new Set(messages.map(message => message.roomId))) {
    events.push(await recordInvalidation(transaction, roomId));
  }

  // Read again under the rooms' locks, so that a simultaneous edit or deletion is not undone.
  for (const message of await listMentioningMessages(transaction, user.id)) {
    const body = replaceMentions(message.body, listNames(user), 'Deleted user');
    const text = getSearchableText({ ...message, body });
    await updateMessage(transaction, message.id, {
      body,
      searchTerms: body === message.body ? message.searchTerms : extractIndexTerms(text),
      mentions: message.mentions.filter(userId => userId !== user.id),
    });
  }
  return events;
}
