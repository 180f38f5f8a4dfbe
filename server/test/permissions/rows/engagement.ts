import { addDays } from 'date-fns/addDays';

import {
  ALL_ROLES,
  MODERATORS,
  type PermissionRow,
  type RoomFixture,
  STAGE_ROLES,
} from '../permissionRow.js';

const POLL = { question: 'Which gate?', options: ['A', 'B'] };
const QUESTION = { text: 'When do doors open?' };
const EVENT = {
  title: 'Soundcheck',
  startsAt: addDays(Date.now(), 1),
  endsAt: addDays(Date.now(), 2),
};
const IN_PODIUM = {
  variant: 'in a podium',
  room: { mode: 'podium' },
  allowed: STAGE_ROLES,
} as const;

/** Returns a `prepare` function in which another member posts `body` to `collection`. */
function definePreparation(collection: string, body: object, idName: string) {
  return async ({ otherMember, roomId }: RoomFixture) => {
    const response = await otherMember.post(`/rooms/${roomId}/${collection}`, body).expect(201);
    return { [idName]: (response.body as { id: string }).id };
  };
}

const createPoll = definePreparation('polls', POLL, 'pollId');
const createQuestion = definePreparation('questions', QUESTION, 'questionId');
const createEvent = definePreparation('events', EVENT, 'eventId');

export const rows: PermissionRow[] = [
  { name: 'listPolls', allowed: ALL_ROLES },
  { name: 'createPoll', allowed: ALL_ROLES, input: POLL },
  { name: 'createPoll', ...IN_PODIUM, input: POLL },
  { name: 'poll.vote', allowed: ALL_ROLES, input: { optionIndex: 0 }, prepare: createPoll },
  { name: 'closePoll', allowed: MODERATORS, prepare: createPoll },
  { name: 'deletePoll', allowed: MODERATORS, prepare: createPoll },
  { name: 'getLeaderboard', allowed: ALL_ROLES },
  { name: 'resetLeaderboard', allowed: MODERATORS },

  { name: 'listQuestions', allowed: ALL_ROLES },
  { name: 'askQuestion', allowed: ALL_ROLES, input: QUESTION },
  { name: 'qa.upvote', allowed: ALL_ROLES, prepare: createQuestion },
  {
    name: 'updateQuestion',
    allowed: MODERATORS,
    input: { answered: true },
    prepare: createQuestion,
  },
  { name: 'deleteQuestion', allowed: MODERATORS, prepare: createQuestion },

  { name: 'listScheduledEvents', allowed: ALL_ROLES },
  { name: 'createScheduledEvent', allowed: ALL_ROLES, input: EVENT },
  { name: 'createScheduledEvent', ...IN_PODIUM, input: EVENT },
  { name: 'updateScheduledEvent', allowed: MODERATORS, input: EVENT, prepare: createEvent },
  { name: 'cancelScheduledEvent', allowed: MODERATORS, prepare: createEvent },
  { name: 'setRsvp', allowed: ALL_ROLES, input: { answer: 'yes' }, prepare: createEvent },
  { name: 'listRsvps', allowed: ALL_ROLES, prepare: createEvent },
];
