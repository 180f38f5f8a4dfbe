import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { UserRow } from '../../db/tables/users.js';
import { ApiError } from '../../errors.js';
import { getProductId, type Store } from '../../integrations/stores/store.js';
import { listOwnedRoomIds } from '../../repositories/accounts.js';
import { enqueueJob } from '../../repositories/jobQueue.js';
import * as subscriptionRepository from '../../repositories/subscriptions.js';
import type { PurchaseKey } from '../../repositories/subscriptions.js';
import * as userRepository from '../../repositories/users.js';
import { type StoreName, storeNameSchema } from '../../schemas/billing.js';
import { idSchema } from '../../schemas/common.js';
import { type Tier, tierSchema } from '../../schemas/users.js';
import { toUser } from '../accounts/users.js';
import { publishRoomChange } from '../rooms/rooms.js';

/** How long a tier outlasts its expiry time while the store cannot say whether it was renewed. */
const STORE_OUTAGE_GRACE_HOURS = 24;

export const acknowledgePurchaseJob = {
  name: 'acknowledgePurchase',
  payloadSchema: z.object({ store: storeNameSchema, purchaseId: z.string() }),
  maxAttempts: 20,
};

export function requireStore({ stores }: ServerContext, name: StoreName): Store {
  const store = stores[name];
  if (!store) {
    throw new ApiError('billing_not_configured', `Store "${name}" has no configuration`);
  }
  return store;
}

function getProductTier(productId: string): Tier {
  const tier = tierSchema.options.find(candidate => getProductId(candidate) === productId);
  if (!tier) {
    throw new ApiError('invalid_receipt', `Product "${productId}" is not a plan`);
  }
  return tier;
}

async function findAccountId(db: Database, accountId?: string): Promise<string | undefined> {
  const { data: userId } = idSchema.safeParse(accountId);
  return userId && (await userRepository.findUser(db, userId))?.id;
}

/** Derives each user's tier from their subscriptions and grant, and returns those whose tier changed. */
export async function updateTiers(
  transaction: Database,
  userIds: (string | undefined)[],
): Promise<UserRow[]> {
  const changedUsers = [];
  for (const userId of new Set(userIds.filter(id => id !== undefined).sort())) {
    const user = await userRepository.lockUser(transaction, userId);
    const highest = await subscriptionRepository.findHighestActiveSubscription(transaction, userId);
    const heldTiers = [highest?.tier, user?.grantedTier];
    const tier = tierSchema.options.findLast(option => heldTiers.includes(option)) ?? 'free';
    if (user && user.tier !== tier) {
      changedUsers.push(await userRepository.updateUser(transaction, userId, { tier }));
    }
  }
  return changedUsers;
}

export async function publishTierChanges(context: ServerContext, users: UserRow[]): Promise<void> {
  const { clock, db, hub } = context;
  for (const user of users) {
    context.domainEvents.emit('userChanged', user.id);
    hub.sendToUser(user.id, { type: 'user.updated', user: toUser(user, clock.now()) });
    for (const roomId of await listOwnedRoomIds(db, user.id)) {
      publishRoomChange(context, roomId);
    }
  }
}

/**
 * Stores the purchase's current state and returns the id of its owner: the account that paid, else
 * the one that it is already bound to, else `claimantId`. Without an owner nothing is stored.
 */
export async function syncSubscription(
  context: ServerContext,
  { store, purchaseId }: PurchaseKey,
  claimantId?: string,
): Promise<string | undefined> {
  const key = { store, purchaseId };
  const checkedAt = context.clock.now();
  const current = await requireStore(context, store).fetchSubscription(purchaseId);
  const { willRenew, expiresAt, replacedPurchaseId } = current;
  const tier = getProductTier(current.productId);
  // A store reports a subscription as active while it charges for a renewal that is due.
  const isActive = current.isActive && (willRenew || expiresAt > checkedAt);

  const { ownerId, changedUsers } = await context.db.transaction(async transaction => {
    const stored = await subscriptionRepository.lockSubscription(transaction, key);
    if (stored && (stored.status === 'replaced' || stored.checkedAt > checkedAt)) {
      return { ownerId: stored.userId, changedUsers: [] };
    }
    const userId =
      (await findAccountId(transaction, current.accountId)) ?? stored?.userId ?? claimantId;
    // The user is locked before their subscription, in the same order as in `deleteAccount`.
    if (!userId || !(await userRepository.lockUser(transaction, userId))) {
      return { ownerId: undefined, changedUsers: [] };
    }

    await subscriptionRepository.upsertSubscription(transaction, {
      ...key,
      userId,
      tier,
      status: isActive ? 'active' : 'inactive',
      willRenew,
      expiresAt,
      checkedAt,
    });
    const affectedUserIds = [userId, stored?.userId];
    if (isActive && replacedPurchaseId) {
      const replacedKey = { store, purchaseId: replacedPurchaseId };
      affectedUserIds.push(
        await subscriptionRepository.endSubscription(transaction, replacedKey, 'replaced'),
      );
    }
    if (isActive && current.needsAcknowledgement) {
      await enqueueJob(transaction, acknowledgePurchaseJob, key);
    }
    return { ownerId: userId, changedUsers: await updateTiers(transaction, affectedUserIds) };
  });

  await publishTierChanges(context, changedUsers);
  return ownerId;
}

async function deactivateSubscription(
  context: ServerContext,
  { userId, ...key }: PurchaseKey & { userId: string },
): Promise<void> {
  const changedUsers = await context.db.transaction(async transaction => {
    await userRepository.lockUser(transaction, userId);
    await subscriptionRepository.endSubscription(transaction, key, 'inactive');
    return updateTiers(transaction, [userId]);
  });
  await publishTierChanges(context, changedUsers);
}

/** Asks the store before it ends a plan, because a renewal's notification can be lost. */
export async function expireSubscriptions(context: ServerContext): Promise<void> {
  const now = context.clock.now();
  for (const overdue of await subscriptionRepository.listOverdueSubscriptions(context.db, now)) {
    try {
      await syncSubscription(context, overdue);
    } catch (error) {
      context.logger.warn({ err: error, store: overdue.store }, 'Subscription check failed');
      if (now > addHours(overdue.expiresAt, STORE_OUTAGE_GRACE_HOURS)) {
        await deactivateSubscription(context, overdue);
      }
    }
  }
}

export async function acknowledgePurchase(
  context: ServerContext,
  { store, purchaseId }: PurchaseKey,
): Promise<void> {
  await requireStore(context, store).acknowledgePurchase?.(purchaseId);
}
