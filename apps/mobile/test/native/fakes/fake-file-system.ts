import { posix } from 'node:path';
import { beforeEach, jest } from '@jest/globals';

type PathPart = string | { uri: string };

/** File contents by absolute path. The document directory is `/documents`. */
export const fakeFiles = new Map<string, string>();
export const fakeDirectories = new Set<string>();

function joinPath(parts: PathPart[]): string {
  return posix.resolve(...parts.map((part) => (typeof part === 'string' ? part : part.uri).replace('file://', '')));
}

export function writeFakeFile(path: string, content: string): void {
  if (!fakeDirectories.has(posix.dirname(path))) throw new Error(`the parent directory of ${path} does not exist`);
  fakeFiles.set(path, content);
}

class FakeDirectory {
  private readonly path: string;

  constructor(...parts: PathPart[]) {
    this.path = joinPath(parts);
  }

  get uri() {
    return `file://${this.path}/`;
  }

  create() {
    for (let path = this.path; path !== '/'; path = posix.dirname(path)) fakeDirectories.add(path);
  }

  delete() {
    if (!fakeDirectories.delete(this.path)) throw new Error(`${this.path} is not a directory`);
    for (const path of fakeFiles.keys()) if (path.startsWith(`${this.path}/`)) fakeFiles.delete(path);
  }
}

class FakeFile {
  private path: string;

  constructor(...parts: PathPart[]) {
    this.path = joinPath(parts);
  }

  get uri() {
    return `file://${this.path}`;
  }

  get name() {
    return posix.basename(this.path);
  }

  get exists() {
    return fakeFiles.has(this.path);
  }

  get size() {
    return fakeFiles.get(this.path)?.length ?? 0;
  }

  get parentDirectory() {
    return new FakeDirectory(posix.dirname(this.path));
  }

  create() {
    writeFakeFile(this.path, '');
  }

  delete() {
    if (!fakeFiles.delete(this.path)) throw new Error(`${this.path} is not a file`);
  }

  text() {
    return Promise.resolve(fakeFiles.get(this.path) ?? '');
  }

  /** As in the library, the instance refers to `destination` afterwards. */
  async move(destination: FakeFile, options?: { overwrite: boolean }) {
    if (destination.exists && !options?.overwrite) throw new Error(`${destination.path} already exists`);
    writeFakeFile(destination.path, await this.text());
    this.delete();
    this.path = destination.path;
  }
}

function getPathInfo(uri: string) {
  const isDirectory = fakeDirectories.has(joinPath([uri]));
  return { exists: isDirectory || fakeFiles.has(joinPath([uri])), isDirectory };
}

const documentDirectory = new FakeDirectory('/documents');

jest.doMock('expo-file-system', () => ({
  File: FakeFile,
  Directory: FakeDirectory,
  Paths: {
    document: documentDirectory,
    info: getPathInfo,
    join: (...parts: PathPart[]) => `file://${joinPath(parts)}`,
  },
}));

beforeEach(() => {
  fakeFiles.clear();
  fakeDirectories.clear();
  documentDirectory.create();
});
