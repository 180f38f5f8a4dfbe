import { type Recording, useRetryRecordingMutation } from '../../api/generated';
import { useRoom } from '../base/rooms/RoomContext';
import { useToast } from '../base/toast/useToast';

/** Returns a function that processes `recording` again, if the user may do that. */
export function useRecordingRetry({
  id: recordingId,
  roomId,
}: Recording): (() => void) | undefined {
  const { permissions } = useRoom();
  const { showError } = useToast();
  const [retryRecording] = useRetryRecordingMutation();

  return permissions.includes('record')
    ? () => void retryRecording({ roomId, recordingId }).unwrap().catch(showError)
    : undefined;
}
