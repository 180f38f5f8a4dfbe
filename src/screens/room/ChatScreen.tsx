import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Search from 'lucide-react-native/icons/search';

import { useAppSelector } from '../../app/redux';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { selectIsOffline } from '../../features/base/connection/connectionSlice';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { ChatView } from '../../features/chat/components/ChatView';
import { useTypingLabel } from '../../features/chat/hooks/useTypingLabel';
import { TalkBar } from '../../features/walkie/components/TalkBar';
import { type RoomTabParams, useMainNavigation } from '../../navigation/types';
import { RoomHeader } from './components/RoomHeader';

function ChatHeader() {
  const navigation = useMainNavigation();
  const room = useRoom();
  const typingLabel = useTypingLabel(room);

  return (
    <RoomHeader subtitle={typingLabel}>
      <IconButton
        icon={Search}
        label="Search messages"
        onPress={() => navigation.navigate('SearchMessages', { roomId: room.id })}
      />
    </RoomHeader>
  );
}

export function ChatScreen({ route }: BottomTabScreenProps<RoomTabParams, 'Chat'>) {
  // The chat's own offline banner replaces the bar.
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <Screen>
      <ChatHeader />
      {!isOffline && <TalkBar />}
      <ChatView jumpTarget={route.params} />
    </Screen>
  );
}
