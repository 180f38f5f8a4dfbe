import { StyleSheet, View } from 'react-native';

import type { CallParticipant } from '../../../api/generated';
import { useMeasuredSize } from '../../../components/useMeasuredSize';
import { makeStyles } from '../../../theme/theme';
import { SpeakerList } from './SpeakerList';

/** The largest variant comes first. */
const LIST_VARIANTS = [
  { minHeight: 220, listProps: { layout: 'row', avatarSize: 80 } },
  { minHeight: 132, listProps: { layout: 'row', avatarSize: 56 } },
  { minHeight: 76, listProps: { layout: 'strip', avatarSize: 44, isCentered: true } },
] as const;
const SMALLEST_LIST_PROPS = { layout: 'strip', avatarSize: 34 } as const;

/** The speakers, in the height that the presentation leaves. */
export function SpeakerCard({ onSelect }: { onSelect: (speaker: CallParticipant) => void }) {
  const styles = useStyles();
  const { size, onLayout } = useMeasuredSize();
  const variant = LIST_VARIANTS.find(({ minHeight }) => size.height >= minHeight);

  return (
    <View onLayout={onLayout} style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        <SpeakerList {...(variant?.listProps ?? SMALLEST_LIST_PROPS)} onSelect={onSelect} />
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
