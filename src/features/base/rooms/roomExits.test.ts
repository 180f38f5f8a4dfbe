import { getEventAction } from '../../../api/serverEvents';
import { roomsLoaded, roomsSlice } from './roomsSlice';

it.each([
  ['waiting', 'removed', 'denied'],
  ['waiting', 'banned', 'banned'],
  ['active', 'removed', 'removed'],
])('explains a change from %s to %s as "%s"', (oldStatus, status, reason) => {
  const room = { id: 'room', name: 'Road Trip', membership: { status: oldStatus } };
  const event = getEventAction('membership.updated')({ roomId: room.id, membership: { status } });

  const state = roomsSlice.reducer(roomsSlice.reducer(undefined, roomsLoaded([room])), event);

  expect(state.exits).toEqual({ [room.id]: { roomName: room.name, reason } });
});
