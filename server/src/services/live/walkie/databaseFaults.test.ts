import { sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createNumberedFrames } from '../../../../dev/opusFrames.js';
import { RelayClient } from '../../../../dev/RelayClient.js';
import { createRange, createWalkieRoom } from '../../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { connectMedia } from '../../../../test/TestParticipant.js';
import { DatabaseConnectionError } from '../../../db/connectionErrors.js';
import { createLogger } from '../../../lib/logger.js';
import { updateMembership } from '../../../repositories/memberships.js';
import { listTurns } from '../../../repositories/turns.js';
import { findUser } from '../../../repositories/users.js';
import { publishMembershipChange } from '../../rooms/members.js';
import { publishRoomChange } from '../../rooms/rooms.js';

const server = await startTestServer({
  hasDatabaseProxy: true,
  integrations: { logger: createLogger(process.env.LOG_LEVEL ?? 'silent') },
});
const { context } = server;

async function setDatabaseMode(mode) {
  await context.liveRooms.queue.waitUntilIdle();
  server.databaseProxy.setMode(mode);
  await expect.poll(() => context.lease.hasDatabase).toBe(mode === 'online');
}

async function restoreDatabase() {
  await setDatabaseMode('online');
  await context.liveRooms.writeQueue.waitUntilIdle();
}

/** Returns the turn's `turn.end` event. */
async function holdFloor(speaker, durationMs) {
  const { turnId } = await speaker.takeTurn();
  speaker.media.sendFrames(createNumberedFrames(5));
  server.clock.advance(durationMs);
  await speaker.releaseTurn();
  return speaker.socket.waitForEvent('turn.end', event => event.turnId === turnId);
}

afterEach(restoreDatabase);
afterAll(() => server.stop());

describe('during a database outage', () => {
  it('grants turns and forwards their audio', async () => {
    const { host, member } = await createWalkieRoom(server);
    await setDatabaseMode('offline');

    await host.sendTurn(createNumberedFrames(5));
    await member.sendTurn(createNumberedFrames(5, 5));

    await expect
      .poll(() => [...member.frameNumbers, ...host.frameNumbers])
      .toEqual(createRange(10));
  });

  it("counts airtime across a user's rooms", async () => {
    const airtimeResetsAt = new Date(server.clock.now().getTime() + 3_600_000);
    const { member } = await createWalkieRoom(server, {
      memberFields: { airtimeTodayMs: 1_790_000, airtimeDate: '2027-01-01', airtimeResetsAt },
    });
    const otherRoom = await member.user.createRoom();
    const otherMedia = new RelayClient();
    onTestFinished(() => otherMedia.close());
    await connectMedia(member.socket, otherRoom.id, otherMedia, {
      mode: 'walkie',
      keptRoomIds: [member.roomId],
    });
    await setDatabaseMode('offline');

    await holdFloor(member, 10_000);
    member.socket.send({ type: 'turn.request', roomId: otherRoom.id });

    expect(await member.socket.waitForEvent('turn.denied')).toMatchObject({ reason: 'airtime' });
  });

  it.each([{ mutedByHost: true }, { status: 'banned' }])(
    'ends the turn, and grants no other, of a member whose change to %j was the last commit',
    async change => {
      const { roomId, host, member } = await createWalkieRoom(server);
      await member.startTalking();
      const membership = await updateMembership(server.db, roomId, member.user.id, change);
      await setDatabaseMode('offline');

      publishMembershipChange(context, membership);
      await member.socket.request({ type: 'turn.request', roomId });

      expect(await host.socket.waitForEvent('turn.end')).toMatchObject({ reason: 'moderator' });
      expect(await host.socket.listEvents('turn.granted')).toHaveLength(1);
    },
  );

  it('plays no turn to a member whose ban was the last commit', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    const userId = member.user.id;
    const membership = await updateMembership(server.db, roomId, userId, { status: 'banned' });
    await setDatabaseMode('offline');

    publishMembershipChange(context, membership);
    await host.startTalking();

    expect(await context.relay.listQueuedTurnIds({ roomId, userId })).toEqual([]);
  });
});

describe('after a database outage', () => {
  it.each([50_000, 61_000])('of %i ms, stores its turns and their airtime', async outageMs => {
    const { member } = await createWalkieRoom(server);
    await setDatabaseMode('offline');
    const turns = [await holdFloor(member, 10_000), await holdFloor(member, 20_000)];
    server.clock.advance(outageMs - 30_000);

    await restoreDatabase();
    await expect.poll(async () => (await member.user.get('/health')).status).toBe(200);

    const turnIds = turns.map(turn => turn.turnId);
    expect(await listTurns(server.db, turnIds)).toMatchObject(
      turns.map(turn => ({ durationSec: Math.round(turn.durationMs / 1000) })),
    );
    expect(await findUser(server.db, member.user.id)).toMatchObject({
      airtimeTodayMs: turns[0].durationMs + turns[1].durationMs,
    });
  });

  it('tells the speaker who heard a turn during it', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    await setDatabaseMode('offline');
    const turnId = await host.sendTurn(createNumberedFrames(5));
    await member.socket.request({ type: 'receipt.confirm', roomId, turnId });

    await restoreDatabase();

    expect(await host.socket.waitForEvent('receipt.delivery')).toMatchObject({
      heardUserIds: [member.user.id],
    });
  });
});

it('counts a turn once when the connection fails after its commit', async () => {
  const { member } = await createWalkieRoom(server);
  const runTransaction = context.db.transaction;
  vi.spyOn(context.db, 'transaction').mockImplementationOnce(async callback => {
    await runTransaction(callback);
    throw new DatabaseConnectionError(new Error('Connection terminated'));
  });

  const { durationMs } = await holdFloor(member, 10_000);

  await context.liveRooms.writeQueue.waitUntilIdle();
  expect(await findUser(server.db, member.user.id)).toMatchObject({ airtimeTodayMs: durationMs });
});

it("passes the floor on while the room's queries are blocked", async () => {
  const { roomId, host, member } = await createWalkieRoom(server);
  await context.liveRooms.queue.waitUntilIdle();

  await server.db.transaction(async transaction => {
    await transaction.execute(sql`lock table rooms`);
    publishRoomChange(context, roomId);

    await host.sendTurn(createNumberedFrames(5));

    expect(await member.takeTurn()).toMatchObject({ speakerId: member.user.id });
  });
});
