import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import { selectReferencedFiles } from '../fileSelectors';
import { isVideo } from '../lib/attachments';
import { selectIsInCall } from '../liveAudioSelectors';
import { recordingEnded } from '../voice/voiceRecordingSlice';
import {
  getAttachmentId,
  playbackToggled,
  selectTrack,
  trackChanged,
  trackClosed,
} from './attachmentPlaybackSlice';

/** Its message has expired or was deleted, or its draft was sent or discarded. */
function selectIsTrackRemoved(state: RootState): boolean {
  const track = selectTrack(state);
  const id = track && getAttachmentId(track.file);
  return id !== null && !selectReferencedFiles(state).some(file => getAttachmentId(file) === id);
}

function selectIsVideoHidden(state: RootState): boolean {
  const track = selectTrack(state);
  return track !== null && isVideo(track.file) && !selectIsForeground(state);
}

export function addAttachmentPlaybackListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectIsTrackRemoved(state),
    effect: (_action, { dispatch }) => void dispatch(trackClosed()),
  });

  // Playback resumes by itself after a turn, but these can last too long for that.
  for (const selectCause of [
    selectIsInCall,
    selectIsVideoHidden,
    (state: RootState) => state.mediaSession.isInterrupted,
  ]) {
    startListening({
      predicate: matchChange(selectCause),
      effect: (_action, { dispatch }) => void dispatch(trackChanged({ isPlaying: false })),
    });
  }

  startListening({
    actionCreator: playbackToggled,
    effect: (_action, { dispatch }) => void dispatch(recordingEnded('review')),
  });
}
