import { VERB_PREFIXES } from '../lexicon/conjugation-classes';
import { listReadings } from './dictionary';
import { normalizeWord } from './normalize-word';
import type { Verb } from './reading';
import { listSpellingEntries } from './spelling-dictionary';

const IMPERFECTIVE_SUFFIX =
  /(?:[áa]va|ádza|áša|áža|ieva|iera|klada|ája|íja|[íý]va|úšťa|ína|ieta|meta|ieňa|ŕňa|ĺňa|ára|ába|úva|áha|áňa|ýpa|teka|[bz]era|áča)ť$/;
const PERFECTIVE_START =
  /^(?:roz|pre|pr[ií]|od|ob|d[oô]|na|vy|za|p[oô]|[uoz]|s[pk]|sti|vlož|vrát|dať|kúpiť|minúť|hodiť|pustiť)/;

/** Returns whether a present form of `verb` has a future meaning. */
export function isPerfective({ spokenInfinitive }: Verb): boolean {
  if (!spokenInfinitive.endsWith('ovať')) {
    return PERFECTIVE_START.test(spokenInfinitive) && !IMPERFECTIVE_SUFFIX.test(spokenInfinitive);
  }
  // A prefix makes "montovať" perfective, whereas "opravovať" has no unprefixed root.
  const key = normalizeWord(spokenInfinitive);
  return VERB_PREFIXES.filter((prefix) => key.startsWith(prefix))
    .map((prefix) => key.slice(prefix.length))
    .some((root) => listReadings(root).length > 0 || listSpellingEntries(root).length > 0);
}
