import { randomUUID } from 'node:crypto';
import {
  type Day,
  type FormattedLog,
  getInstantAtLocalTime,
  getLocalDay,
  type Instant,
  type Weather,
} from '@logbook/domain';
import { getMorningInstant } from './get-morning-instant';
import {
  LIPOVA_MORNING_ENTRIES,
  LIPOVA_WORK_ENTRIES,
  MODRANKA_ENTRIES,
  TODAY_ENTRIES,
  ZAVAR_ENTRIES,
} from './log-contents';
import { pickInteger } from './pick-integer';
import { isZavarWorkday } from './seed-attendance';
import { runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_MEMBERS, type DemoMember } from './seed-members';
import { DEMO_PROJECTS, type DemoProject } from './seed-projects';

export interface ProjectLog {
  project: DemoProject;
  author: DemoMember;
}

export const LIPOVA_LOG: ProjectLog = { project: DEMO_PROJECTS.lipova, author: DEMO_MEMBERS.peter };
export const MODRANKA_LOG: ProjectLog = { project: DEMO_PROJECTS.modranka, author: DEMO_MEMBERS.zuzana };
const ZAVAR_LOG: ProjectLog = { project: DEMO_PROJECTS.zavar, author: DEMO_MEMBERS.martin };

/** Returns `null` on about one day in four, so that the server adds the long-term average. */
async function createObservedWeather(
  seed: SeedContext,
  site: DemoProject,
  recordedAt: Instant,
): Promise<Weather | null> {
  const day = getLocalDay(recordedAt);
  const average = await seed.services.weatherSource.fetchWeather({ lat: site.lat, lng: site.lng, recordedAt });
  if (!average || pickInteger(`${day} source`, 0, 3) === 0) return null;

  const tempC = Math.round(average.tempC) + pickInteger(`${day} temperature`, 0, 5);
  return { tempC, precipMm: null, windKmh: null, code: pickInteger(`${day} sky`, 1, 3), source: 'observed' };
}

export async function seedEntry(
  seed: SeedContext,
  { project, author }: ProjectLog,
  createdAt: Instant,
  content: FormattedLog,
): Promise<void> {
  await runSeedCommand(seed, author, createdAt, {
    name: 'createLogEntry',
    input: {
      ...content,
      id: randomUUID(),
      revisionId: randomUUID(),
      projectId: project.id,
      day: getLocalDay(createdAt),
      rawTranscript: '',
      materials: content.materials.map((material) => ({ ...material, id: randomUUID() })),
      weather: await createObservedWeather(seed, project, createdAt),
      fix: { lat: project.lat, lng: project.lng, accuracyM: 10 },
      createdAt,
    },
  });
}

/** Writes one entry on each of `days`, within the hour that starts at `minuteOfDay`. */
async function seedDailyEntries(
  seed: SeedContext,
  log: ProjectLog,
  { days, minuteOfDay, contents }: { days: Day[]; minuteOfDay: number; contents: FormattedLog[] },
): Promise<void> {
  for (const [index, day] of days.entries()) {
    const createdAt = getInstantAtLocalTime(day, minuteOfDay + pickInteger(`${day} ${minuteOfDay}`, 0, 59));
    const content = contents[index % contents.length];
    if (content) await seedEntry(seed, log, createdAt, content);
  }
}

export async function seedLog(seed: SeedContext): Promise<void> {
  const days = seed.pastWorkdays;
  const zavarDays = days.filter(isZavarWorkday);
  await seedDailyEntries(seed, LIPOVA_LOG, { days, minuteOfDay: 8 * 60, contents: LIPOVA_MORNING_ENTRIES });
  await seedDailyEntries(seed, LIPOVA_LOG, { days, minuteOfDay: 14 * 60, contents: LIPOVA_WORK_ENTRIES });
  await seedDailyEntries(seed, MODRANKA_LOG, { days, minuteOfDay: 13 * 60 + 45, contents: MODRANKA_ENTRIES });
  await seedDailyEntries(seed, ZAVAR_LOG, { days: zavarDays, minuteOfDay: 13 * 60, contents: ZAVAR_ENTRIES });

  for (const { minuteOfDay, content } of TODAY_ENTRIES) {
    await seedEntry(seed, LIPOVA_LOG, getMorningInstant(seed, minuteOfDay), content);
  }
}
