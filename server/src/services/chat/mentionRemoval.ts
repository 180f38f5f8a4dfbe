import type { Database } from '../../db/client.js';
import { listMentioningMessages } from '../../repositories/accounts.js';
import { updateMessage } from '../../repositories/messages.js';
import type { Profile } from '../../schemas/users.js';
import { type ChatLogEvent, recordInvalidation } from './eventLog.js';
import { extractSearchTerms } from './messageBody.js';

/** A match that continues with a letter or digit is the start of another, longer name. */
function replaceMention(body: string, displayName: string): string {
  return body.replaceAll(`@${displayName}`, (mention, index: number) =>
    /^[\p{L}\p{N}]/u.test(body.slice(index + mention.length)) ? mention : '@Deleted user',
  );
}

/** Call in the transaction that deletes `user`. Send each event to its room after the commit. */
export async function removeMentions(
  transaction: Database,
  user: Profile,
): Promise<ChatLogEvent[]> {
  const events: ChatLogEvent[] = [];
  const messages = await listMentioningMessages(transaction, user.id);
  for (const roomId of new Set(messages.map(message => message.roomId))) {
    events.push(await recordInvalidation(transaction, roomId));
  }

  // Read again under the rooms' locks, so that a simultaneous edit or deletion is not undone.
  for (const message of await listMentioningMessages(transaction, user.id)) {
    const body = replaceMention(message.body, user.displayName);
    await updateMessage(transaction, message.id, {
      body,
      searchTerms: body === message.body ? message.searchTerms : extractSearchTerms(body),
      mentions: message.mentions.filter(userId => userId !== user.id),
    });
  }
  return events;
}
