import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { useUpload } from '../../data/use-uploads';
import { usePlatform } from '../../platform/platform-context';
import type { Upload } from '../../sync/uploads';
import { ImageTile } from '../../ui/feedback/ImageTile';
import { TileButton } from '../../ui/input/TileButton';
import { Row } from '../../ui/layout/Box';
import { ShareIcon } from '../../ui/platform-icons';
import { Text } from '../../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../../ui/theme/metrics';

/** The local file of an unsent photo. Sharing it is a way to keep a photo that the server refuses. */
export function UnsentPhoto({
  photoId,
  projectName,
}: {
  photoId: string;
  projectName: string | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const { shareSheet } = usePlatform();
  const upload = useUpload(photoId);
  const shareFile = useAction((file: Upload) => shareSheet.shareFile(file));
  if (!upload) return null;

  return (
    <Row gap="md">
      <ImageTile size={72} source={{ filePath: upload.filePath }} contentFit="cover" />
      <Text
        variant="detail"
        color="textSecondary"
        isFlexible
        numberOfLines={3}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {projectName}
      </Text>
      <TileButton icon={ShareIcon} label={t('photos.share')} onPress={() => shareFile.mutate(upload)} />
    </Row>
  );
}
