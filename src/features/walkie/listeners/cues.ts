import { AccessibilityInfo } from 'react-native';

import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type StartListening } from '../../../app/redux';
import {
  cueRequested,
  mediaDisconnected,
  selectAudibleRoomId,
} from '../../base/mediaSession/mediaSessionSlice';
import { type Cue, CuePlayer } from '../lib/CuePlayer';
import {
  selectAudibleTurn,
  selectIsEmergencyAudible,
  selectSpeakerLabel,
} from '../playbackSelectors';
import { selectHasOutage } from '../talkSelectors';
import { selectTalkState, selectTalkStatus, selectTurn } from '../talkSlice';

const WARNING_LEAD_TIME_MS = 5000;
/** The last packets of a turn are still in the jitter buffer when its end is announced. */
const END_CLICK_DELAY_MS = 80;
/** A listener is told only about an outage that lasts this long. */
const OUTAGE_NOTICE_DELAY_MS = 2000;

export function addCueListeners(startListening: StartListening): void {
  const cuePlayer = new CuePlayer();

  function playCue(cue: Cue, { extra, getState }: ListenerApi): void {
    const { areSoundsEnabled, isVibrationEnabled } = getState().preferences;
    // In a PushToTalk channel, iOS plays its own tones, and only iOS may activate the audio session.
    const isSoundAllowed =
      !extra.services.backgroundPushToTalk.hasSystemTones() ||
      cue === 'warning' ||
      cue === 'interrupted' ||
      selectAudibleTurn(getState());
    if (areSoundsEnabled && isSoundAllowed) {
      cuePlayer.playSound(cue);
    }
    if (isVibrationEnabled) {
      cuePlayer.playVibration(cue);
    }
  }

  startListening({
    predicate: matchChange(selectAudibleRoomId),
    effect(_action, listenerApi) {
      listenerApi.unsubscribe();
      return cuePlayer.loadSounds(listenerApi.extra.services.soundPlayer);
    },
  });

  startListening({
    actionCreator: cueRequested,
    effect: ({ payload: cue }, listenerApi) => playCue(cue, listenerApi),
  });

  startListening({
    predicate: matchChange(selectTalkStatus),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const talkState = selectTalkState(listenerApi.getState());
      if ('outcome' in talkState && talkState.outcome && talkState.outcome !== 'cancelled') {
        playCue(talkState.outcome, listenerApi);
      } else if (talkState.status === 'transmitting') {
        playCue('granted', listenerApi);
        const endsAtMs = selectTurn(listenerApi.getState(), talkState.roomId)?.endsAtMs ?? 0;
        await listenerApi.delay(endsAtMs - WARNING_LEAD_TIME_MS - Date.now());
        playCue('warning', listenerApi);
      }
    },
  });

  startListening({
    predicate: matchChange(state => selectAudibleTurn(state)?.turnId),
    async effect(_action, { cancelActiveListeners, delay, extra, getState }) {
      cancelActiveListeners();
      const speakerLabel = selectAudibleTurn(getState()) && selectSpeakerLabel(getState());
      if (speakerLabel) {
        AccessibilityInfo.announceForAccessibility(`${speakerLabel} is talking`);
        // Resolves when the system has activated audio output.
        await extra.services.backgroundPushToTalk.setSpeakerName(speakerLabel);
      } else {
        await delay(END_CLICK_DELAY_MS);
      }
      const { mediaSession, preferences } = getState();
      const isEmergency = selectIsEmergencyAudible(getState());
      const startCue = isEmergency ? 'emergency' : 'granted';
      if (
        (preferences.areSoundsEnabled || isEmergency) &&
        mediaSession.connectedRoomIds.length > 0 &&
        !mediaSession.isInterrupted
      ) {
        cuePlayer.playSound(speakerLabel ? startCue : 'ended');
      }
    },
  });

  startListening({
    actionCreator: mediaDisconnected,
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      // A speaker has already been told by the outcome of the turn.
      if (
        selectTalkStatus(listenerApi.getState()) !== 'idle' ||
        !selectHasOutage(listenerApi.getState())
      ) {
        return;
      }
      await listenerApi.delay(OUTAGE_NOTICE_DELAY_MS);
      if (selectHasOutage(listenerApi.getState())) {
        playCue('disconnected', listenerApi);
      }
    },
  });
}
