import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DEFAULT_VIEWPORT, type Phone } from '../browser/open-phone';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

const SMALL_VIEWPORT = { width: 360, height: 640 };
const MAX_FRAME_COUNT = 6;

/** Saves the first frame that equals its predecessor, or the last frame of a screen that keeps animating. */
async function saveSettledFrame(phone: Phone, name: string): Promise<void> {
  let frame = await phone.screenshot();
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    frame = await phone.screenshot();
    if (frame.equals(previousFrame)) break;
  }
  await writeFile(join(OUTPUT_DIRECTORY, `${name}.png`), frame);
}

export async function captureThemesAndSizes(phone: Phone, name: string): Promise<void> {
  await saveSettledFrame(phone, `${name}--light`);
  await phone.setViewportSize(SMALL_VIEWPORT);
  await saveSettledFrame(phone, `${name}-small--light`);
  await phone.setViewportSize(DEFAULT_VIEWPORT);
  await phone.updateSettings({ colorScheme: 'dark' });
  await saveSettledFrame(phone, `${name}--dark`);
  await phone.updateSettings({ colorScheme: 'light' });
}

export function captureLargeText(phone: Phone, name: string): Promise<void> {
  return saveSettledFrame(phone, `${name}-large-text--light`);
}
