import Users from 'lucide-react-native/icons/users';

import type { CallParticipant } from '../../../api/generated';
import { MenuSheet } from '../../../components/MenuSheet';
import { useRealtimeRequest } from '../../base/connection/useRealtimeRequest';
import { useRoom } from '../../base/rooms/RoomContext';
import { PersonActions } from '../../direct/components/PersonActions';

interface Props {
  speaker: CallParticipant;
  onClose: () => void;
}

/** Mounted outside the speaker list, which a rotation, a poll or a presentation replaces. */
export function SpeakerMenu({ speaker, onClose }: Props) {
  const { id: roomId, permissions } = useRoom();
  const sendRequest = useRealtimeRequest();

  return (
    <MenuSheet
      isOpen
      onClose={onClose}
      title={speaker.displayName}
      renderHeader={selectAction => (
        <PersonActions user={speaker} role={speaker.role} selectAction={selectAction} />
      )}
      items={[
        permissions.includes('controlBroadcast') &&
          (speaker.role === 'presenter' || speaker.role === 'guest') && {
            title: 'Return to audience',
            icon: Users,
            onPress: () => sendRequest({ type: 'stage.leave', roomId, targetId: speaker.id }),
          },
      ]}
    />
  );
}
