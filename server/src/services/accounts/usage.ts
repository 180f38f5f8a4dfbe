import type { ServerContext } from '../../context.js';
import { countUserRooms, listLargestMessages } from '../../repositories/usage.js';
import { INPUT_LIMITS } from '../../schemas/limits.js';
import type { Usage } from '../../schemas/usage.js';
import { getStorageQuota } from '../access/quotas.js';

const LISTED_MESSAGE_COUNT = 30;

export async function getUsage({ clock, db }: ServerContext, userId: string): Promise<Usage> {
  const now = clock.now();
  const { ownedCount, joinedCount } = await countUserRooms(db, userId);
  const messages = await listLargestMessages(db, userId, now, LISTED_MESSAGE_COUNT);
  return {
    storageBytes: await getStorageQuota(db, userId, now),
    ownedRooms: { used: ownedCount, limit: INPUT_LIMITS.ownedRoomMaxCount },
    joinedRooms: { used: joinedCount, limit: INPUT_LIMITS.joinedRoomMaxCount },
    largestMessages: messages.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })),
  };
}
