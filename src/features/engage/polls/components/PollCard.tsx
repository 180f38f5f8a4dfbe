import TimerOff from 'lucide-react-native/icons/timer-off';
import { memo } from 'react';

import { type Poll, useClosePollMutation, useDeletePollMutation } from '../../../../api/generated';
import { Card } from '../../../../components/Card';
import { useToast } from '../../../base/toast/useToast';
import { CardMenu } from '../../components/CardMenu';
import { useCanManage } from '../../useCanManage';
import { PollContent } from './PollContent';

function PollMenu({ poll }: { poll: Poll }) {
  const { showError } = useToast();
  const [closePoll] = useClosePollMutation();
  const [deletePoll] = useDeletePollMutation();
  const params = { roomId: poll.roomId, pollId: poll.id };

  return (
    <CardMenu
      name={poll.question}
      items={[
        !poll.isClosed && {
          title: 'Close now',
          subtitle: poll.isQuiz ? 'Reveals the answer to everyone' : 'Makes the results final',
          icon: TimerOff,
          onPress: () => void closePoll(params).unwrap().catch(showError),
        },
      ]}
      deletion={{
        label: poll.isQuiz ? 'Delete quiz' : 'Delete poll',
        consequence: `and its ${poll.isQuiz ? 'points' : 'votes'} will be removed for everyone.`,
        onConfirm: () => void deletePoll(params).unwrap().catch(showError),
      }}
    />
  );
}

export const PollCard = memo(function PollCard({ poll }: { poll: Poll }) {
  const canManage = useCanManage(poll.creatorId);
  return (
    <Card>
      <PollContent poll={poll} menu={canManage && <PollMenu poll={poll} />} />
    </Card>
  );
});
