import { VERB_PREFIXES } from '../lexicon/conjugation-classes';
import { splitWords } from '../lexicon/split-text';
import { hasPrefix, hasSuffix } from '../morphology/affixes';
import { listReadings } from './dictionary';
import { normalizeWord } from './normalize-word';
import type { Verb } from './reading';
import { listSpellingEntries } from './spelling-dictionary';

/** Suffixes that make a prefixed verb imperfective again: "dod-ávať", "nan-ášať". */
const IMPERFECTIVE_SUFFIXES = splitWords(`
  ávať avať ievať ívať ývať úvať ádzať ášať ážať ierať kladať ájať íjať úšťať ínať ietať metať ieňať ŕňať ĺňať árať
  ábať áhať áňať ýpať tekať berať zerať áčať
`);
const PERFECTIVE_PREFIXES = splitWords('roz pre pri prí do dô na vy po pô u o z sp sk sti');
/** The starts of verbs that are perfective without one of those prefixes. */
const PERFECTIVE_STEMS = splitWords('vlož vrát dať kúpiť minúť hodiť pustiť');

/** Returns whether a present form of `verb` has a future meaning. */
export function isPerfective({ spokenInfinitive }: Verb): boolean {
  if (!spokenInfinitive.endsWith('ovať')) {
    const hasPerfectiveStart =
      hasPrefix(spokenInfinitive, PERFECTIVE_PREFIXES) || hasPrefix(spokenInfinitive, PERFECTIVE_STEMS);
    return hasPerfectiveStart && !hasSuffix(spokenInfinitive, IMPERFECTIVE_SUFFIXES);
  }
  // A prefix makes "montovať" perfective, whereas "opravovať" has no unprefixed root.
  const key = normalizeWord(spokenInfinitive);
  return VERB_PREFIXES.filter((prefix) => key.startsWith(prefix))
    .map((prefix) => key.slice(prefix.length))
    .some((root) => listReadings(root).length > 0 || listSpellingEntries(root).length > 0);
}
