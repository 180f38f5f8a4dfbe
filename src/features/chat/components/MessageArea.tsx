import { View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { useRoom } from '../../rooms/RoomContext';
import { selectRoomChat } from '../chatSlice';
import type { Timeline } from '../hooks/useTimeline';
import { ChatPlaceholder } from './ChatPlaceholder';
import { ChatWallpaper } from './ChatWallpaper';
import { MessageList } from './MessageList';

export function MessageArea({ timeline }: { timeline: Timeline }) {
  const roomId = useRoom().id;
  const hasOlderMessages = useAppSelector(state => selectRoomChat(state, roomId).startSequence > 0);

  return (
    <View style={{ flex: 1 }}>
      <ChatWallpaper />
      {timeline.rows.length > 0 || hasOlderMessages ? (
        <MessageList key={timeline.listKey} timeline={timeline} />
      ) : (
        <ChatPlaceholder />
      )}
    </View>
  );
}
