import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { radius, spacing } from '../../../theme/layout';
import { darkTheme, ThemeContext } from '../../../theme/theme';
import { LevelMeter } from '../../base/mediaSession/LevelMeter';
import { selectIsMicrophoneOn } from '../../call/callSelectors';
import { PodiumArtwork } from './PodiumArtwork';
import { SpeakerGrid } from './SpeakerGrid';

/** Fills the stage with its speakers while nothing is presented. It is dark in both themes. */
export function SpeakerPanel() {
  const isMicrophoneOn = useAppSelector(selectIsMicrophoneOn);
  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.frame}>
        <PodiumArtwork variant="live" />
        <View style={styles.content}>
          <SpeakerGrid isLarge />
          <View style={styles.meter}>
            <LevelMeter direction={isMicrophoneOn ? 'outgoing' : 'incoming'} />
          </View>
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  frame: {
    ...darkTheme.raisedSurface,
    flexGrow: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
  },
  content: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  meter: { alignItems: 'center' },
});
