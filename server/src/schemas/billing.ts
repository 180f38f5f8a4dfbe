import { z } from 'zod';

import { storeName } from '../db/tables/subscriptions.js';
import { timestampSchema } from './common.js';
import { tierLimitsSchema, tierSchema } from './users.js';

const RECEIPT_MAX_LENGTH = 32_768;

export const storeNameSchema = z.enum(storeName.enumValues).meta({ id: 'StoreName' });

export const purchaseReceiptSchema = z
  .object({
    store: storeNameSchema,
    receipt: z
      .string()
      .min(1)
      .max(RECEIPT_MAX_LENGTH)
      .describe('A signed StoreKit 2 transaction, or a Google Play purchase token.'),
  })
  .meta({ id: 'PurchaseReceipt' });

const planSchema = z.object({ tier: tierSchema, limits: tierLimitsSchema }).meta({ id: 'Plan' });

const subscriptionSchema = z
  .object({
    store: storeNameSchema,
    tier: tierSchema,
    willRenew: z.boolean(),
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Subscription' });

export const billingOverviewSchema = z
  .object({
    plans: z.array(planSchema).describe('From the lowest tier to the highest.'),
    subscription: subscriptionSchema.nullable().describe("The user's highest active one."),
  })
  .meta({ id: 'BillingOverview' });

export const appStoreNotificationSchema = z
  .object({ signedPayload: z.string() })
  .meta({ id: 'AppStoreNotification' });

export const playStoreNotificationSchema = z
  .object({ message: z.object({ data: z.base64() }) })
  .meta({ id: 'PlayStoreNotification' });

export type StoreName = z.infer<typeof storeNameSchema>;
export type PurchaseReceipt = z.infer<typeof purchaseReceiptSchema>;
export type BillingOverview = z.infer<typeof billingOverviewSchema>;
