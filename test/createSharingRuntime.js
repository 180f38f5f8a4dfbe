import { roomsLoaded } from '../src/features/base/rooms/roomsSlice';
import { createTestRuntime, mockService } from './createTestRuntime';
import { FakeWebSocket } from './FakeWebSocket';
import { testRoom } from './fixtures';

export const POSITION = { lat: -31.9487654, lng: 115.8262345, accuracyM: 5 };

/** Starts the runtime in `testRoom`, with a location service that the test drives. */
export async function createSharingRuntime(locationMode, responses = {}, locationExpiresAt = null) {
  const watchPosition = jest.fn();
  const { store, dependencies } = await createTestRuntime(
    {
      geolocation: mockService({ watchPosition }),
      webRtc: mockService({ createPeerConnection: () => mockService() }),
    },
    responses,
  );
  const socket = FakeWebSocket.getLatest();
  const request = jest.spyOn(dependencies.realtime, 'request').mockResolvedValue();
  globalThis.setInterval(() => socket.receive({ type: 'connection.pong' }), 1000);
  store.dispatch(
    roomsLoaded([
      { ...testRoom, membership: { ...testRoom.membership, locationMode, locationExpiresAt } },
    ]),
  );

  return {
    dispatch: store.dispatch,
    getState: store.getState,
    services: dependencies.services,
    http: dependencies.http,
    request,
    isWatching: () => watchPosition.mock.calls.some(([, signal]) => !signal.aborted),
    reportPosition: (fields = {}) =>
      watchPosition.mock.lastCall[0].onPosition({
        ...POSITION,
        measuredAtMs: Date.now(),
        ...fields,
      }),
    reportFailure: failure => watchPosition.mock.lastCall[0].onFailure(failure),
    listUpdates: () =>
      request.mock.calls.map(([event]) => event).filter(({ type }) => type === 'loc.update'),
  };
}
