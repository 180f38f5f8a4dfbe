import { getErrorMessage } from '../../../api/errorMessages';
import { getErrorCode } from '../../../api/errors';
import type { SheetProps } from '../../../components/Sheet';
import { ReportFormSheet } from './ReportFormSheet';

function describeError(error: unknown): string {
  return getErrorCode(error) === 'room_not_found'
    ? 'This room is no longer in Discover.'
    : getErrorMessage(error);
}

/** For a public room. The user need not be a member. */
export function ReportRoomSheet(props: SheetProps & { roomId: string }) {
  return (
    <ReportFormSheet
      {...props}
      title="Report this room"
      message="It goes to the Squelch team. The room’s hosts won’t see it."
      placeholder="What’s wrong with it?"
      describeError={describeError}
    />
  );
}
