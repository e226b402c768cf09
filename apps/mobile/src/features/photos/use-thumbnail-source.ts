import { useRuntime } from '../../data/runtime-context';
import { useUpload } from '../../data/use-uploads';
import type { ImageSource } from '../../platform/native-views';

/** Returns the photo's local file while the phone has it, and otherwise the server's thumbnail, if there is one. */
export function useThumbnailSource(photoId: string, thumbnailUrl: string | null): ImageSource | undefined {
  const { api } = useRuntime();
  const upload = useUpload(photoId);
  if (upload) return { filePath: upload.filePath };
  return thumbnailUrl === null ? undefined : api.getImageSource(thumbnailUrl);
}
