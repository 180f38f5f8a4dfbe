import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  /** 0 sets no limit. */
  titleLineCount?: number;
  subtitle?: string;
  /** 0 sets no limit. */
  subtitleLineCount?: number;
  subtitleColor?: ColorName;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** The current setting, shown beside the title, or below it where both do not fit. */
  value?: string;
  /** Replaces the chevron. Pass `null` for neither. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleLineCount = 2,
  subtitle,
  subtitleLineCount,
  subtitleColor = 'onSurfaceVariant',
  icon,
  leading,
  value,
  trailing,
  isDestructive,
  ...props
}: ListRowProps) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && trailing === undefined && !isDestructive;

  return (
    <Container style={styles.row} {...props}>
      {icon && <IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text
            variant="heading"
            color={isDestructive ? 'error' : 'onSurface'}
            numberOfLines={titleLineCount}
            maxFontSizeMultiplier={1.7}
            style={styles.title}
          >
            {title}
          </Text>
          {value ? (
            <Text variant="caption" color="onSurfaceVariant">
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />}
    </Container>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
