import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Attachment } from '../../base/files/toStoredFile';
import { recordingStarted } from '../voice/voiceRecordingSlice';

const VOICE_RATES = [1, 1.5, 2];

export interface Track {
  file: Attachment;
  status: 'loading' | 'loaded' | 'downloadFailed' | 'unplayable';
  /** The user's choice. Live audio suspends playback without changing it. */
  isPlaying: boolean;
  positionSec: number;
  /** 0 until the file has loaded. */
  durationSec: number;
  /** Each new object makes the player seek. */
  seekTarget: { positionSec: number };
}

interface PlaybackState {
  track: Track | null;
  voiceRate: number;
}

export function getAttachmentId(file: Attachment): string {
  return 'key' in file ? file.key : file.url;
}

export function hasFailed({ status }: Track): boolean {
  return status === 'downloadFailed' || status === 'unplayable';
}

/** Replaces the track, unless it is a working one of `file`. */
function openTrack(state: PlaybackState, file: Attachment): Track {
  const { track } = state;
  if (track && getAttachmentId(track.file) === getAttachmentId(file) && !hasFailed(track)) {
    return track;
  }
  state.track = {
    file,
    status: 'loading',
    isPlaying: false,
    positionSec: 0,
    durationSec: 0,
    seekTarget: { positionSec: 0 },
  };
  return state.track;
}

/** The one voice message, audio file or video that is open. It outlives its row in the list. */
export const attachmentPlaybackSlice = createSlice({
  name: 'attachmentPlayback',
  initialState: (): PlaybackState => ({ track: null, voiceRate: 1 }),
  reducers: {
    playbackToggled(state, { payload: file }: PayloadAction<Attachment>) {
      const track = openTrack(state, file);
      track.isPlaying = !track.isPlaying;
    },
    seekRequested(state, action: PayloadAction<{ file: Attachment; positionSec: number }>) {
      const { file, positionSec } = action.payload;
      Object.assign(openTrack(state, file), { positionSec, seekTarget: { positionSec } });
    },
    trackChanged({ track }, { payload: changes }: PayloadAction<Partial<Track>>) {
      if (track) {
        Object.assign(track, changes);
      }
    },
    trackClosed(state) {
      state.track = null;
    },
    nextVoiceRateSelected(state) {
      state.voiceRate = VOICE_RATES[VOICE_RATES.indexOf(state.voiceRate) + 1] ?? 1;
    },
  },
  extraReducers: builder => {
    builder.addCase(recordingStarted, state => {
      state.track = null;
    });
  },
  selectors: { selectTrack: state => state.track, selectVoiceRate: state => state.voiceRate },
});

export const { nextVoiceRateSelected, playbackToggled, seekRequested, trackChanged, trackClosed } =
  attachmentPlaybackSlice.actions;
export const { selectTrack, selectVoiceRate } = attachmentPlaybackSlice.selectors;
