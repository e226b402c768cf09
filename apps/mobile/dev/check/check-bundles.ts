import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { assertEmpty } from './assert-empty';
import { PLATFORMS, runTool } from './run-tool';

const MAX_BUNDLE_BYTES = 10_000_000;
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function isForbiddenModule(sourcePath: string): boolean {
  if (sourcePath.includes('node_modules/')) return sourcePath.includes('node_modules/react-native-web/');
  return /(^|\/)(dev|test)\//.test(sourcePath);
}

function checkBundle(platform: string, bundlePath: string): void {
  const bytecode = readFileSync(bundlePath);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  console.log(`     ${platform}: ${(bytecode.length / 1e6).toFixed(2)} MB, ${sources.length} modules`);

  assert(bytecode.readBigUInt64LE() === HERMES_MAGIC_NUMBER, `the ${platform} bundle is not Hermes bytecode`);
  assert(sources.includes('/apps/mobile/index.ts'), `the ${platform} source map does not list /apps/mobile/index.ts`);
  assertEmpty(sources.filter(isForbiddenModule), `the ${platform} bundle contains development modules`);
  assert(
    bytecode.length < MAX_BUNDLE_BYTES,
    `the ${platform} bundle has ${bytecode.length} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
  );
}

export function checkBundles(temporaryDirectory: string): void {
  const outputDirectory = join(temporaryDirectory, 'bundles');
  runTool('expo', ['export', '--source-maps', '--output-dir', outputDirectory], {
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
  });

  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8')) as ExportMetadata;
  for (const platform of PLATFORMS) checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle));
}

/** Runs the bundling command of a Gradle or Xcode release build with a cleartext API address. */
export function checkReleaseApiUrl(temporaryDirectory: string): void {
  for (const platform of PLATFORMS) {
    const bundleArguments = [
      '--platform',
      platform,
      '--dev',
      'false',
      '--bundle-output',
      join(temporaryDirectory, platform),
    ];
    assert.throws(
      () =>
        runTool('expo', ['export:embed', ...bundleArguments], {
          env: { EXPO_PUBLIC_API_URL: 'http://api.example.com' },
        }),
      /requires an https:\/\/ address in EXPO_PUBLIC_API_URL/,
      `the ${platform} release build did not reject an http:// address in EXPO_PUBLIC_API_URL`,
    );
  }
}
