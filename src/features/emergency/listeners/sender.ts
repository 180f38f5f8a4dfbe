import { api, type Emergency } from '../../../api/generated';
import type { ListenerApi } from '../../../app/listenToEvent';
import { matchChange, type RootState, type StartListening } from '../../../app/redux';
import { waitUntil } from '../../../app/waitUntil';
import { toastShown } from '../../base/toast/toastSlice';
import { watchReleased, watchRetained } from '../../map/mapSlice';
import { requestPosition } from '../../map/mapThunks';
import { selectTalkStatus } from '../../walkie/talkSlice';
import {
  listNewEmergencies,
  selectIsEmergencyTurnPending,
  selectIsOwnEmergency,
} from '../emergencySelectors';
import { attemptEnded } from '../emergencySlice';
import { sendEmergencyPosition } from '../emergencyThunks';

/** A first fix often comes from cell towers, so a better one gets a few seconds. */
const TARGET_ACCURACY_M = 100;
const ACCURACY_TIMEOUT_MS = 5000;
const POSITION_RETRY_DELAY_MS = 2000;
const POSITION_TIMEOUT_MS = 5 * 60_000;
const LOCK_NAME = 'emergencyPosition';

/** Only an emergency that this phone is sending counts, so the server cannot ask for a position. */
function findConfirmedEmergency(state: RootState, previousState: RootState): Emergency | undefined {
  return listNewEmergencies(state, previousState).find(
    emergency =>
      emergency.roomId === previousState.emergency.attempt?.roomId &&
      selectIsOwnEmergency(state, emergency),
  );
}

function selectIsAwaitingConfirmation({ emergency: { attempt } }: RootState): boolean {
  return attempt !== null && !attempt.errorCode;
}

function selectIsPositionAccurate(state: RootState): boolean {
  return (state.map.position?.accuracyM ?? Infinity) <= TARGET_ACCURACY_M;
}

async function sharePosition(emergency: Emergency, listenerApi: ListenerApi): Promise<void> {
  const { delay, dispatch, getState } = listenerApi;
  const deadlineMs = Date.now() + POSITION_TIMEOUT_MS;
  const isOpen = () => getState().emergency.items.some(({ id }) => id === emergency.id);

  await waitUntil(listenerApi, state => !state.map.isRequestingPermission);
  await waitUntil(listenerApi, selectIsPositionAccurate, ACCURACY_TIMEOUT_MS);
  while (isOpen() && Date.now() < deadlineMs) {
    const { position } = getState().map;
    if (position) {
      const [{ status }] = await Promise.allSettled([
        dispatch(sendEmergencyPosition(emergency, position)),
      ]);
      if (status === 'fulfilled') {
        return;
      }
    }
    await delay(POSITION_RETRY_DELAY_MS);
  }
}

export function addSenderListeners(startListening: StartListening): void {
  // First, so that it retains the watch before the next listener releases it.
  startListening({
    predicate: (_action, state, previousState) =>
      findConfirmedEmergency(state, previousState) !== undefined,
    async effect(_action, listenerApi) {
      const { dispatch, getOriginalState, getState } = listenerApi;
      const emergency = findConfirmedEmergency(getState(), getOriginalState());
      if (emergency) {
        dispatch(watchRetained());
        dispatch(attemptEnded());
        await sharePosition(emergency, listenerApi).finally(() => dispatch(watchReleased()));
      }
    },
  });

  // Neither system lets a locked phone start measuring, so this does not wait for the server.
  startListening({
    predicate: matchChange(selectIsAwaitingConfirmation),
    async effect(_action, { dispatch, getState }) {
      if (selectIsAwaitingConfirmation(getState())) {
        dispatch(watchRetained());
        await dispatch(requestPosition());
      } else {
        dispatch(watchReleased());
      }
    },
  });

  // A locked phone would stop its timers, and Android would withhold its positions.
  startListening({
    predicate: matchChange(state => state.map.watchRetainCount),
    async effect(_action, { extra, getState }) {
      const { backgroundActivity, wakeLock } = extra.services;
      if (getState().map.watchRetainCount > 0) {
        wakeLock.acquireLock(LOCK_NAME, POSITION_TIMEOUT_MS);
        await backgroundActivity.start('emergency', 'Finding your position');
      } else {
        wakeLock.releaseLock(LOCK_NAME);
        await backgroundActivity.stop('emergency');
      }
    },
  });

  startListening({
    matcher: api.endpoints.raiseEmergency.matchPending,
    async effect(_action, listenerApi) {
      await waitUntil(listenerApi, state => !selectIsEmergencyTurnPending(state));
      if (selectTalkStatus(listenerApi.getState()) !== 'transmitting') {
        listenerApi.dispatch(toastShown('Your voice isn’t being sent.'));
      }
    },
  });
}
