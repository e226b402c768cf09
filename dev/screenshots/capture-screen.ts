import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DEFAULT_VIEWPORT, type Phone } from '../browser/open-phone';
import { auditControls } from './audit-controls';

export const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));

const SMALL_VIEWPORT = { width: 360, height: 640 };
const MAX_FRAME_COUNT = 6;
const BUSY_STATE_PATTERN = /--.*(loading|processing|busy)/;

/** Waits for skeletons and busy buttons to disappear, unless `name` is itself a busy state. */
async function waitUntilIdle(phone: Phone, name: string): Promise<void> {
  if (BUSY_STATE_PATTERN.test(name)) return;
  const busyIndicators = phone
    .getByRole('progressbar', { name: /^(Načítava sa|Loading)$/ })
    .or(phone.locator('[aria-busy="true"]'));
  await busyIndicators.filter({ visible: true }).first().waitFor({ state: 'hidden' });
}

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

/** Returns the violations of the control audit on the small display, where targets are smallest. */
export async function captureThemesAndSizes(phone: Phone, name: string): Promise<string[]> {
  await waitUntilIdle(phone, name);
  await saveSettledFrame(phone, `${name}--light`);
  await phone.setViewportSize(SMALL_VIEWPORT);
  await saveSettledFrame(phone, `${name}-small--light`);
  const violations = await auditControls(phone);
  await phone.setViewportSize(DEFAULT_VIEWPORT);
  await phone.updateSettings({ colorScheme: 'dark' });
  await saveSettledFrame(phone, `${name}--dark`);
  await phone.updateSettings({ colorScheme: 'light' });
  return violations;
}

/** Returns the violations of the control audit. */
export async function captureLargeText(phone: Phone, name: string): Promise<string[]> {
  await waitUntilIdle(phone, name);
  await saveSettledFrame(phone, `${name}-large-text--light`);
  return auditControls(phone);
}
