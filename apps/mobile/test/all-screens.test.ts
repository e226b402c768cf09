import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { describe, jest } from '@jest/globals';
// Imported here, so that its `afterEach` applies to every file.
import './screens/support/render-app';

const SCREEN_TEST_DIRECTORY = join(__dirname, 'screens');

// Jest loads and compiles the whole app anew for each test file, so `npm test` runs the screen tests as one.
describe.each(readdirSync(SCREEN_TEST_DIRECTORY).filter((name) => name.endsWith('.test.tsx')))('%s', (fileName) => {
  jest.requireActual(join(SCREEN_TEST_DIRECTORY, fileName));
});
