import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen } from '@testing-library/react-native';

import { createChatResponses, createTestMessage } from '../../../test/chatFixtures';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { testRoom } from '../../../test/fixtures';
import { AppProviders } from '../../app/AppProviders';
import { RoomContext } from '../base/rooms/RoomContext';
import { roomRead } from './chatSlice';
import { ChatView } from './components/ChatView';

jest.mock('@legendapp/list/react-native', () => {
  const { Text } = require('react-native');
  return {
    LegendList: ({ initialScrollIndex }) => (
      <Text>Opened at {initialScrollIndex?.index ?? 'the end'}</Text>
    ),
  };
});

const Stack = createNativeStackNavigator();
const navigation = createNavigationContainerRef();

const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(500));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('opens at a loaded message that was chosen on another screen', async () => {
  const messages = [1, 2, 3].map(sequence => createTestMessage(sequence));
  const runtime = await createTestRuntime({}, createChatResponses(messages));
  await flushUpdates();
  runtime.store.dispatch(roomRead({ roomId: testRoom.id, messageId: 'message-3', sequence: 3 }));
  render(
    <AppProviders {...runtime}>
      <RoomContext value={testRoom}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator>
            <Stack.Screen name="Chat">
              {({ route }) => <ChatView jumpTarget={route.params} />}
            </Stack.Screen>
            <Stack.Screen name="Search">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </RoomContext>
    </AppProviders>,
  );
  await flushUpdates();
  act(() => navigation.navigate('Search'));

  act(() => navigation.navigate('Chat', { messageId: 'message-2' }, { pop: true }));
  await flushUpdates();

  expect(screen.getByText('Opened at 1')).toBeOnTheScreen();
});
