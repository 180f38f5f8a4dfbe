import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';

import { AppProviders } from '../src/app/AppProviders';
import { RoomContext } from '../src/features/base/rooms/RoomContext';
import { ChatView } from '../src/features/chat/components/ChatView';
import { testRoom } from './fixtures';

export function renderChatView({ store, dependencies }, { room = testRoom, jumpTarget } = {}) {
  render(
    <AppProviders store={store} dependencies={dependencies}>
      <NavigationContainer>
        <RoomContext value={room}>
          <ChatView jumpTarget={jumpTarget} />
        </RoomContext>
      </NavigationContainer>
    </AppProviders>,
  );
}
