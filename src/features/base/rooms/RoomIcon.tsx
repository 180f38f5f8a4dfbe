import type { Room } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { getAccentColor } from '../../../theme/colors';
import { ROOM_MODES } from './roomLabels';

export function RoomIcon({ room, size = 46 }: { room: Pick<Room, 'id' | 'mode'>; size?: number }) {
  return (
    <IconTile icon={ROOM_MODES[room.mode].icon} size={size} accentColor={getAccentColor(room.id)} />
  );
}
