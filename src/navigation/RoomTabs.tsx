import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ComponentType } from 'react';

import type { RoomMode } from '../api/generated';
import { useAppSelector } from '../app/redux';
import { selectUnreadCount } from '../features/chat/chatSelectors';
import { selectUserWithWarning } from '../features/chat/readerSelectors';
import { ROOM_MODES } from '../features/rooms/lib/roomLabels';
import { useRoom } from '../features/rooms/RoomContext';
import { CallScreen } from '../screens/room/CallScreen';
import { ChatScreen } from '../screens/room/ChatScreen';
import { EngageScreen } from '../screens/room/EngageScreen';
import { MapScreen } from '../screens/room/MapScreen';
import { StageScreen } from '../screens/room/StageScreen';
import { TalkScreen } from '../screens/room/TalkScreen';
import { createTabOptions, OVERLAY_TAB_BAR_STYLE, renderTabBar } from './TabBar';
import type { RoomTabParams } from './types';

const Tabs = createBottomTabNavigator<RoomTabParams>();

const LIVE_SCREENS: Record<RoomMode, ComponentType> = {
  walkie: TalkScreen,
  podium: StageScreen,
  conference: CallScreen,
};

export function RoomTabs() {
  const room = useRoom();
  const unreadCount = useAppSelector(state => selectUnreadCount(state, room.id));
  const hasKeyChange = useAppSelector(state => selectUserWithWarning(state, room.id) !== undefined);
  const { tabLabel, icon } = ROOM_MODES[room.mode];

  return (
    <Tabs.Navigator tabBar={renderTabBar} backBehavior="none">
      <Tabs.Screen
        name="Live"
        component={LIVE_SCREENS[room.mode]}
        options={createTabOptions(tabLabel, icon)}
      />
      <Tabs.Screen
        name="Chat"
        component={ChatScreen}
        options={createTabOptions('Chat', MessageCircle, hasKeyChange ? 'warning' : unreadCount)}
      />
      {room.permissions.includes('useMap') && (
        <Tabs.Screen
          name="Map"
          component={MapScreen}
          options={{ ...createTabOptions('Map', MapIcon), tabBarStyle: OVERLAY_TAB_BAR_STYLE }}
        />
      )}
      <Tabs.Screen
        name="Engage"
        component={EngageScreen}
        options={createTabOptions('Engage', ChartColumn)}
      />
    </Tabs.Navigator>
  );
}
