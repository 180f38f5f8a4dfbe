import Hourglass from 'lucide-react-native/icons/hourglass';

import { type Profile, useOpenDirectRoomMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';

export function AwaitingPeerNotice({ peer }: { peer: Profile }) {
  const roomId = useRoom().id;
  const navigation = useMainNavigation();
  const { showError, showMessage } = useToast();
  const [openDirectRoom, { isLoading }] = useOpenDirectRoomMutation();

  function repeatRequest() {
    openDirectRoom({ peerId: peer.id })
      .unwrap()
      .then(() => showMessage('Request sent'), showError);
  }

  return (
    <EmptyState
      icon={Hourglass}
      title={`Waiting for ${peer.displayName}`}
      message="Nothing plays on their phone until they accept. They only need to do it once."
    >
      <Button
        label="Leave a message"
        onPress={() => navigation.navigate('Room', { roomId, screen: 'Chat' })}
      />
      <Button label="Ask again" variant="text" isLoading={isLoading} onPress={repeatRequest} />
    </EmptyState>
  );
}
