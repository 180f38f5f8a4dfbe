import fc from 'fast-check';
import sharp from 'sharp';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { CaseClient } from '../requests/CaseClient.js';
import { listRequestCases } from '../requests/listRequestCases.js';
import { getCaseTitle } from '../requests/requestCase.js';
import { seedData, seedRooms } from '../requests/seedRooms.js';
import { findOperation } from '../requests/sendRequest.js';
import { startCaseServer } from '../requests/startCaseServer.js';
import { createErrorLog } from './createErrorLog.js';
import { getInputSchemas } from './inputSchemas.js';
import { mutateBytes } from './mediaMutations.js';
import { convertIdsToUpperCase, listMutations, sampleValues } from './mutations.js';

const SERVER_FAULT_CODES = ['internal', 'service_unavailable'];
const DATA_SCALE = 0.005;
const ID_FIELD_PATTERN = /(Ids?|fileUrl|attachments|mentions|recipients|subscriptions)$/;
/** The permission table covers `roomId`. The client chooses the other ids. */
const UNOWNED_ID_FIELDS = ['roomId', 'clientMessageId', 'offerId'];
/** These succeed for any id, because its subject can be gone by the time the event arrives. */
const UNCHECKED_ID_FIELDS = {
  'chat.send': 'mentions',
  'doc.pointer': 'documentId',
  'hand.lower': 'targetId',
  inviteContacts: 'userIds',
  'receipt.confirm': 'turnId',
  'receipt.dismiss': 'turnIds',
  'receipt.sync': 'ownTurnId',
  'turn.audio': 'turnId',
  'turn.end': 'turnId',
  'video.subscribe': 'subscriptions',
};

const { logger, takeErrors } = createErrorLog();
const server = await startCaseServer({ logger });
const rooms = await seedData(server.db, DATA_SCALE);
const otherRooms = await seedRooms(server.db, DATA_SCALE);
const cases = await listRequestCases();
// A denial by a rate limit would hide the code behind it.
vi.spyOn(server.context.rateLimiter, 'consume').mockResolvedValue();

afterEach(() => expect(takeErrors()).toEqual([]));
afterAll(() => server.stop());

function toRows(requestCases) {
  return requestCases.map(requestCase => [getCaseTitle(requestCase), requestCase]);
}

async function openClient(requestCase, clientRooms = rooms) {
  const client = await CaseClient.open(server, clientRooms, requestCase);
  onTestFinished(() => client.close());
  return client;
}

/** Selects every mutation that passes validation. The others share one path, so one is enough. */
function selectMutations(name, input) {
  const mutations = Object.entries(getInputSchemas(name)).flatMap(([field, schema]) =>
    listMutations(input[field])
      .map((value, index) => ({ field, index, value, isValid: schema.safeParse(value).success }))
      .filter(({ value }) => value !== input[field] && field !== 'cursor'),
  );
  const invalidMutations = mutations.filter(({ isValid }) => !isValid);
  const sampleSize = Math.min(1, invalidMutations.length);
  const [sample] = sampleValues(
    fc.subarray(invalidMutations, { minLength: sampleSize, maxLength: sampleSize }),
    1,
  );
  return [...sample, ...mutations.filter(({ isValid }) => isValid)];
}

function describeTypes(value) {
  return JSON.stringify(value, (_key, part) => (typeof part === 'object' ? part : typeof part));
}

function listOwnedIdFields(name) {
  return Object.keys(getInputSchemas(name))
    .filter(field => ID_FIELD_PATTERN.test(field))
    .filter(field => !UNOWNED_ID_FIELDS.includes(field) && UNCHECKED_ID_FIELDS[name] !== field);
}

function expectNoFault({ errorCode }, input) {
  expect.soft(SERVER_FAULT_CODES, JSON.stringify(input).slice(0, 300)).not.toContain(errorCode);
}

describe('a mutated field causes no server fault', () => {
  const casesByName = new Map(
    cases
      .filter(({ name }) => !findOperation(name)?.consumesFile)
      .map(requestCase => [requestCase.name, requestCase]),
  );

  it.each(toRows([...casesByName.values()]))('in %s', async (_title, requestCase) => {
    const client = await openClient(requestCase);
    let input = await client.prepareInput();

    for (const { field, index } of selectMutations(requestCase.name, input)) {
      const change = { [field]: listMutations(input[field])[index] };
      const reply = await client.send({ ...input, ...change });
      expectNoFault(reply, change);
      if (!reply.errorCode && findOperation(requestCase.name)?.method !== 'get') {
        input = await client.prepareInput();
      }
    }

    // This mutation must succeed, which also proves that the others started from valid input.
    expect((await client.send(convertIdsToUpperCase(input))).errorCode).toBeUndefined();
  });
});

describe('a mutated cursor causes no server fault', () => {
  const listCases = cases.filter(({ name, variant }) => !variant && getInputSchemas(name).cursor);

  it.each(toRows(listCases))('in %s', async (_title, requestCase) => {
    const client = await openClient(requestCase);
    const input = { ...(await client.prepareInput()), limit: 1 };
    const { nextCursor } = (await client.send(input)).body;
    const sortKey = JSON.parse(Buffer.from(nextCursor, 'base64url'));
    const mutations = listMutations(sortKey).filter(
      key => describeTypes(key) === describeTypes(sortKey),
    );

    for (const mutation of [undefined, null, ...mutations]) {
      const cursor = Buffer.from(JSON.stringify(mutation) ?? '').toString('base64url');
      expectNoFault(await client.send({ ...input, cursor }), { cursor: mutation });
    }
  });
});

describe('an id from another room is refused', () => {
  const idCases = cases.filter(
    ({ name }) => getInputSchemas(name).roomId && listOwnedIdFields(name).length > 0,
  );

  it.each(toRows(idCases))('by %s', async (_title, requestCase) => {
    const client = await openClient(requestCase);
    const otherClient = await openClient(requestCase, otherRooms);
    const input = await client.prepareInput();
    const otherInput = await otherClient.prepareInput();

    for (const field of listOwnedIdFields(requestCase.name).filter(name => name in otherInput)) {
      const reply = await client.send({ ...input, [field]: otherInput[field] });
      expect(reply.errorCode, field).toBeDefined();
    }

    expect((await client.send(input)).errorCode).toBeUndefined();
  });
});

describe('malformed transport data causes no server fault', () => {
  const texts = [
    '{',
    'null',
    '[]',
    '{"type":"__proto__"}',
    '{"__proto__":{"type":"connection.ping"},"name":1e999}',
    '{"requestId":{}}',
    '['.repeat(100_000) + ']'.repeat(100_000),
  ];

  it('in a body', async () => {
    const user = await server.createUser();

    for (const text of texts) {
      await user.post('/rooms').type('json').send(text).expect(400);
    }
  });

  it('in a frame', async () => {
    const socket = await (await server.createUser()).connect();

    for (const frame of [...texts, Buffer.from([0xff, 0])]) {
      socket.socket.send(frame);
      expect((await socket.waitForEvent('error')).error.code).toBe('invalid_request');
    }
  });

  it.each(['/join/', '/listen/', '/invites/', '/rooms/search?query='])('in %s', async prefix => {
    const user = await server.createUser();

    for (const suffix of ['%00', '%', '%ED%A0%80', 'a&query=b', 'a'.repeat(8000)]) {
      expect((await user.get(prefix + suffix)).status, suffix).toBeLessThan(500);
    }
  });

  it.each(['png', 'jpeg', 'webp'])('in an uploaded %s image', async format => {
    const user = await server.createUser();
    const create = { width: 8, height: 8, channels: 3, background: 'teal' };
    const image = await sharp({ create }).toFormat(format).toBuffer();

    for (const content of sampleValues(mutateBytes([image], 1), 15)) {
      expect((await user.uploadFile(content, `stage.${format}`)).status).toBeLessThan(500);
    }
  });
});
