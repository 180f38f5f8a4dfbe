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
