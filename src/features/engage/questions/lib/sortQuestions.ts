import type { Question, QuestionSort } from '../../../../api/generated';
import { compareNewestFirst } from '../../lib/pages';

export const SORT_OPTIONS: { value: QuestionSort; label: string }[] = [
  { value: 'votes', label: 'Most votes' },
  { value: 'newest', label: 'Newest' },
];

function compareByVotes(first: Question, second: Question): number {
  return (
    Number(first.answered) - Number(second.answered) ||
    second.upvoteCount - first.upvoteCount ||
    -compareNewestFirst(first, second)
  );
}

/** Restores the server's order after live updates. */
export function sortQuestions(questions: Question[], sort: QuestionSort): Question[] {
  return [...questions].sort(sort === 'votes' ? compareByVotes : compareNewestFirst);
}
