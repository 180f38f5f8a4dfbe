import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { inArray } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { PEER_TIMEOUT_MS } from '../../src/cluster/timeouts.js';
import { messages } from '../../src/db/tables/messages.js';
import { ChatLoad } from '../ChatLoad.js';
import { startCluster } from './startCluster.js';

const cluster = await startCluster();
const first = await cluster.startInstance();
const second = await cluster.startInstance();
afterAll(() => cluster.stop());

function setDatabaseMode(mode) {
  [first, second].forEach(({ databaseProxy }) => databaseProxy.setMode(mode));
}

function sendMessage({ socket, roomId }) {
  return socket.request({ type: 'chat.send', roomId, clientMessageId: randomUUID(), body: 'Hi' });
}

describe.each([
  { name: 'NATS', stop: cluster.natsServer.kill, start: cluster.natsServer.restart },
  {
    name: 'the database',
    stop: () => setDatabaseMode('offline'),
    start: () => setDatabaseMode('online'),
  },
])('after every instance lost $name for longer than the peer timeout', service => {
  let room, load, replyDuringOutage;

  beforeAll(async () => {
    room = await cluster.createSplitRoom(first, second);
    const writer = await cluster.createUser(second);
    await writer.post(`/invites/${room.inviteCode}/accept`, {}).expect(200);
    load = new ChatLoad([writer], room.roomId);
    await room.member.socket.waitForEvent('chat.message', () => load.acknowledgedIds.length > 5);
    await room.member.startTalking();

    await service.stop();
    await load.stop();
    await sleep(PEER_TIMEOUT_MS + 1000);
    replyDuringOutage = await sendMessage(room.member);
    [room.host, room.member].forEach(({ socket }) => socket.events.splice(0));
    await service.start();
  });

  afterAll(() => room.member.close());

  it('had refused a message with service_unavailable, which the app queues', () => {
    expect(replyDuringOutage.error.code).toBe('service_unavailable');
  });

  it.each(['host', 'member'])('tells the %s to synchronize, on the same socket', async role => {
    await expect(room[role].socket.waitForEvent('connection.ready')).resolves.toBeDefined();
  });

  it('carries messages between instances again', async () => {
    await expect.poll(() => sendMessage(room.member)).toMatchObject({ type: 'ack' });
  });

  it('keeps the floor with its speaker', async () => {
    const { socket, roomId } = room.host;

    await socket.request({ type: 'turn.request', roomId });

    expect(await socket.listEvents('turn.denied')).toMatchObject([{ reason: 'busy' }]);
  });

  it('keeps every acknowledged message', async () => {
    const { acknowledgedIds } = load;

    const storedCount = await cluster.db.$count(messages, inArray(messages.id, acknowledgedIds));

    expect(storedCount).toBe(acknowledgedIds.length);
  });
});

it("grants a turn in another instance's room while no instance has the database", async () => {
  const { host, member } = await cluster.createSplitRoom(first, second);
  const listDatabaseStates = () => [first, second].map(({ context }) => context.lease.hasDatabase);
  setDatabaseMode('offline');
  onTestFinished(() => {
    setDatabaseMode('online');
    return vi.waitUntil(() => listDatabaseStates().every(Boolean), { timeout: 10_000 });
  });
  await expect.poll(listDatabaseStates).toEqual([false, false]);

  await member.startTalking();

  await expect.poll(() => host.frameNumbers.length).toBeGreaterThan(0);
});

describe('while NATS is down', () => {
  let room, user, socket;

  beforeAll(async () => {
    room = await cluster.createSplitRoom(first, second);
    user = await cluster.createUser(first);
    socket = await user.connect();
    await room.member.startTalking();

    await cluster.natsServer.kill();

    await room.host.user.withServer(second).moderateMember(room.roomId, 'ban', room.member.user);
    await user.withServer(second).delete('/auth/session').expect(204);
  });

  it('ends the turn of a member who is banned through another instance', async () => {
    await expect
      .poll(() => room.host.socket.listEvents('turn.end'))
      .toMatchObject([{ reason: 'moderator' }]);
  });

  it('closes the connection of a user who signs out through another instance', async () => {
    expect((await socket.waitForEvent('connection.closing')).reason).toBe('unauthenticated');
  });
});
