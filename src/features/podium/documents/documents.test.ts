import {
  documentEvent,
  enterPodium,
  listSentEvents,
  page,
  readyEvent,
  roomId,
  segment,
} from '../../../../test/enterPodium';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testUser } from '../../../../test/fixtures';
import { listeningStopped } from '../../base/mediaSession/mediaSessionSlice';
import { draftChanged, selectDraft } from '../../chat/draftsSlice';
import { selectShownDocument } from './documentSelectors';
import { selectDocument } from './documentSlice';
import { drawSegment, postDocumentToChat, turnPage } from './documentThunks';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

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
