import type { Profile, Quote } from '../../../api/generated';
import type { Attachment } from '../../base/files/toStoredFile';
import type { OutgoingMessage } from '../outboxSlice';
import { describeAttachment, isPhoto, omitPosters } from './attachments';
import type { DecryptedMessage } from './encryptedMessages';

export const ASSISTANT_AUTHOR_ID = 'assistant';

/** A message in the list, sent or still queued. */
export type ChatEntry = DecryptedMessage | OutgoingMessage;

interface MessageContent {
  text: string;
  photos: Attachment[];
  files: Attachment[];
}

export function isSent(entry: ChatEntry): entry is DecryptedMessage {
  return 'id' in entry;
}

export function getAttachments(message: Quote | OutgoingMessage): Attachment[] {
  return 'files' in message ? message.files : message.attachments;
}

/** Every screen reads a message's text and attachments through this function. */
export function getContent(message: Quote | OutgoingMessage): MessageContent {
  const attachments = omitPosters(getAttachments(message));
  return {
    text: message.body,
    photos: attachments.filter(isPhoto),
    files: attachments.filter(attachment => !isPhoto(attachment)),
  };
}

/** Returns one line for previews, quotes and pins. */
export function summarizeContent(message: Quote | OutgoingMessage): string {
  const { text, photos, files } = getContent(message);
  if (text) {
    return text.replace(/\s+/g, ' ');
  }
  if (files.length > 0) {
    return files.map(describeAttachment).join(', ');
  }
  return photos.length === 1 ? 'Photo' : `${photos.length} photos`;
}

export function getAuthor({ author, authorId }: Quote): Profile {
  const displayName = authorId === ASSISTANT_AUTHOR_ID ? 'Assistant' : 'Deleted user';
  return author ?? { id: authorId ?? '', displayName, avatarUrl: null };
}
