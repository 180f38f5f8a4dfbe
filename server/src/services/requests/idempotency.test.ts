import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { findTablesContaining } from '../../../test/findTablesContaining.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { operations } from '../../routes/index.js';
import { runIdempotently } from './idempotency.js';

const HOUR_MS = 3_600_000;

let server, host, member, roomPath, key;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  host = await server.createUser({ tier: 'premium' });
  member = await server.createUser();
  roomPath = `/rooms/${(await host.createRoom({ mode: 'podium', members: [member] })).id}`;
  key = randomUUID();
});

afterAll(() => server.stop());

const postWithKey = (path, body, user = host) => user.post(path, body).set('Idempotency-Key', key);
const askQuestion = user => postWithKey(`${roomPath}/questions`, { text: 'Any parking?' }, user);
const countItems = async path => (await host.get(path).expect(200)).body.items.length;

it('is declared on every operation that answers 201', () => {
  const undeclared = operations.filter(
    ({ status, isIdempotent }) => status === 201 && !isIdempotent,
  );

  expect(undeclared.map(operation => operation.operationId)).toEqual([]);
});

it.each([
  ['room', () => ['/rooms', { name: 'Bar', mode: 'walkie' }]],
  ['poll', () => [`${roomPath}/polls`, { question: 'Ready?', options: ['Yes', 'No'] }]],
  ['question', () => [`${roomPath}/questions`, { text: 'Any parking?' }]],
  ['invite', () => [`${roomPath}/invites`, { maxUses: 1 }]],
])('creates one %s for a repeated request, and repeats the response', async (_name, getRequest) => {
  const [path, body] = getRequest();
  const initialCount = await countItems(path);

  const { body: created } = await postWithKey(path, body).expect(201);
  await postWithKey(path, body).expect(201, created);

  expect(await countItems(path)).toBe(initialCount + 1);
});

it('repeats the response to an upload', async () => {
  const uploadFile = () =>
    host.uploadFile(Buffer.from('Plan'), 'a.txt').set('Idempotency-Key', key);

  const { body: file } = await uploadFile().expect(201);

  expect((await uploadFile()).body).toEqual(file);
});

it('runs simultaneous repeats once', async () => {
  await Promise.all([1, 2, 3].map(() => askQuestion().expect(201)));

  expect(await countItems(`${roomPath}/questions`)).toBe(1);
});

it("keeps two users' equal keys apart", async () => {
  await askQuestion(host).expect(201);
  await askQuestion(member).expect(201);

  expect(await countItems(`${roomPath}/questions`)).toBe(2);
});

it('runs a refused request again', async () => {
  await postWithKey(`${roomPath}/invites`, { expiresAt: '2020-01-01T00:00:00Z' }).expect(400);

  expect((await postWithKey(`${roomPath}/invites`, {})).status).toBe(201);
});

it('replaces an attempt that never finished', async () => {
  const request = { userId: host.id, path: '/rooms', key, attemptTimeoutMs: 30_000 };
  const stalledTask = vi.fn(() => new Promise(() => {}));
  void runIdempotently(server.context, request, stalledTask);
  await expect.poll(() => stalledTask).toHaveBeenCalled();

  server.clock.advance(30_000);

  expect(await runIdempotently(server.context, request, async () => 'second')).toBe('second');
});

it('stores no readable copy of the response', async () => {
  await askQuestion().expect(201);

  expect(await findTablesContaining(server.db, 'Any parking?')).toHaveLength(1);
});

it('forgets a key after 24 hours', async () => {
  await askQuestion().expect(201);

  server.clock.advance(25 * HOUR_MS);
  await server.runJob('deleteOldIdempotentRequests');
  await askQuestion().expect(201);

  expect(await countItems(`${roomPath}/questions`)).toBe(2);
});

it('refuses an overlong key', async () => {
  key = 'k'.repeat(129);

  expect((await askQuestion().expect(400)).body.error.message).toContain('idempotency-key');
});

it.each([
  ['polls', 'closesAt', { question: 'Ready?', options: ['Yes', 'No'] }],
  ['invites', 'expiresAt', {}],
])('takes durationSec for %s, so that a repeat has the same body', async (path, field, input) => {
  const { body } = await host
    .post(`${roomPath}/${path}`, { ...input, durationSec: 60 })
    .expect(201);

  expect(Date.parse(body[field]) - Date.parse(body.createdAt)).toBe(60_000);
});
