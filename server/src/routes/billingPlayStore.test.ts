import { sql } from 'drizzle-orm';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startPlayStoreServer } from '../../test/startPlayStoreServer.js';
import { startTestServer } from '../../test/startTestServer.js';
import { PlayStore } from '../integrations/stores/PlayStore.js';
import { deleteUser } from '../repositories/accounts.js';
import { lockUser } from '../repositories/users.js';

let playStore;
let server;

beforeAll(async () => {
  playStore = await startPlayStoreServer();
  const stores = { play_store: new PlayStore(playStore.settings) };
  server = await startTestServer({ integrations: { stores } });
});
afterAll(async () => {
  await server.stop();
  await playStore.stop();
});

function addPurchase(user, { tier = 'pro', expiryTime = '2100-01-01T00:00:00Z', ...fields } = {}) {
  return playStore.addPurchase({
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    lineItems: [{ productId: `app.squelch.${tier}.monthly`, expiryTime }],
    ...fields,
  });
}

function sendReceipt(user, { token }) {
  return user.post('/billing/verify', { store: 'play_store', receipt: token });
}

function sendNotification(notification, identityToken = playStore.createIdentityToken()) {
  return supertest(server.url)
    .post('/billing/notifications/play-store')
    .auth(identityToken, { type: 'bearer' })
    .send({ message: { data: Buffer.from(JSON.stringify(notification)).toString('base64') } });
}

it.each([
  ['ACTIVE', 'pro'],
  ['IN_GRACE_PERIOD', 'pro'],
  ['CANCELED', 'pro'],
  ['PENDING', 'free'],
  ['ON_HOLD', 'free'],
  ['PAUSED', 'free'],
  ['EXPIRED', 'free'],
])('maps the subscription state %s to the tier %s', async (state, expectedTier) => {
  const user = await server.createUser();
  const purchase = addPurchase(user, { subscriptionState: `SUBSCRIPTION_STATE_${state}` });

  expect((await sendReceipt(user, purchase)).body.tier).toBe(expectedTier);
});

it('grants nothing for a cancelled subscription after its expiry time', async () => {
  const user = await server.createUser();
  const purchase = addPurchase(user, {
    subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
    expiryTime: '2020-01-01T00:00:00Z',
  });

  expect((await sendReceipt(user, purchase)).body.tier).toBe('free');
});

it('acknowledges a verified purchase', async () => {
  const user = await server.createUser();
  const purchase = addPurchase(user);

  await sendReceipt(user, purchase).expect(200);

  await expect.poll(() => purchase.acknowledgementState).toBe('ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

it.each(['unknown-token', 'fake:user:pro:9999999999999', '../tokens/other'])(
  'refuses the receipt %s',
  async token => {
    const response = await sendReceipt(await server.createUser(), { token });

    expect(response.body.error.code).toBe('invalid_receipt');
  },
);

it("refuses another account's purchase token", async () => {
  const [buyer, otherUser] = await Promise.all([server.createUser(), server.createUser()]);

  const response = await sendReceipt(otherUser, addPurchase(buyer));

  expect(response.body.error.code).toBe('purchase_in_use');
});

it('does not reactivate a purchase that a downgrade replaced', async () => {
  const user = await server.createUser();
  const premiumPurchase = addPurchase(user, { tier: 'premium' });
  await sendReceipt(user, premiumPurchase).expect(200);
  await sendReceipt(user, addPurchase(user, { linkedPurchaseToken: premiumPurchase.token }));

  expect((await sendReceipt(user, premiumPurchase)).body.tier).toBe('pro');
});

it.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
  'ends a refunded plan on a %s',
  async notificationType => {
    const user = await server.createUser();
    const purchase = addPurchase(user);
    await sendReceipt(user, purchase).expect(200);
    purchase.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await sendNotification({ [notificationType]: { purchaseToken: purchase.token } }).expect(204);

    expect((await user.get('/me')).body.tier).toBe('free');
  },
);

it("accepts the Play Console's test notification", async () => {
  expect((await sendNotification({ testNotification: { version: '1.0' } })).status).toBe(204);
});

it.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
  'acknowledges a %s with an unknown token, so that Pub/Sub does not repeat it',
  async notificationType => {
    const response = await sendNotification({ [notificationType]: { purchaseToken: 'unknown' } });

    expect(response.status).toBe(204);
  },
);

it('refuses a notification from another service account', async () => {
  const identityToken = playStore.createIdentityToken('other@squelch.test');

  expect((await sendNotification({}, identityToken)).status).toBe(401);
});

it("accepts a notification that arrives during the buyer's account deletion", async () => {
  const user = await server.createUser();
  const subscriptionNotification = { purchaseToken: addPurchase(user).token };
  const blockedQueries = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  let status;

  await server.db.transaction(async transaction => {
    await lockUser(transaction, user.id);
    status = sendNotification({ subscriptionNotification }).then(response => response.status);
    await expect.poll(async () => (await server.db.execute(blockedQueries)).rowCount).toBe(1);
    await deleteUser(transaction, user.id, 'email-hash');
  });

  expect(await status).toBe(204);
});
