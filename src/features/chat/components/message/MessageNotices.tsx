import type { LucideIcon } from 'lucide-react-native';
import Lock from 'lucide-react-native/icons/lock';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { ColorName } from '../../../../theme/colors';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles } from '../../../../theme/theme';
import type { DecryptedMessage } from '../../lib/encryptedMessages';

function NoticeLine({ icon, text, color }: { icon: LucideIcon; text: string; color: ColorName }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon icon={icon} size={15} color={color} />
      <Text variant="caption" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** A row of the chat that is not a message. */
export function NoticeRow({ icon, text }: { icon: LucideIcon; text: string }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <NoticeLine icon={icon} color="onSurfaceVariant" text={text} />
    </View>
  );
}

/** Stands for a run of messages whose key this phone was never given. */
export function UnavailableHistoryNotice() {
  return (
    <NoticeRow
      icon={Lock}
      text="Earlier messages were encrypted before you joined, set up this phone or reset your keys, so they can’t be read here."
    />
  );
}

interface Props {
  message: DecryptedMessage;
  color: ColorName;
}

/** Replaces the text of a bubble that has no verified content. */
export function UnreadableText({ message, color }: Props) {
  const icon = message.unreadableStatus === 'rejected' ? ShieldAlert : Lock;
  return <NoticeLine icon={icon} text={message.body} color={color} />;
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  line: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1, paddingVertical: 1.5 },
  row: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.xl,
    marginVertical: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceVariant,
  },
}));
