import Check from 'lucide-react-native/icons/check';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { View } from 'react-native';

import {
  type Question,
  useDeleteQuestionMutation,
  useUpdateQuestionMutation,
} from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatAge } from '../../../utils/format';
import { useCurrentUser } from '../../account/useCurrentUser';
import { CardMenu } from '../../engage/components/CardMenu';
import { useCanManage } from '../../engage/useCanManage';
import { useRoom } from '../../rooms/RoomContext';
import { useToast } from '../../toast/useToast';
import { UpvoteButton } from './UpvoteButton';

function QuestionMenu({ question }: { question: Question }) {
  const { permissions } = useRoom();
  const { showError } = useToast();
  const [updateQuestion] = useUpdateQuestionMutation();
  const [deleteQuestion] = useDeleteQuestionMutation();
  const params = { roomId: question.roomId, questionId: question.id };
  const questionUpdate = { answered: !question.answered };

  return (
    <CardMenu
      name={question.text}
      items={[
        permissions.includes('moderate') && {
          title: question.answered ? 'Mark as unanswered' : 'Mark as answered',
          icon: question.answered ? Undo : Check,
          onPress: () =>
            void updateQuestion({ ...params, questionUpdate })
              .unwrap()
              .catch(showError),
        },
      ]}
      deletion={{
        label: 'Delete question',
        consequence: 'will be removed for everyone.',
        onConfirm: () => void deleteQuestion(params).unwrap().catch(showError),
      }}
    />
  );
}

interface Props {
  question: Question;
  nowMs: number;
}

export const QuestionCard = memo(function QuestionCard({ question, nowMs }: Props) {
  const styles = useStyles();
  const canManage = useCanManage(question.authorId);
  const isOwnQuestion = question.authorId === useCurrentUser().id;

  return (
    <Card style={styles.card}>
      <UpvoteButton question={question} />
      <View style={styles.content}>
        <Text variant="bodyStrong" color={question.answered ? 'onSurfaceVariant' : 'onSurface'}>
          {question.text}
        </Text>
        <View style={styles.byline}>
          <Avatar profile={question.author} size={22} />
          <Text variant="label" color="onSurfaceVariant" numberOfLines={1} style={styles.author}>
            {isOwnQuestion ? 'You' : question.author.displayName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" style={styles.age}>
            {formatAge(nowMs - Date.parse(question.createdAt))}
          </Text>
          {canManage && <QuestionMenu question={question} />}
        </View>
        {question.answered && (
          <View style={styles.status}>
            <Badge label="Answered" tone="receive" icon={Check} />
          </View>
        )}
      </View>
    </Card>
  );
});

const useStyles = makeStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  content: { flex: 1, gap: spacing.sm },
  byline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  author: { flexShrink: 1 },
  age: { flexGrow: 1, flexShrink: 0 },
  status: { alignItems: 'flex-start' },
}));
