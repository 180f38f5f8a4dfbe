import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { useRoom } from '../../base/rooms/RoomContext';
import { useToast } from '../../base/toast/useToast';
import { selectPinnedMessages } from '../chatSelectors';
import { toggleMessagePin } from '../messageThunks';
import { MessageResultList } from './MessageResultList';

export function PinnedMessageList() {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const room = useRoom();
  const pins = useAppSelector(state => selectPinnedMessages(state, room.id));
  const canPinMessage = room.permissions.includes('pinMessage');

  return (
    <MessageResultList
      messages={pins}
      placeholder={
        <EmptyState
          icon={Pin}
          title="Nothing is pinned"
          message={
            canPinMessage ? 'Touch and hold a message to pin it.' : 'Hosts pin messages here.'
          }
        />
      }
      renderAction={message =>
        canPinMessage && (
          <IconButton
            icon={PinOff}
            label="Unpin"
            variant="secondary"
            onPress={() => dispatch(toggleMessagePin(message)).catch(showError)}
          />
        )
      }
    />
  );
}
