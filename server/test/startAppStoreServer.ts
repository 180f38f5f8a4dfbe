import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import {
  AutoRenewStatus,
  Environment,
  type JWSTransactionDecodedPayload,
  Status,
} from '@apple/app-store-server-library';
import express from 'express';

import { APPLICATION_ID, getProductId } from '../src/integrations/stores/store.js';
import { AppleSigner, generateEcKeyPair } from './AppleSigner.js';
import { startHttpServer } from './startHttpServer.js';

const APP_APPLE_ID = 1234;

interface Subscription {
  status: Status;
  transaction: JWSTransactionDecodedPayload;
  gracePeriodExpiresDate?: number;
  /** The HTTP status with which the API refuses to look this subscription up. */
  failureStatus?: number;
}

/** A local App Store Server API. A test changes a subscription by assigning to its fields. */
export async function startAppStoreServer() {
  const signer = new AppleSigner();
  const subscriptions: Subscription[] = [];

  const app = express();
  app.get('/:environment/inApps/v1/subscriptions/:transactionId', ({ params }, response) => {
    const subscription = subscriptions[Number(params.transactionId)];
    if (subscription?.transaction.environment !== params.environment) {
      response.status(404).json({ errorCode: 4040010 });
      return;
    }
    const { status, transaction, gracePeriodExpiresDate, failureStatus } = subscription;
    const lastTransaction = {
      status,
      originalTransactionId: transaction.originalTransactionId,
      signedTransactionInfo: signer.signPayload(transaction),
      signedRenewalInfo: signer.signPayload({
        environment: transaction.environment,
        autoRenewStatus: AutoRenewStatus.ON,
        autoRenewProductId: transaction.productId,
        gracePeriodExpiresDate,
      }),
    };
    response.status(failureStatus ?? 200).json({ data: [{ lastTransactions: [lastTransaction] }] });
  });
  const server = await startHttpServer(app);

  const keyDirectory = await mkdtemp(path.join(tmpdir(), 'squelch-app-store-'));
  const variables = {
    APP_STORE_KEY_FILE: path.join(keyDirectory, 'key.p8'),
    APP_STORE_KEY_ID: 'key-id',
    APP_STORE_ISSUER_ID: 'issuer-id',
    APP_STORE_APP_ID: String(APP_APPLE_ID),
    APP_STORE_ROOT_CERTIFICATE_FILE: path.join(keyDirectory, 'root.cer'),
    APP_STORE_API_URL: `${server.url}/${Environment.PRODUCTION}`,
    APP_STORE_SANDBOX_API_URL: `${server.url}/${Environment.SANDBOX}`,
  };
  await writeFile(variables.APP_STORE_KEY_FILE, generateEcKeyPair().privateKey);
  await writeFile(variables.APP_STORE_ROOT_CERTIFICATE_FILE, signer.rootCertificate);

  return {
    variables,
    signer,

    addSubscription(fields: JWSTransactionDecodedPayload): Subscription {
      const transaction = {
        originalTransactionId: String(subscriptions.length),
        bundleId: APPLICATION_ID,
        environment: Environment.PRODUCTION,
        productId: getProductId('pro'),
        ...fields,
      };
      const subscription = { status: Status.ACTIVE, transaction };
      subscriptions.push(subscription);
      return subscription;
    },

    createNotification({ transaction }: Subscription, notificationSigner = signer) {
      const data = {
        appAppleId: APP_APPLE_ID,
        bundleId: APPLICATION_ID,
        environment: transaction.environment,
        signedTransactionInfo: signer.signPayload(transaction),
      };
      return { signedPayload: notificationSigner.signPayload({ data }) };
    },

    async stop(): Promise<void> {
      await server.stop();
      await rm(keyDirectory, { recursive: true });
    },
  };
}
