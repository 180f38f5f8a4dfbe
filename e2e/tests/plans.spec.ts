import { expect, test } from '../support/fixtures.js';
import { openSetting, setBillingOutcome } from '../support/settings.js';

async function purchasePro(phone, outcome) {
  await openSetting(phone, 'Plan');
  await expect(phone.getByRole('radio', /^Pro/)).toContainText('$4.99');
  await setBillingOutcome(phone, outcome);
  await phone.getButton('Continue with Pro').click();
}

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
  await purchasePro(phone, 'grant');

  await phone.getButton('Manage subscription').click();

  await expect(phone.getByRole('radio', /^Free/)).toContainText('Your plan');
});

test('a failed purchase shows an error', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.createUser());

  await purchasePro(phone, 'fail');

  await expect(phone.getText(/The store isn’t responding/)).toBeVisible();
});

test('a cancelled purchase changes nothing', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.createUser());

  await purchasePro(phone, 'cancel');

  await expect(phone.getButton('Continue with Pro')).toBeEnabled();
  await expect(phone.page.getByRole('status')).toHaveCount(0);
});

test('a purchase that hangs can be tried again after a timeout', async ({ openPhone, server }) => {
  const phone = await openPhone(await server.createUser(), {
    prepare: page => page.clock.install(),
  });
  await purchasePro(phone, 'hang');
  await expect(phone.getButton('Continue with Pro')).toBeDisabled();

  await phone.page.clock.fastForward(30_000);

  await expect(phone.getText(/Still waiting for the store/)).toBeVisible();
  await expect(phone.getButton('Continue with Pro')).toBeEnabled();
});
