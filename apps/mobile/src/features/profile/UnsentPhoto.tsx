import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { useUpload } from '../../data/use-uploads';
import { usePlatform } from '../../platform/platform-context';
import type { Upload } from '../../sync/uploads';
import { ImageTile } from '../../ui/feedback/ImageTile';
import { Button } from '../../ui/input/Button';
import { Row } from '../../ui/layout/Box';
import { ShareIcon } from '../../ui/platform-icons';

/** The local file of an unsent photo. Sharing it is a way to keep a photo that the server refuses. */
export function UnsentPhoto({ photoId }: { photoId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const upload = useUpload(photoId);
  const shareFile = useAction((file: Upload) => shareSheet.shareFile(file));
  if (!upload) return null;

  return (
    <Row gap="md" justify="space-between" isWrapping>
      <ImageTile size={72} source={{ filePath: upload.filePath }} contentFit="cover" />
      <Button
        label={t('photos.share')}
        icon={ShareIcon}
        variant="neutral"
        size="small"
        isBusy={shareFile.isPending}
        onPress={() => shareFile.mutate(upload)}
      />
    </Row>
  );
}
