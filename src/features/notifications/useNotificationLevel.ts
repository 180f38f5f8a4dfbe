import { type NotificationLevel, useListNotificationLevelsQuery } from '../../api/generated';

/** Returns `undefined` until the levels have loaded. */
export function useNotificationLevel(roomId: string): NotificationLevel | undefined {
  const { data } = useListNotificationLevelsQuery();
  return data?.items.find(item => item.roomId === roomId)?.level;
}
