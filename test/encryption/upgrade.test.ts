import { mergeRoomKeys } from '../../src/features/base/encryption/lib/storedRoomKeys';
import { createTestMessage } from '../chatFixtures';
import { startEncryptedApp, toRecipient } from '../encryptedRoom';
import storedRoom from '../storedData/1.0-encryptedRoom.json';
import firstRelease from '../storedData/1.0.json';

const { keychain, server } = storedRoom;
const storage = { 'v1:rooms': firstRelease.storage['v1:rooms'], ...storedRoom.storage };
const content = {
  messages: [createTestMessage(1, { body: server.message })],
  pins: [{ id: 'pin', creatorId: 'user-2', envelope: server.pin }],
};
const keys = {
  members: server.members,
  latestEpoch: 1,
  shares: [{ ...server.share, version: 1 }],
  recipients: server.members.map(member => toRecipient(member, [1])),
  replacedKeys: [],
  grantableItems: [],
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([
  ['the keys on the phone', { storage }],
  ['the keys on the server', { keys }],
  ['both', { storage, keys }],
])('content of release 1.0, with %s', (_description, sources) => {
  test('opens a message', async () => {
    const app = await startEncryptedApp({ keychain, ...content, ...sources });

    expect(app.listMessages()).toMatchObject([{ body: 'Gate B', author: { displayName: 'Maya' } }]);
  });

  test('opens a meet pin', async () => {
    const app = await startEncryptedApp({ keychain, ...content, ...sources });

    expect(app.getMap().pins).toMatchObject([{ label: 'Bakery' }]);
  });
});

test('the first load verifies the rosters of the stored shares', async () => {
  const app = await startEncryptedApp({ keychain, storage, keys });

  expect(app.listReaderChanges()).toEqual([{ epoch: 1, type: 'added', name: 'Maya' }]);
});

describe('an epoch of release 1.0 whose roster lost a deleted account', () => {
  const startApp = () =>
    startEncryptedApp({
      keychain,
      keys: { ...keys, members: keys.members.slice(0, 1), recipients: keys.recipients.slice(0, 1) },
      messages: [createTestMessage(1, { body: server.message, authorId: null, author: null })],
    });

  test('still opens', async () => {
    expect((await startApp()).listMessages()).toMatchObject([{ body: 'Gate B', author: null }]);
  });

  test('is reported as having unknown readers', async () => {
    expect((await startApp()).listReaderChanges()).toMatchObject([{ epoch: 1, type: 'unknown' }]);
  });

  test('is invalid after an epoch of version 2', () => {
    const shares = [
      { epoch: 1, version: 2, rosterStatus: 'verified' },
      { epoch: 2, version: 1, rosterStatus: 'incomplete' },
    ];

    expect(mergeRoomKeys(undefined, { ...keys, shares }, 0).shares[1].rosterStatus).toBe('invalid');
  });
});
