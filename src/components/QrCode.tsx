import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { makeStyles, useTheme } from '../theme/theme';

interface Props {
  text: string;
  /** Read by screen readers. */
  label: string;
  size: number;
}

/** Dark on light in both themes, because many scanners cannot read an inverted code. */
export function QrCode({ text, label, size }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View accessible role="img" aria-label={label} style={styles.quietZone}>
      <QRCode
        value={text}
        size={size}
        color={colors.mediaBackground}
        backgroundColor={colors.onMedia}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  quietZone: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.onMedia,
  },
}));
