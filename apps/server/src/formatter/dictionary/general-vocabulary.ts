import { listAffixedWords } from './affix-rules';
import { listEntryReadings } from './list-entry-readings';
import { normalizeWord } from './normalize-word';
import type { Reading } from './reading';
import { listSpellingEntries, type SpellingEntry } from './spelling-dictionary';
import { listNegatedReadings } from './verb-readings';

/** A normalized inflectional ending, and the endings that its lemma can have. */
const LEMMA_ENDINGS: [ending: RegExp, replacements: string[]][] = [
  [/$/, ['', 'a', 'o']], // balustrád
  [/(?:[aeiouy]|o[muv]|ovia?|i?am|a?mi|i?ach|och|im)$/, ['', 'a', 'o', 'e', 'ie', 'ia', 'y', 'i']], // legínami
  [/([kclrn])(?:[aeiuy]|o[mv]|ami|och)$/, ['o$1', 'e$1']], // článkom
  [/(?:ie|o)([klnr])$/, ['$1a', '$1o']], // žuvačiek
  [/ci$/, ['k']], // žiaci
  [/(?:i?eho|i?emu|[yi]ch|[yi]mi?|ej|i[aeu])$/, ['y', 'i', '']], // čadičového
  [/o?l[aoi]?$/, ['t', 'nut']], // cvakol
  [/(?:el[aoi]?|ia?|ime?)$/, ['it', 'iet']], // šumeli
  [/uj(?:[eu]|eme?)$/, ['ovat']], // abdikuje
  [/a(?:me?|ju)?$/, ['at']], // cvakajú
  [/n(?:[eu]|eme?)$/, ['nut']], // cvakne
  [/(?<=[pbm])(?:[eu]|eme?)$/, ['at']], // dlabeme
];

function listMatchingReadings(entries: SpellingEntry[], key: string): Reading[] {
  return entries
    .flatMap(listEntryReadings)
    .filter(({ text }) => text.length === key.length && normalizeWord(text) === key);
}

function listInflectedReadings(key: string): Reading[] {
  const lemmaKeys = LEMMA_ENDINGS.filter(([ending]) => ending.test(key)).flatMap(([ending, replacements]) =>
    replacements.map((replacement) => key.replace(ending, replacement)),
  );
  const regularReadings = listMatchingReadings([...new Set(lemmaKeys)].flatMap(listSpellingEntries), key);
  if (regularReadings.length > 0) return regularReadings;

  // The affix rules are slower, and they also find a lemma whose stem changes: "skáče", "skákať".
  return listMatchingReadings(
    listAffixedWords(key).map(({ entry }) => entry),
    key,
  );
}

/**
 * Returns the readings of the normalized word `key` by the spelling dictionary. They have a part of speech, a gender
 * and a paradigm, but no meaning in the trade.
 */
export function listGeneralReadings(key: string): Reading[] {
  const negatedVerbs = key.startsWith('ne')
    ? listInflectedReadings(key.slice('ne'.length)).flatMap(listNegatedReadings)
    : [];
  return [...negatedVerbs, ...listInflectedReadings(key)];
}
