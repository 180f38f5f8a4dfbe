import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { type Recording, useDeleteRecordingMutation } from '../../../api/generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';

/** Renders nothing for a user who cannot delete `recording`. */
export function DeleteRecordingButton({ recording }: { recording: Recording }) {
  const { id: roomId, name, permissions } = useRoom();
  const navigation = useMainNavigation();
  const { showError, showMessage } = useToast();
  const [deleteRecording, { isLoading }] = useDeleteRecordingMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDeletion() {
    deleteRecording({ roomId, recordingId: recording.id })
      .unwrap()
      .then(() => {
        showMessage('Recording deleted');
        if (navigation.isFocused()) {
          navigation.goBack();
        }
      }, showError);
  }

  if (!permissions.includes('record') || recording.state === 'recording') {
    return null;
  }
  return (
    <>
      <ListCard>
        <ListRow
          icon={Trash}
          title="Delete recording"
          isDestructive
          disabled={isLoading}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Delete this recording of “${name}”?`}
        message="Its audio, transcript and link are deleted for everyone. This can’t be undone."
        confirmLabel="Delete"
        onConfirm={confirmDeletion}
      />
    </>
  );
}
