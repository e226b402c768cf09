import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { getInstantAtLocalTime, getLocalDay, type Instant, type PhotoKind, type Shape } from '@logbook/domain';
import { listProjectLogEntries } from '../../src/features/log/log-entry-queries';
import { getOriginalStorageKey } from '../../src/features/photos/photo-paths';
import { registerPhotoFile } from '../../src/features/photos/upload-photo';
import { getMorningInstant } from './get-morning-instant';
import { createWriteContext, runSeedCommand, type SeedContext } from './seed-context';
import { DEMO_COMPANY_ID, DEMO_MEMBERS, type DemoMember } from './seed-members';
import { DEMO_PROJECTS, type DemoProject } from './seed-projects';

const DEMO_PHOTO_DIRECTORY = new URL('../../../../dev/demo-photos/', import.meta.url);
const DEMO_PHOTO_SIZE_PX = 1600;

const CAPTION_BY_IMAGE_NAME = {
  building: 'Pohľad na stavbu od vjazdu',
  excavator: 'Výkop pre prípojku vody',
  mixer: 'Dovoz betónu',
  pallets: 'Tehly zložené pri bráne',
  rebar: 'Výstuž pred betonážou',
  wall: null,
  window: 'Preklad nad oknom v byte č. 3',
};

type ImageName = keyof typeof CAPTION_BY_IMAGE_NAME;

export interface DemoPhoto {
  kind?: PhotoKind;
  imageName: ImageName;
  project: DemoProject;
  author: DemoMember;
  takenAt: Instant;
  shapes?: Shape[];
}

export const LINTEL_SHAPES: Shape[] = [
  {
    type: 'rectangle',
    color: 'yellow',
    points: [
      [275, 170],
      [1325, 380],
    ],
  },
  {
    type: 'arrow',
    color: 'red',
    points: [
      [600, 1250],
      [810, 450],
    ],
  },
  { type: 'text', color: 'white', center: [640, 1360], text: 'Vľavo o 2 cm nižšie' },
];

const { lipova, modranka, zavar } = DEMO_PROJECTS;
const { jozef, peter, zuzana, martin } = DEMO_MEMBERS;

/** `workdayIndex` counts back from the last workday, which is -1. */
const PAST_PHOTOS: { project: DemoProject; author: DemoMember; workdayIndex: number; imageNames: ImageName[] }[] = [
  { project: lipova, author: jozef, workdayIndex: -2, imageNames: ['excavator', 'pallets'] },
  { project: lipova, author: peter, workdayIndex: -1, imageNames: ['wall', 'mixer', 'rebar'] },
  { project: modranka, author: zuzana, workdayIndex: -1, imageNames: ['wall'] },
  { project: zavar, author: martin, workdayIndex: -3, imageNames: ['rebar'] },
];

/** Stores an uploaded photo and returns its id. It decodes nothing: renditions are rendered on their first read. */
export async function seedPhoto(seed: SeedContext, photo: DemoPhoto): Promise<string> {
  const { kind = 'site', imageName, project, author, takenAt, shapes = [] } = photo;
  const key = { companyId: DEMO_COMPANY_ID, projectId: project.id, id: randomUUID() };
  const image = await readFile(new URL(`${imageName}.jpg`, DEMO_PHOTO_DIRECTORY));
  await seed.services.fileStorage.writeFile(getOriginalStorageKey(key), image);
  await registerPhotoFile(createWriteContext(seed, author, takenAt), key, 'image/jpeg');
  await runSeedCommand(seed, author, takenAt, {
    name: 'createPhoto',
    input: {
      id: key.id,
      projectId: project.id,
      kind,
      day: getLocalDay(takenAt),
      takenAt,
      caption: CAPTION_BY_IMAGE_NAME[imageName],
      widthPx: DEMO_PHOTO_SIZE_PX,
      heightPx: DEMO_PHOTO_SIZE_PX,
      shapes,
      fix: { lat: project.lat, lng: project.lng, accuracyM: 10 },
    },
  });
  return key.id;
}

async function seedTodayPhotos(seed: SeedContext): Promise<void> {
  const seedMorningPhoto = (
    imageName: ImageName,
    author: DemoMember,
    minute: number,
    shapes?: Shape[],
  ): Promise<string> =>
    seedPhoto(seed, { imageName, project: lipova, author, shapes, takenAt: getMorningInstant(seed, 7 * 60 + minute) });

  await seedMorningPhoto('excavator', jozef, 25);
  await seedMorningPhoto('rebar', peter, 28);
  await seedMorningPhoto('window', jozef, 35, LINTEL_SHAPES);
  const linkedIds = [
    await seedMorningPhoto('pallets', peter, 40),
    await seedMorningPhoto('wall', peter, 42),
    await seedMorningPhoto('building', peter, 44),
  ];

  const projectKey = { companyId: DEMO_COMPANY_ID, id: lipova.id };
  const entries = await listProjectLogEntries(seed.services.database, projectKey, { from: seed.today, to: seed.today });
  const latestEntry = entries.at(-1);
  if (!latestEntry) throw new Error('seedPhotos requires a log entry of today');
  await runSeedCommand(seed, peter, seed.now, {
    name: 'linkPhotos',
    input: { projectId: lipova.id, logEntryId: latestEntry.id, linkedIds, unlinkedIds: [] },
  });
}

export async function seedPhotos(seed: SeedContext): Promise<void> {
  for (const { project, author, workdayIndex, imageNames } of PAST_PHOTOS) {
    const day = seed.pastWorkdays.at(workdayIndex) ?? seed.today;
    for (const [index, imageName] of imageNames.entries()) {
      await seedPhoto(seed, { imageName, project, author, takenAt: getInstantAtLocalTime(day, 9 * 60 + index * 95) });
    }
  }
  await seedTodayPhotos(seed);
}
