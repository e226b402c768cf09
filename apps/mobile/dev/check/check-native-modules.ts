import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assertEmpty } from './assert-empty';
import { APP_DIRECTORY, PLATFORMS, runTool } from './run-tool';

interface NativeModule {
  name: string;
  path: string;
}

interface PackageManifest {
  codegenConfig?: { name?: string; includesGeneratedCode?: boolean };
}

export function scanNativeModules(): Record<'dependencies' | 'duplicates', NativeModule[]> {
  return JSON.parse(runTool('autolinking', ['verify', '--platform', 'native', '--json'])) as ReturnType<
    typeof scanNativeModules
  >;
}

export function checkAutolinking(): void {
  // `verify` exits with status 0 even when it finds duplicates.
  assertEmpty(
    scanNativeModules().duplicates.map(({ name }) => name),
    'native modules are installed more than once',
  );

  // Gradle and CocoaPods run these commands to link Expo modules and React Native modules.
  for (const platform of PLATFORMS) {
    runTool('autolinking', ['resolve', '--platform', platform, '--json']);
    runTool('autolinking', ['react-native-config', '--platform', platform, '--json']);
  }
}

function listCodegenSpecNames(): string[] {
  return scanNativeModules().dependencies.flatMap(({ path }) => {
    const { codegenConfig } = JSON.parse(readFileSync(join(path, 'package.json'), 'utf8')) as PackageManifest;
    return codegenConfig?.name && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
}

export function checkCodegen(temporaryDirectory: string): void {
  const specNames = listCodegenSpecNames();
  for (const platform of PLATFORMS) {
    const outputDirectory = join(temporaryDirectory, platform);
    runTool('codegen', ['--path', APP_DIRECTORY, '--targetPlatform', platform, '--outputPath', outputDirectory]);

    const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
    assertEmpty(
      specNames.filter((name) => !generatedPaths.some((path) => path.includes(name))),
      `codegen wrote no ${platform} files for`,
    );
  }
}
