import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { FullScreenButton } from './FullScreenButton';

/** Names what is on the stage, and opens it in full screen. A long `title` leaves `detail` visible. */
export function ContentCaption({ title, detail }: { title: string; detail: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </Text>
      <Text
        variant="caption"
        color="onSurfaceVariant"
        aria-live="polite"
        maxFontSizeMultiplier={1.4}
        style={styles.detail}
      >
        {`· ${detail}`}
      </Text>
      <FullScreenButton />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  title: { flexShrink: 1 },
  detail: { flexGrow: 1, flexShrink: 0 },
}));
