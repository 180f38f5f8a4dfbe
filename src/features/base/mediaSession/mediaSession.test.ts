import { createWalkieRuntime } from '../../../../test/createWalkieRuntime';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { roomsLoaded } from '../rooms/roomsSlice';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('leaves the audio instead of joining a call when a walkie room becomes a conference', async () => {
  const { store } = await createWalkieRuntime();
  const { sentEvents } = FakeWebSocket.getLatest();
  sentEvents.length = 0;

  store.dispatch(roomsLoaded([{ ...testRoom, mode: 'conference' }]));
  await jest.advanceTimersByTimeAsync(1000);

  const mediaEventTypes = sentEvents
    .map(({ type }) => type)
    .filter(type => type.startsWith('media.'));
  expect(mediaEventTypes).toEqual(['media.leave']);
});
