import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { Text } from '../../../../components/Text';
import { makeStyles } from '../../../../theme/theme';

interface Props {
  icon: LucideIcon;
  title: string;
  summary: string;
  cancelLabel: string;
  onCancel: () => void;
}

/** Names the message that the user is replying to or editing. */
export function ComposerContextBar({ icon, title, summary, cancelLabel, onCancel }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon icon={icon} size={18} color="primary" />
      <View style={styles.texts}>
        <Text variant="label" color="primary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="onSurfaceVariant"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
        >
          {summary}
        </Text>
      </View>
      <IconButton icon={X} label={cancelLabel} variant="plain" onPress={onCancel} />
    </View>
  );
}

const useStyles = makeStyles(({ raisedSurface, spacing }) => ({
  bar: {
    ...raisedSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xs,
    paddingLeft: spacing.lg,
    borderRadius: 22,
  },
  texts: { flex: 1 },
}));
