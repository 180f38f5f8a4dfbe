import { getErrorMessage } from '../../../../api/errorMessages';
import { type Poll, useClosePollMutation } from '../../../../api/generated';
import { Button } from '../../../../components/Button';
import { InlineError } from '../../../../components/InlineError';

export function RevealAnswerButton({ quiz }: { quiz: Poll }) {
  const [closePoll, { error, isLoading }] = useClosePollMutation();
  return (
    <>
      <InlineError message={error && getErrorMessage(error)} />
      <Button
        label="Close and reveal the answer"
        variant="tonal"
        size="compact"
        isLoading={isLoading}
        onPress={() => closePoll({ roomId: quiz.roomId, pollId: quiz.id })}
      />
    </>
  );
}
