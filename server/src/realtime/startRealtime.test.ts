import { once } from 'node:events';

import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';
import { TestSocket } from '../../test/TestSocket.js';
import { AdmissionControl, MAX_PENDING_COUNT, MAX_QUEUE_LENGTH } from './AdmissionControl.js';

const MESSAGE_TOO_BIG_CLOSE_CODE = 1009;

const server = await startTestServer();
afterAll(() => server.stop());

it('closes a connection with an unknown token', async () => {
  const socket = new TestSocket(server.url, 'unknown-token');

  expect(await socket.waitForEvent('connection.closing')).toMatchObject({
    reason: 'unauthenticated',
  });
});

it("replaces a user's older connection", async () => {
  const user = await server.createUser();
  const olderSocket = await user.connect();

  const newerSocket = await user.connect();

  expect(await olderSocket.waitForEvent('connection.closing')).toMatchObject({
    reason: 'connection_replaced',
  });
  expect(await newerSocket.request({ type: 'connection.ping' })).toMatchObject({ type: 'ack' });
});

it.each(['{', 'null', '[]', '{"type":"unknown"}', '{"type":"__proto__"}', '{"requestId":7}'])(
  'answers the frame %s with a typed error and stays open',
  async frame => {
    const user = await server.createUser();
    const client = await user.connect();

    client.socket.send(frame);

    expect((await client.waitForEvent('error')).error.code).toBe('invalid_request');
    expect(await client.request({ type: 'connection.ping' })).toMatchObject({ type: 'ack' });
  },
);

it('closes a connection that sends an oversized frame', async () => {
  const user = await server.createUser();
  const client = await user.connect();

  client.socket.send('x'.repeat(300_000));

  const [closeCode] = await once(client.socket, 'close');
  expect(closeCode).toBe(MESSAGE_TOO_BIG_CLOSE_CODE);
});

it("sends a room's events to its members only", async () => {
  const [host, nonMember] = await Promise.all([server.createUser(), server.createUser()]);
  const room = await host.createRoom();
  const socket = await nonMember.connect();

  await host.patch(`/rooms/${room.id}`, { name: 'Renamed' });

  expect(await socket.listEvents('room.updated')).toEqual([]);
});

function queueHandshakes(admission, count, getUserId = () => undefined) {
  return Array.from({ length: count }, (_, index) => {
    const handshake = { acceptSocket: vi.fn(async () => getUserId(index)), deferSocket: vi.fn() };
    admission.queueHandshake(handshake);
    return handshake;
  });
}

/** Reaches the limit of connecting phones. Returns a function that finishes them. */
function startPendingSynchronizations() {
  let finishSynchronizations;
  const synchronization = new Promise(resolve => (finishSynchronizations = resolve));
  for (let index = 0; index < MAX_PENDING_COUNT; index += 1) {
    void server.context.admission.runSynchronization(`user-${index}`, () => synchronization);
  }
  return finishSynchronizations;
}

describe('while the limit of connecting phones is reached', () => {
  const { admission } = server.context;
  let finishSynchronizations;

  beforeEach(() => {
    finishSynchronizations = startPendingSynchronizations();
    return async () => {
      finishSynchronizations();
      // A new connection is ready once the queue is empty.
      await (await server.createUser()).connect();
    };
  });

  it('defers a connection that does not fit into the queue', async () => {
    const { token } = await server.createUser();
    queueHandshakes(admission, MAX_QUEUE_LENGTH);

    const event = await new TestSocket(server.url, token).waitForEvent('connection.deferred');

    expect(event.retryAfterMs).toBeGreaterThanOrEqual(500);
  });

  it('spreads the retry times of many phones', () => {
    queueHandshakes(admission, MAX_QUEUE_LENGTH);

    const handshakes = queueHandshakes(admission, 100);

    const delaysMs = handshakes.map(({ deferSocket }) => deferSocket.mock.lastCall[0]);
    expect(delaysMs.at(-1)).toBeGreaterThan(delaysMs[0]);
  });

  it('answers the synchronization of an admitted phone', async () => {
    const user = await server.createUser();

    expect((await user.post('/sync', {})).status).toBe(200);
  });

  it('admits a waiting connection when the others have finished', async () => {
    const client = new TestSocket(server.url, (await server.createUser()).token);
    await once(client.socket, 'open');

    finishSynchronizations();

    expect((await client.waitForAdmission()).type).toBe('connection.ready');
  });
});

describe('after messages were lost while the limit of connecting phones is reached', () => {
  async function reportMessageLoss() {
    const { hub, peers } = server.context;
    const user = await server.createUser();
    const client = await user.connect();
    const finishSynchronizations = startPendingSynchronizations();
    onTestFinished(() => finishSynchronizations());
    const room = await user.createRoom();
    hub.setSubscription(user.id, room.id, false);

    peers.reportMessageLoss();

    await expect.poll(() => hub.listRoomIds(user.id, hub.getSocket(user.id))).toEqual([room.id]);
    return { client, finishSynchronizations };
  }

  it("restores a socket's subscriptions without asking it to synchronize", async () => {
    const { client } = await reportMessageLoss();

    expect(await client.listEvents('connection.ready')).toHaveLength(1);
  });

  it('asks it to synchronize when the others have finished', async () => {
    const { client, finishSynchronizations } = await reportMessageLoss();

    finishSynchronizations();

    expect((await client.waitForAdmission()).type).toBe('connection.ready');
  });
});

describe('phones whose synchronization has not arrived', () => {
  async function queueBehindAdmittedPhones() {
    const admission = new AdmissionControl();
    const handshakes = queueHandshakes(admission, MAX_PENDING_COUNT, index => `user-${index}`);
    await Promise.all(handshakes.map(({ acceptSocket }) => acceptSocket.mock.results[0].value));
    return queueHandshakes(admission, 1)[0];
  }

  it('count toward the limit while the event loop is busy', async () => {
    expect((await queueBehindAdmittedPhones()).acceptSocket).not.toHaveBeenCalled();
  });

  it('stop counting once the event loop has been idle', async () => {
    const handshake = await queueBehindAdmittedPhones();

    await expect.poll(() => handshake.acceptSocket).toHaveBeenCalled();
  });
});
