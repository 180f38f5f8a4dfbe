import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../../../app/redux';
import { ServerImage } from '../../../../components/ServerImage';
import { spacing } from '../../../../theme/layout';

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', inset: -spacing.xxl, opacity: 0.6 },
});

const BACKDROP_PROPS = { blurRadius: 30, style: styles.backdrop };
const PICTURE_PROPS = { contentFit: 'contain', style: StyleSheet.absoluteFill } as const;

/** Fills its parent with the whole image, over a blurred copy. */
export function SplashImage({ url }: { url: string }) {
  const localUri = useAppSelector(state => state.splash.localImageUris[url]);

  return localUri ? (
    <>
      <Image source={localUri} cachePolicy="memory" {...BACKDROP_PROPS} />
      <Image source={localUri} cachePolicy="memory" {...PICTURE_PROPS} />
    </>
  ) : (
    <>
      <ServerImage url={`${url}/thumbnail`} {...BACKDROP_PROPS} />
      <ServerImage url={url} {...PICTURE_PROPS} />
    </>
  );
}
