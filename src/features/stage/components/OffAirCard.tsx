import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';

import { useAppSelector } from '../../../app/redux';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { formatCount } from '../../../utils/format';
import { selectAudibleRoomId } from '../../live/liveSlice';
import { useRoom } from '../../rooms/RoomContext';

/** Explains a broadcast that has not started, or has ended. */
export function OffAirCard() {
  const { id: roomId, state, listenerCount, permissions } = useRoom();
  const otherCount = listenerCount - (useAppSelector(selectAudibleRoomId) === roomId ? 1 : 0);
  const isEnded = state === 'ended';

  function getSubtitle(): string {
    if (!permissions.includes('controlBroadcast')) {
      return isEnded ? 'Chat and Q&A stay open.' : 'You’ll hear it as soon as the host goes live.';
    }
    if (isEnded) {
      return 'You can go live again at any time.';
    }
    return otherCount > 0
      ? `${formatCount(otherCount, 'person is', 'people are')} waiting. Nobody hears you until you go live.`
      : 'Members get a notification when you go live.';
  }

  return (
    <ListCard>
      <ListRow
        role="status"
        icon={isEnded ? CircleCheck : Clock}
        title={isEnded ? 'The broadcast has ended' : 'Not started yet'}
        subtitle={getSubtitle()}
      />
    </ListCard>
  );
}
