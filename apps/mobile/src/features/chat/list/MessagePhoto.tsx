import type { ReactElement } from 'react';
import { useUpload } from '../../../data/use-uploads';
import { usePlatform } from '../../../platform/platform-context';
import { Square } from '../../../ui/layout/Box';
import { AttachedPhoto } from '../../photos/attachments/AttachedPhoto';

export const MESSAGE_PHOTO_SIZE = 232;

export function MessagePhoto({
  photoId,
  isMessagePending,
}: {
  photoId: string;
  isMessagePending: boolean;
}): ReactElement {
  const { Image } = usePlatform().views;
  const upload = useUpload(photoId);
  if (upload?.creationStatus !== 'rejected') {
    return <AttachedPhoto photoId={photoId} size={MESSAGE_PHOTO_SIZE} isQueuedBadgeHidden={isMessagePending} />;
  }

  // A rejected photo has no record, but its file is still on the phone.
  return (
    <Square size={MESSAGE_PHOTO_SIZE} radius="field" style={{ overflow: 'hidden' }}>
      <Image source={{ filePath: upload.filePath }} contentFit="cover" />
    </Square>
  );
}
