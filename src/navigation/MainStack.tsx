import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { HeaderAccessoryContext } from '../components/Header';
import { useScreenFocusReporting } from '../features/notifications/useScreenFocusReporting';
import { RoomProvider } from '../features/rooms/components/RoomProvider';
import { TalkBar } from '../features/walkie/components/TalkBar';
import { BlockedPeopleScreen } from '../screens/main/BlockedPeopleScreen';
import { CreateRoomScreen } from '../screens/main/CreateRoomScreen';
import { JoinRoomScreen } from '../screens/main/JoinRoomScreen';
import { PlansScreen } from '../screens/main/PlansScreen';
import { RoomPreviewScreen } from '../screens/main/RoomPreviewScreen';
import { ScanInviteScreen } from '../screens/main/ScanInviteScreen';
import { AddPeopleScreen } from '../screens/room/AddPeopleScreen';
import { BannedPeopleScreen } from '../screens/room/BannedPeopleScreen';
import { EditRoomScreen } from '../screens/room/EditRoomScreen';
import { EventEditorScreen } from '../screens/room/EventEditorScreen';
import { HostToolsScreen } from '../screens/room/HostToolsScreen';
import { MembersScreen } from '../screens/room/MembersScreen';
import { PinnedMessagesScreen } from '../screens/room/PinnedMessagesScreen';
import { PodiumFullScreen } from '../screens/room/PodiumFullScreen';
import { RecordingScreen } from '../screens/room/RecordingScreen';
import { RecordingsScreen } from '../screens/room/RecordingsScreen';
import { ReplayScreen } from '../screens/room/ReplayScreen';
import { RoomInfoScreen } from '../screens/room/RoomInfoScreen';
import { RoomMediaScreen } from '../screens/room/RoomMediaScreen';
import { SafetyNumberScreen } from '../screens/room/SafetyNumberScreen';
import { SafetyNumbersScreen } from '../screens/room/SafetyNumbersScreen';
import { ScanSafetyNumberScreen } from '../screens/room/ScanSafetyNumberScreen';
import { SearchMessagesScreen } from '../screens/room/SearchMessagesScreen';
import { SplashEditorScreen } from '../screens/room/SplashEditorScreen';
import { TransferRoomScreen } from '../screens/room/TransferRoomScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { AppearanceScreen } from '../screens/settings/AppearanceScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { EditProfileScreen } from '../screens/settings/EditProfileScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { RadioCheckScreen } from '../screens/settings/RadioCheckScreen';
import { SavedAreasScreen } from '../screens/settings/SavedAreasScreen';
import { TalkButtonScreen } from '../screens/settings/TalkButtonScreen';
import { TalkSettingsScreen } from '../screens/settings/TalkSettingsScreen';
import { UsageScreen } from '../screens/settings/UsageScreen';
import { HomeTabs } from './HomeTabs';
import { RoomTabs } from './RoomTabs';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import type { MainStackParams } from './types';
import { useRequestedRoute } from './useRequestedRoute';

const Stack = createNativeStackNavigator<MainStackParams>();
const talkBar = <TalkBar />;

function renderStackLayout({ children }: { children: ReactNode }) {
  return <HeaderAccessoryContext value={talkBar}>{children}</HeaderAccessoryContext>;
}

function renderRoomLayout({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}) {
  const { roomId } = route.params as { roomId: string };
  return (
    <RoomProvider key={roomId} roomId={roomId}>
      {children}
    </RoomProvider>
  );
}

export function MainStack() {
  const containerProps = useRequestedRoute();
  useScreenFocusReporting(containerProps.ref);

  return (
    <ThemedNavigationContainer {...containerProps}>
      <Stack.Navigator layout={renderStackLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="CreateRoom" component={CreateRoomScreen} />
        <Stack.Screen name="Plans" component={PlansScreen} />
        <Stack.Screen name="JoinRoom" component={JoinRoomScreen} />
        <Stack.Screen name="ScanInvite" component={ScanInviteScreen} />
        <Stack.Screen name="RoomPreview" component={RoomPreviewScreen} />
        <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
        <Stack.Screen name="SavedAreas" component={SavedAreasScreen} />
        <Stack.Screen name="Usage" component={UsageScreen} />

        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
        <Stack.Screen name="RadioCheck" component={RadioCheckScreen} />
        <Stack.Screen name="TalkButton" component={TalkButtonScreen} />
        <Stack.Screen name="TalkSettings" component={TalkSettingsScreen} />
        <Stack.Screen name="Appearance" component={AppearanceScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />

        {/* These screens take a `roomId` parameter and read the room with `useRoom`. */}
        <Stack.Group screenLayout={renderRoomLayout}>
          {/* From iOS 26 a swipe anywhere goes back, which would compete with panning the map. */}
          <Stack.Screen
            name="Room"
            component={RoomTabs}
            // A route that is reused for another room would ignore the requested tab.
            getId={({ params }) => params.roomId}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="EditRoom" component={EditRoomScreen} />
          <Stack.Screen name="RoomMedia" component={RoomMediaScreen} />
          <Stack.Screen name="PinnedMessages" component={PinnedMessagesScreen} />
          <Stack.Screen name="SearchMessages" component={SearchMessagesScreen} />
          <Stack.Screen name="RoomInfo" component={RoomInfoScreen} />
          <Stack.Screen name="Members" component={MembersScreen} />
          <Stack.Screen name="AddPeople" component={AddPeopleScreen} />
          <Stack.Screen name="SafetyNumbers" component={SafetyNumbersScreen} />
          <Stack.Screen name="SafetyNumber" component={SafetyNumberScreen} />
          <Stack.Screen name="ScanSafetyNumber" component={ScanSafetyNumberScreen} />
          <Stack.Screen name="TransferRoom" component={TransferRoomScreen} />
          <Stack.Screen name="HostTools" component={HostToolsScreen} />
          <Stack.Screen name="Replay" component={ReplayScreen} />
          <Stack.Screen name="Recordings" component={RecordingsScreen} />
          <Stack.Screen
            name="Recording"
            component={RecordingScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="BannedPeople" component={BannedPeopleScreen} />
          <Stack.Screen name="SplashEditor" component={SplashEditorScreen} />
          <Stack.Screen
            name="PodiumFullScreen"
            component={PodiumFullScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
