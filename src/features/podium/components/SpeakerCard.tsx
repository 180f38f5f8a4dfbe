import { StyleSheet, View } from 'react-native';

import { useMeasuredSize } from '../../../components/useMeasuredSize';
import { makeStyles } from '../../../theme/theme';
import { SpeakerList } from './SpeakerList';

const MIN_ROW_HEIGHT = 132;

/** The speakers, in the height that the presentation leaves. */
export function SpeakerCard() {
  const styles = useStyles();
  const { size, onLayout } = useMeasuredSize();
  const isTall = size.height >= MIN_ROW_HEIGHT;

  return (
    <View onLayout={onLayout} style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        <SpeakerList layout={isTall ? 'row' : 'strip'} avatarSize={isTall ? 56 : 34} />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ radius, raisedSurface }) => ({
  card: {
    ...raisedSurface,
    flexGrow: 1,
    minHeight: 56,
    overflow: 'hidden',
    borderRadius: radius.card,
  },
}));
