import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from '@playwright/test';

import { createNumberedFrames, decodeFrequencies } from '../../server/dev/opusFrames.js';
import { installWebSocket } from '../../server/test/installWebSocket.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { startTestServer } from '../../server/test/startTestServer.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { createNodeDevices } from '../support/createNodeDevices.js';

// Playwright compiles the app's code to CommonJS, whose named exports `import` cannot see.
const { HeadlessIphone } = createRequire(import.meta.url)('../support/HeadlessIphone.cts');

const FRAMES_PER_CHUNK = 5;

let server, proxy, oneWayDelayMs, colleague, devices, phone;

test.beforeAll(async () => {
  installWebSocket();
  server = await startTestServer();
  proxy = await startTcpProxy(server.url, () => oneWayDelayMs);
});

test.afterAll(() => {
  proxy.stop();
  return server.stop();
});

test.beforeEach(async () => {
  oneWayDelayMs = 0;
  const [host, member] = await Promise.all([server.createUser(), server.createUser()]);
  const room = await host.createRoom({ members: [member] });
  colleague = await TestParticipant.join(host, room.id);
  devices = createNodeDevices(() => {});
  phone = new HeadlessIphone(proxy.url, member, room, devices.services);
  await expect.poll(() => phone.isSettled).toBe(true);
  await phone.synchronize();
  phone.joinMedia();
  await expect.poll(() => phone.isSettled).toBe(true);
  await phone.synchronize();
});

test.afterEach(() => {
  phone.close();
  colleague.close();
});

/** Returns 100 ms of a tone, as the native capture delivers it. */
function createChunk(frequencyHz) {
  const samples = Int16Array.from(
    { length: 1600 },
    (_, index) => 10_000 * Math.sin((2 * Math.PI * frequencyHz * index) / 16_000),
  );
  return Buffer.from(samples.buffer).toString('base64');
}

test('a listener decodes all of a 1 s Lock Screen turn whose socket is delayed by 2 s', async () => {
  const frequenciesHz = [400, 600, 800, 1000, 1200, 1400, 1600, 1800, 2000, 2200];
  phone.lockScreen();
  await expect.poll(() => phone.isSuspended).toBe(true);

  oneWayDelayMs = 1000;
  await phone.system.speak(frequenciesHz.map(createChunk));
  oneWayDelayMs = 0;

  await expect.poll(() => colleague.media.audioFrames).toHaveLength(50);
  const middleFrequenciesHz = decodeFrequencies(colleague.media.audioFrames)
    .filter((_, index) => index % FRAMES_PER_CHUNK === 2)
    .map(frequencyHz => 200 * Math.round(frequencyHz / 200));
  expect(middleFrequenciesHz).toEqual(frequenciesHz);
});

test('a short turn waits in the relay until iOS has activated audio', async () => {
  const frames = createNumberedFrames(10);

  await colleague.sendTurn(frames);
  while (!phone.system.isAudioActive) {
    expect(devices.listReceivedFrames()).toEqual([]);
    await sleep(50);
  }

  await expect.poll(() => devices.listReceivedFrames()).toEqual(frames);
});
