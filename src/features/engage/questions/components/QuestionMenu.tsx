import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Hand from 'lucide-react-native/icons/hand';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';

import {
  type Question,
  useDeleteQuestionMutation,
  useUpdateQuestionMutation,
} from '../../../../api/generated';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useToast } from '../../../base/toast/useToast';
import { BlockSheet } from '../../../members/components/BlockSheet';
import { ReportSheet } from '../../../members/components/ReportSheet';
import { CardMenu } from '../../components/CardMenu';
import { useCanManage } from '../../useCanManage';

export function QuestionMenu({ question }: { question: Question }) {
  const { membership, permissions } = useRoom();
  const canManage = useCanManage(question.authorId);
  const { showError } = useToast();
  const [updateQuestion] = useUpdateQuestionMutation();
  const [deleteQuestion] = useDeleteQuestionMutation();
  const [openSheet, setOpenSheet] = useState<'report' | 'block'>();
  const closeSheet = () => setOpenSheet(undefined);
  const isOwnQuestion = question.authorId === membership.userId;
  const params = { roomId: question.roomId, questionId: question.id };
  const questionUpdate = { answered: !question.answered };
  const deletion = {
    label: 'Delete question',
    consequence: 'will be removed for everyone.',
    onConfirm: () => void deleteQuestion(params).unwrap().catch(showError),
  };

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
        !isOwnQuestion && { title: 'Report', icon: Flag, onPress: () => setOpenSheet('report') },
        !isOwnQuestion && {
          title: `Block ${question.author.displayName}`,
          icon: Hand,
          onPress: () => setOpenSheet('block'),
        },
      ]}
      deletion={canManage ? deletion : undefined}
    >
      <ReportSheet
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        subject={{ questionId: question.id }}
      />
      <BlockSheet isOpen={openSheet === 'block'} onClose={closeSheet} user={question.author} />
    </CardMenu>
  );
}
