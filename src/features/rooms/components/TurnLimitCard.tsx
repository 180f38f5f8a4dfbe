import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Slider } from '../../../components/Slider';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useCurrentUser } from '../../base/session/useCurrentUser';

const STEP_SEC = 5;

interface Props {
  value: number;
  onChange: (turnLimitSec: number) => void;
}

export function TurnLimitCard({ value, onChange }: Props) {
  const styles = useStyles();
  const { turnLimitMinSec, turnLimitMaxSec } = useCurrentUser().inputLimits;

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="heading">Turn limit</Text>
        <Badge label={`${value} s`} />
      </View>
      <Slider
        label="Turn limit"
        valueText={`${value} seconds`}
        value={value}
        min={turnLimitMinSec}
        max={turnLimitMaxSec}
        step={STEP_SEC}
        onChange={onChange}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: 0, paddingBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
