import type { MessageRow } from '../../db/tables/messages.js';
import type { RoomRow } from '../../db/tables/rooms.js';
import { ApiError } from '../../errors.js';
import { extractIndexTerms, getSearchableText } from '../../lib/textMatching.js';
import type { MediaFile } from '../../schemas/files.js';
import { INPUT_LIMITS } from '../../schemas/limits.js';
import { createTextSchema } from '../../schemas/text.js';

type StoredBody = Pick<MessageRow, 'body' | 'searchTerms'>;

const plaintextSchema = createTextSchema(0, INPUT_LIMITS.messageMaxLength);

function parsePlaintext(input: string, attachments: MediaFile[]): StoredBody {
  const { success, data: body } = plaintextSchema.safeParse(input);
  if (!success) {
    throw new ApiError(
      'message_too_long',
      `body exceeds ${INPUT_LIMITS.messageMaxLength} characters`,
    );
  }
  return { body, searchTerms: extractIndexTerms(getSearchableText({ body, attachments })) };
}

/** Ciphertext is stored unchanged. Only the frame size limits it. */
function parseCiphertext(body: string): StoredBody {
  if (body.includes('\0')) {
    throw new ApiError('invalid_request', 'body: Expected no NUL character');
  }
  return { body, searchTerms: [] };
}

/** The only code on the write path that interprets a body. */
export function parseBody(
  room: Pick<RoomRow, 'encrypted'>,
  input: string,
  attachments: MediaFile[],
): StoredBody {
  const storedBody = room.encrypted ? parseCiphertext(input) : parsePlaintext(input, attachments);
  if (storedBody.body === '' && attachments.length === 0) {
    throw new ApiError('invalid_request', 'body: Expected text in a message without attachments');
  }
  return storedBody;
}
