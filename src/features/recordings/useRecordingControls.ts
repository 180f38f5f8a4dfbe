import { getErrorCode } from '../../api/errors';
import { useStartRecordingMutation, useStopRecordingMutation } from '../../api/generated';
import { useMainNavigation } from '../../navigation/types';
import { useRoom } from '../rooms/RoomContext';
import { useToast } from '../toast/useToast';

export function useRecordingControls() {
  const { id: roomId, membership, ownerId, permissions, recordingStartedAt } = useRoom();
  const navigation = useMainNavigation();
  const { showError, showMessage } = useToast();
  const [requestStart, { isLoading: isStarting }] = useStartRecordingMutation();
  const [requestStop, { isLoading: isStopping }] = useStopRecordingMutation();

  function explainStartError(error: unknown) {
    if (getErrorCode(error) !== 'plan_required') {
      showError(error);
    } else if (ownerId === membership.userId) {
      navigation.navigate('Plans', { reason: 'recordings' });
    } else {
      showMessage('The room’s owner needs Premium for recordings.');
    }
  }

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
