import type { QuestionSort } from '../../../api/generated';
import { listItems } from '../../../api/pagination';
import { useAppSelector } from '../../../app/redux';
import { selectBlockedUserIds } from '../../base/blocks/blocksSlice';
import { useRoom } from '../../base/rooms/RoomContext';
import { sortQuestions } from './lib/sortQuestions';
import { useQuestionsInfiniteQuery } from './questionsApi';

/** The room's loaded questions in order, without those of blocked people. */
export function useQuestions(sort: QuestionSort) {
  const query = useQuestionsInfiniteQuery(
    { roomId: useRoom().id, sort },
    { refetchOnMountOrArgChange: true },
  );
  const blockedUserIds = useAppSelector(selectBlockedUserIds);
  const questions = sortQuestions(listItems(query.currentData), sort).filter(
    question => !blockedUserIds.has(question.authorId),
  );
  return { query, questions };
}
