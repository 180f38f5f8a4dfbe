import { addMinutes } from 'date-fns/addMinutes';

import type { Database } from '../../db/client.js';
import type { MessageRow } from '../../db/tables/messages.js';
import { listAnswerAuthorIds } from '../../repositories/aiConsent.js';
import { listBlockedIds } from '../../repositories/blocks.js';
import { listHistory } from '../../repositories/messageDetails.js';
import type { MessageDetails } from '../../repositories/messageJson.js';
import { findUser } from '../../repositories/users.js';
import { type AuthorId, filterByConsent } from '../ai/consent.js';
import { listNames, replaceMentions } from '../chat/mentionRemoval.js';

const MAX_MESSAGE_COUNT = 40;
/** An answer expires with the first of its sources, so a source must leave time to read it. */
const MIN_SOURCE_LIFETIME_MINUTES = 5;

export interface Source extends MessageDetails {
  /** The author or, for an earlier answer, the authors of its sources. */
  authorIds: AuthorId[];
  /** The body as the model gets it. */
  text: string;
}

/** Returns `question`, followed by the earlier messages that its author sees, newest first. */
async function listRecentMessages(
  db: Database,
  question: MessageRow,
  now: Date,
): Promise<MessageDetails[]> {
  const history = await listHistory(db, null, {
    roomId: question.roomId,
    now,
    limit: MAX_MESSAGE_COUNT,
    direction: 'older',
    fromSequence: question.sequence + 1,
  });
  const blockedIds = question.authorId ? await listBlockedIds(db, question.authorId) : [];
  const minExpiry = addMinutes(now, MIN_SOURCE_LIFETIME_MINUTES);
  return history.filter(({ message }) => {
    if (message.notice) {
      return false;
    }
    const expiresSoon = message.expiresAt !== null && message.expiresAt < minExpiry;
    // An earlier answer can quote a message that has been deleted since.
    const isUnrelatedAnswer = message.isFromAssistant && message.id !== question.replyToId;
    const isBlocked = blockedIds.some(id => id === message.authorId || id === message.askerId);
    return (
      message.id === question.id ||
      (message.body !== '' && !expiresSoon && !isUnrelatedAnswer && !isBlocked)
    );
  });
}

/** Returns the names of the mentioned users who have not consented. */
async function listWithheldNames(db: Database, messages: MessageDetails[]): Promise<string[]> {
  const names: string[] = [];
  for (const userId of new Set(messages.flatMap(({ message }) => message.mentions))) {
    const user = await findUser(db, userId);
    if (user && !user.aiConsent) {
      names.push(...listNames(user));
    }
  }
  return names;
}

/** `sources` are the recent messages that the model may read, newest first. */
export async function loadSources(
  db: Database,
  question: MessageRow,
  now: Date,
): Promise<{ sources: Source[]; hasOmittedMessages: boolean }> {
  const messages = await listRecentMessages(db, question, now);
  const withheldNames = await listWithheldNames(db, messages);
  const candidates = await Promise.all(
    messages.map(async details => {
      const { id, authorId, body, isFromAssistant } = details.message;
      return {
        ...details,
        authorIds: isFromAssistant ? await listAnswerAuthorIds(db, id) : [authorId],
        text: replaceMentions(body, withheldNames, 'someone'),
      };
    }),
  );
  const sources = await filterByConsent(db, candidates, source => source.authorIds);
  return { sources, hasOmittedMessages: sources.length < candidates.length };
}

export function listAuthorIds(sources: Source[]): AuthorId[] {
  return [...new Set(sources.flatMap(source => source.authorIds))];
}
