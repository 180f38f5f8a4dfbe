import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import type { StoreNotification } from '../../integrations/stores/store.js';
import { findHighestActiveSubscription } from '../../repositories/subscriptions.js';
import type { BillingOverview, PurchaseReceipt, StoreName } from '../../schemas/billing.js';
import { tierSchema, type User } from '../../schemas/users.js';
import { TIER_LIMITS } from '../access/tiers.js';
import { getUser } from '../accounts/users.js';
import { requireStore, syncSubscription } from './subscriptions.js';

/** Each verification uses the store's API quota. */
const VERIFICATION_RATE_LIMIT = { name: 'purchase verifications', maxCount: 30, windowSec: 600 };

export async function getBillingOverview(
  { db }: ServerContext,
  userId: string,
): Promise<BillingOverview> {
  const plans = tierSchema.options.map(tier => ({ tier, limits: TIER_LIMITS[tier] }));
  const subscription = await findHighestActiveSubscription(db, userId);
  if (!subscription) {
    return { plans, subscription: null };
  }
  const { store, tier, willRenew, expiresAt } = subscription;
  return { plans, subscription: { store, tier, willRenew, expiresAt: expiresAt.toISOString() } };
}

export async function verifyPurchase(
  context: ServerContext,
  userId: string,
  { store, receipt }: PurchaseReceipt,
): Promise<User> {
  await context.rateLimiter.consume(VERIFICATION_RATE_LIMIT, userId);
  const purchaseId = await requireStore(context, store).readReceipt(receipt);
  const ownerId = await syncSubscription(context, { store, purchaseId }, userId);
  if (ownerId !== userId) {
    throw new ApiError('purchase_in_use', 'The purchase belongs to another account');
  }
  return getUser(context, userId);
}

export async function handleStoreNotification(
  context: ServerContext,
  store: StoreName,
  notification: StoreNotification,
): Promise<void> {
  const purchaseId = await requireStore(context, store).readNotification(notification);
  if (!purchaseId) {
    return;
  }
  try {
    await syncSubscription(context, { store, purchaseId });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'invalid_receipt')) {
      throw error;
    }
    // A store repeats a refused notification for days, and no repeat of this one can succeed.
    context.logger.warn({ store, reason: error.message }, 'Store notification ignored');
  }
}
