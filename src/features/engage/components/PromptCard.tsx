import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import type { ColorName } from '../../../theme/colors';
import { makeStyles } from '../../../theme/theme';

/** The card shares its screen with the talk button or the stage, so it cannot grow much. */
export const PROMPT_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.4 };

interface Props extends TouchableProps {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  /** The line under the title. */
  children: ReactNode;
  actionLabel: string;
}

/** Points from a room's main tab to something on the Engage tab that needs attention. */
export function PromptCard({
  icon,
  iconColor,
  title,
  children,
  actionLabel,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Touchable {...props} style={[styles.card, style]}>
      <Icon icon={icon} size={22} color={iconColor} />
      <View style={styles.texts}>
        <Text variant="bodyStrong" {...PROMPT_TEXT_PROPS}>
          {title}
        </Text>
        {children}
      </View>
      <View style={styles.action}>
        <Text variant="label" color="primary" {...PROMPT_TEXT_PROPS}>
          {actionLabel}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, raisedSurface, spacing }) => ({
  card: {
    ...raisedSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  texts: { flex: 1 },
  action: {
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
