import { createAction } from '@reduxjs/toolkit';

import type { TurnDenialReason } from '../../../api/generated';
import type { ListenerApi } from '../../../app/listenToEvent';
import {
  type AppThunk,
  matchChange,
  type RootState,
  type StartListening,
} from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { selectIsMediaConnected } from '../../base/mediaSession/mediaSessionSlice';
import { toastShown } from '../../base/toast/toastSlice';
import {
  captureDiscarded,
  captureStarted,
  chunksAcknowledged,
  selectHasUnsentSpeech,
} from '../captureSlice';
import type { TurnAddress } from '../receiptsSlice';
import { selectTalkAvailability, selectTalkRoomId, type TalkAvailability } from '../talkSelectors';
import { selectIsCapturedPress, selectTalkStatus, talkInputReceived } from '../talkSlice';

/** Speech that has no floor this long after its press is discarded. */
const GRANT_TIMEOUT_MS = 15_000;

/** Captured speech needs only the socket. */
const SENDABLE_AVAILABILITIES: TalkAvailability[] = ['ready', 'connecting', 'audioBlocked'];

const CAUSE_MESSAGES: Partial<Record<TalkAvailability | TurnDenialReason, string>> = {
  offline: 'There was no connection. Say it again.',
  busy: 'Someone else was talking. Say it again.',
  muted: 'A host has muted you.',
  listener: 'You can only listen in this room.',
  airtime: 'Today’s airtime has run out.',
};

const grantAwaited = createAction<{ deadlineMs: number }>('capture/grantAwaited');

/** A press that finds the previous one's speech unsent continues that turn. */
export function beginCapturedPress(pressedAtMs: number): AppThunk {
  return (dispatch, getState) => {
    const isContinuation = selectIsCapturedPress(getState());
    dispatch(talkInputReceived({ type: 'pressed', press: 'captured' }));
    if (selectIsCapturedPress(getState())) {
      dispatch(captureStarted());
      if (!isContinuation) {
        dispatch(grantAwaited({ deadlineMs: pressedAtMs + GRANT_TIMEOUT_MS }));
      }
    }
  };
}

function selectCanDecide(state: RootState): boolean {
  const { chunks, isCapturing } = state.capture;
  return chunks.length > 0 ? selectIsOnline(state) : !isCapturing;
}

/** Waits for the socket and the first chunk. A release before the audio activates has none. */
export async function prepareCapturedTurn(listenerApi: ListenerApi): Promise<void> {
  const { dispatch, getState } = listenerApi;
  await waitUntil(listenerApi, selectCanDecide);
  const roomId = selectTalkRoomId(getState());
  if (!selectHasUnsentSpeech(getState())) {
    dispatch(talkInputReceived({ type: 'released' }));
  } else if (
    roomId &&
    SENDABLE_AVAILABILITIES.includes(selectTalkAvailability(getState(), roomId))
  ) {
    dispatch(talkInputReceived({ type: 'prepared', roomId }));
  } else {
    dispatch(talkInputReceived({ type: 'denied' }));
  }
}

/** Releases the floor when the capture has ended and the server has all of it. */
export async function sendCapturedSpeech(
  { condition, dispatch, extra: { realtime }, getState, pause }: ListenerApi,
  { roomId, turnId }: TurnAddress,
): Promise<void> {
  const sendChunk = (pcmBase64: string) =>
    realtime.request({ type: 'turn.audio', roomId, turnId, pcmBase64 });

  while (selectHasUnsentSpeech(getState())) {
    const { capture } = getState();
    if (capture.chunks.length === 0) {
      await condition((_action, state) => state.capture !== capture);
    } else {
      await pause(Promise.all(capture.chunks.map(sendChunk)));
      dispatch(chunksAcknowledged(capture.chunks.length));
    }
  }
  dispatch(talkInputReceived({ type: 'released' }));
}

function selectFailureMessage(state: RootState): string {
  const availability = selectIsOnline(state)
    ? selectTalkAvailability(state, selectTalkRoomId(state))
    : 'offline';
  return CAUSE_MESSAGES[state.capture.denialReason ?? availability] ?? 'Say it again.';
}

function selectIsCaptureRequired(state: RootState): boolean {
  return selectIsCapturedPress(state) || !selectIsMediaConnected(state);
}

/**
 * iOS gives a system press its go-ahead without the app. If there is no media connection, the
 * speech is captured from that moment, and sent on the socket after the grant.
 */
export function addCapturedTurnListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectIsCaptureRequired),
    effect: (_action, { extra, getState }) =>
      extra.services.backgroundPushToTalk.setCaptureEnabled(selectIsCaptureRequired(getState())),
  });

  startListening({
    actionCreator: grantAwaited,
    async effect({ payload: { deadlineMs } }, { condition, dispatch }) {
      const isDecided = await condition(
        (_action, state) => !selectIsCapturedPress(state) || selectTalkStatus(state) === 'starting',
        deadlineMs - Date.now(),
      );
      if (!isDecided) {
        dispatch(talkInputReceived({ type: 'denied' }));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsCapturedPress(previousState) &&
      !selectIsCapturedPress(state) &&
      selectHasUnsentSpeech(state),
    async effect(_action, { dispatch, extra, getOriginalState, getState }) {
      const wasGranted = selectTalkStatus(getOriginalState()) === 'transmitting';
      const title = wasGranted ? 'The end of your turn wasn’t sent' : 'Your turn wasn’t sent';
      const message = selectFailureMessage(getState());
      dispatch(captureDiscarded());
      dispatch(toastShown(`${title}. ${message}`));
      await extra.services.notificationDisplay.showNotice(title, message);
    },
  });
}
