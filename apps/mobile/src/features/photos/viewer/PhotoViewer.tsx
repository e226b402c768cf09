import { canChangePhoto, formatDay, type Photo, type PhotoEdit } from '@logbook/domain';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../../data/runtime-context';
import { useAction } from '../../../data/use-action';
import { useUpload } from '../../../data/use-uploads';
import type { Local } from '../../../database/record-queries';
import { useLanguage } from '../../../i18n/use-language';
import { ActionBar } from '../../../ui/layout/ActionBar';
import { NavigationBar } from '../../../ui/layout/NavigationBar';
import { useCurrentMember } from '../../members/current-member';
import { useProject } from '../../projects/project-queries';
import { isUploadRejected } from '../is-upload-rejected';
import { MissingPhotoView } from '../MissingPhotoView';
import { deletePhoto, updatePhoto } from '../photo-actions';
import { PhotoDayButton } from '../PhotoDayButton';
import { PhotoActions } from './PhotoActions';
import { PhotoDetails } from './PhotoDetails';
import { PhotoPager, type PhotoPagerProps } from './PhotoPager';
import { RejectedPhotoActions } from './RejectedPhotoActions';

interface PhotoViewerProps {
  photos: Local<Photo>[];
  initialPhotoId: string;
  /** Set while more photos follow `photos`. */
  loadMore?: () => void;
}

const LOAD_AHEAD_COUNT = 10;

/** The one check behind every control that edits, moves or deletes a saved photo. */
function useCanChangePhoto(photo: Photo): boolean {
  const { member } = useCurrentMember();
  return useProject(photo.projectId).data?.status === 'active' && canChangePhoto(member, photo) && !photo.isSigned;
}

function CurrentPhotoView({ hasMore, ...pagerProps }: PhotoPagerProps & { hasMore: boolean }): ReactElement {
  const { photos, photo, index } = pagerProps;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runtime = useRuntime();
  const canChange = useCanChangePhoto(photo);
  const upload = useUpload(photo.id);
  const isRejected = upload !== undefined && isUploadRejected(upload);
  const canChangeDay = canChange && !isRejected && photo.kind === 'site';
  const saveEdit = useAction((edit: PhotoEdit) => updatePhoto(runtime, photo, edit));
  const deleteCurrentPhoto = useAction(async () => {
    await deletePhoto(runtime, photo.id);
    if (photos.length === 1) navigation.goBack();
  });
  const total = hasMore ? `${photos.length}+` : photos.length;

  return (
    <>
      <NavigationBar
        title={photos.length > 1 ? t('photos.position', { number: index + 1, total }) : t('photos.photo')}
        subtitle={formatDay(photo.day, 'full', useLanguage())}
        leaveAction="close"
        trailing={canChangeDay && <PhotoDayButton day={photo.day} onChange={(day) => saveEdit.mutate({ day })} />}
      />
      <PhotoPager {...pagerProps} />
      <ActionBar>
        <PhotoDetails photo={photo} />
        {isRejected ? (
          <RejectedPhotoActions upload={upload} canDelete={canChange} onDelete={deleteCurrentPhoto.mutate} />
        ) : (
          <PhotoActions
            photo={photo}
            canChange={canChange}
            onEdit={saveEdit.mutate}
            onDelete={deleteCurrentPhoto.mutate}
          />
        )}
      </ActionBar>
    </>
  );
}

export function PhotoViewer({ photos, initialPhotoId, loadMore }: PhotoViewerProps): ReactElement {
  const findIndex = (photoId: string | undefined): number => photos.findIndex(({ id }) => id === photoId);
  const [selection, setSelection] = useState<{ photoId: string | undefined; index: number }>(() => ({
    photoId: initialPhotoId,
    index: findIndex(initialPhotoId),
  }));
  // The viewer follows its photo when others arrive, and shows the next one when it is deleted.
  const currentIndex = findIndex(selection.photoId);
  const index = currentIndex >= 0 ? currentIndex : Math.min(selection.index, photos.length - 1);
  const photo = photos[index];
  if (!photo) return <MissingPhotoView />;

  function selectIndex(selectedIndex: number): void {
    setSelection({ photoId: photos[selectedIndex]?.id, index: selectedIndex });
    if (selectedIndex >= photos.length - LOAD_AHEAD_COUNT) loadMore?.();
  }

  return (
    <CurrentPhotoView
      photo={photo}
      photos={photos}
      index={index}
      hasMore={loadMore !== undefined}
      onSelect={selectIndex}
    />
  );
}
