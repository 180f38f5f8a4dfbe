import type { ServerContext } from '../../context.js';
import { ApiError } from '../../errors.js';
import * as blockRepository from '../../repositories/blocks.js';
import { findUser } from '../../repositories/users.js';
import { idSchema } from '../../schemas/common.js';
import { buildPage, decodeCursor, type Page, type PageQuery } from '../../schemas/pagination.js';
import type { Profile } from '../../schemas/users.js';
import { endDirectTalk } from '../joining/directRooms.js';
import { republishLocations } from '../map/locations.js';

async function republishMutualLocations(context: ServerContext, userId: string, otherId: string) {
  await republishLocations(context, userId, otherId);
  await republishLocations(context, otherId, userId);
}

export async function blockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) {
    throw new ApiError('invalid_request', 'blockedId: Expected the id of another user');
  }
  if (!(await findUser(context.db, blockedId))) {
    throw new ApiError('not_found', `No user has id ${blockedId}`);
  }
  await blockRepository.insertBlock(context.db, blockerId, blockedId);
  context.domainEvents.emit('userChanged', blockedId);
  await endDirectTalk(context, blockerId, blockedId);
  await republishMutualLocations(context, blockerId, blockedId);
}

export async function unblockUser(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await blockRepository.deleteBlock(context.db, blockerId, blockedId);
  context.domainEvents.emit('userChanged', blockedId);
  await republishMutualLocations(context, blockerId, blockedId);
}

export async function listBlockedUsers(
  { db }: ServerContext,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<Profile>> {
  const afterUserId = decodeCursor(idSchema, cursor);
  const profiles = await blockRepository.listBlockedProfiles(db, blockerId, afterUserId, limit + 1);
  return buildPage(profiles, limit, profile => profile.id);
}
