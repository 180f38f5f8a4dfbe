import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Mic from 'lucide-react-native/icons/mic';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import Wifi from 'lucide-react-native/icons/wifi';
import { View } from 'react-native';

import { useDependencies } from '../../../app/dependencies';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { ListSkeleton } from '../../../components/Skeleton';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import { requestMicrophonePermission } from '../../base/mediaSession/devicePermissions';
import { selectAreNotificationsOn } from '../../notifications/notificationSelectors';
import { type Finding, listFindings, type Remedy, type Topic } from '../listFindings';
import { selectIsCheckRunning } from '../radioCheckSlice';
import { usePhoneSettings } from '../usePhoneSettings';

const TOPICS = {
  microphone: { title: 'Microphone', icon: Mic },
  notifications: { title: 'Notifications', icon: Bell },
  battery: { title: 'Battery', icon: BatteryMedium },
  volume: { title: 'Volume', icon: Volume2 },
  network: { title: 'Network', icon: Wifi },
};

const STATUSES = {
  ok: { label: 'OK', icon: CircleCheck, color: 'receive' },
  problem: { label: 'Needs attention', icon: TriangleAlert, color: 'warning' },
  unknown: { label: 'Not tested', icon: CircleDashed, color: 'onSurfaceVariant' },
} as const;

function RemedyButton({ remedy }: { remedy: Remedy }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const { backgroundActivity, crashReporter, systemUi } = useDependencies().services;
  const actions: Record<Remedy, { label: string; onPress: () => unknown }> = {
    allowMicrophone: {
      label: 'Allow microphone',
      onPress: () => dispatch(requestMicrophonePermission()),
    },
    openSystemSettings: { label: 'Open Settings', onPress: () => systemUi.openSettings() },
    openNotificationSettings: {
      label: 'Turn on',
      onPress: () => navigation.navigate('NotificationSettings'),
    },
    openBatterySettings: {
      label: 'Battery settings',
      onPress: () => backgroundActivity.openBatterySettings().catch(crashReporter.reportError),
    },
  };
  return <Button variant="tonal" size="compact" style={styles.remedy} {...actions[remedy]} />;
}

function renderFinding([topic, { status, message, remedy }]: [Topic, Finding]) {
  const { label, ...iconProps } = STATUSES[status];
  return (
    <View key={topic}>
      <ListRow
        {...TOPICS[topic]}
        subtitle={message}
        subtitleColor={status === 'problem' ? 'warning' : undefined}
        trailing={
          <View accessible role="img" aria-label={label}>
            <Icon size={22} {...iconProps} />
          </View>
        }
      />
      {remedy && <RemedyButton remedy={remedy} />}
    </View>
  );
}

export function FindingList() {
  const settings = usePhoneSettings();
  const isMicrophoneDenied = useAppSelector(state => state.mediaSession.isMicrophoneDenied);
  const areNotificationsOn = useAppSelector(
    state => selectAreNotificationsOn(state) && !state.notifications.hasRegistrationFailed,
  );
  const isOffline = useAppSelector(selectIsOffline);
  const isCheckRunning = useAppSelector(selectIsCheckRunning);
  const outcome = useAppSelector(state => state.radioCheck.outcome);

  if (!settings) {
    return <ListSkeleton rowCount={5} />;
  }
  const facts = {
    ...settings,
    isMicrophoneDenied,
    areNotificationsOn,
    isOffline,
    isCheckRunning,
    outcome,
  };
  return <ListCard>{listFindings(facts).map(renderFinding)}</ListCard>;
}

const useStyles = makeStyles(({ spacing }) => ({
  // Aligned with the row's text.
  remedy: { alignSelf: 'flex-start', marginLeft: 48, marginBottom: spacing.md },
}));
