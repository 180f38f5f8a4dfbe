import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleDot from 'lucide-react-native/icons/circle-dot';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { OfflineBanner } from '../../base/connection/OfflineBanner';
import { useServerTime } from '../../base/connection/useServerTime';
import { useRoom } from '../../base/rooms/RoomContext';
import { useRecordingsInfiniteQuery } from '../recordingsApi';
import { useRecordingControls } from '../useRecordingControls';
import { RecordingRow } from './RecordingRow';

export function RecordingList() {
  const room = useRoom();
  const query = useRecordingsInfiniteQuery(room.id);
  const nowMs = useServerTime(60_000);
  const { canRecord, isRecording, isBusy, startRecording } = useRecordingControls();
  const hasRecordings = Boolean(query.currentData?.pages[0]?.items.length);

  const startButton = canRecord && !isRecording && (
    <Button label="Start recording" icon={CircleDot} isLoading={isBusy} onPress={startRecording} />
  );
  const emptyState = (
    <EmptyState
      icon={AudioLines}
      title="No recordings yet"
      message={
        canRecord
          ? 'Record the room for people who missed it. Everyone sees when you do.'
          : 'When a host records this room, you can play it here.'
      }
    >
      {startButton}
    </EmptyState>
  );

  return (
    <PagedList
      query={query}
      isGrouped
      renderItem={recording => <RecordingRow recording={recording} nowMs={nowMs} />}
      header={
        <>
          <OfflineBanner />
          {hasRecordings && startButton}
        </>
      }
      emptyState={emptyState}
    />
  );
}
