import { View } from 'react-native';

import type { RecordingExport } from '../../../api/generated';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatDay, formatTime } from '../../../utils/format';
import { useServerTime } from '../../base/connection/useServerTime';
import { ValueBox } from './ValueBox';

export function EarlierExports({ earlierExports }: Pick<RecordingExport, 'earlierExports'>) {
  const styles = useStyles();
  const nowMs = useServerTime(60_000);

  if (earlierExports.length === 0) {
    return null;
  }
  return (
    <>
      <View style={styles.header}>
        <Text variant="heading" role="heading">
          Earlier exports
        </Text>
        <Text color="onSurfaceVariant">
          These are still valid. They were saved before the transcript was finished, or before a
          speaker deleted their account.
        </Text>
      </View>
      {earlierExports.map(({ verificationHash, issuedAt }) => (
        <ValueBox
          key={verificationHash}
          label={`${formatDay(issuedAt, nowMs)}, ${formatTime(issuedAt)}`}
          value={verificationHash}
        />
      ))}
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  header: { gap: spacing.xs, marginTop: spacing.sm },
}));
