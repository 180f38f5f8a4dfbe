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
import { listeningStarted, listeningStopped } from '../../base/mediaSession/mediaSessionSlice';
import { addRecordingPrefix } from '../../base/rooms/addRecordingPrefix';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { signedIn } from '../../base/session/sessionSlice';
import { resumeListening } from '../listeningThunks';
import { selectNextTurn, selectSpeakerLabel } from '../playbackSelectors';
import { selectAudibleWalkieRoom, selectTalkRestriction } from '../talkSelectors';
import { pttTokenReceived, talkInputReceived } from '../talkSlice';
import { resumeConnection, turnPushReceived } from './suspension';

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

function handleSystemEvent(event: BackgroundTalkEvent): AppThunk<unknown> {
  return (dispatch, getState, { services }) => {
    switch (event.type) {
      case 'transmissionStarted':
        dispatch(resumeConnection());
        return dispatch(talkInputReceived({ type: 'pressed', press: 'system' }));
      case 'headsetTransmissionStarted':
        return getState().preferences.areHeadsetButtonsEnabled
          ? dispatch(handleSystemEvent({ type: 'transmissionStarted' }))
          : services.backgroundPushToTalk.endTransmission();
      case 'transmissionEnded':
        return dispatch(talkInputReceived({ type: 'released' }));
      case 'channelLeft':
        return dispatch(listeningStopped());
      case 'channelRestored':
        dispatch(resumeListening());
        return selectRoom(getState(), event.roomId)?.mode === 'walkie'
          ? dispatch(listeningStarted(event.roomId))
          : services.backgroundPushToTalk.setChannel(selectChannel(getState()));
      case 'turnPushReceived':
        return dispatch(turnPushReceived());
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
      // Every turn is sent through WebRTC, which a capture would keep from the microphone.
      extra.services.backgroundPushToTalk.setCaptureEnabled(false);
      extra.services.backgroundPushToTalk.addListener(event => dispatch(handleSystemEvent(event)));
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      !shallowEqual(selectChannel(state), selectChannel(previousState)),
    effect: (_action, { extra, getState }) =>
      extra.services.backgroundPushToTalk.setChannel(selectChannel(getState())),
  });

  // iOS refuses the join when a call ends in the background.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsForeground(state) &&
      !selectIsForeground(previousState) &&
      selectChannel(state) !== null,
    effect: (_action, { extra, getState }) =>
      extra.services.backgroundPushToTalk.setChannel(selectChannel(getState())),
  });

  startListening({
    predicate: matchChange(selectSpeakerLabel),
    async effect(_action, { cancelActiveListeners, condition, delay, extra, getState }) {
      cancelActiveListeners();
      const speakerName = selectSpeakerLabel(getState());
      if (speakerName === null) {
        if (selectNextTurn(getState())) {
          await condition((_nextAction, state) => !selectNextTurn(state));
        }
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
