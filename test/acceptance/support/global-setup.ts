import { rm } from 'node:fs/promises';
import type { TestProject } from 'vitest/node';
import { deleteDemoData, type DemoData, seedDemoData } from '../../../dev/browser/demo-data';
import { buildPreviewBundle } from '../../../dev/start-preview';

declare module 'vitest' {
  export interface ProvidedContext {
    previewBundleDirectory: string;
    /** Seeded once. Each test runs on its own copy. */
    demoTemplate: DemoData;
  }
}

export default async function setUpDemo(project: TestProject): Promise<() => Promise<void>> {
  const [bundleDirectory, template] = await Promise.all([buildPreviewBundle(), seedDemoData()]);
  project.provide('previewBundleDirectory', bundleDirectory);
  project.provide('demoTemplate', template);
  return async () => {
    await deleteDemoData(template);
    await rm(bundleDirectory, { recursive: true });
  };
}
