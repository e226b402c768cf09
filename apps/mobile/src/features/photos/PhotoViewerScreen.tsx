import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { QueryView } from '../../ui/feedback/QueryView';
import { DarkScreen } from '../../ui/layout/DarkScreen';
import { usePhotoPages, usePhotosByIds } from './photo-queries';
import { PhotoViewer } from './viewer/PhotoViewer';

function ProjectPhotoViewer({ photoId, projectId }: { photoId: string; projectId: string }): ReactElement {
  const pagesQuery = usePhotoPages(projectId);
  return (
    <QueryView query={pagesQuery}>
      {({ pages }) => (
        <PhotoViewer
          photos={pages.flatMap((page) => page.photos)}
          initialPhotoId={photoId}
          loadMore={pagesQuery.hasNextPage ? () => void pagesQuery.fetchNextPage({ cancelRefetch: false }) : undefined}
        />
      )}
    </QueryView>
  );
}

function PhotoListViewer({ photoId, photoIds }: { photoId: string; photoIds: string[] }): ReactElement {
  const photosQuery = usePhotosByIds(photoIds);
  return (
    <QueryView query={photosQuery}>{(photos) => <PhotoViewer photos={photos} initialPhotoId={photoId} />}</QueryView>
  );
}

/** Opens `photoId` among all site photos of `projectId`, or among `photoIds`. */
export function PhotoViewerScreen({ route: { params } }: ScreenProps<'PhotoViewer'>): ReactElement {
  return (
    <DarkScreen>
      {'projectId' in params ? <ProjectPhotoViewer {...params} /> : <PhotoListViewer {...params} />}
    </DarkScreen>
  );
}
