import type { ServerContext } from '../../context.js';
import { clearExpiredGrants, updateUser } from '../../repositories/users.js';
import type { PlanGrant } from '../../schemas/users.js';
import { publishTierChanges, updateTiers } from './subscriptions.js';

/** The user is told even if their tier stays, since the app shows the grant. */
export async function setPlanGrant(
  context: ServerContext,
  userId: string,
  grant: PlanGrant | null,
): Promise<void> {
  const user = await context.db.transaction(async transaction => {
    const grantee = await updateUser(transaction, userId, {
      grantedTier: grant && grant.tier,
      grantExpiresAt: grant && new Date(grant.expiresAt),
    });
    const [changedUser] = await updateTiers(transaction, [userId]);
    return changedUser ?? grantee;
  });
  await publishTierChanges(context, [user]);
}

export async function expirePlanGrants(context: ServerContext): Promise<void> {
  const users = await context.db.transaction(async transaction => {
    const grantees = await clearExpiredGrants(transaction, context.clock.now());
    const changedUsers = await updateTiers(
      transaction,
      grantees.map(grantee => grantee.id),
    );
    return grantees.map(grantee => changedUsers.find(({ id }) => id === grantee.id) ?? grantee);
  });
  await publishTierChanges(context, users);
}
