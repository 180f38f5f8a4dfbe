import { getEventAction } from '../../src/api/serverEvents';
import { encodeBase64 } from '../../src/crypto/encoding';
import { selectDocumentSource } from '../../src/features/podium/documents/documentSelectors';
import { podiumRoomChanged } from '../../src/features/podium/podiumSlice';
import { getShare } from '../cryptoFixtures';
import {
  createEpoch,
  createKeyring,
  createPhone,
  createRoomKeys,
  flushListeners,
  maya,
  roomId,
  sealItem,
  SENT_AT,
  startEncryptedApp,
  theo,
  viewer,
} from '../encryptedRoom';

const POSITION = { lat: 43.77, lng: 11.25, accuracyM: 5, measuredAt: SENT_AT };
const PIN = { lat: 43.77, lng: 11.25, label: 'Gate B' };
const FILE = {
  name: 'Plan.pdf',
  mime: 'application/pdf',
  sizeBytes: 1,
  secret: { key: '', digest: '' },
};

/** The server lists this account as a member, but no roster has it. */
const nonMember = createPhone('user-9', 'Sam');
let earlierEpoch;
let epoch;
let keys;

beforeAll(async () => {
  [earlierEpoch, epoch] = await Promise.all(
    [1, 2].map(number => createEpoch(number, [viewer, maya, theo])),
  );
  keys = createRoomKeys([epoch], [...epoch.roster, nonMember]);
});
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe.each([
  ['is shown for its author', maya, maya, 1],
  ['is omitted if it is attributed to another member', theo, maya, 0],
  ['is omitted if its author is outside the roster', nonMember, nonMember, 0],
])('an item %s', (_description, author, { userId }, expectedCount) => {
  test('as a position', async () => {
    const envelope = sealItem(author, epoch, 'location', POSITION, true);

    const app = await startEncryptedApp({
      keys,
      locations: [{ userId, envelope, updatedAt: SENT_AT }],
    });

    expect(app.getMap().locations).toHaveLength(expectedCount);
  });

  test('as a meet pin', async () => {
    const envelope = sealItem(author, epoch, 'pin', PIN, true);

    const app = await startEncryptedApp({
      keys,
      pins: [{ id: 'pin', creatorId: userId, envelope }],
    });

    expect(app.getMap().pins).toHaveLength(expectedCount);
  });
});

test.each([
  ['in the roster opens', theo, 1],
  ['outside the roster does not open', nonMember, 0],
])('the grant of someone %s an earlier pin', async (_description, grantor, expectedCount) => {
  const envelope = sealItem(maya, earlierEpoch, 'pin', PIN, true);
  const source = { share: getShare(earlierEpoch.distribution, viewer.userId), isMapKey: true };
  const { secret } = createKeyring(viewer).getContentKey(roomId, source, envelope);
  const grant = sealItem(grantor, epoch, 'grant', encodeBase64(secret), true);

  const app = await startEncryptedApp({
    keys: { ...keys, grantableItems: [{ id: 'pin', envelope, grant }] },
    pins: [{ id: 'pin', creatorId: maya.userId, envelope }],
  });

  expect(app.getMap().pins).toHaveLength(expectedCount);
});

test.each([
  ['opens if its author is in the roster', maya, 'document', expect.objectContaining(FILE)],
  ['is rejected if its author is outside the roster', nonMember, 'document', 'rejected'],
  ['is rejected if it was sealed as another kind', maya, 'message', 'rejected'],
])('a document %s', async (_description, author, kind, expected) => {
  const { store } = await startEncryptedApp({ keys });
  const envelope = sealItem(author, epoch, kind, FILE);
  const document = { id: 'document', file: { url: '/media/1' }, envelope, strokes: [] };

  store.dispatch(podiumRoomChanged(roomId));
  store.dispatch(getEventAction('doc.state')({ roomId, document }));
  await flushListeners();

  expect(selectDocumentSource(store.getState())).toEqual(expected);
});
