import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState } from 'react';

import { useDependencies } from '../app/dependencies';
import { getBackoffDelayMs } from '../utils/backoff';

type Props = Omit<ImageProps, 'source' | 'onError'> & { url: string };

/**
 * Shows an image that the server stores, and retries a failed load. It is cached in memory only, so
 * deletion and expiry leave no copy.
 */
export function ServerImage({ url, ...props }: Props) {
  const { http } = useDependencies();
  const source = useMemo(() => http.getFileSource(url), [http, url]);
  const [{ attemptIndex, hasFailed }, setAttempt] = useState({ attemptIndex: 0, hasFailed: false });

  useEffect(() => {
    if (hasFailed) {
      const startNextAttempt = () =>
        setAttempt({ attemptIndex: attemptIndex + 1, hasFailed: false });
      const timer = setTimeout(startNextAttempt, getBackoffDelayMs(attemptIndex));
      return () => clearTimeout(timer);
    }
  }, [attemptIndex, hasFailed]);

  return (
    <Image
      key={attemptIndex}
      source={source}
      cachePolicy="memory"
      recyclingKey={url}
      onError={() => setAttempt({ attemptIndex, hasFailed: true })}
      {...props}
    />
  );
}
