import { View } from 'react-native';

import { Text } from '../../../../components/Text';
import { makeStyles } from '../../../../theme/theme';
import { useCurrentUser } from '../../../base/session/useCurrentUser';
import { describeEntry } from '../../lib/chatLabels';
import type { ChatEntry } from '../../lib/messageContent';

/** Says which message a sheet is about, because the sheet can cover it. */
export function MessageSummary({ entry }: { entry: ChatEntry }) {
  const styles = useStyles();
  const userId = useCurrentUser().id;
  return (
    <View style={styles.summary}>
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
        {describeEntry(entry, userId)}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  summary: { padding: spacing.md, borderRadius: radius.lg, backgroundColor: colors.background },
}));
