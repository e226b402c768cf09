import type { Membership } from '@logbook/domain';
import type { Database } from '../../../database/tables';
import type { Change } from '../../../database/write-context';
import { createShiftChange } from '../../attendance/shift-records';
import { createProjectContentChange } from '../../projects/project-records';

/** Erases every position that the member recorded, and returns the changes. On-site flags and distances stay. */
export async function eraseCoordinates(transaction: Database, { companyId, uid }: Membership): Promise<Change[]> {
  const shifts = await transaction
    .updateTable('shifts')
    .set({ inLat: null, inLng: null })
    .where((builder) => builder.and({ companyId, uid }))
    .where('inLat', 'is not', null)
    .returning(['id', 'uid'])
    .execute();
  const logEntries = await transaction
    .updateTable('logEntries')
    .set({ lat: null, lng: null })
    .where((builder) => builder.and({ companyId, authorUid: uid }))
    .where('lat', 'is not', null)
    .returning(['id', 'projectId'])
    .execute();
  const photos = await transaction
    .updateTable('photos')
    .set({ lat: null, lng: null })
    .where((builder) => builder.and({ companyId, uid }))
    .where('lat', 'is not', null)
    .returning(['id', 'projectId'])
    .execute();

  return [
    ...shifts.map((shift) => createShiftChange(companyId, shift)),
    ...logEntries.map((entry) => createProjectContentChange('logEntry', entry)),
    ...photos.map((photo) => createProjectContentChange('photo', photo)),
  ];
}
