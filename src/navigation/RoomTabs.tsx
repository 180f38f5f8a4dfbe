import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';

import { useAppSelector } from '../app/redux';
import { selectUnreadCount } from '../features/chat/chatSelectors';
import { ROOM_MODES } from '../features/rooms/lib/roomLabels';
import { useRoom } from '../features/rooms/RoomContext';
import { ChatScreen } from '../screens/room/ChatScreen';
import { EngageScreen } from '../screens/room/EngageScreen';
import { TalkScreen } from '../screens/room/TalkScreen';
import { createTabOptions, renderTabBar } from './TabBar';
import type { RoomTabParams } from './types';

const Tabs = createBottomTabNavigator<RoomTabParams>();

export function RoomTabs() {
  const room = useRoom();
  const unreadCount = useAppSelector(state => selectUnreadCount(state, room.id));
  const { tabLabel, icon } = ROOM_MODES[room.mode];

  return (
    <Tabs.Navigator tabBar={renderTabBar} backBehavior="none">
      <Tabs.Screen name="Live" component={TalkScreen} options={createTabOptions(tabLabel, icon)} />
      <Tabs.Screen
        name="Chat"
        component={ChatScreen}
        options={createTabOptions('Chat', MessageCircle, unreadCount)}
      />
      <Tabs.Screen
        name="Engage"
        component={EngageScreen}
        options={createTabOptions('Engage', ChartColumn)}
      />
    </Tabs.Navigator>
  );
}
