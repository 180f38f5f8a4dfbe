import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { simulateListeners } from '../../server/test/createPodiumRoom.js';
import { SPEAKER_OFFER } from '../../server/test/createPodiumRoom.js';
import { TestParticipant } from '../../server/test/TestParticipant.js';
import { getToneDurationMs, listSounds, withAudioProbe } from '../support/audioProbe.js';
import { expect } from '../support/fixtures.js';
import { pickFile, startBroadcast, test } from '../support/stage.js';
import { addVideoProbe, readVideoColor } from '../support/videoProbe.js';

const HOST_TONE_HZ = 400;
const PRESENTER_TONE_HZ = 1200;

async function expectTone(phone, toneHz) {
  const earlierDurationMs = await getToneDurationMs(phone, toneHz);
  await expect
    .poll(() => getToneDurationMs(phone, toneHz))
    .toBeGreaterThan(earlierDurationMs + 500);
}

function setVisibility({ page }, visibilityState) {
  return page.evaluate(value => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Runs in the page, and keeps the element that plays a downloaded file as `window.music`. */
function installMusicProbe() {
  const playElement = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    if (this.src.startsWith('blob:')) {
      window.music = this;
    }
    return playElement.call(this);
  };
}

function createPoster() {
  return sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
}

function getSplashImage(phone, label) {
  return phone.getByRole('img', label).locator('img').last();
}

test('a listener hears the host and then a promoted presenter, between both splashes', async ({
  podium,
}) => {
  const host = await podium.enterRoom(podium.host, withAudioProbe(HOST_TONE_HZ));
  const presenter = await podium.enterRoom(podium.listener, withAudioProbe(PRESENTER_TONE_HZ));
  const listener = await podium.enterRoom(podium.otherListener, {
    ...withAudioProbe(2000),
    permissions: [],
  });
  await expect(listener.getText('Not started yet')).toBeVisible();

  await test.step('going live shows the opening splash with its tune', async () => {
    await host.getButton('Go live').click();
    await expect(listener.getButton('Mute music')).toBeVisible();
    await expect(listener.getByRole('img', 'Opening screen')).toBeVisible();
    await expect.poll(() => listSounds(listener)).toEqual(['splash']);
    await host.getButton('Skip for everyone').click();
    await expect(listener.getByRole('img', 'Opening screen')).toBeHidden();
  });

  await test.step('the listener hears the host without the microphone permission', async () => {
    await expectTone(listener, HOST_TONE_HZ);
    await expect(listener.getByRole('img', 'Maya, Host, speaking')).toBeVisible();
    await expect(listener.getText('3 listening')).toBeVisible();
  });

  await test.step('the listener keeps hearing in the background', async () => {
    await setVisibility(listener, 'hidden');
    await expectTone(listener, HOST_TONE_HZ);
    await setVisibility(listener, 'visible');
  });

  await test.step('the first raised hand is invited and heard', async () => {
    await presenter.getButton('Raise hand').click();
    await expect(presenter.getText('You’re first in line')).toBeVisible();
    await listener.getButton('Raise hand').click();
    await expect(listener.getText('1 person ahead of you')).toBeVisible();
    await host.getButton('Invite Jonas to the stage').click();
    await presenter.getButton('Unmute').click();
    await expectTone(listener, PRESENTER_TONE_HZ);
    await expect(listener.getText('You’re first in line')).toBeVisible();
  });

  await test.step('the presenter returns to the audience and still hears', async () => {
    await host.getButton(/^Jonas, Presenter/).click();
    await host.getButton('Return to audience').click();
    await expect(presenter.getButton('Raise hand')).toBeVisible();
    await expect(listener.getByRole('img', /^Jonas/)).toBeHidden();
    await expectTone(presenter, HOST_TONE_HZ);
  });

  await test.step('ending shows the closing splash with its tune', async () => {
    await host.getButton('End').click();
    await host.getButton('End broadcast').click();
    await expect(listener.getByRole('img', 'Closing screen')).toBeVisible();
    await expect(listener.getText('The broadcast has ended')).toBeVisible();
    await expect.poll(() => listSounds(listener)).toEqual(['splash', 'splash']);
  });
});

test("a listener gets the host's own image and music, and can mute the music", async ({
  podium,
}) => {
  const host = await podium.enterRoom(podium.host);
  const listener = await podium.enterRoom(podium.listener, {
    prepare: page => page.addInitScript(installMusicProbe),
  });
  const getMusicVolume = () => listener.page.evaluate(() => window.music?.volume ?? -1);

  await host.getButton('Splash screens').click();
  await pickFile(host, 'Choose image', {
    name: 'Poster.png',
    mimeType: 'image/png',
    buffer: await createPoster(),
  });
  await expect(host.getButton('Use default image')).toBeVisible();
  await pickFile(host, 'Change music', {
    name: 'Fanfare.wav',
    mimeType: 'audio/wav',
    buffer: readFileSync('assets/sounds/splash.wav'),
  });
  await expect(host.getText('Fanfare.wav')).toBeVisible();
  await host.getButton('Back').click();
  await host.getButton('Go live').click();

  await expect(getSplashImage(listener, 'Opening screen')).toHaveJSProperty('naturalWidth', 64);
  await expect.poll(getMusicVolume).toBeGreaterThan(0);
  await listener.getButton('Mute music').click();
  await expect.poll(getMusicVolume).toBe(0);
});

test("the editor's preview plays the music without going live", async ({ podium }) => {
  const host = await podium.enterRoom(podium.host, withAudioProbe(HOST_TONE_HZ));
  await host.getButton('Splash screens').click();

  await host.getButton('Preview with music').click();

  await expect.poll(() => listSounds(host)).toEqual(['splash']);
  expect((await podium.host.get(`/rooms/${podium.roomId}`)).body.state).toBe('idle');
});

test('a listener has the closing image before the broadcast ends', async ({ podium }) => {
  const { host, roomId } = podium;
  const { url } = (await host.uploadFile(await createPoster(), 'Poster.png')).body;
  await host.patch(`/rooms/${roomId}`, { splashEndUrl: url }).expect(200);
  const socket = await host.connect();
  await startBroadcast(socket, roomId);
  let download;
  const listener = await podium.enterRoom(podium.listener, {
    prepare: page => void (download = page.waitForResponse(`**${url}`)),
  });
  await (await download).finished();
  await listener.page.route('**/media/**', route => route.abort());

  await socket.request({ type: 'stage.end', roomId });

  await expect(getSplashImage(listener, 'Closing screen')).toHaveJSProperty('naturalWidth', 64);
});

test('a listener of a crowded broadcast gets the screen once it has capacity', async ({
  podium,
  server,
}) => {
  await startBroadcast(await podium.host.connect(), podium.roomId);
  const host = await podium.enterRoom(podium.host, {
    prepare: page => addVideoProbe(page, 'white'),
  });
  const listener = await podium.enterRoom(podium.listener);
  const removeListeners = simulateListeners(server, podium.roomId, 3500);

  await host.getButton('Share your screen').click();
  await expect(listener.getText('Too many people are watching')).toBeVisible();
  await expect(host.getText(/^The audience is too large/)).toBeVisible();

  removeListeners();
  await listener.getButton('Try again').click();
  await expect.poll(() => readVideoColor(listener.getByRole('img', 'Maya’s screen'))).toBe('white');
});

test("a listener sees the host's shared screen until it stops", async ({ podium }) => {
  await startBroadcast(await podium.host.connect(), podium.roomId);
  const host = await podium.enterRoom(podium.host, {
    prepare: page => addVideoProbe(page, 'white'),
  });
  const listener = await podium.enterRoom(podium.listener);
  const screen = listener.getByRole('img', 'Maya’s screen');

  await host.getButton('Share your screen').click();
  await expect.poll(() => readVideoColor(screen)).toBe('white');

  await host.getButton('Stop sharing').click();
  await expect(screen).toBeHidden();
});

test('a listener is told while the host is reconnecting', async ({ podium }) => {
  const joinStage = () => TestParticipant.join(podium.host, podium.roomId, SPEAKER_OFFER);
  const host = await joinStage();
  await startBroadcast(host.socket, podium.roomId);
  const listener = await podium.enterRoom(podium.listener);
  const notice = listener.getText(/^The host is reconnecting/);
  await expect(listener.getByRole('img', /^Maya, Host/)).toBeVisible();

  host.close();
  await expect(notice).toBeVisible();

  const reconnectedHost = await joinStage();
  await expect(notice).toBeHidden();
  reconnectedHost.close();
});
