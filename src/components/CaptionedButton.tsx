import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { makeStyles } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  icon: LucideIcon;
  caption: string;
  isHighlighted?: boolean;
}

/** A round button with its name underneath. */
export function CaptionedButton({ icon, caption, isHighlighted, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable style={styles.button} {...props}>
      <View style={[styles.circle, isHighlighted && styles.highlightedCircle]}>
        <Icon icon={icon} color={isHighlighted ? 'onPrimary' : 'onSurface'} />
      </View>
      <Text
        variant="micro"
        color={isHighlighted ? 'primary' : 'onSurfaceVariant'}
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {caption}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  highlightedCircle: { backgroundColor: colors.primary },
}));
