import { createSharingRuntime } from '../../../test/createSharingRuntime';
import { createMemoryStorage, createTestRuntime } from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { api } from '../../api/generated';
import { listeningStarted } from '../base/mediaSession/mediaSessionSlice';
import { roomsLoaded } from '../base/rooms/roomsSlice';
import { positionMeasured, selectMeetPins, selectSite } from './mapSlice';

const roomId = testRoom.id;
const PIN = { id: 'pin-1', roomId, creatorId: 'user-2', label: 'Gate B', lat: 43.77, lng: 11.25 };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const listMeetPins = store => selectMeetPins(store.getState(), roomId);

async function receiveEvent(event) {
  FakeWebSocket.getLatest().receive({ roomId, ...event });
  await jest.advanceTimersByTimeAsync(500);
}

async function startWithMeetPin() {
  const storage = createMemoryStorage({ 'v1:account': JSON.stringify({ user: testUser }) });
  const { store } = await createTestRuntime({ storage });
  store.dispatch(roomsLoaded([testRoom]));
  await receiveEvent({ type: 'pin.created', pin: PIN });
  return { store, storage };
}

it('keeps a pin through a restart without a response from the server', async () => {
  const { storage } = await startWithMeetPin();

  const { store } = await createTestRuntime({ storage });

  expect(listMeetPins(store)).toEqual([PIN]);
});

it("replaces a member's earlier pin", async () => {
  const { store } = await startWithMeetPin();

  await receiveEvent({ type: 'pin.created', pin: { ...PIN, id: 'pin-2' } });

  expect(listMeetPins(store)).toMatchObject([{ id: 'pin-2' }]);
});

it('forgets the pins of a room that the user has left', async () => {
  const { store } = await startWithMeetPin();

  store.dispatch(roomsLoaded([]));

  expect(listMeetPins(store)).toEqual([]);
});

it('ignores a site that arrives after a newer one', async () => {
  const { store } = await startWithMeetPin();
  const site = { plan: null, points: [PIN] };

  await receiveEvent({ type: 'site.changed', site, version: 2 });
  await receiveEvent({ type: 'site.changed', site: { plan: null, points: [] }, version: 1 });

  expect(selectSite(store.getState(), roomId)).toEqual(site);
});

it("keeps the talk room's positions while its map is closed", async () => {
  const roomMap = { pins: [], locations: [{ userId: 'user-2', mode: 'exact' }] };
  const { dispatch, getState } = await createSharingRuntime('exact', {
    [`GET /rooms/${roomId}/map`]: roomMap,
  });
  dispatch(listeningStarted(roomId));

  await jest.advanceTimersByTimeAsync(120_000);

  expect(api.endpoints.getRoomMap.select({ roomId })(getState()).data).toEqual(roomMap);
});

it.each([
  [59_000, 1],
  [60_000, 0],
])('has, %d ms into the last minute of a share, %d positions', async (durationMs, expected) => {
  const expiresAt = new Date(Date.now() + 60_000).toISOString();
  const roomMap = { pins: [], locations: [{ userId: 'user-2', mode: 'exact', expiresAt }] };
  const { store } = await createTestRuntime({}, { [`GET /rooms/${roomId}/map`]: roomMap });
  store.dispatch(api.endpoints.getRoomMap.initiate({ roomId }));

  await jest.advanceTimersByTimeAsync(durationMs);

  const { data } = api.endpoints.getRoomMap.select({ roomId })(store.getState());
  expect(data.locations).toHaveLength(expected);
});

it.each([
  [119_000, undefined],
  [120_000, 'unavailable'],
])('has, %d ms after the last position, failure %s', async (durationMs, expected) => {
  const { store } = await createTestRuntime();
  store.dispatch(positionMeasured({ lat: 0, lng: 0, accuracyM: 5, measuredAtMs: Date.now() }));

  await jest.advanceTimersByTimeAsync(durationMs);

  expect(store.getState().map.failure).toBe(expected);
});
