import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import type { Quota } from '../../../api/generated';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useCurrentUser } from '../../../features/base/session/useCurrentUser';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { formatFileSize } from '../../../utils/format';

interface MeterProps extends Quota {
  label: string;
  isFull?: boolean;
  formatValue?: (value: number) => string;
}

function QuotaMeter({
  label,
  used,
  limit,
  isFull = used >= limit,
  formatValue = String,
}: MeterProps) {
  const styles = useStyles();
  return (
    <View style={styles.meter}>
      <View style={styles.labels}>
        <Text variant="heading">{label}</Text>
        <Text variant="heading" isTabular>
          {formatValue(used)}
          <Text variant="label" color="onSurfaceVariant">{` of ${formatValue(limit)}`}</Text>
        </Text>
      </View>
      <ProgressBar
        label={label}
        fraction={Math.min(1, used / limit)}
        color={isFull ? 'warning' : 'primary'}
      />
    </View>
  );
}

export function StorageCard({ quota: { used, limit } }: { quota: Quota }) {
  const navigation = useMainNavigation();
  const { inputLimits, tier } = useCurrentUser();
  const isFull = used + inputLimits.uploadMaxBytes > limit;
  const status =
    used < limit ? `Only ${formatFileSize(limit - used)} left.` : 'Your storage is full.';

  return (
    <Card>
      <QuotaMeter
        label="Storage"
        used={used}
        limit={limit}
        isFull={isFull}
        formatValue={formatFileSize}
      />
      {isFull ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={`${status} Delete uploads below to send more. Talk and text still work.`}
        />
      ) : (
        <Text variant="caption" color="onSurfaceVariant">
          The photos, videos, voice messages and files that you’ve sent, in all rooms.
        </Text>
      )}
      {tier !== 'premium' && (
        <Button
          label="Get more storage"
          variant={isFull ? 'primary' : 'secondary'}
          onPress={() => navigation.navigate('Plans', { reason: 'storage' })}
        />
      )}
    </Card>
  );
}

export function RoomQuotaCard({ owned, joined }: { owned: Quota; joined: Quota }) {
  return (
    <Card>
      <QuotaMeter label="Rooms you own" {...owned} />
      {owned.used >= owned.limit && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="To create another, delete a room or hand it to a member in Room info."
        />
      )}
      <QuotaMeter label="Rooms you’re in" {...joined} />
      {joined.used >= joined.limit && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message="To join another, leave a room in Room info. Direct talks and waiting rooms count too."
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  meter: { gap: spacing.sm },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
