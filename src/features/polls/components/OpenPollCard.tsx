import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Poll } from '../../../api/generated';
import { listItems } from '../../../api/pagination';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { makeStyles } from '../../../theme/theme';
import { useCurrentUser } from '../../account/useCurrentUser';
import { compareNewestFirst } from '../../engage/lib/pages';
import { useRoom } from '../../rooms/RoomContext';
import { isAwaitingVote } from '../lib/pollRules';
import { usePollsInfiniteQuery } from '../pollsApi';
import { PollContent } from './PollContent';
import { PollCountdown } from './PollCountdown';

const PROMPTS = {
  poll: { icon: ChartColumn, color: 'primary', title: 'Poll is open', action: 'Vote' },
  quiz: { icon: Trophy, color: 'warning', title: 'Quiz is open', action: 'Answer' },
} as const;

function PollPrompt({ poll, style, onPress }: { poll: Poll } & TouchableProps) {
  const styles = useStyles();
  const userId = useCurrentUser().id;
  const { icon, color, title, action } = poll.isQuiz ? PROMPTS.quiz : PROMPTS.poll;

  return (
    <Touchable onPress={onPress} style={[styles.card, style]}>
      <Icon icon={icon} size={22} color={color} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        {poll.closesAt ? (
          <PollCountdown closesAt={poll.closesAt} />
        ) : (
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {poll.question}
          </Text>
        )}
      </View>
      <View style={styles.action}>
        <Text variant="label" color="primary">
          {isAwaitingVote(poll, userId) ? action : 'View'}
        </Text>
      </View>
    </Touchable>
  );
}

/**
 * The newest open poll, an unanswered one first, for a room's main tab. Renders nothing when none
 * is open. Its sheet stays after the poll closes, to show a quiz's answer.
 */
export function OpenPollCard({ style }: { style?: StyleProp<ViewStyle> }) {
  const userId = useCurrentUser().id;
  const { currentData } = usePollsInfiniteQuery(useRoom().id);
  const [selectedPollId, setSelectedPollId] = useState<string>();
  const polls = listItems(currentData);
  const openPolls = polls.filter(poll => !poll.isClosed).sort(compareNewestFirst);
  const promptedPoll = openPolls.find(poll => isAwaitingVote(poll, userId)) ?? openPolls[0];
  const selectedPoll = polls.find(poll => poll.id === selectedPollId);

  return (
    <>
      {promptedPoll && (
        <PollPrompt
          poll={promptedPoll}
          style={style}
          onPress={() => setSelectedPollId(promptedPoll.id)}
        />
      )}
      <Sheet isOpen={selectedPoll !== undefined} onClose={() => setSelectedPollId(undefined)}>
        {selectedPoll && <PollContent poll={selectedPoll} />}
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface, spacing }) => ({
  card: {
    ...raisedSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  action: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
