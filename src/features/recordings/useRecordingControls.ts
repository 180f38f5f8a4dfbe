import { useStartRecordingMutation, useStopRecordingMutation } from '../../api/generated';
import { usePlanErrorHandler } from '../billing/usePlanErrorHandler';
import { useRoom } from '../rooms/RoomContext';
import { useToast } from '../toast/useToast';

export function useRecordingControls() {
  const { id: roomId, permissions, recordingStartedAt } = useRoom();
  const { showError, showMessage } = useToast();
  const [requestStart, { isLoading: isStarting }] = useStartRecordingMutation();
  const [requestStop, { isLoading: isStopping }] = useStopRecordingMutation();
  const explainStartError = usePlanErrorHandler(
    'recordings',
    'The room’s owner needs Premium for recordings.',
  );

  return {
    canRecord: permissions.includes('record'),
    isRecording: Boolean(recordingStartedAt),
    isBusy: isStarting || isStopping,
    startRecording: () => requestStart({ roomId }).unwrap().catch(explainStartError),
    stopRecording: () =>
      requestStop({ roomId })
        .unwrap()
        .then(() => showMessage('Saved to Recordings'), showError),
  };
}
