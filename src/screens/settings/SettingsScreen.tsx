import Bell from 'lucide-react-native/icons/bell';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Ear from 'lucide-react-native/icons/ear';
import Gem from 'lucide-react-native/icons/gem';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Info from 'lucide-react-native/icons/info';
import MapIcon from 'lucide-react-native/icons/map';
import Palette from 'lucide-react-native/icons/palette';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Volume2 from 'lucide-react-native/icons/volume-2';

import { useAppSelector } from '../../app/redux';
import { Avatar } from '../../components/Avatar';
import { LargeHeader } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { AirtimeCard } from '../../features/account/components/AirtimeCard';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { APPEARANCE_NAMES } from '../../features/base/preferences/appearanceNames';
import { useCurrentUser } from '../../features/base/session/useCurrentUser';
import { describeGrant } from '../../features/billing/lib/planGrants';
import { TIER_NAMES } from '../../features/billing/lib/planLabels';
import { selectHasOfflineMaps } from '../../features/map/streets/streetsSlice';
import { selectAreNotificationsOn } from '../../features/notifications/notificationSelectors';
import { useMainNavigation } from '../../navigation/types';
import { AccountActions } from './components/AccountActions';

export function SettingsScreen() {
  const navigation = useMainNavigation();
  const user = useCurrentUser();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const talkButton = useAppSelector(state => state.preferences.talkButton);
  const areNotificationsOn = useAppSelector(selectAreNotificationsOn);
  const hasOfflineMaps = useAppSelector(selectHasOfflineMaps);

  return (
    <Screen>
      <LargeHeader title="Settings" />
      <ScrollBody>
        <OfflineBanner />
        <ListCard>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            subtitleLineCount={1}
            leading={<Avatar profile={user} size={52} />}
            accessibilityHint="Edits your name and photo"
            onPress={() => navigation.navigate('EditProfile')}
          />
        </ListCard>
        <AirtimeCard />
        <ListCard>
          <ListRow
            title="Talk and sound"
            icon={Volume2}
            onPress={() => navigation.navigate('TalkSettings')}
          />
          <ListRow
            title="Talk button"
            icon={CircleDot}
            value={talkButton?.name}
            onPress={() => navigation.navigate('TalkButton')}
          />
          <ListRow
            title="Radio check"
            icon={Ear}
            onPress={() => navigation.navigate('RadioCheck')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            title="Notifications"
            icon={Bell}
            value={areNotificationsOn ? 'On' : 'Off'}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            title="Appearance"
            icon={Palette}
            value={APPEARANCE_NAMES[appearance]}
            onPress={() => navigation.navigate('Appearance')}
          />
          {hasOfflineMaps && (
            <ListRow
              title="Saved areas"
              icon={MapIcon}
              onPress={() => navigation.navigate('SavedAreas')}
            />
          )}
        </ListCard>
        <ListCard>
          <ListRow
            title="Plan"
            subtitle={user.planGrant ? describeGrant(user.planGrant) : undefined}
            icon={Gem}
            value={TIER_NAMES[user.tier]}
            onPress={() => navigation.navigate('Plans')}
          />
          <ListRow
            title="Storage and limits"
            icon={HardDrive}
            onPress={() => navigation.navigate('Usage')}
          />
          <ListRow
            title="Privacy"
            icon={ShieldCheck}
            onPress={() => navigation.navigate('Privacy')}
          />
          <ListRow title="About" icon={Info} onPress={() => navigation.navigate('About')} />
        </ListCard>
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}
