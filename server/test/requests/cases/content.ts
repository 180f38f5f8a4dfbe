import { randomUUID } from 'node:crypto';

import { quizScores } from '../../../src/db/tables/polls.js';
import { updateMembership, upsertMembership } from '../../../src/repositories/memberships.js';
import { updateMessage } from '../../../src/repositories/messages.js';
import type { Emergency } from '../../../src/schemas/emergencies.js';
import { sendMessage } from '../../../src/services/chat/sending.js';
import type { CaseFixture, RequestCase } from '../requestCase.js';

function selectPopularMessage({ popularMessageId }: CaseFixture) {
  return { messageId: popularMessageId };
}

function buildReply({ popularMessageId, otherMember }: CaseFixture) {
  return { clientMessageId: randomUUID(), replyToId: popularMessageId, mentions: [otherMember.id] };
}

async function shareLocation({ server, roomId, actor }: CaseFixture) {
  await updateMembership(server.db, roomId, actor.id, { locationMode: 'exact' });
}

async function addWaitingMember({ server, roomId, otherMember }: CaseFixture) {
  await updateMembership(server.db, roomId, otherMember.id, { status: 'waiting' });
}

async function rankActorLast({ server, roomId, actor }: CaseFixture) {
  await server.db
    .insert(quizScores)
    .values({ roomId, userId: actor.id, score: 0, totalAnsweredMs: 60_000 })
    .onConflictDoNothing();
}

async function createFailedQuestion({ server, roomId, actor }: CaseFixture) {
  const question = { clientMessageId: randomUUID(), body: 'Which gate?' };
  const messageId = (await sendMessage(server.context, actor.id, roomId, question))?.id ?? '';
  await updateMessage(server.db, messageId, { assistantState: 'failed' });
  return { messageId };
}

async function raiseOwnEmergency({ actor, roomId }: CaseFixture) {
  const response = await actor.post(`/rooms/${roomId}/emergencies`);
  return { emergencyId: (response.body as Emergency).id };
}

/** The sender is new, which keeps each emergency under the rate limit. */
async function raiseOtherEmergency(fixture: CaseFixture) {
  const { server, roomId } = fixture;
  const actor = await server.createUser();
  const membership = { roomId, userId: actor.id, joinedAt: server.clock.now() };
  await upsertMembership(server.db, { ...membership, role: 'member', status: 'active' });
  const input = await raiseOwnEmergency({ ...fixture, actor });
  // Keeps the seeded room below its capacity.
  await updateMembership(server.db, roomId, actor.id, { status: 'removed' });
  return input;
}

export const contentCases: RequestCase[] = [
  { name: 'chat.send', variant: 'with a reply', input: { body: '@Alex Yes' }, prepare: buildReply },
  { name: 'listMessages', variant: 'with photos', input: { category: 'photos' } },
  { name: 'listMessages', variant: 'with files', input: { category: 'files' } },
  { name: 'listMessages', variant: 'with links', input: { category: 'links' } },
  { name: 'listMessages', variant: 'with a common word', input: { query: 'gate' } },
  { name: 'listMessages', variant: 'with a rare word', input: { query: 'ticket4999' } },
  { name: 'listMessages', variant: 'with a word of other rooms', input: { query: 'welcome' } },
  { name: 'listReactions', prepare: selectPopularMessage },
  { name: 'listReaders', prepare: selectPopularMessage },
  { name: 'listMembers', variant: 'with a common name', input: { query: 'member' } },
  { name: 'listMembers', variant: 'without a match', input: { query: 'zoe' } },
  { name: 'listRsvps', prepare: ({ popularEventId }) => ({ eventId: popularEventId }) },
  { name: 'listScheduledEvents', variant: 'in the past', input: { period: 'past' } },
  { name: 'getLeaderboard', prepare: rankActorLast },
  {
    name: 'retryAssistantQuestion',
    actorName: 'member',
    needsNewActor: true,
    prepare: createFailedQuestion,
  },
  { name: 'admitAll', prepare: addWaitingMember },
  {
    name: 'createReport',
    variant: 'of a message',
    input: { reason: 'spam' },
    prepare: selectPopularMessage,
  },
  {
    name: 'clearEmergency',
    room: { mode: 'walkie' },
    actorName: 'member',
    needsNewActor: true,
    prepare: raiseOwnEmergency,
  },
  {
    name: 'clearEmergency',
    variant: 'of another sender',
    room: { mode: 'walkie' },
    prepare: raiseOtherEmergency,
  },
  { name: 'getRoomMap', room: { mode: 'walkie' } },
  {
    name: 'loc.update',
    room: { mode: 'walkie' },
    actorName: 'member',
    needsNewActor: true,
    input: { lat: 43.77, lng: 11.25, accuracyM: 10 },
    prepare: shareLocation,
  },
];
