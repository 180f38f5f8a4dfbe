import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useAppSelector } from '../../../app/redux';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { makeStyles } from '../../../theme/theme';
import { selectIsOffline } from '../../base/connection/connectionSlice';
import type { SharedItems } from '../useSharedItems';
import { MeetPinSummarySkeleton } from './MeetPinSummary';
import { SharingControl } from './SharingControl';

/** The card over the foot of the map. `children` show once the phone knows the room's pins. */
export function MapPanel({
  shared: { items, isLoaded, error, refetch },
  children,
}: PropsWithChildren<{ shared: SharedItems }>) {
  const styles = useStyles();
  // The header reports a lost connection. A banner below a pin would cover a small screen's map.
  const isOffline = useAppSelector(selectIsOffline);
  const hasStoredPin = items.some(item => item.type === 'pin');

  return (
    <Card style={styles.card}>
      {isLoaded || hasStoredPin ? children : !error && <MeetPinSummarySkeleton />}
      {!isLoaded && error && !(isOffline && hasStoredPin) && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message={`Locations didn’t load. ${getErrorMessage(error)}`}
          action={{ label: 'Try again', onPress: refetch }}
        />
      )}
      <SharingControl />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.md },
}));
