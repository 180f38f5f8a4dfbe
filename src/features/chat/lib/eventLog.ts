import type { ChatSync, Message } from '../../../api/generated';
import { type ChatLogEvent, removeMessages, type RoomChat, upsertMessages } from './roomChat';

/** Returns null for an event that only a resume can apply. */
function applyEvent(chat: RoomChat, event: ChatLogEvent): RoomChat | null {
  if (event.eventId - 1 !== chat.lastEventId) {
    return null;
  }
  const advancedChat = { ...chat, lastEventId: event.eventId };
  switch (event.type) {
    case 'chat.message':
      return upsertMessages(advancedChat, [event.message]);
    case 'chat.updated':
      return upsertMessages(advancedChat, event.messages);
    case 'chat.removed':
      return removeMessages(advancedChat, event.removals);
    case 'chat.invalidated':
      return null;
  }
}

/** Applies events strictly in `eventId` order: a repeat is dropped, and one after a gap waits. */
export function receiveEvents(chat: RoomChat, events: ChatLogEvent[]): RoomChat {
  const queue = [...chat.pendingEvents, ...events];
  const pendingEvents: ChatLogEvent[] = [];
  let result = chat;
  for (const event of queue.sort((first, second) => first.eventId - second.eventId)) {
    const nextChat = applyEvent(result, event);
    if (nextChat) {
      result = nextChat;
    } else if (event.eventId > (result.lastEventId ?? 0)) {
      pendingEvents.push(event);
    }
  }
  return { ...result, pendingEvents };
}

/** Keeps a sent message on screen when its acknowledgement is ahead of the log. */
export function receiveAcknowledgement(chat: RoomChat, message: Message): RoomChat {
  return message.sequence > (chat.lastEventId ?? 0)
    ? upsertMessages({ ...chat, isStale: true }, [message])
    : chat;
}

function applySnapshot(chat: RoomChat, sync: ChatSync, requestedEventId: number): RoomChat {
  // Events that were applied while the request ran can have removed a message of the snapshot.
  if ((chat.lastEventId ?? 0) > Math.max(sync.eventId, requestedEventId)) {
    return chat;
  }
  return upsertMessages(
    {
      ...chat,
      messages: chat.messages.filter(message => message.sequence > sync.eventId),
      startSequence: sync.snapshotStartSequence ?? 0,
      detachedRange: null,
      lastEventId: sync.eventId,
      isStale: chat.isStale && !sync.preview,
      preview: sync.preview ?? null,
    },
    sync.messages,
  );
}

function applyChanges(chat: RoomChat, sync: ChatSync, requestedEventId: number): RoomChat {
  // While the request ran, live events can have overtaken it, or a page can have rewound the log.
  const lastEventId = chat.lastEventId ?? 0;
  if (sync.eventId <= lastEventId || requestedEventId > lastEventId) {
    return chat;
  }
  const advancedChat = { ...chat, lastEventId: sync.eventId };
  return removeMessages(upsertMessages(advancedChat, sync.messages), sync.removals);
}

export function receiveSync(chat: RoomChat, sync: ChatSync, requestedEventId: number): RoomChat {
  const syncedChat =
    sync.snapshotStartSequence === null
      ? applyChanges(chat, sync, requestedEventId)
      : applySnapshot(chat, sync, requestedEventId);
  return {
    ...receiveEvents(syncedChat, []),
    syncErrorCode: null,
    lastReadSequence: Math.max(chat.lastReadSequence, sync.lastReadSequence),
    readPositions: sync.readPositions,
  };
}
