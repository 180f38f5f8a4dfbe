import { openedEnvelopesChanged } from '../../src/features/base/encryption/encryptionSlice';
import { roomsLoaded, selectRoom } from '../../src/features/base/rooms/roomsSlice';
import { endSession } from '../../src/features/base/session/sessionThunks';
import { draftChanged } from '../../src/features/chat/draftsSlice';
import { sendDraft } from '../../src/features/chat/messageThunks';
import { createChatResponses, createTestMessage } from '../chatFixtures';
import { createMemoryStorage, createTestRuntime } from '../createTestRuntime';
import { FakeWebSocket } from '../FakeWebSocket';
import { testRoom, testUser } from '../fixtures';

const roomId = testRoom.id;
const IDENTITY_ENTRY_NAME = `identity.${testUser.id}`;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const flushListeners = () => jest.advanceTimersByTimeAsync(500);

/** The server reports the room as unencrypted, and never answers a request for its keys. */
async function startApp(secureStorage = createMemoryStorage(), messages = []) {
  await secureStorage.setItem('sessionToken', 'session-token');
  const { store } = await createTestRuntime({ secureStorage }, createChatResponses(messages));
  await flushListeners();
  return { store, secureStorage };
}

async function reportEncryption(store, encrypted) {
  store.dispatch(roomsLoaded([{ ...testRoom, encrypted }]));
  await flushListeners();
}

async function sendText(store) {
  store.dispatch(draftChanged({ roomId, text: 'Gate B' }));
  store.dispatch(sendDraft(roomId, []));
  await flushListeners();
  return FakeWebSocket.getLatest().sentEvents.filter(event => event.type === 'chat.send');
}

describe('a server that turns encryption off', () => {
  test('gets no plaintext from a phone that knows the room', async () => {
    const { store } = await startApp();
    await reportEncryption(store, true);

    await reportEncryption(store, false);

    expect(await sendText(store)).toEqual([]);
  });

  test('cannot make the phone forget by ending the session', async () => {
    const { store, secureStorage } = await startApp();
    await reportEncryption(store, true);
    await store.dispatch(endSession('session_replaced'));

    const { store: nextStore } = await startApp(secureStorage);

    expect(selectRoom(nextStore.getState(), roomId).encrypted).toBe(true);
  });
});

describe('a keychain that cannot be read', () => {
  async function startWithBrokenKeychain() {
    const keychain = createMemoryStorage();
    const getItem = key =>
      key === IDENTITY_ENTRY_NAME
        ? Promise.reject(new Error('Keystore failure'))
        : keychain.getItem(key);
    const { store } = await startApp({ ...keychain, getItem });
    await reportEncryption(store, true);
    return { store, keychain };
  }

  test('fails the message instead of sending plaintext', async () => {
    const { store } = await startWithBrokenKeychain();

    expect(await sendText(store)).toEqual([]);
    expect(store.getState().outbox.messages).toMatchObject([{ errorCode: 'internal' }]);
  });

  test('does not get a new identity', async () => {
    const { keychain } = await startWithBrokenKeychain();

    expect(await keychain.getItem(IDENTITY_ENTRY_NAME)).toBeNull();
  });
});

describe('the identity', () => {
  test('survives a sign-out', async () => {
    const { store, secureStorage } = await startApp();
    const { identityKey } = store.getState().encryption;
    await store.dispatch(endSession());

    const { store: nextStore } = await startApp(secureStorage);

    expect(identityKey).toHaveLength(88);
    expect(nextStore.getState().encryption.identityKey).toBe(identityKey);
  });

  test('is deleted with the account', async () => {
    const { store, secureStorage } = await startApp();
    expect(await secureStorage.getItem(IDENTITY_ENTRY_NAME)).not.toBeNull();

    await store.dispatch(endSession('account_deleted'));
    await flushListeners();

    expect(await secureStorage.getItem(IDENTITY_ENTRY_NAME)).toBeNull();
  });
});

describe('a room with 300 epochs', () => {
  const shares = Array.from({ length: 300 }, (_, index) => ({ epoch: index + 1 }));
  const keys = { members: [], recipients: [], grantableItems: [], latestEpoch: 300, shares };

  async function launchApp(services, messages) {
    const { store } = await createTestRuntime(services, {
      ...createChatResponses(messages),
      'GET /rooms': { items: [{ ...testRoom, encrypted: true }], nextCursor: null },
      [`GET /rooms/${roomId}/keys`]: keys,
      'PUT /me/identity-key': undefined,
    });
    await flushListeners();
    return store.getState().encryption.rooms[roomId].shares;
  }

  async function restartWithMessage(body) {
    const services = {
      secureStorage: createMemoryStorage({ sessionToken: 'session-token' }),
      storage: createMemoryStorage({ 'v1:account': JSON.stringify({ user: testUser }) }),
    };
    await launchApp(services, []);
    return launchApp(services, [createTestMessage(1, { body })]);
  }

  test('keeps only the newest shares through a restart', async () => {
    expect(await restartWithMessage('sq1.300.newest')).toMatchObject(shares.slice(-50));
  });

  test('loads the others again for a message that needs one', async () => {
    expect(await restartWithMessage('sq1.7.old')).toMatchObject(shares);
  });
});

test('the plaintext of an expired message leaves the store', async () => {
  const body = 'sq1.1.envelope';
  const expiresAt = new Date(Date.now() + 60_000).toISOString();
  const { store } = await startApp(undefined, [createTestMessage(1, { body, expiresAt })]);
  await reportEncryption(store, true);
  store.dispatch(openedEnvelopesChanged({ roomId, envelopes: { [body]: { content: 'Gate B' } } }));
  expect(JSON.stringify(store.getState())).toContain('Gate B');

  await jest.advanceTimersByTimeAsync(61_000);

  expect(JSON.stringify(store.getState())).not.toContain('Gate B');
});
