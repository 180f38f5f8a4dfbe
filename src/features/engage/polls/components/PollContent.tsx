import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactNode, startTransition, useOptimistic, useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../../api/errorMessages';
import type { Poll } from '../../../../api/generated';
import { useAppDispatch } from '../../../../app/redux';
import { Badge } from '../../../../components/Badge';
import { InlineError } from '../../../../components/InlineError';
import { Text } from '../../../../components/Text';
import { makeStyles } from '../../../../theme/theme';
import { formatCount } from '../../../../utils/format';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { describeQuizResult } from '../lib/pollLabels';
import { isQuizCreator } from '../lib/pollRules';
import { submitVote } from '../pollsApi';
import { PollCountdown } from './PollCountdown';
import { PollOption } from './PollOption';
import { RevealAnswerButton } from './RevealAnswerButton';

function describeQuizState(quiz: Poll): string {
  const { isClosed, ownOptionIndex } = quiz;
  if (ownOptionIndex === null) {
    return isClosed ? 'You didn’t answer this one.' : 'Your first answer is final.';
  }
  if (!isClosed) {
    return 'Your answer is locked in.';
  }
  return describeQuizResult(quiz, ownOptionIndex);
}

export function PollContent({ poll, menu }: { poll: Poll; menu?: ReactNode }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [selectedIndex, setSelectedIndex] = useOptimistic(poll.ownOptionIndex);
  const [errorMessage, setErrorMessage] = useState<string>();
  const isOwnQuiz = isQuizCreator(poll, useCurrentUser().id);
  const canVote = !poll.isClosed && !isOwnQuiz && (!poll.isQuiz || selectedIndex === null);
  const percentages = poll.tallies?.map(tally =>
    Math.round((100 * tally) / Math.max(poll.voteCount, 1)),
  );

  function selectOption(optionIndex: number) {
    setErrorMessage(undefined);
    startTransition(async () => {
      setSelectedIndex(optionIndex);
      await dispatch(submitVote(poll, optionIndex)).catch((error: unknown) =>
        setErrorMessage(getErrorMessage(error)),
      );
    });
  }

  return (
    <>
      <View style={styles.header}>
        <View style={styles.badges}>
          {poll.isClosed ? (
            <Badge label="Closed" tone="neutral" />
          ) : (
            <Badge label="Open" tone="receive" hasDot />
          )}
          {poll.isQuiz && <Badge label="Quiz" tone="warning" icon={Trophy} />}
        </View>
        <Text variant="caption" color="onSurfaceVariant" isTabular maxFontSizeMultiplier={1.4}>
          {formatCount(poll.voteCount, poll.isQuiz ? 'answer' : 'vote')}
        </Text>
        {menu}
      </View>
      <Text role="heading" variant="title" style={styles.question}>
        {poll.question}
      </Text>
      <View role="radiogroup" aria-label={poll.question} style={styles.options}>
        {poll.options.map((option, index) => (
          <PollOption
            key={option}
            label={option}
            percentage={percentages?.[index]}
            isSelected={index === selectedIndex}
            isCorrect={poll.correctIndex === undefined ? undefined : index === poll.correctIndex}
            onPress={canVote ? () => selectOption(index) : undefined}
          />
        ))}
      </View>
      <InlineError message={errorMessage} />
      <PollFooter poll={poll} isOwnQuiz={isOwnQuiz} />
      {isOwnQuiz && !poll.isClosed && <RevealAnswerButton quiz={poll} />}
    </>
  );
}

function PollFooter({ poll, isOwnQuiz }: { poll: Poll; isOwnQuiz: boolean }) {
  const styles = useStyles();
  const closesAt = poll.isClosed ? null : poll.closesAt;
  if (!poll.isQuiz && !closesAt) {
    return null;
  }
  return (
    <View style={styles.footer}>
      {poll.isQuiz && (
        <Text variant="caption" color="onSurfaceVariant" aria-live="polite">
          {isOwnQuiz ? 'It’s your quiz, so you sit this one out.' : describeQuizState(poll)}
        </Text>
      )}
      {closesAt && <PollCountdown closesAt={closesAt} />}
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badges: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  question: { fontSize: 18, lineHeight: 24 },
  options: { gap: spacing.sm },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
}));
