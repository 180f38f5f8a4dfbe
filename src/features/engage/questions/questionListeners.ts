import { listenToEvent } from '../../../app/listenToEvent';
import type { StartListening } from '../../../app/redux';
import { trackItemVersions } from '../../base/connection/itemVersions';
import { mergeItems } from '../lib/pages';
import { updateCachedQuestions } from './questionsApi';

export function addQuestionListeners(startListening: StartListening): void {
  const acceptVersion = trackItemVersions(startListening);
  listenToEvent(startListening, 'qa.updated', async (event, { dispatch }) => {
    const { roomId, version } = event;
    const questions = event.questions.filter(({ id }) => acceptVersion(id, version));
    const deletedIds = event.deletedIds.filter(id => acceptVersion(id, version));
    await dispatch(
      updateCachedQuestions(roomId, data =>
        mergeItems(data, questions, deletedIds, id => ({
          upvoted: data.pages.some(page => page.upvotedIds.includes(id)),
        })),
      ),
    );
  });
}
