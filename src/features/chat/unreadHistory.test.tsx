import { act } from '@testing-library/react-native';

import {
  createChatResponses,
  createMessageEvent,
  createTestMessage,
  createTestSnapshot,
} from '../../../test/chatFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { renderChatView } from '../../../test/renderChatView';
import { foregroundChanged } from '../base/connection/connectionSlice';
import { selectHasUnreadMention, selectShownEntries } from './chatSelectors';
import { roomRead, selectRoomChat, surroundingPagesLoaded } from './chatSlice';

// Jest has no layout. This list shows the one row at which it opens.
jest.mock('@legendapp/list/react-native', () => {
  const { useEffect, useState } = require('react');
  function OneRowList({ data, initialScrollIndex, onViewableItemsChanged }) {
    const [item] = useState(data.at(initialScrollIndex?.index ?? -1));
    useEffect(
      () => onViewableItemsChanged({ viewableItems: [{ item }] }),
      [item, onViewableItemsChanged],
    );
    return null;
  }
  return { LegendList: OneRowList };
});

const MESSAGE_COUNT = 300;
const PAGE_SIZE = 50;
const roomId = testRoom.id;

let runtime;

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(500));
const getLastReadSequence = () => selectRoomChat(runtime.store.getState(), roomId).lastReadSequence;

function receiveMessages(firstSequence, lastSequence) {
  for (let sequence = firstSequence; sequence <= lastSequence; sequence += 1) {
    const mentions = sequence === 5 ? [testUser.id] : [];
    FakeWebSocket.getLatest().receive(createMessageEvent(sequence, { mentions }));
  }
}

async function servePage({ params: { direction } = {} }) {
  const items = Array.from({ length: PAGE_SIZE }, (_, index) => createTestMessage(index + 1));
  return direction === 'newer'
    ? { items, nextCursor: 'next', eventId: MESSAGE_COUNT }
    : { items: [], nextCursor: null, eventId: MESSAGE_COUNT };
}

async function openChat(jumpTarget) {
  renderChatView(runtime, { jumpTarget });
  await flushUpdates();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse(testRoom.membership.joinedAt) + 60_000 });
  runtime = await createTestRuntime({}, createChatResponses());
  await flushUpdates();
  runtime.dependencies.http.request.mockImplementation(servePage);
});
afterEach(() => jest.clearAllTimers());

it('opens at the first of 300 unread messages', async () => {
  receiveMessages(1, MESSAGE_COUNT);

  await openChat();

  expect(getLastReadSequence()).toBe(1);
});

it('marks nothing read while the first unread message cannot be loaded', async () => {
  receiveMessages(1, MESSAGE_COUNT);
  runtime.dependencies.realtime.stop();

  await openChat();

  expect(getLastReadSequence()).toBe(0);
});

it('moves to the first unread message that a resume delivers after the chat has opened', async () => {
  receiveMessages(1, 1);
  runtime.store.dispatch(roomRead({ roomId, messageId: 'message-1', sequence: 1 }));
  await openChat();

  act(() => receiveMessages(2, 20));
  await flushUpdates();

  expect(getLastReadSequence()).toBe(2);
});

it('moves to the first message of an outage during which the chat stayed open', async () => {
  receiveMessages(1, 1);
  await openChat();
  const createdAt = new Date().toISOString();
  const backlog = [2, 3, 4].map(sequence => createTestMessage(sequence, { createdAt }));
  const chats = { [roomId]: createTestSnapshot(backlog, { snapshotStartSequence: null }) };
  runtime.dependencies.http.request.mockResolvedValue({ chats });

  act(() => FakeWebSocket.getLatest().receive({ type: 'connection.ready', serverTime: createdAt }));
  await flushUpdates();

  expect(getLastReadSequence()).toBe(2);
});

it('returns from the background to the first unread message', async () => {
  receiveMessages(1, 1);
  await openChat();

  act(() => void runtime.store.dispatch(foregroundChanged(false)));
  act(() => receiveMessages(2, 20));
  act(() => void runtime.store.dispatch(foregroundChanged(true)));
  await flushUpdates();

  expect(getLastReadSequence()).toBe(2);
});

it('stays at an old message when another arrives while the chat is hidden', async () => {
  const { dispatch, getState } = runtime.store;
  receiveMessages(1, MESSAGE_COUNT);
  dispatch(roomRead({ roomId, messageId: `message-${MESSAGE_COUNT}`, sequence: MESSAGE_COUNT }));
  const pages = [await servePage({}), await servePage({ params: { direction: 'newer' } })];
  dispatch(surroundingPagesLoaded({ roomId, pages }));
  await openChat({ messageId: 'message-20' });

  act(() => void dispatch(foregroundChanged(false)));
  act(() => receiveMessages(MESSAGE_COUNT + 1, MESSAGE_COUNT + 1));
  act(() => void dispatch(foregroundChanged(true)));
  await flushUpdates();

  expect(selectShownEntries(getState(), roomId).map(({ id }) => id)).toContain('message-20');
});

it('keeps the marker of an early mention, also after a restart', async () => {
  receiveMessages(1, MESSAGE_COUNT);
  await flushUpdates();

  const { store } = await createTestRuntime({ storage: runtime.dependencies.services.storage });
  await flushUpdates();

  expect(selectHasUnreadMention(store.getState(), roomId)).toBe(true);
});
