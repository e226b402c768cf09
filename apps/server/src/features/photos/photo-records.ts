import type { RecordSource } from '../../database/record-source';
import { listPhotosByIds } from './photo-queries';

export const photoRecordSource: RecordSource<'photo'> = {
  minimumRole: 'worker',
  listByIds: listPhotosByIds,
  getId: (photo) => photo.id,
  // An off-site position is often the author's home.
  filterFields: (photo, caller) =>
    photo.offSiteDistanceM === null || photo.uid === caller.uid ? photo : { ...photo, lat: null, lng: null },
};
