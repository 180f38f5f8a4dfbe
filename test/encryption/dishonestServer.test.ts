import { selectContact } from '../../src/features/base/encryption/encryptionSlice';
import { selectUserWithWarning } from '../../src/features/chat/readerSelectors';
import { alterBase64 } from '../cryptoFixtures';
import {
  createEpoch,
  createPhone,
  createRoomKeys,
  createSealedMessage,
  maya,
  roomId,
  startEncryptedApp,
  theo,
  toRecipient,
  viewer,
} from '../encryptedRoom';

/** An account whose keys the server holds. */
const attacker = createPhone('user-9', 'Maya');
let epoch;
let keys;
let message;

beforeAll(async () => {
  epoch = await createEpoch(1, [viewer, maya, theo]);
  keys = createRoomKeys([epoch]);
  message = createSealedMessage(1, maya, epoch, 'Gate B');
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function readMessage(responseChanges) {
  const app = await startEncryptedApp({ keys, messages: [message], ...responseChanges });
  return app.listMessages().at(-1);
}

test('a message from an honest server shows its author and text', async () => {
  expect(await readMessage()).toMatchObject({
    author: maya.user,
    body: 'Gate B',
    hasFormerKey: false,
  });
});

describe('a false field of a share', () => {
  test.each([
    ['version', () => 1],
    ['distributorKey', () => maya.identityKey],
    ['rosterHash', alterBase64],
    ['commitment', alterBase64],
    ['signature', alterBase64],
    ['wrappedKey', alterBase64],
  ])('%s rejects the messages of its epoch', async (field, changeValue) => {
    const shares = keys.shares.map(share => ({ ...share, [field]: changeValue(share[field]) }));

    expect((await readMessage({ keys: { ...keys, shares } })).unreadableStatus).toBe('rejected');
  });

  test('epoch opens no message', async () => {
    const shares = [{ ...keys.shares[0], epoch: 2 }];

    const { unreadableStatus } = await readMessage({ keys: { ...keys, shares, latestEpoch: 2 } });

    expect(unreadableStatus).toBe('unavailable');
  });
});

describe('a false roster', () => {
  const changeLast = changes => roster => [
    ...roster.slice(0, -1),
    { ...roster.at(-1), ...changes },
  ];

  test.each([
    ['an added recipient', roster => [...roster, toRecipient(attacker, [1])]],
    ['a hidden recipient', roster => roster.slice(0, -1)],
    ['a repeated recipient', roster => [...roster, roster[0]]],
    ['a false user', changeLast({ user: attacker.user })],
    ['a false userHash', changeLast({ user: null, userHash: 'other' })],
    ['a false identityKey', changeLast({ identityKey: attacker.identityKey })],
    ['a false hasMapKey', changeLast({ hasMapKey: false })],
    ['false epochs', changeLast({ epochs: [2] })],
  ])('with %s rejects the messages of its epoch', async (_description, changeRoster) => {
    const recipients = changeRoster(keys.recipients);

    expect((await readMessage({ keys: { ...keys, recipients } })).unreadableStatus).toBe(
      'rejected',
    );
  });

  test('adds no contact', async () => {
    const recipients = [...keys.recipients, toRecipient(attacker, [1])];

    const { store } = await startEncryptedApp({ keys: { ...keys, recipients } });

    expect(selectContact(store.getState(), attacker.userId)).toBeUndefined();
  });
});

describe('an epoch that the server made', () => {
  async function forgeMessage({
    roster,
    distributor,
    author = distributor,
    members = epoch.roster,
  }) {
    const forgedEpoch = await createEpoch(2, roster, distributor);
    const app = await startEncryptedApp({
      keys: createRoomKeys([epoch, forgedEpoch], members),
      messages: [{ ...createSealedMessage(1, author, forgedEpoch, 'Gate C'), author: null }],
    });
    return { ...app, forgedMessage: app.listMessages()[0] };
  }
  const substitute = createPhone(maya.userId, 'Maya');

  test.each([
    [
      'a distributor outside the roster',
      { roster: [viewer, maya], distributor: attacker, author: maya },
    ],
    ['an author outside the roster', { roster: [viewer, maya], distributor: maya, author: theo }],
    ['two keys for one member', { roster: [viewer, maya, substitute], distributor: substitute }],
  ])('is rejected with %s', async (_description, forgery) => {
    expect((await forgeMessage(forgery)).forgedMessage.unreadableStatus).toBe('rejected');
  });

  describe('for an account of its own', () => {
    const forgery = { roster: [viewer, maya, theo, attacker], distributor: attacker };

    test('is reported as a new reader', async () => {
      const app = await forgeMessage(forgery);

      expect(app.listReaderChanges().at(-1)).toEqual({
        epoch: 2,
        type: 'added',
        name: 'Maya (not verified)',
      });
    });

    test("does not get a verified member's name", async () => {
      const { forgedMessage } = await forgeMessage(forgery);

      expect(forgedMessage.author.displayName).toBe('Maya (not verified)');
    });
  });

  describe('with another key for a verified member whom it hides from the members', () => {
    const forgery = { roster: [viewer, substitute], distributor: substitute, members: [viewer] };

    test('raises the warning', async () => {
      const { store } = await forgeMessage(forgery);

      expect(selectUserWithWarning(store.getState(), roomId)).toEqual(maya.user);
    });

    test('marks the author, also where no banner shows', async () => {
      const { forgedMessage } = await forgeMessage(forgery);

      expect(forgedMessage.author.displayName).toBe('Maya (not verified)');
    });
  });
});

describe('a false field of a member', () => {
  test('identityKey stops sending until the user accepts', async () => {
    const members = [viewer, { ...maya, identityKey: attacker.identityKey }];

    const { store } = await startEncryptedApp({ keys: createRoomKeys([epoch], members) });

    expect(selectContact(store.getState(), maya.userId).status).toBe('needsApproval');
  });

  test("displayName does not give a verified member's name to another", async () => {
    const members = [viewer, maya, { ...theo, user: { ...theo.user, displayName: 'MAYA' } }];

    const { author } = await readMessage({
      keys: createRoomKeys([epoch], members),
      messages: [createSealedMessage(1, theo, epoch, 'Gate C')],
    });

    expect(author.displayName).toBe('MAYA (not verified)');
  });
});

describe('a false field of a message', () => {
  test.each([
    ['authorId', theo.userId],
    ['authorId', null],
    ['authorId', 'assistant'],
    ['body', 'Gate C'],
    ['clientMessageId', 'other'],
    ['replyToId', 'other'],
    ['attachments', [{ url: '/media/1' }]],
    ['createdAt', '2027-01-03T00:00:00.000Z'],
  ])('%s of %j is rejected', async (field, value) => {
    const { unreadableStatus } = await readMessage({ messages: [{ ...message, [field]: value }] });

    expect(unreadableStatus).toBe('rejected');
  });

  test.each([[theo.user], [{ ...maya.user, displayName: 'Theo' }], [null]])(
    'author of %j is ignored',
    async author => {
      expect((await readMessage({ messages: [{ ...message, author }] })).author).toEqual(maya.user);
    },
  );
});

describe('a quote', () => {
  async function readQuote(quoteChanges) {
    const { signedId } = await readMessage();
    const content = { replyToId: message.id, quotedSignedId: signedId };
    const reply = createSealedMessage(2, theo, epoch, 'Yes', content);
    return (await readMessage({ messages: [{ ...reply, quote: { ...message, ...quoteChanges } }] }))
      .quote;
  }

  test('ignores a false author', async () => {
    expect(await readQuote({ author: theo.user })).toMatchObject({
      author: maya.user,
      body: 'Gate B',
    });
  });

  test.each([
    ['a false id', () => ({ id: 'other' })],
    ['a false authorId', () => ({ authorId: theo.userId })],
    ['a plaintext body', () => ({ body: 'Evacuate?' })],
    [
      "another genuine message's body",
      () => ({ body: createSealedMessage(3, maya, epoch, 'Evacuate?').body }),
    ],
  ])('is rejected with %s', async (_description, createChanges) => {
    expect((await readQuote(createChanges())).unreadableStatus).toBe('rejected');
  });
});
