import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import { View } from 'react-native';

import { listItems } from '../../../../api/pagination';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { EmptyState } from '../../../../components/EmptyState';
import { PagedList } from '../../../../components/PagedList';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Skeleton } from '../../../../components/Skeleton';
import { radius } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { useRoom } from '../../../base/rooms/RoomContext';
import { compareNewestFirst } from '../../lib/pages';
import { usePollsInfiniteQuery } from '../pollsApi';
import { Leaderboard } from './Leaderboard';
import { PollCard } from './PollCard';

const LEADERBOARD_ROW = { id: 'leaderboard' } as const;

function PollSkeleton() {
  return (
    <Card accessible role="progressbar" aria-label="Loading">
      <Skeleton width={64} height={24} borderRadius={radius.pill} />
      <Skeleton width="80%" height={22} />
      <Skeleton height={44} borderRadius={radius.lg} />
      <Skeleton height={44} borderRadius={radius.lg} />
      <Skeleton height={44} borderRadius={radius.lg} />
    </Card>
  );
}

/** `onCreate` is absent for a member who may not create polls. */
export function PollList({ onCreate }: { onCreate?: () => void }) {
  const styles = useStyles();
  const query = usePollsInfiniteQuery(useRoom().id);
  const polls = listItems(query.currentData).sort(compareNewestFirst);
  // The newest poll stays on top after it closes, so a quiz reveals its answer where it was asked.
  const currentPolls = polls.filter((poll, index) => index === 0 || !poll.isClosed);
  const earlierPolls = polls.filter(poll => !currentPolls.includes(poll));

  return (
    <PagedList
      query={query}
      items={polls.length > 0 ? [...currentPolls, LEADERBOARD_ROW, ...earlierPolls] : []}
      renderItem={row =>
        'question' in row ? (
          <PollCard poll={row} />
        ) : (
          <View style={styles.leaderboard}>
            <Leaderboard />
            {earlierPolls.length > 0 && <SectionHeader title="Earlier" />}
          </View>
        )
      }
      skeleton={<PollSkeleton />}
      emptyState={
        <EmptyState
          icon={ChartColumn}
          title="No polls yet"
          message={
            onCreate
              ? 'Ask the room and watch the answers come in, or run a quiz.'
              : 'Polls and quizzes from the hosts will show up here.'
          }
        >
          {onCreate && <Button label="Create a poll or quiz" onPress={onCreate} />}
        </EmptyState>
      }
    />
  );
}

const useStyles = makeStyles(({ spacing }) => ({ leaderboard: { gap: spacing.md } }));
