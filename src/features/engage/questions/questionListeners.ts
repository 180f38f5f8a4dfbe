import { listenToEvent } from '../../../app/listenToEvent';
import type { StartListening } from '../../../app/redux';
import { mergeItems } from '../lib/pages';
import { updateCachedQuestions } from './questionsApi';

const NOT_UPVOTED = { upvoted: false };

export function addQuestionListeners(startListening: StartListening): void {
  listenToEvent(
    startListening,
    'qa.updated',
    async ({ roomId, questions, deletedIds }, { dispatch }) => {
      await dispatch(
        updateCachedQuestions(roomId, data => mergeItems(data, questions, deletedIds, NOT_UPVOTED)),
      );
    },
  );
}
