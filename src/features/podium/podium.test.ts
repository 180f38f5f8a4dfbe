import { createTestRuntime, mockService } from '../../../test/createTestRuntime';
import { FakePeerConnection } from '../../../test/FakePeerConnection';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { api } from '../../api/generated';
import {
  listeningStarted,
  listeningStopped,
  mediaConnected,
} from '../base/mediaSession/mediaSessionSlice';
import { roomsLoaded } from '../base/rooms/roomsSlice';
import { videoRequested } from '../call/callSlice';
import { draftChanged, selectDraft } from '../chat/draftsSlice';
import { selectShownDocument } from './documents/documentSelectors';
import { selectDocument } from './documents/documentSlice';
import { drawSegment, postDocumentToChat, turnPage } from './documents/documentThunks';
import { recordOnStartSwitched } from './podiumSlice';
import { startPodium } from './podiumThunks';

const roomId = testRoom.id;
const page = { roomId, documentId: 'document-1', pageIndex: 0 };
const segment = { strokeId: 'stroke-1', color: 'blue', offset: 0, points: [{ x: 0.5, y: 0.5 }] };
const documentEvent = {
  type: 'doc.state',
  document: {
    id: page.documentId,
    file: { url: '/media/document-1', name: 'Plan.pdf' },
    pageCount: 12,
    pageIndex: 0,
    strokes: [],
  },
};
const splashEvent = { type: 'stage.splash', splash: { kind: 'opening', remainingMs: 4000 } };
const readyEvent = {
  type: 'connection.ready',
  serverTime: new Date().toISOString(),
  iceServers: [],
};

const listSentEvents = type =>
  FakeWebSocket.getLatest().sentEvents.filter(event => event.type === type);

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

async function enterPodium(roomFields = {}) {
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

describe('documents', () => {
  it('does not repeat ink when the server sends it back to its author', async () => {
    const { receiveEvent, store } = await enterPodium();
    await receiveEvent(documentEvent);

    void store.dispatch(drawSegment(page, testUser.id, segment));
    await receiveEvent({ type: 'doc.ink', ...page, authorId: testUser.id, segment });

    expect(selectDocument(store.getState()).strokes).toMatchObject([{ points: segment.points }]);
  });

  describe('ink drawn as an outage starts', () => {
    async function drawAndReconnect() {
      const podium = await enterPodium();
      await podium.receiveEvent(readyEvent);
      await podium.receiveEvent(documentEvent);
      void podium.store.dispatch(drawSegment(page, testUser.id, segment));
      FakeWebSocket.getLatest().onclose();
      await jest.advanceTimersByTimeAsync(2000);
      await podium.receiveEvent(readyEvent);
      return podium;
    }

    it('is sent again', async () => {
      await drawAndReconnect();

      expect(listSentEvents('doc.ink')).toMatchObject([{ segment }]);
    });

    it('stays on a page that arrives without it', async () => {
      const { receiveEvent, store } = await drawAndReconnect();

      await receiveEvent(documentEvent);

      expect(selectDocument(store.getState()).strokes).toMatchObject([{ points: segment.points }]);
    });
  });

  describe('a page turn', () => {
    async function turnPages(turnCount) {
      const podium = await enterPodium();
      const getPageIndex = () => selectShownDocument(podium.store.getState()).pageIndex;
      await podium.receiveEvent(readyEvent);
      await podium.receiveEvent(documentEvent);
      for (let index = 0; index < turnCount; index++) {
        void podium.store.dispatch(turnPage({ ...page, pageIndex: getPageIndex() + 1 }));
      }
      return { ...podium, getPageIndex, requests: listSentEvents('doc.page') };
    }

    it('starts from the previous one before that is answered', async () => {
      const { requests } = await turnPages(4);

      expect(requests.map(({ pageIndex }) => pageIndex)).toEqual([1, 2, 3, 4]);
    });

    it('is not reverted by the answer to an earlier one', async () => {
      const { getPageIndex, receiveEvent, requests } = await turnPages(4);

      await receiveEvent({
        ...documentEvent,
        document: { ...documentEvent.document, pageIndex: 1 },
      });
      await receiveEvent({ type: 'ack', requestId: requests[0].requestId });

      expect(getPageIndex()).toBe(4);
    });

    it('is reverted if the server refuses it', async () => {
      const { getPageIndex, receiveEvent, requests } = await turnPages(1);

      await receiveEvent({
        type: 'error',
        requestId: requests[0].requestId,
        error: { code: 'forbidden' },
      });

      expect(getPageIndex()).toBe(0);
    });
  });

  describe('posting in the chat', () => {
    const file = { uri: 'file:///plan', name: 'Plan.pdf', mime: 'application/pdf', sizeBytes: 10 };

    it('queues a message with the file', async () => {
      const { store } = await enterPodium();

      await store.dispatch(postDocumentToChat(roomId, file));

      expect(store.getState().outbox.messages).toMatchObject([
        { roomId, files: [{ name: 'Plan.pdf' }] },
      ]);
    });

    it("keeps the user's draft", async () => {
      const { store } = await enterPodium();
      store.dispatch(draftChanged({ roomId, text: 'Thanks' }));

      await store.dispatch(postDocumentToChat(roomId, file));

      expect(selectDraft(store.getState(), roomId).text).toBe('Thanks');
    });
  });

  it('ignores ink for another page', async () => {
    const { receiveEvent, store } = await enterPodium();
    await receiveEvent(documentEvent);

    await receiveEvent({ type: 'doc.ink', ...page, pageIndex: 1, authorId: 'user-2', segment });

    expect(selectDocument(store.getState()).strokes).toEqual([]);
  });

  it('repeats a failed download after reconnecting', async () => {
    const { receiveEvent, services } = await enterPodium();
    services.fileStore.downloadFile.mockRejectedValueOnce(new Error('Network request failed'));
    await receiveEvent(documentEvent);

    await receiveEvent({ type: 'connection.ready', serverTime: new Date().toISOString() });

    expect(services.fileStore.downloadFile).toHaveBeenCalledTimes(2);
  });

  it("deletes the phone's copy on leaving", async () => {
    const { receiveEvent, services, store } = await enterPodium();
    await receiveEvent(documentEvent);

    store.dispatch(listeningStopped());

    expect(services.fileStore.deleteFile).toHaveBeenCalledWith(page.documentId);
  });
});

describe('splash music', () => {
  it('does not restart when the splash is announced again', async () => {
    const { receiveEvent, sound } = await enterPodium();

    await receiveEvent(splashEvent);
    await receiveEvent(splashEvent);

    expect(sound.play).toHaveBeenCalledTimes(1);
  });

  it('stops after the remaining time', async () => {
    const { receiveEvent, sound } = await enterPodium();
    await receiveEvent(splashEvent);
    expect(sound.release).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(4200);

    expect(sound.release).toHaveBeenCalled();
  });
});

describe('the recording announcement', () => {
  const recordingStartedAt = '2027-01-02T09:00:00.000Z';

  it('plays when a recording starts', async () => {
    const { receiveEvent, sound, store } = await enterPodium();
    store.dispatch(mediaConnected({ roomId }));

    await receiveEvent({ type: 'recording.toggled', recordingStartedAt });

    expect(sound.play).toHaveBeenCalledTimes(1);
  });

  it("waits until a late joiner's audio is connected", async () => {
    const { sound, store } = await enterPodium({ recordingStartedAt });
    expect(sound.play).not.toHaveBeenCalled();

    store.dispatch(mediaConnected({ roomId }));
    await jest.advanceTimersByTimeAsync(0);

    expect(sound.play).toHaveBeenCalledTimes(1);
  });
});

describe('a host', () => {
  it.each([
    [true, 1],
    [false, 0],
  ])('with recordsOnStart %s starts %i recordings by going live', async (isOn, expectedCount) => {
    const { countRequests, realtime, store } = await enterPodium({ state: 'idle' });
    jest.spyOn(realtime, 'request').mockResolvedValue();
    store.dispatch(recordOnStartSwitched(isOn));

    void store.dispatch(startPodium(roomId));
    await jest.advanceTimersByTimeAsync(0);

    expect(countRequests(`/rooms/${roomId}/recordings`)).toBe(expectedCount);
  });

  it('joins the audio unmuted by going live from outside it', async () => {
    const { realtime, store } = await enterPodium({ sendStates: ['live'] });
    jest.spyOn(realtime, 'request').mockResolvedValue();
    store.dispatch(listeningStopped());

    await store.dispatch(startPodium(roomId));

    expect(store.getState().podium.roomId).toBe(roomId);
    expect(store.getState().call.isMicrophoneOn).toBe(true);
  });

  it.each([
    ['stopping listening', listeningStopped()],
    ["entering another room's audio", listeningStarted('room-2')],
  ])('is offered to end after %s', async (_title, action) => {
    const { store } = await enterPodium({ permissions: ['view', 'controlBroadcast'] });

    store.dispatch(action);

    expect(store.getState().podium.unattendedRoomId).toBe(roomId);
  });

  it('is not offered to end while a co-host stays on stage', async () => {
    const { receiveEvent, store } = await enterPodium({
      permissions: ['view', 'controlBroadcast'],
    });
    await receiveEvent({
      type: 'call.participants',
      participants: [{ id: 'user-2', role: 'cohost' }],
    });

    store.dispatch(listeningStopped());

    expect(store.getState().podium.unattendedRoomId).toBeNull();
  });

  it('is told of the first raised hand', async () => {
    const { receiveEvent, store } = await enterPodium({ permissions: ['view', 'moderate'] });

    await receiveEvent({ type: 'hand.queue', totalCount: 1, users: [{ displayName: 'Sam' }] });

    expect(store.getState().toast.message).toBe('Sam raised a hand');
  });
});

describe('a listener', () => {
  it.each([
    ['refetches', 100, 1],
    ['does not refetch', 5000, 0],
  ])(
    '%s member lists when a room reaches %i members',
    async (_title, memberCount, expectedCount) => {
      const { receiveEvent } = await enterPodium();
      const invalidateTags = jest.spyOn(api.util, 'invalidateTags');

      await receiveEvent({ type: 'members.changed', memberCount });

      expect(invalidateTags).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it.each([
    ['in a small audience checks a quiet connection within 3 s', 100, 1],
    ['in a large audience leaves a quiet connection for longer', 5000, 0],
  ])('%s', async (_title, memberCount, expectedCount) => {
    const { receiveEvent } = await enterPodium({ memberCount });
    await receiveEvent(readyEvent);
    FakeWebSocket.getLatest().sentEvents.length = 0;

    await jest.advanceTimersByTimeAsync(3000);

    expect(listSentEvents('connection.ping')).toHaveLength(expectedCount);
  });

  it('offers again after a random pause when the server is busy', async () => {
    const { receiveEvent } = await enterPodium();
    await receiveEvent(readyEvent);
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const [{ requestId }] = listSentEvents('media.join');

    await receiveEvent({ type: 'error', requestId, error: { code: 'rate_limited' } });

    await jest.advanceTimersByTimeAsync(1000);
    expect(listSentEvents('media.join')).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1100);
    expect(listSentEvents('media.join')).toHaveLength(2);
  });

  it('in a large audience reconnects after a random pause', async () => {
    await enterPodium({ memberCount: 5000 });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);
    const closedSocket = FakeWebSocket.getLatest();

    closedSocket.onclose();

    await jest.advanceTimersByTimeAsync(1000);
    expect(FakeWebSocket.getLatest()).toBe(closedSocket);
    await jest.advanceTimersByTimeAsync(1100);
    expect(FakeWebSocket.getLatest()).not.toBe(closedSocket);
  });

  it('checks the socket as soon as the audio connection closes', async () => {
    const { connectMedia, receiveEvent } = await enterPodium({ memberCount: 5000 });
    const offerId = await connectMedia();

    await receiveEvent({ type: 'media.closed', offerId });

    expect(listSentEvents('connection.ping')).toHaveLength(1);
  });

  it('stays subscribed to a screen while switching to full screen', async () => {
    const { connectMedia, store } = await enterPodium();
    await connectMedia();
    const requests = [{ senderId: 'host-1', kind: 'screen', maxLayer: 0 }];

    for (const nextRequests of [requests, [], requests]) {
      store.dispatch(videoRequested(nextRequests));
    }
    await jest.advanceTimersByTimeAsync(1000);

    const counts = listSentEvents('video.subscribe').map(event => event.subscriptions.length);
    expect(counts).toEqual([1, 1]);
  });

  it('in a large audience fetches a changed room once, after a delay', async () => {
    const { countRequests, receiveEvent } = await enterPodium({ memberCount: 5000 });
    jest.spyOn(Math, 'random').mockReturnValue(0.5);

    await receiveEvent({ type: 'room.updated' });
    await receiveEvent({ type: 'room.updated' });
    expect(countRequests(`/rooms/${roomId}`)).toBe(0);

    await jest.advanceTimersByTimeAsync(11_000);
    expect(countRequests(`/rooms/${roomId}`)).toBe(1);
  });
});

it('fetches the stage again when connection.ready repeats on an open socket', async () => {
  await enterPodium();
  const previousCount = listSentEvents('stage.sync').length;

  FakeWebSocket.getLatest().receive(readyEvent);

  expect(listSentEvents('stage.sync')).toHaveLength(previousCount + 1);
});
