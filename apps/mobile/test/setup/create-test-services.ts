import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { WebSocket } from 'ws';
import { createStore } from 'zustand/vanilla';
import { createFakeServices, type FakeServices } from '../../dev/fakes/create-fake-services';
import type { ResponseFetcher } from '../../dev/fakes/fake-network';
import { DEFAULT_FAKE_SETTINGS, type FakeSettings } from '../../dev/fakes/fake-settings';
import { FakeSqliteDriver } from './fake-sqlite-driver';

const DEMO_PHOTO_DIRECTORY = join(__dirname, '../../../../dev/demo-photos');

const PLACEHOLDER_API_URL = 'http://api.invalid';

export interface TestServicesOptions {
  /** Without it, requests and sockets fail as if the server were down, and no connection is opened. */
  apiUrl?: string;
  /** Receives every request and file transfer in place of `fetch`. */
  fetchResponse?: ResponseFetcher;
  settings?: Partial<FakeSettings>;
}

export interface TestServices extends FakeServices {
  readDatabaseFiles: () => string;
  /** Closes and deletes the SQLite databases. */
  dispose: () => void;
}

/** Creates one phone for Node. To restart the app, pass the same services to a new instance of it. */
export function createTestServices({ apiUrl, fetchResponse, settings }: TestServicesOptions = {}): TestServices {
  const sqlite = new FakeSqliteDriver();
  const services = createFakeServices({
    apiUrl: apiUrl ?? PLACEHOLDER_API_URL,
    hasServer: apiUrl !== undefined,
    fetchResponse,
    settings: createStore(() => ({ ...DEFAULT_FAKE_SETTINGS, ...settings })),
    sqlite,
    fileStorage: new Map(),
    keystoreStorage: new Map(),
    createWebSocket: (url) => new WebSocket(url),
    // Fake timers do not wait for asynchronous file reads.
    readDemoImage: (fileName) => Promise.resolve(readFileSync(join(DEMO_PHOTO_DIRECTORY, fileName))),
  });
  return { ...services, readDatabaseFiles: () => sqlite.readFiles(), dispose: () => sqlite.deleteDatabases() };
}
