import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { RecordingListItem } from '../../../api/generated';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { useMainNavigation } from '../../../navigation/types';
import { formatDay, formatTime } from '../../../utils/format';
import { formatLength } from '../lib/recordingLabels';

const STATE_APPEARANCES = {
  recording: { icon: CircleDot, tone: 'error', label: 'Recording now' },
  processing: { icon: Hourglass, tone: 'warning', label: 'Processing' },
  ready: { icon: AudioLines, tone: 'primary', label: undefined },
  failed: { icon: TriangleAlert, tone: 'error', label: 'Couldn’t be processed' },
} as const;

interface Props {
  recording: RecordingListItem;
  nowMs: number;
  /** Names the row outside the list of recordings. The date then moves to the subtitle. */
  title?: string;
}

export function RecordingRow({ recording, nowMs, title }: Props) {
  const navigation = useMainNavigation();
  const { id: recordingId, roomId, state, createdAt, durationSec } = recording;
  const { icon, tone, label } = STATE_APPEARANCES[state];
  const date = `${formatDay(createdAt, nowMs)}, ${formatTime(createdAt)}`;

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={title ?? date}
      subtitle={[label ?? (title && date), state !== 'recording' && formatLength(durationSec)]
        .filter(Boolean)
        .join(' · ')}
      subtitleColor={label ? tone : undefined}
      onPress={() => navigation.navigate('Recording', { roomId, recordingId })}
    />
  );
}
