import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type {
  CallParticipant,
  VideoKind,
  VideoSource,
  VideoSubscription,
} from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import type { CameraFacing } from '../../media/Camera';
import { assignSlots, type VideoRequest } from './lib/videoSlots';

/** What lasts from joining a conference or podium room until leaving it. */
interface ParticipationState {
  participants: CallParticipant[];
  speakerIds: string[];
  /** The user's choice. It outlasts a reconnection, during which nothing is sent. */
  isMicrophoneOn: boolean;
  /** The user's choice. The camera itself is closed while the app is in the background. */
  isCameraOn: boolean;
  /** What each video slot shows, as confirmed by the relay. */
  slotSources: Record<number, VideoSource | null>;
  /** This user gets a podium's shared screen as stills or, for its sharer, some listeners do. */
  isScreenFull: boolean;
  /** The newest still, until video replaces it or the share ends. */
  screenStill: { senderId: string; uri: string } | null;
}

interface CallState extends ParticipationState {
  /** Events of the previous room can still arrive after a switch. */
  roomId: string | null;
  subscriptions: VideoSubscription[];
  /** The ids of `media.camera.stream` and `media.screen.stream`, which cannot be stored here. */
  streamIds: Record<VideoKind, string | null>;
  cameraFacing: CameraFacing;
  /** The number of views that show the camera to the user alone. */
  cameraPreviewCount: number;
  cameraFailure: 'denied' | 'unavailable' | null;
}

const initialParticipationState: ParticipationState = {
  participants: [],
  speakerIds: [],
  isMicrophoneOn: false,
  isCameraOn: false,
  slotSources: {},
  isScreenFull: false,
  screenStill: null,
};

const initialState: CallState = {
  ...initialParticipationState,
  roomId: null,
  subscriptions: [],
  streamIds: { camera: null, screen: null },
  cameraFacing: 'user',
  cameraPreviewCount: 0,
  cameraFailure: null,
};

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callRoomChanged: (state, { payload: roomId }: PayloadAction<string | null>) => ({
      ...state,
      ...initialParticipationState,
      roomId,
    }),
    microphoneSwitched(state, action: PayloadAction<boolean>) {
      state.isMicrophoneOn = action.payload;
    },
    cameraSwitched(state, action: PayloadAction<boolean>) {
      state.isCameraOn = action.payload;
    },
    cameraFlipped(state) {
      state.cameraFacing = state.cameraFacing === 'user' ? 'environment' : 'user';
    },
    cameraPreviewOpened(state) {
      state.cameraPreviewCount += 1;
    },
    cameraPreviewClosed(state) {
      // Sign-out resets the count before the previews unmount.
      state.cameraPreviewCount = Math.max(0, state.cameraPreviewCount - 1);
    },
    cameraOpened(state, action: PayloadAction<{ streamId: string }>) {
      state.streamIds.camera = action.payload.streamId;
      state.cameraFailure = null;
    },
    cameraClosed(state) {
      state.streamIds.camera = null;
    },
    cameraFailed(state, action: PayloadAction<CallState['cameraFailure']>) {
      state.isCameraOn = false;
      state.cameraFailure = action.payload;
    },
    screenShareStarted(state, action: PayloadAction<{ streamId: string }>) {
      state.streamIds.screen = action.payload.streamId;
      state.isScreenFull = false;
    },
    screenShareStopped(state) {
      state.streamIds.screen = null;
    },
    sendingStopped(state) {
      state.isMicrophoneOn = false;
      state.isCameraOn = false;
      state.streamIds.screen = null;
    },
    videoRequested(state, action: PayloadAction<VideoRequest[]>) {
      state.subscriptions = assignSlots(action.payload, state.subscriptions);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('media.answer'), state => {
        state.slotSources = {};
        state.isScreenFull = false;
      })
      .addCase(getEventAction('call.participants'), (state, { payload }) => {
        if (payload.roomId === state.roomId) {
          state.participants = payload.participants;
          const sharer = payload.participants.find(({ isSharingScreen }) => isSharingScreen);
          if (sharer?.id !== state.screenStill?.senderId) {
            state.screenStill = null;
          }
        }
      })
      .addCase(getEventAction('call.speakers'), (state, { payload }) => {
        if (payload.roomId === state.roomId) {
          state.speakerIds = payload.userIds;
        }
      })
      .addCase(getEventAction('video.full'), (state, { payload }) => {
        if (payload.roomId === state.roomId) {
          state.isScreenFull = payload.isFull;
        }
      })
      .addCase(getEventAction('video.still'), (state, { payload }) => {
        if (payload.roomId === state.roomId) {
          const uri = `data:image/webp;base64,${payload.imageBase64}`;
          state.screenStill = { senderId: payload.senderId, uri };
        }
      })
      .addCase(getEventAction('video.slot'), (state, { payload }) => {
        state.slotSources[payload.slotIndex] = payload.source;
        if (payload.source?.kind === 'screen') {
          state.screenStill = null;
        }
      });
  },
});

export const {
  callRoomChanged,
  cameraClosed,
  cameraFailed,
  cameraFlipped,
  cameraOpened,
  cameraPreviewClosed,
  cameraPreviewOpened,
  cameraSwitched,
  microphoneSwitched,
  screenShareStarted,
  screenShareStopped,
  sendingStopped,
  videoRequested,
} = callSlice.actions;
