import { getToneDurationMs, withAudioProbe } from '../support/audioProbe.js';
import { expect, test } from '../support/fixtures.js';

const TONE_HZ = 400;

test('a user without a room hears their own voice through the relay', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await server.createUser(), withAudioProbe(TONE_HZ));
  await phone.getButton('Try a radio check').click();

  await phone.getButton('Start check').click();
  await phone.getButton('Done').waitFor();
  await phone.page.waitForTimeout(1000);
  await phone.getButton('Done').click();

  await expect(phone.getText('Loud and clear')).toBeVisible();
  expect(await getToneDurationMs(phone, TONE_HZ)).toBeGreaterThan(600);
});
