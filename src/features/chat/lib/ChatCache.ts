import type { KeyValueStorage } from '../../../platform/storage';
import { type RoomChat, trimHistory } from './roomChat';

const INDEX_KEY = 'v1:chat';

type Chats = Record<string, RoomChat>;

function getRoomKey(roomId: string): string {
  return `${INDEX_KEY}:${roomId}`;
}

function serializeChat(chat: RoomChat): string {
  const storedChat: RoomChat = {
    ...trimHistory(chat),
    pendingEvents: [],
    isStale: true,
    syncErrorCode: null,
  };
  return JSON.stringify(storedChat);
}

/**
 * Stores the recent messages of each room under a key of its own. A new message then rewrites one
 * room, and no value nears the 2 MB that Android can read.
 */
export class ChatCache {
  private savedChats: Chats = {};

  constructor(private readonly storage: KeyValueStorage) {}

  async loadChats(): Promise<Chats> {
    const roomIds = JSON.parse((await this.storage.getItem(INDEX_KEY)) ?? '[]') as string[];
    const chats: Chats = {};
    await Promise.all(
      roomIds.map(async roomId => {
        const json = await this.storage.getItem(getRoomKey(roomId));
        if (json) {
          chats[roomId] = JSON.parse(json) as RoomChat;
        }
      }),
    );
    this.savedChats = chats;
    return chats;
  }

  /** The order of the steps keeps every stored room in the index, even after a crash. */
  async saveChats(chats: Chats): Promise<void> {
    const removedRoomIds = Object.keys(this.savedChats).filter(roomId => !chats[roomId]);
    const changes = Object.entries(chats).filter(([id, chat]) => chat !== this.savedChats[id]);
    if (removedRoomIds.length + changes.length === 0) {
      return;
    }
    await Promise.all(removedRoomIds.map(roomId => this.storage.removeItem(getRoomKey(roomId))));
    await this.storage.setItem(INDEX_KEY, JSON.stringify(Object.keys(chats)));
    this.savedChats = chats;
    await Promise.all(
      changes.map(([roomId, chat]) =>
        this.storage.setItem(getRoomKey(roomId), serializeChat(chat)),
      ),
    );
  }
}
