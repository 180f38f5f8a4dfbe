import type { Room } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { getRoomIcon } from './roomIcons';
import { RoomTheme } from './RoomTheme';

interface Props {
  room: Pick<Room, 'color' | 'icon' | 'mode'>;
  size?: number;
}

export function RoomIcon({ room, size = 46 }: Props) {
  return (
    <RoomTheme color={room.color}>
      <IconTile icon={getRoomIcon(room)} size={size} isFilled />
    </RoomTheme>
  );
}
