import {
  createChatResponses,
  createMessageEvent,
  createTestMessage,
} from '../../../test/chatFixtures';
import { createTestRuntime, mockService } from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { RequestError } from '../../api/errors';
import { userBlocked } from '../base/blocks/blocksSlice';
import { endSession } from '../base/session/sessionThunks';
import { selectLatestEntry, selectShownEntries, selectUnreadCount } from './chatSelectors';
import { roomRead } from './chatSlice';
import { draftChanged } from './draftsSlice';
import { addDraftFiles, sendDraft } from './messageThunks';
import { messageCancelled, messageRetried } from './outboxSlice';

const MINUTE_MS = 60_000;
const roomId = testRoom.id;
const CACHE_KEY = `v1:chat:${roomId}`;
const pickedFile = {
  uri: 'file:///plan.pdf',
  name: 'plan.pdf',
  mime: 'application/pdf',
  sizeBytes: 9,
};

const binaryFiles = mockService({ readBytes: () => Promise.resolve(new Uint8Array(64)) });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const flushListeners = () => jest.advanceTimersByTimeAsync(500);
const getExpiryInOneHour = () => new Date(Date.now() + 60 * MINUTE_MS).toISOString();
const listSentEvents = type =>
  FakeWebSocket.getLatest().sentEvents.filter(event => event.type === type);

async function startApp(messages, services) {
  const runtime = await createTestRuntime(services, createChatResponses(messages));
  await flushListeners();
  return { store: runtime.store, ...runtime.dependencies };
}

function sendText(store, text) {
  store.dispatch(draftChanged({ roomId, text }));
  store.dispatch(sendDraft(roomId, []));
}

describe('unread count', () => {
  it.each([
    ['another member', 'user-2', [2, 0, 1]],
    ['the user', testUser.id, [0, 0, 0]],
  ])('follows the expiry of unseen messages from %s', async (_name, authorId, expectedCounts) => {
    const expiresAt = getExpiryInOneHour();
    const { store, realtime } = await startApp(
      [1, 2, 3].map(sequence => createTestMessage(sequence, { authorId, expiresAt })),
    );
    const counts = [];

    store.dispatch(roomRead({ roomId, messageId: 'message-1', sequence: 1 }));
    counts.push(selectUnreadCount(store.getState(), roomId));
    await jest.advanceTimersByTimeAsync(61 * MINUTE_MS);
    counts.push(selectUnreadCount(store.getState(), roomId));
    realtime.reconnect();
    FakeWebSocket.getLatest().receive(createMessageEvent(4, { authorId }));
    counts.push(selectUnreadCount(store.getState(), roomId));

    expect(counts).toEqual(expectedCounts);
  });

  it('leaves out a blocked user, as does the preview', async () => {
    const message = createTestMessage(1);
    const { store } = await startApp([message]);

    store.dispatch(userBlocked(message.author));

    expect(selectUnreadCount(store.getState(), roomId)).toBe(0);
    expect(selectLatestEntry(store.getState(), roomId)).toBeUndefined();
  });
});

describe('cache', () => {
  it('drops a message that expired while the app was closed', async () => {
    const { services } = await startApp([
      createTestMessage(1, { body: 'hi' }),
      createTestMessage(2, { body: 'door 4821', expiresAt: getExpiryInOneHour() }),
    ]);
    jest.clearAllTimers();
    jest.setSystemTime(Date.now() + 61 * MINUTE_MS);

    const { store } = await createTestRuntime({ storage: services.storage });
    await flushListeners();

    expect(selectLatestEntry(store.getState(), roomId).body).toBe('hi');
    expect(await services.storage.getItem(CACHE_KEY)).not.toContain('door 4821');
  });

  it.each([
    ['sign-out', store => store.dispatch(endSession())],
    ['room deletion', () => FakeWebSocket.getLatest().receive({ type: 'room.deleted', roomId })],
  ])('deletes stored messages and files on %s', async (_name, endAccess) => {
    const attachments = [{ ...pickedFile, url: '/media/file-1' }];
    const { store, services } = await startApp([createTestMessage(1, { attachments })]);

    await endAccess(store);
    await flushListeners();

    expect(await services.storage.getItem(CACHE_KEY)).toBeNull();
    expect(services.fileStore.deleteFile).toHaveBeenCalledWith('file-1');
  });

  it.each([
    ['accepted', pickedFile],
    ['refused', { ...pickedFile, sizeBytes: 0 }],
  ])("deletes the picker's copy of a file that is %s", async (_outcome, file) => {
    const { store, services } = await startApp([]);

    await store.dispatch(addDraftFiles(roomId, [file], testUser.inputLimits));

    expect(services.fileUi.deletePickedCopy).toHaveBeenCalledWith(file);
  });

  it('deletes a file that no message refers to on sign-out', async () => {
    const { store, services } = await startApp([]);
    services.fileStore.listKeys = async () => ['splash-music'];

    await store.dispatch(endSession());
    await flushListeners();

    expect(services.fileStore.deleteFile).toHaveBeenCalledWith('splash-music');
  });
});

describe('outbox', () => {
  it('lists a message once between its event and its acknowledgement', async () => {
    const { store } = await startApp();
    sendText(store, 'Hello');
    const [{ clientMessageId }] = listSentEvents('chat.send');

    FakeWebSocket.getLatest().receive(
      createMessageEvent(1, { authorId: testUser.id, clientMessageId }),
    );

    expect(selectShownEntries(store.getState(), roomId)).toMatchObject([{ id: 'message-1' }]);
  });

  it('cancels a message whose acknowledgement was lost, also after a restart', async () => {
    const { store, realtime, services } = await startApp();
    sendText(store, 'Wrong room');
    const [{ clientMessageId }] = listSentEvents('chat.send');
    realtime.stop();

    store.dispatch(messageCancelled({ roomId, clientMessageId }));
    await flushListeners();
    await startApp([], { storage: services.storage, secureStorage: services.secureStorage });

    expect(listSentEvents('chat.cancel')).toMatchObject([{ roomId, clientMessageId }]);
  });

  it('sends the next message when an upload is cancelled', async () => {
    const fileStore = mockService({ findFile: () => Promise.resolve(pickedFile) });
    const { store, http } = await startApp([], { binaryFiles, fileStore });
    jest
      .spyOn(http, 'uploadFile')
      .mockImplementation(
        (_file, { signal }) =>
          new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
      );
    await store.dispatch(addDraftFiles(roomId, [pickedFile], testUser.inputLimits));
    sendText(store, 'With a file');
    sendText(store, 'Next');
    await flushListeners();
    expect(http.uploadFile).toHaveBeenCalled();

    store.dispatch(messageCancelled(store.getState().outbox.messages[0]));
    await flushListeners();
    const [{ requestId }] = listSentEvents('chat.cancel');
    FakeWebSocket.getLatest().receive({ type: 'ack', requestId });
    await flushListeners();

    expect(listSentEvents('chat.send')).toMatchObject([{ body: 'Next' }]);
  });
});

describe.each(['storage_full', 'disk_full'])('a file that is refused with %s', errorCode => {
  async function sendRefusedFile() {
    const file = { ...pickedFile, sizeBytes: 20_000_000 };
    const fileStore = mockService({ findFile: () => Promise.resolve(file) });
    const app = await startApp([], { binaryFiles, fileStore });
    const sendRequest = app.http.request.getMockImplementation();
    const checkUpload = jest.fn().mockRejectedValueOnce(new RequestError(errorCode, 'No space'));
    app.http.request.mockImplementation(config =>
      config.url === '/me/upload-check' ? checkUpload() : sendRequest(config),
    );
    await app.store.dispatch(addDraftFiles(roomId, [file], testUser.inputLimits));
    sendText(app.store, 'With a file');
    await flushListeners();
    const countUploads = () =>
      app.http.request.mock.calls.filter(([{ url }]) => url === '/media').length;
    return { ...app, countUploads };
  }

  it('stays in the outbox with its text, and is not uploaded', async () => {
    const { store, countUploads } = await sendRefusedFile();

    expect(store.getState().outbox.messages).toMatchObject([
      { body: 'With a file', files: [{ name: 'plan.pdf' }], errorCode },
    ]);
    expect(countUploads()).toBe(0);
  });

  it('lets a later message pass', async () => {
    const { store } = await sendRefusedFile();

    sendText(store, 'Next');
    await flushListeners();

    expect(listSentEvents('chat.send')).toMatchObject([{ body: 'Next' }]);
  });

  it('is not retried by a reconnection', async () => {
    const { realtime, countUploads } = await sendRefusedFile();

    realtime.reconnect();
    FakeWebSocket.getLatest().receive({
      type: 'connection.ready',
      serverTime: new Date().toISOString(),
    });
    await flushListeners();

    expect(countUploads()).toBe(0);
  });

  it('is uploaded when the user tries again', async () => {
    const { store, countUploads } = await sendRefusedFile();

    store.dispatch(messageRetried(store.getState().outbox.messages[0]));
    await flushListeners();

    expect(countUploads()).toBe(1);
  });
});

it.each([
  ['restarts an upload that stalls', 0, 2],
  ['keeps an upload that continues', 0.5, 1],
])('%s after a reconnection', async (_name, fraction, expectedCount) => {
  const fileStore = mockService({ findFile: () => Promise.resolve(pickedFile) });
  const binaryFiles = mockService({ readBytes: () => Promise.resolve(new Uint8Array(64)) });
  const { store, http, realtime } = await startApp([], { binaryFiles, fileStore });
  jest
    .spyOn(http, 'uploadFile')
    .mockImplementation(
      (_file, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await store.dispatch(addDraftFiles(roomId, [pickedFile], testUser.inputLimits));
  sendText(store, 'With a file');
  await flushListeners();

  realtime.reconnect();
  const socket = FakeWebSocket.getLatest();
  socket.receive({ type: 'connection.ready', serverTime: new Date().toISOString() });
  setInterval(() => socket.receive({ type: 'connection.pong' }), 1000);
  http.uploadFile.mock.lastCall[1].onProgress(fraction);
  await jest.advanceTimersByTimeAsync(11_000);

  expect(http.uploadFile).toHaveBeenCalledTimes(expectedCount);
});
