import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';

import { makeStyles } from '../../../theme/theme';

interface Props {
  uri: string;
  onLoad: (size: { width: number; height: number }) => void;
}

/** Covers its parent with a still of a shared screen. What is in view stays until `uri` has decoded. */
export function ScreenStill({ uri, onLoad }: Props) {
  const styles = useStyles();
  const [hasLoaded, setHasLoaded] = useState(false);

  return (
    <Animated.View
      exiting={FadeOut}
      style={[StyleSheet.absoluteFill, hasLoaded && styles.letterbox]}
    >
      <Image
        testID="screen-still"
        source={{ uri }}
        contentFit="contain"
        cachePolicy="none"
        // The user can zoom in.
        allowDownscaling={false}
        onLoad={({ source }) => {
          setHasLoaded(true);
          onLoad(source);
        }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  letterbox: { backgroundColor: colors.surfaceVariant },
}));
