import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import {
  createChatResponses,
  createMessageEvent,
  createTestMessage,
} from '../../../../test/chatFixtures';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { AppProviders } from '../../../app/AppProviders';
import { RoomContext } from '../../base/rooms/RoomContext';
import { roomRead } from '../chatSlice';
import { ChatView } from './ChatView';
import { MessageBubble } from './message/MessageBubble';

// Every render of a row renders its bubble.
jest.mock('./message/MessageBubble', () => ({ MessageBubble: jest.fn(() => null) }));

// Jest has no layout. This list calls `renderItem` for all of its last 20 rows on every render.
jest.mock('@legendapp/list/react-native', () => {
  const { Fragment } = require('react');
  return {
    LegendList: ({ data, keyExtractor, renderItem }) =>
      data
        .slice(-20)
        .map(item => <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>),
  };
});

const MESSAGE_COUNT = 10_000;

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(1000));
const listRenderedSequences = () =>
  MessageBubble.mock.calls.map(([{ entry }]) => entry.sequence).sort();

beforeEach(async () => {
  jest.useFakeTimers();
  const messages = Array.from({ length: MESSAGE_COUNT }, (_, index) =>
    createTestMessage(index + 1),
  );
  const runtime = await createTestRuntime({}, createChatResponses(messages));
  await flushUpdates();
  runtime.store.dispatch(
    roomRead({ roomId: testRoom.id, messageId: messages.at(-1).id, sequence: MESSAGE_COUNT }),
  );
  render(
    <AppProviders {...runtime}>
      <NavigationContainer>
        <RoomContext value={testRoom}>
          <ChatView />
        </RoomContext>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushUpdates();
  expect(listRenderedSequences()).toContain(MESSAGE_COUNT);
  MessageBubble.mockClear();
});

afterEach(() => jest.clearAllTimers());

it('renders only the row of a new message in a room of 10,000', async () => {
  const event = createMessageEvent(MESSAGE_COUNT + 1, { createdAt: new Date().toISOString() });

  act(() => FakeWebSocket.getLatest().receive(event));
  await flushUpdates();

  expect(listRenderedSequences()).toEqual([MESSAGE_COUNT + 1]);
});

it('renders no row while the user types', async () => {
  fireEvent.changeText(screen.getByLabelText('Message'), 'Hello');
  await flushUpdates();

  expect(listRenderedSequences()).toEqual([]);
});
