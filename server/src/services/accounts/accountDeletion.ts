import type { ServerContext } from '../../context.js';
import type { Database } from '../../db/client.js';
import { hashSha256 } from '../../lib/hash.js';
import * as accountRepository from '../../repositories/accounts.js';
import { insertDeletedRecipient } from '../../repositories/roomKeys.js';
import { lockRoomsOfUser } from '../../repositories/rooms.js';
import { insertSuspendedEmail } from '../../repositories/suspendedEmails.js';
import { lockUser } from '../../repositories/users.js';
import type { Credentials } from '../../schemas/auth.js';
import type { AccountDeletionOptions } from '../../schemas/users.js';
import { removeMentions } from '../chat/mentionRemoval.js';
import { removeMessageAuthor } from '../chat/removal.js';
import { publishPollChange } from '../engagement/pollResults.js';
import { erasePoll } from '../engagement/polls.js';
import { publishQuestionChange } from '../engagement/questions.js';
import { publishScheduleChange, storeEventCancellation } from '../engagement/scheduledEvents.js';
import { deleteFiles } from '../files/files.js';
import { publishRevocation, revokeInvitesAndMeetPins } from '../moderation/memberRemoval.js';
import { endMembership, publishMembershipChange } from '../rooms/members.js';
import { publishReleasedRooms, releaseOwnedRooms } from '../rooms/ownership.js';
import { removeReplayTurns } from '../rooms/replayRetention.js';
import { publishSessionEnd } from './sessions.js';
import { consumeCode } from './signInCodes.js';
import { requireUser } from './users.js';

async function endMemberships(transaction: Database, userId: string) {
  const memberships = [];
  const revocations = [];
  for (const membership of await accountRepository.listMemberships(transaction, userId)) {
    revocations.push(await revokeInvitesAndMeetPins(transaction, membership));
    memberships.push(await endMembership(transaction, membership, 'removed'));
  }
  return { memberships, revocations };
}

async function removePollsAndEvents(transaction: Database, userId: string, now: Date) {
  const polls = await accountRepository.listPollKeys(transaction, userId);
  for (const poll of polls) {
    await erasePoll(transaction, poll);
  }
  const events = await accountRepository.listEventKeys(transaction, userId);
  for (const event of events) {
    await storeEventCancellation(transaction, event, null, now);
  }
  return { polls, events };
}

export async function deleteAccount(
  context: ServerContext,
  userId: string,
  { deleteMessages }: AccountDeletionOptions,
): Promise<void> {
  const { clock, db, hub } = context;

  const changes = await db.transaction(async transaction => {
    const user = requireUser(await lockUser(transaction, userId));
    await lockRoomsOfUser(transaction, userId);
    const releasedRooms = await releaseOwnedRooms(transaction, userId, clock.now());
    const authorEvents = await removeMessageAuthor(transaction, userId, {
      shouldDeleteMessages: deleteMessages,
      now: clock.now(),
    });
    const mentionEvents = await removeMentions(transaction, user);
    const { memberships, revocations } = await endMemberships(transaction, userId);
    const questions = await accountRepository.listQuestionKeys(transaction, userId);
    const { polls, events } = deleteMessages
      ? await removePollsAndEvents(transaction, userId, clock.now())
      : { polls: [], events: [] };
    await deleteFiles(
      transaction,
      await accountRepository.listPersonalFileIds(transaction, userId),
    );
    await removeReplayTurns(transaction, { speakerId: userId });
    await insertDeletedRecipient(transaction, userId);
    if (user.suspendedAt) {
      await insertSuspendedEmail(transaction, hashSha256(user.email), clock.now());
    }
    await accountRepository.deleteUser(transaction, userId, hashSha256(user.email));
    const chatEvents = [...authorEvents, ...mentionEvents];
    return { releasedRooms, chatEvents, memberships, revocations, questions, polls, events };
  });

  publishSessionEnd(context, userId, 'account_deleted');
  changes.memberships.forEach(membership => publishMembershipChange(context, membership));
  publishReleasedRooms(context, changes.releasedRooms);
  changes.chatEvents.forEach(event => hub.sendToRoom(event.roomId, event));
  changes.revocations.forEach(revocation => publishRevocation(context, revocation));
  changes.questions.forEach(question => publishQuestionChange(context, question));
  changes.polls.forEach(({ roomId, pollId }) => publishPollChange(context, roomId, pollId));
  changes.events.forEach(({ roomId }) => publishScheduleChange(context, roomId));
}

/** For the web page, which has no session. Returns false if the email has no account. */
export async function deleteAccountWithCode(
  context: ServerContext,
  credentials: Credentials,
  options: AccountDeletionOptions,
): Promise<boolean> {
  await consumeCode(context, credentials);
  const userId = await accountRepository.findUserIdByEmail(context.db, credentials.email);
  if (userId) {
    await deleteAccount(context, userId, options);
  }
  return userId !== undefined;
}
