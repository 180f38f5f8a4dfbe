import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { startTransition, useOptimistic } from 'react';

import type { Question } from '../../../../api/generated';
import { useAppDispatch } from '../../../../app/redux';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { makeStyles } from '../../../../theme/theme';
import { formatCount } from '../../../../utils/format';
import { useToast } from '../../../base/toast/useToast';
import { setUpvote } from '../questionsApi';

export function UpvoteButton({ question }: { question: Question }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const [isUpvoted, setIsUpvoted] = useOptimistic(question.upvoted);
  const color = isUpvoted ? 'onPrimary' : 'onSurface';

  function toggleUpvote() {
    startTransition(async () => {
      setIsUpvoted(!isUpvoted);
      await dispatch(setUpvote(question, !isUpvoted)).catch(showError);
    });
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isUpvoted}
      aria-label={`Upvote ${question.text}, ${formatCount(question.upvoteCount, 'vote')}`}
      onPress={toggleUpvote}
      style={[styles.button, isUpvoted && styles.upvotedButton]}
    >
      <Icon icon={ChevronUp} color={color} />
      <Text variant="label" color={color} isTabular>
        {question.upvoteCount}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  button: {
    alignItems: 'center',
    minWidth: 46,
    padding: 6,
    paddingBottom: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceVariant,
  },
  upvotedButton: { backgroundColor: colors.primary },
}));
