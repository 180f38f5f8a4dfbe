import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, it } from 'vitest';

import { createNumberedFrames } from '../../../../dev/opusFrames.js';
import {
  createRange,
  createWalkieRoom,
  joinWalkieRoom,
} from '../../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';

const server = await startTestServer();
afterAll(() => server.stop());

async function createRoomWithBlock(blockerFields) {
  const {
    roomId,
    host: blocked,
    member: blocker,
  } = await createWalkieRoom(server, { memberFields: blockerFields });
  const bystanderUser = await server.createUser({ displayName: 'Jonas' });
  await bystanderUser.post(`/invites/${(await blocked.user.createInvite(roomId)).code}/accept`, {});
  const bystander = await joinWalkieRoom(bystanderUser, roomId);

  async function requestBlockChange(method) {
    await blocker.user[method](`/me/blocks/${blocked.user.id}`).expect(204);
    await server.context.liveRooms.queue.waitUntilIdle();
  }
  await requestBlockChange('put');
  return { roomId, blocked, blocker, bystander, removeBlock: () => requestBlockChange('delete') };
}

describe("a blocked user's turn", () => {
  it('is played to everyone but the blocker', async () => {
    const { blocked, blocker, bystander } = await createRoomWithBlock();

    await blocked.sendTurn(createNumberedFrames(5));
    await bystander.sendTurn(createNumberedFrames(5, 100));

    await expect.poll(() => bystander.frameNumbers).toEqual(createRange(5));
    await expect.poll(() => blocker.frameNumbers).toEqual(createRange(5, 100));
  });

  it('is not queued for a blocker who connects during it', async () => {
    const { roomId, blocked, blocker } = await createRoomWithBlock();
    await blocked.startTalking();

    await joinWalkieRoom(blocker.user, roomId);

    expect(
      await server.context.relay.listQueuedTurnIds({ roomId, userId: blocker.user.id }),
    ).toEqual([]);
  });

  it("does not wake the blocker's phone", async () => {
    const pttToken = randomUUID();
    const { blocked, bystander } = await createRoomWithBlock({ pttToken });

    await blocked.sendTurn(createNumberedFrames(5));
    await bystander.sendTurn(createNumberedFrames(5));

    await expect
      .poll(() => server.pushSender.turnPushes.filter(push => push.deviceToken === pttToken))
      .toMatchObject([{ speakerName: 'Jonas' }]);
  });

  it("is not among the blocker's missed turns", async () => {
    const { roomId, blocked, blocker } = await createRoomWithBlock();
    await blocked.sendTurn(createNumberedFrames(5));
    await server.context.liveRooms.writeQueue.waitUntilIdle();

    blocker.socket.send({ type: 'receipt.sync', roomId });

    expect(await blocker.socket.waitForEvent('receipt.missed')).toMatchObject({ turns: [] });
  });

  it('is played after the block has been removed', async () => {
    const { blocked, blocker, removeBlock } = await createRoomWithBlock();
    await removeBlock();

    await blocked.sendTurn(createNumberedFrames(5));

    await expect.poll(() => blocker.frameNumbers).toEqual(createRange(5));
  });
});
