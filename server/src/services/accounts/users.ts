import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import type { UserRow } from '../../db/tables/users.js';
import { ApiError } from '../../errors.js';
import { formatEmail } from '../../lib/emailAddress.js';
import { listUserListeners } from '../../repositories/channelListeners.js';
import { clearDeviceToken } from '../../repositories/deviceTokens.js';
import * as userRepository from '../../repositories/users.js';
import { getFileId } from '../../schemas/files.js';
import { INPUT_LIMITS } from '../../schemas/limits.js';
import type { User, UserUpdate } from '../../schemas/users.js';
import { getAirtime } from '../access/airtime.js';
import { TIER_LIMITS } from '../access/tiers.js';
import { listFormerNames } from '../chat/mentionRemoval.js';
import { attachFile, deleteFiles } from '../files/files.js';
import { publishProfileChange } from './profileChanges.js';

export function toUser(user: UserRow, now: Date): User {
  const airtime = getAirtime(user, now);
  return {
    id: user.id,
    email: formatEmail(user.email),
    displayName: user.displayName,
    avatarUrl: user.avatarUrl,
    tier: user.tier,
    planGrant:
      user.grantedTier && user.grantExpiresAt
        ? { tier: user.grantedTier, expiresAt: user.grantExpiresAt.toISOString() }
        : null,
    timeZone: user.timeZone,
    airtimeTodaySec: Math.floor(airtime.airtimeTodayMs / 1000),
    airtimeDate: airtime.airtimeDate,
    airtimeResetsAt: airtime.airtimeResetsAt.toISOString(),
    pttToken: user.pttToken,
    pushToken: user.pushToken,
    identityKey: user.identityKey,
    aiConsent: user.aiConsent,
    createdAt: user.createdAt.toISOString(),
    limits: TIER_LIMITS[user.tier],
    inputLimits: INPUT_LIMITS,
  };
}

/** The account can be deleted between the authentication of a request and its handler. */
export function requireUser<Row>(user: Row | undefined): Row {
  if (!user) {
    throw new ApiError('unauthenticated', 'The account has been deleted');
  }
  return user;
}

export async function getUser({ db, clock }: ServerContext, userId: string): Promise<User> {
  return toUser(requireUser(await userRepository.findUser(db, userId)), clock.now());
}

async function replaceAvatar(db: Database, user: UserRow, avatarUrl: string | null): Promise<void> {
  if (avatarUrl) {
    const file = await attachFile(db, user.id, avatarUrl, { isAvatar: true });
    if (!file.thumbnailUrl) {
      throw new ApiError('invalid_image', `avatarUrl has type ${file.mime}, expected an image`);
    }
  }
  if (user.avatarUrl) {
    await deleteFiles(db, [getFileId(user.avatarUrl)]);
  }
}

/** A phone without a media connection counts as a listener only while it has a `pttToken`. */
async function recountListenedRooms({ db, roomRouter }: ServerContext, userId: string) {
  for (const { roomId } of await listUserListeners(db, userId)) {
    await roomRouter.runCommand('publishRoomState', roomId);
  }
}

export async function updateUser(
  context: ServerContext,
  userId: string,
  update: UserUpdate,
): Promise<User> {
  if (Object.keys(update).length === 0) {
    return getUser(context, userId);
  }
  const changesProfile = update.displayName !== undefined || update.avatarUrl !== undefined;
  const updatedUser = await context.db.transaction(async transaction => {
    const user = requireUser(await userRepository.lockUser(transaction, userId));
    if (update.avatarUrl !== undefined && update.avatarUrl !== user.avatarUrl) {
      await replaceAvatar(transaction, user, update.avatarUrl);
    }
    // A phone that signed out while offline still has its tokens stored on the previous account.
    for (const column of ['pushToken', 'pttToken'] as const) {
      const token = update[column];
      if (token) {
        await clearDeviceToken(transaction, column, token);
      }
    }
    const formerNames = listFormerNames(user, update.displayName);
    const profileChangedAt = changesProfile ? context.clock.now() : user.profileChangedAt;
    return userRepository.updateUser(transaction, userId, {
      ...update,
      formerNames,
      profileChangedAt,
      ...(update.aiConsent !== undefined && {
        aiConsentProviderName: context.aiProviderName ?? null,
        aiConsentChangedAt: context.clock.now(),
      }),
    });
  });

  context.domainEvents.emit('userChanged', userId);
  if (changesProfile) {
    await publishProfileChange(context, updatedUser);
  }
  if (update.pttToken !== undefined) {
    await recountListenedRooms(context, userId);
  }
  return toUser(updatedUser, context.clock.now());
}
