import { randomUUID } from 'node:crypto';

import { afterAll, expect, it } from 'vitest';

import { createWalkieRoom } from '../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../test/startTestServer.js';
import { lockRoom } from '../../repositories/rooms.js';
import { queueRoomTransaction, runRoomTransaction } from './roomTransactions.js';

/** More than the pool has connections. */
const SENDER_COUNT = 24;

const server = await startTestServer();
afterAll(() => server.stop());

it("grants a turn while many messages wait for another room's lock", async () => {
  const { host: speaker } = await createWalkieRoom(server);
  const members = await Promise.all(
    Array.from({ length: SENDER_COUNT }, () => server.createUser()),
  );
  const { id: roomId } = await (
    await server.createUser({ tier: 'premium' })
  ).createRoom({ members });
  const sockets = await Promise.all(members.map(member => member.connect()));

  const turn = await server.context.db.transaction(async transaction => {
    await lockRoom(transaction, roomId);
    for (const socket of sockets) {
      socket.send({ type: 'chat.send', roomId, clientMessageId: randomUUID(), body: 'Here' });
      await socket.request({ type: 'connection.ping' });
    }
    return speaker.takeTurn();
  });

  expect(turn.speakerId).toBe(speaker.user.id);
});

it("runs a host's change ahead of the queued ones", async () => {
  const { id: roomId } = await (await server.createUser()).createRoom();
  const order = [];

  await Promise.all([
    ...Array.from({ length: 100 }, () =>
      queueRoomTransaction(server.context, roomId, () => order.push('listener')),
    ),
    runRoomTransaction(server.context, roomId, () => order.push('host')),
  ]);

  expect(order.at(-1)).toBe('listener');
});

it('refuses a change that has waited for more than 10 s', async () => {
  const roomId = randomUUID();

  void queueRoomTransaction(server.context, roomId, () => server.clock.advance(10_001));
  const laterChange = queueRoomTransaction(server.context, roomId, () => 'applied');

  await expect(laterChange).rejects.toMatchObject({ code: 'service_unavailable' });
});
