import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { PermissionBanner } from '../../../components/PermissionBanner';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import type { SharedItems } from '../useSharedItems';
import { MeetPinSummarySkeleton } from './MeetPinSummary';
import { SharingButton } from './SharingButton';

const FAILURE_MESSAGES = {
  denied: 'Location access is off. You see only others.',
  unavailable: 'We can’t find you. Check that location is turned on.',
};

interface Props {
  shared: SharedItems;
  isExpanded: boolean;
  onToggle: () => void;
}

/** What the collapsed sheet shows. `children` appear once the phone knows the room's pins. */
export function OverviewHeader({
  shared: { items, plan, isLoaded, error, refetch },
  isExpanded,
  onToggle,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const failure = useAppSelector(state => state.map.failure);
  // The screen's header reports a lost connection. A banner would cover a small screen's map.
  const isOffline = useAppSelector(selectIsOffline);
  const hasStoredItems = plan !== undefined || items.some(item => item.type !== 'member');

  return (
    <View style={styles.header}>
      {isLoaded || hasStoredItems ? children : !error && <MeetPinSummarySkeleton />}
      {!isLoaded && error && !(isOffline && hasStoredItems) && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={
            isOffline
              ? 'Locations appear once you’re connected.'
              : `Locations didn’t load. ${getErrorMessage(error)}`
          }
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      {failure && <PermissionBanner icon={LocateOff} message={FAILURE_MESSAGES[failure]} />}
      <View style={styles.row}>
        <Touchable
          aria-label="People on the map"
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={onToggle}
        >
          <Text variant="title" maxFontSizeMultiplier={1.3}>
            People
          </Text>
          <Icon icon={isExpanded ? ChevronDown : ChevronUp} size={18} color="onSurfaceVariant" />
        </Touchable>
        <SharingButton />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  toggle: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
  },
}));
