import { createSharingRuntime, POSITION } from '../../../test/createSharingRuntime';
import { testRoom } from '../../../test/fixtures';
import { RequestError } from '../../api/errors';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { listeningStarted } from '../base/mediaSession/mediaSessionSlice';
import { signedOut } from '../base/session/sessionSlice';
import { snapToCell } from './lib/snapToCell';
import { mapVisibilityChanged } from './mapSlice';
import { changeLocationMode, requestPosition } from './mapThunks';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.clearAllTimers());

it('does not measure a position merely because the map is open', async () => {
  const app = await createSharingRuntime('off');

  app.dispatch(mapVisibilityChanged(true));

  expect(app.isWatching()).toBe(false);
});

it('asks for the permission when the map opens on a new phone that already shares', async () => {
  const app = await createSharingRuntime('exact');
  app.reportFailure('denied');

  app.dispatch(mapVisibilityChanged(true));

  expect(app.services.geolocation.requestPermission).toHaveBeenCalledTimes(1);
});

it('sends nothing when the user only centres the map on their position', async () => {
  const app = await createSharingRuntime('off');
  app.dispatch(mapVisibilityChanged(true));
  await app.dispatch(requestPosition());

  app.reportPosition();

  expect(app.listUpdates()).toEqual([]);
});

it('snaps an approximate position before sending it', async () => {
  const app = await createSharingRuntime('approx');

  app.reportPosition();

  expect(app.listUpdates()).toMatchObject([snapToCell(POSITION)]);
});

it('sends only the newest position of each 15 seconds', async () => {
  const app = await createSharingRuntime('exact');

  for (const lat of [1, 2, 3]) {
    app.reportPosition({ lat });
    await jest.advanceTimersByTimeAsync(4000);
  }
  expect(app.listUpdates()).toMatchObject([{ lat: 1 }]);

  await jest.advanceTimersByTimeAsync(3000);
  expect(app.listUpdates()).toMatchObject([{ lat: 1 }, { lat: 3 }]);
});

it('sends an unchanged position again after a failure', async () => {
  const app = await createSharingRuntime('exact');
  app.request.mockRejectedValueOnce(new RequestError('no_connection', 'The socket closed'));
  app.reportPosition();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(app.listUpdates()).toMatchObject([POSITION, POSITION]);
});

it('sends no exact position while a switch to approximate is unconfirmed', async () => {
  const app = await createSharingRuntime('exact');
  void app.dispatch(changeLocationMode(testRoom.id, 'approx'));
  await jest.advanceTimersByTimeAsync(0);

  app.reportPosition();

  expect(app.listUpdates()).toEqual([]);
});

it('sends the position in the new mode as soon as the switch is confirmed', async () => {
  const app = await createSharingRuntime('exact', {
    [`PUT /rooms/${testRoom.id}/location-mode`]: { ...testRoom.membership, locationMode: 'approx' },
  });
  app.reportPosition();

  await app.dispatch(changeLocationMode(testRoom.id, 'approx'));
  await jest.advanceTimersByTimeAsync(0);

  expect(app.listUpdates()).toMatchObject([POSITION, snapToCell(POSITION)]);
});

describe('after sharing was turned off without a connection', () => {
  async function disableSharing() {
    const app = await createSharingRuntime('exact');
    app.http.request.mockRejectedValue(new RequestError('no_connection', 'Network Error'));
    await app.dispatch(changeLocationMode(testRoom.id, 'off'));
    await jest.advanceTimersByTimeAsync(100);
    return app;
  }

  it('sends no position', async () => {
    const app = await disableSharing();

    app.reportPosition();

    expect(app.listUpdates()).toEqual([]);
  });

  it('stops measuring', async () => {
    expect((await disableSharing()).isWatching()).toBe(false);
  });

  it('stays off when the server fails on the next attempt', async () => {
    const app = await disableSharing();
    app.http.request.mockRejectedValue(new RequestError('service_unavailable', 'No database'));

    await jest.advanceTimersByTimeAsync(4000);

    expect(app.isWatching()).toBe(false);
  });

  it('sends the mode until the server confirms it', async () => {
    const app = await disableSharing();
    app.http.request.mockClear().mockResolvedValue({ ...testRoom.membership, locationMode: 'off' });

    await jest.advanceTimersByTimeAsync(10_000);

    const modeCalls = app.http.request.mock.calls.filter(([{ url }]) =>
      url.endsWith('/location-mode'),
    );
    expect(modeCalls).toMatchObject([[{ data: { mode: 'off' } }]]);
  });
});

it('stops measuring in the background when the room is not audible', async () => {
  const app = await createSharingRuntime('exact');

  app.dispatch(foregroundChanged(false));

  expect(app.isWatching()).toBe(false);
});

it('keeps sharing with the audible room in the background', async () => {
  const app = await createSharingRuntime('exact');
  app.dispatch(listeningStarted(testRoom.id));
  app.dispatch(foregroundChanged(false));

  app.reportPosition();

  expect(app.listUpdates()).toMatchObject([POSITION]);
});

it('names the audible room in the background indicator', async () => {
  const app = await createSharingRuntime('exact');
  app.dispatch(listeningStarted(testRoom.id));

  app.reportPosition();
  await jest.advanceTimersByTimeAsync(0);

  expect(app.services.backgroundActivity.start).toHaveBeenCalledWith(
    'location',
    'Sharing your location with Main Stage Crew',
  );
});

it('measures again when the user returns from the settings after a denial', async () => {
  const app = await createSharingRuntime('exact');
  app.reportFailure('denied');
  expect(app.isWatching()).toBe(false);

  app.dispatch(foregroundChanged(true));

  expect(app.isWatching()).toBe(true);
});

it('stops measuring on sign-out', async () => {
  const app = await createSharingRuntime('exact');

  app.dispatch(signedOut());

  expect(app.isWatching()).toBe(false);
});
