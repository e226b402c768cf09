import { isPluralTerm } from '../clauses/agreement';
import { isSlangNoun } from '../dictionary/noun-predicates';
import { NUMBERED_NOUN_STARTS } from '../lexicon/names';
import { hasPrefix } from '../morphology/affixes';
import { createSlot, type Slot } from '../morphology/grammar';
import type { NounPhrase } from '../phrases/constituent';
import { hasCategory, hasOption, isMaterialPhrase } from '../phrases/noun-phrase';
import { findStockUnit } from '../phrases/quantity-predicates';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import type { Token } from '../words/token';
import { isFormOf } from '../words/token-predicates';
import { formatApposition, formatNominal } from './format-nominal';
import { findPackageSize, formatCount, formatUnitWords, getSlotAfterCount, needsPieceUnit } from './format-quantity';
import { findSize } from './format-size';

const INITIAL_SIBILANT = /^[szšž]/;

/** The short form of a preposition, its vocalised form, and the start of a word that needs the latter. */
const VOCALIZED_PREPOSITIONS: [string, string, RegExp][] = [
  ['v', 'vo', /^[vfW]/],
  ['z', 'zo', INITIAL_SIBILANT],
  ['s', 'so', INITIAL_SIBILANT],
  ['k', 'ku', /^[kg]/],
];

function formatPreposition({ preposition, head }: NounPhrase, nextWords: string): string {
  const forms = VOCALIZED_PREPOSITIONS.find(([short, vocalized]) =>
    [short, vocalized].includes(preposition?.key ?? ''),
  );
  const isReworded = isSlangNoun(head?.noun);
  if (!forms || !isReworded || /^\d/.test(nextWords)) return preposition?.text ?? '';

  const [short, vocalized, trigger] = forms;
  return trigger.test(nextWords) ? vocalized : short;
}

/** Returns whether `phrase` counts several pieces of a product. A masculine one is often a mass noun: "sadrokartón". */
function countsPieces(phrase: NounPhrase): boolean {
  const isCountable =
    hasCategory(phrase, 'product') && !hasOption(phrase, 'mass') && phrase.head?.noun?.written.gender === 'feminine';
  return isCountable && findStockUnit(phrase) === 'ks' && phrase.count?.value !== 1;
}

function getHeadSlot(phrase: NounPhrase, head: Token): Slot {
  const isPlural = head.noun !== undefined && isPluralTerm(phrase, head.noun.written);
  if (phrase.unit || needsPieceUnit(phrase)) return createSlot('gen', isPlural || countsPieces(phrase));
  if (phrase.count) return getSlotAfterCount(phrase, head);
  // A machine is never a free genitive, so "bagru" is then the dative.
  const phraseCase = hasCategory(phrase, 'machine') && phrase.cases.join() === 'gen,dat' ? 'dat' : phrase.cases[0];
  return phraseCase ? createSlot(phraseCase, isPlural) : (listAgreeingSlots(phrase.modifiers, head)[0] ?? 'nom.sg');
}

function formatDetail(token: Token, phrase: NounPhrase): string {
  if (token.role === 'size' && !phrase.head) {
    return phrase.preposition && !phrase.count ? token.text : `s rozmerom ${token.value}`;
  }
  if (token.role === 'size' && hasCategory(phrase, 'general') && hasPrefix(phrase.head?.key, NUMBERED_NOUN_STARTS)) {
    return `č. ${token.value}`;
  }
  const size = hasCategory(phrase, 'time', 'person') ? undefined : findSize(token, phrase.head?.noun?.standard);
  return size ? size.label + size.value : formatApposition(token);
}

/** Speech uses "ten" as an article, and "náš" and "môj" are the first person. */
function isFormalModifier(modifier: Token): boolean {
  return !isFormOf(modifier, 'ten', 'náš', 'môj');
}

/** Returns whether "ten" points to something in `phrase`: "v ten deň", "na tom mieste", "ten istý okruh". */
function needsDemonstrative(phrase: NounPhrase): boolean {
  const isIdentity = phrase.modifiers.some((modifier) => isFormOf(modifier, 'istý'));
  const isLocation = ['miesto', 'časť', 'úsek', 'strana'].includes(phrase.head?.noun?.standard.head ?? '');
  return isIdentity || isLocation || hasCategory(phrase, 'time', 'unit');
}

/** A vehicle is no unit in writing, so "dve tatry štrku" are vehicles "so štrkom". */
function formatAttribute(attribute: NounPhrase, parent: NounPhrase): string {
  if (!hasCategory(parent, 'machine') || !hasOption(parent, 'load') || !isMaterialPhrase(attribute)) {
    return formatNounPhrase(attribute);
  }

  const load = formatNounPhrase({ ...attribute, cases: ['ins'] });
  return `${INITIAL_SIBILANT.test(load) ? 'so' : 's'} ${load}`;
}

/** Formats `phrase` in its first case, with standard terms, digits and unit symbols. */
export function formatNounPhrase(phrase: NounPhrase): string {
  const { unit, head, attribute } = phrase;
  const sizes = phrase.modifiers.filter(({ role }) => role === 'size' && isMaterialPhrase(phrase));
  const modifiers = phrase.modifiers.filter(
    (modifier) =>
      !sizes.includes(modifier) &&
      (isFormalModifier(modifier) || (isFormOf(modifier, 'ten') && needsDemonstrative(phrase))),
  );
  const words = [
    ...phrase.qualifiers.filter(isFormalModifier).map(({ text }) => text),
    formatCount(phrase),
    unit && formatUnitWords(phrase, unit),
    head && formatNominal(modifiers, head, head.noun?.written, getHeadSlot(phrase, head)),
    ...[...phrase.details, ...sizes].map((token) => formatDetail(token, phrase)),
    attribute && formatAttribute(attribute, phrase),
    ...phrase.unitModifiers.map(findPackageSize),
  ];
  const text = words.filter(Boolean).join(' ');
  return `${formatPreposition(phrase, text)} ${text}`.trim();
}
