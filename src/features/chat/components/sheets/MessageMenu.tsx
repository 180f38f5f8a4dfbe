import Ban from 'lucide-react-native/icons/ban';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Flag from 'lucide-react-native/icons/flag';
import Heart from 'lucide-react-native/icons/heart';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Reply from 'lucide-react-native/icons/reply';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useAppDispatch } from '../../../../app/redux';
import { MenuSheet } from '../../../../components/MenuSheet';
import type { SheetProps } from '../../../../components/Sheet';
import { useRoom } from '../../../base/rooms/RoomContext';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { useToast } from '../../../base/toast/useToast';
import { canBanUser } from '../../../members/lib/canBanUser';
import type { DecryptedMessage } from '../../lib/encryptedMessages';
import { useMessageCommands } from '../../MessageCommandsContext';
import { toggleMessagePin, toggleReaction } from '../../messageThunks';
import { EmojiPicker } from './EmojiPicker';
import { MessageSummary } from './MessageSummary';
import { useCopyMenuItem } from './useCopyMenuItem';

export type MessageSheetType = 'reactions' | 'readers' | 'report' | 'delete' | 'ban';

interface Props extends Omit<SheetProps, 'message'> {
  message: DecryptedMessage;
  onEdit: () => void;
  onOpenSheet: (type: MessageSheetType) => void;
}

export function MessageMenu({ message, isOpen, onClose, onEdit, onOpenSheet }: Props) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { startReply } = useMessageCommands();
  const room = useRoom();
  const { permissions } = room;
  const isOwn = useCurrentUser().id === message.authorId;
  const copyItem = useCopyMenuItem(message);
  const [hasReacted, setHasReacted] = useState(false);
  // Fixed at opening, so that an arriving reaction moves no row under the user's finger.
  const [hadReactions] = useState(message.reactions.length > 0);

  function sendReaction(emoji: string) {
    setHasReacted(true);
    dispatch(toggleReaction(message, emoji)).catch(showError);
  }

  return (
    <MenuSheet
      isOpen={isOpen && !hasReacted}
      onClose={onClose}
      items={[
        { title: 'Reply', icon: Reply, onPress: () => startReply(message) },
        copyItem,
        isOwn && !message.unreadableStatus && { title: 'Edit', icon: Pencil, onPress: onEdit },
        permissions.includes('pinMessage') && {
          title: message.pinned ? 'Unpin' : 'Pin',
          icon: message.pinned ? PinOff : Pin,
          onPress: () => void dispatch(toggleMessagePin(message)).catch(showError),
        },
        { title: 'Read by', icon: CheckCheck, onPress: () => onOpenSheet('readers') },
        hadReactions && {
          title: 'Reactions',
          icon: Heart,
          onPress: () => onOpenSheet('reactions'),
        },
        !isOwn && { title: 'Report', icon: Flag, onPress: () => onOpenSheet('report') },
        (isOwn || permissions.includes('moderate')) && {
          title: 'Delete',
          icon: Trash,
          isDestructive: true,
          onPress: () => onOpenSheet('delete'),
        },
        message.author !== null &&
          canBanUser(room, message.author.id) && {
            title: `Ban ${message.author.displayName}`,
            icon: Ban,
            isDestructive: true,
            onPress: () => onOpenSheet('ban'),
          },
      ]}
    >
      <MessageSummary entry={message} />
      <EmojiPicker selectedEmoji={message.ownReaction} onSelect={sendReaction} />
    </MenuSheet>
  );
}
