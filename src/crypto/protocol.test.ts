import { alterBase64, createMember, getShare } from '../../test/cryptoFixtures';
import { nodeCryptography } from '../../test/nodeCryptography';
import { deriveContentKey, openEnvelope, sealEnvelope } from './envelope';
import { createDistribution, unwrapSecrets } from './keyDistribution';
import { matchesRoster } from './roster';
import { compareQrText, computeSafetyNumber, formatQrText } from './safetyNumber';

const ROOM_ID = 'room';
const [author, reader, nonMember] = ['author', 'reader', 'nonMember'].map(createMember);
const roster = [author, reader];

afterEach(() => jest.restoreAllMocks());

describe('key distribution', () => {
  const distributeKey = (members = roster) =>
    createDistribution(author.identity, ROOM_ID, 1, members);
  const createShare = async () => getShare(await distributeKey(), reader.userId);

  test('gives every member the same key', async () => {
    const distribution = await distributeKey();

    const [firstKey, secondKey] = roster.map(({ identity, userId }) =>
      unwrapSecrets(identity, ROOM_ID, getShare(distribution, userId)),
    );

    expect(firstKey.roomKey).toHaveLength(32);
    expect(secondKey).toEqual(firstKey);
  });

  test('gives a listener the room key and no map key', async () => {
    const distribution = await distributeKey([author, { ...reader, hasMapKey: false }]);

    const [memberSecrets, listenerSecrets] = roster.map(({ identity, userId }) =>
      unwrapSecrets(identity, ROOM_ID, getShare(distribution, userId)),
    );

    expect(listenerSecrets).toEqual({ roomKey: memberSecrets.roomKey });
  });

  test("does not open another member's share", async () => {
    const share = await createShare();

    expect(() => unwrapSecrets(nonMember.identity, ROOM_ID, share)).toThrow('tag');
  });

  test('rejects a share of another room', async () => {
    const share = await createShare();

    expect(() => unwrapSecrets(reader.identity, 'other room', share)).toThrow('signature');
  });

  test.each([
    ['epoch', () => 2],
    ['distributorKey', () => nonMember.identityKey],
    ['rosterHash', alterBase64],
    ['commitment', alterBase64],
  ])('rejects a share with a changed %s', async (field, changeValue) => {
    const share = await createShare();
    const changedShare = { ...share, [field]: changeValue(share[field]) };

    expect(() => unwrapSecrets(reader.identity, ROOM_ID, changedShare)).toThrow('signature');
  });

  test('rejects a second key that the distributor wrapped for the same epoch', async () => {
    const share = { ...(await createShare()), wrappedKey: (await createShare()).wrappedKey };

    expect(() => unwrapSecrets(reader.identity, ROOM_ID, share)).toThrow('commitment');
  });

  test.each([
    ['the same members in another order', [reader, author], true],
    ['a removed member', [author], false],
    ['an added member', [...roster, nonMember], false],
    ['a member who became a listener', [author, { ...reader, hasMapKey: false }], false],
    ['a changed key', [author, { ...reader, identityKey: nonMember.identityKey }], false],
  ])('compares the roster with %s', async (_description, currentRoster, expected) => {
    expect(matchesRoster(ROOM_ID, await createShare(), currentRoster)).toBe(expected);
  });

  test('does not match a key that someone outside the roster made', async () => {
    const distribution = await createDistribution(nonMember.identity, ROOM_ID, 1, roster);

    expect(matchesRoster(ROOM_ID, getShare(distribution, reader.userId), roster)).toBe(false);
  });

  test('returns to the event loop after each of 100 slow key agreements', async () => {
    const members = Array.from({ length: 100 }, (_value, index) => ({
      ...reader,
      userId: `${index}`,
    }));
    const secret = author.identity.getPairwiseSecret(reader.identityKey);
    const steps = [];
    jest.spyOn(Date, 'now').mockImplementation(() => steps.length * 42);
    jest.spyOn(author.identity, 'getPairwiseSecret').mockImplementation(() => {
      steps.push('agreement');
      setTimeout(() => steps.push('event'), 0);
      return secret;
    });

    await distributeKey(members);

    expect(steps).toEqual(members.flatMap(() => ['agreement', 'event']));
  });
});

describe('envelope', () => {
  const roomKey = { roomId: ROOM_ID, epoch: 3, secret: nodeCryptography.getRandomBytes(32) };
  const payload = { kind: 'message', authorId: 'author', sealedAtMs: 1, content: 'Gate B 🚪 باب' };
  const sealPayload = changes => sealEnvelope(author.identity, roomKey, { ...payload, ...changes });
  const envelope = sealPayload();
  const contentKey = deriveContentKey(roomKey, envelope);

  test("opens with the payload and the author's key", () => {
    expect(openEnvelope(ROOM_ID, contentKey, envelope)).toEqual({
      ...payload,
      authorKey: author.identityKey,
    });
  });

  test.each([
    ['version', 0, () => 'sq2'],
    ['epoch', 1, () => '4'],
    ['author key', 2, () => reader.identityKey],
    ['salt', 3, alterBase64],
    ['ciphertext', 4, alterBase64],
    ['signature', 5, alterBase64],
  ])('rejects a changed %s', (_name, index, changePart) => {
    const parts = envelope.split('.');
    parts[index] = changePart(parts[index]);

    expect(() => openEnvelope(ROOM_ID, contentKey, parts.join('.'))).toThrow();
  });

  test('rejects a replay in another room', () => {
    expect(() => openEnvelope('other room', contentKey, envelope)).toThrow('signature');
  });

  test('has a content key that opens no other envelope', () => {
    expect(() => openEnvelope(ROOM_ID, contentKey, sealPayload())).toThrow('tag');
  });

  test('has one length for short texts of different lengths', () => {
    expect(sealPayload({ content: 'Yes' })).toHaveLength(sealPayload({ content: 'No' }).length);
  });
});

describe('safety number', () => {
  let groups;
  beforeAll(async () => {
    groups = await computeSafetyNumber(author, reader);
  });

  test('has 12 groups of 5 digits', () => {
    expect(groups.join(' ')).toMatch(/^\d{5}( \d{5}){11}$/);
  });

  test('is the same on both phones', async () => {
    expect(await computeSafetyNumber(reader, author)).toEqual(groups);
  });

  test('has a QR code that does not match after a key was substituted', async () => {
    const substitutedIdentity = { ...reader, identityKey: nonMember.identityKey };

    const text = formatQrText(await computeSafetyNumber(author, substitutedIdentity));

    expect(compareQrText(groups, text)).toBe('mismatch');
  });

  test('tells an unrelated QR code from a mismatch', () => {
    expect(compareQrText(groups, 'https://squelch.app/invite/ABCD')).toBe('unrelated');
  });
});
