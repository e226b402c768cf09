import { Image } from 'expo-image';
import type { ImageCache } from '../image-cache';

export const imageCache: ImageCache = {
  // expo-image cannot cancel a prefetch, so an abort only stops waiting for it.
  prefetchImage: ({ url, headers }, signal) =>
    new Promise((resolve) => {
      const resolveAsFailed = (): void => resolve(false);
      signal.addEventListener('abort', resolveAsFailed);
      void Image.prefetch(url, { headers, cachePolicy: 'disk' })
        .then(resolve, resolveAsFailed)
        .finally(() => signal.removeEventListener('abort', resolveAsFailed));
    }),
};
