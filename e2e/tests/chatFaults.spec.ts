import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { installWebSocket } from '../../server/test/installWebSocket.js';
import { startServerProcess } from '../../server/test/startServerProcess.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';

// Playwright compiles the app's code to CommonJS, whose named exports `import` cannot see.
const { HeadlessChatClient } = createRequire(import.meta.url)('../support/HeadlessChatClient.cts');

const SEED = Number(process.env.FAULT_SEED ?? 4821);
const MESSAGE_COUNT = 1000;
const CLIENT_COUNT = 4;
const DROP_PERCENT = 4;
const SERVER_KILL_INDEXES = [333, 666];
/** Keeps the queues short but never empty, so that each fault hits messages in flight. */
const MAX_UNSENT_COUNT = 40;

const stepArbitrary = fc.record({
  senderIndex: fc.nat(CLIENT_COUNT - 1),
  dropsConnection: fc.nat(99).map(percent => percent < DROP_PERCENT),
});
const steps = fc.sample(stepArbitrary, { seed: SEED, numRuns: MESSAGE_COUNT, unbiased: true });

let server;
let proxies;
let clients;

test.beforeAll(async () => {
  installWebSocket();
  server = await startServerProcess();
  const users = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => server.createUser()));
  const room = await users[0].createRoom({ members: users.slice(1) });
  proxies = await Promise.all(users.map(() => startTcpProxy(server.url)));
  clients = users.map((user, index) => new HeadlessChatClient(proxies[index].url, user, room));
});

test.afterAll(async () => {
  clients.forEach(client => client.realtime.stop());
  proxies.forEach(proxy => proxy.stop());
  await server.stop();
});

async function waitForQueues(maxUnsentCount) {
  while (clients.reduce((sum, client) => sum + client.countUnsentMessages(), 0) > maxUnsentCount) {
    await sleep(2);
  }
}

test('1,000 messages across dropped sockets and killed servers arrive once each, in one order', async () => {
  const bodiesBySender = clients.map(() => []);

  for (const [index, { senderIndex, dropsConnection }] of steps.entries()) {
    await waitForQueues(MAX_UNSENT_COUNT);
    bodiesBySender[senderIndex].push(`Message ${index}`);
    clients[senderIndex].sendText(`Message ${index}`);
    if (dropsConnection) {
      proxies[senderIndex].setMode('offline');
      proxies[senderIndex].setMode('online');
    }
    if (SERVER_KILL_INDEXES.includes(index)) {
      await server.restart();
    }
  }
  await waitForQueues(0);

  await expect.poll(() => clients[0].listShownBodies().length).toBe(MESSAGE_COUNT);
  const expectedBodies = clients[0].listShownBodies();
  for (const [index, client] of clients.entries()) {
    const sentBodies = bodiesBySender[index];
    await expect.poll(() => client.listShownBodies()).toEqual(expectedBodies);
    expect(expectedBodies.filter(body => sentBodies.includes(body))).toEqual(sentBodies);
  }
});
