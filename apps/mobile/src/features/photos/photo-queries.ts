import type { Day, Photo } from '@logbook/domain';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useRuntime } from '../../data/runtime-context';
import { useLocalQuery } from '../../data/use-local-query';
import { findRecord, type Local } from '../../database/record-queries';
import { listPhotoDrafts, type PhotoDraft } from './drafts/photo-draft-table';
import { FIRST_PAGE_CURSOR, getPhotoPage, listDayPhotos, listSitePhotos, type PhotoPage } from './photo-lists';

/** Returns the site photos of a project in pages, newest first. */
export function usePhotoPages(projectId: string): UseInfiniteQueryResult<InfiniteData<PhotoPage>> {
  const { store, uid } = useRuntime();
  return useInfiniteQuery({
    queryKey: [uid, 'photoPages', projectId],
    queryFn: ({ pageParam }) => getPhotoPage(store.database, projectId, pageParam),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    meta: { topics: ['photo'] },
  });
}

export function useDayPhotos(projectId: string, day: Day): UseQueryResult<Local<Photo>[]> {
  return useLocalQuery({
    key: ['dayPhotos', projectId, day],
    topics: ['photo'],
    read: (database) => listDayPhotos(database, projectId, day),
  });
}

/** Returns those of `ids` that exist, in the same order. */
export function usePhotosByIds(ids: string[]): UseQueryResult<Local<Photo>[]> {
  return useLocalQuery({
    key: ['photosByIds', ids],
    topics: ['photo'],
    async read(database) {
      const photos = await Promise.all(ids.map((id) => findRecord(database, 'photo', id)));
      return photos.filter((photo) => photo !== undefined);
    },
  });
}

const COVER_CANDIDATE_COUNT = 20;

/** The data is the thumbnail URL of the project's latest uploaded site photo, or `null`. */
export function useLatestThumbnailUrl(projectId: string): UseQueryResult<string | null> {
  return useLocalQuery({
    key: ['latestThumbnailUrl', projectId],
    topics: ['photo'],
    async read(database) {
      const photos = await listSitePhotos(database, projectId, COVER_CANDIDATE_COUNT);
      return photos.find((photo) => photo.thumbnailUrl !== null)?.thumbnailUrl ?? null;
    },
  });
}

export function usePhotoDrafts(): UseQueryResult<PhotoDraft[]> {
  return useLocalQuery({ key: ['photoDrafts'], topics: ['photoDraft'], read: listPhotoDrafts });
}
