import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { listSounds, withAudioProbe } from '../support/audioProbe.js';
import { expect, setUpSuite } from '../support/fixtures.js';
import { createPodium, pickFile, startPodium, test } from '../support/podium.js';

const HOST_TONE_HZ = 400;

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

test.describe('a broadcast with the default splashes', () => {
  let host, listener;

  setUpSuite(async suite => {
    const podium = await createPodium(suite);
    host = await podium.enterRoom(podium.host);
    listener = await podium.enterRoom(podium.listener, { ...withAudioProbe(0), permissions: [] });
    await expect(listener.getText('Not started yet')).toBeVisible();
    await host.getButton('Go live').click();
    await expect(listener.getButton('Mute music')).toBeVisible();
  });

  test('starts with the opening splash and its tune', async () => {
    await expect(listener.getByRole('img', 'Opening screen')).toBeVisible();
    await expect.poll(() => listSounds(listener)).toEqual(['splash']);
  });

  test('drops the opening splash when the host skips it', async () => {
    await host.getButton('Skip for everyone').click();

    await expect(listener.getByRole('img', 'Opening screen')).toBeHidden();
  });

  test('ends with the closing splash and its tune', async () => {
    await host.getButton('End').click();
    await host.getButton('End broadcast').click();

    await expect(listener.getByRole('img', 'Closing screen')).toBeVisible();
    await expect(listener.getText('The broadcast has ended')).toBeVisible();
    await expect.poll(() => listSounds(listener)).toEqual(['splash', 'splash']);
  });
});

test.describe('a listener of a custom opening splash', () => {
  let listener;
  const getMusicVolume = () => listener.page.evaluate(() => window.music?.volume ?? -1);

  setUpSuite(async suite => {
    const podium = await createPodium(suite);
    const host = await podium.enterRoom(podium.host);
    listener = await podium.enterRoom(podium.listener, {
      prepare: page => page.addInitScript(installMusicProbe),
    });
    await host.getButton('Opening and closing').click();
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
  });

  test("sees the host's image", async () => {
    await expect(getSplashImage(listener, 'Opening screen')).toHaveJSProperty('naturalWidth', 64);
  });

  test("hears the host's music until muting it", async () => {
    await expect.poll(getMusicVolume).toBeGreaterThan(0);

    await listener.getButton('Mute music').click();

    await expect.poll(getMusicVolume).toBe(0);
  });
});

test("the editor's preview plays the music without going live", async ({ podium }) => {
  const host = await podium.enterRoom(podium.host, withAudioProbe(HOST_TONE_HZ));
  await host.getButton('Opening and closing').click();

  await host.getButton('Preview with music').click();

  await expect.poll(() => listSounds(host)).toEqual(['splash']);
  expect((await podium.host.get(`/rooms/${podium.roomId}`)).body.state).toBe('idle');
});

test('a listener has the closing image before the broadcast ends', async ({ podium }) => {
  const { host, roomId } = podium;
  const { url } = (await host.uploadFile(await createPoster(), 'Poster.png')).body;
  await host.patch(`/rooms/${roomId}`, { splashEndUrl: url }).expect(200);
  const socket = await host.connect();
  await startPodium(socket, roomId);
  let download;
  const listener = await podium.enterRoom(podium.listener, {
    prepare: page => void (download = page.waitForResponse(`**${url}`)),
  });
  await (await download).finished();
  await listener.page.route('**/media/**', route => route.abort());

  await socket.request({ type: 'stage.end', roomId });

  await expect(getSplashImage(listener, 'Closing screen')).toHaveJSProperty('naturalWidth', 64);
});
