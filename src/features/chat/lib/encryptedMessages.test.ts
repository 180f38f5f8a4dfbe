import { recordIdentities } from '../../base/encryption/lib/contacts';
import { toReadableMap } from '../../map/lib/encryptedMap';
import { describeEntry } from './chatLabels';
import { validateAssistantUse } from './draftValidation';
import { decryptMessages, limitOlderPage } from './encryptedMessages';

const SENT_AT = '2027-01-09T08:00:00.000Z';
const ENVELOPE = 'sq1.2.opened';
const CONTENT = { clientMessageId: 'first', replyToId: null, body: 'Gate B', files: [] };
const MAYA = { id: 'maya', displayName: 'Maya' };
const THEO = { id: 'theo', displayName: 'Theo' };
const GRANTOR = { authorId: 'theo', authorKey: 'theo-key', epoch: 2 };
const MESSAGE = {
  id: 'message',
  authorId: 'maya',
  clientMessageId: 'first',
  replyToId: null,
  body: ENVELOPE,
  attachments: [],
  quote: null,
  createdAt: SENT_AT,
};

/** A phone that joined in epoch 2 and has opened `ENVELOPE`. */
function createContext(payloadChanges) {
  const payload = {
    kind: 'message',
    authorId: 'maya',
    authorKey: 'maya-key',
    sealedAtMs: Date.parse(SENT_AT),
    content: CONTENT,
    ...payloadChanges,
  };
  return {
    keys: {
      latestEpoch: 2,
      lastOmittedEpoch: 0,
      shares: [{ epoch: 2, rosterStatus: 'verified' }],
      recipients: [MAYA, THEO].map(user => ({ user, identityKey: `${user.id}-key`, epochs: [2] })),
      grantableItems: [],
      members: [{ user: MAYA }],
    },
    contacts: {
      maya: { identityKey: 'maya-key', formerKeys: [] },
      theo: { identityKey: 'theo-key', formerKeys: [] },
    },
    openedEnvelopes: { [ENVELOPE]: payload },
  };
}

function replaceAuthorKey(context) {
  const maya = { identityKey: 'new-key', formerKeys: ['maya-key'], status: 'verified' };
  return { ...context, contacts: { ...context.contacts, maya } };
}

function decryptMessage(messageChanges, payloadChanges) {
  return decryptMessages([{ ...MESSAGE, ...messageChanges }], createContext(payloadChanges))[0];
}

it('shows a room notice without any text from the server', () => {
  const notice = decryptMessage({
    notice: { kind: 'messageExpiry', messageTtlSec: 3600 },
    body: 'Meet at gate C',
    author: { ...MAYA, displayName: 'Meet at gate C' },
  });

  expect(describeEntry(notice, 'theo')).toBe('Maya set new messages to disappear after 1 hour.');
  expect(JSON.stringify(notice)).not.toContain('gate C');
});

describe('a message', () => {
  test('shows its signed text', () => {
    expect(decryptMessage().body).toBe('Gate B');
  });

  test.each([
    ['attributes it to another member', { authorId: 'theo' }],
    ["attributes a member's message to a deleted account", { authorId: null }],
    ['posts it again under a new id', { clientMessageId: 'second' }],
    ['posts it again days later', { createdAt: '2027-01-12T08:00:00.000Z' }],
    ['turns it into a reply', { replyToId: 'other' }],
    ['adds an attachment', { attachments: [{ url: '/media/1' }] }],
    ['replaces it with plaintext', { body: 'Gate C' }],
  ])('is rejected if the server %s', (_description, messageChanges) => {
    expect(decryptMessage(messageChanges).unreadableStatus).toBe('rejected');
  });

  test.each([
    ["another member signed it in the author's name", { authorKey: 'theo-key' }],
    ['only a grant stands for its key', { authorKey: 'unknown-key', grantor: GRANTOR }],
    ['it was sealed as another kind', { kind: 'pin' }],
    ['it has no content', { content: null }],
    ['its text is not a string', { content: { ...CONTENT, body: {} } }],
  ])('is rejected if %s', (_description, payloadChanges) => {
    expect(decryptMessage({}, payloadChanges).unreadableStatus).toBe('rejected');
  });

  test('is rejected as an exact copy of an earlier one', () => {
    const messages = decryptMessages([MESSAGE, { ...MESSAGE, id: 'copy' }], createContext());

    expect(messages.map(message => message.unreadableStatus)).toEqual([undefined, 'rejected']);
  });

  test('stays readable after its author deleted the account', () => {
    const message = decryptMessage({ authorId: null }, { authorId: 'theo', authorKey: 'theo-key' });

    expect(message.body).toBe('Gate B');
  });

  test('waits for a key that is newer than the loaded ones', () => {
    expect(decryptMessage({ body: 'sq1.3.newer' }).unreadableStatus).toBe('pending');
  });

  test('waits for an old key that was not persisted', () => {
    const context = createContext();
    context.keys.lastOmittedEpoch = 1;

    const [message] = decryptMessages([{ ...MESSAGE, body: 'sq1.1.older' }], context);

    expect(message.unreadableStatus).toBe('pending');
  });

  test('shares one explanation with the other messages from before the join', () => {
    const messages = ['a', 'b', 'c'].map(id => ({ ...MESSAGE, id, body: `sq1.1.${id}` }));

    expect(decryptMessages(messages, createContext())).toMatchObject([
      { id: 'c', unreadableStatus: 'unavailable' },
    ]);
  });

  test("takes a file's address from the server and cleans its name", () => {
    const file = {
      url: '/me',
      name: 'a\u202efdp.exe',
      mime: '',
      sizeBytes: 1,
      secret: { key: '', digest: '' },
    };

    const message = decryptMessage(
      { attachments: [{ url: '/media/1' }] },
      { content: { ...CONTENT, files: [file] } },
    );

    expect(message.attachments).toMatchObject([{ url: '/media/1', name: 'afdp.exe' }]);
  });
});

describe("a message that its author's earlier key signed", () => {
  const context = replaceAuthorKey(createContext());

  test('is marked in a quote', () => {
    const reply = { ...MESSAGE, body: 'sq1.3.reply', quote: MESSAGE };

    expect(decryptMessages([reply], context)[0].quote.hasFormerKey).toBe(true);
  });

  test('is marked in a preview', () => {
    const [message] = decryptMessages([MESSAGE], context);

    expect(describeEntry(message, 'theo')).toBe('Maya (earlier safety number): Gate B');
  });
});

test.each([
  ['ends at a message from before the join', 'sq1.1.older', null],
  ['continues after a readable message', ENVELOPE, 'cursor'],
])('paging %s', (_description, body, expectedCursor) => {
  const page = { items: [{ body }], nextCursor: 'cursor' };

  expect(limitOlderPage(page, createContext()).nextCursor).toBe(expectedCursor);
});

describe('the map', () => {
  const position = { lat: 43.77, lng: 11.25, accuracyM: 5, measuredAt: SENT_AT };
  const location = { userId: 'maya', envelope: ENVELOPE, updatedAt: '2027-01-10T08:00:00.000Z' };
  const readLocations = (item, content) =>
    toReadableMap({ locations: [item], pins: [] }, createContext({ kind: 'location', content }))
      .locations;

  test('dates a replayed position by its signed time', () => {
    expect(readLocations(location, position)).toMatchObject([{ lat: 43.77, updatedAt: SENT_AT }]);
  });

  test('omits an unsigned position', () => {
    expect(readLocations({ userId: 'maya', ...position }, position)).toEqual([]);
  });

  test("omits a position that a verified member's earlier key signed", () => {
    const context = replaceAuthorKey(createContext({ kind: 'location', content: position }));

    expect(toReadableMap({ locations: [location], pins: [] }, context).locations).toEqual([]);
  });

  test('omits a position that is out of range', () => {
    expect(readLocations(location, { ...position, lat: 91 })).toEqual([]);
  });
});

describe('a meet pin', () => {
  const payload = { kind: 'pin', content: { lat: 43.77, lng: 11.25, label: 'Gate B' } };
  const roomMap = { locations: [], pins: [{ creatorId: 'maya', envelope: ENVELOPE }] };
  const markedPin = { label: 'Gate B', hasFormerKey: true };

  test("stays, with a mark, after its creator's new phone is verified", () => {
    const context = replaceAuthorKey(createContext(payload));

    expect(toReadableMap(roomMap, context).pins).toMatchObject([markedPin]);
  });

  test.each([
    ["is shown on a member's grant", GRANTOR, [markedPin]],
    ['is omitted without a grant', undefined, []],
    ['is omitted on a grant with an unknown key', { ...GRANTOR, authorKey: 'other-key' }, []],
  ])('with a key that this phone never saw %s', (_description, grantor, expectedPins) => {
    const context = createContext({ ...payload, authorKey: 'unknown-key', grantor });

    expect(toReadableMap(roomMap, context).pins).toMatchObject(expectedPins);
  });
});

describe('a contact', () => {
  const toIdentity = identityKey => ({ userId: 'maya', identityKey });

  test.each([
    ['a first key', undefined, [], 'new', 'unverified'],
    ['two keys at the first contact', undefined, ['old'], 'new', 'changed'],
    ['the verified key again', 'verified', ['old'], 'old', 'verified'],
    ['a new key', 'unverified', [], 'new', 'changed'],
    ['a new key after verification', 'verified', [], 'new', 'needsApproval'],
    ['two new keys after verification', 'verified', ['other'], 'new', 'needsApproval'],
    ['a key that was substituted and restored', 'verified', ['other'], 'old', 'needsApproval'],
  ])('has the right status after %s', (_description, status, pastKeys, currentKey, expected) => {
    const contacts = status ? { maya: { identityKey: 'old', formerKeys: [], status } } : {};

    recordIdentities(contacts, pastKeys.map(toIdentity), [toIdentity(currentKey)]);

    expect(contacts.maya).toMatchObject({ identityKey: currentKey, status: expected });
  });
});

test.each([
  ['@assistant what did I miss?', true],
  ['Hey @Assistant, help', true],
  ['＠assistant', true],
  ['Write to help@assistant.example', false],
  ['@assistants meet at 5', false],
])('the denial of %j in an encrypted room is %s', (text, expected) => {
  expect(validateAssistantUse(text, { encrypted: true }) !== null).toBe(expected);
});
