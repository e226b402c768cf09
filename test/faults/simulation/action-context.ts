import { type CommandName, type EntityByType, getLocalDay, type Member, type RecordType } from '@logbook/domain';
import { listRecords, readEntities, selectRecords } from '../../../apps/mobile/src/database/record-queries';
import type { MemberRuntime } from '../../../apps/mobile/src/sync/member-runtime';
import type { SeededRandom } from './seeded-random';

/** For each of `Commands`, a function that calls the feature action which queues that command. */
export type ActionGenerators<Commands> = Record<
  keyof Commands & CommandName,
  (context: ActionContext) => Promise<unknown>
>;

/** Small, so that phones often act on the same record. */
const CANDIDATE_COUNT = 12;

/** Picks the arguments of an action from what one phone shows. Ids from `createIdSequence` sort by creation. */
export class ActionContext {
  constructor(
    readonly runtime: MemberRuntime,
    readonly random: SeededRandom,
    readonly member: Member,
    /** The members with a phone. Their ids are random, so only this list orders them reproducibly. */
    readonly phoneUids: string[],
  ) {}

  get now() {
    return this.runtime.services.clock.getNow();
  }

  get today() {
    return getLocalDay(this.now);
  }

  listNewestRecords<Type extends RecordType>(
    type: Type,
    fields: Partial<Record<keyof EntityByType[Type], string>> = {},
  ) {
    const query = selectRecords(this.runtime.store.database, type, { fields });
    return readEntities<EntityByType[Type]>(query.orderBy('id', 'desc').limit(CANDIDATE_COUNT));
  }

  async pickRecord<Type extends RecordType>(
    type: Type,
    fields: Partial<Record<keyof EntityByType[Type], string>> = {},
  ) {
    return this.random.pickItem(await this.listNewestRecords(type, fields));
  }

  pickActiveProject() {
    return this.pickRecord('project', { status: 'active' });
  }

  async pickMember(): Promise<Member> {
    const members = await listRecords(this.runtime.store.database, 'member');
    const addedUids = members.filter((member) => !member.hasAccount).map((member) => member.uid);
    const uid = this.random.pickItem([...this.phoneUids, ...addedUids.sort().slice(-2)]);
    return this.random.pickItem(members.filter((member) => member.uid === uid));
  }
}
