import { editMessage, setMessagePinned } from '../../services/chat/editing.js';
import { setReaction } from '../../services/chat/reactions.js';
import { markMessageRead } from '../../services/chat/readReceipts.js';
import { cancelMessage, deleteMessage } from '../../services/chat/removal.js';
import { sendMessage } from '../../services/chat/sending.js';
import { publishTyping } from '../../services/chat/typing.js';
import type { EventHandlers } from './types.js';

export const chatHandlers: EventHandlers<'chat'> = {
  'chat.send': async (context, userId, event) => {
    const { roomId, clientMessageId } = event;
    const message = await sendMessage(context, userId, roomId, event);
    context.hub.sendToUser(userId, { type: 'chat.ack', roomId, clientMessageId, message });
  },
  'chat.cancel': cancelMessage,
  'chat.edit': editMessage,
  'chat.delete': deleteMessage,
  'chat.pin': setMessagePinned,
  'chat.react': (context, userId, event) => setReaction(context, userId, event, event.emoji),
  'chat.read': markMessageRead,
  'chat.typing': (context, userId, { roomId }) => publishTyping(context, userId, roomId),
};
