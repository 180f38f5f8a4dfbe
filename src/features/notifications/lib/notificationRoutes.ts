import type { RoomNotification } from '../../../api/generated';
import type { routeRequested } from '../../../navigation/navigationSlice';

type Route = Parameters<typeof routeRequested>[0];

/** Returns the route that a tap on the notification opens. */
export function getNotificationRoute({ kind, roomId, subjectId }: RoomNotification): Route {
  switch (kind) {
    case 'message':
      return { name: 'Room', params: { roomId, screen: 'Chat', params: { messageId: subjectId } } };
    case 'meet_pin':
      return { name: 'Room', params: { roomId, screen: 'Map' } };
    case 'event_reminder':
    case 'event_rescheduled':
    case 'event_cancelled':
      return { name: 'Room', params: { roomId, screen: 'Engage', params: { section: 'events' } } };
    case 'invite':
      return { name: 'Home', params: { screen: 'Rooms' } };
    case 'alert':
    case 'emergency':
    case 'broadcast_live':
    case 'call_started':
      return { name: 'Room', params: { roomId, screen: 'Live' } };
    case 'member_waiting':
      return { name: 'HostTools', params: { roomId, tab: 'people' } };
    case 'report':
      return { name: 'HostTools', params: { roomId, tab: 'reports' } };
  }
}

/** Returns the name of the screen or room tab that a tap on `notification` focuses. */
export function getScreenName(notification: RoomNotification): string | undefined {
  const route = getNotificationRoute(notification);
  return route.name === 'Room' ? route.params.screen : route.name;
}
