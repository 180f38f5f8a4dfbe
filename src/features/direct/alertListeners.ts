import { Vibration } from 'react-native';

import alertSound from '../../../assets/sounds/alert.wav';
import { api, type RoomNotification } from '../../api/generated';
import type { ListenerApi } from '../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../app/redux';
import { foregroundChanged, selectIsForeground } from '../base/connection/connectionSlice';
import { selectIsSignedIn } from '../base/session/sessionSlice';
import {
  selectAreNotificationsOn,
  selectRemainingMs,
} from '../notifications/notificationSelectors';
import { notificationsListed } from '../notifications/notificationsSlice';
import { notificationPressed, withdrawNotifications } from '../notifications/notificationThunks';
import { selectOnAirStatus } from '../onAir/onAirSelectors';
import { alertSeen, selectIncomingAlert } from './alertsSlice';

/** The length of `alert.wav`. */
const RING_INTERVAL_MS = 6030;
const VIBRATION_PATTERN_MS = [0, 1000, 1000];

/** In the background, the alert's notification rings instead. */
function selectForegroundAlert(state: RootState) {
  return selectIsForeground(state) ? selectIncomingAlert(state) : undefined;
}

/** On air, the room would hear the ring, so the phone only vibrates. */
function selectAudibleAlert(state: RootState) {
  const alert = selectForegroundAlert(state);
  return alert && !selectOnAirStatus(state) ? alert : undefined;
}

async function showAlertNotification(alert: RoomNotification, { extra, getState }: ListenerApi) {
  const remainingMs = selectRemainingMs(getState(), alert);
  if (selectAreNotificationsOn(getState()) && remainingMs > 0) {
    await extra.services.notificationDisplay.show(alert, remainingMs);
  }
}

/** Ends when the listener is cancelled. */
async function repeatRing(alert: RoomNotification, listenerApi: ListenerApi): Promise<void> {
  const { backgroundPushToTalk, soundPlayer } = listenerApi.extra.services;
  // In a PushToTalk channel only iOS may activate the audio session, so a notification plays the ring.
  const sound = backgroundPushToTalk.hasSystemTones()
    ? undefined
    : await soundPlayer.loadSound(alertSound, 'ring');
  try {
    while (!listenerApi.signal.aborted) {
      if (sound) {
        sound.play();
      } else {
        await showAlertNotification(alert, listenerApi);
      }
      await listenerApi.delay(RING_INTERVAL_MS);
    }
  } finally {
    sound?.release();
  }
}

function addRingListeners(startListening: StartListening): void {
  startListening({
    predicate: matchChange(selectForegroundAlert),
    effect(_action, { getState }) {
      Vibration.cancel();
      if (selectForegroundAlert(getState())) {
        Vibration.vibrate(VIBRATION_PATTERN_MS, true);
      }
    },
  });

  startListening({
    predicate: matchChange(selectAudibleAlert),
    async effect(_action, listenerApi) {
      listenerApi.cancelActiveListeners();
      const alert = selectAudibleAlert(listenerApi.getState());
      if (alert) {
        await repeatRing(alert, listenerApi);
      }
    },
  });

  // An unattended phone locks itself while it rings.
  startListening({
    actionCreator: foregroundChanged,
    async effect({ payload: isForeground }, listenerApi) {
      const alert = selectIncomingAlert(listenerApi.getState());
      if (alert && !isForeground) {
        await showAlertNotification(alert, listenerApi);
      }
    },
  });
}

export function addAlertListeners(startListening: StartListening): void {
  addRingListeners(startListening);

  startListening({
    actionCreator: notificationPressed,
    effect({ payload: notification }, { dispatch }) {
      if (notification.kind === 'alert') {
        dispatch(alertSeen(notification));
      }
    },
  });

  startListening({
    actionCreator: alertSeen,
    async effect({ payload: alert }, { dispatch, getState }) {
      await dispatch(
        withdrawNotifications(({ kind, roomId }) => kind === 'alert' && roomId === alert.roomId),
      );
      if (selectIsSignedIn(getState())) {
        await dispatch(api.endpoints.markAlertSeen.initiate({ alertId: alert.id }));
      }
    },
  });

  // Repeats the report for an alert that was seen before the app had connected.
  startListening({
    actionCreator: notificationsListed,
    async effect({ payload }, { dispatch, getState }) {
      const { seenIds } = getState().alerts;
      for (const { id } of payload.filter(item => seenIds.includes(item.id))) {
        await dispatch(api.endpoints.markAlertSeen.initiate({ alertId: id }));
      }
    },
  });
}
