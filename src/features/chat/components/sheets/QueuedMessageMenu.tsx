import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';

import { useAppDispatch } from '../../../../app/redux';
import { MenuSheet } from '../../../../components/MenuSheet';
import type { SheetProps } from '../../../../components/Sheet';
import { toastShown } from '../../../base/toast/toastSlice';
import { messageCancelled, messageRetried, type OutgoingMessage } from '../../outboxSlice';
import { MessageSummary } from './MessageSummary';
import { useCopyMenuItem } from './useCopyMenuItem';

export function QueuedMessageMenu({
  message,
  ...props
}: Omit<SheetProps, 'message'> & { message: OutgoingMessage }) {
  const dispatch = useAppDispatch();
  const copyItem = useCopyMenuItem(message);
  const { roomId, clientMessageId } = message;

  function cancelMessage() {
    dispatch(messageCancelled({ roomId, clientMessageId }));
    if (message.wasTransmitted && !message.errorCode) {
      dispatch(toastShown('It may have arrived. It’s deleted for everyone once you’re connected.'));
    }
  }

  return (
    <MenuSheet
      {...props}
      title="Not sent yet"
      items={[
        message.errorCode !== null && {
          title: 'Try again',
          icon: RotateCw,
          onPress: () => dispatch(messageRetried({ clientMessageId })),
        },
        copyItem,
        {
          title: 'Don’t send',
          icon: Trash,
          isDestructive: true,
          onPress: cancelMessage,
        },
      ]}
    >
      <MessageSummary entry={message} />
    </MenuSheet>
  );
}
