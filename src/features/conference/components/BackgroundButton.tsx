import { Image } from 'expo-image';
import Ban from 'lucide-react-native/icons/ban';
import Droplet from 'lucide-react-native/icons/droplet';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getSceneImage, type VideoBackground } from '../../../platform/videoEffects';
import { SCENE_IDS, VIDEO_SCENES } from '../../../platform/videoScenes';
import { makeStyles } from '../../../theme/theme';
import { preferencesChanged } from '../../base/preferences/preferencesSlice';
import { CALL_BUTTON_SIZE } from '../../call/components/CallToggle';
import { CameraPreview } from './CameraPreview';

/** The height of the sheet without its preview, and of a margin above the sheet. */
const RESERVED_HEIGHT = 430;
const PREVIEW_HEIGHT_RANGE = { minHeight: 130, maxHeight: 300 };

interface Option {
  background: VideoBackground;
  label: string;
}

const OPTIONS: Option[] = [
  { background: 'none', label: 'None' },
  { background: 'blur', label: 'Blur' },
  ...SCENE_IDS.map(id => ({ background: id, label: VIDEO_SCENES[id].label })),
];

function BackgroundOption({ background, label }: Option) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => state.preferences.videoBackground === background);
  const image = getSceneImage(background);
  const color = isSelected ? 'primary' : 'onSurfaceVariant';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      onPress={() => dispatch(preferencesChanged({ videoBackground: background }))}
      style={styles.option}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <View style={styles.thumbnail}>
          {image === null ? (
            <Icon icon={background === 'blur' ? Droplet : Ban} size={22} color={color} />
          ) : (
            <Image source={image} style={StyleSheet.absoluteFill} />
          )}
        </View>
      </View>
      <Text variant="micro" color={color} align="center" maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Opens the background picker, which previews the camera even while it is not being sent. */
export function BackgroundButton({ size = CALL_BUTTON_SIZE }: { size?: number }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={WandSparkles}
        label="Change background"
        variant="secondary"
        size={size}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Background">
        <CameraPreview
          isEnabled
          style={{ ...PREVIEW_HEIGHT_RANGE, height: Math.max(0, height - RESERVED_HEIGHT) }}
        />
        <View role="radiogroup" aria-label="Background" style={styles.options}>
          {OPTIONS.map(option => (
            <BackgroundOption key={option.background} {...option} />
          ))}
        </View>
        <Button label="Done" onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  option: { width: '25%', gap: 2 },
  outline: { padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: radius.lg + 4 },
  selectedOutline: { borderColor: colors.primary },
  thumbnail: {
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
