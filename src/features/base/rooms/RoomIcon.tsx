import type { Room } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { RoomTheme } from './RoomTheme';
import { RoomTile } from './RoomTile';

export const ROOM_ICON_SIZE = 46;

interface Props {
  room: Pick<Room, 'color' | 'icon' | 'mode' | 'name'> & Partial<Pick<Room, 'peer'>>;
  size?: number;
}

export function RoomIcon({ room, size = ROOM_ICON_SIZE }: Props) {
  if (room.peer) {
    return <Avatar profile={room.peer} size={size} />;
  }
  return (
    <RoomTheme color={room.color}>
      <RoomTile room={room} size={size} isFilled />
    </RoomTheme>
  );
}
