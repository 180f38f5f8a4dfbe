import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
} from '@apple/app-store-server-library';
import fetch from 'node-fetch';
import { z } from 'zod';

import { ApiError } from '../../errors.js';
import {
  APPLICATION_ID,
  type Store,
  STORE_TIMEOUT_MS,
  type StoreNotification,
  type StoreSubscription,
} from './store.js';

/** App Review buys in Sandbox. The library checks no signature in its other two environments. */
const environmentSchema = z.enum([Environment.PRODUCTION, Environment.SANDBOX]);
type SignedEnvironment = z.infer<typeof environmentSchema>;

/** A purchase id is `<environment>:<originalTransactionId>`. */
const purchaseIdPartsSchema = z.tuple([environmentSchema, z.string()]);

const transactionSchema = z.object({
  productId: z.string(),
  expiresDate: z.number(),
  appAccountToken: z.string().optional(),
});

interface AppStoreSettings {
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificate: Buffer;
  productionApiUrl: string;
  sandboxApiUrl: string;
}

/** Adds a timeout and a configurable address, which the library's client lacks. */
class ApiClient extends AppStoreServerAPIClient {
  readonly #apiUrl: string;

  constructor(settings: AppStoreSettings, environment: SignedEnvironment) {
    super(settings.privateKey, settings.keyId, settings.issuerId, APPLICATION_ID, environment);
    this.#apiUrl =
      environment === Environment.PRODUCTION ? settings.productionApiUrl : settings.sandboxApiUrl;
  }

  protected override makeFetchRequest(
    path: string,
    query: URLSearchParams,
    method: string,
    body: string | Buffer | undefined,
    headers: Record<string, string>,
  ) {
    const url = `${this.#apiUrl}${path}?${query.toString()}`;
    return fetch(url, { method, body, headers, timeout: STORE_TIMEOUT_MS });
  }
}

export class AppStore implements Store {
  constructor(private readonly settings: AppStoreSettings) {}

  async readReceipt(receipt: string): Promise<string> {
    const transaction = await this.#verifyInAnyEnvironment(verifier =>
      verifier.verifyAndDecodeTransaction(receipt),
    );
    return `${transaction.environment}:${transaction.originalTransactionId}`;
  }

  async readNotification({ payload }: StoreNotification): Promise<string | undefined> {
    const { data } = await this.#verifyInAnyEnvironment(verifier =>
      verifier.verifyAndDecodeNotification(payload),
    );
    return data?.signedTransactionInfo && this.readReceipt(data.signedTransactionInfo);
  }

  async fetchSubscription(purchaseId: string): Promise<StoreSubscription> {
    const [environment, transactionId] = purchaseIdPartsSchema.parse(purchaseId.split(':'));
    const latest = await this.#fetchLatestTransaction(environment, transactionId);
    if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
      throw new ApiError('invalid_receipt', 'The App Store has no subscription for the purchase');
    }
    const verifier = this.#createVerifier(environment);
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
    const transaction = transactionSchema.parse(
      await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo),
    );
    return {
      productId: transaction.productId,
      accountId: transaction.appAccountToken,
      isActive: latest.status === Status.ACTIVE || latest.status === Status.BILLING_GRACE_PERIOD,
      willRenew:
        renewal.autoRenewStatus === AutoRenewStatus.ON &&
        renewal.autoRenewProductId === transaction.productId,
      expiresAt: new Date(Math.max(transaction.expiresDate, renewal.gracePeriodExpiresDate ?? 0)),
    };
  }

  async #fetchLatestTransaction(environment: SignedEnvironment, originalTransactionId: string) {
    const client = new ApiClient(this.settings, environment);
    try {
      const { data: groups = [] } = await client.getAllSubscriptionStatuses(originalTransactionId);
      return groups
        .flatMap(group => group.lastTransactions ?? [])
        .find(item => item.originalTransactionId === originalTransactionId);
    } catch (cause) {
      if (cause instanceof APIException && cause.httpStatusCode === 404) {
        return undefined;
      }
      throw new ApiError('store_unavailable', 'The App Store Server API failed', { cause });
    }
  }

  #createVerifier(environment: SignedEnvironment): SignedDataVerifier {
    const { rootCertificate, appAppleId } = this.settings;
    // Certificate revocation is not checked, because only Apple's own API response grants a tier.
    const enableOnlineChecks = false;
    return new SignedDataVerifier(
      [rootCertificate],
      enableOnlineChecks,
      environment,
      APPLICATION_ID,
      appAppleId,
    );
  }

  async #verifyInAnyEnvironment<Payload>(
    verifyData: (verifier: SignedDataVerifier) => Promise<Payload>,
  ): Promise<Payload> {
    const verifiers = environmentSchema.options.map(name => this.#createVerifier(name));
    try {
      return await Promise.any(verifiers.map(verifyData));
    } catch (cause) {
      throw new ApiError('invalid_receipt', `Apple did not sign the data for ${APPLICATION_ID}`, {
        cause,
      });
    }
  }
}
