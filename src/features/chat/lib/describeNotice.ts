import type { RoomNotice } from '../../../api/generated';
import { REPLAY_TEXTS } from '../../base/rooms/replayOptions';
import { getMessageExpiryOption } from '../../rooms/lib/messageExpiry';

/** The app writes the sentence, so that the server cannot put words into an encrypted room. */
export function describeNotice(notice: RoomNotice, authorName: string): string {
  switch (notice.kind) {
    case 'replay': {
      const { label, description } = REPLAY_TEXTS[notice.replayMinutes];
      return notice.replayMinutes === 0
        ? `${authorName} turned Replay off. Earlier turns were deleted.`
        : `${authorName} set Replay to ${label}. ${description}`;
    }
    case 'messageExpiry':
      return notice.messageTtlSec === null
        ? `${authorName} turned disappearing messages off.`
        : `${authorName} set new messages to disappear after ${getMessageExpiryOption(notice.messageTtlSec).label}.`;
  }
}
