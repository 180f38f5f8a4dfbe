import CircleDot from 'lucide-react-native/icons/circle-dot';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator } from 'react-native';

import type { Recording } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useTheme } from '../../../theme/theme';
import { useRecordingRetry } from '../useRecordingRetry';

/** Explains why a recording cannot be played yet. */
export function MissingAudio({ recording }: { recording: Recording }) {
  const { colors } = useTheme();
  const retryRecording = useRecordingRetry(recording);

  switch (recording.state) {
    case 'recording':
      return (
        <EmptyState
          icon={CircleDot}
          tone="error"
          title="Recording now"
          message="You can play it here once the recording has stopped."
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title="Couldn’t process this recording"
          message={`What was captured is kept, so ${retryRecording ? 'you' : 'a host'} can try again.`}
        >
          {retryRecording && <Button label="Try again" onPress={retryRecording} />}
        </EmptyState>
      );
    default:
      return (
        <EmptyState
          icon={Hourglass}
          title="Processing"
          message="The audio is being prepared. You can leave and come back."
        >
          <ActivityIndicator aria-label="Processing" color={colors.primary} />
        </EmptyState>
      );
  }
}
