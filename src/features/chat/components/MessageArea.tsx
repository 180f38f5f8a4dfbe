import { View } from 'react-native';

import type { Timeline } from '../hooks/useTimeline';
import { ChatPlaceholder } from './ChatPlaceholder';
import { ChatWallpaper } from './ChatWallpaper';
import { MessageList } from './MessageList';

export function MessageArea({ timeline }: { timeline: Timeline }) {
  const isLoading = timeline.unreadStatus === 'loading';

  return (
    <View style={{ flex: 1 }}>
      <ChatWallpaper />
      {!isLoading && (timeline.rows.length > 0 || timeline.hasOlderMessages) ? (
        <MessageList key={timeline.listKey} timeline={timeline} />
      ) : (
        <ChatPlaceholder isLoading={isLoading} />
      )}
    </View>
  );
}
