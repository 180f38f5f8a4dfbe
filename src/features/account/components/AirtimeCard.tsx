import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { formatTime } from '../../../utils/format';
import { useServerTime } from '../../base/connection/useServerTime';
import { useCurrentUser } from '../../base/session/useCurrentUser';

const CLOCK_INTERVAL_MS = 30_000;

/** After a change of time zone, the current period still ends at midnight in the earlier zone. */
function describeResetTime(resetsAt: Date): string {
  const isMidnight = resetsAt.getHours() === 0 && resetsAt.getMinutes() === 0;
  return `Resets at ${isMidnight ? 'midnight' : formatTime(resetsAt)}`;
}

export function AirtimeCard() {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { airtimeTodaySec, airtimeResetsAt, limits } = useCurrentUser();
  const resetsAt = new Date(airtimeResetsAt);
  const usedSec = useServerTime(CLOCK_INTERVAL_MS) < resetsAt.getTime() ? airtimeTodaySec : 0;
  const usedMinutes = Math.floor(usedSec / 60);
  const limitSec = limits.dailyAirtimeSec;
  const usedPercent = limitSec === null ? 0 : Math.min(100, Math.floor((usedSec / limitSec) * 100));

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading">Airtime today</Text>
        <Text variant="heading" isTabular>
          {usedMinutes}
          <Text variant="label" color="onSurfaceVariant">
            {limitSec === null ? ' min' : ` of ${limitSec / 60} min`}
          </Text>
        </Text>
      </View>
      {limitSec === null ? (
        <Text variant="caption" color="onSurfaceVariant">
          Your plan has no daily limit.
        </Text>
      ) : (
        <>
          <ProgressBar
            label="Airtime used"
            fraction={usedPercent / 100}
            color={usedSec >= limitSec ? 'warning' : 'primary'}
          />
          <View style={styles.row}>
            <Text variant="caption" color="onSurfaceVariant">
              {describeResetTime(resetsAt)}
            </Text>
            <Button
              label="Get unlimited"
              variant="text"
              size="compact"
              style={styles.action}
              onPress={() => navigation.navigate('Plans', { reason: 'airtime' })}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  action: { marginVertical: -spacing.md, marginHorizontal: -spacing.lg },
}));
