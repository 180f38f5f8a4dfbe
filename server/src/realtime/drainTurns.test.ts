import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { createNumberedFrames } from '../../dev/opusFrames.js';
import { createWalkieRoom } from '../../test/createWalkieRoom.js';
import { startTestServer } from '../../test/startTestServer.js';
import { drainTurns } from './drainTurns.js';

const server = await startTestServer();
afterEach(() => {
  server.context.lease.isDraining = false;
});
afterAll(() => server.stop());

it('waits until the speaker releases', async () => {
  const { host } = await createWalkieRoom(server);
  await host.takeTurn();
  const handleDrained = vi.fn();

  const drained = drainTurns(server.context).then(handleDrained);
  await host.media.playFrames(createNumberedFrames(20));

  expect(handleDrained).not.toHaveBeenCalled();
  await host.releaseTurn();
  await drained;
});

it('waits no longer than 10 s', async () => {
  const { host } = await createWalkieRoom(server);
  await host.startTalking();

  const drained = drainTurns(server.context);
  server.clock.advance(10_000);
  await drained;

  expect(await host.socket.listEvents('turn.end')).toEqual([]);
});

it('refuses a new turn', async () => {
  const { roomId, host } = await createWalkieRoom(server);
  await drainTurns(server.context);

  const reply = await host.socket.request({ type: 'turn.request', roomId });

  expect(reply.error.code).toBe('service_unavailable');
});

it('makes the health check fail', async () => {
  await drainTurns(server.context);

  expect((await fetch(`${server.url}/health`)).status).toBe(503);
});
