import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export const APP_DIRECTORY = join(__dirname, '../..');
export const NODE_MODULES_DIRECTORY = join(APP_DIRECTORY, '../../node_modules');

const TOOL_SCRIPTS = {
  expo: 'expo/bin/cli',
  autolinking: 'expo/bin/autolinking',
  codegen: 'react-native/scripts/generate-codegen-artifacts.js',
};

/** Returns the tool's standard output. A non-zero exit status throws an error that includes its standard error. */
export function runTool(
  tool: keyof typeof TOOL_SCRIPTS,
  toolArguments: string[],
  { cwd = APP_DIRECTORY, env }: { cwd?: string; env?: Record<string, string> } = {},
): string {
  return execFileSync(process.execPath, [join(NODE_MODULES_DIRECTORY, TOOL_SCRIPTS[tool]), ...toolArguments], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}
