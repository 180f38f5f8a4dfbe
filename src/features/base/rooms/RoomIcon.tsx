import type { Room } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { IconTile } from '../../../components/IconTile';
import { getRoomIcon } from './roomIcons';
import { RoomTheme } from './RoomTheme';

interface Props {
  room: Pick<Room, 'color' | 'icon' | 'mode'> & Partial<Pick<Room, 'peer'>>;
  size?: number;
}

export function RoomIcon({ room, size = 46 }: Props) {
  if (room.peer) {
    return <Avatar profile={room.peer} size={size} />;
  }
  return (
    <RoomTheme color={room.color}>
      <IconTile icon={getRoomIcon(room)} size={size} isFilled />
    </RoomTheme>
  );
}
