import {
  createAction,
  createSelector,
  createSlice,
  isAnyOf,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { RequestErrorCode } from '../../../api/errors';
import type { IceServer, Room } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import type { RootState } from '../../../app/redux';
import type { AudioRoute, AudioSessionEvent } from '../../../platform/audioSession';
import { selectRoom } from '../rooms/roomsSlice';

export const MAX_WALKIE_ROOM_COUNT = 8;

interface MediaSessionState {
  /** The call or broadcast that the user is in, or else the first of `walkieRoomIds`. */
  audibleRoomId: string | null;
  /** The walkie rooms that are switched on, the talk room first. A call or broadcast pauses them. */
  walkieRoomIds: string[];
  /** The talk room was taken from the user, who has yet to choose another. */
  isTalkRoomLost: boolean;
  /** The conference that the user entered from its notification, where no new call may start. */
  answeredRoomId: string | null;
  connectedRoomIds: string[];
  /** The server denied the last join because many people are joining. The app retries. */
  isJoinDeferred: boolean;
  /** The media connection is closed on purpose until a turn or the user wakes the app. */
  isSuspended: boolean;
  /** The room whose turn ended the last suspension. It is joined first. */
  wakingRoomId: string | null;
  /** A phone call has taken the audio. */
  isInterrupted: boolean;
  /** `false` while iOS would not play incoming audio. */
  isSystemAudioActive: boolean;
  /** The route has been opened for a walkie turn, which takes a Bluetooth headset up to 2 s. */
  isRouteOpen: boolean;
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
  walkieRoomIds: [],
  isTalkRoomLost: false,
  answeredRoomId: null,
  connectedRoomIds: [],
  isJoinDeferred: false,
  isSuspended: false,
  wakingRoomId: null,
  isInterrupted: false,
  isSystemAudioActive: true,
  isRouteOpen: false,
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
  state.answeredRoomId = null;
  state.isJoinDeferred = false;
  state.isSuspended = false;
  state.denial = null;
}

function setWalkieRooms(state: MediaSessionState, roomIds: string[]): void {
  state.walkieRoomIds = [...new Set(roomIds)].slice(0, MAX_WALKIE_ROOM_COUNT);
}

function removeRoom(state: MediaSessionState, roomId: string | null): void {
  state.walkieRoomIds = state.walkieRoomIds.filter(id => id !== roomId);
  if (roomId === state.audibleRoomId) {
    state.audibleRoomId = state.walkieRoomIds[0] ?? null;
    state.sendGrantId = null;
  }
  if (!state.audibleRoomId) {
    state.isInterrupted = false;
    state.isTalkRoomLost = false;
  }
}

function removeLostRoom(state: MediaSessionState, roomId: string): void {
  state.isTalkRoomLost ||= roomId === state.walkieRoomIds[0] && state.walkieRoomIds.length > 1;
  removeRoom(state, roomId);
}

export const mediaSessionSlice = createSlice({
  name: 'mediaSession',
  initialState,
  reducers: {
    /** Enters a call or broadcast, or makes a walkie room the talk room. */
    listeningStarted(state, { payload: roomId }: PayloadAction<string>) {
      state.isTalkRoomLost &&= !state.walkieRoomIds.includes(roomId);
      setAudibleRoom(state, roomId);
    },
    callAnswered(state, { payload: roomId }: PayloadAction<string>) {
      setAudibleRoom(state, roomId);
      state.answeredRoomId = roomId;
    },
    /** Follows `listeningStarted` and `roomOpened` for a walkie room. */
    talkRoomChanged(state, action: PayloadAction<string>) {
      state.isTalkRoomLost = false;
      setWalkieRooms(state, [action.payload, ...state.walkieRoomIds]);
    },
    /** Takes walkie rooms, and keeps the talk room if there is one. */
    roomsSwitchedOn(state, action: PayloadAction<string[]>) {
      setWalkieRooms(state, [...state.walkieRoomIds, ...action.payload]);
      if (!state.audibleRoomId && state.walkieRoomIds[0]) {
        setAudibleRoom(state, state.walkieRoomIds[0]);
      }
    },
    roomSwitchedOff: (state, action: PayloadAction<string>) => removeRoom(state, action.payload),
    /** The room was deleted, changed its mode, or removed the user. */
    roomLost: (state, action: PayloadAction<string>) => removeLostRoom(state, action.payload),
    /** Opening a room makes it audible, unless the user is listening to another. */
    roomOpened(state, action: PayloadAction<string>) {
      if (!state.audibleRoomId) {
        setAudibleRoom(state, action.payload);
      }
    },
    /** Returns from a call or broadcast to the walkie rooms, or else switches them all off. */
    listeningStopped(state) {
      if (state.audibleRoomId === state.walkieRoomIds[0]) {
        state.walkieRoomIds = [];
      }
      removeRoom(state, state.audibleRoomId);
    },
    joinDenied(state, action: PayloadAction<{ roomId: string; code: RequestErrorCode }>) {
      removeLostRoom(state, action.payload.roomId);
      state.denial = action.payload;
    },
    joinDeferred(state) {
      state.isJoinDeferred = true;
    },
    /** `isGated`: the relay holds the room's turns until a `playback.gate` lets them pass. */
    mediaConnected(state, action: PayloadAction<{ roomId: string; isGated?: boolean }>) {
      state.connectedRoomIds.push(action.payload.roomId);
    },
    mediaDisconnected(state, { payload: roomId }: PayloadAction<string>) {
      state.connectedRoomIds = state.connectedRoomIds.filter(id => id !== roomId);
    },
    suspensionStarted(state) {
      state.isSuspended = true;
    },
    suspensionEnded(state, { payload: wakingRoomId }: PayloadAction<string | undefined>) {
      state.isSuspended = false;
      state.wakingRoomId = wakingRoomId ?? null;
    },
    systemAudioChanged(state, action: PayloadAction<{ isActive: boolean }>) {
      state.isSystemAudioActive = action.payload.isActive;
    },
    routeStateChanged(state, action: PayloadAction<{ isOpen: boolean }>) {
      state.isRouteOpen = action.payload.isOpen;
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
    selectWalkieRoomIds: state => state.walkieRoomIds,
    /** Whether the audible room is connected. */
    selectIsMediaConnected: state => state.connectedRoomIds.some(id => id === state.audibleRoomId),
    selectIsRoomConnected: (state, roomId: string) => state.connectedRoomIds.includes(roomId),
    /** A turn waits in the relay until this is true. It does not wait for a phone call to end. */
    selectIsOutputReady: state =>
      state.isInterrupted ||
      (state.isSystemAudioActive && (state.isRouteOpen || state.audioRoute !== 'bluetooth')),
    selectListenerIds: (state, roomId: string) => state.listenerIdsByRoom[roomId] ?? NO_LISTENERS,
  },
});

export const {
  audioSessionChanged,
  callAnswered,
  joinDeferred,
  joinDenied,
  listeningStarted,
  listeningStopped,
  mediaConnected,
  mediaDisconnected,
  microphonePermissionChecked,
  promptExplanationChanged,
  roomLost,
  roomOpened,
  roomSwitchedOff,
  roomsSwitchedOn,
  routeStateChanged,
  suspensionEnded,
  suspensionStarted,
  systemAudioChanged,
  talkRoomChanged,
} = mediaSessionSlice.actions;
export const {
  selectAudibleRoomId,
  selectIsMediaConnected,
  selectIsOutputReady,
  selectIsRoomConnected,
  selectListenerIds,
  selectWalkieRoomIds,
} = mediaSessionSlice.selectors;

export function selectAudibleRoom(state: RootState): Room | undefined {
  const { audibleRoomId } = state.mediaSession;
  return audibleRoomId ? selectRoom(state, audibleRoomId) : undefined;
}

/** Returns the rooms that need a media connection, the audible room first. */
export const selectSessionRooms = createSelector(
  [selectAudibleRoom, selectWalkieRoomIds, (state: RootState) => state.rooms.entities],
  (audibleRoom, walkieRoomIds, roomsById): Room[] => {
    if (audibleRoom?.mode !== 'walkie') {
      return audibleRoom ? [audibleRoom] : [];
    }
    return [...new Set([audibleRoom.id, ...walkieRoomIds])]
      .flatMap(roomId => roomsById[roomId] ?? [])
      .filter(room => room.mode === 'walkie');
  },
);

/** Plays the sound and vibration for going on air, being kept off it, or losing speech. */
export const cueRequested = createAction<'granted' | 'denied' | 'disconnected'>(
  'mediaSession/cueRequested',
);
