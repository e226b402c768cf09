import { MATERIAL_UNITS, type MaterialUnit } from '@logbook/domain';
import { GENERAL_NOUNS } from '../lexicon/general-nouns';
import { GENERAL_VERBS } from '../lexicon/general-verbs';
import { TRADES } from '../lexicon/trades';
import { UNITS } from '../lexicon/units';
import { type Entry, parseEntries } from './parse-entries';
import type { NounCategory, VerbClass } from './reading';

interface NounEntry extends Entry {
  section: NounCategory;
  unit?: MaterialUnit;
}

function parseSections<Name extends string>(sections: Partial<Record<Name, string>>): (Entry & { section: Name })[] {
  return (Object.entries(sections) as [Name, string][]).flatMap(([section, text]) =>
    parseEntries(text).map((entry) => ({ ...entry, section })),
  );
}

export const NOUN_ENTRIES: NounEntry[] = [
  ...MATERIAL_UNITS.flatMap((unit) => parseSections({ unit: UNITS[unit] }).map((entry) => ({ ...entry, unit }))),
  ...[GENERAL_NOUNS, ...TRADES.map((trade) => trade.nouns)].flatMap(parseSections<NounCategory>),
];

export const VERB_ENTRIES = [GENERAL_VERBS, ...TRADES.map((trade) => trade.verbs)].flatMap(parseSections<VerbClass>);
