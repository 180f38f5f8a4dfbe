import VolumeOff from 'lucide-react-native/icons/volume-off';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';

/** Replaces the audible room's card while there is no such room. */
export function NotListeningCard() {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <IconTile icon={VolumeOff} tone="warning" size={46} />
      <View style={styles.texts}>
        <Text variant="heading" maxFontSizeMultiplier={1.5}>
          You’re not listening to any room
        </Text>
        <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.5}>
          Switch one on to hear it.
        </Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
}));
