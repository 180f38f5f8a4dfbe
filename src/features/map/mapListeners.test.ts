import { createMemoryStorage, createTestRuntime } from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { roomsLoaded } from '../rooms/roomsSlice';
import { selectMeetPins } from './mapSlice';

const roomId = testRoom.id;
const PIN = { id: 'pin-1', roomId, creatorId: 'user-2', label: 'Gate B', lat: 43.77, lng: 11.25 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const listPins = store => selectMeetPins(store.getState(), roomId);

async function receiveEvent(event) {
  FakeWebSocket.getLatest().receive({ roomId, ...event });
  await jest.advanceTimersByTimeAsync(500);
}

async function startWithPin() {
  const storage = createMemoryStorage({ 'v1:account': JSON.stringify({ user: testUser }) });
  const { store } = await createTestRuntime({ storage });
  store.dispatch(roomsLoaded([testRoom]));
  await receiveEvent({ type: 'pin.created', pin: PIN });
  return { store, storage };
}

it('keeps a pin through a restart without a response from the server', async () => {
  const { storage } = await startWithPin();

  const { store } = await createTestRuntime({ storage });

  expect(listPins(store)).toEqual([PIN]);
});

it("replaces a member's earlier pin", async () => {
  const { store } = await startWithPin();

  await receiveEvent({ type: 'pin.created', pin: { ...PIN, id: 'pin-2' } });

  expect(listPins(store)).toMatchObject([{ id: 'pin-2' }]);
});

it('forgets the pins of a room that the user has left', async () => {
  const { store } = await startWithPin();

  store.dispatch(roomsLoaded([]));

  expect(listPins(store)).toEqual([]);
});
