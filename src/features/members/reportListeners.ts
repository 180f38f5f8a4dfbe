import { api } from '../../api/generated';
import { listenToEvent } from '../../app/listenToEvent';
import type { StartListening } from '../../app/redux';

export function addReportListeners(startListening: StartListening): void {
  listenToEvent(startListening, 'reports.changed', (_event, { dispatch }) => {
    dispatch(api.util.invalidateTags(['Reports']));
  });
}
