import { randomUUID } from 'node:crypto';
import { getInstantAtLocalTime, type Instant } from '@logbook/domain';
import { getMorningInstant } from './get-morning-instant';
import { runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_MEMBERS, type DemoMember } from './seed-members';
import { type DemoPhoto, seedPhoto } from './seed-photos';
import { DEMO_PROJECTS, type DemoProject } from './seed-projects';

interface DemoMessage {
  /** The default is `lipova`. */
  project?: DemoProject;
  author: DemoMember;
  minuteOfDay: number;
  text: string;
  imageName?: DemoPhoto['imageName'];
}

const { lipova, modranka } = DEMO_PROJECTS;
const { martin, peter, jozef } = DEMO_MEMBERS;

const LAST_WORKDAY_MESSAGES: DemoMessage[] = [
  { author: peter, minuteOfDay: 7 * 60 + 5, text: 'Dnes dokončíme debnenie a výstuž venca.' },
  { author: jozef, minuteOfDay: 12 * 60 + 20, text: 'Debnenie je hotové.' },
];

const MORNING_MESSAGES: DemoMessage[] = [
  { author: peter, minuteOfDay: 6 * 60 + 48, text: 'Betón príde o ôsmej.' },
  { author: jozef, minuteOfDay: 7 * 60 + 52, text: 'Mixér je už pri bráne.', imageName: 'mixer' },
  { author: martin, minuteOfDay: 7 * 60 + 55, text: 'Došla malta, treba objednať.' },
  { author: martin, minuteOfDay: 7 * 60 + 56, text: 'Stačí 40 vriec.' },
  { project: modranka, author: peter, minuteOfDay: 7 * 60 + 10, text: 'Kto má kľúč od skladu?' },
];

async function seedMessage(seed: SeedContext, message: DemoMessage, sentAt: Instant): Promise<void> {
  const { project = lipova, author, text, imageName } = message;
  const photoId = imageName
    ? await seedPhoto(seed, { kind: 'message', imageName, project, author, takenAt: sentAt })
    : null;
  await runSeedCommand(seed, author, sentAt, {
    name: 'sendMessage',
    input: { projectId: project.id, id: randomUUID(), text, photoId },
  });
}

export async function seedChat(seed: SeedContext): Promise<void> {
  const lastWorkday = seed.pastWorkdays.at(-1) ?? seed.today;
  for (const message of LAST_WORKDAY_MESSAGES) {
    await seedMessage(seed, message, getInstantAtLocalTime(lastWorkday, message.minuteOfDay));
  }
  for (const message of MORNING_MESSAGES) {
    await seedMessage(seed, message, getMorningInstant(seed, message.minuteOfDay));
  }
}
