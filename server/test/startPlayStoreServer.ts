import { generateKeyPairSync, randomUUID } from 'node:crypto';

import express from 'express';

import type { PlayStoreSettings } from '../src/integrations/stores/PlayStore.js';
import { APPLICATION_ID } from '../src/integrations/stores/store.js';
import { signJwt } from './signJwt.js';
import { startHttpServer } from './startHttpServer.js';

const PURCHASES_PATH = `/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const ACCESS_TOKEN = 'access-token';

/** The fields of Google's `SubscriptionPurchaseV2` resource, and the token that names it. */
type Purchase = Record<string, unknown> & { token: string };

/** A local Google OAuth server and Play Developer API. A test changes a purchase by assignment. */
export async function startPlayStoreServer() {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const purchases = new Map<string, Purchase>();

  const app = express();
  app.post('/token', (_request, response) => {
    response.json({ access_token: ACCESS_TOKEN, expires_in: 3600, token_type: 'Bearer' });
  });
  app.get('/oauth2/v1/certs', (_request, response) => {
    response.json({ 'key-id': publicKey });
  });
  app.use((request, response, next) => {
    if (request.get('Authorization') === `Bearer ${ACCESS_TOKEN}`) {
      next();
    } else {
      response.sendStatus(401);
    }
  });
  app.get(`${PURCHASES_PATH}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
    const purchase = purchases.get(params.token);
    response.status(purchase ? 200 : 400).json(purchase ?? {});
  });
  app.post(/\/subscriptions\/[\w.]+\/tokens\/(?<token>.+):acknowledge$/, ({ params }, response) => {
    const purchase = purchases.get(String(params.token));
    if (purchase) {
      purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    }
    response.sendStatus(purchase ? 204 : 400);
  });
  const server = await startHttpServer(app);

  const settings: PlayStoreSettings = {
    serviceAccountEmail: 'billing@squelch.test',
    privateKey,
    notificationUrl: 'https://squelch.test/billing/notifications/play-store',
    // Every request of the Google client goes to the local server, whatever its host.
    fetchImplementation: (input, options) =>
      fetch(server.url + new URL(new Request(input).url).pathname, options),
  };

  return {
    settings,
    stop: () => server.stop(),

    addPurchase(fields: Record<string, unknown>): Purchase {
      const purchase = {
        token: randomUUID(),
        subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
        acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
        ...fields,
      };
      purchases.set(purchase.token, purchase);
      return purchase;
    },

    /** Returns the identity token that Pub/Sub sends on behalf of the service account `email`. */
    createIdentityToken(email = settings.serviceAccountEmail): string {
      const nowSec = Math.floor(Date.now() / 1000);
      const claims = {
        iss: 'https://accounts.google.com',
        aud: settings.notificationUrl,
        email,
        email_verified: true,
        iat: nowSec,
        exp: nowSec + 3600,
      };
      return signJwt({ alg: 'RS256', kid: 'key-id' }, claims, privateKey);
    },
  };
}
