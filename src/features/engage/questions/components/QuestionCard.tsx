import Check from 'lucide-react-native/icons/check';
import { memo } from 'react';
import { View } from 'react-native';

import type { Profile, Question } from '../../../../api/generated';
import { Avatar } from '../../../../components/Avatar';
import { Badge } from '../../../../components/Badge';
import { Card } from '../../../../components/Card';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import { formatAge } from '../../../../utils/format';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { QuestionMenu } from './QuestionMenu';
import { UpvoteButton } from './UpvoteButton';

const AVATAR_SIZE = 22;

interface Props {
  question: Question;
  nowMs: number;
  onSelectAuthor: (author: Profile) => void;
}

export const QuestionCard = memo(function QuestionCard({ question, nowMs, onSelectAuthor }: Props) {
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
          <Touchable
            aria-label={isOwnQuestion ? 'You' : `Contact ${question.author.displayName}`}
            hitSlop={(MIN_TOUCH_SIZE - AVATAR_SIZE) / 2}
            isReadOnly={isOwnQuestion}
            onPress={() => onSelectAuthor(question.author)}
            style={[styles.byline, styles.author]}
          >
            <Avatar profile={question.author} size={AVATAR_SIZE} />
            <Text
              variant="label"
              color="onSurfaceVariant"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.author}
            >
              {isOwnQuestion ? 'You' : question.author.displayName}
            </Text>
          </Touchable>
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
