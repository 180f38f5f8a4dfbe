import { View } from 'react-native';

import type { Report } from '../../../api/generated';
import { Text } from '../../../components/Text';
import {
  BUBBLE_PADDING,
  BUBBLE_RADIUS,
} from '../../../features/chat/components/message/bubbleTheme';
import { makeStyles } from '../../../theme/theme';
import { ReportedMessage } from './ReportedMessage';

export function ReportedContent({ report: { message, questionText } }: { report: Report }) {
  const styles = useStyles();

  return (
    <View style={styles.bubble}>
      {message && <ReportedMessage copy={message} />}
      {questionText !== null && <Text>{questionText}</Text>}
      <Text variant="caption" color="onSurfaceVariant">
        {(message ?? questionText)
          ? 'As it was when reported'
          : 'It was gone before the report, or the report is over 30 days old.'}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  bubble: {
    gap: spacing.xs,
    paddingHorizontal: BUBBLE_PADDING,
    paddingVertical: spacing.sm,
    borderRadius: BUBBLE_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
}));
