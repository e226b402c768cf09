import { randomUUID } from 'node:crypto';
import { type Day, getContentToSign, getInstantAtLocalTime } from '@logbook/domain';
import { listProjectLogEntries } from '../../src/features/log/log-entry-queries';
import { loadLogReport } from '../../src/features/reports/log/load-log-report';
import { createDemoSignature } from './create-demo-signature';
import { pickInteger } from './pick-integer';
import { runSeedCommand, type SeedContext } from './seed-context';
import { LIPOVA_LOG, MODRANKA_LOG, type ProjectLog, seedEntry } from './seed-log';
import { DEMO_COMPANY_ID } from './seed-members';

const SUPERVISOR_NAME = 'Ing. Jana Horváthová';
const { project: lipova, author: peter } = LIPOVA_LOG;
const LIPOVA_KEY = { companyId: DEMO_COMPANY_ID, id: lipova.id };

async function seedProjectDetails(seed: SeedContext): Promise<void> {
  await runSeedCommand(seed, peter, seed.now, {
    name: 'updateProjectDetails',
    input: {
      ...LIPOVA_KEY,
      client: 'Rezidencia Lipová s.r.o., Hlavná 21, Trnava',
      contractor: 'Stavby Kováč s.r.o., Priemyselná 5, Trnava',
      siteManager: peter.displayName,
      supervisor: `${SUPERVISOR_NAME}, Dozor Trnava s.r.o.`,
      designer: 'Ing. arch. Marek Sokol, Ateliér Sokol',
      permit: 'OSaŽP/4127/2026, Mesto Trnava',
      cadastralArea: 'Trnava',
      parcels: '5671/12, 5671/13',
    },
  });
}

async function seedEditedEntry(seed: SeedContext, day: Day): Promise<void> {
  const entry = (await listProjectLogEntries(seed.services.database, LIPOVA_KEY, { from: day, to: day })).at(-1);
  if (!entry) throw new Error(`seedEditedEntry requires a log entry of ${day}`);

  const { id, projectId, materials, machines, weather } = entry;
  const formalText = `${entry.formalText} Pracovisko bolo upratané a zabezpečené.`;
  await runSeedCommand(seed, peter, getInstantAtLocalTime(day, 15 * 60 + 20), {
    name: 'updateLogEntry',
    input: { projectId, day, id, revisionId: randomUUID(), formalText, materials, machines, weather },
  });
}

async function seedVisitorEntry(seed: SeedContext, day: Day): Promise<void> {
  const createdAt = getInstantAtLocalTime(day, 11 * 60 + 15);
  await runSeedCommand(seed, peter, createdAt, {
    name: 'createVisitorEntry',
    input: {
      projectId: lipova.id,
      day,
      id: randomUUID(),
      revisionId: randomUUID(),
      createdAt,
      formalText: 'Skontrolovala som výstuž venca na 2. NP. Zodpovedá projektu, betonáž povoľujem.',
      visitor: {
        name: SUPERVISOR_NAME,
        role: 'supervisor',
        organization: 'Dozor Trnava s.r.o.',
        strokes: createDemoSignature(SUPERVISOR_NAME),
      },
    },
  });
}

/** Signs each of `days` that has an entry, in the evening. With `supervisorName` it countersigns them. */
async function seedSignatures(
  seed: SeedContext,
  { project, author }: ProjectLog,
  days: Day[],
  supervisorName: string | null = null,
): Promise<void> {
  const query = { projectId: project.id, from: days[0] ?? seed.today, to: seed.today };
  const report = await loadLogReport(seed.services.database, DEMO_COMPANY_ID, query);
  const strokes = createDemoSignature(supervisorName ?? author.displayName);
  for (const { day, ...content } of report.days.filter((reportDay) => days.includes(reportDay.day))) {
    const minuteOfDay = 17 * 60 + (supervisorName === null ? pickInteger(`${day} signature`, 0, 25) : 30);
    await runSeedCommand(seed, author, getInstantAtLocalTime(day, minuteOfDay), {
      name: 'signDay',
      input: { id: randomUUID(), projectId: project.id, day, strokes, supervisorName, ...getContentToSign(content) },
    });
  }
}

/** Signs most past days. The project in Zavar stays unsigned, so that the demo has a project that can be deleted. */
export async function seedLogHistory(seed: SeedContext): Promise<void> {
  const days = seed.pastWorkdays;
  const [unsignedDay, , , addendumDay, lastDay] = days.slice(-5);
  if (!addendumDay || !lastDay) throw new Error('seedLogHistory requires five past workdays');

  await seedProjectDetails(seed);
  await seedEditedEntry(seed, lastDay);
  await seedVisitorEntry(seed, lastDay);
  await seedSignatures(
    seed,
    LIPOVA_LOG,
    days.filter((day) => day !== unsignedDay),
  );
  await seedSignatures(seed, LIPOVA_LOG, [lastDay], SUPERVISOR_NAME);
  await seedSignatures(seed, MODRANKA_LOG, days);
  await seedEntry(seed, LIPOVA_LOG, getInstantAtLocalTime(addendumDay, 18 * 60 + 10), {
    formalText: 'Po skončení prác vietor strhol plachtu z čerstvého muriva. Plachta bola znova ukotvená.',
    materials: [],
    machines: [],
  });
}
