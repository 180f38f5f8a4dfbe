import MicOff from 'lucide-react-native/icons/mic-off';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Recording } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListSkeleton } from '../../../components/Skeleton';
import { useAiNotice } from '../../assistant/useAiNotice';
import { useRecordingRetry } from '../useRecordingRetry';

/** Explains why a recording has no summary, chapters or transcript. */
export function MissingText({ recording, textName }: { recording: Recording; textName: string }) {
  const retryRecording = useRecordingRetry(recording);
  const failureMessage = `The AI service failed, but the audio is safe.${retryRecording ? '' : ' A host can try again.'}`;
  const notice = useAiNotice(recording.aiState, failureMessage, retryRecording);

  if (recording.aiState === 'pending' || recording.aiState === 'delayed') {
    const progress =
      recording.aiState === 'pending'
        ? `Writing the ${textName}.`
        : `The AI service is busy, so the ${textName} will come later.`;
    return (
      <>
        <Banner icon={Sparkles} message={`${progress} You can listen meanwhile.`} />
        <ListSkeleton rowCount={3} />
      </>
    );
  }
  if (!notice) {
    return (
      <EmptyState
        icon={MicOff}
        title={`No ${textName}`}
        message="No speech was found in this recording."
      />
    );
  }
  return (
    <EmptyState icon={Sparkles} tone="warning" title={`No ${textName}`} message={notice.message}>
      {notice.action && <Button {...notice.action} variant="tonal" />}
    </EmptyState>
  );
}
