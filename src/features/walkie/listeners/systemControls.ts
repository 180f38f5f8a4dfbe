import { shallowEqual } from 'react-redux';

import { api } from '../../../api/generated';
import {
  type AppThunk,
  matchChange,
  type RootState,
  type StartListening,
} from '../../../app/redux';
import type { BackgroundTalkEvent, TalkChannel } from '../../../platform/backgroundPushToTalk';
import {
  selectIsForeground,
  selectIsOffline,
  selectIsOnline,
} from '../../base/connection/connectionSlice';
import {
  listeningStarted,
  listeningStopped,
  systemAudioChanged,
} from '../../base/mediaSession/mediaSessionSlice';
import { addRecordingPrefix } from '../../base/rooms/addRecordingPrefix';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { signedIn } from '../../base/session/sessionSlice';
import { captureEnded, chunkCaptured } from '../captureSlice';
import { resumeListening } from '../listeningThunks';
import { selectSystemLabel } from '../playbackSelectors';
import { selectAudibleWalkieRoom, selectTalkRestriction } from '../talkSelectors';
import { pttTokenReceived, selectIsCapturedPress, talkInputReceived } from '../talkSlice';
import { beginCapturedPress } from './capturedTurn';
import { wakeRequested } from './suspension';

/** Keeps the system's audio active until the end of the turn and its click have played. */
const SPEAKER_CLEAR_DELAY_MS = 300;

function selectChannel(state: RootState): TalkChannel | null {
  const room = selectAudibleWalkieRoom(state);
  if (!room) {
    return null;
  }
  return {
    roomId: room.id,
    // The Lock Screen and the notification can start a turn, and show only this text.
    roomName: addRecordingPrefix(room, room.name),
    canTalk: !state.mediaSession.isTalkRoomLost && !selectTalkRestriction(state, room),
    isConnected: state.mediaSession.isSuspended || !selectIsOffline(state),
    hasHeadsetButtons: state.preferences.areHeadsetButtonsEnabled,
  };
}

/** Returns the token that the server should have, or `undefined` if it has it or cannot be reached. */
function selectUnsavedToken(state: RootState): string | null | undefined {
  const token = selectAudibleWalkieRoom(state) ? state.talk.pttToken : null;
  return selectIsOnline(state) && token !== (state.account.user?.pttToken ?? null)
    ? token
    : undefined;
}

/** Without a channel, no turn wakes a suspended app. */
function reportMissingChannel(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { services }) => {
    const room = selectAudibleWalkieRoom(getState());
    if (room && !selectIsForeground(getState())) {
      await services.notificationDisplay.showNotice(
        `You’re not hearing ${room.name}`,
        'Tap to resume listening',
      );
    }
  };
}

function handleSystemEvent(event: BackgroundTalkEvent): AppThunk<unknown> {
  return (dispatch, getState, { services }) => {
    switch (event.type) {
      case 'transmissionStarted':
        return event.capturedAtMs === undefined
          ? dispatch(talkInputReceived({ type: 'pressed', press: 'system' }))
          : dispatch(beginCapturedPress(event.capturedAtMs));
      case 'headsetTransmissionStarted':
        return getState().preferences.areHeadsetButtonsEnabled
          ? dispatch(handleSystemEvent({ ...event, type: 'transmissionStarted' }))
          : services.backgroundPushToTalk.endTransmission();
      case 'transmissionEnded':
        return selectIsCapturedPress(getState())
          ? undefined
          : dispatch(talkInputReceived({ type: 'released' }));
      case 'chunkCaptured':
        return dispatch(chunkCaptured(event.pcmBase64));
      case 'captureFailed':
        return dispatch(talkInputReceived({ type: 'denied' }));
      case 'captureEnded':
        return dispatch(captureEnded());
      case 'systemAudioChanged':
        return dispatch(systemAudioChanged(event));
      case 'channelLeft':
        return dispatch(listeningStopped());
      case 'joinFailed':
        return dispatch(reportMissingChannel());
      case 'channelRestored':
        dispatch(resumeListening());
        return selectRoom(getState(), event.roomId)?.mode === 'walkie'
          ? dispatch(listeningStarted(event.roomId))
          : services.backgroundPushToTalk.setChannel(selectChannel(getState()));
      case 'turnPushReceived':
        return dispatch(wakeRequested(event));
      case 'tokenReceived':
        return dispatch(pttTokenReceived(event.token));
    }
  };
}

/** Connects the Lock Screen, the notification and headset buttons to the talk state machine. */
export function addSystemControlListeners(startListening: StartListening): void {
  startListening({
    actionCreator: signedIn,
    effect(_action, { dispatch, extra, unsubscribe }) {
      unsubscribe();
      extra.services.backgroundPushToTalk.addListener(event => dispatch(handleSystemEvent(event)));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      !shallowEqual(selectChannel(state), selectChannel(previousState)) ||
      // iOS refuses the join when a call ends in the background.
      (selectIsForeground(state) &&
        !selectIsForeground(previousState) &&
        selectChannel(state) !== null),
    effect: (_action, { extra, getState }) =>
      extra.services.backgroundPushToTalk.setChannel(selectChannel(getState())),
  });

  startListening({
    predicate: matchChange(selectSystemLabel),
    async effect(_action, { cancelActiveListeners, delay, extra, getState }) {
      cancelActiveListeners();
      const speakerName = selectSystemLabel(getState());
      if (speakerName === null) {
        await delay(SPEAKER_CLEAR_DELAY_MS);
      }
      await extra.services.backgroundPushToTalk.setSpeakerName(speakerName);
    },
  });

  startListening({
    predicate: matchChange(selectUnsavedToken),
    async effect(_action, { dispatch, getState }) {
      const pttToken = selectUnsavedToken(getState());
      if (pttToken !== undefined) {
        await dispatch(api.endpoints.updateMe.initiate({ userUpdate: { pttToken } }));
      }
    },
  });
}
