import { isPluralTerm } from '../clauses/agreement';
import { createSlot, getCountedSlot, isDirectCase, isPluralSlot, type Slot } from '../morphology/grammar';
import { hasCategory, hasPreposition, isMaterialPhrase, type NounPhrase } from '../phrases/noun-phrase';
import { listAgreeingSlots } from '../phrases/resolve-cases';
import { isDigits, type Token } from '../words/token';
import { formatApposition, formatNominal } from './format-nominal';
import { findSize } from './format-size';

const NUMBERED_PLACE = /^(?:byt|dom|vchod|objekt|hal|izb)/;
const MIN_BARE_SIZE = 8;
const FRACTION_WORDS = new Map(Object.entries({ pol: 'pol', stvrt: 'štvrť', tristvrte: 'trištvrte' }));
const ONE_BY_GENDER = { masculine: 'jeden', animate: 'jeden', feminine: 'jedna', neuter: 'jedno' };

/** The short form of a preposition, its vocalised form, and the start of a word that needs the latter. */
const VOCALIZED_PREPOSITIONS: [string, string, RegExp][] = [
  ['v', 'vo', /^[vfW]/],
  ['z', 'zo', /^[szšž]/],
  ['s', 'so', /^[szšž]/],
  ['k', 'ku', /^[kg]/],
];

function formatPreposition({ preposition, head, details }: NounPhrase, nextWords: string): string {
  const forms = VOCALIZED_PREPOSITIONS.find(([short, vocalized]) =>
    [short, vocalized].includes(preposition?.key ?? ''),
  );
  const isReworded = head ? head.noun?.written !== head.noun?.spoken : details[0]?.role === 'size';
  if (!forms || !isReworded || /^\d/.test(nextWords)) return preposition?.text ?? '';

  const [short, vocalized, trigger] = forms;
  return trigger.test(nextWords) ? vocalized : short;
}

/** Returns whether `count` has the form that counts persons as objects: "dvoch chlapov". */
function isAccusativeCount(count: Token | undefined): boolean {
  return count?.role === 'number' && count.key.endsWith('ch');
}

/** Returns the slot of `counted`, the noun directly after the count of `phrase`. */
function getSlotAfterCount({ count, cases: [phraseCase = 'nom'] }: NounPhrase, counted: Token): Slot {
  // "pol" does not inflect, and its noun can: "po pol hodine".
  if (count?.key === 'pol' && counted.noun?.category === 'time') return counted.slots?.[0] ?? 'gen.sg';
  const slot = getCountedSlot(count?.value ?? 0, phraseCase);
  if (isDigits(count) || counted.slots?.includes(slot) || (phraseCase === 'nom' && isAccusativeCount(count)))
    return slot;
  return counted.slots?.find((spoken) => (count?.value ? isPluralSlot(spoken) : spoken.startsWith('gen'))) ?? slot;
}

/** Returns whether pieces of a mass noun are counted: "20 roxorov" becomes "20 ks betonárskej výstuže". */
function needsPieceUnit({ count, unit, head }: NounPhrase): boolean {
  return count?.value !== undefined && !unit && 'mass' in (head?.noun?.written.options ?? {});
}

function getHeadSlot(phrase: NounPhrase, head: Token): Slot {
  const isPlural = head.noun !== undefined && isPluralTerm(phrase, head.noun.written);
  if (phrase.unit || needsPieceUnit(phrase)) return createSlot('gen', isPlural);
  if (phrase.count) return getSlotAfterCount(phrase, head);
  const [phraseCase] = phrase.cases;
  return phraseCase ? createSlot(phraseCase, isPlural) : (listAgreeingSlots(phrase.modifiers, head)[0] ?? 'nom.sg');
}

function formatCount(phrase: NounPhrase): string {
  const { count, unit, head, unitModifiers, cases } = phrase;
  if (!count) return '';
  if (needsPieceUnit(phrase)) return `${count.text} ks`;
  if (cases[0] === 'nom' && isAccusativeCount(count)) return String(count.value);
  if (count.value && !isDigits(count) && unit?.noun?.written.options.symbol) return String(count.value);
  if (/^ob(?:idv)?[ae]$/.test(count.key) && head)
    return count.key.slice(0, -1) + (head.noun?.written.gender === 'masculine' ? 'a' : 'e');
  const fraction = unit ? undefined : FRACTION_WORDS.get(count.key);
  if (fraction) return fraction;
  if (
    count.key === '' &&
    (unitModifiers.length > 0 || !cases.some(isDirectCase)) &&
    !unit?.noun?.written.options.symbol
  )
    return '';
  if (unit || !count.key.startsWith('jed') || count.value !== 1) return count.text;

  const gender = head?.noun?.written.gender;
  if (!gender) return count.key;
  return gender === 'feminine' && cases[0] === 'acc' ? 'jednu' : ONE_BY_GENDER[gender];
}

/** A size without a noun is that of a product. A low one can also be a flat or a floor, so its word stays: "v dvojke". */
function formatBareSize({ text, value = 0 }: Token, phrase: NounPhrase): string {
  if (phrase.count) return `s rozmerom ${value}`;
  if (value < MIN_BARE_SIZE) return text;
  if (hasPreposition(phrase, 'z', 'zo')) return `materiálu s rozmerom ${value}`;
  return phrase.preposition ? text : `rozmer ${value}`;
}

function formatDetail(token: Token, phrase: NounPhrase): string {
  if (token.role === 'size' && !phrase.head) return formatBareSize(token, phrase);
  if (token.role === 'size' && hasCategory(phrase, 'general') && NUMBERED_PLACE.test(phrase.head?.key ?? ''))
    return `č. ${token.value}`;
  const size = hasCategory(phrase, 'time', 'person') ? undefined : findSize(token, phrase.head?.noun?.standard);
  return size ? size.label + size.value : formatApposition(token);
}

/** Returns the size of a package that `modifier` names: "25-kilové" gives "po 25 kg". */
function findPackageSize({ key }: Token): string | undefined {
  const [, size, unit] = /^([\d,]+)-?(kilov|litrov)/.exec(key) ?? [];
  return size && `po ${size} ${unit === 'kilov' ? 'kg' : 'l'}`;
}

function formatUnitWords(phrase: NounPhrase, unit: Token): string {
  const modifiers = phrase.unitModifiers.filter((modifier) => !findPackageSize(modifier));
  const symbol = unit.noun?.written.options.symbol;
  if (symbol) return [...modifiers.map(({ text }) => text), symbol].join(' ');
  return formatNominal(modifiers, unit, unit.noun?.written, getSlotAfterCount(phrase, unit));
}

/** Speech uses "ten" as an article, and "náš" and "môj" are the first person. */
function isFormalModifier({ adjective }: Token): boolean {
  return !['ten', 'náš', 'môj'].includes(adjective?.[0] ?? '');
}

/** Returns whether "ten" points to something in `phrase`: "v ten deň", "na tom mieste", "ten istý okruh". */
function needsDemonstrative(phrase: NounPhrase): boolean {
  const isIdentity = phrase.modifiers.some(({ adjective }) => adjective?.[0] === 'istý');
  return (
    isIdentity ||
    hasCategory(phrase, 'time', 'unit') ||
    /^(?:miesto|časť|úsek|strana)$/.test(phrase.head?.noun?.standard.head ?? '')
  );
}

/** Formats `phrase` in its first case, with standard terms, digits and unit symbols. */
export function formatNounPhrase(phrase: NounPhrase): string {
  const { unit, head, attribute } = phrase;
  const sizes = phrase.modifiers.filter(({ role }) => role === 'size' && isMaterialPhrase(phrase));
  const modifiers = phrase.modifiers.filter(
    (modifier) =>
      !sizes.includes(modifier) &&
      (isFormalModifier(modifier) || (modifier.adjective?.[0] === 'ten' && needsDemonstrative(phrase))),
  );
  const words = [
    ...phrase.qualifiers.filter(isFormalModifier).map(({ text }) => text),
    formatCount(phrase),
    unit && formatUnitWords(phrase, unit),
    head && formatNominal(modifiers, head, head.noun?.written, getHeadSlot(phrase, head)),
    ...[...phrase.details, ...sizes].map((token) => formatDetail(token, phrase)),
    attribute && formatNounPhrase(attribute),
    ...phrase.unitModifiers.map(findPackageSize),
  ];
  const text = words.filter(Boolean).join(' ');
  return `${formatPreposition(phrase, text)} ${text}`.trim();
}
