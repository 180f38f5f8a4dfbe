import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pin from 'lucide-react-native/icons/pin';
import Timer from 'lucide-react-native/icons/timer';

import { type RootState, useAppSelector } from '../../../../app/redux';
import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { makeStyles } from '../../../../theme/theme';
import { formatTime } from '../../../../utils/format';
import { selectIsReadByOthers } from '../../chatSelectors';
import { type ChatEntry, isSent } from '../../lib/messageContent';
import { useMessageCommands } from '../../MessageCommandsContext';
import { getBubbleColors } from './bubbleTheme';

const DELIVERY_STATES = {
  queued: { icon: Clock, label: 'Waiting to send' },
  failed: { icon: CircleAlert, label: 'Not sent' },
  sent: { icon: Check, label: 'Sent' },
  read: { icon: CheckCheck, label: 'Read' },
};

function selectDeliveryState(state: RootState, entry: ChatEntry) {
  if (isSent(entry)) {
    return selectIsReadByOthers(state, entry) ? DELIVERY_STATES.read : DELIVERY_STATES.sent;
  }
  return entry.errorCode ? DELIVERY_STATES.failed : DELIVERY_STATES.queued;
}

/** The time and ticks. It also opens the message menu, for those who cannot touch and hold. */
export function MessageStatus({ entry, isOwn }: { entry: ChatEntry; isOwn: boolean }) {
  const styles = useStyles();
  const { openMenu } = useMessageCommands();
  const delivery = useAppSelector(state => (isOwn ? selectDeliveryState(state, entry) : undefined));
  const color = getBubbleColors(isOwn).secondary;
  const message = isSent(entry) ? entry : undefined;
  const time = `${message?.editedAt ? 'Edited · ' : ''}${formatTime(entry.createdAt)}`;
  const labels = [
    time,
    delivery?.label,
    message?.pinned && 'Pinned',
    message?.expiresAt && 'Disappears',
  ];

  return (
    <Touchable
      aria-label={`${labels.filter(Boolean).join(', ')}. Message options`}
      hitSlop={14}
      onPress={() => openMenu(entry)}
      style={styles.status}
    >
      {message?.pinned && <Icon icon={Pin} size={11} color={color} />}
      {message?.expiresAt && <Icon icon={Timer} size={11} color={color} />}
      <Text variant="micro" color={color} style={styles.time}>
        {time}
      </Text>
      {delivery && <Icon icon={delivery.icon} size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ typography }) => ({
  status: { flexDirection: 'row', alignItems: 'center', gap: 3, minHeight: 17, marginLeft: 'auto' },
  time: { fontFamily: typography.body.fontFamily },
}));
