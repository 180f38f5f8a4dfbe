import type { Poll } from '../../../../api/generated';

/** The creator of a quiz knows its answer, and so cannot take part. */
export function isQuizCreator(poll: Poll, userId: string): boolean {
  return poll.isQuiz && poll.creatorId === userId;
}

export function isAwaitingVote(poll: Poll, userId: string): boolean {
  return poll.ownOptionIndex === null && !isQuizCreator(poll, userId);
}
