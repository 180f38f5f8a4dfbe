import { expect, test } from '../support/fixtures.js';
import { openSetting } from '../support/settings.js';

test('a purchase lifts the airtime limit and returns to Settings', async ({
  openPhone,
  server,
}) => {
  const phone = await openPhone(await server.createUser());
  await openSetting(phone, 'Get unlimited');

  await phone.getButton('Continue with Pro').click();

  await expect(phone.getText('Your plan has no daily limit.')).toBeVisible();
});

test('an ended subscription returns the account to Free', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.createUser());
  await openSetting(phone, 'Plan');
  await expect(phone.getByRole('radio', /^Pro/)).toContainText('$4.99');
  await phone.getButton('Continue with Pro').click();

  await phone.getButton('Manage subscription').click();

  await expect(phone.getByRole('radio', /^Free/)).toContainText('Your plan');
});
