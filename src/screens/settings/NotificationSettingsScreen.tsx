import Bell from 'lucide-react-native/icons/bell';
import Wifi from 'lucide-react-native/icons/wifi';

import { useDependencies } from '../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../app/redux';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { preferencesChanged } from '../../features/base/preferences/preferencesSlice';
import { NotificationStatusBanner } from '../../features/notifications/components/NotificationStatusBanner';
import { RoomLevelList } from '../../features/notifications/components/RoomLevelList';

export function NotificationSettingsScreen() {
  const dispatch = useAppDispatch();
  const { push } = useDependencies().services;
  const { areNotificationsEnabled, isStayConnectedEnabled } = useAppSelector(
    state => state.preferences,
  );

  return (
    <Screen>
      <Header title="Notifications" />
      <ScrollBody>
        <OfflineBanner />
        {areNotificationsEnabled && <NotificationStatusBanner />}
        <ListCard>
          <SwitchRow
            icon={Bell}
            title="Show notifications"
            subtitle={
              areNotificationsEnabled
                ? 'Messages and room activity'
                : 'No room will notify you. Live audio still plays.'
            }
            value={areNotificationsEnabled}
            onChange={value => dispatch(preferencesChanged({ areNotificationsEnabled: value }))}
          />
          {areNotificationsEnabled && !push.hasSystemDelivery && (
            <SwitchRow
              icon={Wifi}
              title="Stay connected"
              subtitle="Get notified while Squelch is closed. Uses more battery."
              value={isStayConnectedEnabled}
              onChange={value => dispatch(preferencesChanged({ isStayConnectedEnabled: value }))}
            />
          )}
        </ListCard>
        {areNotificationsEnabled && (
          <>
            <SectionHeader title="Rooms" />
            <RoomLevelList />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
