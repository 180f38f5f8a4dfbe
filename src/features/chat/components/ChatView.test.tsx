import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createChatResponses,
  createMessageEvent,
  createTestMessage,
} from '../../../../test/chatFixtures';
import { createTestRuntime } from '../../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../../test/FakeWebSocket';
import { testRoom } from '../../../../test/fixtures';
import { renderChatView } from '../../../../test/renderChatView';
import { roomRead } from '../chatSlice';
import { MessageBubble } from './message/MessageBubble';

// Every render of a row renders its bubble.
jest.mock('./message/MessageBubble', () => ({ MessageBubble: jest.fn(() => null) }));

jest.mock('@legendapp/list/react-native', () => require('../../../../test/FakeLegendList'));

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
  renderChatView(runtime);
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
