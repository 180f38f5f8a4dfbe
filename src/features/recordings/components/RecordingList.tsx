import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { RecordingListItem } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { PagedList } from '../../../components/PagedList';
import { useMainNavigation } from '../../../navigation/types';
import { formatTime } from '../../../utils/format';
import { formatDay } from '../../chat/lib/chatLabels';
import { OfflineBanner } from '../../connection/OfflineBanner';
import { useServerTime } from '../../connection/useServerTime';
import { useRoom } from '../../rooms/RoomContext';
import { formatLength } from '../lib/recordingLabels';
import { useRecordingsInfiniteQuery } from '../recordingsApi';
import { useRecordingControls } from '../useRecordingControls';

const STATE_APPEARANCES = {
  recording: { icon: CircleDot, tone: 'error', label: 'Recording now' },
  processing: { icon: Hourglass, tone: 'warning', label: 'Processing' },
  ready: { icon: AudioLines, tone: 'primary', label: undefined },
  failed: { icon: TriangleAlert, tone: 'error', label: 'Couldn’t be processed' },
} as const;

function RecordingRow({ recording, nowMs }: { recording: RecordingListItem; nowMs: number }) {
  const navigation = useMainNavigation();
  const { id: recordingId, roomId, state, createdAt, durationSec } = recording;
  const { icon, tone, label } = STATE_APPEARANCES[state];

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={44} shape="circle" />}
      title={`${formatDay(createdAt, nowMs)}, ${formatTime(createdAt)}`}
      subtitle={[label, state !== 'recording' && formatLength(durationSec)]
        .filter(Boolean)
        .join(' · ')}
      subtitleColor={label ? tone : undefined}
      onPress={() => navigation.navigate('Recording', { roomId, recordingId })}
    />
  );
}

export function RecordingList() {
  const room = useRoom();
  const query = useRecordingsInfiniteQuery(room.id);
  const nowMs = useServerTime(60_000);
  const { canRecord, isRecording, isBusy, startRecording } = useRecordingControls();
  const hasRecordings = Boolean(query.currentData?.pages[0]?.items.length);

  const startButton = canRecord && !isRecording && (
    <Button label="Start recording" icon={CircleDot} isLoading={isBusy} onPress={startRecording} />
  );
  const emptyState = room.encrypted ? (
    <EmptyState
      icon={Lock}
      title="This room can’t be recorded"
      message="End-to-end encrypted rooms have no recordings, transcripts or summaries."
    />
  ) : (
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
