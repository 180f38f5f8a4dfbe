import { eq } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';

import { createNumberedFrames } from '../../../../dev/opusFrames.js';
import { createWalkieRoom, joinWalkieRoom } from '../../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';
import { turnReceipts } from '../../../db/tables/turns.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function listMissedTurns({ socket, roomId }) {
  await socket.request({ type: 'receipt.sync', roomId });
  return socket.events.findLast(event => event.type === 'receipt.missed').turns;
}

function getDelivery({ socket, roomId }, ownTurnId) {
  socket.send({ type: 'receipt.sync', roomId, ownTurnId });
  return socket.waitForEvent('receipt.delivery');
}

/** The host speaks while the member is offline, and the member then reconnects. */
async function createMissedTurn({ frameCount = 10, ...settings } = {}) {
  const { roomId, host, member } = await createWalkieRoom(server, settings);
  member.close();
  await expect.poll(() => server.context.liveRooms.findWalkie(roomId).peers.size).toBe(1);
  const turnId = await host.sendTurn(createNumberedFrames(frameCount));
  return { roomId, turnId, host, member: await joinWalkieRoom(member.user, roomId) };
}

describe('playback', () => {
  it('names the speaker of a live turn to its listener', async () => {
    const { host, member } = await createWalkieRoom(server);

    const turnId = await host.sendTurn(createNumberedFrames(10));

    expect(await member.socket.waitForEvent('playback.started')).toMatchObject({
      turnId,
      kind: 'live',
      speaker: { displayName: 'Maya' },
    });
  });

  it.each([
    ['delivered', { durationMs: 10_000, deliveredMs: 9800 }],
    ['partial', { durationMs: 10_000, deliveredMs: 9000 }],
    ['partial', { durationMs: 60_000, deliveredMs: 59_700, longestGapMs: 300 }],
    ['partial', { durationMs: 200, deliveredMs: 0 }],
  ])('has outcome "%s" for %j', async (outcome, result) => {
    const { roomId, member } = await createWalkieRoom(server);
    const playback = { roomId, userId: member.user.id, isFinished: true };

    server.context.relay.events.emit('playbackEnded', { ...playback, ...result });

    expect(await member.socket.waitForEvent('playback.ended')).toMatchObject({ outcome });
  });

  it('delivers a replay that a live turn cut off only after it has resumed', async () => {
    const { roomId, turnId, host, member } = await createMissedTurn({ frameCount: 100 });
    const waitForEnd = () =>
      member.socket.waitForEvent('playback.ended', event => event.turnId === turnId);
    member.socket.send({ type: 'replay.start', roomId, turnIds: [turnId] });
    await member.socket.waitForEvent('playback.started');

    await host.sendTurn(createNumberedFrames(5));

    expect(await waitForEnd()).toMatchObject({ outcome: 'interrupted' });
    expect(await waitForEnd()).toMatchObject({ outcome: 'delivered' });
  });

  it("reports the speaker's own gap to the speaker, and not to the listener", async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    await host.takeTurn();
    host.media.sendFrames(createNumberedFrames(10));

    host.socket.send({ type: 'turn.end', roomId, sentPacketCount: 30 });

    expect(await host.socket.waitForEvent('turn.completed')).toMatchObject({ hasGap: true });
    expect(await member.socket.waitForEvent('playback.ended')).toMatchObject({
      outcome: 'delivered',
    });
  });
});

describe('delivery', () => {
  it('counts a listener whose phone confirms the turn', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    const turnId = await host.sendTurn(createNumberedFrames(10));

    member.socket.send({ type: 'receipt.confirm', roomId, turnId });

    expect(await host.socket.waitForEvent('receipt.delivery')).toMatchObject({
      heardUserIds: [member.user.id],
      unheardUserIds: [],
    });
  });

  it('counts a listener who dismissed the turn as unheard', async () => {
    const { roomId, turnId, host, member } = await createMissedTurn();

    await member.socket.request({ type: 'receipt.dismiss', roomId, turnIds: [turnId] });

    expect(await getDelivery(host, turnId)).toMatchObject({ unheardUserIds: [member.user.id] });
  });

  it('leaves out a member who had stopped listening', async () => {
    const { roomId, host, member } = await createWalkieRoom(server);
    await member.socket.request({ type: 'media.leave', roomId });

    const turnId = await host.sendTurn(createNumberedFrames(10));
    await member.socket.request({ type: 'receipt.confirm', roomId, turnId });

    expect(await getDelivery(host, turnId)).toMatchObject({ heardUserIds: [], unheardUserIds: [] });
  });

  it('is hidden from everyone but the speaker', async () => {
    const { turnId, member } = await createMissedTurn();

    expect(await getDelivery(member, turnId)).toMatchObject({ unheardUserIds: [] });
  });
});

describe('a missed turn', () => {
  it.each([15, 0])('is listed with replayMinutes %s', async replayMinutes => {
    const { turnId, member } = await createMissedTurn({ replayMinutes });

    expect(await listMissedTurns(member)).toMatchObject([
      { turnId, speaker: { displayName: 'Maya' }, isReplayable: replayMinutes > 0 },
    ]);
  });

  it("outlasts the room's state in memory", async () => {
    const { roomId, turnId, member } = await createMissedTurn();

    server.context.relay.events.emit('roomLost', { roomId });
    await member.socket.waitForEvent('media.closed');

    expect(await listMissedTurns(member)).toMatchObject([{ turnId, isReplayable: false }]);
  });

  it.each(['receipt.confirm', 'receipt.dismiss'])('is not listed after %s', async type => {
    const { roomId, turnId, member } = await createMissedTurn();

    await member.socket.request({ type, roomId, turnId, turnIds: [turnId] });

    await expect.poll(() => listMissedTurns(member)).toEqual([]);
  });

  it('is never the open turn', async () => {
    const { host, member } = await createWalkieRoom(server);

    await host.startTalking();
    await server.context.liveRooms.deliveryQueue.waitUntilIdle();

    expect(await listMissedTurns(member)).toEqual([]);
  });

  it('is never a turn without audio', async () => {
    const { member } = await createMissedTurn({ frameCount: 0 });

    expect(await listMissedTurns(member)).toEqual([]);
  });

  it('is deleted after 12 hours', async () => {
    const { turnId } = await createMissedTurn();

    server.clock.advance(12 * 3_600_000 + 1);
    await server.runJob('deleteExpiredReceipts');

    expect(await server.db.$count(turnReceipts, eq(turnReceipts.turnId, turnId))).toBe(0);
  });
});
