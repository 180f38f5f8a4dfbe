import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../../theme/layout';
import { makeStyles } from '../../../theme/theme';

const PILL_HEIGHT = 48;
export const EMERGENCY_BANNER_HEIGHT = PILL_HEIGHT + spacing.xs;

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

interface Props {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  onPress?: () => void;
  action?: { label: string; onPress: () => void };
}

export function EmergencyPill({
  icon,
  title,
  subtitle,
  onPress,
  action,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  return (
    <View role="alert" style={styles.pill}>
      <Touchable isReadOnly={!onPress} onPress={onPress} style={styles.summary}>
        <Icon icon={icon} color="onError" />
        <View style={styles.texts}>
          <Text variant="label" color="onError" ellipsizeMode="middle" {...TEXT_PROPS}>
            {title}
          </Text>
          <Text variant="micro" color="onError" {...TEXT_PROPS}>
            {subtitle}
          </Text>
        </View>
      </Touchable>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <View style={styles.actionLabel}>
            <Text variant="label" color="error" {...TEXT_PROPS}>
              {action.label}
            </Text>
          </View>
        </Touchable>
      )}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs,
    marginHorizontal: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.error,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: PILL_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  texts: { flex: 1 },
  action: { height: MIN_TOUCH_SIZE, paddingVertical: 6 },
  actionLabel: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.onError,
  },
}));
