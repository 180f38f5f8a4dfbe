import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { Splash, SplashKind } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import { podiumRoomChanged } from '../podiumSlice';

const PREVIEW_DURATION_MS = 10_000;

interface SplashPlayback extends Splash {
  roomId: string;
}

interface SplashState {
  podiumRoomId: string | null;
  /** The splash that the audible room is showing. */
  podium: SplashPlayback | null;
  /** The splash that the editor is showing, on this phone only. */
  preview: SplashPlayback | null;
  isMuted: boolean;
  /** The phone's copies of closing images, by their server URL. */
  localImageUris: Record<string, string>;
}

const initialState: SplashState = {
  podiumRoomId: null,
  podium: null,
  preview: null,
  isMuted: false,
  localImageUris: {},
};

export const splashSlice = createSlice({
  name: 'splash',
  initialState,
  reducers: {
    previewStarted(state, { payload }: PayloadAction<{ roomId: string; kind: SplashKind }>) {
      state.preview = { ...payload, remainingMs: PREVIEW_DURATION_MS };
      state.isMuted = false;
    },
    previewStopped(state) {
      state.preview = null;
    },
    splashTimedOut(state) {
      state.podium = null;
      state.preview = null;
    },
    imageDownloaded(state, { payload }: PayloadAction<{ url: string; uri: string }>) {
      state.localImageUris[payload.url] = payload.uri;
    },
    musicMuteToggled(state) {
      state.isMuted = !state.isMuted;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(podiumRoomChanged, (state, { payload: roomId }) => {
        state.podiumRoomId = roomId;
        state.localImageUris = {};
        state.podium = null;
      })
      .addMatcher(
        isAnyOf(getEventAction('stage.changed'), getEventAction('stage.splash')),
        (state, { payload: { roomId, splash } }) => {
          // A repeated event would otherwise restart the music.
          if (roomId === state.podiumRoomId && splash?.kind !== state.podium?.kind) {
            state.podium = splash && { ...splash, roomId };
          }
        },
      );
  },
  selectors: {
    selectSplashPlayback: state => state.podium ?? state.preview,
  },
});

export const { imageDownloaded, musicMuteToggled, previewStarted, previewStopped, splashTimedOut } =
  splashSlice.actions;
export const { selectSplashPlayback } = splashSlice.selectors;
