import { listeningStarted } from '../src/features/base/mediaSession/mediaSessionSlice';
import { roomsLoaded } from '../src/features/base/rooms/roomsSlice';
import { createTestRuntime, mockService } from './createTestRuntime';
import { FakePeerConnection } from './FakePeerConnection';
import { FakeWebSocket } from './FakeWebSocket';
import { testRoom } from './fixtures';

export const roomId = testRoom.id;
export const page = { roomId, documentId: 'document-1', pageIndex: 0 };
export const segment = {
  strokeId: 'stroke-1',
  color: 'blue',
  offset: 0,
  points: [{ x: 0.5, y: 0.5 }],
};
export const documentEvent = {
  type: 'doc.state',
  document: {
    id: page.documentId,
    file: { url: '/media/document-1', name: 'Plan.pdf' },
    pageCount: 12,
    pageIndex: 0,
    strokes: [],
  },
};
export const splashEvent = { type: 'stage.splash', splash: { kind: 'opening', remainingMs: 4000 } };
export const readyEvent = {
  type: 'connection.ready',
  serverTime: new Date().toISOString(),
  iceServers: [],
};

export const listSentEvents = type =>
  FakeWebSocket.getLatest().sentEvents.filter(event => event.type === type);

export async function enterPodium(roomFields = {}) {
  const sound = { play: jest.fn(), setVolume: jest.fn(), release: jest.fn() };
  const { store, dependencies } = await createTestRuntime({
    soundPlayer: { loadSound: async () => sound },
    webRtc: mockService({
      createPeerConnection: () => new FakePeerConnection(),
      listVideoDecoders: () => [],
    }),
  });
  const membership = { ...testRoom.membership, role: 'listener' };
  store.dispatch(
    roomsLoaded([
      {
        ...testRoom,
        mode: 'podium',
        state: 'live',
        membership,
        permissions: ['view'],
        sendStates: [],
        ...roomFields,
      },
    ]),
  );
  store.dispatch(listeningStarted(roomId));
  await jest.advanceTimersByTimeAsync(0);

  async function receiveEvent(event) {
    FakeWebSocket.getLatest().receive({ roomId, ...event });
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Forgets the events that connecting sent, and returns the offer's id. */
  async function connectMedia() {
    await receiveEvent(readyEvent);
    const [{ offerId, requestId }] = listSentEvents('media.join');
    await receiveEvent({
      type: 'media.answer',
      offerId,
      answerSdp: 'answer',
      iceServers: [],
      canResume: true,
    });
    await receiveEvent({ type: 'ack', requestId });
    FakeWebSocket.getLatest().sentEvents.length = 0;
    return offerId;
  }

  function countRequests(path) {
    return dependencies.http.request.mock.calls.filter(([{ url }]) => url === path).length;
  }

  return { ...dependencies, store, sound, receiveEvent, connectMedia, countRequests };
}
