import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getErrorCode, type RequestErrorCode } from '../../api/errors';
import { api, type Emergency } from '../../api/generated';
import { getEventAction } from '../../api/serverEvents';
import { roomsRemoved } from '../base/rooms/roomsSlice';

/** The user's emergency until the server has it. Without `errorCode`, it is being sent. */
export interface EmergencyAttempt {
  roomId: string;
  errorCode?: RequestErrorCode;
}

interface EmergencyState {
  /** The open emergencies of all rooms, newest first. Persisted in the server's form. */
  items: Emergency[];
  attempt: EmergencyAttempt | null;
}

const { clearEmergency, raiseEmergency } = api.endpoints;

const initialState: EmergencyState = { items: [], attempt: null };

function upsertEmergency(state: EmergencyState, emergency: Emergency): void {
  const otherItems = state.items.filter(
    ({ roomId, sender }) => roomId !== emergency.roomId || sender.id !== emergency.sender.id,
  );
  state.items = [emergency, ...otherItems].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

function removeEmergency(state: EmergencyState, emergencyId: string): void {
  state.items = state.items.filter(({ id }) => id !== emergencyId);
}

export const emergencySlice = createSlice({
  name: 'emergency',
  initialState,
  reducers: {
    emergenciesLoaded(state, action: PayloadAction<Emergency[]>) {
      state.items = action.payload;
    },
    attemptEnded(state) {
      state.attempt = null;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(getEventAction('emergency.updated'), (state, { payload }) =>
        upsertEmergency(state, payload.emergency),
      )
      .addCase(getEventAction('emergency.cleared'), (state, { payload }) =>
        removeEmergency(state, payload.emergencyId),
      )
      .addCase(roomsRemoved, (state, { payload: roomIds }) => {
        state.items = state.items.filter(({ roomId }) => !roomIds.includes(roomId));
      })
      .addMatcher(raiseEmergency.matchPending, (state, { meta }) => {
        state.attempt = { roomId: meta.arg.originalArgs.roomId };
      })
      .addMatcher(raiseEmergency.matchRejected, (state, { payload }) => {
        if (state.attempt) {
          state.attempt.errorCode = getErrorCode(payload) ?? 'internal';
        }
      })
      .addMatcher(raiseEmergency.matchFulfilled, (state, { payload }) => {
        state.attempt = null;
        // An event can have brought the same emergency, with its position.
        if (!state.items.some(({ id }) => id === payload.id)) {
          upsertEmergency(state, payload);
        }
      })
      .addMatcher(clearEmergency.matchFulfilled, (state, { meta }) =>
        removeEmergency(state, meta.arg.originalArgs.emergencyId),
      );
  },
});

export const { attemptEnded, emergenciesLoaded } = emergencySlice.actions;

export const emergenciesOutdated = createAction('emergency/emergenciesOutdated');
