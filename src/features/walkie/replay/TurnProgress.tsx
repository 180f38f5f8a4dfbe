import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatDuration } from '../../../utils/format';

const UPDATE_INTERVAL_MS = 100;

/** The position in the turn that is being replayed. */
export function TurnProgress({ durationMs }: { durationMs: number }) {
  const styles = useStyles();
  const turnStartMs = useAppSelector(state => state.replay.turnStartMs);
  const [nowMs, setNowMs] = useState(() => performance.now());
  const positionMs = Math.min(Math.max(0, nowMs - turnStartMs), durationMs);

  useEffect(() => {
    const timer = setInterval(() => setNowMs(performance.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.row}>
      <ProgressBar label="Played" fraction={positionMs / durationMs} style={styles.bar} />
      <Text variant="micro" color="primary" isTabular>
        {formatDuration(positionMs / 1000)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bar: { flex: 1, height: 6 },
}));
