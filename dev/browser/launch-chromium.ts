import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, chromium } from 'playwright-core';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** This list replaces Playwright's, so it repeats the features that open connections of their own. */
const DISABLED_FEATURES = [
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // These two render the address bar's popup in an extra process for every browser context.
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
];

const LAUNCH_ARGUMENTS = [
  '--font-render-hinting=none',
  `--disable-features=${DISABLED_FEATURES.join()}`,
  // Optimising SQLite's WebAssembly takes more CPU time than it saves in a page that closes within a minute.
  '--js-flags=--liftoff-only',
];

function findChromiumOnPath(): string | undefined {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  return EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => join(directory, name))).find(existsSync);
}

export async function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findChromiumOnPath();
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium or set CHROMIUM_PATH.`);
  }
  return chromium.launch({ executablePath, args: LAUNCH_ARGUMENTS });
}
