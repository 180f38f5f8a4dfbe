import { encodeTone } from '../../server/dev/opusFrames.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import {
  countOpenConnections,
  createConference,
  expectTone,
  expectVideo,
  getTile,
  test,
} from '../support/conference.js';
import { expect, setUpSuite } from '../support/fixtures.js';
import { recordClip } from '../support/ReplayCamera.js';

const MAYA_TONE_HZ = 800;

test('no media is sent behind the reconnecting screen', async ({ conference, server }) => {
  const socketProxy = await startTcpProxy(server.url);
  const alex = await conference.joinConference(conference.host, { permissions: ['microphone'] });
  const maya = await conference.joinConference(await conference.addMember('Maya'), {
    colorName: 'rose',
    toneHz: MAYA_TONE_HZ,
    serverUrl: socketProxy.url,
  });
  await expectTone(alex, MAYA_TONE_HZ);

  socketProxy.setMode('offline');
  await expect(maya.getText('Reconnecting. Nobody can see or hear you.')).toBeVisible();
  // The main connection stays open without its microphone, to keep the audio session active.
  await expect.poll(() => countOpenConnections(maya)).toBe(1);
  await expectTone(alex, MAYA_TONE_HZ, false);

  socketProxy.setMode('online');
  await expectVideo(getTile(alex, 'Maya'), 'rose');
  await expectTone(alex, MAYA_TONE_HZ);
  socketProxy.stop();
});

test.describe('the device check', () => {
  let phone;

  setUpSuite(async suite => {
    const conference = await createConference(suite);
    phone = await conference.openDeviceCheck(conference.host, { colorName: 'green', toneHz: 400 });
  });

  test('shows the camera', async () => {
    await expectVideo(phone.page.getByTestId('camera-preview'), 'green');
  });

  test('shows the microphone level', async () => {
    await phone.getButton('Test microphone').click();

    const newestBar = phone.page.getByTestId('level-meter').locator('div').last();
    await expect.poll(async () => (await newestBar.boundingBox()).height).toBeGreaterThan(10);
  });
});

test('a speaker on a later page moves to the first page', async ({ conference }) => {
  for (const name of ['Maya', 'Jonas', 'Priya', 'Theo', 'Ines']) {
    await conference.addParticipant(name);
  }
  const omar = await conference.addParticipant('Omar');
  const phone = await conference.joinConference(conference.host, { permissions: [] });
  await expect(phone.getButton('You, muted, camera off')).toBeInViewport();
  await expect(getTile(phone, 'Omar')).not.toBeInViewport();

  void omar.media.playFrames(Array(30).fill(encodeTone(400, 1000)).flat());

  await expect(phone.getButton(/^Omar, speaking/)).toBeInViewport();
});

test('other screens show an open microphone and lead back to the call', async ({ conference }) => {
  const phone = await conference.joinConference(conference.host);
  await phone.getButton('Back').click();
  await expect(phone.getText('Mic + Camera · Production Sync')).toBeVisible();

  await phone.getButton('Mute microphone').click();
  await phone.getByRole('link', /^You’re on air/).click();

  await expect(phone.getButton('Unmute')).toBeVisible();
});

test('a shared screen that a double tap has zoomed can be panned', async ({
  browser,
  conference,
  previewUrl,
}) => {
  const clip = await recordClip(browser, previewUrl, { colorName: 'olive', durationSec: 1 });
  await conference.addParticipant('Maya', clip, 'screen');
  const phone = await conference.joinConference(conference.host, { permissions: [] });
  const screen = phone.getByRole('img', 'Maya’s screen');
  const getVideoBox = () => screen.locator('video').boundingBox();
  await phone.getButton('Enlarge screen').click();
  await expectVideo(screen, 'olive');
  const { width } = await getVideoBox();

  await screen.dblclick();
  await expect.poll(async () => (await getVideoBox()).width).toBeCloseTo(2.5 * width, 0);
  const { x } = await getVideoBox();
  await phone.page.mouse.down();
  await phone.page.mouse.move(40, 400, { steps: 8 });
  await phone.page.mouse.up();

  await expect.poll(async () => (await getVideoBox()).x).toBeLessThan(x - 50);
});
