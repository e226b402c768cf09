import { build } from 'esbuild';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { generateResponseSchemas } from './dev/generate-response-schemas';
import packageJson from './package.json';
import { extractSlovakTowns } from './src/adapters/extract-slovak-towns';

const outputDirectory = path.join(import.meta.dirname, 'dist');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/report-worker.ts'].map((filePath) => path.join(import.meta.dirname, filePath)),
  outdir: outputDirectory,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node22',
  sourcemap: true,
  // The domain package is TypeScript source, so it is bundled. Node loads the other packages from node_modules.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@logbook/domain'),
  logLevel: 'info',
});
await writeFile(path.join(outputDirectory, 'towns.json'), JSON.stringify(await extractSlovakTowns()));
await writeFile(path.join(outputDirectory, 'response-schemas.json'), JSON.stringify(await generateResponseSchemas()));
