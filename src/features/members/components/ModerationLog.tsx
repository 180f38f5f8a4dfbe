import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import DoorClosed from 'lucide-react-native/icons/door-closed';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Siren from 'lucide-react-native/icons/siren';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserCog from 'lucide-react-native/icons/user-cog';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { LoggedAction } from '../../../api/generated';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import type { Tone } from '../../../theme/colors';
import { formatAge } from '../../../utils/format';
import { capitalizeText } from '../../../utils/text';
import { useServerTime } from '../../base/connection/useServerTime';
import { useRoom } from '../../base/rooms/RoomContext';
import { describeLogEntry } from '../lib/describeLogEntry';
import { useModerationLogInfiniteQuery } from '../moderationApi';

const ACTION_TILES: Record<LoggedAction, { icon: LucideIcon; tone: Tone }> = {
  mute: { icon: MicOff, tone: 'warning' },
  unmute: { icon: Mic, tone: 'primary' },
  remove: { icon: UserMinus, tone: 'error' },
  ban: { icon: Ban, tone: 'error' },
  unban: { icon: ShieldCheck, tone: 'primary' },
  admit: { icon: UserCheck, tone: 'primary' },
  deny: { icon: DoorClosed, tone: 'neutral' },
  role: { icon: UserCog, tone: 'primary' },
  raise_emergency: { icon: Siren, tone: 'error' },
  clear_emergency: { icon: Siren, tone: 'neutral' },
};

export function ModerationLog() {
  const room = useRoom();
  const query = useModerationLogInfiniteQuery(room.id);
  const nowMs = useServerTime(30_000);

  return (
    <PagedList
      query={query}
      isGrouped
      renderItem={entry => (
        <ListRow
          leading={<IconTile {...ACTION_TILES[entry.action]} />}
          title={describeLogEntry(entry, room.membership.userId)}
          titleLineCount={0}
          subtitle={capitalizeText(formatAge(nowMs - Date.parse(entry.at)))}
        />
      )}
      emptyState={
        <EmptyState
          icon={ScrollText}
          title="Nothing to show yet"
          message="When a host admits, mutes, removes or bans someone, it’s listed here. So is every emergency."
        />
      }
    />
  );
}
