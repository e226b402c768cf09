import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime, useSyncState } from '../../data/runtime-context';
import { useUploads } from '../../data/use-uploads';
import type { ImageSource } from '../../platform/native-views';
import { isServerReachable } from '../../sync/sync-engine';
import { isUploadUnsent } from '../../sync/uploads';
import { useCurrentMember } from '../members/current-member';

/** Returns the queued logo, or else the server's once it is cached; `null` while there is no image to show. */
export function useLogoSource(): ImageSource | null {
  const { api, services, uid } = useRuntime();
  const { logoUrl } = useCurrentMember().company;
  const isReachable = useSyncState(isServerReachable);
  const queuedLogo = useUploads().data?.find((upload) => upload.kind === 'logo' && isUploadUnsent(upload));
  const remoteSource = logoUrl === null ? null : api.getImageSource(logoUrl);
  const { data: isCached } = useQuery({
    // `isReachable` repeats a failed download after reconnection.
    queryKey: [uid, 'isLogoCached', logoUrl, isReachable],
    queryFn: ({ signal }) => remoteSource && services.imageCache.prefetchImage(remoteSource, signal),
    placeholderData: keepPreviousData,
    staleTime: 0,
  });

  if (queuedLogo) return { filePath: queuedLogo.filePath };
  return isCached ? remoteSource : null;
}
