import { afterAll, describe, expect, it } from 'vitest';

import { createWalkieRoom } from '../../../../test/createWalkieRoom.js';
import { startTestServer } from '../../../../test/startTestServer.js';

const server = await startTestServer();
afterAll(() => server.stop());

describe('a takeover', () => {
  it('tells the interrupted member why their press is denied', async () => {
    const { host, member, roomId } = await createWalkieRoom(server);
    await member.startTalking();
    await host.takeTurn('takeover');
    await host.releaseTurn();

    member.socket.send({ type: 'turn.request', roomId });

    expect(await member.socket.waitForEvent('turn.denied')).toMatchObject({ reason: 'taken_over' });
  });
});

describe('an emergency turn', () => {
  it('is forwarded to the member who held the floor', async () => {
    const { host, member } = await createWalkieRoom(server);
    await host.startTalking();

    await member.startTalking('emergency');

    await expect.poll(() => host.frameNumbers.slice(0, 3)).toEqual([0, 1, 2]);
  });

  it('lasts 10 s whatever the room’s limit', async () => {
    const { member } = await createWalkieRoom(server, { turnLimitSec: 60 });

    expect(await member.takeTurn('emergency')).toMatchObject({ limitMs: 10_000 });
  });

  it('raises an emergency by itself', async () => {
    const { host, member } = await createWalkieRoom(server);

    await member.takeTurn('emergency');

    const { emergency } = await host.socket.waitForEvent('emergency.updated');
    expect(emergency.sender.id).toBe(member.user.id);
  });

  it('is denied after 10 in a row', async () => {
    const { member, roomId } = await createWalkieRoom(server);
    for (let count = 0; count < 10; count += 1) {
      await member.takeTurn('emergency');
    }

    const reply = await member.socket.request({
      type: 'turn.request',
      roomId,
      priority: 'emergency',
    });

    expect(reply.error.code).toBe('rate_limited');
  });
});
