import { mkdir, rm } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { deleteDemoData, seedDemoData } from '../browser/demo-data';
import { launchChromium } from '../browser/launch-chromium';
import { startDemo } from '../browser/start-demo';
import { buildPreviewBundle } from '../start-preview';
import { captureLargeText, captureThemesAndSizes, OUTPUT_DIRECTORY } from './capture-screen';
import { addTimerControl, runWithLongTimersPaused } from './long-timers';
import type { Scene } from './scene';
import { SCENES } from './scenes';
import { writeContactSheet } from './write-contact-sheet';

/** Each scene has a browser, and a server with its own PostgreSQL connections. */
const CONCURRENT_SCENE_COUNT = Math.min(availableParallelism(), 4);

const { values: options, positionals: namePrefixes } = parseArgs({
  options: { 'large-text': { type: 'boolean' }, 'font-scale': { type: 'string', default: '2' } },
  allowPositionals: true,
});
const queuedScenes = Object.entries(SCENES).filter(
  ([name]) => namePrefixes.length === 0 || namePrefixes.some((prefix) => name.startsWith(prefix)),
);
if (queuedScenes.length === 0) {
  throw new Error(`no scene starts with ${namePrefixes.join(', ')}; the scenes are ${Object.keys(SCENES).join(', ')}`);
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const [bundleDirectory, demoTemplate] = await Promise.all([buildPreviewBundle(), seedDemoData()]);

const fontScale = options['large-text'] ? Number(options['font-scale']) : 1;
const captureScreen = options['large-text'] ? captureLargeText : captureThemesAndSizes;

async function captureScene(name: string, runScene: Scene): Promise<void> {
  const browser = await launchChromium();
  const demo = await startDemo(browser, bundleDirectory, { fontScale }, demoTemplate);
  try {
    const violations: string[] = [];
    await runScene(addTimerControl(demo), async (phone, screenName, subject) => {
      const screenViolations = await runWithLongTimersPaused(phone, () => captureScreen(phone, screenName, subject));
      violations.push(...screenViolations.map((violation) => `${screenName}: ${violation}`));
    });
    if (violations.length > 0) throw new Error(`the audit failed:\n${violations.join('\n')}`);
    console.log(`captured ${name}`);
  } catch (error) {
    console.error(`scene ${name} failed:`, error);
    const [lastPhone] = browser.contexts().at(-1)?.pages() ?? [];
    await lastPhone?.screenshot({ path: join(OUTPUT_DIRECTORY, `failed-${name}.png`) });
    process.exitCode = 1;
  }
  await demo.close();
  await browser.close();
}

async function captureQueuedScenes(): Promise<void> {
  for (let scene = queuedScenes.shift(); scene; scene = queuedScenes.shift()) await captureScene(...scene);
}

await Promise.all(Array.from({ length: CONCURRENT_SCENE_COUNT }, captureQueuedScenes));
await deleteDemoData(demoTemplate);
await rm(bundleDirectory, { recursive: true });
await writeContactSheet();
console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
