import { readFileSync } from 'node:fs';
import type { DetectedMaterial } from '@logbook/domain';
import Joi from 'joi';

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

export const CORPUS_SETS = ['development', 'round-1', 'round-2', 'round-3', 'round-4'];

const labelsSchema = Joi.array().items(Joi.object({ namePattern: Joi.string().required() }).unknown());
const patternsSchema = Joi.array().items(Joi.string());

/** Checks the fields that scoring reads. */
const corpusCaseSchema = Joi.object<CorpusCase>({
  transcript: Joi.string().required(),
  materials: labelsSchema.required(),
  machines: labelsSchema.required(),
  requiredPatterns: patternsSchema.required(),
  forbiddenPatterns: patternsSchema.required(),
}).unknown();

function readCases(path: string | URL): CorpusCase[] {
  return readFileSync(path, 'utf8')
    .split('\n')
    .filter((line) => line.trim() !== '')
    .map((line) => Joi.attempt(JSON.parse(line), corpusCaseSchema));
}

export function readCorpusSet(name: string): CorpusCase[] {
  return readCases(new URL(`corpus/${name}.jsonl`, import.meta.url));
}

/** Reads one case from each line of the file at `path`, by default from every set of the bundled corpus. */
export function readCorpus(path?: string): CorpusCase[] {
  return path === undefined ? CORPUS_SETS.flatMap(readCorpusSet) : readCases(path);
}
