import { MATERIAL_UNITS, type MaterialUnit } from '@logbook/domain';
import { GENERAL_VOCABULARIES } from '../lexicon/general';
import { TRADES } from '../lexicon/trades';
import { UNITS } from '../lexicon/units';
import { listSections } from '../lexicon/vocabulary';
import { type Entry, parseEntries } from './parse-entries';
import type { NounCategory, VerbClass } from './reading';

interface NounEntry extends Entry {
  section: NounCategory;
  unit?: MaterialUnit;
}

function parseSections<Name extends string>(sections: Partial<Record<Name, string>>): (Entry & { section: Name })[] {
  return listSections(sections).flatMap(([section, text]) =>
    parseEntries(text).map((entry) => ({ ...entry, section })),
  );
}

const VOCABULARIES = [...GENERAL_VOCABULARIES, ...TRADES];

export const NOUN_ENTRIES: NounEntry[] = [
  ...MATERIAL_UNITS.flatMap((unit) => parseSections({ unit: UNITS[unit] }).map((entry) => ({ ...entry, unit }))),
  ...VOCABULARIES.flatMap(({ nouns = {} }) => parseSections<NounCategory>(nouns)),
];

export const VERB_ENTRIES = VOCABULARIES.flatMap(({ verbs = {} }) => parseSections<VerbClass>(verbs));
