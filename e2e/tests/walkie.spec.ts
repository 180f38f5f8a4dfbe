import { setTimeout as sleep } from 'node:timers/promises';

import { listTurns } from '../../server/src/repositories/turns.js';
import { updateUser } from '../../server/src/repositories/users.js';
import {
  getEncoderBitrate,
  getSendEstimate,
  getSentPacketCount,
  getToneDurationMs,
  listSounds,
  setMicrophoneTone,
} from '../support/audioProbe.js';
import { expect, setUpSuite } from '../support/fixtures.js';
import {
  createWalkie,
  HOST_TONE_HZ,
  MEMBER_TONE_HZ,
  pressTalkButton,
  releaseTalkButton,
  startTalking,
  test,
} from '../support/walkie.js';

const OFF_AIR_TONE_HZ = 2400;
const ROOMS_LIST_TONE_HZ = 2000;

test(
  'a new account has no rooms, and its first walkie room is live with the user as host',
  { tag: '@acceptance-1' },
  async ({ openPhone, server }) => {
    const email = 'new-user@squelch.test';
    const phone = await openPhone();
    await phone.getField('Email').fill(email);
    await phone.getButton('Send me a code').click();
    await expect(phone.getField('6-digit code')).toBeVisible();
    await phone.getField('6-digit code').fill(server.smtpServer.getSignInCode(email));
    await phone.getField('Your name').fill('Alex');
    await phone.getButton(/continue/i).click();
    await expect(phone.getText('Create or join a room')).toBeVisible();

    await phone.getButton('Create').click();
    await phone.getField('Room name').fill('Road Trip');
    await phone.getButton('Create room').click();
    await expect(phone.getButton('Hold to talk')).toBeEnabled();
    await phone.getButton('Room menu').click();
    await phone.getButton(/^Room info/).click();
    await expect(phone.getText('Host')).toBeVisible();
    await phone.getButton('Back').click();
    await phone.getButton('Back').click();

    await expect(phone.getButton(/^Road Trip/)).toContainText('1 listening');
  },
);

test.describe('between two phones', () => {
  let speaker, listener;

  setUpSuite(async suite => {
    const { enterRoom, host, member } = await createWalkie(suite);
    [speaker, listener] = await Promise.all([enterRoom(host), enterRoom(member)]);
  });

  test.afterEach(async () => {
    await releaseTalkButton(speaker);
    await expect(listener.getButton('Hold to talk')).toBeEnabled();
  });

  test("the listener decodes the speaker's tone during the turn and only then", async () => {
    await setMicrophoneTone(speaker, OFF_AIR_TONE_HZ);
    await speaker.page.waitForTimeout(500);
    expect(await getSentPacketCount(speaker)).toBe(0);

    await setMicrophoneTone(speaker, HOST_TONE_HZ);
    await startTalking(speaker);
    await expect.poll(() => getToneDurationMs(listener, HOST_TONE_HZ)).toBeGreaterThan(500);
    await releaseTalkButton(speaker);
    await expect(listener.getButton('Hold to talk')).toBeEnabled();
    const sentPacketCount = await getSentPacketCount(speaker);
    await setMicrophoneTone(speaker, OFF_AIR_TONE_HZ);
    await speaker.page.waitForTimeout(500);

    expect(await getSentPacketCount(speaker)).toBe(sentPacketCount);
    expect(await getToneDurationMs(listener, OFF_AIR_TONE_HZ)).toBe(0);
    await expect.poll(() => listSounds(listener)).toEqual(['granted', 'ended']);
  });

  test('a listener sees the speaker and "Channel busy"', { tag: '@acceptance-2' }, async () => {
    await startTalking(speaker);

    await expect(listener.getText('Maya is talking')).toBeVisible();
    await expect(listener.getButton('Channel busy')).toBeDisabled();
  });

  test('the speaker encodes at 16 kbit/s', async () => {
    await startTalking(speaker);

    await expect.poll(() => getEncoderBitrate(speaker)).toBe(16_000);
  });

  test('the send estimate, which paces acknowledgements, survives 4 s of speech', async () => {
    await startTalking(speaker);
    await sleep(4000);

    expect(await getSendEstimate(speaker)).toBe(300_000);
  });

  test('the room stays audible on the Rooms list, which has a talk control', async () => {
    await Promise.all([speaker, listener].map(phone => phone.getButton('Back').click()));
    await setMicrophoneTone(speaker, ROOMS_LIST_TONE_HZ);

    await startTalking(speaker);

    await expect.poll(() => getToneDurationMs(listener, ROOMS_LIST_TONE_HZ)).toBeGreaterThan(200);
  });
});

test(
  'holding for 15 s gives one 10 s turn that ends with the click',
  { tag: '@acceptance-3' },
  async ({ server, walkie }) => {
    await walkie.host.patch(`/rooms/${walkie.room.id}`, { turnLimitSec: 10 });
    const speaker = await walkie.enterRoom(walkie.host);

    await pressTalkButton(speaker);
    await speaker.page.waitForTimeout(15_000);

    await expect(speaker.getButton('Let go, then hold')).toBeVisible();
    await expect.poll(() => listSounds(speaker)).toEqual(['granted', 'warning', 'ended']);
    const turnIds = await server.context.relay.listReplayableTurnIds(walkie.room.id);
    expect(await listTurns(server.db, turnIds)).toMatchObject([{ durationSec: 10 }]);
    await releaseTalkButton(speaker);
    await startTalking(speaker);
  },
);

test(
  'a free user with 29 minutes of airtime is stopped after 60 s',
  { tag: '@acceptance-4' },
  async ({ server, walkie }) => {
    const airtimeResetsAt = new Date(Date.now() + 3_600_000);
    await updateUser(server.db, walkie.host.id, {
      airtimeTodayMs: 29 * 60_000,
      airtimeDate: '2027-01-01',
      airtimeResetsAt,
    });
    await walkie.host.patch(`/rooms/${walkie.room.id}`, { turnLimitSec: 120 });
    const speaker = await walkie.enterRoom(walkie.host);
    await expect(speaker.getText('1 min of airtime left today')).toBeVisible();

    await startTalking(speaker);
    server.clock.advance(60_000);

    await expect(speaker.getButton('No airtime left')).toBeDisabled();
    await expect(speaker.getText('Daily limit reached')).toBeVisible();
  },
);

test('a 100 ms tone at the click arrives whole when the microphone takes 2 s to open', async ({
  walkie,
}) => {
  const listener = await walkie.enterRoom(walkie.member);
  const speaker = await walkie.enterRoom(walkie.host, { captureDelayMs: 2000 });
  await speaker.page.evaluate(() => {
    const { audioContext, gain } = window.audioProbe;
    gain.gain.value = 0;
    window.audioProbe.onSound = name => {
      if (name === 'granted') {
        const startTime = audioContext.currentTime + 0.02;
        gain.gain.setValueAtTime(0.3, startTime).setValueAtTime(0, startTime + 0.1);
      }
    };
  });

  await startTalking(speaker);

  // The first and last 10 ms frames are partial, so their tone can be misread.
  await expect.poll(() => getToneDurationMs(listener, HOST_TONE_HZ)).toBeGreaterThanOrEqual(80);
});

test('a user without microphone permission still hears', async ({ walkie }) => {
  const [speaker, listener] = await Promise.all([
    walkie.enterRoom(walkie.host),
    walkie.enterRoom(walkie.member, { permissions: [] }),
  ]);

  await startTalking(speaker);

  await expect(listener.getButton('Listen only')).toBeDisabled();
  await expect.poll(() => getToneDurationMs(listener, HOST_TONE_HZ)).toBeGreaterThan(200);
});

test('audio works both ways after the network dropped all traffic during a turn', async ({
  proxyNetwork,
  walkie,
}) => {
  const network = await proxyNetwork(walkie.host);
  const [hostPhone, memberPhone] = await Promise.all([
    walkie.enterRoom(walkie.host, { serverUrl: network.serverUrl }),
    walkie.enterRoom(walkie.member),
  ]);
  await startTalking(hostPhone);

  network.setMode('blackhole');
  await expect(memberPhone.getButton('Hold to talk')).toBeEnabled();
  await expect(hostPhone.getButton('No connection')).toBeDisabled();
  await releaseTalkButton(hostPhone);
  network.setMode('online');

  await setMicrophoneTone(hostPhone, OFF_AIR_TONE_HZ);
  await startTalking(hostPhone);
  await expect.poll(() => getToneDurationMs(memberPhone, OFF_AIR_TONE_HZ)).toBeGreaterThan(200);
  await releaseTalkButton(hostPhone);
  await startTalking(memberPhone);
  await expect.poll(() => getToneDurationMs(hostPhone, MEMBER_TONE_HZ)).toBeGreaterThan(200);
  await expect(memberPhone.getText(/^2 listening/)).toBeVisible();
});

test('a turn that was missed in a dead spot counts as heard once it is replayed', async ({
  proxyNetwork,
  walkie,
}) => {
  const network = await proxyNetwork(walkie.member);
  const [speaker, listener] = await Promise.all([
    walkie.enterRoom(walkie.host),
    walkie.enterRoom(walkie.member, { serverUrl: network.serverUrl }),
  ]);
  network.setMode('offline');
  await startTalking(speaker);
  await speaker.page.waitForTimeout(600);
  await releaseTalkButton(speaker);
  await expect(speaker.getText('Heard by 0 of 1')).toBeVisible();
  network.setMode('online');

  await listener.getButton('Replay, 1 missed').click();
  await listener.getButton('Play all missed').click();

  await expect.poll(() => getToneDurationMs(listener, HOST_TONE_HZ)).toBeGreaterThan(400);
  await listener.getButton('Back').click();
  await expect(listener.getButton('Replay')).toBeVisible();
  await expect(speaker.getText('Heard by 1 of 1')).toBeVisible();
});

test("a turn continues after almost 4 s without the speaker's media", async ({
  proxyNetwork,
  walkie,
}) => {
  const { serverUrl, udpProxy } = await proxyNetwork(walkie.host);
  const [speaker, listener] = await Promise.all([
    walkie.enterRoom(walkie.host, { serverUrl }),
    walkie.enterRoom(walkie.member),
  ]);
  await startTalking(speaker);

  udpProxy.setConditions({ blackHole: true });
  await sleep(3700);
  udpProxy.setConditions({});
  await setMicrophoneTone(speaker, OFF_AIR_TONE_HZ);

  await expect.poll(() => getToneDurationMs(listener, OFF_AIR_TONE_HZ)).toBeGreaterThan(200);
  await expect(speaker.getButton('Release to end')).toBeVisible();
});
