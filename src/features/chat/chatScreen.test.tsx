import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createChatResponses, createTestMessage } from '../../../test/chatFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import { testRoom } from '../../../test/fixtures';
import { AppProviders } from '../../app/AppProviders';
import { ServerImage } from '../../components/ServerImage';
import { RoomContext } from '../base/rooms/RoomContext';
import { selectMessages } from './chatSelectors';
import { Composer } from './components/composer/Composer';
import { MessageEditor } from './components/composer/MessageEditor';
import { RoomActivity } from './components/RoomActivity';
import { fileRejected } from './outboxSlice';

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

it('loads a photo again after a failure', async () => {
  await renderInRoom(await createTestRuntime(), <ServerImage url="/media/1" testID="photo" />);
  const failedImage = screen.getByTestId('photo');

  fireEvent(failedImage, 'error', { nativeEvent: { error: 'No connection' } });
  await flushUpdates();

  expect(screen.getByTestId('photo') === failedImage).toBe(false);
});
