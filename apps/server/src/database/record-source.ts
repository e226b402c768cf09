import type { EntityByType, RecordType, Role } from '@logbook/domain';
import type { Database } from './tables';
import type { Caller } from './write-context';

/** Tells the change feed how to load one record type and who may see it. */
export interface RecordSource<Type extends RecordType> {
  /** A member with a lower role receives only the changes that name them as `subjectUid`. */
  minimumRole: Role;
  /** An id without an entity in the result becomes a tombstone. */
  listByIds: (database: Database, companyId: string, ids: string[]) => Promise<EntityByType[Type][]>;
  getId: (entity: EntityByType[Type]) => string;
  /** Returns `entity` without the values that `caller` may not see. */
  filterFields?: (entity: EntityByType[Type], caller: Caller) => EntityByType[Type];
}
