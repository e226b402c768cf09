import type { RecordSource } from '../../database/record-source';
import { listProjectDetails } from './project-details-queries';

export const projectDetailsRecordSource: RecordSource<'projectDetails'> = {
  minimumRole: 'manager',
  listByIds: listProjectDetails,
  getId: (details) => details.id,
};
