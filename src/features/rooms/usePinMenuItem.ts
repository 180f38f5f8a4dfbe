import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';

import { useAppDispatch, useAppSelector } from '../../app/redux';
import type { MenuItem } from '../../components/MenuSheet';
import { roomPinToggled, selectIsRoomPinned } from '../base/rooms/roomsSlice';

export function usePinMenuItem(roomId: string): MenuItem {
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(state => selectIsRoomPinned(state, roomId));
  return {
    ...(isPinned ? { title: 'Unpin room', icon: PinOff } : { title: 'Pin room', icon: Pin }),
    onPress: () => dispatch(roomPinToggled(roomId)),
  };
}
