import { rm } from 'node:fs/promises';
import type { TestProject } from 'vitest/node';
import { buildPreviewBundle } from '../../../dev/start-preview';

declare module 'vitest' {
  export interface ProvidedContext {
    previewBundleDirectory: string;
  }
}

export default async function setUpPreviewBundle(project: TestProject): Promise<() => Promise<void>> {
  const bundleDirectory = await buildPreviewBundle();
  project.provide('previewBundleDirectory', bundleDirectory);
  return () => rm(bundleDirectory, { recursive: true });
}
