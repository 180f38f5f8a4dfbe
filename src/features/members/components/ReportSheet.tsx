import type { Profile } from '../../../api/generated';
import type { SheetProps } from '../../../components/Sheet';
import { useRoom } from '../../base/rooms/RoomContext';
import { ReportFormSheet } from './ReportFormSheet';

type ReportSubject = { user: Profile } | { messageId: string } | { questionId: string };

interface Props extends SheetProps {
  subject: ReportSubject;
}

function describeSubject(subject: ReportSubject): string {
  if ('user' in subject) {
    return subject.user.displayName;
  }
  return 'messageId' in subject ? 'this message' : 'this question';
}

/** Keeps its draft while it is mounted. Give it a `key` if one instance serves several subjects. */
export function ReportSheet({ subject, ...props }: Props) {
  const room = useRoom();
  const recipients = room.peer ? 'the Squelch team' : 'the room’s hosts and the Squelch team';

  return (
    <ReportFormSheet
      {...props}
      title={`Report ${describeSubject(subject)}`}
      message={`It goes to ${recipients}. The person you report won’t see it.`}
      roomId={room.id}
      subject={'user' in subject ? { targetId: subject.user.id } : subject}
      placeholder={
        room.encrypted
          ? 'This room is encrypted, so we see only what you write here.'
          : 'What happened?'
      }
    />
  );
}
