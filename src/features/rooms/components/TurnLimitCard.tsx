import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import type { NewRoom } from '../../../api/generated';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useCurrentUser } from '../../base/session/useCurrentUser';

const STEP_SEC = 5;

export function TurnLimitCard({ control }: { control: Control<NewRoom> }) {
  const styles = useStyles();
  const { turnLimitDefaultSec, turnLimitMinSec, turnLimitMaxSec } = useCurrentUser().inputLimits;
  const { field } = useController({ control, name: 'turnLimitSec' });
  const value = field.value ?? turnLimitDefaultSec;

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="heading" maxFontSizeMultiplier={1.7}>
          Turn limit
        </Text>
        <Badge label={`${value} s`} />
      </View>
      <Slider
        label="Turn limit"
        valueText={`${value} seconds`}
        value={value}
        min={turnLimitMinSec}
        max={turnLimitMaxSec}
        step={STEP_SEC}
        onChange={field.onChange}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: 0, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
