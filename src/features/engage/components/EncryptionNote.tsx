import LockOpen from 'lucide-react-native/icons/lock-open';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';

/** Renders only in an encrypted room. */
export function EncryptionNote({
  subject,
}: {
  subject: 'Polls' | 'Quizzes' | 'Questions' | 'Events';
}) {
  const styles = useStyles();
  if (!useRoom().encrypted) {
    return null;
  }
  return (
    <View style={styles.row}>
      <Icon icon={LockOpen} size={14} color="onSurfaceVariant" />
      <Text variant="caption" color="onSurfaceVariant" style={styles.message}>
        {subject} aren’t end-to-end encrypted.
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: spacing.xs },
  message: { flexShrink: 1 },
}));
