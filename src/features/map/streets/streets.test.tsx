import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createMemoryTileStore } from '../../../../test/createMemoryTileStore';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { RequestError } from '../../../api/errors';
import { App } from '../../../app/App';
import { routeRequested } from '../../../navigation/navigationSlice';
import { MAP_COLORS } from '../../../theme/mapColors';
import { connectionLost } from '../../base/connection/connectionSlice';
import { preferencesChanged } from '../../base/preferences/preferencesSlice';
import { signedOut } from '../../base/session/sessionSlice';
import { getBoundsAround, projectCoordinates } from '../lib/projection';
import { listAreaTiles } from '../lib/savedAreas';
import { positionMeasured } from '../mapSlice';
import { MAX_CACHE_BYTES } from './streetListeners';
import { areaAdded, selectSavedAreas, tileFileCached } from './streetsSlice';

const POSITION = { lat: 43.77, lng: 11.255, accuracyM: 5 };
const COVERAGE = {
  version: 'v1',
  minZoom: 10,
  bounds: { west: 11.25, south: 43.765, east: 11.26, north: 43.775 },
};
const POINT = projectCoordinates(POSITION);
const AREA = { name: 'Florence', coverage: COVERAGE, bounds: getBoundsAround(POINT, 1e-4) };
const LABELS = JSON.stringify({
  labels: [{ ...POINT, text: 'Via Roma', kind: 'street', angle: 0, rank: 1 }],
});

const advanceTime = (durationMs = 500) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Starts the app. With `previousPhone`, restarts it on the same storage. */
async function startPhone({ room = testRoom, previousPhone, isOffline = false } = {}) {
  const { storage, secureStorage, tileStore } = previousPhone?.dependencies.services ?? {};
  const services = previousPhone
    ? { storage, secureStorage, tileStore }
    : { tileStore: createMemoryTileStore() };
  const responses = {
    'GET /rooms': { items: [{ ...room, mode: 'conference' }], nextCursor: null },
    'GET /street-map': { coverage: COVERAGE },
  };
  const runtime = await createTestRuntime(services, isOffline ? {} : responses);
  const { request } = runtime.dependencies.http;
  const sendOtherRequest = request.getMockImplementation();
  const requestTile = jest.fn(async url => Buffer.from(url.includes('labels') ? LABELS : 'image'));
  request.mockImplementation(config =>
    config.url.startsWith('/street-map/') ? requestTile(config.url) : sendOtherRequest(config),
  );
  if (isOffline) {
    runtime.store.dispatch(connectionLost());
  }
  await advanceTime();
  return { ...runtime, requestTile, tileStore: services.tileStore };
}

/** Jest computes no layout and decodes no image, so the test emits their events. */
async function emitEvents(propName, event) {
  screen.root
    .findAll(node => typeof node.type === 'string' && node.props[propName])
    .forEach(node => act(() => node.props[propName](event)));
  await advanceTime();
}

async function openMap(phone) {
  const params = { roomId: testRoom.id, screen: 'Map' };
  phone.store.dispatch(routeRequested({ name: 'Room', params }));
  render(<App {...phone} />);
  await advanceTime();
  await emitEvents('onLayout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
  });
  act(() => phone.store.dispatch(positionMeasured({ ...POSITION, measuredAtMs: Date.now() })));
  await advanceTime();
  await advanceTime();
  await emitEvents('onDisplay');
}

async function restartPhone(previousPhone, options) {
  const phone = await startPhone({ previousPhone, ...options });
  await openMap(phone);
  return phone;
}

async function saveArea({ store }, fields) {
  act(() => store.dispatch(areaAdded({ ...AREA, ...fields })));
  await advanceTime();
}

const getAreas = ({ store }) => selectSavedAreas(store.getState());

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('the map', () => {
  it('shows the server’s street names with their attribution', async () => {
    await openMap(await startPhone());

    expect(screen.getByText('Via Roma', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
  });

  it('requests a tile again after a failure', async () => {
    const phone = await startPhone();
    const sendTile = phone.requestTile.getMockImplementation();
    phone.requestTile.mockRejectedValue(new RequestError('no_connection', 'Timeout'));
    await openMap(phone);

    phone.requestTile.mockImplementation(sendTile);
    await advanceTime(10_000);

    expect(screen.queryAllByTestId('street-tile', { includeHiddenElements: true })).not.toEqual([]);
  });

  it('shows what it has shown before, after an offline restart', async () => {
    const phone = await startPhone();
    await openMap(phone);
    screen.unmount();

    await restartPhone(phone, { isOffline: true });

    expect(screen.getByText('Via Roma', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('keeps the light scheme’s name colour on a light tile that dark mode cannot replace', async () => {
    const phone = await startPhone();
    await openMap(phone);
    screen.unmount();
    const offlinePhone = await startPhone({ previousPhone: phone, isOffline: true });
    offlinePhone.store.dispatch(preferencesChanged({ appearance: 'dark' }));

    await openMap(offlinePhone);

    expect(screen.getByText('Via Roma', { includeHiddenElements: true })).toHaveStyle({
      color: MAP_COLORS.light.streetLabel,
    });
  });

  it('shows a saved area that it has never shown, after an offline restart', async () => {
    const phone = await startPhone();
    await saveArea(phone);

    const { requestTile } = await restartPhone(phone, { isOffline: true });

    expect(screen.getByText('Via Roma', { includeHiddenElements: true })).toBeOnTheScreen();
    expect(requestTile).not.toHaveBeenCalled();
  });

  it('saves the area in view', async () => {
    await openMap(await startPhone());

    fireEvent.press(screen.getByLabelText('Save this area'));
    await advanceTime();
    fireEvent.press(screen.getByText('Save'));
    await advanceTime();

    expect(screen.getByText(/^Saved · .+ KB$/)).toBeOnTheScreen();
  });
});

describe('an encrypted room', () => {
  const room = { ...testRoom, encrypted: true };

  async function answerQuestion(label) {
    const phone = await startPhone({ room });
    await openMap(phone);
    fireEvent.press(screen.getByText(label));
    await advanceTime();
    return phone;
  }

  it('requests no tile before the answer, or after a denial', async () => {
    expect((await answerQuestion('No thanks')).requestTile).not.toHaveBeenCalled();
  });

  it('requests tiles after consent', async () => {
    expect((await answerQuestion('Show')).requestTile).toHaveBeenCalled();
  });

  it('does not ask again after a restart', async () => {
    const phone = await answerQuestion('No thanks');
    screen.unmount();

    await restartPhone(phone, { room });

    expect(screen.getByLabelText('Show streets')).toBeOnTheScreen();
    expect(screen.queryByText('Show streets?')).toBeNull();
  });
});

describe('a saved area', () => {
  it('continues an interrupted download when the connection returns', async () => {
    const phone = await startPhone();
    const sendTile = phone.requestTile.getMockImplementation();
    phone.requestTile.mockImplementation(url =>
      url.includes('/16/')
        ? Promise.reject(new RequestError('no_connection', 'Timeout'))
        : sendTile(url),
    );
    await saveArea(phone);

    phone.requestTile.mockClear().mockImplementation(sendTile);
    FakeWebSocket.getLatest().receive({
      type: 'connection.ready',
      serverTime: new Date().toISOString(),
    });
    await advanceTime();

    const remainingTiles = listAreaTiles(AREA).filter(({ zoom }) => zoom === 16);
    expect(getAreas(phone)).toMatchObject([{ status: 'saved', progress: 1 }]);
    expect(phone.requestTile).toHaveBeenCalledTimes(3 * remainingTiles.length);
  });

  it('reports a full phone', async () => {
    const phone = await startPhone();
    jest.spyOn(phone.tileStore, 'writeFile').mockRejectedValue(new Error('ENOSPC'));

    await saveArea(phone);

    expect(getAreas(phone)).toMatchObject([{ status: 'writeFailed' }]);
  });

  it('is replaced by its update', async () => {
    const phone = await startPhone();
    await saveArea(phone);

    const coverage = { ...COVERAGE, version: 'v2' };
    await saveArea(phone, { coverage, replacedAreaId: getAreas(phone)[0].id });

    expect(getAreas(phone)).toMatchObject([{ status: 'saved', coverage }]);
    expect(phone.tileStore.files.size).toBe(3 * listAreaTiles(AREA).length);
  });

  it('is deleted from Settings', async () => {
    const phone = await startPhone();
    await saveArea(phone);
    phone.store.dispatch(routeRequested({ name: 'SavedAreas' }));
    render(<App {...phone} />);
    await advanceTime();

    fireEvent.press(screen.getByLabelText('Remove Florence'));
    await advanceTime();
    fireEvent.press(screen.getByText('Remove'));
    await advanceTime(2000);

    expect(screen.getByText('No saved areas')).toBeOnTheScreen();
    expect(phone.tileStore.files.size).toBe(0);
  });
});

it('deletes the oldest files of a full cache', async () => {
  const { store, tileStore } = await startPhone();
  const bytes = new Uint8Array(MAX_CACHE_BYTES / 4);

  for (const name of ['a', 'b', 'c', 'd', 'e']) {
    await tileStore.writeFile({ name }, bytes);
    store.dispatch(tileFileCached(bytes.length));
  }
  await advanceTime();

  expect((await tileStore.listCachedFiles()).map(({ name }) => name)).toEqual(['c', 'd', 'e']);
});

it('deletes the cache and the saved areas at sign-out', async () => {
  const phone = await startPhone();
  await phone.tileStore.writeFile({ name: 'a' }, new Uint8Array(1));
  await saveArea(phone);

  phone.store.dispatch(signedOut());
  await advanceTime();

  expect(phone.tileStore.files.size).toBe(0);
});
