import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { NatsClient } from '../../src/cluster/NatsClient.js';
import { turns } from '../../src/db/tables/turns.js';
import { claimRoom } from '../../src/repositories/instances.js';
import { updateListenerCount } from '../../src/repositories/presence.js';
import { openTurn } from '../../src/repositories/turns.js';
import { createRange } from '../createWalkieRoom.js';
import { startCluster } from './startCluster.js';

const cluster = await startCluster();
const first = await cluster.startInstance();
afterAll(() => cluster.stop());

describe.concurrent('a second instance', () => {
  const NO_NATS = { NATS_URL: '' };

  it.for([
    ['neither has', NO_NATS, NO_NATS, 'this one has no NATS_URL'],
    ['only the first has', {}, NO_NATS, 'this one has no NATS_URL'],
    ['only the second has', NO_NATS, {}, 'it has no NATS_URL'],
  ])(
    'refuses to start if %s NATS_URL',
    async ([, firstVariables, secondVariables, expectedMessage], test) => {
      const otherCluster = await startCluster();
      test.onTestFinished(() => otherCluster.stop());
      await otherCluster.startInstance(firstVariables);

      await expect(otherCluster.startInstance(secondVariables)).rejects.toThrow(expectedMessage);
    },
  );

  it('starts without NATS_URL after a crash that left the lock of the first', async test => {
    const otherCluster = await startCluster();
    test.onTestFinished(() => otherCluster.stop());
    const { databaseProxy } = await otherCluster.startInstance(NO_NATS);
    databaseProxy.setMode('blackhole');

    const { url } = await otherCluster.startInstance(NO_NATS);

    expect((await fetch(`${url}/health`)).status).toBe(200);
  });
});

describe('a shutdown', () => {
  it('lets a turn finish after SIGTERM, and then moves the room', async () => {
    const instance = await cluster.spawnInstance();
    const { roomId, host, member } = await cluster.createSplitRoom(instance, first);
    await host.takeTurn();
    const exit = once(instance.child, 'exit');

    instance.child.kill('SIGTERM');
    await host.media.playFrames(createNumberedFrames(50));
    await expect.poll(() => member.frameNumbers).toEqual(createRange(50));
    host.socket.send({ type: 'turn.end', roomId });

    expect(await exit).toEqual([0, null]);
    expect(await member.socket.listEvents('turn.end')).toMatchObject([{ reason: 'released' }]);
    expect(await member.takeTurn()).toMatchObject({ roomId });
  });

  it("waits for a socket's turn in another instance's room", async () => {
    const instance = await cluster.startInstance();
    const { roomId, host, member } = await cluster.createSplitRoom(first, instance);
    await member.takeTurn();

    const shutdown = instance.drainTurns().then(instance.stop);
    await member.media.playFrames(createNumberedFrames(50));
    member.socket.send({ type: 'turn.end', roomId });
    await shutdown;

    expect(await host.socket.waitForEvent('turn.end')).toMatchObject({ reason: 'released' });
  });
});

describe('the id of a removed instance', () => {
  async function createRemovedId() {
    const { context, stop } = await cluster.startInstance();
    const { instanceId } = context.lease;
    await stop();
    await expect.poll(() => first.context.peers.isRemoved(instanceId)).toBe(true);
    return instanceId;
  }

  it('sends no event to a socket', async () => {
    const { roomId, host } = await cluster.createSplitRoom(first, first);
    const removedId = await createRemovedId();
    const nats = await NatsClient.connect(cluster.natsServer.url, first.context.logger);
    onTestFinished(() => nats.close());
    const sendEvent = (senderId, type) =>
      nats.publish(`room.${roomId}`, [senderId, 'roomEvent', [roomId, { type, roomId }]]);

    sendEvent(removedId, 'keys.changed');
    sendEvent(removedId + 1, 'schedule.changed');

    await host.socket.waitForEvent('schedule.changed');
    expect(await host.socket.listEvents('keys.changed')).toEqual([]);
  });

  it('claims no room', async () => {
    const instance = await cluster.startInstance();
    const { id: roomId } = await (await cluster.createUser(instance)).createRoom();
    await instance.stop();

    await expect(
      claimRoom(cluster.db, roomId, instance.context.lease.instanceId),
    ).rejects.toThrow();
  });

  it("does not overwrite a room's listener count", async () => {
    const { roomId, host } = await cluster.createSplitRoom(first, first);

    await updateListenerCount(cluster.db, roomId, 0, await createRemovedId());

    expect((await host.user.get(`/rooms/${roomId}`)).body.listenerCount).toBe(2);
  });
});

it("stores a turn of a room's previous instance without ending the current one", async () => {
  const user = await cluster.createUser(first);
  const { id: roomId } = await user.createRoom();
  const [previousTurn, currentTurn] = [10_000, 0].map(ageMs => ({
    id: randomUUID(),
    roomId,
    speakerId: user.id,
    startedAt: new Date(Date.now() - ageMs),
  }));
  await openTurn(cluster.db, currentTurn);

  await openTurn(cluster.db, previousTurn);

  expect(
    await cluster.db.select().from(turns).where(eq(turns.roomId, roomId)).orderBy(turns.startedAt),
  ).toMatchObject([{ endedAt: previousTurn.startedAt }, { endedAt: null }]);
});
