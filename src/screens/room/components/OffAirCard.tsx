import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Clock from 'lucide-react-native/icons/clock';

import { listItems } from '../../../api/pagination';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SwitchRow } from '../../../components/SwitchRow';
import { useServerTime } from '../../../features/base/connection/useServerTime';
import { selectAudibleRoomId } from '../../../features/base/mediaSession/mediaSessionSlice';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { EventRow } from '../../../features/engage/events/components/EventRow';
import { useEventsInfiniteQuery } from '../../../features/engage/events/eventsApi';
import { recordOnStartSwitched } from '../../../features/podium/podiumSlice';
import { RecordingRow } from '../../../features/recordings/components/RecordingRow';
import { useRecordingsInfiniteQuery } from '../../../features/recordings/recordingsApi';
import { formatCount } from '../../../utils/format';

function StatusRow({ isListening }: { isListening: boolean }) {
  const { state, listenerCount, permissions } = useRoom();
  const isEnded = state === 'ended';

  function getSubtitle(): string {
    if (!permissions.includes('controlBroadcast')) {
      if (isEnded) {
        return 'Chat and Q&A stay open.';
      }
      return isListening
        ? 'You’ll hear it as soon as the host goes live.'
        : 'Listen here to hear it from the start.';
    }
    if (isEnded) {
      return 'You can go live again at any time.';
    }
    return listenerCount > 0
      ? `${formatCount(listenerCount, 'person is', 'people are')} waiting. Nobody hears you until you go live.`
      : 'Members get a notification when you go live.';
  }

  return (
    <ListRow
      role="status"
      icon={isEnded ? CircleCheck : Clock}
      title={isEnded ? 'The broadcast has ended' : 'Not started yet'}
      subtitle={getSubtitle()}
    />
  );
}

function RecordOnStartRow() {
  const dispatch = useAppDispatch();
  return (
    <SwitchRow
      icon={CircleDot}
      title="Record when live"
      value={useAppSelector(state => state.podium.recordsOnStart)}
      onChange={isOn => dispatch(recordOnStartSwitched(isOn))}
    />
  );
}

/** Explains a broadcast that is not live, with its latest recording and its next event. */
export function OffAirCard({ defersRequests: skip }: { defersRequests?: boolean }) {
  const { id: roomId, limits, permissions, recordingStartedAt } = useRoom();
  const isListening = useAppSelector(selectAudibleRoomId) === roomId;
  const nowMs = useServerTime(30_000);
  const recordingsQuery = useRecordingsInfiniteQuery(roomId, { skip });
  const eventsQuery = useEventsInfiniteQuery({ roomId, period: 'upcoming' }, { skip });
  const [latestRecording] = listItems(recordingsQuery.currentData);
  const nextEvent = listItems(eventsQuery.currentData).find(
    event => Date.parse(event.startsAt) > nowMs,
  );
  const canRecord = isListening && limits.recordings && permissions.includes('record');

  return (
    <ListCard>
      <StatusRow isListening={isListening} />
      {latestRecording && (
        <RecordingRow title="Latest recording" recording={latestRecording} nowMs={nowMs} />
      )}
      {nextEvent && <EventRow event={nextEvent} nowMs={nowMs} />}
      {canRecord && !recordingStartedAt && <RecordOnStartRow />}
    </ListCard>
  );
}
