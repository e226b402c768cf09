import { addDays, getLocalDay, isWorkday, listDays } from '@logbook/domain';
import { KeyedQueue } from '../../src/database/keyed-queue';
import { runCompanyTransaction } from '../../src/database/run-company-transaction';
import type { Change } from '../../src/database/write-context';
import { listMembers } from '../../src/features/members/member-queries';
import type { ServerDependencies, Services } from '../../src/services';
import { seedAttendance } from './seed-attendance';
import { seedChat } from './seed-chat';
import { seedCompany } from './seed-company';
import type { SeedContext } from './seed-context';
import { seedLog } from './seed-log';
import { seedLogHistory } from './seed-log-history';
import { seedMaterials } from './seed-materials';
import { DEMO_COMPANY_ID, seedMembers } from './seed-members';
import { seedPhotos } from './seed-photos';
import { seedProjects } from './seed-projects';
import { seedTasks } from './seed-tasks';
import { seedTools } from './seed-tools';

const HISTORY_DAY_COUNT = 42;

/** One step per feature; a step can use the records of the earlier ones. */
const SEED_STEPS = [
  seedCompany,
  seedMembers,
  seedProjects,
  seedAttendance,
  seedLog,
  seedMaterials,
  seedTools,
  seedPhotos,
  seedTasks,
  seedChat,
  seedLogHistory,
];

/** Creates the demo company in one transaction, unless it exists. */
export async function seedDemoCompany(dependencies: ServerDependencies): Promise<void> {
  const services: Services = { ...dependencies, writeQueue: new KeyedQueue() };
  const now = services.clock.getNow();
  const today = getLocalDay(now);
  const pastDays = listDays({ from: addDays(today, -HISTORY_DAY_COUNT), to: addDays(today, -1) });

  await runCompanyTransaction(services, DEMO_COMPANY_ID, async (transaction) => {
    const changes: Change[] = [];
    const storedMembers = await listMembers(transaction, DEMO_COMPANY_ID);
    if (storedMembers.length > 0) return { changes };

    const seed: SeedContext = {
      services: { ...services, database: transaction },
      now,
      today,
      pastWorkdays: pastDays.filter(isWorkday),
      recordChange: (change) => changes.push(change),
    };
    for (const runStep of SEED_STEPS) await runStep(seed);
    return { changes };
  });
}
