import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { RequestErrorCode } from '../../../api/errors';
import type { IceServer, Room } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import type { RootState } from '../../../app/redux';
import type { AudioRoute, AudioSessionEvent } from '../../../platform/audioSession';
import { selectRoom } from '../rooms/roomsSlice';

interface MediaSessionState {
  /** The one room whose audio plays, on every screen. */
  audibleRoomId: string | null;
  isMediaConnected: boolean;
  /** The server denied the last join because many people are joining. The app retries. */
  isJoinDeferred: boolean;
  /** The media connection is closed on purpose until a push or the user wakes the app. */
  isSuspended: boolean;
  /** A phone call has taken the audio. */
  isInterrupted: boolean;
  /** Why the server denied the last join. */
  denial: { roomId: string; code: RequestErrorCode } | null;
  /** Shown to the server on reconnecting, which then decides whether devices may resume. */
  sendGrantId: string | null;
  isMicrophoneDenied: boolean;
  /** A sheet tells a listener why the system is about to ask for the microphone. */
  isExplainingPrompt: boolean;
  audioRoute: AudioRoute;
  availableAudioRoutes: AudioRoute[];
  iceServers: IceServer[];
  listenerIdsByRoom: Record<string, string[]>;
}

const NO_LISTENERS: string[] = [];

const initialState: MediaSessionState = {
  audibleRoomId: null,
  isMediaConnected: false,
  isJoinDeferred: false,
  isSuspended: false,
  isInterrupted: false,
  denial: null,
  sendGrantId: null,
  isMicrophoneDenied: false,
  isExplainingPrompt: false,
  audioRoute: 'speaker',
  availableAudioRoutes: ['speaker'],
  iceServers: [],
  listenerIdsByRoom: {},
};

function setAudibleRoom(state: MediaSessionState, roomId: string): void {
  if (roomId !== state.audibleRoomId) {
    state.sendGrantId = null;
  }
  state.audibleRoomId = roomId;
  state.isJoinDeferred = false;
  state.isSuspended = false;
  state.denial = null;
}

export const mediaSessionSlice = createSlice({
  name: 'mediaSession',
  initialState,
  reducers: {
    listeningStarted: (state, action: PayloadAction<string>) =>
      setAudibleRoom(state, action.payload),
    /** Opening a room makes it audible, unless the user is listening to another. */
    roomOpened(state, action: PayloadAction<string>) {
      if (!state.audibleRoomId) {
        setAudibleRoom(state, action.payload);
      }
    },
    listeningStopped(state) {
      state.audibleRoomId = null;
      state.isInterrupted = false;
    },
    joinDenied(state, action: PayloadAction<MediaSessionState['denial']>) {
      state.audibleRoomId = null;
      state.denial = action.payload;
    },
    joinDeferred(state) {
      state.isJoinDeferred = true;
    },
    mediaConnected(state) {
      state.isMediaConnected = true;
    },
    mediaDisconnected(state) {
      state.isMediaConnected = false;
    },
    suspensionChanged(state, action: PayloadAction<boolean>) {
      state.isSuspended = action.payload;
    },
    microphonePermissionChecked(state, action: PayloadAction<{ isGranted: boolean }>) {
      state.isMicrophoneDenied = !action.payload.isGranted;
    },
    promptExplanationChanged(state, action: PayloadAction<boolean>) {
      state.isExplainingPrompt = action.payload;
    },
    audioSessionChanged(state, { payload: event }: PayloadAction<AudioSessionEvent>) {
      if (event.type === 'routesChanged') {
        state.audioRoute = event.currentRoute;
        state.availableAudioRoutes = event.availableRoutes;
      } else {
        state.isInterrupted = event.type === 'interruptionStarted';
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('connection.ready'), (state, { payload }) => {
        state.iceServers = payload.iceServers;
        state.listenerIdsByRoom = {};
      })
      .addCase(getEventAction('media.answer'), (state, { payload }) => {
        state.iceServers = payload.iceServers;
        state.isJoinDeferred = false;
      })
      .addCase(getEventAction('room.state'), (state, { payload }) => {
        state.listenerIdsByRoom[payload.roomId] = payload.listenerIds;
      })
      .addMatcher(
        isAnyOf(getEventAction('media.answer'), getEventAction('call.revoked')),
        (state, { payload }) => {
          if (payload.roomId === state.audibleRoomId) {
            state.sendGrantId = payload.sendGrantId;
          }
        },
      );
  },
  selectors: {
    selectAudibleRoomId: state => state.audibleRoomId,
    selectIsMediaConnected: state => state.isMediaConnected,
    selectListenerIds: (state, roomId: string) => state.listenerIdsByRoom[roomId] ?? NO_LISTENERS,
  },
});

export const {
  audioSessionChanged,
  joinDeferred,
  joinDenied,
  listeningStarted,
  listeningStopped,
  mediaConnected,
  mediaDisconnected,
  microphonePermissionChecked,
  promptExplanationChanged,
  roomOpened,
  suspensionChanged,
} = mediaSessionSlice.actions;
export const { selectAudibleRoomId, selectIsMediaConnected, selectListenerIds } =
  mediaSessionSlice.selectors;

export function selectAudibleRoom(state: RootState): Room | undefined {
  const { audibleRoomId } = state.mediaSession;
  return audibleRoomId ? selectRoom(state, audibleRoomId) : undefined;
}

/** Plays the sound and vibration for going on air, being kept off it, or losing speech. */
export const cueRequested = createAction<'granted' | 'denied' | 'disconnected'>(
  'mediaSession/cueRequested',
);
