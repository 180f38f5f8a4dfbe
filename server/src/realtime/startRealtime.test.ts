import { once } from 'node:events';

import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../test/startTestServer.js';
import { TestSocket } from '../../test/TestSocket.js';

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
