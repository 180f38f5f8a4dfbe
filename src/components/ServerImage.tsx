import { Image, type ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { useDependencies } from '../app/dependencies';

/** Shows an image that the server stores. It is cached in memory only, so deletion and expiry leave no copy. */
export function ServerImage({ url, ...props }: Omit<ImageProps, 'source'> & { url: string }) {
  const { http } = useDependencies();
  const source = useMemo(() => http.getFileSource(url), [http, url]);
  return <Image source={source} cachePolicy="memory" recyclingKey={url} {...props} />;
}
