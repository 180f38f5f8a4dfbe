import ShieldOff from 'lucide-react-native/icons/shield-off';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { OfflineBanner } from '../../features/base/connection/OfflineBanner';
import { useRoom } from '../../features/base/rooms/RoomContext';
import { InviteList } from '../../features/invites/components/InviteList';
import { ModerationLog } from '../../features/members/components/ModerationLog';
import { PeoplePanel } from '../../features/members/components/PeoplePanel';
import { useHostTasks } from '../../features/members/useHostTasks';
import type { MainScreenProps } from '../../navigation/types';
import { makeStyles } from '../../theme/theme';
import { ReportList } from './components/ReportList';

const PANELS = {
  people: PeoplePanel,
  invites: InviteList,
  log: ModerationLog,
  reports: ReportList,
};

export function HostToolsScreen({ navigation, route }: MainScreenProps<'HostTools'>) {
  const styles = useStyles();
  const room = useRoom();
  const { reportCount } = useHostTasks();
  const { tab = 'people' } = route.params;
  const Panel = PANELS[tab];
  const tabs = [
    { value: 'people', label: 'People' },
    { value: 'invites', label: 'Invites' },
    { value: 'log', label: 'Log' },
    { value: 'reports', label: reportCount > 0 ? `Reports · ${reportCount}` : 'Reports' },
  ] as const;

  return (
    <Screen>
      <Header title="Host tools" subtitle={room.name} />
      {room.permissions.includes('moderate') ? (
        <>
          <View style={styles.tabs}>
            <SegmentedControl
              label="Host tools"
              options={tabs}
              value={tab}
              onChange={value => navigation.setParams({ tab: value })}
            />
            <OfflineBanner />
          </View>
          <Panel />
        </>
      ) : (
        <EmptyState
          icon={ShieldOff}
          tone="neutral"
          title="You’re no longer a co-host"
          message="Only the host and co-hosts can use these tools."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));
