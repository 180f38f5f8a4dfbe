import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createChatResponses, createTestMessage } from '../../../test/chatFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom, testUser } from '../../../test/fixtures';
import { AppProviders } from '../../app/AppProviders';
import { ServerImage } from '../../components/ServerImage';
import { RoomContext } from '../base/rooms/RoomContext';
import { selectMessages } from './chatSelectors';
import { ChatView } from './components/ChatView';
import { Composer } from './components/composer/Composer';
import { MessageEditor } from './components/composer/MessageEditor';
import { MessageResultList } from './components/MessageResultList';
import { RoomActivity } from './components/RoomActivity';
import { useMessageSearch } from './hooks/useMessageSearch';
import { fileRejected } from './outboxSlice';

jest.mock('@legendapp/list/react-native', () => require('../../../test/FakeLegendList'));

// This sheet closes without an animation.
jest.mock('../../components/Sheet', () => {
  const { useEffect, useRef } = require('react');
  const { Text } = require('react-native');
  function Sheet({ isOpen, onClose, title, children }) {
    const wasOpenRef = useRef(isOpen);
    useEffect(() => {
      if (wasOpenRef.current && !isOpen) {
        onClose();
      }
      wasOpenRef.current = isOpen;
    });
    return (
      isOpen && (
        <>
          <Text>{title}</Text>
          {children}
        </>
      )
    );
  }
  return { Sheet };
});

const roomId = testRoom.id;
const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(2000));

async function restartApp({ dependencies: { services } }, responses) {
  await flushUpdates();
  const { storage, secureStorage } = services;
  const runtime = await createTestRuntime({ storage, secureStorage }, responses);
  await flushUpdates();
  return runtime;
}

/** Renders `content` as a room's screen, above the Rooms screen. */
async function renderInRoom(runtime, content) {
  render(
    <AppProviders {...runtime}>
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: 'Rooms' }, { name: 'Room' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="Rooms">{() => null}</Stack.Screen>
          <Stack.Screen name="Room">
            {() => <RoomContext value={testRoom}>{content}</RoomContext>}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await flushUpdates();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

describe('a renamed author', () => {
  const message = createTestMessage(2, { replyToId: 'message-1', quote: createTestMessage(1) });
  const profile = { id: message.authorId, displayName: 'Maya Chen', avatarUrl: '/media/new' };
  const expectedMessages = [{ author: profile, quote: { author: profile } }];

  it('keeps the new name on earlier messages and quotes after a restart', async () => {
    const runtime = await createTestRuntime({}, createChatResponses([message]));
    await flushUpdates();
    FakeWebSocket.getLatest().receive({ type: 'profile.updated', profile });

    const { store } = await restartApp(runtime);

    expect(selectMessages(store.getState(), roomId)).toMatchObject(expectedMessages);
  });

  it('gets the new name on a phone that was offline', async () => {
    const runtime = await createTestRuntime({}, createChatResponses([message]));

    const { store } = await restartApp(runtime, {
      'POST /sync': { profiles: { items: [profile] } },
    });

    expect(selectMessages(store.getState(), roomId)).toMatchObject(expectedMessages);
  });

  it('gets the new name in search results from the server', async () => {
    function SearchResults() {
      return <MessageResultList messages={useMessageSearch(testRoom, 'message').messages} />;
    }
    const runtime = await createTestRuntime(
      {},
      {
        ...createChatResponses(),
        [`GET /rooms/${roomId}/messages`]: { items: [message], nextCursor: null },
      },
    );
    await renderInRoom(runtime, <SearchResults />);

    act(() => FakeWebSocket.getLatest().receive({ type: 'profile.updated', profile }));
    await flushUpdates();

    expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
  });
});

it('mentions a member who has not written, after a restart without the member list', async () => {
  const user = { id: 'user-3', displayName: 'Łucja', avatarUrl: null };
  const composer = <Composer inputRef={{ current: null }} onSend={jest.fn()} />;
  const responses = {
    ...createChatResponses(),
    [`GET /rooms/${roomId}/members`]: { items: [{ user }] },
  };
  const firstRuntime = await createTestRuntime({}, responses);
  await renderInRoom(firstRuntime, composer);
  screen.unmount();
  const runtime = await restartApp(firstRuntime);
  await renderInRoom(runtime, composer);

  fireEvent.changeText(screen.getByLabelText('Message'), '@lucja gate 4');
  fireEvent.press(screen.getByLabelText('Send'));

  expect(runtime.store.getState().outbox.messages).toMatchObject([{ mentionedUsers: [user] }]);
});

it('marks a room whose queued photo was rejected', async () => {
  const runtime = await createTestRuntime({}, createChatResponses());
  const file = { key: 'photo', name: 'photo.jpg' };
  const message = { roomId, body: '', files: [file], mentionedUsers: [], replyToId: null };
  runtime.store.dispatch(fileRejected({ message, file, errorCode: 'invalid_image' }));

  await renderInRoom(runtime, <RoomActivity roomId={roomId} />);

  expect(screen.getByLabelText('A message was not sent')).toBeOnTheScreen();
});

it('asks before Back discards an edit', async () => {
  const runtime = await createTestRuntime({}, createChatResponses());
  await renderInRoom(runtime, <MessageEditor message={createTestMessage(1)} onClose={jest.fn()} />);
  fireEvent.changeText(screen.getByDisplayValue('Message 1'), 'Gate B');

  act(() => navigation.goBack());
  await flushUpdates();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe.each(['Reply', 'Edit'])('%s on another message during an edit', menuItem => {
  async function pressText(text) {
    fireEvent.press(screen.getByText(text));
    await flushUpdates();
  }

  async function selectMenuItem(messageIndex, title) {
    fireEvent(screen.getAllByTestId('message-bubble')[messageIndex], 'longPress');
    await pressText(title);
  }

  beforeEach(async () => {
    const messages = [1, 2].map(sequence => createTestMessage(sequence, { authorId: testUser.id }));
    await renderInRoom(await createTestRuntime({}, createChatResponses(messages)), <ChatView />);
    await selectMenuItem(0, 'Edit');
    fireEvent.changeText(screen.getByDisplayValue('Message 1'), 'Gate B');
    await selectMenuItem(1, menuItem);
  });

  it('keeps the edit if the user declines', async () => {
    await pressText('Keep editing');

    expect(screen.getByDisplayValue('Gate B')).toBeOnTheScreen();
  });

  it('discards the edit if the user agrees', async () => {
    await pressText('Discard');

    expect(screen.queryByDisplayValue('Gate B')).not.toBeOnTheScreen();
  });
});

it('loads a photo again after a failure', async () => {
  await renderInRoom(await createTestRuntime(), <ServerImage url="/media/1" testID="photo" />);
  const failedImage = screen.getByTestId('photo');

  fireEvent(failedImage, 'error', { nativeEvent: { error: 'No connection' } });
  await flushUpdates();

  expect(screen.getByTestId('photo') === failedImage).toBe(false);
});
