import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import type { Question } from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { makeStyles } from '../../../../theme/theme';
import { formatAge } from '../../../../utils/format';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { QuestionMenu } from './QuestionMenu';
import { UpvoteButton } from './UpvoteButton';

interface Props {
  question: Question;
  nowMs: number;
}

export const QuestionCard = memo(function QuestionCard({ question, nowMs }: Props) {
  const styles = useStyles();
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
          <Text
            variant="label"
            color="onSurfaceVariant"
            numberOfLines={1}
            maxFontSizeMultiplier={1.4}
            style={styles.author}
          >
            {isOwnQuestion ? 'You' : question.author.displayName}
          </Text>
          <Text
            variant="caption"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={1.4}
            style={styles.age}
          >
            {formatAge(nowMs - Date.parse(question.createdAt))}
          </Text>
          <QuestionMenu question={question} />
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
