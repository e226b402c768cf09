import { execFileSync } from 'node:child_process';
import { cp, mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { type CommandName, COMMANDS, getLocalDay } from '@logbook/domain';
import { sql } from 'kysely';
import { createTypedDraft } from '../../apps/mobile/src/features/log/drafts/draft-actions';
import { capturePhotos } from '../../apps/mobile/src/features/photos/drafts/capture-photos';
import {
  createTemporaryDatabaseUrl,
  dropDatabase,
  prepareDatabase,
} from '../../apps/server/dev/database-administration';
import { recordSources } from '../../apps/server/src/features/sync/record-sources';
import { createTestCompany } from '../../apps/server/test/support/create-test-company';
import { startTestServer, type TestServer } from '../../apps/server/test/support/start-test-server';
import { CONNECTIONS } from '../faults/simulation/simulated-phone';
import { Simulation } from '../faults/simulation/simulation';
import { addProject } from '../sync/support/phone-actions';
import type { TestPhone } from '../sync/support/test-phone';
import { countRecords, FIXTURE_DIRECTORY, FIXTURE_PATHS, type FixtureManifest } from './fixture-files';

const SEED = 1;
const MAX_ATTEMPT_COUNT = 50;

/** In declaration order, in which the creation of a record precedes its changes. */
const COMMAND_NAMES = Object.keys(COMMANDS) as CommandName[];

/** The actions that can produce a record for a command that found none. */
const PREREQUISITES: Partial<Record<CommandName, CommandName[]>> = {
  deleteProject: ['createProject', 'closeProject'],
  confirmShift: ['checkOutMember', 'checkInMember'],
  keepShift: ['checkOutMember', 'checkInMember'],
  updatePhoto: ['createPhoto'],
  deletePhoto: ['createPhoto'],
  linkPhotos: ['createLogEntry'],
  updateLogEntry: ['createLogEntry'],
  deleteLogEntry: ['createLogEntry'],
};

async function queueCommand({ ownerPhone, random, phoneUids, server }: Simulation, name: CommandName): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
    server.clock.advanceMinutes(1);
    if (await ownerPhone.performAction(name, random, phoneUids)) return;
    for (const prerequisite of PREREQUISITES[name] ?? [])
      await ownerPhone.performAction(prerequisite, random, phoneUids);
  }
  throw new Error(`${name} was not queued in ${MAX_ATTEMPT_COUNT} attempts; add it to PREREQUISITES`);
}

async function writeServerFiles({ databaseUrl, mediaDirectory }: TestServer): Promise<void> {
  const dump = execFileSync('pg_dump', ['--inserts', '--no-owner', '--no-privileges', databaseUrl], {
    encoding: 'utf8',
  });
  // Removes comments, psql's meta-commands, and a setting that PostgreSQL 16 and older do not know.
  const lines = dump.split('\n').filter((line) => !/^($|--|\\|SET transaction_timeout)/.test(line));
  await writeFile(FIXTURE_PATHS.serverDump, `${lines.join('\n')}\n`);
  await cp(mediaDirectory, FIXTURE_PATHS.serverMedia, { recursive: true });
}

/** Returns the paths of the phone's files. */
async function writePhoneFiles({ runtime, services }: TestPhone): Promise<string[]> {
  await sql`VACUUM INTO ${FIXTURE_PATHS.phoneDatabase}`.execute(runtime.store.database);
  const filePaths = await services.files.listFilePaths();
  for (const filePath of filePaths) {
    const targetPath = path.join(FIXTURE_PATHS.phoneFiles, filePath);
    await mkdir(path.dirname(targetPath), { recursive: true });
    await writeFile(targetPath, await services.files.readFile(filePath));
  }
  return filePaths;
}

async function writeFixture(simulation: Simulation): Promise<void> {
  const { server, ownerPhone: phone } = simulation;
  for (const name of COMMAND_NAMES.filter((candidate) => !candidate.startsWith('delete')))
    await queueCommand(simulation, name);
  await phone.runConnected(CONNECTIONS.working);
  const recordCounts = await countRecords(phone);
  const missingTypes = Object.keys(recordSources).filter((type) => !(type in recordCounts));
  if (missingTypes.length > 0) throw new Error(`the server has no record of type ${missingTypes.join(', ')}`);

  for (const name of COMMAND_NAMES) await queueCommand(simulation, name);
  const createdAt = server.clock.getNow();
  const target = { projectId: await addProject(phone, 'Rodinný dom Modra'), day: getLocalDay(createdAt) };
  await createTypedDraft(phone.runtime, { ...target, typedText: 'Betonáž základov.', shouldFormat: false });
  await capturePhotos(phone.runtime, { ...target, kind: 'site' }, 'camera');

  await rm(FIXTURE_DIRECTORY, { recursive: true, force: true });
  await mkdir(FIXTURE_DIRECTORY);
  await writeServerFiles(server);
  const manifest: FixtureManifest = {
    createdAt,
    session: phone.member.session,
    recordCounts,
    pendingCommands: (await phone.listOutbox()).map(({ name }) => name),
    phoneFilePaths: await writePhoneFiles(phone),
  };
  await writeFile(FIXTURE_PATHS.manifest, `${JSON.stringify(manifest, null, 2)}\n`);
}

const databaseUrl = createTemporaryDatabaseUrl();
await (await prepareDatabase(databaseUrl, 1)).destroy();
const server = await startTestServer({ databaseUrl });
const simulation = new Simulation(server, await createTestCompany(server), SEED);
try {
  await simulation.startPhones();
  await writeFixture(simulation);
} finally {
  await simulation.stopPhones();
  await server.close();
  await dropDatabase(databaseUrl);
}
