import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../data/use-action';
import { useUpload } from '../../data/use-uploads';
import { usePlatform } from '../../platform/platform-context';
import type { Upload } from '../../sync/uploads';
import { ImageTile } from '../../ui/feedback/ImageTile';
import { Button } from '../../ui/input/Button';
import { TileButton } from '../../ui/input/TileButton';
import { Column, Row } from '../../ui/layout/Box';
import { ShareIcon } from '../../ui/platform-icons';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme/metrics';
import { useIsLargeText } from '../../ui/theme/theme-context';

/** The local file of an unsent photo. Sharing it is a way to keep a photo that the server refuses. */
export function UnsentPhoto({
  photoId,
  projectName,
}: {
  photoId: string;
  projectName: string | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { shareSheet } = usePlatform();
  const upload = useUpload(photoId);
  const shareFile = useAction((file: Upload) => shareSheet.shareFile(file));
  const projectText = (
    <Text variant="detail" color="textSecondary" isFlexible numberOfLines={3}>
      {projectName}
    </Text>
  );
  if (!upload) return <Row>{projectText}</Row>;

  const shareProps = {
    icon: ShareIcon,
    label: t('photos.share'),
    isBusy: shareFile.isPending,
    onPress: () => shareFile.mutate(upload),
  };

  return (
    <Column gap="sm">
      {isLargeText && <Row>{projectText}</Row>}
      <Row gap="md">
        <ImageTile size={isLargeText ? MIN_TOUCH_SIZE : 72} source={{ filePath: upload.filePath }} contentFit="cover" />
        {!isLargeText && projectText}
        {isLargeText ? (
          <Column isFlexible>
            <Button {...shareProps} variant="neutral" size="small" />
          </Column>
        ) : (
          <TileButton {...shareProps} />
        )}
      </Row>
    </Column>
  );
}
