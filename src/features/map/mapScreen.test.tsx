import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { createTestRuntime, mockService } from '../../../test/createTestRuntime';
import { testRoom, testUser } from '../../../test/fixtures';
import { App } from '../../app/App';
import { routeRequested } from '../../navigation/navigationSlice';
import { positionFailed, positionMeasured } from './mapSlice';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

const ROOM_PATH = `/rooms/${testRoom.id}`;
const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 5 };
const NORTH = { lat: 43.774, lng: 11.25 };
const MAYA = { id: 'user-2', displayName: 'Maya', avatarUrl: null };
const PLAN = {
  id: 'plan-1',
  image: { url: '/media/file-1', name: 'plan.png', mime: 'image/png', sizeBytes: 1 },
  placement: { lat: 43.77, lng: 11.25, sizeM: 800, rotationDeg: 0 },
};

beforeEach(() => {
  jest.useFakeTimers();
  useLocales.mockReturnValue([{ measurementSystem: 'metric' }]);
});
afterEach(() => jest.clearAllTimers());

const advanceTime = (durationMs = 500) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
  await advanceTime();
}

const findRequest = (http, path) =>
  http.request.mock.calls.map(([request]) => request).find(({ url }) => url === ROOM_PATH + path);

async function openMap({
  permissions = ['view', 'useMap', 'editRoom'],
  locationMode = 'exact',
} = {}) {
  const membership = { ...testRoom.membership, locationMode };
  const updatedAt = new Date(Date.now() - 120_000).toISOString();
  const fileStore = mockService({ findFile: async () => ({ uri: 'file:///plan.png' }) });
  const runtime = await createTestRuntime(
    { fileStore },
    {
      'GET /rooms': {
        items: [{ ...testRoom, mode: 'conference', membership, permissions }],
        nextCursor: null,
      },
      [`GET ${ROOM_PATH}/members`]: {
        items: [testUser, MAYA].map(user => ({ ...membership, userId: user.id, user })),
        nextCursor: null,
      },
      [`GET ${ROOM_PATH}/map`]: {
        locations: [{ userId: MAYA.id, ...NORTH, mode: 'exact', updatedAt }],
        pins: [{ id: 'pin-1', creatorId: MAYA.id, label: 'Stage', ...NORTH }],
        site: { plan: PLAN, points: [{ id: 'point-1', label: 'Gate A', lat: 43.769, lng: 11.25 }] },
      },
    },
  );
  const dispatchAction = action => act(() => void runtime.store.dispatch(action));
  await advanceTime();
  dispatchAction(routeRequested({ name: 'Room', params: { roomId: testRoom.id, screen: 'Map' } }));
  render(<App {...runtime} />);
  await advanceTime();
  fireEvent(screen.getByTestId('map-area'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 760 } },
  });
  dispatchAction(positionMeasured({ ...POSITION, measuredAtMs: Date.now() }));
  await advanceTime();
  return { ...runtime.dependencies, dispatchAction };
}

describe('a selected person', () => {
  async function selectMaya() {
    const app = await openMap();
    await pressElement(screen.getByLabelText('Maya, exact location'));
    return app;
  }

  it.each([
    ['metric', '440 m north · 2 min ago'],
    ['us', '0.3 mi north · 2 min ago'],
  ])('has a distance in %s units, and an age', async (measurementSystem, expected) => {
    useLocales.mockReturnValue([{ measurementSystem }]);

    await selectMaya();

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('opens in the maps app', async () => {
    const { services } = await selectMaya();

    await pressElement(screen.getByLabelText('Directions'));

    expect(services.geolocation.openDirections).toHaveBeenCalledWith({ ...NORTH, label: 'Maya' });
  });

  it('can be asked to talk', async () => {
    const { http } = await selectMaya();

    await pressElement(screen.getByLabelText('Talk'));

    expect(http.request).toHaveBeenLastCalledWith(
      expect.objectContaining({ url: expect.stringContaining(MAYA.id) }),
    );
  });
});

it('starts sharing for the duration that was chosen first', async () => {
  const { http } = await openMap({ locationMode: 'off' });
  await pressElement(screen.getByText('Share location'));

  await pressElement(screen.getByText('No end'));
  await pressElement(screen.getByText('Approximate'));

  expect(findRequest(http, '/location-mode').data).toEqual({ mode: 'approx', expiresAt: null });
});

describe('the sharing status', () => {
  it('is paused when the phone reports that it has no position', async () => {
    const { dispatchAction } = await openMap();
    expect(screen.getByText('Live · exact')).toBeOnTheScreen();

    dispatchAction(positionFailed('unavailable'));

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('is live again with the next position', async () => {
    const { dispatchAction } = await openMap();
    dispatchAction(positionFailed('unavailable'));

    dispatchAction(positionMeasured({ ...POSITION, measuredAtMs: Date.now() }));

    expect(screen.getByText('Live · exact')).toBeOnTheScreen();
  });
});

it('sets a meeting point at the person on whom the map is centred', async () => {
  const { http } = await openMap();
  await pressElement(screen.getByLabelText('People on the map'));
  await pressElement(screen.getByText('Set a new meeting point'));

  await pressElement(screen.getByLabelText('Maya, exact location'));
  await pressElement(screen.getByText('Next'));
  await pressElement(screen.getByText('Set meeting point'));

  expect(findRequest(http, '/meet-pins').data.lat).toBeCloseTo(NORTH.lat, 5);
});

describe('the site', () => {
  it('gives directions to a point', async () => {
    const { services } = await openMap();

    await pressElement(screen.getByLabelText('Site point: Gate A'));
    await pressElement(screen.getByLabelText('Directions'));

    expect(services.geolocation.openDirections).toHaveBeenCalledWith({
      lat: 43.769,
      lng: 11.25,
      label: 'Gate A',
    });
  });

  it('renames a point without moving it', async () => {
    const { http } = await openMap();
    await pressElement(screen.getByLabelText('Site point: Gate A'));
    await pressElement(screen.getByText('Edit'));
    await pressElement(screen.getByText('Next'));

    fireEvent.changeText(screen.getByDisplayValue('Gate A'), 'Main gate');
    await pressElement(screen.getByText('Save'));

    expect(findRequest(http, '/site-points')).toMatchObject({
      params: { replacedPointId: 'point-1' },
      data: { label: 'Main gate', lat: expect.closeTo(43.769, 5), lng: expect.closeTo(11.25, 5) },
    });
  });

  it('offers a member no editing', async () => {
    await openMap({ permissions: ['view', 'useMap'] });

    await pressElement(screen.getByLabelText('People on the map'));

    expect(screen.getByText('Site plan')).toBeOnTheScreen();
    expect(screen.queryByText('Add a site point')).toBeNull();
  });

  it('lets a screen reader rotate the plan', async () => {
    const { http } = await openMap();
    await pressElement(screen.getByLabelText('People on the map'));
    await pressElement(screen.getByText('Site plan'));
    await pressElement(screen.getByText('Align on the map'));
    await pressElement(screen.getByText('Rotate'));

    fireEvent(screen.getByLabelText('Rotation'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await pressElement(screen.getByText('Save plan'));

    expect(findRequest(http, '/site-plan').data).toMatchObject({
      imageUrl: PLAN.image.url,
      placement: { sizeM: expect.closeTo(800), rotationDeg: expect.closeTo(5) },
    });
  });
});
