import { isAnyOf } from '@reduxjs/toolkit';

import type { EmergencyPage } from '../../../api/generated';
import { getEventAction } from '../../../api/serverEvents';
import { listenToEvent } from '../../../app/listenToEvent';
import type { StartListening } from '../../../app/redux';
import { selectIsOnline } from '../../base/connection/connectionSlice';
import { toastShown } from '../../base/toast/toastSlice';
import { withdrawNotifications } from '../../notifications/notificationThunks';
import { selectEmergencies, selectIsOwnEmergency } from '../emergencySelectors';
import { emergenciesLoaded, emergenciesOutdated } from '../emergencySlice';

const RETRY_DELAY_MS = 5000;

const membersChanged = getEventAction('members.changed');

/** Each emergency event is included, because it outdates a response that is on its way. */
const isReloadEvent = isAnyOf(
  emergenciesOutdated,
  getEventAction('membership.updated'),
  getEventAction('emergency.updated'),
  getEventAction('emergency.cleared'),
);

export function addSynchronizationListeners(startListening: StartListening): void {
  startListening({
    // An emergency is deleted with its sender's membership.
    predicate: (action, state) =>
      isReloadEvent(action) ||
      (membersChanged.match(action) &&
        state.emergency.items.some(({ roomId }) => roomId === action.payload.roomId)),
    async effect(_action, { cancelActiveListeners, delay, dispatch, extra, getState, pause }) {
      cancelActiveListeners();
      while (selectIsOnline(getState())) {
        // RTK Query would answer with the outdated request that is still running.
        const request = extra.http.request<EmergencyPage>({ url: '/emergencies' });
        const page = await pause(request.catch(() => undefined));
        if (page && selectIsOnline(getState())) {
          dispatch(emergenciesLoaded(page.items));
          return;
        }
        await delay(RETRY_DELAY_MS);
      }
    },
  });

  listenToEvent(startListening, 'emergency.cleared', ({ emergencyId }, listenerApi) => {
    const state = listenerApi.getOriginalState();
    const emergency = selectEmergencies(state).find(({ id }) => id === emergencyId);
    if (emergency) {
      const owner = selectIsOwnEmergency(state, emergency)
        ? 'Your'
        : `${emergency.sender.displayName}’s`;
      listenerApi.dispatch(toastShown(`${owner} emergency was cleared.`));
    }
    return listenerApi.dispatch(
      withdrawNotifications(({ subjectId }) => subjectId === emergencyId),
    );
  });
}
