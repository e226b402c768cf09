import { mkdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { launchChromium } from '../browser/launch-chromium';
import type { Phone } from '../browser/open-phone';
import { startDemo } from '../browser/start-demo';
import { buildPreviewBundle } from '../start-preview';
import { SCENES } from './scenes';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const MAX_SETTLE_ATTEMPT_COUNT = 8;

/** Waits until two consecutive frames are equal. A screen with a running animation uses up the attempts. */
async function waitUntilSettled(phone: Phone): Promise<void> {
  let previousFrame = await phone.screenshot();
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    const frame = await phone.screenshot();
    if (frame.equals(previousFrame)) return;
    previousFrame = frame;
  }
}

async function captureScreen(phone: Phone, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await phone.updateSettings({ colorScheme });
    await waitUntilSettled(phone);
    await phone.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}--${colorScheme}.png`) });
  }
}

const namePrefixes = process.argv.slice(2);
const scenes = Object.entries(SCENES).filter(
  ([name]) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
);
if (scenes.length === 0)
  throw new Error(`no scene starts with ${namePrefixes.join(', ')}; the scenes are ${Object.keys(SCENES).join(', ')}`);

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const [browser, bundleDirectory] = await Promise.all([launchChromium(), buildPreviewBundle()]);
for (const [name, runScene] of scenes) {
  const demo = await startDemo(browser, bundleDirectory);
  try {
    await runScene(demo, captureScreen);
    console.log(`captured ${name}`);
  } catch (error) {
    console.error(`scene ${name} failed:`, error);
    await browser
      .contexts()
      .at(-1)
      ?.pages()[0]
      ?.screenshot({ path: join(OUTPUT_DIRECTORY, `failed-${name}.png`) });
    process.exitCode = 1;
  }
  await demo.close();
}
await browser.close();
await rm(bundleDirectory, { recursive: true });
console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
