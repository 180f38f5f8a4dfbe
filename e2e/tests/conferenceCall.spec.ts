import { setMicrophoneTone } from '../support/audioProbe.js';
import {
  countOpenConnections,
  createConference,
  expectTone,
  expectVideo,
  getTile,
  pressJoin,
} from '../support/conference.js';
import { expect, setUpSuite, test } from '../support/fixtures.js';
import { recordClip } from '../support/ReplayCamera.js';
import { countOpenCaptures } from '../support/videoProbe.js';

const MAYA_TONE_HZ = 800;
const JONAS_TONE_HZ = 1600;
const SILENCE_HZ = 0;

let conference, alex, maya, jonas;

setUpSuite(async suite => {
  conference = await createConference(suite);
  alex = await conference.joinConference(conference.host, { colorName: 'green' });
  maya = await conference.joinConference(await conference.addMember('Maya'), { colorName: 'rose' });
  jonas = await conference.joinConference(await conference.addMember('Jonas'), {
    colorName: 'blue',
  });
  return conference.closeConnections;
});

test('each tile shows its person', async () => {
  await expectVideo(getTile(alex, 'Maya'), 'rose');
  await expectVideo(getTile(alex, 'Jonas'), 'blue');
  await expectVideo(getTile(maya, 'Alex'), 'green');
  await expectVideo(getTile(jonas, 'Maya'), 'rose');
});

test.describe('a camera that is turned off', () => {
  test.beforeAll(() => alex.getButton('Turn camera off').click());

  test('gives an avatar tile', async () => {
    await expect(maya.getButton('Alex, camera off')).toBeVisible();
  });

  test('stops capturing', async () => {
    await expect.poll(() => countOpenCaptures(alex)).toBe(0);
  });
});

test.describe('while two people talk', () => {
  test.beforeAll(async () => {
    await setMicrophoneTone(maya, MAYA_TONE_HZ);
    await setMicrophoneTone(jonas, JONAS_TONE_HZ);
  });

  test.afterAll(() => setMicrophoneTone(jonas, SILENCE_HZ));

  test('both are heard at once', async () => {
    await expectTone(alex, MAYA_TONE_HZ);
    await expectTone(alex, JONAS_TONE_HZ);
  });

  test('nobody hears themselves', async () => {
    await expectTone(alex, MAYA_TONE_HZ);

    await expectTone(maya, MAYA_TONE_HZ, false);
  });

  test.describe('muting', () => {
    test.beforeAll(async () => {
      await expectTone(alex, JONAS_TONE_HZ);
      await jonas.getButton('Mute').click();
    });

    test('marks the tile', async () => {
      await expect(alex.getButton('Jonas, muted')).toBeVisible();
    });

    test('silences the person', async () => {
      await expectTone(alex, JONAS_TONE_HZ, false);
    });
  });
});

test.describe('the speaker view', () => {
  const getMainTile = () => alex.page.getByTestId('main-tile');

  test.beforeAll(async () => {
    await setMicrophoneTone(maya, MAYA_TONE_HZ);
    await alex.getButton('Speaker view').click();
  });

  test.afterAll(() => alex.getButton('Grid view').click());

  test('shows the active speaker', async () => {
    await expectVideo(getMainTile(), 'rose');
  });

  test('shows a pinned person in place of the active speaker', async () => {
    await getTile(alex, 'Jonas').click();
    await alex.getButton(/^Pin/).click();

    await expectVideo(getMainTile(), 'blue');
    await expectVideo(getTile(alex, 'Maya'), 'rose');
  });

  test('shows a shared screen until it stops', async () => {
    await maya.getButton('Share your screen').click();
    await expectVideo(getMainTile(), 'white');
    await expectVideo(jonas.getByRole('img', 'Maya’s screen'), 'white');

    await maya.getButton('Stop sharing').click();

    await expectVideo(getMainTile(), 'rose');
  });
});

test.describe('a person who leaves', () => {
  test.beforeAll(() => jonas.getButton('Leave call').click());

  test('loses their tile', async () => {
    await expect(getTile(alex, 'Jonas')).toBeHidden();
  });

  test('has no open capture or connection', async () => {
    await expect.poll(() => countOpenCaptures(jonas)).toBe(0);
    await expect.poll(() => countOpenConnections(jonas)).toBe(0);
  });

  test('has video in both directions after rejoining', async () => {
    await jonas.getButton('Rejoin').click();
    await pressJoin(jonas);

    await expectVideo(getTile(alex, 'Jonas'), 'blue');
    await expectVideo(getTile(jonas, 'Maya'), 'rose');
    await jonas.getButton('Leave call').click();
  });
});

test('only the current page has video', async ({ browser, previewUrl }) => {
  const clip = await recordClip(browser, previewUrl, { colorName: 'olive', durationSec: 1 });
  for (const name of ['Priya', 'Theo', 'Ines', 'Noor']) {
    await conference.addParticipant(name);
  }
  await conference.addParticipant('Omar', clip);

  await alex.getButton('Next page').click();
  await expectVideo(getTile(alex, 'Omar'), 'olive');
  await expectVideo(getTile(alex, 'Maya'), null);

  await alex.getButton('Previous page').click();
  await expectVideo(getTile(alex, 'Maya'), 'rose');
});

test.describe('a background', () => {
  test.beforeAll(async () => {
    await maya.getButton('Change background').click();
    await maya.getByRole('radio', 'Aurora').click();
    await maya.getButton('Done').click();
    // The closing sheet has a second "Flip camera" button.
    await expect(maya.getButton('Done')).toBeHidden();
  });

  test('reaches the others', async () => {
    await expectVideo(getTile(alex, 'Maya'), 'other');
  });

  test('survives a camera flip', async () => {
    await maya.getButton('Flip camera').click();
    await maya.page.waitForFunction(() => window.videoProbe.tracks[0].readyState === 'ended');

    await expectVideo(getTile(alex, 'Maya'), 'other');
  });
});
