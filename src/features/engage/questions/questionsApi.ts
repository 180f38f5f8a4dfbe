import { api, type Question, type QuestionPage, type QuestionSort } from '../../../api/generated';
import { CURSOR_PAGINATION } from '../../../api/pagination';
import type { AppThunk } from '../../../app/redux';
import { updateItem } from '../lib/pages';
import { SORT_OPTIONS } from './lib/sortQuestions';

const questionsApi = api.injectEndpoints({
  endpoints: build => ({
    questions: build.infiniteQuery<
      QuestionPage,
      { roomId: string; sort: QuestionSort },
      string | null
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: { roomId, sort }, pageParam: cursor }) => ({
        url: `/rooms/${roomId}/questions`,
        params: { sort, cursor },
      }),
      providesTags: ['Questions'],
    }),
  }),
});

export const { useQuestionsInfiniteQuery } = questionsApi;

/** Waits for a running request first, because its older response would undo `update`. */
export function updateCachedQuestions(
  roomId: string,
  update: (data: { pages: QuestionPage[] }) => void,
): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.all(
      SORT_OPTIONS.map(async ({ value: sort }) => {
        const queryArg = { roomId, sort };
        await dispatch(questionsApi.util.getRunningQueryThunk('questions', queryArg));
        dispatch(
          questionsApi.util.updateQueryData('questions', queryArg, data => void update(data)),
        );
      }),
    );
}

export function setUpvote({ id, roomId }: Question, upvoted: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { realtime }) => {
    await realtime.request({ type: 'qa.upvote', roomId, questionId: id, upvoted });
    await dispatch(
      updateCachedQuestions(roomId, data => {
        updateItem(data, id, { upvoted });
        for (const page of data.pages) {
          const otherIds = page.upvotedIds.filter(upvotedId => upvotedId !== id);
          page.upvotedIds = upvoted ? [...otherIds, id] : otherIds;
        }
      }),
    );
  };
}
