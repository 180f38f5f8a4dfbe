import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { type JsonRow, selectJsonRow } from '../db/jsonRow.js';
import { type MessageRow, messages, reactions } from '../db/tables/messages.js';
import { users } from '../db/tables/users.js';
import type { Message } from '../schemas/messages.js';
import type { Profile } from '../schemas/users.js';
import { hasBlocked } from './blocks.js';
import { profileColumns } from './users.js';

const QUOTE_COLUMNS = [
  'id',
  'sequence',
  'authorId',
  'isFromAssistant',
  'askerId',
  'body',
  'attachments',
  'expiresAt',
  'removedAt',
] satisfies (keyof MessageRow)[];

const MESSAGE_COLUMNS = [
  ...QUOTE_COLUMNS,
  'roomId',
  'clientMessageId',
  'replyToId',
  'mentions',
  'assistantState',
  'notice',
  'pinned',
  'createdAt',
  'editedAt',
] satisfies (keyof MessageRow)[];

export type QuoteRow = Pick<MessageRow, (typeof QUOTE_COLUMNS)[number]>;

/** A message with its author, quote and reactions. */
export interface MessageDetails {
  message: Pick<MessageRow, (typeof MESSAGE_COLUMNS)[number]>;
  author: Profile | null;
  quotedMessage: QuoteRow | null;
  quotedAuthor: Profile | null;
  mentionNames: string[];
  reactionCounts: Message['reactions'];
  ownReaction: string | null;
}

export type MessageJson = JsonRow<MessageDetails['message']> & {
  author: Profile | null;
  quote: (JsonRow<QuoteRow> & { author: Profile | null }) | null;
  mentionNames: string[] | null;
  reactionGroups: { emoji: string; count: number; includesViewer: boolean | null }[] | null;
};

const quotes = alias(messages, 'quotes');

function pickFields(table: typeof messages | typeof quotes, names: (keyof MessageRow)[]) {
  return {
    ...Object.fromEntries(names.map(name => [name, table[name]])),
    author: selectJsonRow(profileColumns, sql`from ${users} where ${users.id} = ${table.authorId}`),
  };
}

// The room condition keeps a forged `replyToId` from quoting another room.
const quote = sql`case when ${messages.replyToId} is not null then ${selectJsonRow(
  pickFields(quotes, QUOTE_COLUMNS),
  sql`from ${messages} quotes
    where ${quotes.id} = ${messages.replyToId} and ${quotes.roomId} = ${messages.roomId}`,
)} end`;

const mentionNames = sql`case when ${messages.mentions} <> '{}' then array(
  select ${users.displayName} from ${users} where ${users.id} = any(${messages.mentions})
) end`;

/** Not `exists`: with a few popular messages, PostgreSQL would scan `reactions` once per row. */
const hasReactions = sql`${messages.id} = (
  select ${reactions.messageId} from ${reactions}
  where ${reactions.messageId} >= ${messages.id} order by 1 limit 1
)`;

/** One group for each emoji, in order of first use, without the users whom the viewer has blocked. */
function selectReactionGroups(viewerId: SQL): SQL {
  return sql`case when ${hasReactions} then (
    select json_agg(groups) from (
      select ${reactions.emoji}, count(*), bool_or(${reactions.userId} = ${viewerId}) as "includesViewer"
      from ${reactions}
      where ${reactions.messageId} = ${messages.id} and not ${hasBlocked(viewerId, reactions.userId)}
      group by 1 order by min(${reactions.createdAt})
    ) groups
  ) end`;
}

/**
 * Selects the details of a row of `messages` as one JSON value. With a column for each field,
 * mapping the columns is most of the time that a page takes.
 */
export function selectMessageJson(viewerId: Placeholder | string | null): SQL<MessageJson> {
  const reactionGroups = selectReactionGroups(sql`${viewerId}`);
  const fields = pickFields(messages, MESSAGE_COLUMNS);
  return selectJsonRow({ ...fields, quote, mentionNames, reactionGroups });
}

/** For a message without a quote, mentions or reactions. PostgreSQL sets up even an unused subquery. */
export const plainMessageJson = selectJsonRow<MessageJson>({
  ...pickFields(messages, MESSAGE_COLUMNS),
  quote: sql`null`,
  mentionNames: sql`null`,
  reactionGroups: sql`null`,
});

function parseTime(time: string | null): Date | null {
  return time === null ? null : new Date(time);
}

export function parseMessageJson(json: MessageJson): MessageDetails {
  const { quote: quoteJson } = json;
  const groups = json.reactionGroups ?? [];
  return {
    message: {
      ...json,
      createdAt: new Date(json.createdAt),
      editedAt: parseTime(json.editedAt),
      expiresAt: parseTime(json.expiresAt),
      removedAt: parseTime(json.removedAt),
    },
    author: json.author,
    quotedMessage: quoteJson && {
      ...quoteJson,
      expiresAt: parseTime(quoteJson.expiresAt),
      removedAt: parseTime(quoteJson.removedAt),
    },
    quotedAuthor: quoteJson?.author ?? null,
    mentionNames: json.mentionNames ?? [],
    reactionCounts: groups.map(({ emoji, count }) => ({ emoji, count })),
    ownReaction: groups.find(group => group.includesViewer)?.emoji ?? null,
  };
}
