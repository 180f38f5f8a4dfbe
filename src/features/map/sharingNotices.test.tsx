import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createTestRuntime, mockService } from '../../../test/createTestRuntime';
import { createMember } from '../../../test/cryptoFixtures';
import { FakePeerConnection } from '../../../test/FakePeerConnection';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom } from '../../../test/fixtures';
import { RequestError } from '../../api/errors';
import { App } from '../../app/App';
import { routeRequested } from '../../navigation/navigationSlice';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { identityReviewed } from '../base/encryption/encryptionSlice';
import { listeningStarted } from '../base/mediaSession/mediaSessionSlice';
import { positionFailed, positionMeasured } from './mapSlice';

const OTHER_USER = { id: 'user-2', displayName: 'Sam', avatarUrl: null };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(500));

function createRoom(id, locationMode, fields = {}) {
  const membership = { ...testRoom.membership, roomId: id, locationMode };
  return { ...testRoom, id, name: `Room ${id}`, membership, ...fields };
}

async function renderApp(rooms, otherResponses = {}) {
  const responses = { 'GET /rooms': { items: rooms, nextCursor: null }, ...otherResponses };
  const webRtc = mockService({ createPeerConnection: () => new FakePeerConnection() });
  const runtime = await createTestRuntime({ webRtc }, responses);
  render(<App {...runtime} />);
  await advanceTime();

  async function dispatchAction(action) {
    act(() => void runtime.store.dispatch(action));
    await advanceTime();
  }
  return { ...runtime.dependencies, responses, dispatchAction };
}

describe('Rooms', () => {
  it('marks each room that sees the user', async () => {
    await renderApp([createRoom('A', 'exact'), createRoom('B', 'approx'), createRoom('C', 'off')]);

    expect(screen.getAllByText(/^Sees your/).map(text => text.props.children)).toEqual([
      'Sees your location until turned off',
      'Sees your area until turned off',
    ]);
  });

  it('says that sharing is paused without the permission', async () => {
    const app = await renderApp([createRoom('A', 'exact')]);

    await app.dispatchAction(positionFailed('denied'));

    expect(screen.getByText('Location paused: access is off')).toBeOnTheScreen();
  });
});

describe('Stop all', () => {
  async function openPrivacy() {
    const app = await renderApp([createRoom('A', 'exact'), createRoom('B', 'approx')], {
      'PUT /rooms/A/location-mode': createRoom('A', 'off').membership,
      'PUT /rooms/B/location-mode': createRoom('B', 'off').membership,
    });
    await app.dispatchAction(routeRequested({ name: 'Privacy' }));
    return app;
  }

  it('ends sharing in every room', async () => {
    await openPrivacy();

    fireEvent.press(screen.getByText('Stop all'));
    await advanceTime();

    expect(screen.getByText('No room sees you')).toBeOnTheScreen();
  });

  it('lists a room until the server has confirmed', async () => {
    const { http } = await openPrivacy();
    http.request.mockRejectedValue(new RequestError('no_connection', 'Network Error'));

    fireEvent.press(screen.getByText('Stop all'));
    await advanceTime();

    expect(screen.getAllByText('Sees your last location until you reconnect')).toHaveLength(2);
  });
});

describe("after a verified member's key has changed", () => {
  async function changeVerifiedKey(locationMode = 'exact', precedingActions = []) {
    const [oldKey, newKey] = [1, 2].map(() => createMember(OTHER_USER.id).identityKey);
    const createKeys = identityKey => ({
      members: [{ user: OTHER_USER, identityKey }],
      recipients: [],
      replacedKeys: [],
      grantableItems: [],
      latestEpoch: 0,
      shares: [],
    });
    const responses = {
      'PUT /me/identity-key': undefined,
      'GET /rooms/A/keys': createKeys(oldKey),
    };
    const app = await renderApp([createRoom('A', locationMode, { encrypted: true })], responses);
    const reviewKey = identityKey =>
      app.dispatchAction(
        identityReviewed({ userId: OTHER_USER.id, identityKey, isVerified: true }),
      );
    await reviewKey(oldKey);
    for (const action of precedingActions) {
      await app.dispatchAction(action);
    }
    app.responses['GET /rooms/A/keys'] = createKeys(newKey);
    act(() => FakeWebSocket.getLatest().receive({ type: 'keys.changed', roomId: 'A' }));
    await advanceTime();
    return { ...app, acceptNewKey: () => reviewKey(newKey) };
  }

  it('announces that sharing is paused', async () => {
    await changeVerifiedKey();

    expect(
      screen.getByText('Location paused in Room A: a safety number changed'),
    ).toBeOnTheScreen();
  });

  it('notifies a phone that was sharing in the background', async () => {
    const app = await changeVerifiedKey('exact', [listeningStarted('A'), foregroundChanged(false)]);

    expect(app.services.notificationDisplay.showNotice.mock.calls).toEqual([
      ['Location paused in Room A', expect.stringContaining('safety number')],
    ]);
  });

  it('marks the room until the user accepts the key', async () => {
    const { acceptNewKey } = await changeVerifiedKey();
    expect(screen.getByText('Location paused: a safety number changed')).toBeOnTheScreen();

    await acceptNewKey();

    expect(screen.getByText('Sees your location until turned off')).toBeOnTheScreen();
  });

  it('shows the background indicator only once the key is accepted', async () => {
    const app = await changeVerifiedKey();
    const { start } = app.services.backgroundActivity;
    await app.dispatchAction(listeningStarted('A'));
    await app.dispatchAction(
      positionMeasured({ lat: 43.77, lng: 11.25, accuracyM: 5, measuredAtMs: Date.now() }),
    );
    expect(start).not.toHaveBeenCalledWith('location', expect.anything());

    await app.acceptNewKey();

    expect(start).toHaveBeenCalledWith('location', 'Sharing your location with Room A');
  });

  it('marks a room in which only messages wait', async () => {
    await changeVerifiedKey('off');

    expect(screen.getByText('Sending paused: a safety number changed')).toBeOnTheScreen();
  });
});
