import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import Search from 'lucide-react-native/icons/search';

import { useAppSelector } from '../../app/redux';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ChatView } from '../../features/chat/components/ChatView';
import { selectIsDraftEmpty } from '../../features/chat/draftsSlice';
import { useTypingLabel } from '../../features/chat/hooks/useTypingLabel';
import { selectIsOffline } from '../../features/connection/connectionSlice';
import { RoomHeader } from '../../features/rooms/components/RoomHeader';
import { useRoom } from '../../features/rooms/RoomContext';
import { CompactTalkButton } from '../../features/talk/components/CompactTalkButton';
import { TalkBar } from '../../features/talk/components/TalkBar';
import { selectAudibleWalkieRoomId } from '../../features/talk/talkSelectors';
import { type RoomTabParams, useMainNavigation } from '../../navigation/types';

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
  const room = useRoom();
  // The chat's own offline banner replaces the bar.
  const isOffline = useAppSelector(selectIsOffline);
  // With a draft, the composer shows Send, and the talk button moves to the bar.
  const isButtonInComposer = useAppSelector(
    state => selectAudibleWalkieRoomId(state) === room.id && selectIsDraftEmpty(state, room.id),
  );

  return (
    <Screen>
      <ChatHeader />
      {!isOffline && <TalkBar hasButton={!isButtonInComposer} />}
      <ChatView
        jumpTarget={route.params}
        composerTrailing={isButtonInComposer ? <CompactTalkButton roomId={room.id} /> : undefined}
      />
    </Screen>
  );
}
