import { createMemoryStorage, createTestRuntime } from '../../test/createTestRuntime';
import { FakeWebSocket } from '../../test/FakeWebSocket';
import { testRoom, testUser } from '../../test/fixtures';
import firstRelease from '../../test/storedData/1.0.json';
import { selectContact } from '../features/base/encryption/encryptionSlice';
import { selectRoom } from '../features/base/rooms/roomsSlice';
import { selectMessages } from '../features/chat/chatSelectors';
import { selectDraft } from '../features/chat/draftsSlice';
import { MIGRATIONS } from './storedFormats';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function startApp(storage = createMemoryStorage(firstRelease.storage)) {
  const secureStorage = createMemoryStorage(firstRelease.keychain);
  const { store, dependencies } = await createTestRuntime({ storage, secureStorage });
  await jest.advanceTimersByTimeAsync(500);
  return { state: store.getState(), services: dependencies.services };
}

describe('the data of release 1.0', () => {
  test('restores the account', async () => {
    const { state } = await startApp();

    expect(state.account.user.displayName).toBe('Alex');
  });

  test('allows no sending in a room that has not been loaded again', async () => {
    const { state } = await startApp();

    expect(selectRoom(state, testRoom.id).sendStates).toEqual([]);
  });

  test('restores the preferences', async () => {
    const { state } = await startApp();

    expect(state.preferences).toMatchObject({ appearance: 'dark', isHandsFree: true });
  });

  test('restores a room', async () => {
    const { state } = await startApp();

    expect(selectRoom(state, testRoom.id)).toMatchObject({
      name: 'Main Stage Crew',
      color: 'indigo',
    });
  });

  test('restores a message', async () => {
    const { state } = await startApp();

    expect(selectMessages(state, testRoom.id)).toMatchObject([{ body: 'Doors are open' }]);
  });

  test('restores a draft', async () => {
    const { state } = await startApp();

    expect(selectDraft(state, testRoom.id).text).toBe('Meet at');
  });

  test('sends an unsent message', async () => {
    await startApp();

    expect(FakeWebSocket.getLatest().sentEvents).toContainEqual(
      expect.objectContaining({ type: 'chat.send', body: 'On my way' }),
    );
  });

  test('keeps the identity key', async () => {
    const { state } = await startApp();

    expect(state.encryption.identityKey).toBe(firstRelease.server.share.distributorKey);
  });

  test('keeps a contact verified', async () => {
    const { state } = await startApp();

    expect(selectContact(state, 'user-2').status).toBe('verified');
  });
});

describe('a new migration', () => {
  const releasedMigrations = MIGRATIONS.preferences ?? [];
  const migrate = jest.fn(fields => ({ ...fields, isHandsFree: !fields.isHandsFree }));

  beforeEach(() => {
    migrate.mockClear();
    MIGRATIONS.preferences = [...releasedMigrations, migrate];
  });
  afterEach(() => {
    MIGRATIONS.preferences = releasedMigrations;
  });

  test('converts a value of the former version', async () => {
    const { state } = await startApp();

    expect(state.preferences).toMatchObject({ appearance: 'dark', isHandsFree: false });
  });

  test('does not run again at the next start', async () => {
    const { services } = await startApp();

    await startApp(services.storage);

    expect(migrate).toHaveBeenCalledTimes(1);
  });
});

describe('a slice that cannot be parsed', () => {
  const startWithTruncatedSlice = () =>
    startApp(createMemoryStorage({ ...firstRelease.storage, 'v1:preferences': '{"appear' }));

  test('leaves the other slices intact', async () => {
    const { state } = await startWithTruncatedSlice();

    expect(state.account.user.id).toBe(testUser.id);
  });

  test('is reported', async () => {
    const { services } = await startWithTruncatedSlice();

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(SyntaxError));
  });
});
