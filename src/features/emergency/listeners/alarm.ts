import { AccessibilityInfo, Vibration } from 'react-native';

import alarmSound from '../../../../assets/sounds/alarm.wav';
import { type ListenerApi, listenToEvent } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
import { selectIsForeground } from '../../base/connection/connectionSlice';
import {
  selectAudibleRoomId,
  selectWalkieRoomIds,
} from '../../base/mediaSession/mediaSessionSlice';
import { selectRemainingMs } from '../../notifications/notificationSelectors';
import { selectOnAirStatus } from '../../onAir/onAirSelectors';
import { selectAudibleTurn, selectIsEmergencyAudible } from '../../walkie/playbackSelectors';
import { listNewEmergencies, selectIsOwnEmergency } from '../emergencySelectors';

/** The length of `alarm.wav`. */
const ALARM_DURATION_MS = 3030;
/** Puts the alarm at -32 dBFS, about 12 dB below speech. */
const VOLUME_UNDER_SPEECH = 0.05;
const VIBRATION_PATTERN_MS = [0, 700, 300, 700, 300, 700];

/** The alarm must neither mask a voice nor enter the microphone. */
function selectAlarmVolume(state: RootState): number {
  if (selectOnAirStatus(state) === 'sending') {
    return 0;
  }
  return selectAudibleTurn(state) ? VOLUME_UNDER_SPEECH : 1;
}

/** In the background, a room that is switched off sounds only through its notification. */
function findAlarmingEmergency(state: RootState, previousState: RootState) {
  return listNewEmergencies(state, previousState).find(
    emergency =>
      !selectIsOwnEmergency(state, emergency) &&
      (selectIsForeground(state) || selectWalkieRoomIds(state).includes(emergency.roomId)),
  );
}

/** In a PushToTalk channel only iOS may activate the audio session, which it does for a turn. */
function canPlaySound({ extra, getState }: ListenerApi): boolean {
  return (
    !extra.services.backgroundPushToTalk.hasSystemTones() ||
    selectAudibleTurn(getState()) !== undefined
  );
}

async function playAlarm({ condition, extra, getState }: ListenerApi): Promise<void> {
  const usage = selectAudibleRoomId(getState()) ? 'room' : 'ring';
  const sound = await extra.services.soundPlayer.loadSound(alarmSound, usage);
  const endsAtMs = Date.now() + ALARM_DURATION_MS;
  let volume = selectAlarmVolume(getState());
  const hasVolumeChanged = () => selectAlarmVolume(getState()) !== volume;
  try {
    sound.setVolume(volume);
    sound.play();
    while (await condition(hasVolumeChanged, endsAtMs - Date.now())) {
      volume = selectAlarmVolume(getState());
      sound.setVolume(volume);
    }
  } finally {
    sound.release();
  }
}

/** The alarm ignores the settings for talk sounds and vibration. */
export function addAlarmListeners(startListening: StartListening): void {
  startListening({
    // It is quiet under the sender's turn, so it sounds again after that.
    predicate: (_action, state, previousState) =>
      findAlarmingEmergency(state, previousState) !== undefined ||
      (selectIsEmergencyAudible(previousState) && !selectIsEmergencyAudible(state)),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const emergency = findAlarmingEmergency(
        listenerApi.getState(),
        listenerApi.getOriginalState(),
      );
      if (emergency) {
        AccessibilityInfo.announceForAccessibility(
          `Emergency: ${emergency.sender.displayName} needs help`,
        );
      }
      Vibration.vibrate(VIBRATION_PATTERN_MS);
      if (canPlaySound(listenerApi)) {
        await playAlarm(listenerApi);
      }
    },
  });

  listenToEvent(startListening, 'notification.created', async ({ notification }, listenerApi) => {
    const state = listenerApi.getState();
    if (
      notification.kind === 'emergency' &&
      selectIsForeground(state) &&
      !canPlaySound(listenerApi)
    ) {
      const { notificationDisplay } = listenerApi.extra.services;
      await notificationDisplay.show(notification, selectRemainingMs(state, notification));
    }
  });
}
