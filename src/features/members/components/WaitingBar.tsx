import DoorOpen from 'lucide-react-native/icons/door-open';

import { PromptBar } from '../../../components/PromptBar';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';
import { useHostTasks } from '../useHostTasks';
import { useModeration } from '../useModeration';

/** Lets a host admit a person without leaving the stage or the call. */
export function WaitingBar() {
  const navigation = useMainNavigation();
  const { id: roomId, mode } = useRoom();
  const { waitingMembers, hasMoreWaiting } = useHostTasks();
  const { moderateMember, isLoading } = useModeration();
  const user = waitingMembers[0]?.user;

  // In a walkie room, the bar would move the talk button under the finger that holds it.
  if (!user || mode === 'walkie') {
    return null;
  }
  return waitingMembers.length === 1 ? (
    <PromptBar
      icon={DoorOpen}
      message={`Waiting to join: ${user.displayName}`}
      action={{ label: 'Admit', disabled: isLoading, onPress: () => moderateMember('admit', user) }}
    />
  ) : (
    <PromptBar
      icon={DoorOpen}
      message={`${waitingMembers.length}${hasMoreWaiting ? '+' : ''} people are waiting to join`}
      action={{ label: 'See who', onPress: () => navigation.navigate('HostTools', { roomId }) }}
    />
  );
}
