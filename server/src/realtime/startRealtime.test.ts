import { once } from 'node:events';

import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';
import { TestSocket } from '../../test/TestSocket.js';
import { AdmissionControl, MAX_PENDING_COUNT } from './AdmissionControl.js';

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

describe('while the limit of connecting phones is reached', () => {
  let finishSynchronizations;

  async function waitForDeferral() {
    const socket = new TestSocket(server.url, (await server.createUser()).token);
    return socket.waitForEvent('connection.deferred');
  }

  beforeEach(() => {
    const synchronization = new Promise(resolve => (finishSynchronizations = resolve));
    for (let index = 0; index < MAX_PENDING_COUNT; index += 1) {
      void server.context.admission.runSynchronization(`user-${index}`, () => synchronization);
    }
    return () => finishSynchronizations();
  });

  it('defers a new connection with a retry time', async () => {
    expect((await waitForDeferral()).retryAfterMs).toBeGreaterThanOrEqual(500);
  });

  it('spreads the retry times of many phones', () => {
    const { admission } = server.context;

    const delaysMs = Array.from({ length: 100 }, () => admission.reserveRetryDelayMs());

    expect(delaysMs.at(-1)).toBeGreaterThan(delaysMs[0]);
  });

  it('answers the synchronization of an admitted phone', async () => {
    const user = await server.createUser();

    expect((await user.post('/sync', {})).status).toBe(200);
  });

  it('admits a connection when the others have finished', async () => {
    finishSynchronizations();

    const socket = new TestSocket(server.url, (await server.createUser()).token);

    expect((await socket.waitForAdmission()).type).toBe('connection.ready');
  });
});

describe('phones whose synchronization has not arrived', () => {
  async function admitPhones() {
    const admission = new AdmissionControl();
    for (let index = 0; index < MAX_PENDING_COUNT; index += 1) {
      await admission.runHandshake(async () => `user-${index}`);
    }
    return admission;
  }

  it('count toward the limit while the event loop is busy', async () => {
    expect((await admitPhones()).hasCapacity()).toBe(false);
  });

  it('stop counting once the event loop has been idle', async () => {
    const admission = await admitPhones();

    await expect.poll(() => admission.hasCapacity()).toBe(true);
  });
});
