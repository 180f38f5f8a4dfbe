import { nanoid } from '@reduxjs/toolkit';

import { getErrorMessage } from '../../api/errorMessages';
import { RequestError } from '../../api/errors';
import { type ListenerApi, listenToEvent } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { selectIsForeground, selectIsOnline } from '../base/connection/connectionSlice';
import { runConnection } from '../base/mediaSession/connectionLoop';
import { requestMicrophonePermission } from '../base/mediaSession/devicePermissions';
import { selectAudibleRoom } from '../base/mediaSession/mediaSessionSlice';
import { toastShown } from '../base/toast/toastSlice';
import { selectCallRoom } from '../call/callSelectors';
import { selectIncomingSpeaker, selectSpeakerLabel } from '../walkie/playbackSelectors';
import { selectTalkStatus } from '../walkie/talkSlice';
import {
  checkEnded,
  RADIO_CHECK_ID,
  type RadioCheckOutcome,
  RECORDING_LIMIT_MS,
  recordingFinished,
  recordingStarted,
  selectIsCheckRunning,
  selectRadioCheckStatus,
} from './radioCheckSlice';

const TRACK_LAYOUT = { canSend: true, audioTrackCount: 1, videoSlotCount: 0 };
/** The relay closes the connection as the server sends the outcome, and either can arrive first. */
const OUTCOME_TIMEOUT_MS = 2000;

/** A room always takes precedence over a check. */
export function selectIsAudioInUse(state: RootState): boolean {
  return (
    state.mediaSession.isInterrupted ||
    selectCallRoom(state) !== undefined ||
    selectIncomingSpeaker(state) !== undefined ||
    selectTalkStatus(state) !== 'idle'
  );
}

/** Resolves with whether the microphone can be used. */
async function acquireAudio({
  dispatch,
  extra: { media, services },
  pause,
}: ListenerApi): Promise<boolean> {
  if (!(await pause(dispatch(requestMicrophonePermission())))) {
    return false;
  }
  const results = await pause(
    Promise.allSettled([
      media.microphone.open(),
      services.audioSession.start('walkie'),
      services.backgroundPushToTalk.beginTransmission(),
    ]),
  );
  return results.every(result => result.status === 'fulfilled');
}

/** Leaves alone whatever a room has taken over in the meantime. */
async function releaseAudio({ extra: { media, services }, getState }: ListenerApi): Promise<void> {
  const { audioSession, backgroundPushToTalk } = services;
  if (selectTalkStatus(getState()) === 'idle') {
    await backgroundPushToTalk.endTransmission();
    await backgroundPushToTalk.setSpeakerName(selectSpeakerLabel(getState()));
  }
  if (!selectAudibleRoom(getState())) {
    media.microphone.close();
    await audioSession.stop();
  } else if (!selectIsAudioInUse(getState())) {
    await audioSession.start('idle');
  }
}

/** Resolves only if the check fails. The server's outcome cancels it. */
async function runCheck(
  listenerApi: ListenerApi,
  offerId: string,
): Promise<RadioCheckOutcome | null> {
  const { delay, dispatch, extra, getState } = listenerApi;
  if (!(await acquireAudio(listenerApi))) {
    return 'noMicrophone';
  }
  const { iceServers } = getState().mediaSession;
  try {
    await runConnection(
      listenerApi,
      extra.media.createConnection(RADIO_CHECK_ID, iceServers, TRACK_LAYOUT),
      { type: 'radioCheck.join', offerId },
      () => dispatch(recordingStarted({ endsAtMs: Date.now() + RECORDING_LIMIT_MS })),
    );
  } catch (error) {
    listenerApi.throwIfCancelled();
    if (!(error instanceof RequestError)) {
      return 'blocked';
    }
    dispatch(toastShown(getErrorMessage(error)));
    return null;
  }
  await delay(OUTCOME_TIMEOUT_MS);
  return 'aborted';
}

async function sendSpeech({ delay, dispatch, extra, pause }: ListenerApi): Promise<void> {
  await pause(extra.media.startSending(RADIO_CHECK_ID));
  await delay(RECORDING_LIMIT_MS);
  dispatch(recordingFinished());
}

async function requestPlayback({
  extra: { media, realtime, services },
  pause,
}: ListenerApi): Promise<void> {
  await pause(media.stopSending());
  const sentPacketCount = await pause(media.getSentPacketCount(RADIO_CHECK_ID));
  // In a PushToTalk channel, iOS plays nothing unless it shows a speaker.
  await pause(services.backgroundPushToTalk.endTransmission());
  await pause(services.backgroundPushToTalk.setSpeakerName('Radio check'));
  realtime.send({ type: 'radioCheck.play', sentPacketCount });
}

/** A permission prompt also takes the app from the foreground, so that counts only once connected. */
function selectMustEndCheck(state: RootState): boolean {
  const status = selectRadioCheckStatus(state);
  const isInBackground = status !== 'connecting' && !selectIsForeground(state);
  return (
    status !== 'idle' && (isInBackground || !selectIsOnline(state) || selectIsAudioInUse(state))
  );
}

export function addRadioCheckListeners(startListening: StartListening): void {
  let offerId: string | undefined;

  startListening({
    predicate: (_action, state) => selectMustEndCheck(state),
    effect(_action, { dispatch, getState }) {
      dispatch(checkEnded(selectIsOnline(getState()) ? 'interrupted' : 'aborted'));
    },
  });

  startListening({
    predicate: matchChange(selectIsCheckRunning),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      if (selectIsCheckRunning(listenerApi.getState())) {
        offerId = nanoid();
        listenerApi.dispatch(checkEnded(await runCheck(listenerApi, offerId)));
      } else {
        offerId = undefined;
        listenerApi.extra.media.closeConnection(RADIO_CHECK_ID);
        listenerApi.extra.realtime.send({ type: 'radioCheck.leave' });
        await releaseAudio(listenerApi);
      }
    },
  });

  startListening({
    predicate: matchChange(selectRadioCheckStatus),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const status = selectRadioCheckStatus(listenerApi.getState());
      try {
        if (status === 'recording') {
          await sendSpeech(listenerApi);
        } else if (status === 'playing') {
          await requestPlayback(listenerApi);
        }
      } catch (error) {
        listenerApi.throwIfCancelled();
        listenerApi.dispatch(checkEnded('aborted'));
        throw error;
      }
    },
  });

  listenToEvent(startListening, 'radioCheck.closed', (event, { dispatch }) => {
    if (event.offerId === offerId) {
      dispatch(checkEnded(event.outcome));
    }
  });
}
