import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { InitialSyncGate } from '../../data/InitialSyncGate';
import type { ProjectTabProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { StateView } from '../../ui/feedback/StateView';
import { Button } from '../../ui/input/Button';
import { ActionBar } from '../../ui/layout/ActionBar';
import { Column } from '../../ui/layout/Box';
import { ControlRow } from '../../ui/layout/ControlRow';
import { useSitePhotoCapture } from './drafts/use-photo-capture';
import { PhotoGrid, PhotoGridSkeleton } from './grid/PhotoGrid';
import { usePhotoPages } from './photo-queries';

export function PhotosTab({ project }: ProjectTabProps<'Photos'>): ReactElement {
  const { t } = useTranslation();
  const pagesQuery = usePhotoPages(project.id);
  const { takePhoto, pickPhotos, busySource, permissionSheet } = useSitePhotoCapture({ projectId: project.id });
  const isActive = project.status === 'active';

  const emptyState = (
    <InitialSyncGate subject="photos" skeleton={<PhotoGridSkeleton />} isErrorCompact>
      <StateView
        illustration="empty"
        isCompact
        title={t('photos.emptyTitle')}
        hint={t(isActive ? 'photos.emptyHint' : 'errors.project_closed')}
      />
    </InitialSyncGate>
  );

  return (
    <>
      <Column isFlexible>
        <QueryView query={pagesQuery} skeleton={<PhotoGridSkeleton />} isErrorCompact>
          {({ pages }) =>
            pages[0]?.photos.length ? (
              <PhotoGrid pages={pages} onEndReached={() => void pagesQuery.fetchNextPage({ cancelRefetch: false })} />
            ) : (
              emptyState
            )
          }
        </QueryView>
      </Column>
      {isActive && (
        <ActionBar fill="surface">
          <ControlRow weights={[0, 1]}>
            <Button
              label={t('photos.pick')}
              icon={ImageIcon}
              variant="neutral"
              isBusy={busySource === 'gallery'}
              onPress={pickPhotos}
            />
            <Button label={t('photos.take')} icon={Camera} isBusy={busySource === 'camera'} onPress={takePhoto} />
          </ControlRow>
        </ActionBar>
      )}
      {permissionSheet}
    </>
  );
}
