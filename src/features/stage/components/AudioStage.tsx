import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../app/redux';
import { radius, spacing } from '../../../theme/layout';
import { darkTheme, ThemeContext } from '../../../theme/theme';
import { selectIsMicrophoneOn } from '../../call/callSelectors';
import { LevelMeter } from '../../live/components/LevelMeter';
import { SpeakerGrid } from './SpeakerGrid';
import { StageArtwork } from './StageArtwork';

/** Fills the stage with its speakers while nothing is presented. It is dark in both themes. */
export function AudioStage() {
  const isMicrophoneOn = useAppSelector(selectIsMicrophoneOn);
  return (
    <ThemeContext value={darkTheme}>
      <View style={styles.frame}>
        <StageArtwork variant="live" />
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
