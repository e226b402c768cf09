import { normalizeWord } from '../dictionary/normalize-word';
import { splitWords } from '../lexicon/split-text';
import { getCountedSlot, isDirectCase, isPluralSlot, type Slot } from '../morphology/grammar';
import { findFirstToken, type NounPhrase } from '../phrases/constituent';
import { IMPLICIT_COUNT } from '../phrases/parse-quantity-words';
import type { Token } from '../words/token';
import { isDigits } from '../words/token-predicates';
import { formatNominal } from './format-nominal';

const FRACTION_WORDS = new Map(Object.entries({ pol: 'pol', stvrt: 'štvrť', tristvrte: 'trištvrte' }));
const LOW_NUMERALS = splitWords('jeden jedna jedno dva dve tri štyri päť šesť sedem osem deväť desať');
const ONE_BY_GENDER = { masculine: 'jeden', animate: 'jeden', feminine: 'jedna', neuter: 'jedno' };

/** Returns whether `count` has the form that counts persons as objects: "dvoch chlapov". */
function isAccusativeCount(count: Token | undefined): boolean {
  return count?.role === 'number' && count.key.endsWith('ch');
}

/** Returns the slot of `counted`, the noun directly after the count of `phrase`. */
export function getSlotAfterCount({ count, cases: [phraseCase = 'nom'] }: NounPhrase, counted: Token): Slot {
  // "pol" does not inflect, and its noun can: "po pol hodine".
  if (count?.key === 'pol' && counted.noun?.category === 'time') return counted.slots?.[0] ?? 'gen.sg';
  const slot = getCountedSlot(count?.value ?? 0, phraseCase);
  if (isDigits(count) || counted.slots?.includes(slot) || (phraseCase === 'nom' && isAccusativeCount(count))) {
    return slot;
  }
  return counted.slots?.find((spoken) => (count?.value ? isPluralSlot(spoken) : spoken.startsWith('gen'))) ?? slot;
}

/** Returns whether pieces of a mass noun are counted: "20 roxorov" becomes "20 ks betonárskej výstuže". */
export function needsPieceUnit({ count, unit, head }: NounPhrase): boolean {
  return count?.value !== undefined && !unit && 'mass' in (head?.noun?.written.options ?? {});
}

/** Returns whether a bare unit gets its "1": "1 paleta", unlike "celá paleta" and "s paletou". */
function isImpliedCountWritten({ unit, unitModifiers, cases }: NounPhrase): boolean {
  return unit?.noun?.written.options.symbol !== undefined || (unitModifiers.length === 0 && cases.some(isDirectCase));
}

/** "pol", "jeden" and "oba" stay words before a noun, and agree with its standard term. */
function formatCountWithoutUnit({ key, text, value }: Token, { head, cases }: NounPhrase): string {
  const gender = head?.noun?.written.gender;
  if (gender && ['oba', 'obe', 'obidva', 'obidve'].includes(key)) {
    return key.slice(0, -1) + (gender === 'masculine' ? 'a' : 'e');
  }
  if (!key.startsWith('jed') || value !== 1) return FRACTION_WORDS.get(key) ?? text;
  const isSubject = cases.includes('nom') && !cases.includes('acc');
  if (!gender) return key === 'jednu' && isSubject ? 'jedna' : key;
  return gender === 'feminine' && cases[0] === 'acc' ? 'jednu' : ONE_BY_GENDER[gender];
}

export function formatCount(phrase: NounPhrase): string {
  const { count, unit, cases } = phrase;
  if (!count) return '';
  if (needsPieceUnit(phrase)) return `${count.text} ks`;
  if (cases[0] === 'nom' && isAccusativeCount(count)) return String(count.value);
  if (count.value && !isDigits(count) && unit?.noun?.written.options.symbol) return String(count.value);
  if (count.key === IMPLICIT_COUNT.key) return isImpliedCountWritten(phrase) ? count.text : '';
  return unit ? count.text : formatCountWithoutUnit(count, phrase);
}

/** Returns the size of a package that `modifier` names: "25-kilové" gives "po 25 kg". */
export function findPackageSize({ role, key, text }: Token): string | undefined {
  if (role === 'code' && key.startsWith('po ')) return text;
  const [, size, unit] = /^([\d,]+)-?(kilov|litrov)/.exec(key) ?? [];
  return size && `po ${size} ${unit === 'kilov' ? 'kg' : 'l'}`;
}

export function formatUnitWords(phrase: NounPhrase, unit: Token): string {
  const modifiers = phrase.unitModifiers.filter((modifier) => !findPackageSize(modifier));
  const symbol = unit.noun?.written.options.symbol;
  if (symbol) return [...modifiers.map(({ text }) => text), symbol].join(' ');
  return formatNominal(modifiers, unit, unit.noun?.written, getSlotAfterCount(phrase, unit));
}

/** Writes a low count that was spoken as a word in letters, for the start of a sentence: "Tri krokvy boli zhnité". */
export function spellCount(phrase: NounPhrase): NounPhrase {
  const { count, unit, head } = phrase;
  const noun = (unit ?? head)?.noun;
  const isFirstWord = count !== undefined && findFirstToken(phrase) === count;
  const numeral = LOW_NUMERALS.find((word) => normalizeWord(word) === count?.key);
  if (!isFirstWord || !numeral || !noun) return phrase;
  const precedesSymbol = noun.written.options.symbol !== undefined || needsPieceUnit(phrase);
  if (precedesSymbol) return phrase;

  // "jeden" and "dva" agree in gender, which the standard term can change.
  const hasSameGender = (count.value ?? 0) > 2 || noun.written.gender === noun.spoken.gender;
  return hasSameGender ? { ...phrase, count: { ...count, text: numeral } } : phrase;
}
