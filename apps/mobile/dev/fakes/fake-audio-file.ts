import type { FakeFileStore } from './fake-file-store';

/** A fake audio file is a JSON array of the recorded words. Like a WAV file, it is not empty after silence. */
export function writeAudioFile(files: FakeFileStore, audioPath: string, words: readonly string[]): Promise<void> {
  return files.writeFile(audioPath, new TextEncoder().encode(JSON.stringify(words)));
}

export async function readAudioFile(files: FakeFileStore, audioPath: string): Promise<string[]> {
  return JSON.parse(new TextDecoder().decode(await files.readFile(audioPath))) as string[];
}
