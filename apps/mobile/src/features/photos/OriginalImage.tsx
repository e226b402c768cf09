import type { Photo } from '@logbook/domain';
import type { ReactElement } from 'react';
import { RetryingImage } from '../../data/RetryingImage';
import { useRuntime, useSyncState } from '../../data/runtime-context';
import { useUpload } from '../../data/use-uploads';

/**
 * Fits a saved photo into its parent. The thumbnail lies under the original until that has loaded. Offline, the
 * 800 px rendition lies between them, because the phone caches it for the photos that it has uploaded.
 */
export function OriginalImage({ photo }: { photo: Photo }): ReactElement {
  const { api } = useRuntime();
  const upload = useUpload(photo.id);
  const isOffline = useSyncState((state) => state.status === 'offline');
  if (upload) return <RetryingImage source={{ filePath: upload.filePath }} contentFit="contain" />;

  const urls = [
    photo.thumbnailUrl,
    isOffline ? photo.previewUrl : null,
    photo.uploadState === 'done' ? photo.originalUrl : null,
  ];
  return (
    <>
      {urls.map(
        (url) => url !== null && <RetryingImage key={url} source={api.getImageSource(url)} contentFit="contain" />,
      )}
    </>
  );
}
