import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { View } from 'react-native';

import { Icon } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import type { ColorName } from '../../../../theme/colors';
import { makeStyles } from '../../../../theme/theme';

/** Marks a message or pin that its author's current safety number does not cover. */
export function FormerKeyLabel({ color = 'onSurfaceVariant' }: { color?: ColorName }) {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <Icon icon={ShieldAlert} size={12} color={color} />
      <Text variant="micro" color={color} maxFontSizeMultiplier={1.4} style={styles.text}>
        Earlier safety number
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
}));
