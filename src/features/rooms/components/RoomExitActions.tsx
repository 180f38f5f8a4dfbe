import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { type Room, useDeleteRoomMutation, useLeaveRoomMutation } from '../../../api/generated';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';

function describeLeaving({ hidden, peer }: Room): string {
  if (peer) {
    return `${peer.displayName} can’t reach you directly until you accept again.`;
  }
  return hidden ? 'You’ll need an invite to come back.' : 'You can find it again in Discover.';
}

/** The owner transfers or deletes the room; everyone else leaves it. */
export function RoomExitActions() {
  const room = useRoom();
  const { id: roomId, name, memberCount, peer, permissions } = room;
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
        message: describeLeaving(room),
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
          title={peer ? 'Leave direct talk' : `${exit.verb} room`}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={peer ? 'Leave direct talk?' : `${exit.verb} “${name}”?`}
        message={exit.message}
        confirmLabel={exit.verb}
        onConfirm={exitRoom}
      />
    </>
  );
}
