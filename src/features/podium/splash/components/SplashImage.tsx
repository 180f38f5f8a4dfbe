import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../../app/redux';
import { ServerImage } from '../../../../components/ServerImage';
import { spacing } from '../../../../theme/layout';
import { SPLASH_MATTE_COLOR } from '../../../../theme/podiumColors';

const styles = StyleSheet.create({
  matte: { position: 'absolute', inset: 0, backgroundColor: SPLASH_MATTE_COLOR },
  backdrop: { position: 'absolute', inset: -spacing.xxl, opacity: 0.22 },
});

const BACKDROP_PROPS = { blurRadius: 30, style: styles.backdrop };
const PICTURE_PROPS = { contentFit: 'contain', style: StyleSheet.absoluteFill } as const;

/** Fills its parent with the whole image, over a blurred copy. */
export function SplashImage({ url }: { url: string }) {
  const localUri = useAppSelector(state => state.splash.localImageUris[url]);

  return localUri ? (
    <View style={styles.matte}>
      <Image source={localUri} cachePolicy="memory" {...BACKDROP_PROPS} />
      <Image source={localUri} cachePolicy="memory" {...PICTURE_PROPS} />
    </View>
  ) : (
    <View style={styles.matte}>
      <ServerImage url={`${url}/thumbnail`} {...BACKDROP_PROPS} />
      <ServerImage url={url} {...PICTURE_PROPS} />
    </View>
  );
}
