import { type PropsWithChildren, useCallback } from 'react';

import { useAppDispatch } from '../../../app/redux';
import { ModalOpenContext } from '../../../components/ModalOpenContext';
import { recordingEnded } from './voiceRecordingSlice';

/** Ends a voice recording when a sheet or modal in `children` covers the recording bar. */
export function RecordingGuard({ children }: PropsWithChildren) {
  const dispatch = useAppDispatch();
  const endRecording = useCallback(() => void dispatch(recordingEnded('review')), [dispatch]);
  return <ModalOpenContext value={endRecording}>{children}</ModalOpenContext>;
}
