import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useDeleteRoomMutation, useLeaveRoomMutation } from '../../../api/generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';

/** The owner transfers or deletes the room; everyone else leaves it. */
export function RoomExitActions() {
  const { id: roomId, name, hidden, memberCount, permissions } = useRoom();
  const navigation = useMainNavigation();
  const { showError } = useToast();
  const [leaveRoom] = useLeaveRoomMutation();
  const [deleteRoom] = useDeleteRoomMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const exit = permissions.includes('deleteRoom')
    ? {
        icon: Trash,
        verb: 'Delete',
        message:
          'Its messages, files and recordings are deleted for everyone. This can’t be undone.',
        sendRequest: deleteRoom,
      }
    : {
        icon: LogOut,
        verb: 'Leave',
        message: hidden
          ? 'You’ll need an invite to come back.'
          : 'You can find it again in Discover.',
        sendRequest: leaveRoom,
      };

  function exitRoom() {
    exit
      .sendRequest({ roomId })
      .unwrap()
      .then(() => navigation.popToTop(), showError);
  }

  return (
    <>
      <ListCard>
        {permissions.includes('transferOwnership') && memberCount > 1 && (
          <ListRow
            icon={Crown}
            title="Transfer ownership"
            subtitle="Do this first if you want to leave"
            onPress={() => navigation.navigate('TransferRoom', { roomId })}
          />
        )}
        <ListRow
          icon={exit.icon}
          title={`${exit.verb} room`}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`${exit.verb} “${name}”?`}
        message={exit.message}
        confirmLabel={exit.verb}
        onConfirm={exitRoom}
      />
    </>
  );
}
