import { randomUUID } from 'node:crypto';
import { addDays, getInstantAtLocalTime, type Instant } from '@logbook/domain';
import { getMorningInstant } from './get-morning-instant';
import { runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_MEMBERS, type DemoMember } from './seed-members';
import { type DemoPhoto, LINTEL_SHAPES, seedPhoto } from './seed-photos';
import { DEMO_PROJECTS, type DemoProject } from './seed-projects';

interface DemoTask {
  /** The default is `lipova`. */
  project?: DemoProject;
  title: string;
  description?: string;
  assignee?: DemoMember;
  /** Days from today. */
  dueDayOffset?: number;
  photo?: Pick<DemoPhoto, 'imageName' | 'shapes'>;
  isStarted?: boolean;
  doneAt?: Instant;
}

const { lipova, modranka, zavar } = DEMO_PROJECTS;
const { martin, peter, jozef, milan, lubos, tomas, andrej, ondrej } = DEMO_MEMBERS;

const UNFINISHED_TASKS: DemoTask[] = [
  {
    title: 'Vymurovať priečky v byte č. 4',
    description: 'Kúpeľňa a chodba',
    assignee: jozef,
    dueDayOffset: 0,
    isStarted: true,
  },
  { title: 'Zakryť čerstvý betón', description: 'V noci má mrznúť', assignee: jozef, dueDayOffset: 0 },
  { title: 'Doplniť zábradlie na lešení', assignee: tomas, dueDayOffset: -1 },
  { title: 'Presunúť tehly na 2. NP', assignee: lubos, dueDayOffset: 0, photo: { imageName: 'pallets' } },
  {
    title: 'Opraviť uloženie prekladu',
    description: 'Okno v byte č. 3. Preklad je vľavo o 2 cm nižšie, treba ho podložiť.',
    assignee: milan,
    dueDayOffset: 3,
    photo: { imageName: 'window', shapes: LINTEL_SHAPES },
  },
  { title: 'Objednať kontajner na sutinu', dueDayOffset: 5 },
  { title: 'Vysekať drážky pre elektrinu', assignee: andrej, dueDayOffset: 4, isStarted: true },
  { title: 'Dohodnúť žeriav na stropné panely', assignee: peter, isStarted: true },
  { project: modranka, title: 'Upratať pred kontrolným dňom', assignee: ondrej, dueDayOffset: 3 },
  { project: modranka, title: 'Osadiť rozvádzač', assignee: andrej, dueDayOffset: 6 },
  { project: zavar, title: 'Poslať investorovi súpis prác', assignee: martin, dueDayOffset: 0 },
];

function listFinishedTasks(seed: SeedContext): DemoTask[] {
  const lastWorkday = seed.pastWorkdays.at(-1) ?? seed.today;
  return [
    { title: 'Postaviť debnenie venca', assignee: tomas, doneAt: getInstantAtLocalTime(lastWorkday, 12 * 60 + 20) },
    { title: 'Vyviazať výstuž venca', assignee: milan, doneAt: getInstantAtLocalTime(lastWorkday, 15 * 60 + 45) },
    {
      title: 'Skontrolovať debnenie venca',
      assignee: jozef,
      dueDayOffset: 0,
      doneAt: getMorningInstant(seed, 7 * 60 + 40),
    },
  ];
}

async function seedTask(seed: SeedContext, task: DemoTask, createdAt: Instant): Promise<void> {
  const { project = lipova, title, description = null, assignee, dueDayOffset, photo, isStarted, doneAt } = task;
  const key = { projectId: project.id, id: randomUUID() };
  const dueDate = dueDayOffset === undefined ? null : addDays(seed.today, dueDayOffset);
  const photoId = photo
    ? await seedPhoto(seed, { ...photo, kind: 'task', project, author: peter, takenAt: createdAt })
    : null;
  await runSeedCommand(seed, peter, createdAt, {
    name: 'createTask',
    input: { ...key, title, description, assigneeUid: assignee?.uid ?? null, dueDate, photoId },
  });

  if (!isStarted && !doneAt) return;
  await runSeedCommand(seed, assignee ?? peter, doneAt ?? seed.now, {
    name: 'changeTaskStatus',
    input: { ...key, status: doneAt ? 'done' : 'in_progress' },
  });
}

export async function seedTasks(seed: SeedContext): Promise<void> {
  const creationDay = seed.pastWorkdays.at(-2) ?? seed.today;
  for (const [index, task] of [...listFinishedTasks(seed), ...UNFINISHED_TASKS].entries()) {
    await seedTask(seed, task, getInstantAtLocalTime(creationDay, 14 * 60 + index));
  }
}
