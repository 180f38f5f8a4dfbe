import { api } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import type { StartListening } from '../../app/redux';

export function addScheduleListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'schedule.changed', (_event, { dispatch }) => {
    dispatch(api.util.invalidateTags(['ScheduledEvents']));
  });
}
