import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Compass from 'lucide-react-native/icons/compass';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Settings from 'lucide-react-native/icons/settings';

import { DiscoverScreen } from '../screens/main/DiscoverScreen';
import { RoomsScreen } from '../screens/main/RoomsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { createTabOptions, renderTabBar } from './TabBar';
import type { HomeTabParams } from './types';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs() {
  return (
    <Tabs.Navigator tabBar={renderTabBar}>
      <Tabs.Screen
        name="Rooms"
        component={RoomsScreen}
        options={createTabOptions('Rooms', RadioTower)}
      />
      <Tabs.Screen
        name="Discover"
        component={DiscoverScreen}
        options={createTabOptions('Discover', Compass)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions('Settings', Settings)}
      />
    </Tabs.Navigator>
  );
}
