import { createPremiumRoom, createRecording } from '../../server/test/recordings.js';
import { startAiServer } from '../../server/test/startAiServer.js';
import { expect, setUpSuite, test } from '../support/fixtures.js';
import { createServerOptions, openRecordings } from '../support/recordings.js';

let aiServer, phone;

test.beforeAll(async () => {
  aiServer = await startAiServer();
});

setUpSuite(
  async ({ server, openPhone }) => {
    const { host, member, room } = await createPremiumRoom(server);
    await createRecording(server, room.id, [host, member]);
    phone = await openPhone(host);
    await openRecordings(phone, room);
    await phone.getText('4 s').click();
    await phone.openTab('Transcript');
  },
  () => createServerOptions(aiServer),
);

test.afterAll(() => aiServer.stop());

test('a transcript segment plays from its start at the chosen speed', async () => {
  await phone.getButton(/^Playback speed/).click();

  await phone.getText('800 Hz for 1 s').click();

  const audio = phone.page.getByTestId('recording-audio');
  await expect(audio).toHaveJSProperty('ended', true);
  expect(
    await audio.evaluate(({ played, playbackRate }) => [played.start(0), playbackRate]),
  ).toEqual([2, 1.25]);
});

test('a language translates the transcript', async () => {
  await phone.getButton('Translate').click();
  await phone.getText('Spanish · Español').click();

  await expect(phone.getText('Stand-in translation (es): 800 Hz for 1 s')).toBeVisible();
});

test.describe('an export', () => {
  test.beforeAll(() => phone.getButton('Export recording').click());
  test.afterAll(() => phone.page.keyboard.press('Escape'));

  test('shows its hash', async () => {
    await expect(phone.getText(/^[\da-f]{64}$/)).toBeVisible();
  });

  test('reaches the share sheet', async () => {
    const download = phone.page.waitForEvent('download');

    await phone.getButton('Save or share').click();

    expect((await download).suggestedFilename()).toMatch(/^squelch-recording-.+\.zip$/);
  });
});

test('deleting the recording empties the list', async () => {
  await phone.openTab('Summary');
  await phone.getButton('Delete recording').click();
  await phone.getButton('Delete').click();

  await expect(phone.getText('No recordings yet')).toBeVisible();
});
