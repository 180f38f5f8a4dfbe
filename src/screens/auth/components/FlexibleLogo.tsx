import { StyleSheet, View } from 'react-native';

import { Logo } from '../../../components/Logo';
import { useMeasuredSize } from '../../../components/useMeasuredSize';

const MIN_SIZE = 48;
const MAX_SIZE = 184;

/** Takes the height that its column has left, and is omitted below `MIN_SIZE`. */
export function FlexibleLogo() {
  const { size, onLayout } = useMeasuredSize();
  return (
    <View style={styles.frame} onLayout={onLayout}>
      {size.height >= MIN_SIZE && (
        <View style={styles.logo}>
          <Logo size={size.height} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, alignSelf: 'stretch', maxHeight: MAX_SIZE },
  // Absolute, so that the logo's size does not affect the measured height.
  logo: { position: 'absolute', left: 0, right: 0, alignItems: 'center' },
});
