import Maximize from 'lucide-react-native/icons/maximize-2';
import { View } from 'react-native';

import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { useMainNavigation } from '../../../navigation/types';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';

/** Names what is on the stage, and opens it in full screen. A long `title` leaves `detail` visible. */
export function ContentCaption({ title, detail }: { title: string; detail: string }) {
  const styles = useStyles();
  const navigation = useMainNavigation();
  const { id: roomId } = useRoom();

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
      <IconButton
        icon={Maximize}
        label="Full screen"
        variant="plain"
        onPress={() => navigation.navigate('PodiumFullScreen', { roomId })}
      />
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.md,
    paddingLeft: spacing.xs,
  },
  title: { flexShrink: 1 },
  detail: { flexGrow: 1, flexShrink: 0 },
}));
