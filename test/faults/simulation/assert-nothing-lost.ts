import type { CommandName } from '@logbook/domain';
import { expect } from 'vitest';
import type { OutboxEntry } from '../../../apps/mobile/src/sync/outbox';
import { isUploadUnsent, listUploads } from '../../../apps/mobile/src/sync/uploads';
import { assertPhoneConverged } from '../support/assert-phone-converged';
import type { Simulation } from './simulation';

/** The tables from which no row is ever deleted, with the commands that each add one row. */
const INSERTING_COMMANDS = [
  ['projects', ['createProject']],
  ['shifts', ['checkIn', 'checkInMember', 'addShift']],
  ['photos', ['createPhoto']],
  ['messages', ['sendMessage']],
  ['logEntries', ['createLogEntry', 'createVisitorEntry']],
  ['daySignatures', ['signDay']],
  ['tools', ['createTool']],
  ['toolMoves', ['moveTool']],
] as const;

const DELETABLE_TABLES = [
  ['tasks', 'createTask', 'deleteTask'],
  ['absences', 'createAbsence', 'deleteAbsence'],
] as const;

function listInputIds(entries: OutboxEntry[], names: readonly CommandName[]): string[] {
  return entries.flatMap(({ name, input }) => (names.includes(name) && 'id' in input ? [input.id] : [])).sort();
}

function listSurvivingIds(entries: OutboxEntry[], creation: CommandName, deletion: CommandName): string[] {
  const deletedIds = listInputIds(entries, [deletion]);
  return listInputIds(entries, [creation]).filter((id) => !deletedIds.includes(id));
}

/** Lists the queued entries whose idempotency key the server has stored. */
export async function listCommittedEntries({ server, company, phones }: Simulation): Promise<OutboxEntry[]> {
  const query = server.database.selectFrom('idempotencyKeys').select('key').where('companyId', '=', company.companyId);
  const committedKeys = new Set((await query.execute()).map(({ key }) => key));
  return phones
    .flatMap((phone) => phone.queuedEntries)
    .filter(({ idempotencyKey }) => committedKeys.has(idempotencyKey));
}

/** Each committed command has left exactly one row, and no other command has left any. */
async function assertRowsMatch({ server, company }: Simulation, committedEntries: OutboxEntry[]): Promise<void> {
  type TableName = (typeof INSERTING_COMMANDS | typeof DELETABLE_TABLES)[number][0];
  async function listStoredIds(table: TableName): Promise<string[]> {
    const query = server.database.selectFrom(table).select('id').where('companyId', '=', company.companyId);
    return (await query.orderBy('id').execute()).map(({ id }) => id);
  }

  for (const [table, names] of INSERTING_COMMANDS) {
    expect(await listStoredIds(table), table).toEqual(listInputIds(committedEntries, names));
  }
  for (const [table, creation, deletion] of DELETABLE_TABLES) {
    // A creation that was rejected and then retried can commit after its own deletion.
    const storedIds = await listStoredIds(table);
    expect(storedIds, table).toEqual(expect.arrayContaining(listSurvivingIds(committedEntries, creation, deletion)));
    expect(listInputIds(committedEntries, [creation]), table).toEqual(expect.arrayContaining(storedIds));
  }
}

/** A correction has no id of its own, so only the idempotency key keeps it from being appended twice. */
async function assertCorrectionsMatch({ ownerPhone }: Simulation, committedEntries: OutboxEntry[]): Promise<void> {
  const corrections = (await ownerPhone.listRecords('shift')).flatMap((shift) => shift.corrections);
  const storedReasons = corrections.filter(({ kind }) => kind === 'corrected').map(({ reason }) => reason);
  const expectedReasons = committedEntries.flatMap(({ name, input }) =>
    name === 'correctShift' ? [input.reason] : [],
  );
  expect(storedReasons.sort()).toEqual(expectedReasons.sort());
}

/** Asserts that each phone equals a new one, and that each action is stored once or rejected with its content. */
export async function assertNothingLost(simulation: Simulation): Promise<void> {
  const { server, phones, ownerPhone, discardedKeys } = simulation;
  const committedEntries = await listCommittedEntries(simulation);
  const committedKeys = new Set(committedEntries.map(({ idempotencyKey }) => idempotencyKey));
  expect(server.errorReporter.reports).toEqual([]);
  expect([...discardedKeys].filter((key) => committedKeys.has(key))).toEqual([]);

  for (const phone of phones) {
    const expectedRejections = phone.queuedEntries
      .filter(({ idempotencyKey }) => !committedKeys.has(idempotencyKey) && !discardedKeys.has(idempotencyKey))
      .map(({ idempotencyKey, name, input }) => ({ idempotencyKey, name, input, status: 'rejected' }));
    const outbox = await phone.listOutbox();
    const unsentUploads = (await listUploads(phone.runtime.store.database)).filter(isUploadUnsent);

    expect(outbox).toMatchObject(expectedRejections);
    expect(outbox.filter(({ errorCode }) => errorCode === 'id_conflict' || errorCode === 'invalid_input')).toEqual([]);
    expect(unsentUploads.filter(({ creationStatus }) => creationStatus !== 'rejected')).toEqual([]);
    expect(phone.services.errorReporter.reports.filter(({ operation }) => operation === 'storage')).toEqual([]);
    await assertPhoneConverged(server, phone, phone.member);
  }

  expect((await ownerPhone.listRecords('photo')).filter(({ uploadState }) => uploadState !== 'done')).toEqual([]);
  await assertRowsMatch(simulation, committedEntries);
  await assertCorrectionsMatch(simulation, committedEntries);
}
