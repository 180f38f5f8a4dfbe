import { clamp } from 'react-native-reanimated';

import { type RootState, useAppDispatch, useAppSelector } from '../../../app/redux';
import type { Attachment } from '../../base/files/toStoredFile';
import { selectHasLiveAudio } from '../liveAudioSelectors';
import {
  getAttachmentId,
  playbackToggled,
  seekRequested,
  selectTrack,
  type Track,
} from './attachmentPlaybackSlice';

const FAILURE_NOTICES: Partial<Record<Track['status'], string>> = {
  downloadFailed: 'Couldn’t download',
  unplayable: 'This phone can’t play it',
};

function selectTrackOf(state: RootState, file: Attachment): Track | undefined {
  const track = selectTrack(state);
  return track && getAttachmentId(track.file) === getAttachmentId(file) ? track : undefined;
}

/** The state and commands of one attachment's controls. `PlaybackOutlet` does the playing. */
export function useAttachmentPlayback(file: Attachment) {
  const dispatch = useAppDispatch();
  const track = useAppSelector(state => selectTrackOf(state, file));
  const isPlaying = track?.isPlaying ?? false;
  const isSuspended = useAppSelector(state => isPlaying && selectHasLiveAudio(state));
  const durationSec = file.role ? file.role.durationMs / 1000 : (track?.durationSec ?? 0);

  return {
    file,
    isPlaying,
    isLoading: isPlaying && track?.status === 'loading',
    hasDownloadFailed: track?.status === 'downloadFailed',
    isUnplayable: track?.status === 'unplayable',
    positionSec: Math.min(track?.positionSec ?? 0, durationSec),
    durationSec,
    /** Why nothing plays, in the user's words. */
    notice: isSuspended ? 'Paused for live talk' : track && FAILURE_NOTICES[track.status],
    togglePlaying: () => void dispatch(playbackToggled(file)),
    seekTo: (targetSec: number) =>
      void dispatch(seekRequested({ file, positionSec: clamp(targetSec, 0, durationSec) })),
  };
}

export type AttachmentPlayback = ReturnType<typeof useAttachmentPlayback>;
