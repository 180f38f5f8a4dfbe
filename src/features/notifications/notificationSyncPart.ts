import type { SyncPart } from '../base/connection/syncThunks';
import { syncCursorAdvanced } from './notificationsSlice';
import { applyNotifications } from './notificationThunks';

export const notificationSyncPart: SyncPart = async (dispatch, getState, { services }) => {
  const shownNotifications = await services.notificationDisplay
    .listShown()
    .catch(services.crashReporter.reportError);
  const shownIds = shownNotifications?.map(({ id }) => id) ?? [];
  return {
    cursors: { notifications: { shownIds, createdSince: getState().notifications.createdSince } },
    async applyChanges({ notifications }) {
      if (notifications) {
        dispatch(syncCursorAdvanced(notifications.nextCreatedSince));
        await dispatch(applyNotifications(notifications.items, shownIds));
      }
    },
  };
};
