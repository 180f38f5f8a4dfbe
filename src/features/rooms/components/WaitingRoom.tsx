import Hourglass from 'lucide-react-native/icons/hourglass';

import { type Room, useLeaveRoomMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useMainNavigation } from '../../../navigation/types';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { useToast } from '../../base/toast/useToast';

export function WaitingRoom({ room }: { room: Room }) {
  const navigation = useMainNavigation();
  const { showError } = useToast();
  const [leaveRoom, { isLoading }] = useLeaveRoomMutation();

  function cancelRequest() {
    leaveRoom({ roomId: room.id })
      .unwrap()
      .then(() => navigation.popToTop(), showError);
  }

  return (
    <>
      <OfflineBanner message="You’re offline. You keep your place in line." />
      <EmptyState
        icon={Hourglass}
        title="Waiting for host"
        message="You’ll go straight in when a host admits you. Going back keeps your place."
      >
        <Button
          label="Cancel request"
          variant="secondary"
          isLoading={isLoading}
          onPress={cancelRequest}
        />
      </EmptyState>
    </>
  );
}
