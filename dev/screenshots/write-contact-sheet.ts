import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import sharp from 'sharp';
import { DEFAULT_VIEWPORT } from '../browser/open-phone';
import { OUTPUT_DIRECTORY } from './capture-screen';

const COLUMN_COUNT = 16;
const THUMBNAIL_SIZE = { width: DEFAULT_VIEWPORT.width / 2, height: DEFAULT_VIEWPORT.height / 2 };

/** Writes `contact-sheet.png`, a grid of every state in the light theme. */
export async function writeContactSheet(): Promise<void> {
  const fileNames = (await readdir(OUTPUT_DIRECTORY)).filter((name) =>
    /(?<!-small|-large-text)--light\.png$/.test(name),
  );
  if (fileNames.length < 2) return;

  const thumbnails = await Promise.all(
    fileNames.map((name) => sharp(join(OUTPUT_DIRECTORY, name)).resize(THUMBNAIL_SIZE).toBuffer()),
  );
  await sharp(thumbnails, { join: { across: COLUMN_COUNT, shim: 12, background: '#878275' } }).toFile(
    join(OUTPUT_DIRECTORY, 'contact-sheet.png'),
  );
}
