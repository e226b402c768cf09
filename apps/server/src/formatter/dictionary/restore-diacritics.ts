import { listGeneralReadings } from './general-vocabulary';
import { normalizeWord } from './normalize-word';
import { splitWords } from './parse-entries';
import { listSpellingEntries } from './spelling-dictionary';

/** The first parts of compound words: "rýchlo-tvrdnúci". */
const COMPOUND_STARTS = splitWords(`
  rýchlo nízko vysoko veľko tenko hrubo jemno vodo paro mrazu oteru samo sklo proti viac dvoj troj štvor päť šesť
  vápenno tepelno zvukovo celo polo
`);

function findSpelling(key: string): string | undefined {
  return listGeneralReadings(key)[0]?.text ?? listSpellingEntries(key)[0]?.lemma;
}

/** Returns the normalized word `key` with the diacritics that the spelling dictionary gives it or its parts. */
export function restoreDiacritics(key: string): string {
  const start = COMPOUND_STARTS.find((word) => key.startsWith(normalizeWord(word)));
  const end = start && findSpelling(key.slice(start.length));
  return findSpelling(key) ?? (end ? start + end : key);
}
