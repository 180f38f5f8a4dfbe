import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';

import openApiDocument from '../../openapi.json';
import { clientEventSchema } from '../../src/schemas/events.js';
import { startTestServer } from '../startTestServer.js';
import { attemptRow } from './attemptRow.js';
import { ALL_ACTORS, NON_MEMBERS } from './permissionRow.js';

const server = await startTestServer();
afterAll(() => server.stop());

const rows = Object.values(import.meta.glob('./rows/*.ts', { eager: true, import: 'rows' })).flat();
const roomRows = rows.filter(row => !row.scope);
const operations = Object.entries(openApiDocument.paths)
  .filter(([path]) => path !== '/realtime')
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId }]) => ({
      name: operationId,
      method,
      path,
    })),
  );
const events = clientEventSchema.options.map(({ shape }) => ({ name: shape.type.value, shape }));

function listNames(items) {
  return [...new Set(items.map(item => item.name))].sort();
}

function getExpectedOutcome(row, actorName) {
  if (row.allowed.includes(actorName)) {
    return row.allowedCode ?? 'allowed';
  }
  return row.denialCode ?? (NON_MEMBERS.includes(actorName) ? 'room_not_found' : 'forbidden');
}

it('has a row in rows/ for every operation and client event', () => {
  expect(listNames(rows)).toEqual(listNames([...operations, ...events]));
});

it('has a room row for everything that takes a roomId', () => {
  const scopedNames = listNames([
    ...operations.filter(({ path }) => path.includes('{roomId}')),
    ...events.filter(({ shape }) => 'roomId' in shape),
  ]);

  expect(scopedNames.filter(name => !roomRows.some(row => row.name === name))).toEqual([]);
});

it('requires a session for every operation without a public row', async () => {
  const publicNames = listNames(rows.filter(row => row.scope === 'public'));

  for (const { name, method, path } of operations.filter(
    ({ name }) => !publicNames.includes(name),
  )) {
    expect((await supertest(server.url)[method](path)).status, name).toBe(401);
  }
});

it.each(
  roomRows.map(row => [
    [row.name, row.variant].join(' ').trim(),
    row.allowed.join(', ') || 'nobody',
    row,
  ]),
)('%s is allowed for %s', async (_title, _allowedNames, row) => {
  const [host, otherMember, nonHost] = await Promise.all(
    Array.from({ length: 3 }, () => server.createUser({ tier: 'premium' })),
  );
  const outcomes = {};

  for (const actorName of ALL_ACTORS) {
    const actor = actorName === 'host' ? host : nonHost;
    outcomes[actorName] = await attemptRow({ server, host, otherMember, actor }, row, actorName);
  }

  expect(outcomes).toEqual(
    Object.fromEntries(ALL_ACTORS.map(name => [name, getExpectedOutcome(row, name)])),
  );
});
