import { weakMapMemoize } from '@reduxjs/toolkit';

import type { Message, MessagePage, Profile, Quote } from '../../../api/generated';
import { type OpenedEnvelope, readEpoch } from '../../../crypto/envelope';
import {
  hasFields,
  isSignedWithFormerKey,
  precedesOwnKeys,
  readEnvelope,
  type DecryptionContext,
  type UnreadableStatus,
} from '../../base/encryption/lib/envelopeVerification';
import { findProfile } from '../../base/encryption/lib/profiles';
import { type FileDescriptor, parseEncryptedFile } from '../../base/files/encryptedFiles';

/** A message is sealed just before it is sent. The margin covers a change of the sender's clock. */
const MAX_DELIVERY_DELAY_MS = 24 * 3_600_000;

const PLACEHOLDERS: Record<UnreadableStatus, string> = {
  pending: 'Decrypting…',
  unavailable: 'Encrypted message',
  rejected: 'This message couldn’t be verified.',
};

/** The content of a message's envelope. */
export interface MessagePlaintext extends Pick<Message, 'clientMessageId' | 'replyToId' | 'body'> {
  /** In the order of the message's attachments. */
  files: FileDescriptor[];
  /** The `signedId` of the message of `replyToId`, if the sender could read it. */
  quotedSignedId?: string;
}

interface EncryptionFields extends Pick<MessagePlaintext, 'quotedSignedId'> {
  /** The epoch in which a verified message was first sent. */
  keyEpoch?: number;
  /** Identifies a verified message by signed fields, because the server chooses `id`. */
  signedId?: string;
  /** When set, `body` is a placeholder. */
  unreadableStatus?: UnreadableStatus;
  /** The author's current safety number does not cover the message. */
  hasFormerKey?: boolean;
}

type DecryptedQuote = Quote & EncryptionFields;

export interface DecryptedMessage extends Message, EncryptionFields {
  quote: DecryptedQuote | null;
}

type DecryptionResult = OpenedEnvelope | UnreadableStatus;

function toPlaceholder<Target extends Quote>(target: Target, unreadableStatus: UnreadableStatus) {
  return { ...target, body: PLACEHOLDERS[unreadableStatus], attachments: [], unreadableStatus };
}

function getPlaintextFields(result: DecryptionResult): Partial<MessagePlaintext> {
  return typeof result === 'string' ? {} : (Object(result.content) as Partial<MessagePlaintext>);
}

function getSignedId(result: OpenedEnvelope): string {
  return JSON.stringify([result.authorId, getPlaintextFields(result).clientMessageId]);
}

function applyDecryptionResult<Target extends Quote>(
  target: Target,
  result: DecryptionResult,
  hasFormerKey: boolean,
  author: Profile | null,
): Target & EncryptionFields {
  if (typeof result === 'string') {
    return toPlaceholder(target, result);
  }
  const { content } = result;
  if (
    !hasFields<MessagePlaintext>(content, { body: 'string' }) ||
    !Array.isArray(content.files) ||
    content.files.length !== target.attachments.length
  ) {
    return toPlaceholder(target, 'rejected');
  }
  const files = target.attachments.map(({ url }, index) =>
    parseEncryptedFile(url, content.files[index]),
  );
  if (!files.every(file => file !== null)) {
    return toPlaceholder(target, 'rejected');
  }
  return {
    ...target,
    author,
    body: content.body,
    attachments: files,
    hasFormerKey,
    keyEpoch: readEpoch(target.body) ?? undefined,
    signedId: getSignedId(result),
    quotedSignedId: content.quotedSignedId,
  };
}

/** Memoized, so that a row renders again only when its own message changes. */
const createDecryptedMessage = weakMapMemoize(
  (
    message: Message,
    result: DecryptionResult,
    hasFormerKey: boolean,
    author: Profile | null,
    quote: DecryptedQuote | null,
  ): DecryptedMessage => ({
    ...applyDecryptionResult(message, result, hasFormerKey, author),
    quote,
    pinned: message.pinned && result !== 'unavailable',
  }),
);

/** Nobody signs a room notice, so it keeps nothing that could pass for a member's words. */
const createNotice = weakMapMemoize(
  (message: Message, author: Profile | null): DecryptedMessage => ({
    ...message,
    author,
    body: '',
    attachments: [],
    mentions: [],
    quote: null,
    pinned: false,
  }),
);

const createDecryptedQuote = weakMapMemoize(applyDecryptionResult<Quote>);

function readBody(context: DecryptionContext, { body, authorId }: Quote): DecryptionResult {
  return readEnvelope(context, body, { kind: 'message', authorId });
}

/** `readBody` compares `authorId` with the signed id. Nothing signs `author`. */
function findAuthor({ keys, contacts }: DecryptionContext, { authorId, author }: Quote) {
  return keys && authorId ? findProfile(keys, contacts, authorId, author) : null;
}

function isSealedFor(message: Message, { content, sealedAtMs }: OpenedEnvelope): boolean {
  return (
    hasFields<MessagePlaintext>(content, { clientMessageId: 'string' }) &&
    content.clientMessageId === message.clientMessageId &&
    content.replyToId === message.replyToId &&
    Date.parse(message.createdAt) - sealedAtMs <= MAX_DELIVERY_DELAY_MS
  );
}

/** Adds the message to `seenIds`, and rejects a second copy of it. */
function readMessage(
  context: DecryptionContext,
  message: Message,
  seenIds: Set<string>,
): DecryptionResult {
  const result = readBody(context, message);
  if (typeof result === 'string') {
    return result;
  }
  const id = getSignedId(result);
  if (!isSealedFor(message, result) || seenIds.has(id)) {
    return 'rejected';
  }
  seenIds.add(id);
  return result;
}

function isQuotedBy(reply: DecryptionResult, quoteId: string, quote: OpenedEnvelope): boolean {
  const signedId = getSignedId(quote);
  const { replyToId = quoteId, quotedSignedId = signedId } = getPlaintextFields(reply);
  return replyToId === quoteId && quotedSignedId === signedId;
}

function decryptQuote(
  context: DecryptionContext,
  quote: Quote,
  reply: DecryptionResult,
): DecryptedQuote {
  const body = readBody(context, quote);
  const result = typeof body === 'string' || isQuotedBy(reply, quote.id, body) ? body : 'rejected';
  const hasFormerKey = isSignedWithFormerKey(context, result);
  return createDecryptedQuote(quote, result, hasFormerKey, findAuthor(context, quote));
}

/** Ends the history at the first page of older messages that reaches past this phone's keys. */
export function limitOlderPage(page: MessagePage, context: DecryptionContext | null): MessagePage {
  const oldestBody = page.items.at(-1)?.body ?? '';
  return context?.keys && precedesOwnKeys(context.keys, oldestBody)
    ? { ...page, nextCursor: null }
    : page;
}

/** Of each run of unavailable messages only the last remains, to carry one explanation. */
export function decryptMessages(
  messages: Message[],
  context: DecryptionContext,
): DecryptedMessage[] {
  const seenIds = new Set<string>();
  const isUnavailable = (message?: DecryptedMessage) => message?.unreadableStatus === 'unavailable';
  return messages
    .map(message => {
      if (message.notice) {
        return createNotice(message, context.keys ? findAuthor(context, message) : message.author);
      }
      const result = readMessage(context, message, seenIds);
      const hasFormerKey = isSignedWithFormerKey(context, result);
      const quote = message.quote && decryptQuote(context, message.quote, result);
      return createDecryptedMessage(
        message,
        result,
        hasFormerKey,
        findAuthor(context, message),
        quote,
      );
    })
    .filter((message, index, all) => !(isUnavailable(message) && isUnavailable(all[index + 1])));
}
