import type { LucideIcon } from 'lucide-react-native';
import Presentation from 'lucide-react-native/icons/presentation';
import Radio from 'lucide-react-native/icons/radio';
import Video from 'lucide-react-native/icons/video';

import type { Role, Room, RoomMode } from '../../../api/generated';
import { formatCount } from '../../../utils/format';
import { isAwaitingPeer } from './isAwaitingPeer';

export const ROOM_MODES: Record<RoomMode, { label: string; tabLabel: string; icon: LucideIcon }> = {
  walkie: { label: 'Walkie', tabLabel: 'Talk', icon: Radio },
  podium: { label: 'Broadcast', tabLabel: 'Stage', icon: Presentation },
  conference: { label: 'Conference', tabLabel: 'Call', icon: Video },
};

export const ROLE_LABELS: Record<Role, string> = {
  host: 'Host',
  cohost: 'Co-host',
  presenter: 'Presenter',
  guest: 'Guest',
  member: 'Member',
  listener: 'Listener',
};

/** A `RoomPreview` has no `peer`. */
type LabelFields = Pick<Room, 'mode' | 'state' | 'listenerCount' | 'memberCount'> &
  Partial<Pick<Room, 'peer'>>;

export function describeRoomType(room: LabelFields): string {
  return room.peer ? 'Direct' : ROOM_MODES[room.mode].label;
}

/** Returns "6 listening" or "6 in the call" for a live room, and "6 members" otherwise. */
export function describeAttendance(room: LabelFields): string {
  if (isAwaitingPeer(room)) {
    return 'Not accepted yet';
  }
  if (room.state !== 'live') {
    return room.peer ? 'Just you two' : formatCount(room.memberCount, 'member');
  }
  const activity = room.mode === 'conference' ? 'in the call' : 'listening';
  return formatCount(room.listenerCount, activity, activity);
}
