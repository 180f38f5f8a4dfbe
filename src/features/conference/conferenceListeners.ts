import { AccessibilityInfo } from 'react-native';

import type { ListenerApi } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsForeground } from '../base/connection/connectionSlice';
import { requestMicrophonePermission } from '../base/mediaSession/devicePermissions';
import { selectAudibleRoomId } from '../base/mediaSession/mediaSessionSlice';
import { toastShown } from '../base/toast/toastSlice';
import { selectCallRoom, selectScreenSharer } from '../call/callSelectors';
import { selectAudibleWalkieRoomId } from '../walkie/talkSelectors';
import { selectOtherTiles } from './conferenceSelectors';
import {
  activeSpeakerChanged,
  microphoneTestSwitched,
  sharedScreenOpened,
} from './conferenceSlice';

/** The relay reports even a cough for most of a second. */
const SPEAKER_SWITCH_DELAY_MS = 1200;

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

export function addConferenceListeners(startListening: StartListening): void {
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
    effect(_action, listenerApi) {
      const { dispatch } = listenerApi;
      if (selectScreenSharer(listenerApi.getState())) {
        dispatch(sharedScreenOpened());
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
