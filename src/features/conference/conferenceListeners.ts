import { AccessibilityInfo } from 'react-native';

import type { ListenerApi } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsForeground } from '../base/connection/connectionSlice';
import { requestMicrophonePermission } from '../base/mediaSession/devicePermissions';
import { callAnswered, selectAudibleRoomId } from '../base/mediaSession/mediaSessionSlice';
import { selectRoom } from '../base/rooms/roomsSlice';
import { selectIsSignedIn } from '../base/session/sessionSlice';
import { toastShown } from '../base/toast/toastSlice';
import { selectCallRoom, selectScreenSharer } from '../call/callSelectors';
import { joinPressed } from '../notifications/notificationThunks';
import { selectAudibleWalkieRoomId } from '../walkie/talkSelectors';
import { selectOtherTiles } from './conferenceSelectors';
import {
  activeSpeakerChanged,
  answerPendingChanged,
  microphoneTestSwitched,
  sharedScreenClosed,
  sharedScreenOpened,
} from './conferenceSlice';

/** The relay reports even a cough for most of a second. */
const SPEAKER_SWITCH_DELAY_MS = 1200;
/** The longest outage after which the server lets a shared screen resume. */
const SCREEN_RESUME_TIMEOUT_MS = 30_000;
const ANSWER_TIMEOUT_MS = 10_000;

/** Another user who is speaking while the active speaker is not. */
function selectNextSpeakerId(state: RootState): string | undefined {
  const speakerIds = state.call.speakerIds.filter(id => id !== state.account.user?.id);
  const isActiveSpeakerSilent = speakerIds.every(id => id !== state.conference.recentSpeakerIds[0]);
  const isConference = selectCallRoom(state)?.mode === 'conference';
  return isConference && isActiveSpeakerSilent ? speakerIds[0] : undefined;
}

/** Ends the test when the app leaves the foreground. */
async function runMicrophoneTest(listenerApi: ListenerApi): Promise<void> {
  const { dispatch, extra } = listenerApi;
  const { media, services } = extra;
  if (!(await listenerApi.pause(dispatch(requestMicrophonePermission())))) {
    dispatch(microphoneTestSwitched(false));
    return;
  }
  await listenerApi.pause(services.audioSession.start('call'));
  await listenerApi.pause(media.microphone.open());
  if (media.microphone.track) {
    await listenerApi.pause(
      media.loopback.open(media.microphone.track, services.crashReporter.reportError),
    );
  }
  if (selectIsForeground(listenerApi.getState())) {
    await listenerApi.condition((_action, state) => !selectIsForeground(state));
  }
  dispatch(microphoneTestSwitched(false));
}

async function stopMicrophoneTest(listenerApi: ListenerApi): Promise<void> {
  const { extra } = listenerApi;
  extra.media.loopback.close();
  extra.media.microphone.close();
  // Joining ends the test too, and the call then owns the audio session.
  if (!selectAudibleRoomId(listenerApi.getState())) {
    await extra.services.audioSession.stop();
  } else if (selectAudibleWalkieRoomId(listenerApi.getState())) {
    await extra.services.audioSession.start('idle');
  }
}

/**
 * Enters the call with the microphone and camera off, once the app is on screen. A user who is in
 * another call stays in it, and decides in the device check.
 */
async function answerCall({ condition, dispatch, getState }: ListenerApi, roomId: string) {
  const isReady = (state: RootState) =>
    selectIsSignedIn(state) &&
    selectIsForeground(state) &&
    selectRoom(state, roomId)?.mode === 'conference';
  dispatch(answerPendingChanged(true));
  if (!isReady(getState())) {
    await condition((_action, state) => isReady(state), ANSWER_TIMEOUT_MS);
  }
  if (isReady(getState()) && !selectCallRoom(getState())) {
    dispatch(callAnswered(roomId));
  }
  dispatch(answerPendingChanged(false));
}

export function addConferenceListeners(startListening: StartListening): void {
  startListening({
    actionCreator: joinPressed,
    effect: ({ payload: { roomId } }, listenerApi) => answerCall(listenerApi, roomId),
  });

  startListening({
    predicate: matchChange(selectNextSpeakerId),
    async effect(_action, listenerApi) {
      const { cancelActiveListeners, dispatch } = listenerApi;
      cancelActiveListeners();
      await listenerApi.delay(SPEAKER_SWITCH_DELAY_MS);
      const tiles = selectOtherTiles(listenerApi.getState());
      const speaker = tiles.find(({ id }) => id === selectNextSpeakerId(listenerApi.getState()));
      if (speaker) {
        const otherIds = tiles.map(({ id }) => id);
        dispatch(activeSpeakerChanged({ speakerId: speaker.id, otherIds }));
        AccessibilityInfo.announceForAccessibility(`${speaker.displayName} is speaking`);
      }
    },
  });

  startListening({
    predicate: matchChange(state => selectScreenSharer(state)?.id),
    async effect(_action, listenerApi) {
      const { cancelActiveListeners, dispatch } = listenerApi;
      cancelActiveListeners();
      const sharerId = selectScreenSharer(listenerApi.getState())?.id;
      if (!sharerId) {
        await listenerApi.delay(SCREEN_RESUME_TIMEOUT_MS);
        dispatch(sharedScreenClosed());
      } else if (sharerId !== listenerApi.getState().conference.screenSharerId) {
        dispatch(sharedScreenOpened(sharerId));
      }
    },
  });

  startListening({
    predicate: matchChange(state => state.conference.isTestingMicrophone),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (!listenerApi.getState().conference.isTestingMicrophone) {
        return stopMicrophoneTest(listenerApi);
      }
      try {
        await runMicrophoneTest(listenerApi);
      } catch (error) {
        listenerApi.throwIfCancelled();
        listenerApi.dispatch(microphoneTestSwitched(false));
        listenerApi.dispatch(toastShown('Couldn’t test your microphone.'));
        throw error;
      }
    },
  });
}
