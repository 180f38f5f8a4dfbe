import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';
import { useState } from 'react';

import type { QuestionSort } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { useServerTime } from '../../../base/connection/useServerTime';
import { usePersonMenu } from '../../../members/usePersonMenu';
import { FilterChips } from '../../components/FilterChips';
import { SORT_OPTIONS } from '../lib/sortQuestions';
import { useQuestions } from '../useQuestions';
import { QuestionCard } from './QuestionCard';

export function QuestionList({ onCreate }: { onCreate?: () => void }) {
  const [sort, setSort] = useState<QuestionSort>('votes');
  const { query, questions } = useQuestions(sort);
  const nowMs = useServerTime(30_000);
  const { openPersonMenu, personMenu } = usePersonMenu();
  const isEmpty = query.currentData !== undefined && questions.length === 0;

  return (
    <>
      <PagedList
        query={query}
        items={questions}
        renderItem={question => (
          <QuestionCard question={question} nowMs={nowMs} onSelectAuthor={openPersonMenu} />
        )}
        header={
          isEmpty ? undefined : (
            <FilterChips
              label="Sort questions"
              options={SORT_OPTIONS}
              value={sort}
              onChange={setSort}
            />
          )
        }
        emptyState={
          <EmptyState
            icon={MessageCircleQuestion}
            title="No questions yet"
            message="Ask without interrupting. The most upvoted questions rise to the top."
          >
            {onCreate && <Button label="Ask the first question" onPress={onCreate} />}
          </EmptyState>
        }
      />
      {personMenu}
    </>
  );
}
