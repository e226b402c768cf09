import type { Photo, PhotoEdit } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useUpload } from '../../../data/use-uploads';
import type { Local } from '../../../database/record-queries';
import { useFailureFeedback } from '../../../ui/feedback/use-feedback';
import { Button } from '../../../ui/input/Button';
import { TileButton } from '../../../ui/input/TileButton';
import { Column, Row } from '../../../ui/layout/Box';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { ShareIcon } from '../../../ui/platform-icons';
import { useIsLargeText, useIsNarrow } from '../../../ui/theme/theme-context';
import { CaptionButton } from '../CaptionButton';
import { DeletePhotoSheet } from './DeletePhotoSheet';
import { sharePhoto } from './share-photo';

interface PhotoActionsProps {
  photo: Local<Photo>;
  canChange: boolean;
  onEdit: (edit: PhotoEdit) => void;
  onDelete: () => void;
}

export function PhotoActions({ photo, canChange, onEdit, onDelete }: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const showFailure = useFailureFeedback();
  const upload = useUpload(photo.id);
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const shareCurrentPhoto = useAction(async () => {
    if (!(await sharePhoto(runtime, photo, upload))) showFailure(t('photos.shareAfterUpload'));
  });

  const tileStyle = isLargeText && { flex: 1 };

  return (
    <>
      <ControlRow weights={[0, 1]}>
        {canChange && (
          <Row gap="sm">
            <Column style={tileStyle}>
              <TileButton icon={Trash} label={t('photos.delete')} onPress={() => setIsConfirmOpen(true)} />
            </Column>
            <Column style={tileStyle}>
              <CaptionButton caption={photo.caption} onChange={(caption) => onEdit({ caption })} />
            </Column>
            <Column style={tileStyle}>
              <TileButton
                icon={PenLine}
                label={t('photos.annotate')}
                onPress={() => navigation.navigate('PhotoAnnotation', { photoId: photo.id })}
              />
            </Column>
          </Row>
        )}

        <Button
          label={t('photos.share')}
          icon={isNarrow && canChange ? undefined : ShareIcon}
          isBusy={shareCurrentPhoto.isPending}
          onPress={shareCurrentPhoto.mutate}
        />
      </ControlRow>
      {isConfirmOpen && <DeletePhotoSheet onConfirm={onDelete} onClose={() => setIsConfirmOpen(false)} />}
    </>
  );
}
