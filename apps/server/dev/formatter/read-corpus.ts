import { readFileSync } from 'node:fs';
import type { DetectedMaterial } from '@logbook/domain';

/** A labelled dictation. Its patterns are matched against lower-case text without diacritics. */
export interface CorpusCase {
  id: string;
  transcript: string;
  materials: (DetectedMaterial & { namePattern: string })[];
  machines: { name: string; namePattern: string }[];
  requiredPatterns: string[];
  forbiddenPatterns: string[];
  referenceText: string;
}

/** Reads one case from each line of the file at `path`, by default the bundled corpus. */
export function readCorpus(path: string | URL = new URL('corpus.jsonl', import.meta.url)): CorpusCase[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => JSON.parse(line) as CorpusCase);
}
