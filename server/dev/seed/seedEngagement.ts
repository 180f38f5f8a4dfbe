import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { subSeconds } from 'date-fns/subSeconds';

import type { ServerContext } from '../../src/context.js';
import { castVote, closePoll, createPoll } from '../../src/services/engagement/polls.js';
import { askQuestion, setAnswered, setUpvote } from '../../src/services/engagement/questions.js';
import { createScheduledEvent, setRsvp } from '../../src/services/engagement/scheduledEvents.js';

interface SeededRoom {
  roomId: string;
  hostId: string;
  /** The members other than the host. */
  memberIds: string[];
}

const QUESTIONS = [
  { text: 'Where do we pick up spare radio batteries?', answered: false },
  { text: 'Is the north gate staying open after the headliner?', answered: false },
  { text: 'Can volunteers use the crew canteen?', answered: true },
];

const EVENTS = [
  { title: 'Soundcheck', startsInHours: 3, durationHours: 1 },
  { title: 'Load-out and crew dinner', startsInHours: 52, durationHours: 3 },
];

/** Returns a context whose clock is `ageSec` behind, to give content an age and an answer time. */
function rewindClock(context: ServerContext, ageSec: number): ServerContext {
  const now = () => subSeconds(context.clock.now(), ageSec);
  return { ...context, clock: { ...context.clock, now } };
}

async function seedPolls(context: ServerContext, { roomId, hostId, memberIds }: SeededRoom) {
  const quiz = await createPoll(rewindClock(context, 600), hostId, roomId, {
    question: 'Which gate is the emergency exit?',
    options: ['Gate A', 'Gate C', 'Gate D'],
    isQuiz: true,
    correctIndex: 1,
  });
  const poll = await createPoll(context, hostId, roomId, {
    question: 'When should we break for dinner?',
    options: ['Before soundcheck', 'After soundcheck', 'In two shifts'],
    isQuiz: false,
  });
  for (const [index, userId] of memberIds.entries()) {
    const optionIndex = index === 0 ? 0 : 1;
    const answerContext = rewindClock(context, 595 - index * 4);
    await castVote(answerContext, userId, { roomId, pollId: quiz.id, optionIndex });
    await castVote(context, userId, { roomId, pollId: poll.id, optionIndex });
  }
  await castVote(context, hostId, { roomId, pollId: poll.id, optionIndex: 1 });
  await closePoll(context, hostId, { roomId, pollId: quiz.id });
}

async function seedQuestions(context: ServerContext, { roomId, hostId, memberIds }: SeededRoom) {
  for (const [index, { text, answered }] of QUESTIONS.entries()) {
    const askContext = rewindClock(context, 420 * (index + 1));
    const question = await askQuestion(askContext, memberIds[index] ?? hostId, roomId, text);
    const params = { roomId, questionId: question.id };
    for (const userId of [hostId, ...memberIds].slice(index)) {
      await setUpvote(context, userId, params, true);
    }
    await setAnswered(context, hostId, params, answered);
  }
}

async function seedEvents(context: ServerContext, { roomId, hostId, memberIds }: SeededRoom) {
  for (const { title, startsInHours, durationHours } of EVENTS) {
    const startsAt = addHours(startOfHour(context.clock.now()), startsInHours);
    const event = await createScheduledEvent(context, hostId, roomId, {
      title,
      startsAt: startsAt.toISOString(),
      endsAt: addHours(startsAt, durationHours).toISOString(),
    });
    for (const [index, userId] of memberIds.entries()) {
      await setRsvp(context, userId, { roomId, eventId: event.id }, index === 0 ? 'maybe' : 'yes');
    }
  }
}

/** Adds a closed quiz, an open poll, questions and upcoming events to a new room. */
export async function seedEngagement(context: ServerContext, room: SeededRoom): Promise<void> {
  await seedPolls(context, room);
  await seedQuestions(context, room);
  await seedEvents(context, room);
}
