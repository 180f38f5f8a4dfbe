import { mediaDisconnected } from '../base/mediaSession/mediaSessionSlice';
import { talkSlice } from './talkSlice';

it.each([
  ['hold', 'releasing'],
  ['captured', 'transmitting'],
])('leaves a "%s" press %s when its media connection closes', (press, expectedStatus) => {
  const machine = { status: 'transmitting', press, roomId: 'room-1', turnId: 'turn-1' };

  const state = talkSlice.reducer(
    { ...talkSlice.getInitialState(), machine },
    mediaDisconnected('room-1'),
  );

  expect(state.machine.status).toBe(expectedStatus);
});
