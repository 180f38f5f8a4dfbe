import MessageCircleQuestion from 'lucide-react-native/icons/message-circle-question-mark';

import { Text } from '../../../../components/Text';
import { useMainNavigation } from '../../../../navigation/types';
import { formatCount } from '../../../../utils/format';
import { useRoom } from '../../../base/rooms/RoomContext';
import { PROMPT_TEXT_PROPS, PromptCard } from '../../components/PromptCard';
import { useQuestions } from '../useQuestions';

/** The most upvoted unanswered question, for the people on stage. Renders nothing without one. */
export function TopQuestionCard() {
  const navigation = useMainNavigation();
  const { id: roomId } = useRoom();
  const { query, questions } = useQuestions('votes');
  const unansweredQuestions = questions.filter(question => !question.answered);
  const [topQuestion] = unansweredQuestions;
  const isCountPartial = query.hasNextPage && unansweredQuestions.length === questions.length;

  if (!topQuestion) {
    return null;
  }
  return (
    <PromptCard
      icon={MessageCircleQuestion}
      iconColor="primary"
      title={
        isCountPartial
          ? `${unansweredQuestions.length}+ questions`
          : formatCount(unansweredQuestions.length, 'question')
      }
      actionLabel="View"
      onPress={() =>
        navigation.navigate('Room', { roomId, screen: 'Engage', params: { section: 'questions' } })
      }
    >
      <Text variant="caption" color="onSurfaceVariant" {...PROMPT_TEXT_PROPS}>
        {topQuestion.text}
      </Text>
    </PromptCard>
  );
}
