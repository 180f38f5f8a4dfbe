import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { makeStyles } from '../../../theme/theme';
import type { SharedItems } from '../useSharedItems';
import { PinSummarySkeleton } from './PinSummary';
import { SharingControl } from './SharingControl';

/** The card over the foot of the map. `children` show once the room's pins have loaded. */
export function MapPanel({
  shared: { isLoaded, error, refetch },
  children,
}: PropsWithChildren<{ shared: SharedItems }>) {
  const styles = useStyles();
  const placeholder = error ? (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={`Locations didn’t load. ${getErrorMessage(error)}`}
      action={{ label: 'Try again', onPress: refetch }}
    />
  ) : (
    <PinSummarySkeleton />
  );

  return (
    <Card style={styles.card}>
      {isLoaded ? children : placeholder}
      <SharingControl />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: spacing.md },
}));
