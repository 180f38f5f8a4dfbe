import Compass from 'lucide-react-native/icons/compass';
import EyeOff from 'lucide-react-native/icons/eye-off';
import History from 'lucide-react-native/icons/history';
import Siren from 'lucide-react-native/icons/siren';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';

import type { Room } from '../../../api/generated';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { AI_DISCLOSURE } from '../../assistant/aiDisclosure';
import { REPLAY_TEXTS } from '../../base/rooms/replayOptions';
import { useRoom } from '../../base/rooms/RoomContext';
import { getMessageExpiryOption } from '../lib/messageExpiry';

function describeEmergencies({ allowsEmergencies, hidden }: Room): string {
  if (allowsEmergencies) {
    return 'It alerts this room’s members, not emergency services.';
  }
  return hidden ? 'A host turned it off.' : 'It’s always off in public rooms.';
}

function describeJoinRules({ hidden, hasPassword, waitingRoom }: Room): string {
  return [
    hidden ? 'Join by invite only.' : 'Anyone can find it in Discover.',
    hasPassword && 'Needs a password.',
    waitingRoom && 'A host admits each person.',
  ]
    .filter(Boolean)
    .join(' ');
}

function describeReplay({ replayMinutes, limits, usesAi }: Room): string {
  return [
    REPLAY_TEXTS[replayMinutes].description,
    replayMinutes > 0 && usesAi && 'Transcripts are kept for the same time.',
    replayMinutes > limits.maxReplayMinutes &&
      `On the host’s current plan, new turns last ${limits.maxReplayMinutes} minutes.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** Tells members who can enter the room and what it keeps. */
export function RoomDetails() {
  const room = useRoom();

  return (
    <ListCard>
      {room.peer ? (
        <ListRow
          icon={EyeOff}
          title="Direct talk"
          subtitle="Nobody else can join. It isn’t end-to-end encrypted."
        />
      ) : (
        <ListRow
          icon={room.hidden ? EyeOff : Compass}
          title={room.hidden ? 'Hidden room' : 'Public room'}
          subtitle={describeJoinRules(room)}
        />
      )}
      {room.mode === 'walkie' && (
        <ListRow
          icon={History}
          title={room.replayMinutes > 0 ? 'Replay is on' : 'Replay is off'}
          subtitle={describeReplay(room)}
        />
      )}
      {room.mode === 'walkie' && !room.peer && (
        <ListRow
          icon={Siren}
          title={room.allowsEmergencies ? 'SOS is on' : 'SOS is off'}
          subtitle={describeEmergencies(room)}
        />
      )}
      {room.messageTtlSec !== null && (
        <ListRow
          icon={Timer}
          title="Messages disappear"
          subtitle={`${getMessageExpiryOption(room.messageTtlSec).label} after they’re sent.`}
        />
      )}
      {room.usesAi && (
        <ListRow icon={Sparkles} title="AI features are on" subtitle={AI_DISCLOSURE} />
      )}
    </ListCard>
  );
}
