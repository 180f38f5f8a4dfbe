import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { makeStyles } from '../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.2;

interface Props {
  icon: LucideIcon;
  message: string;
  action: { label: string; disabled?: boolean; onPress: () => void };
}

/** A request below a room's header. It is thin, to leave room for the talk button or the stage. */
export function PromptBar({ icon, message, action }: Props) {
  const styles = useStyles();
  return (
    <View role="status" aria-live="polite" style={styles.bar}>
      <Icon icon={icon} size={18} color="primary" />
      <Text
        variant="caption"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <Button {...action} variant="text" size="compact" maxFontSizeMultiplier={MAX_FONT_SCALE} />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryContainer,
  },
  message: { flex: 1, marginLeft: spacing.sm },
}));
