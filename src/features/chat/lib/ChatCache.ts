import { parseStoredValue, serializeStoredValue } from '../../../app/storedFormats';
import type { KeyValueStorage } from '../../../platform/storage';
import { EMPTY_ROOM_CHAT, type RoomChat, trimHistory } from './roomChat';

const INDEX_KEY = 'v1:chat';
/** Android cannot read a value over 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_JSON_LENGTH = 650_000;

type Chats = Record<string, RoomChat>;

function getRoomKey(roomId: string): string {
  return `${INDEX_KEY}:${roomId}`;
}

/** An oversized chat is stored as one that has not loaded, so the next launch fetches it. */
function serializeChat(chat: RoomChat): string {
  const storedChat: RoomChat = {
    ...trimHistory(chat),
    pendingEvents: [],
    syncErrorCode: null,
  };
  const json = serializeStoredValue('roomChat', storedChat);
  return json.length <= MAX_JSON_LENGTH ? json : serializeStoredValue('roomChat', EMPTY_ROOM_CHAT);
}

/** Stores each room's recent messages under a key of its own, so a new message rewrites one room. */
export class ChatCache {
  private savedChats: Chats = {};
  /** Includes the rooms whose write failed, which `savedChats` can lack. */
  private indexedRoomIds: string[] = [];

  constructor(private readonly storage: KeyValueStorage) {}

  async loadChats(): Promise<Chats> {
    const roomIds = JSON.parse((await this.storage.getItem(INDEX_KEY)) ?? '[]') as string[];
    const chats: Chats = {};
    await Promise.all(
      roomIds.map(async roomId => {
        const json = await this.storage.getItem(getRoomKey(roomId));
        if (json) {
          chats[roomId] = { ...EMPTY_ROOM_CHAT, ...(parseStoredValue('roomChat', json) as object) };
        }
      }),
    );
    this.savedChats = chats;
    this.indexedRoomIds = roomIds;
    return chats;
  }

  /**
   * The order of the steps keeps every stored room in the index, even after a crash.
   * After a failure, the next call repeats the writes.
   */
  async saveChats(chats: Chats): Promise<void> {
    const removedRoomIds = this.indexedRoomIds.filter(roomId => !chats[roomId]);
    const changes = Object.entries(chats).filter(([id, chat]) => chat !== this.savedChats[id]);
    if (removedRoomIds.length + changes.length === 0) {
      return;
    }
    await Promise.all(removedRoomIds.map(roomId => this.storage.removeItem(getRoomKey(roomId))));
    await this.storage.setItem(INDEX_KEY, JSON.stringify(Object.keys(chats)));
    this.indexedRoomIds = Object.keys(chats);
    await Promise.all(
      changes.map(([roomId, chat]) =>
        this.storage.setItem(getRoomKey(roomId), serializeChat(chat)),
      ),
    );
    this.savedChats = chats;
  }
}
