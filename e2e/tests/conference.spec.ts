import { encodeTone } from '../../server/dev/opusFrames.js';
import { startTcpProxy } from '../../server/test/startTcpProxy.js';
import { listToneTimes, setMicrophoneTone } from '../support/audioProbe.js';
import { expectVideo, getTile, pressJoin, test } from '../support/conference.js';
import { expect } from '../support/fixtures.js';
import { recordClip } from '../support/ReplayCamera.js';
import { countOpenCaptures } from '../support/videoProbe.js';

const MAYA_TONE_HZ = 800;
const JONAS_TONE_HZ = 1600;
const SILENCE_HZ = 0;

function expectTone(phone, toneHz, isAudible = true) {
  const isRecent = timeMs => Date.now() - timeMs < 700;
  return expect
    .poll(async () => (await listToneTimes(phone, toneHz)).filter(isRecent).length > 10)
    .toBe(isAudible);
}

function countOpenConnections({ page }) {
  return page.evaluate(
    () => window.audioProbe.connections.filter(peer => peer.connectionState !== 'closed').length,
  );
}

// One test, because starting three phones with video costs more than all of its steps.
test('three people see and hear each other', async ({ browser, conference, previewUrl }) => {
  test.slow();
  const clip = await recordClip(browser, previewUrl, { colorName: 'olive', durationSec: 1 });
  const alex = await conference.join(conference.host, { colorName: 'green' });
  const maya = await conference.join(await conference.addMember('Maya'), { colorName: 'rose' });
  const jonas = await conference.join(await conference.addMember('Jonas'), { colorName: 'blue' });
  const stage = alex.page.getByTestId('stage');

  await test.step('each tile shows its person', async () => {
    await expectVideo(getTile(alex, 'Maya'), 'rose');
    await expectVideo(getTile(alex, 'Jonas'), 'blue');
    await expectVideo(getTile(maya, 'Alex'), 'green');
    await expectVideo(getTile(jonas, 'Maya'), 'rose');
  });

  await test.step('a camera that is turned off stops and gives an avatar tile', async () => {
    await alex.getButton('Turn camera off').click();
    await expect(maya.getButton('Alex, camera off')).toBeVisible();
    await expect.poll(() => countOpenCaptures(alex)).toBe(0);
  });

  await test.step('two people are heard at once, and nobody hears themselves', async () => {
    await setMicrophoneTone(maya, MAYA_TONE_HZ);
    await setMicrophoneTone(jonas, JONAS_TONE_HZ);
    await expectTone(alex, MAYA_TONE_HZ);
    await expectTone(alex, JONAS_TONE_HZ);
    await expectTone(maya, MAYA_TONE_HZ, false);
  });

  await test.step('muting silences a person and marks their tile', async () => {
    await jonas.getButton('Mute').click();
    await expect(alex.getButton('Jonas, muted')).toBeVisible();
    await expectTone(alex, JONAS_TONE_HZ, false);
    await setMicrophoneTone(jonas, SILENCE_HZ);
  });

  await test.step('a pin replaces the active speaker on the stage', async () => {
    await alex.getButton('Speaker view').click();
    await expectVideo(stage, 'rose');
    await getTile(alex, 'Jonas').click();
    await alex.getButton(/^Pin/).click();
    await expectVideo(stage, 'blue');
    await expectVideo(getTile(alex, 'Maya'), 'rose');
  });

  await test.step('a shared screen takes the stage until it stops', async () => {
    await maya.getButton('Share your screen').click();
    await expectVideo(stage, 'white');
    await expectVideo(jonas.getByRole('img', 'Maya’s screen'), 'white');
    await maya.getButton('Stop sharing').click();
    await expectVideo(stage, 'rose');
  });

  await test.step('leaving stops the camera and removes the tile', async () => {
    await jonas.getButton('Leave call').click();
    await expect(getTile(alex, 'Jonas')).toBeHidden();
    await expect.poll(() => countOpenCaptures(jonas)).toBe(0);
    await expect.poll(() => countOpenConnections(jonas)).toBe(0);
  });

  await test.step('a person who rejoins sees and is seen', async () => {
    await jonas.getButton('Rejoin').click();
    await pressJoin(jonas);
    await expectVideo(getTile(alex, 'Jonas'), 'blue');
    await expectVideo(getTile(jonas, 'Maya'), 'rose');
    await jonas.getButton('Leave call').click();
  });

  await test.step('only the current page has video, each tile its own', async () => {
    for (const name of ['Priya', 'Theo', 'Ines', 'Noor']) {
      await conference.addParticipant(name);
    }
    await conference.addParticipant('Omar', clip);
    await alex.getButton('Grid view').click();
    await alex.getButton('Next page').click();
    await expectVideo(getTile(alex, 'Omar'), 'olive');
    await expectVideo(getTile(alex, 'Maya'), null);
    await alex.getButton('Previous page').click();
    await expectVideo(getTile(alex, 'Maya'), 'rose');
  });

  await test.step('a background reaches the others and survives a camera flip', async () => {
    await maya.getButton('Change background').click();
    await maya.getByRole('radio', 'Aurora').click();
    await maya.getButton('Done').click();
    await expectVideo(getTile(alex, 'Maya'), 'other');
    await maya.getButton('Flip camera').click();
    await maya.page.waitForFunction(() => window.videoProbe.tracks[0].readyState === 'ended');
    await expectVideo(getTile(alex, 'Maya'), 'other');
  });
});

test('no media is sent behind the reconnecting screen', async ({ conference, server }) => {
  const socketProxy = await startTcpProxy(server.url);
  const alex = await conference.join(conference.host, { permissions: ['microphone'] });
  const maya = await conference.join(await conference.addMember('Maya'), {
    colorName: 'rose',
    toneHz: MAYA_TONE_HZ,
    serverUrl: socketProxy.url,
  });
  await expectTone(alex, MAYA_TONE_HZ);

  socketProxy.setMode('offline');
  await expect(maya.getText('Reconnecting. Nobody can see or hear you.')).toBeVisible();
  await expect.poll(() => countOpenConnections(maya)).toBe(0);
  await expectTone(alex, MAYA_TONE_HZ, false);

  socketProxy.setMode('online');
  await expectVideo(getTile(alex, 'Maya'), 'rose');
  await expectTone(alex, MAYA_TONE_HZ);
  socketProxy.stop();
});

test('the device check shows the camera and the microphone level', async ({ conference }) => {
  const phone = await conference.open(conference.host, { colorName: 'green', toneHz: 400 });
  await phone.getButton('Test microphone').click();

  await expectVideo(phone.page.getByTestId('camera-preview'), 'green');
  const newestBar = phone.page.getByTestId('level-meter').locator('div').last();
  await expect.poll(async () => (await newestBar.boundingBox()).height).toBeGreaterThan(10);
});

test('a speaker on a later page moves to the first page', async ({ conference }) => {
  for (const name of ['Maya', 'Jonas', 'Priya', 'Theo', 'Ines']) {
    await conference.addParticipant(name);
  }
  const omar = await conference.addParticipant('Omar');
  const phone = await conference.join(conference.host, { permissions: [] });
  await expect(phone.getButton('You, muted, camera off')).toBeInViewport();
  await expect(getTile(phone, 'Omar')).not.toBeInViewport();

  void omar.media.playFrames(Array(30).fill(encodeTone(400, 1000)).flat());

  await expect(phone.getButton(/^Omar, speaking/)).toBeInViewport();
});

test('other screens show an open microphone and lead back to the call', async ({ conference }) => {
  const phone = await conference.join(conference.host);
  await phone.getButton('Back').click();
  await expect(phone.getText('Mic + Camera · Production Sync')).toBeVisible();

  await phone.getButton('Mute microphone').click();
  await phone.getByRole('link', /^You’re on air/).click();

  await expect(phone.getButton('Unmute')).toBeVisible();
});

test('a shared screen zooms on a double tap and then pans', async ({
  browser,
  conference,
  previewUrl,
}) => {
  const clip = await recordClip(browser, previewUrl, { colorName: 'olive', durationSec: 1 });
  await conference.addParticipant('Maya', clip, 'screen');
  const phone = await conference.join(conference.host, { permissions: [] });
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
