import { createSharingRuntime } from '../../../test/createSharingRuntime';
import { createMemoryStorage, createTestRuntime } from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { RequestError } from '../../api/errors';
import { changeLocationMode } from './mapThunks';

const HOUR_MS = 3_600_000;
const MODE_PATH = `/rooms/${testRoom.id}/location-mode`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const getTimestampIn = durationMs => new Date(Date.now() + durationMs).toISOString();

/** Lets time pass without running a timer, as in a suspended app, which then reconnects. */
function resumeAfter(durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  FakeWebSocket.getLatest().receive({ type: 'connection.ready', serverTime: getTimestampIn(0) });
}

async function listModeRequests({ http }) {
  await jest.advanceTimersByTimeAsync(4000);
  return http.request.mock.calls.flatMap(([{ url, data }]) => (url === MODE_PATH ? data : []));
}

it('shares for 8 hours by default', async () => {
  const app = await createSharingRuntime('off');
  const expiresAt = getTimestampIn(8 * HOUR_MS);

  await app.dispatch(changeLocationMode(testRoom.id, 'exact'));

  expect(await listModeRequests(app)).toEqual([{ mode: 'exact', expiresAt }]);
});

it('keeps the end on a switch to approximate', async () => {
  const expiresAt = getTimestampIn(HOUR_MS);
  const app = await createSharingRuntime('exact', {}, expiresAt);

  await app.dispatch(changeLocationMode(testRoom.id, 'approx'));

  expect(await listModeRequests(app)).toEqual([{ mode: 'approx', expiresAt }]);
});

it('stops measuring at the end, without an event from the server', async () => {
  const app = await createSharingRuntime('exact', {}, getTimestampIn(5000));
  expect(app.isWatching()).toBe(true);

  await jest.advanceTimersByTimeAsync(5000);

  expect(app.isWatching()).toBe(false);
});

it('measures nothing when the app opens after the end', async () => {
  const app = await createSharingRuntime('exact', {}, getTimestampIn(-HOUR_MS));

  expect(app.services.geolocation.watchPosition).not.toHaveBeenCalled();
});

it('sends no position when the end passed while the app was suspended', async () => {
  const app = await createSharingRuntime('exact', {}, getTimestampIn(HOUR_MS));
  resumeAfter(2 * HOUR_MS);

  app.reportPosition();

  expect(app.listUpdates()).toEqual([]);
});

it('does not start sharing that ended before it could be sent', async () => {
  const app = await createSharingRuntime('off');
  app.http.request.mockRejectedValue(new RequestError('no_connection', 'Network Error'));
  await app.dispatch(changeLocationMode(testRoom.id, 'exact'));

  resumeAfter(9 * HOUR_MS);

  expect((await listModeRequests(app)).at(-1).mode).toBe('off');
});

it('sends an Off that was chosen during an earlier request, after it', async () => {
  const app = await createSharingRuntime('off', { [`PUT ${MODE_PATH}`]: testRoom.membership });

  void app.dispatch(changeLocationMode(testRoom.id, 'exact'));
  void app.dispatch(changeLocationMode(testRoom.id, 'off'));

  expect(await listModeRequests(app)).toMatchObject([{ mode: 'exact' }, { mode: 'off' }]);
});

it.each(['off', 'approx'])('sends the mode %s that release 1.0 had queued', async mode => {
  const storage = createMemoryStorage({
    'v1:account': JSON.stringify({ user: testUser }),
    'v1:map': JSON.stringify({ queuedModes: { [testRoom.id]: mode }, formatVersion: 0 }),
  });
  const expiresAt = getTimestampIn(8 * HOUR_MS);

  const { dependencies } = await createTestRuntime({ storage });

  expect(await listModeRequests(dependencies)).toEqual([{ mode, expiresAt }]);
});
