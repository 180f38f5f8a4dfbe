import AudioLines from 'lucide-react-native/icons/audio-lines';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../theme/layout';
import { darkTheme, makeStyles, ThemeContext } from '../../../theme/theme';
import { LevelMeter } from '../../base/mediaSession/LevelMeter';
import { microphoneTestSwitched } from '../conferenceSlice';

/** Shows the microphone's level on request, because opening it interrupts other apps' audio. */
export function MicrophoneTestButton() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isTesting = useAppSelector(state => state.conference.isTestingMicrophone);

  useEffect(() => () => void dispatch(microphoneTestSwitched(false)), [dispatch]);

  return (
    <Touchable
      aria-label={isTesting ? 'Stop microphone test' : 'Test microphone'}
      onPress={() => dispatch(microphoneTestSwitched(!isTesting))}
      style={styles.button}
    >
      <ThemeContext value={darkTheme}>
        {isTesting ? (
          <LevelMeter direction="loopback" height={22} />
        ) : (
          <Icon icon={AudioLines} size={18} color="onMedia" />
        )}
      </ThemeContext>
      <Text variant="label" color="onMedia" maxFontSizeMultiplier={1.3}>
        {isTesting ? 'Stop' : 'Test mic'}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  button: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
