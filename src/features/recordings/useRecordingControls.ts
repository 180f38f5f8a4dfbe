import { useStartRecordingMutation, useStopRecordingMutation } from '../../api/generated';
import { useRoom } from '../base/rooms/RoomContext';
import { useToast } from '../base/toast/useToast';
import { usePlanErrorHandler } from '../billing/usePlanErrorHandler';

export function useRecordingControls() {
  const { id: roomId, permissions, recordingStartedAt } = useRoom();
  const { showError, showMessage } = useToast();
  const [requestStart, { isLoading: isStarting }] = useStartRecordingMutation();
  const [requestStop, { isLoading: isStopping }] = useStopRecordingMutation();
  const handleStartError = usePlanErrorHandler(
    'recordings',
    'The room’s host needs Premium for recordings.',
  );

  return {
    canRecord: permissions.includes('record'),
    isRecording: Boolean(recordingStartedAt),
    isBusy: isStarting || isStopping,
    startRecording: () => requestStart({ roomId }).unwrap().catch(handleStartError),
    stopRecording: () =>
      requestStop({ roomId })
        .unwrap()
        .then(() => showMessage('Saved to Recordings'), showError),
  };
}
