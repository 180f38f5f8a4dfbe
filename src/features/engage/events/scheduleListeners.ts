import { api } from '../../../api/generated';
import type { StartListening } from '../../../app/redux';
import { refetchOnEvent } from '../../base/rooms/audiencePacing';

export function addScheduleListeners(startListening: StartListening): void {
  refetchOnEvent(startListening, 'schedule.changed', (_roomId, { dispatch }) => {
    dispatch(api.util.invalidateTags(['ScheduledEvents']));
  });
}
