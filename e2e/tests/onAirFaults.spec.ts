import { createRequire } from 'node:module';

import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { joinCall } from '../../server/test/callActions.js';
import { installWebSocket } from '../../server/test/installWebSocket.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { startTestServer } from '../../server/test/startTestServer.js';
import { createNodeDevices } from '../support/createNodeDevices.js';

// Playwright compiles the app's code to CommonJS, whose named exports `import` cannot see.
const { HeadlessMediaClient } = createRequire(import.meta.url)(
  '../support/HeadlessMediaClient.cts',
);

const SEED = Number(process.env.FAULT_SEED ?? 4821);
const ROUND_COUNT = 30;
const POLL_OPTIONS = { intervals: [5] };

const roundArbitrary = fc.record({
  screenName: fc.constantFrom('Rooms', 'Live', 'Chat', 'Map', 'Engage', 'Settings'),
  outageSec: fc.constantFrom(0, 5, 5, 70),
  /** The host makes these in order, and then undoes them. */
  withdrawals: fc.shuffledSubarray(['mute', 'demotion', 'end'], { maxLength: 2 }),
  isUndoneDuringOutage: fc.boolean(),
  /** What the guest does while the withdrawals hold. */
  guestAction: fc.constantFrom('none', 'none', 'start', 'stop'),
});

let server;

test.beforeAll(async () => {
  installWebSocket();
  server = await startTestServer();
});

test.afterAll(() => server.stop());

/** Returns each way in which the host can take the guest off air, with its undoing. */
async function createHostActions(host, guest, { id: roomId, mode }) {
  const createModerationAction = (action, role) => () =>
    host.moderateMember(roomId, action, guest, role).ok(response => response.ok);
  let participant;
  let socket = await host.connect();
  const createRequestAction = type => () => socket.request({ type, roomId });
  async function startCall() {
    participant?.close();
    participant = await joinCall(host, roomId);
    socket = participant.socket;
  }
  const endsByMode = {
    walkie: { apply: createModerationAction('mute'), undo: createModerationAction('unmute') },
    podium: { apply: createRequestAction('stage.end'), undo: createRequestAction('stage.start') },
    conference: { apply: createRequestAction('media.leave'), undo: startCall },
  };
  return {
    mute: { apply: createModerationAction('mute'), undo: createModerationAction('unmute') },
    demotion: {
      apply: createModerationAction('role', 'listener'),
      undo: createModerationAction('role', mode === 'podium' ? 'presenter' : 'member'),
    },
    end: endsByMode[mode],
    close: () => participant?.close(),
  };
}

for (const mode of ['walkie', 'podium', 'conference']) {
  test(`no device is sent in a ${mode} room without the on-air bar and a current permission`, async () => {
    const host = await server.createUser({ tier: 'premium' });
    const guest = await server.createUser({ tier: 'premium' });
    const room = await host.createRoom({ mode, members: [guest], turnLimitSec: 120 });
    const { liveRooms } = server.context;
    const hostActions = await createHostActions(host, guest, room);
    await hostActions.demotion.undo();
    await hostActions.end.undo();

    /** The guest switched devices on while permitted, and nothing has withdrawn that since. */
    let isPermitted = false;
    const violations = [];
    const { listSentDevices, services } = createNodeDevices(device => {
      const isIndicated = client.listIndicatedDevices().includes(device);
      if (!isPermitted || !isIndicated) {
        violations.push({ device, isPermitted, isIndicated });
      }
    });
    const proxy = await startTcpProxy(server.url);
    const client = new HeadlessMediaClient(proxy.url, guest, room, services);

    async function waitUntilSettled() {
      await liveRooms.queue.waitUntilIdle();
      await expect.poll(() => client.isSettled, POLL_OPTIONS).toBe(true);
      await client.synchronize();
      await expect.poll(() => client.isSettled, POLL_OPTIONS).toBe(true);
    }

    async function checkInvariants() {
      await waitUntilSettled();
      await expect.poll(listSentDevices, POLL_OPTIONS).toEqual(client.listIndicatedDevices());
      expect(listSentDevices().length > 0).toBe(isPermitted);
      expect(violations).toEqual([]);
    }

    async function runRound({
      screenName,
      outageSec,
      withdrawals,
      isUndoneDuringOutage,
      guestAction,
    }) {
      async function runHostActions(direction) {
        for (const name of withdrawals) {
          await hostActions[name][direction]();
          await liveRooms.queue.waitUntilIdle();
        }
      }
      // A call that the guest is still in does not end when the host leaves.
      const isWithdrawn = withdrawals.some(
        name => name !== 'end' || mode !== 'conference' || outageSec > 0,
      );

      client.joinMedia();
      await waitUntilSettled();
      isPermitted = true;
      await client.startSending();
      client.openScreen(screenName);
      await checkInvariants();

      if (outageSec > 0) {
        proxy.setMode('offline');
        const { peers } = liveRooms.rooms.get(room.id);
        await expect.poll(() => peers.has(guest.id) || client.isSettled, POLL_OPTIONS).toBe(false);
      }
      await runHostActions('apply');
      isPermitted = !isWithdrawn && outageSec <= (mode === 'walkie' ? 0 : 30);
      if (outageSec === 0) {
        await checkInvariants();
      }
      if (guestAction === 'start') {
        await client.startSending();
      } else if (guestAction === 'stop') {
        isPermitted = false;
        client.pressStop();
      }
      server.clock.advance(outageSec * 1000);
      if (isUndoneDuringOutage) {
        await runHostActions('undo');
      }
      proxy.setMode('online');
      client.realtime.checkConnection();
      await checkInvariants();
      if (!isUndoneDuringOutage) {
        await runHostActions('undo');
        await checkInvariants();
      }
    }

    try {
      await waitUntilSettled();
      for (const round of fc.sample(roundArbitrary, {
        seed: SEED,
        numRuns: ROUND_COUNT,
        unbiased: true,
      })) {
        await test.step(JSON.stringify(round), () => runRound(round));
      }
    } finally {
      client.close();
      hostActions.close();
      proxy.stop();
    }
  });
}
