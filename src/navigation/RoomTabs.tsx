import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ComponentType, useEffect } from 'react';

import type { RoomMode } from '../api/generated';
import { useAppDispatch, useAppSelector } from '../app/redux';
import { isAwaitingPeer } from '../features/base/rooms/isAwaitingPeer';
import { useRoom } from '../features/base/rooms/RoomContext';
import { ROOM_MODES } from '../features/base/rooms/roomLabels';
import { selectUnreadCount } from '../features/chat/chatSelectors';
import { roomEntered } from '../features/chat/chatSlice';
import { selectUserWithWarning } from '../features/chat/readerSelectors';
import { AwaitingPeerScreen } from '../screens/room/AwaitingPeerScreen';
import { ChatScreen } from '../screens/room/ChatScreen';
import { ConferenceScreen } from '../screens/room/ConferenceScreen';
import { EngageScreen } from '../screens/room/EngageScreen';
import { MapScreen } from '../screens/room/MapScreen';
import { PodiumScreen } from '../screens/room/PodiumScreen';
import { WalkieScreen } from '../screens/room/WalkieScreen';
import { createTabOptions, OVERLAY_TAB_BAR_STYLE, renderTabBar } from './TabBar';
import type { RoomTabParams } from './types';

const Tabs = createBottomTabNavigator<RoomTabParams>();

const MODE_SCREENS: Record<RoomMode, ComponentType> = {
  walkie: WalkieScreen,
  podium: PodiumScreen,
  conference: ConferenceScreen,
};

export function RoomTabs() {
  const dispatch = useAppDispatch();
  const room = useRoom();
  const unreadCount = useAppSelector(state => selectUnreadCount(state, room.id));
  const hasKeyChange = useAppSelector(state => selectUserWithWarning(state, room.id) !== undefined);

  useEffect(() => {
    dispatch(roomEntered({ roomId: room.id, openedAtMs: Date.now() }));
  }, [dispatch, room.id]);

  return (
    <Tabs.Navigator tabBar={renderTabBar} backBehavior="none">
      <Tabs.Screen
        name="Live"
        component={isAwaitingPeer(room) ? AwaitingPeerScreen : MODE_SCREENS[room.mode]}
        options={createTabOptions(ROOM_MODES[room.mode].tabLabel, ROOM_MODES[room.mode].icon)}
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
      {!room.peer && (
        <Tabs.Screen
          name="Engage"
          component={EngageScreen}
          options={createTabOptions('Engage', ChartColumn)}
        />
      )}
    </Tabs.Navigator>
  );
}
