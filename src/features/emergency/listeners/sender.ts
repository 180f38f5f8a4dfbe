import { api, type Emergency } from '../../../api/generated';
import type { ListenerApi } from '../../../app/listenToEvent';
import type { RootState, StartListening } from '../../../app/redux';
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

/** Only an emergency that this phone is sending counts, so the server cannot ask for a position. */
function findConfirmedEmergency(state: RootState, previousState: RootState): Emergency | undefined {
  return listNewEmergencies(state, previousState).find(
    emergency =>
      emergency.roomId === previousState.emergency.attempt?.roomId &&
      selectIsOwnEmergency(state, emergency),
  );
}

async function sharePosition(
  emergency: Emergency,
  { condition, delay, dispatch, getState }: ListenerApi,
): Promise<void> {
  const deadlineMs = Date.now() + POSITION_TIMEOUT_MS;
  const isAccurate = () => (getState().map.position?.accuracyM ?? Infinity) <= TARGET_ACCURACY_M;
  const isOpen = () => getState().emergency.items.some(({ id }) => id === emergency.id);

  await dispatch(requestPosition());
  if (!isAccurate()) {
    await condition(isAccurate, ACCURACY_TIMEOUT_MS);
  }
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
  startListening({
    predicate: (_action, state, previousState) =>
      findConfirmedEmergency(state, previousState) !== undefined,
    async effect(_action, listenerApi) {
      const { dispatch, extra, getOriginalState, getState } = listenerApi;
      const emergency = findConfirmedEmergency(getState(), getOriginalState());
      if (emergency) {
        dispatch(attemptEnded());
        dispatch(watchRetained());
        // The sender can lock the phone, whose timers then stop.
        extra.services.wakeLock.acquireLock('emergencyPosition', POSITION_TIMEOUT_MS);
        await sharePosition(emergency, listenerApi).finally(() => {
          dispatch(watchReleased());
          extra.services.wakeLock.releaseLock('emergencyPosition');
        });
      }
    },
  });

  startListening({
    matcher: api.endpoints.raiseEmergency.matchPending,
    async effect(_action, { condition, dispatch, getState }) {
      if (selectIsEmergencyTurnPending(getState())) {
        await condition((_nextAction, state) => !selectIsEmergencyTurnPending(state));
      }
      if (selectTalkStatus(getState()) !== 'transmitting') {
        dispatch(toastShown('Your voice isn’t being sent.'));
      }
    },
  });
}
