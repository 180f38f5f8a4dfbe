import { createContext, useContext } from 'react';

import type { Message, Profile } from '../../api/generated';
import type { ChatEntry } from './lib/messageContent';

/** What a row can ask of the screen. The value never changes, so it re-renders no row. */
export interface MessageCommands {
  openMenu: (entry: ChatEntry) => void;
  openPerson: (user: Profile) => void;
  openReactions: (message: Message) => void;
  openPhoto: (message: Message, photoIndex: number) => void;
  startReply: (message: Message) => void;
  scrollToMessage: (messageId: string) => void;
}

export const MessageCommandsContext = createContext<MessageCommands | null>(null);

export function useMessageCommands(): MessageCommands {
  const commands = useContext(MessageCommandsContext);
  if (!commands) {
    throw new Error('useMessageCommands was called outside MessageCommandsContext');
  }
  return commands;
}
