import type { MessageRow } from '../../db/tables/messages.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { INPUT_LIMITS } from '../../schemas/limits.js';
import { createTextSchema } from '../../schemas/text.js';

type StoredBody = Pick<MessageRow, 'body' | 'searchTerms'>;

const plaintextSchema = createTextSchema(0, INPUT_LIMITS.messageMaxLength);

/** Emoji, and scripts that put no spaces between words, are indexed by character. */
const SINGLE_CHARACTER_TERM_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{Extended_Pictographic}]/gu;
const TERM_PATTERN = /[\p{L}\p{N}\p{Extended_Pictographic}]{1,64}/gu;

/** Returns the distinct words of `text`, without case and diacritics. */
export function extractSearchTerms(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '')
    .replace(SINGLE_CHARACTER_TERM_PATTERN, ' $& ');
  return [...new Set(foldedText.match(TERM_PATTERN))];
}

function parsePlaintext(input: string): StoredBody {
  const { success, data: body } = plaintextSchema.safeParse(input);
  if (!success) {
    throw new ApiError(
      'message_too_long',
      `body exceeds ${INPUT_LIMITS.messageMaxLength} characters`,
    );
  }
  return { body, searchTerms: extractSearchTerms(body) };
}

/** Ciphertext is stored unchanged. Only the frame size limits it. */
function parseCiphertext(body: string): StoredBody {
  if (body.includes('\0')) {
    throw new ApiError('invalid_request', 'body: Expected no NUL character');
  }
  return { body, searchTerms: [] };
}

/** The only code on the write path that interprets a body. */
export function parseBody(room: RoomRow, input: string, attachmentCount: number): StoredBody {
  const storedBody = room.encrypted ? parseCiphertext(input) : parsePlaintext(input);
  if (storedBody.body === '' && attachmentCount === 0) {
    throw new ApiError('invalid_request', 'body: Expected text in a message without attachments');
  }
  return storedBody;
}
