import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, useState } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Poll } from '../../../../api/generated';
import { listItems } from '../../../../api/pagination';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import type { TouchableProps } from '../../../../components/Touchable';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { PROMPT_TEXT_PROPS, PromptCard } from '../../components/PromptCard';
import { compareNewestFirst } from '../../lib/pages';
import { isAwaitingVote } from '../lib/pollRules';
import { usePollsInfiniteQuery } from '../pollsApi';
import { PollContent } from './PollContent';
import { PollCountdown } from './PollCountdown';

const PROMPTS = {
  poll: { icon: ChartColumn, iconColor: 'primary', title: 'Poll is open', actionLabel: 'Vote' },
  quiz: { icon: Trophy, iconColor: 'warning', title: 'Quiz is open', actionLabel: 'Answer' },
} as const;

function PollPrompt({ poll, style, onPress }: { poll: Poll } & TouchableProps) {
  const userId = useCurrentUser().id;
  const prompt = poll.isQuiz ? PROMPTS.quiz : PROMPTS.poll;

  return (
    <PromptCard
      {...prompt}
      actionLabel={isAwaitingVote(poll, userId) ? prompt.actionLabel : 'View'}
      style={style}
      onPress={onPress}
    >
      {poll.closesAt ? (
        <PollCountdown closesAt={poll.closesAt} {...PROMPT_TEXT_PROPS} />
      ) : (
        <Text variant="caption" color="onSurfaceVariant" {...PROMPT_TEXT_PROPS}>
          {poll.question}
        </Text>
      )}
    </PromptCard>
  );
}

interface Props {
  /** For a layout without spare height. The card replaces it only until the user has voted. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/**
 * The newest open poll, an unanswered one first, for a room's main tab. Renders nothing when none
 * is open. Its sheet stays after the poll closes, to show a quiz's answer.
 */
export function OpenPollCard({ fallback, style }: Props) {
  const userId = useCurrentUser().id;
  const { currentData } = usePollsInfiniteQuery(useRoom().id);
  const [selectedPollId, setSelectedPollId] = useState<string>();
  const polls = listItems(currentData);
  const openPolls = polls.filter(poll => !poll.isClosed).sort(compareNewestFirst);
  const unansweredPoll = openPolls.find(poll => isAwaitingVote(poll, userId));
  const promptedPoll = fallback ? unansweredPoll : (unansweredPoll ?? openPolls[0]);
  const selectedPoll = polls.find(poll => poll.id === selectedPollId);

  return (
    <>
      {promptedPoll ? (
        <PollPrompt
          poll={promptedPoll}
          style={style}
          onPress={() => setSelectedPollId(promptedPoll.id)}
        />
      ) : (
        fallback
      )}
      <Sheet isOpen={selectedPoll !== undefined} onClose={() => setSelectedPollId(undefined)}>
        {selectedPoll && <PollContent poll={selectedPoll} />}
      </Sheet>
    </>
  );
}
