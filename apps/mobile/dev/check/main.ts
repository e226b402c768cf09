import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles, checkReleaseApiUrl } from './check-bundles';
import { checkAutolinking, checkCodegen } from './check-native-modules';
import { checkNativeProjects } from './check-native-projects';
import { checkPermissions } from './check-permissions';

/** Each check throws on failure and writes only to the temporary directory that it receives. */
const CHECKS: Record<string, (temporaryDirectory: string) => void> = {
  projects: checkNativeProjects,
  permissions: checkPermissions,
  autolinking: checkAutolinking,
  codegen: checkCodegen,
  'api-url': checkReleaseApiUrl,
  bundles: checkBundles,
};

function runCheck(name: string): void {
  const check = CHECKS[name];
  if (!check) throw new Error(`unknown check; expected one of ${Object.keys(CHECKS).join(', ')}`);
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'logbook-check-'));
  try {
    check(temporaryDirectory);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

const selectedNames = process.argv.slice(2);

for (const name of selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS)) {
  try {
    runCheck(name);
    console.log(`PASS ${name}`);
  } catch (error) {
    console.error(`FAIL ${name}: ${error instanceof Error ? error.message : String(error)}`);
    process.exitCode = 1;
  }
}
