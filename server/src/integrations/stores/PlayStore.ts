import { gaxios, JWT } from 'google-auth-library';
import { z } from 'zod';

import { ApiError } from '../../errors.js';
import {
  APPLICATION_ID,
  type Store,
  STORE_TIMEOUT_MS,
  type StoreNotification,
  type StoreSubscription,
} from './store.js';

const PURCHASES_URL = `https://androidpublisher.googleapis.com/androidpublisher/v3/applications/${APPLICATION_ID}/purchases`;
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,1023}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

/** A cancelled subscription stays paid for until its expiry time. */
const ACTIVE_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

const lineItemSchema = z.object({
  productId: z.string(),
  /** Absent until the item has been paid for. */
  expiryTime: z.coerce.date().default(new Date(0)),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
});

const purchaseSchema = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().optional() })
    .optional(),
  lineItems: z.array(lineItemSchema).min(1),
});

const purchaseReferenceSchema = z.object({ purchaseToken: z.string() });
const notificationSchema = z.object({
  subscriptionNotification: purchaseReferenceSchema.optional(),
  voidedPurchaseNotification: purchaseReferenceSchema.optional(),
});

export interface PlayStoreSettings {
  serviceAccountEmail: string;
  privateKey: string;
  /** The audience of the identity token that Pub/Sub sends with each notification. */
  notificationUrl: string;
  fetchImplementation?: typeof fetch;
}

export class PlayStore implements Store {
  readonly #client: JWT;

  constructor(private readonly settings: PlayStoreSettings) {
    this.#client = new JWT({
      email: settings.serviceAccountEmail,
      key: settings.privateKey,
      scopes: ['https://www.googleapis.com/auth/androidpublisher'],
      transporterOptions: {
        timeout: STORE_TIMEOUT_MS,
        fetchImplementation: settings.fetchImplementation,
      },
    });
  }

  /** A purchase token is opaque and unsigned, so `fetchSubscription` is what verifies it. */
  readReceipt(receipt: string): Promise<string> {
    return PURCHASE_TOKEN_PATTERN.test(receipt)
      ? Promise.resolve(receipt)
      : Promise.reject(new ApiError('invalid_receipt', 'receipt is not a purchase token'));
  }

  async readNotification({ payload, bearerToken }: StoreNotification): Promise<string | undefined> {
    await this.#authenticateSender(bearerToken);
    const { subscriptionNotification, voidedPurchaseNotification } = notificationSchema.parse(
      JSON.parse(Buffer.from(payload, 'base64').toString()),
    );
    return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken;
  }

  async fetchSubscription(purchaseId: string): Promise<StoreSubscription> {
    const purchase = purchaseSchema.parse(
      await this.#sendRequest('GET', `subscriptionsv2/tokens/${purchaseId}`),
    );
    const lineItem = purchase.lineItems.reduce((latest, item) =>
      item.expiryTime > latest.expiryTime ? item : latest,
    );
    return {
      productId: lineItem.productId,
      accountId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId,
      isActive: ACTIVE_STATES.includes(purchase.subscriptionState),
      willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
      expiresAt: lineItem.expiryTime,
      replacedPurchaseId: purchase.linkedPurchaseToken,
      needsAcknowledgement: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  /** Google refunds a purchase that is not acknowledged within three days. */
  async acknowledgePurchase(purchaseId: string): Promise<void> {
    const { productId, needsAcknowledgement } = await this.fetchSubscription(purchaseId);
    if (needsAcknowledgement) {
      const path = `subscriptions/${productId}/tokens/${purchaseId}:acknowledge`;
      await this.#sendRequest('POST', path, {});
    }
  }

  async #authenticateSender(idToken = ''): Promise<void> {
    const { notificationUrl, serviceAccountEmail } = this.settings;
    const ticket = await this.#client
      .verifyIdToken({ idToken, audience: notificationUrl })
      .catch((cause: unknown) => {
        throw new ApiError('unauthenticated', 'The identity token is invalid', { cause });
      });
    const claims = ticket.getPayload();
    if (!claims?.email_verified || claims.email !== serviceAccountEmail) {
      throw new ApiError('unauthenticated', 'The identity token is of another service account');
    }
  }

  async #sendRequest(method: 'GET' | 'POST', path: string, data?: object): Promise<unknown> {
    try {
      return (await this.#client.request({ method, url: `${PURCHASES_URL}/${path}`, data })).data;
    } catch (error) {
      if (!(error instanceof gaxios.GaxiosError)) {
        throw error;
      }
      // The OAuth endpoint also answers 400, when it refuses the service account's key.
      const isPurchaseRequest = error.config.url.href.startsWith(PURCHASES_URL);
      if (isPurchaseRequest && UNKNOWN_TOKEN_STATUSES.includes(error.status ?? 0)) {
        throw new ApiError('invalid_receipt', 'Google Play has no subscription for the purchase');
      }
      // `error` is not passed as the cause, because its URL would put the token in the log.
      throw new ApiError(
        'store_unavailable',
        `${error.config.url.host} failed with ${error.status ?? error.code}`,
      );
    }
  }
}
