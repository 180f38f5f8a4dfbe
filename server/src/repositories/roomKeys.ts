import { and, desc, eq, gt, inArray, max, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { keyEpochs, keyShares } from '../db/tables/encryption.js';
import type { KeyDistribution, KeyShare, MemberIdentity } from '../schemas/encryption.js';

/** `epoch` is 0 if the room has no key. */
export async function getLatestEpoch(db: Database, roomId: string) {
  const [row] = await db
    .select({ epoch: keyEpochs.epoch, recipientCount: keyEpochs.recipientCount })
    .from(keyEpochs)
    .where(eq(keyEpochs.roomId, roomId))
    .orderBy(desc(keyEpochs.epoch))
    .limit(1);
  return row ?? { epoch: 0, recipientCount: 0 };
}

export async function insertDistribution(
  transaction: Database,
  roomId: string,
  { recipients, ...header }: KeyDistribution,
): Promise<void> {
  await transaction
    .insert(keyEpochs)
    .values({ roomId, ...header, recipientCount: recipients.length });
  // One parameter, because building and planning five for each recipient takes longer than the insert.
  await transaction.execute(sql`
    insert into ${keyShares} (room_id, epoch, user_id, identity_key, wrapped_key)
    select ${roomId}, ${header.epoch}, "userId", "identityKey", "wrappedKey"
    from json_to_recordset(${JSON.stringify(recipients)})
      as recipient ("userId" uuid, "identityKey" text, "wrappedKey" text)`);
}

export function listShares(
  db: Database,
  roomId: string,
  { userId, identityKey }: MemberIdentity,
  afterEpoch: number,
): Promise<KeyShare[]> {
  const { epoch, distributorKey, rosterHash, commitment, signature } = keyEpochs;
  const { wrappedKey } = keyShares;
  return db
    .select({ epoch, distributorKey, rosterHash, commitment, signature, wrappedKey })
    .from(keyShares)
    .innerJoin(keyEpochs, and(eq(keyEpochs.roomId, keyShares.roomId), eq(epoch, keyShares.epoch)))
    .where(
      and(
        eq(keyShares.userId, userId),
        eq(keyShares.roomId, roomId),
        eq(keyShares.identityKey, identityKey),
        gt(keyShares.epoch, afterEpoch),
      ),
    )
    .orderBy(epoch);
}

export function listRecipients(
  db: Database,
  roomId: string,
  epochs: number[],
): Promise<MemberIdentity[]> {
  return db
    .select({ userId: keyShares.userId, identityKey: keyShares.identityKey })
    .from(keyShares)
    .where(and(eq(keyShares.roomId, roomId), inArray(keyShares.epoch, epochs)))
    .groupBy(keyShares.userId, keyShares.identityKey)
    .orderBy(max(keyShares.epoch));
}
