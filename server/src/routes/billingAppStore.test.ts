import { randomUUID } from 'node:crypto';

import { Status } from '@apple/app-store-server-library';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { AppleSigner } from '../../test/AppleSigner.js';
import { startAppStoreServer } from '../../test/startAppStoreServer.js';
import { startServerProcess } from '../../test/startServerProcess.js';
import { startTestServer } from '../../test/startTestServer.js';
import { createStores } from '../integrations/stores/createStores.js';

const HOUR_MS = 3_600_000;
const PERIOD_MS = 30 * 24 * HOUR_MS;

let appStore;
let server;

beforeAll(async () => {
  appStore = await startAppStoreServer();
  const { variables } = appStore;
  const config = { ...variables, APP_STORE_APP_ID: Number(variables.APP_STORE_APP_ID) };
  server = await startTestServer({ integrations: { stores: createStores(config) } });
});
afterAll(async () => {
  await server.stop();
  await appStore.stop();
});

function addSubscription(user, fields = {}) {
  const expiresDate = server.clock.now().getTime() + PERIOD_MS;
  return appStore.addSubscription({ appAccountToken: user.id, expiresDate, ...fields });
}

function sendReceipt(user, { transaction }, signer = appStore.signer) {
  const receipt = signer.signPayload(transaction);
  return user.post('/billing/verify', { store: 'app_store', receipt });
}

function sendNotification(subscription, signer?) {
  return supertest(server.url)
    .post('/billing/notifications/app-store')
    .send(appStore.createNotification(subscription, signer));
}

async function createSubscriber(fields = {}) {
  const user = await server.createUser();
  const subscription = addSubscription(user, fields);
  await sendReceipt(user, subscription).expect(200);
  return { user, subscription };
}

async function getTier(user) {
  return (await user.get('/me')).body.tier;
}

describe('verification', () => {
  it.each(['Production', 'Sandbox'])('sets the tier from a %s purchase', async environment => {
    const { user } = await createSubscriber({ environment });

    expect(await getTier(user)).toBe('pro');
  });

  it('lists the renewal date of the subscription', async () => {
    const { user, subscription } = await createSubscriber();

    expect((await user.get('/billing')).body.subscription).toEqual({
      store: 'app_store',
      tier: 'pro',
      willRenew: true,
      expiresAt: new Date(subscription.transaction.expiresDate).toISOString(),
    });
  });

  it.each([
    ['the unsigned Xcode environment', { environment: 'Xcode' }],
    ['another app', { bundleId: 'com.example.other' }],
    ['an unknown product', { productId: 'app.squelch.stickers' }],
  ])('refuses a purchase of %s', async (_name, fields) => {
    const user = await server.createUser();

    const response = await sendReceipt(user, addSubscription(user, fields));

    expect(response.body.error.code).toBe('invalid_receipt');
  });

  it('grants nothing for a receipt that is replayed after a refund', async () => {
    const { user, subscription } = await createSubscriber();
    subscription.status = Status.REVOKED;

    expect((await sendReceipt(user, subscription)).body.tier).toBe('free');
  });

  it('binds a purchase without an account id to one of several simultaneous claimants', async () => {
    const users = await Promise.all([1, 2, 3, 4].map(() => server.createUser()));
    const subscription = addSubscription({ id: undefined });

    await Promise.all(users.map(user => sendReceipt(user, subscription)));

    expect((await Promise.all(users.map(getTier))).sort()).toEqual(['free', 'free', 'free', 'pro']);
  });

  it('lets a new account restore the purchase of a deleted account', async () => {
    const { user } = await createSubscriber({ appAccountToken: randomUUID() });

    expect(await getTier(user)).toBe('pro');
  });

  it('moves a subscription to the account that paid for it last', async () => {
    const { user: firstUser, subscription } = await createSubscriber();
    const secondUser = await server.createUser();
    subscription.transaction.appAccountToken = secondUser.id;

    await sendReceipt(secondUser, subscription).expect(200);

    expect([await getTier(firstUser), await getTier(secondUser)]).toEqual(['free', 'pro']);
  });

  it('reports an App Store outage', async () => {
    const user = await server.createUser();
    const subscription = Object.assign(addSubscription(user), { failureStatus: 500 });

    expect((await sendReceipt(user, subscription)).body.error.code).toBe('store_unavailable');
  });
});

describe('notifications', () => {
  it('sets the tier when the app never sent the receipt', async () => {
    const user = await server.createUser();

    await sendNotification(addSubscription(user)).expect(204);

    expect(await getTier(user)).toBe('pro');
  });

  it('sends the free tier to the user after a refund', async () => {
    const { user, subscription } = await createSubscriber();
    const socket = await user.connect();
    subscription.status = Status.REVOKED;

    await sendNotification(subscription).expect(204);

    expect((await socket.waitForEvent('user.updated')).user.tier).toBe('free');
  });

  it("tells the members of the subscriber's rooms about an upgrade", async () => {
    const { user, subscription } = await createSubscriber();
    const member = await server.createUser();
    const room = await user.createRoom({ members: [member] });
    const socket = await member.connect();
    subscription.transaction.productId = 'app.squelch.premium.monthly';

    await sendNotification(subscription).expect(204);

    expect((await socket.waitForEvent('room.updated')).roomId).toBe(room.id);
  });

  it('refuses a notification that Apple did not sign', async () => {
    const subscription = addSubscription(await server.createUser());

    const response = await sendNotification(subscription, new AppleSigner());

    expect(response.body.error.code).toBe('invalid_receipt');
  });
});

describe('expiry', () => {
  it.each([
    ['ends an expired plan', { status: Status.EXPIRED }, 1, 'free'],
    ['keeps a plan in its billing grace period', { status: Status.BILLING_GRACE_PERIOD }, 1, 'pro'],
    ['keeps a plan during a short store outage', { failureStatus: 500 }, 1, 'pro'],
    ['ends a plan after a store outage of a day', { failureStatus: 500 }, 25, 'free'],
  ])('%s', async (_name, changes, overdueHours, expectedTier) => {
    const { user, subscription } = await createSubscriber({
      expiresDate: server.clock.now().getTime(),
    });
    Object.assign(subscription, changes);
    server.clock.advance(overdueHours * HOUR_MS);

    await server.runJob('expireSubscriptions');

    expect(await getTier(user)).toBe(expectedTier);
  });

  it('extends a plan whose renewal notification was lost', async () => {
    const { user, subscription } = await createSubscriber({
      expiresDate: server.clock.now().getTime(),
    });
    subscription.transaction.expiresDate += PERIOD_MS;

    await server.runJob('expireSubscriptions');

    const { expiresAt } = (await user.get('/billing')).body.subscription;
    expect(Date.parse(expiresAt)).toBe(subscription.transaction.expiresDate);
  });
});

describe('the production entry point', () => {
  let productionServer;
  let user;

  beforeAll(async () => {
    productionServer = await startServerProcess({ ...appStore.variables, PLAY_STORE_KEY_FILE: '' });
    user = await productionServer.createUser();
  });
  afterAll(() => productionServer.stop());

  it('accepts a signed receipt of the same account', async () => {
    const buyer = await productionServer.createUser();

    expect((await sendReceipt(buyer, addSubscription(buyer))).body.tier).toBe('pro');
  });

  it.each([
    ['app_store', 'invalid_receipt'],
    ['play_store', 'billing_not_configured'],
  ])('refuses a FakeBilling receipt for %s', async (store, expectedCode) => {
    const receipt = `fake:${user.id}:premium:${Date.now() + PERIOD_MS}`;

    const response = await user.post('/billing/verify', { store, receipt });

    expect(response.body.error.code).toBe(expectedCode);
  });

  it('refuses a receipt that is signed under another root certificate', async () => {
    const response = await sendReceipt(user, addSubscription(user), new AppleSigner());

    expect(response.body.error.code).toBe('invalid_receipt');
  });

  it("refuses another account's receipt", async () => {
    const buyer = await productionServer.createUser();

    const response = await sendReceipt(user, addSubscription(buyer));

    expect(response.body.error.code).toBe('purchase_in_use');
    expect(await getTier(user)).toBe('free');
  });
});
