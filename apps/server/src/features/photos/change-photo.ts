import { ApiError, canChangePhoto, type Photo } from '@logbook/domain';
import type { WriteContext } from '../../database/write-context';
import { createProjectContentChange } from '../projects/project-records';
import { type PhotoChanges, updatePhotoRow } from './photo-queries';

/** Every edit, move, link and deletion of a stored photo goes through this function. */
export async function changePhoto(context: WriteContext, photo: Photo, changes: PhotoChanges): Promise<void> {
  const { database, caller } = context;
  if (!canChangePhoto(caller, photo)) {
    throw new ApiError('forbidden', `member ${caller.uid} is not the author of photo ${photo.id}`);
  }
  if (photo.isSigned) throw new ApiError('day_signed', `photo ${photo.id} is locked by a signature`);

  await updatePhotoRow(database, { companyId: caller.companyId, ...photo }, changes);
  context.recordChange(createProjectContentChange('photo', photo));
}
