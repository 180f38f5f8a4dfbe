import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createChatResponses, createTestMessage } from '../../../../test/chatFixtures';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import {
  createEpoch,
  createRoomKeys,
  createSealedMessage,
  encryptedRoom,
  flushListeners,
  maya,
  startEncryptedApp,
  viewer,
} from '../../../../test/encryptedRoom';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { userBlocked } from '../../base/blocks/blocksSlice';
import { useRoomMedia } from './useRoomMedia';

const LINK_URL = 'https://example.com/map';

/** Each of `pages` is a list of messages. */
async function renderLinks({ store, dependencies }, room, pages) {
  dependencies.http.request.mockImplementation(async ({ url, params }) => {
    if (!url.endsWith('/messages')) {
      return new Promise(() => {});
    }
    const index = Number(params.cursor ?? 0);
    return { items: pages[index], nextCursor: pages[index + 1] ? String(index + 1) : null };
  });
  const { result } = renderHook(() => useRoomMedia(room, 'links'), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  for (let index = 0; index <= pages.length; index += 1) {
    await act(flushListeners);
  }
  return () => result.current.items.map(item => item.linkUrl);
}

async function renderLink(fields, blockedUsers = []) {
  const runtime = await createTestRuntime({}, createChatResponses());
  await flushListeners();
  blockedUsers.forEach(user => runtime.store.dispatch(userBlocked(user)));
  return renderLinks(runtime, testRoom, [[createTestMessage(1, { body: LINK_URL, ...fields })]]);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('pages through an encrypted history until it finds a link', async () => {
  const epoch = await createEpoch(1, [viewer, maya]);
  const { runtime } = await startEncryptedApp({ keys: createRoomKeys([epoch]), messages: [] });

  const listLinks = await renderLinks(runtime, encryptedRoom, [
    [createSealedMessage(2, maya, epoch, 'No link')],
    [createSealedMessage(1, maya, epoch, `See ${LINK_URL}`)],
  ]);

  expect(listLinks()).toEqual([LINK_URL]);
});

test('hides an item when it expires', async () => {
  const listLinks = await renderLink({ expiresAt: new Date(Date.now() + 5000).toISOString() });
  expect(listLinks()).toEqual([LINK_URL]);

  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(listLinks()).toEqual([]);
});

test('hides an item when its message is deleted', async () => {
  const listLinks = await renderLink();
  const removals = [{ messageId: 'message-1', reason: 'deleted' }];

  await act(async () => {
    FakeWebSocket.getLatest().receive({
      type: 'chat.removed',
      roomId: testRoom.id,
      eventId: 1,
      removals,
    });
    await flushListeners();
  });

  expect(listLinks()).toEqual([]);
});

test('hides the items of a blocked user', async () => {
  const listLinks = await renderLink({}, [maya.user]);

  expect(listLinks()).toEqual([]);
});
