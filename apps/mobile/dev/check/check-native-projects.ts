import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { assertEmpty } from './assert-empty';
import { APP_DIRECTORY, NODE_MODULES_DIRECTORY, runTool } from './run-tool';

const PREBUILD_INPUTS = ['package.json', 'app.json', 'app.config.js', 'assets', 'plugins'];

/** Prebuild assigns random object ids in `project.pbxproj`. */
const XCODE_OBJECT_ID = /\b[0-9A-F]{24}\b/g;

/** Returns the content of every file of both native projects that their `.gitignore` files do not exclude. */
function readProjectFiles(appDirectory: string, emptyRepository: string): Map<string, string> {
  const repositoryArguments = ['--git-dir', emptyRepository, '--work-tree', '.'];
  const listArguments = ['ls-files', '-z', '--others', '--exclude-standard', 'android', 'ios'];
  const listing = execFileSync('git', [...repositoryArguments, ...listArguments], {
    cwd: appDirectory,
    encoding: 'utf8',
  });

  const filePaths = listing.split('\0').filter(Boolean);
  return new Map(
    filePaths.map((path) => [path, readFileSync(join(appDirectory, path), 'latin1').replace(XCODE_OBJECT_ID, 'ID')]),
  );
}

export function checkNativeProjects(temporaryDirectory: string): void {
  const appCopy = join(temporaryDirectory, 'apps/mobile');
  for (const input of PREBUILD_INPUTS) cpSync(join(APP_DIRECTORY, input), join(appCopy, input), { recursive: true });
  symlinkSync(NODE_MODULES_DIRECTORY, join(temporaryDirectory, 'node_modules'), 'junction');
  runTool('expo', ['prebuild', '--no-install'], { cwd: appCopy });

  const emptyRepository = join(temporaryDirectory, 'empty.git');
  execFileSync('git', ['init', '--quiet', '--bare', emptyRepository]);
  const expectedFiles = readProjectFiles(appCopy, emptyRepository);
  const actualFiles = readProjectFiles(APP_DIRECTORY, emptyRepository);

  const filePaths = [...new Set([...expectedFiles.keys(), ...actualFiles.keys()])];
  assertEmpty(
    filePaths.filter((path) => expectedFiles.get(path) !== actualFiles.get(path)),
    'files differ from app.json; run `npm run prebuild --workspace @logbook/mobile`',
  );
}
