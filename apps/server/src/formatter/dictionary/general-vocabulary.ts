import { createAdjectiveForms } from '../morphology/decline-adjective';
import type { WordOptions } from '../morphology/decline-noun';
import { listAdjectiveReadings } from './adjective-readings';
import { listAffixedForms, listAffixedWords } from './affix-rules';
import { findPastConjugation, getAttestedConjugation } from './attested-conjugation';
import { normalizeWord } from './normalize-word';
import { createUnlistedNoun, listNounReadings } from './noun-readings';
import type { NounCategory, Reading } from './reading';
import { listSpellingEntries, type SpellingEntry } from './spelling-dictionary';
import { listNegatedReadings, listUnlistedVerbReadings } from './verb-readings';

const NOUN_OPTIONS_BY_FLAG: [flag: RegExp, options: WordOptions][] = [
  [/[zZ]/, { žena: '' }],
  [/U/, { ulica: '' }],
  [/D/, { dlaň: '' }],
  [/K/, { kosť: '' }],
  [/J/, { stroj: '' }],
  [/[BOLMSVCcH]/, {}],
];

/** A normalized inflectional ending, and the endings that its lemma can have. */
const LEMMA_ENDINGS: [ending: RegExp, replacements: string[]][] = [
  [/$/, ['', 'a', 'o']],
  [/(?:[aeiouy]|o[muv]|ovia?|i?am|a?mi|i?ach|och|im)$/, ['', 'a', 'o', 'e', 'ie', 'ia', 'y', 'i']],
  [/([kclrn])(?:[aeiuy]|o[mv]|ami|och)$/, ['o$1', 'e$1']],
  [/(?:ie|o)([klnr])$/, ['$1a', '$1o']],
  [/ci$/, ['k']],
  [/(?:i?eho|i?emu|[yi]ch|[yi]mi?|ej|i[aeu])$/, ['y', 'i', '']],
  [/o?l[aoi]?$/, ['t', 'nut']],
  [/(?:el[aoi]?|ia?|ime?)$/, ['it', 'iet']],
  [/uj(?:[eu]|eme?)$/, ['ovat']],
  [/a(?:me?|ju)?$/, ['at']],
  [/n(?:[eu]|eme?)$/, ['nut']],
  [/(?<=[pbm])(?:[eu]|eme?)$/, ['at']],
];

function isPersonEntry({ flags }: SpellingEntry): boolean {
  return /[CcH]/.test(flags);
}

function getNounCategory(entry: SpellingEntry): NounCategory {
  const { lemma } = entry;
  if (isPersonEntry(entry)) return 'person';
  // "matrikárka" is a person because "matrikár" is one.
  const masculineEntries = /(?:[áa]r|teľ|nt|or|ér|[tn]ič|et)ka$/.test(lemma)
    ? listSpellingEntries(normalizeWord(lemma.slice(0, -2).replace(/č$/, 'k')))
    : [];
  if (masculineEntries.some(isPersonEntry)) return 'person';
  return /(?:[ae]n|[iuy]t)ie$/.test(lemma) ? 'part' : 'unknown';
}

/** The flag Q marks a noun without a singular, whose gender then matters little: "nožnice", "dreváky". */
function findPluralOptions({ lemma, flags }: SpellingEntry): WordOptions | undefined {
  if (!flags.includes('Q') || !/(?:y|[^i]e)$/.test(lemma)) return undefined;
  return { plural: '', [lemma.endsWith('y') ? 'žena' : 'ulica']: '' };
}

/** Returns the stem of a noun that drops a vowel when it inflects: "lekáreň", "lekárň-ou". */
function findShortenedStem(entry: SpellingEntry): string | undefined {
  if (!/[eo][ňlľrnt]$/.test(entry.lemma)) return undefined;
  return listAffixedForms(entry)
    .find((form) => /o[mu]$/.test(form))
    ?.slice(0, -2);
}

function listEntryReadings(entry: SpellingEntry): Reading[] {
  const { lemma, flags } = entry;
  if (/[YIP]/.test(flags) || (flags === '' && lemma.endsWith('ý'))) {
    return /[ýyíi]$/.test(lemma) ? listAdjectiveReadings(createAdjectiveForms(lemma)) : [];
  }

  const options = NOUN_OPTIONS_BY_FLAG.find(([flag]) => flag.test(flags))?.[1] ?? findPluralOptions(entry);
  if (options) {
    const nounOptions = { ...options, stem: findShortenedStem(entry), attested: '' };
    return listNounReadings(createUnlistedNoun(lemma, nounOptions, getNounCategory(entry)));
  }

  const conjugation = /(?<!os)ť$/.test(lemma) ? getAttestedConjugation(entry) : findPastConjugation(lemma);
  return conjugation ? listUnlistedVerbReadings(conjugation) : [];
}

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
  const negatedVerbs = key.startsWith('ne') ? listInflectedReadings(key.slice(2)).flatMap(listNegatedReadings) : [];
  return [...negatedVerbs, ...listInflectedReadings(key)];
}
