import type { Room } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { getRoomIcon } from './roomIcons';
import { RoomTheme } from './RoomTheme';

export const ROOM_ICON_SIZE = 46;

interface Props {
  room: Pick<Room, 'color' | 'icon' | 'mode'> & Partial<Pick<Room, 'peer'>>;
  size?: number;
}

export function RoomIcon({ room, size = ROOM_ICON_SIZE }: Props) {
  if (room.peer) {
    return <Avatar profile={room.peer} size={size} />;
  }
  return (
    <RoomTheme color={room.color}>
      <IconTile icon={getRoomIcon(room)} size={size} isFilled />
    </RoomTheme>
  );
}
