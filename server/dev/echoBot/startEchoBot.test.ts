import { afterAll, expect, it, onTestFinished } from 'vitest';

import { createRange, joinWalkieRoom } from '../../test/createWalkieRoom.js';
import { startTestServer } from '../../test/startTestServer.js';
import { createNumberedFrames } from '../opusFrames.js';
import { startEchoBot } from './startEchoBot.js';

const server = await startTestServer();
afterAll(() => server.stop());

it('repeats the turn of a lone listener after greeting them', async () => {
  const user = await server.createUser();
  const room = await user.createRoom();
  onTestFinished(
    await startEchoBot({ context: server.context, port: new URL(server.url).port }, room.id),
  );
  const listener = await joinWalkieRoom(user, room.id);
  await listener.socket.waitForEvent('turn.end');

  await listener.sendTurn(createNumberedFrames(10));

  await expect.poll(() => listener.frameNumbers.slice(-10)).toEqual(createRange(10));
});
