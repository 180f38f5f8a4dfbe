import type { Room } from '../../../api/generated';
import { findMentionRanges } from '../../chat/lib/mentions';

/** Returns the user's words for why `text` cannot be sent in `room`, or null. */
export function validateAssistantUse(text: string, room: Room): string | null {
  return room.encrypted && findMentionRanges(text.replace(/＠/g, '@'), ['assistant']).length > 0
    ? 'The assistant can’t read this room, because it’s end-to-end encrypted. Remove @assistant to send.'
    : null;
}
