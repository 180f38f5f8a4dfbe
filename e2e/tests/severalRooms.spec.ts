import { setTimeout as sleep } from 'node:timers/promises';

import { getToneDurationMs, listToneTimes, withAudioProbe } from '../support/audioProbe.js';
import { expect } from '../support/fixtures.js';
import { pressTalkButton, releaseTalkButton, startTalking, test } from '../support/walkie.js';

const TONES_HZ = { Stage: 400, Medics: 1200, Gates: 2000 };
const SUPERVISOR_TONE_HZ = 2800;
const TONE_DURATION_MS = 1500;
/** The first and last 10 ms frames of a tone are partial, and the jitter buffer can shorten it. */
const MIN_WHOLE_DURATION_MS = TONE_DURATION_MS - 100;

/** Opens a speaker's phone in each room, and a supervisor's in all. The first is the talk room. */
async function openRadio({ openPhone, server }, roomNames, getSupervisorOptions?) {
  const user = await server.createUser({ displayName: 'Alex' });
  const speakers = await Promise.all(
    roomNames.map(async name => {
      const host = await server.createUser({ displayName: `${name} lead` });
      await host.createRoom({ name, members: [user] });
      const phone = await openPhone(host, withAudioProbe(TONES_HZ[name]));
      await phone.openRoom(name);
      await phone.page.evaluate(() => void (window.audioProbe.gain.gain.value = 0));
      return phone;
    }),
  );
  const supervisor = await openPhone(user, {
    ...withAudioProbe(SUPERVISOR_TONE_HZ),
    ...(await getSupervisorOptions?.(user)),
  });
  for (const name of roomNames) {
    await supervisor.getByRole('switch', `Listen to ${name}`).click();
  }
  for (const speaker of speakers) {
    await expect(speaker.getText(/^2 listening/)).toBeVisible();
  }
  return { speakers, supervisor, user };
}

async function playTone({ page }) {
  await page.evaluate(durationSec => {
    const { audioContext, gain } = window.audioProbe;
    const startTime = audioContext.currentTime + 0.05;
    gain.gain.setValueAtTime(0.3, startTime).setValueAtTime(0, startTime + durationSec);
  }, TONE_DURATION_MS / 1000);
  await sleep(TONE_DURATION_MS + 300);
}

async function sendTurn(speaker) {
  await startTalking(speaker);
  await playTone(speaker);
  await releaseTalkButton(speaker);
}

function emitSystemEvent({ page }, event) {
  return page.evaluate(
    detail => dispatchEvent(new CustomEvent('backgroundTalk', { detail })),
    event,
  );
}

test('three rooms that speak at once are heard whole, in priority order', async ({
  openPhone,
  server,
}) => {
  const { speakers, supervisor } = await openRadio({ openPhone, server }, [
    'Stage',
    'Medics',
    'Gates',
  ]);
  // Gates starts first and is not cut off. The talk room starts last, and overtakes Medics.
  for (const speaker of speakers.toReversed()) {
    await startTalking(speaker);
  }

  await Promise.all(speakers.map(playTone));
  await Promise.all(speakers.map(releaseTalkButton));

  let previousEndMs = 0;
  for (const toneHz of [TONES_HZ.Gates, TONES_HZ.Stage, TONES_HZ.Medics]) {
    await expect
      .poll(() => getToneDurationMs(supervisor, toneHz))
      .toBeGreaterThan(MIN_WHOLE_DURATION_MS);
    // The edge of another tone can be misread as this one.
    const timesMs = (await listToneTimes(supervisor, toneHz)).slice(5, -5);
    expect(timesMs[0]).toBeGreaterThan(previousEndMs);
    previousEndMs = timesMs.at(-1);
  }
});

test('an answer from Settings reaches only the room that spoke', async ({ openPhone, server }) => {
  const { speakers, supervisor } = await openRadio({ openPhone, server }, ['Stage', 'Medics']);
  const [stage, medics] = speakers;
  await supervisor.openTab('Settings');
  await sendTurn(medics);

  await pressTalkButton(supervisor, 'Hold to answer, Medics');

  await expect.poll(() => getToneDurationMs(medics, SUPERVISOR_TONE_HZ)).toBeGreaterThan(500);
  expect(await getToneDurationMs(stage, SUPERVISOR_TONE_HZ)).toBe(0);
});

test('a suspended phone is woken for a room other than its talk room', async ({
  openPhone,
  proxyNetwork,
  server,
}) => {
  let network;
  const { speakers, supervisor, user } = await openRadio(
    { openPhone, server },
    ['Stage', 'Medics'],
    async supervisorUser => {
      network = await proxyNetwork(supervisorUser);
      return { serverUrl: network.serverUrl };
    },
  );
  await emitSystemEvent(supervisor, { type: 'tokenReceived', token: 'a1b2' });
  await expect.poll(async () => (await user.get('/me')).body.pttToken).toBe('a1b2');
  await supervisor.page.evaluate(() => {
    sessionStorage.suspendsBetweenTurns = true;
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await supervisor.page.waitForFunction(() =>
    window.audioProbe.connections.every(peer => peer.connectionState === 'closed'),
  );
  await sleep(200);
  network.setMode('offline');

  await sendTurn(speakers[1]);
  const push = server.pushSender.turnPushes.findLast(({ deviceToken }) => deviceToken === 'a1b2');
  network.setMode('online');
  await emitSystemEvent(supervisor, { type: 'turnPushReceived', roomId: push.roomId });

  await expect
    .poll(() => getToneDurationMs(supervisor, TONES_HZ.Medics))
    .toBeGreaterThan(MIN_WHOLE_DURATION_MS);
});
