import Maximize from 'lucide-react-native/icons/maximize-2';

import { IconButton } from '../../../components/IconButton';
import { useMainNavigation } from '../../../navigation/types';
import { useRoom } from '../../base/rooms/RoomContext';

export function FullScreenButton() {
  const navigation = useMainNavigation();
  const { id: roomId } = useRoom();
  return (
    <IconButton
      icon={Maximize}
      label="Full screen"
      variant="plain"
      onPress={() => navigation.navigate('PodiumFullScreen', { roomId })}
    />
  );
}
