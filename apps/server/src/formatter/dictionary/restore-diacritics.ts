import { VERB_PREFIXES } from '../lexicon/conjugation-classes';
import { splitWords } from '../lexicon/split-text';
import { findStem } from '../morphology/affixes';
import { listSpellings } from './affix-rules';
import { listReadings } from './dictionary';
import { listGeneralReadings } from './general-vocabulary';
import { normalizeWord } from './normalize-word';

/** The first parts of compound words: "rýchlo-tvrdnúci". */
const COMPOUND_STARTS = splitWords(`
  rýchlo nízko vysoko veľko tenko hrubo jemno vodo paro mrazu oteru samo sklo proti viac dvoj troj štvor päť šesť
  vápenno tepelno zvukovo celo polo
`);

/** The suffixes of a verb in "-ovať", by their normalized spelling. */
const DENOMINAL_SUFFIXES = new Map(
  splitWords('ovať oval ovala ovalo ovali uje ujú ujem ujeme').map((suffix) => [normalizeWord(suffix), suffix]),
);
const MIN_DENOMINAL_STEM_LENGTH = 4;

/** Returns the spellings of the normalized noun stem `key`. The instrumental shows the stem: "dávk-ou". */
function listStemSpellings(key: string): string[] {
  return ['om', 'ou'].flatMap((ending) => {
    const [reading] = listReadings(key + ending);
    const forms = reading ? [reading.text] : listSpellings(key + ending);
    return forms.map((form) => form.slice(0, -ending.length));
  });
}

function findSpelling(key: string): string | undefined {
  return listGeneralReadings(key)[0]?.text ?? listSpellings(key)[0];
}

/** Returns the spelling of a verb in "-ovať" by the noun that it derives from: "na-dávk-ovali". */
function findDenominalSpelling(key: string): string | undefined {
  const stem = findStem(key, [...DENOMINAL_SUFFIXES.keys()], MIN_DENOMINAL_STEM_LENGTH);
  if (!stem) return undefined;

  const suffix = DENOMINAL_SUFFIXES.get(key.slice(stem.length)) ?? '';
  const [spelling] = ['', ...VERB_PREFIXES]
    .filter((prefix) => stem.startsWith(prefix))
    .flatMap((prefix) => listStemSpellings(stem.slice(prefix.length)).map((nounStem) => prefix + nounStem + suffix));
  return spelling;
}

/** Returns the normalized word `key` with the diacritics that the spelling dictionary gives it or its parts. */
export function restoreDiacritics(key: string): string {
  const start = COMPOUND_STARTS.find((word) => key.startsWith(normalizeWord(word)));
  const end = start && findSpelling(key.slice(start.length));
  return findSpelling(key) ?? (end ? start + end : findDenominalSpelling(key)) ?? key;
}
