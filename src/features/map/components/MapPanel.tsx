import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { makeStyles } from '../../../theme/theme';
import type { SharedItems } from '../useSharedItems';
import { PinSummarySkeleton } from './PinSummary';
import { SharingControl } from './SharingControl';

/** The card over the foot of the map. `children` show once the phone knows the room's pins. */
export function MapPanel({
  shared: { items, isLoaded, error, refetch },
  children,
}: PropsWithChildren<{ shared: SharedItems }>) {
  const styles = useStyles();
  const hasStoredPin = items.some(item => item.type === 'pin');

  return (
    <Card style={styles.card}>
      {isLoaded || hasStoredPin ? children : !error && <PinSummarySkeleton />}
      {!isLoaded && error && (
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
