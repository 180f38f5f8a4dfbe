import BellRing from 'lucide-react-native/icons/bell-ring';

import { useAppDispatch } from '../../../app/redux';
import { IconButton } from '../../../components/IconButton';
import { useRoom } from '../../base/rooms/RoomContext';
import { sendAlert } from '../directThunks';

/** Shown in a direct room only. */
export function AlertButton() {
  const dispatch = useAppDispatch();
  const { peer } = useRoom();
  return (
    peer && (
      <IconButton
        icon={BellRing}
        label={`Alert ${peer.displayName}`}
        onPress={() => dispatch(sendAlert(peer))}
      />
    )
  );
}
