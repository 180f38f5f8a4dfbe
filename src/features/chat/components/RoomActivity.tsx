import AtSign from 'lucide-react-native/icons/at-sign';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { CountBadge } from '../../../components/CountBadge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatTimeOrDay } from '../../../utils/format';
import { useServerTime } from '../../base/connection/useServerTime';
import {
  selectHasFailedMessage,
  selectHasUnreadMention,
  selectUnreadCount,
} from '../chatSelectors';

/** The end of a row in the Rooms list: the time, the unread count and a failed send. */
export function RoomActivity({ roomId, timestamp }: { roomId: string; timestamp?: string }) {
  const styles = useStyles();
  const nowMs = useServerTime(60_000);
  const unreadCount = useAppSelector(state => selectUnreadCount(state, roomId));
  const isMentioned = useAppSelector(state => selectHasUnreadMention(state, roomId));
  const hasFailedMessage = useAppSelector(state => selectHasFailedMessage(state, roomId));

  if (!timestamp && unreadCount === 0 && !hasFailedMessage) {
    return null;
  }
  return (
    <View style={styles.column}>
      {timestamp && (
        <Text
          variant="micro"
          maxFontSizeMultiplier={1.4}
          color={unreadCount > 0 ? 'primary' : 'onSurfaceVariant'}
        >
          {formatTimeOrDay(timestamp, nowMs)}
        </Text>
      )}
      <View style={styles.row}>
        {hasFailedMessage && (
          <View accessible role="img" aria-label="A message was not sent">
            <Icon icon={CircleAlert} color="error" />
          </View>
        )}
        {unreadCount > 0 && (
          <View
            accessible
            role="img"
            aria-label={`${unreadCount} unread${isMentioned ? ', you were mentioned' : ''}`}
            style={styles.row}
          >
            {isMentioned && <Icon icon={AtSign} size={16} color="primary" />}
            <CountBadge count={unreadCount} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  column: { alignItems: 'flex-end', gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minHeight: 20 },
}));
