import { createMemoryStorage } from '../../../../test/createTestRuntime';
import { ChatCache } from './ChatCache';
import { EMPTY_ROOM_CHAT } from './roomChat';

it('stores no value over the 2 MB that Android can read', async () => {
  const storage = { setItem: jest.fn() };
  const body = '語'.repeat(4000);
  const messages = Array.from({ length: 100 }, (_, sequence) => ({
    sequence,
    body,
    quote: { body },
    mentions: [],
  }));

  await new ChatCache(storage).saveChats({ 'room-1': { ...EMPTY_ROOM_CHAT, messages } });

  const [key, json] = storage.setItem.mock.lastCall;
  expect(key).toBe('v1:chat:room-1');
  expect(Buffer.byteLength(json)).toBeLessThan(2_000_000);
});

describe('after the write of one room has failed', () => {
  const chats = { 'room-1': { ...EMPTY_ROOM_CHAT, lastEventId: 7 }, 'room-2': EMPTY_ROOM_CHAT };
  let storage;
  let cache;

  beforeEach(async () => {
    storage = createMemoryStorage();
    cache = new ChatCache(storage);
    const { setItem } = storage;
    const failingWrite = jest
      .spyOn(storage, 'setItem')
      .mockImplementation((key, json) =>
        key === 'v1:chat:room-1' ? Promise.reject(new Error('ENOSPC')) : setItem(key, json),
      );
    await cache.saveChats(chats).catch(() => {});
    failingWrite.mockRestore();
  });

  it('writes that room with the next save', async () => {
    await cache.saveChats(chats);

    expect(await new ChatCache(storage).loadChats()).toEqual(chats);
  });

  it('deletes a removed room whose write succeeded', async () => {
    await cache.saveChats({});

    expect(await storage.getItem('v1:chat:room-2')).toBeNull();
  });
});
