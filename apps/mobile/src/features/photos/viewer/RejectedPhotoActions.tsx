import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import type { Upload } from '../../../sync/uploads';
import { Button } from '../../../ui/input/Button';
import { ControlRow } from '../../../ui/layout/ControlRow';
import { ShareIcon } from '../../../ui/platform-icons';
import { DeletePhotoSheet } from './DeletePhotoSheet';

interface RejectedPhotoActionsProps {
  upload: Upload;
  canDelete: boolean;
  onDelete: () => void;
}

/** The file of a rejected upload exists only on this phone, so sharing is the only way to keep it. */
export function RejectedPhotoActions({ upload, canDelete, onDelete }: RejectedPhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const { shareSheet } = useRuntime().services;
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const shareFile = useAction(() => shareSheet.shareFile(upload));

  return (
    <>
      <ControlRow>
        {canDelete && (
          <Button label={t('photos.delete')} icon={Trash} variant="danger" onPress={() => setIsConfirmOpen(true)} />
        )}
        <Button label={t('photos.share')} icon={ShareIcon} variant="neutral" onPress={shareFile.mutate} />
      </ControlRow>
      {isConfirmOpen && <DeletePhotoSheet onConfirm={onDelete} onClose={() => setIsConfirmOpen(false)} />}
    </>
  );
}
