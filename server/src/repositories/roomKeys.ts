import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';

import type { Database } from '../db/client.js';
import { deletedRecipients, keyEpochs, keyShares } from '../db/tables/encryption.js';
import { users } from '../db/tables/users.js';
import type {
  KeyDistribution,
  KeyRecipient,
  KeyShare,
  RosterEntry,
} from '../schemas/encryption.js';
import { profileColumns } from './users.js';

/** Equals the app's `hashUserId`. */
const userHash = sql<string>`encode(sha256(convert_to(
  format('["squelch/1/member","%s","%s"]', ${keyShares.roomId}, ${keyShares.userId}), 'UTF8'
)), 'base64')`;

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
    insert into ${keyShares} (room_id, epoch, user_id, identity_key, has_map_key, wrapped_key)
    select ${roomId}, ${header.epoch}, "userId", "identityKey", "hasMapKey", "wrappedKey"
    from json_to_recordset(${JSON.stringify(recipients)})
      as recipient ("userId" uuid, "identityKey" text, "hasMapKey" boolean, "wrappedKey" text)`);
}

export function listShares(
  db: Database,
  roomId: string,
  { userId, identityKey }: Pick<RosterEntry, 'userId' | 'identityKey'>,
  afterEpoch: number,
): Promise<KeyShare[]> {
  const { epoch, version, distributorKey, rosterHash, commitment, signature } = keyEpochs;
  const { wrappedKey } = keyShares;
  return db
    .select({ epoch, version, distributorKey, rosterHash, commitment, signature, wrappedKey })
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

export function listRoster(db: Database, roomId: string, epoch: number): Promise<RosterEntry[]> {
  const { userId, identityKey, hasMapKey } = keyShares;
  return db
    .select({ userId, identityKey, hasMapKey })
    .from(keyShares)
    .where(and(eq(keyShares.roomId, roomId), eq(keyShares.epoch, epoch)));
}

function getRecipientColumns(table: typeof keyShares | typeof deletedRecipients) {
  const epochs = sql<number[]>`array_agg(${table.epoch} order by ${table.epoch})`;
  return { identityKey: table.identityKey, hasMapKey: table.hasMapKey, epochs };
}

/** Returns each distinct roster entry of `epochs` once. */
export async function listRecipients(
  db: Database,
  roomId: string,
  epochs: number[],
): Promise<KeyRecipient[]> {
  const existingRows = await db
    .select({ user: profileColumns, userHash, ...getRecipientColumns(keyShares) })
    .from(keyShares)
    .innerJoin(users, eq(users.id, keyShares.userId))
    .where(and(eq(keyShares.roomId, roomId), inArray(keyShares.epoch, epochs)))
    .groupBy(
      users.id,
      keyShares.roomId,
      keyShares.userId,
      keyShares.identityKey,
      keyShares.hasMapKey,
    );
  const deletedRows = await db
    .select({ userHash: deletedRecipients.userHash, ...getRecipientColumns(deletedRecipients) })
    .from(deletedRecipients)
    .where(and(eq(deletedRecipients.roomId, roomId), inArray(deletedRecipients.epoch, epochs)))
    .groupBy(
      deletedRecipients.userHash,
      deletedRecipients.identityKey,
      deletedRecipients.hasMapKey,
    );
  return [...existingRows, ...deletedRows.map(row => ({ ...row, user: null }))];
}

/** Call before deleting the user, which deletes their shares. */
export async function insertDeletedRecipient(transaction: Database, userId: string): Promise<void> {
  const { roomId, epoch, identityKey, hasMapKey } = keyShares;
  await transaction.insert(deletedRecipients).select(
    transaction
      .select({ roomId, epoch, userHash: userHash.as('user_hash'), identityKey, hasMapKey })
      .from(keyShares)
      .where(eq(keyShares.userId, userId)),
  );
}
