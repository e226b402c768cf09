import { VERB_PREFIXES } from '../lexicon/conjugation-classes';
import { splitWords } from '../lexicon/split-text';
import { listSpellings } from './affix-rules';
import { listReadings } from './dictionary';
import { listGeneralReadings } from './general-vocabulary';
import { normalizeWord } from './normalize-word';

/** The first parts of compound words: "rýchlo-tvrdnúci". */
const COMPOUND_STARTS = splitWords(`
  rýchlo nízko vysoko veľko tenko hrubo jemno vodo paro mrazu oteru samo sklo proti viac dvoj troj štvor päť šesť
  vápenno tepelno zvukovo celo polo
`);

function findSpelling(key: string): string | undefined {
  return listGeneralReadings(key)[0]?.text ?? listSpellings(key)[0];
}

/** Returns the spelling of a verb in "-ovať" by the noun that it derives from: "na-dávk-ovali". */
function findDenominalSpelling(key: string): string | undefined {
  const [, stem, ending = ''] = /^(.{4,})(ova(?:t|l[aoi]?)|uj(?:[eu]|eme?))$/.exec(key) ?? [];
  if (!stem) return undefined;

  const spellings = ['', ...VERB_PREFIXES]
    .filter((prefix) => stem.startsWith(prefix))
    .flatMap((prefix) => {
      const nounKeys = ['om', 'ou'].map((instrumental) => stem.slice(prefix.length) + instrumental);
      const nouns = nounKeys.flatMap((nounKey) => listReadings(nounKey)[0]?.text ?? listSpellings(nounKey));
      return nouns.map((noun) => prefix + noun.slice(0, -2) + ending.replace(/t$/, 'ť').replace(/u$/, 'ú'));
    });
  return spellings[0];
}

/** Returns the normalized word `key` with the diacritics that the spelling dictionary gives it or its parts. */
export function restoreDiacritics(key: string): string {
  const start = COMPOUND_STARTS.find((word) => key.startsWith(normalizeWord(word)));
  const end = start && findSpelling(key.slice(start.length));
  return findSpelling(key) ?? (end ? start + end : findDenominalSpelling(key)) ?? key;
}
