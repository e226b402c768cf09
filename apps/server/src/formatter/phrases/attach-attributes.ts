import { hasSuffix } from '../morphology/affixes';
import { type Constituent, hasRole, isClitic, isCliticHost, type NounPhrase, opensPredicate } from './constituent';
import {
  hasCategory,
  hasOption,
  isArgument,
  isMaterialPhrase,
  isMeasurable,
  isNounPhrase,
  isPerson,
  isTimeExpression,
} from './noun-phrase';
import { isBarePieceCount, isBareQuantifier, isBareQuantity } from './quantity-predicates';
import { selectCase } from './transform-noun-phrase';

const LOOKAHEAD_COUNT = 5;
const MAX_ATTRIBUTE_DEPTH = 4;

/** Returns whether a genitive belongs to a later quantity, as "lepidla" does in "lepidla išlo päť vriec". */
function isPartitive(followingParts: Constituent[]): boolean {
  if (isCliticHost(followingParts[0], followingParts[1])) return false;
  const next = followingParts.find(
    (part) => hasRole(part, 'comma', 'terminator', 'coordinator') || isArgument(part, 'nom', 'acc'),
  );
  if (!isNounPhrase(next)) return false;
  return isBareQuantity(next) || isBarePieceCount(next) || isBareQuantifier(next);
}

function isActionNoun(phrase: NounPhrase): boolean {
  return hasCategory(phrase, 'part') && (hasOption(phrase, 'action') || phrase.head?.sourceVerbClass !== undefined);
}

/** A site has one building, so "na streche haly" is not about halls. */
function isMostlySingular(phrase: NounPhrase): boolean {
  return hasOption(phrase, 'building') && !phrase.count;
}

/** Decides whether a form such as "steny", a genitive singular or a direct plural, is the genitive of `parent`. */
function isAmbiguousGenitive(parent: NounPhrase, phrase: NounPhrase, followingParts: Constituent[]): boolean {
  const [next] = followingParts;
  // The noun can instead open the next clause, unless it completes a person: "majiteľ haly".
  const isBuilding = isMostlySingular(phrase) && !isMaterialPhrase(parent);
  if (isBuilding && (isPerson(parent) || !isClitic(next))) return true;
  const isAbstractNoun = hasSuffix(phrase.head?.key, ['osti']);
  if (isAbstractNoun && (isPerson(parent) || !opensPredicate(next))) return true;

  if (parent.preposition || hasCategory(parent, 'machine')) return false;
  if ([parent, phrase].some((part) => isPerson(part) || isMaterialPhrase(part))) return false;
  return !opensPredicate(followingParts.find((part) => !hasRole(part, 'particle')));
}

function isGenitiveAttribute(parent: NounPhrase, phrase: NounPhrase, followingParts: Constituent[]): boolean {
  if (!phrase.cases.includes('gen') || !phrase.head) return false;
  if (isActionNoun(parent)) return true;

  const [next] = followingParts;
  const expectsGenitive = hasCategory(parent, 'part') && !parent.preposition;
  if (isMeasurable(phrase) && isPartitive(followingParts)) {
    return expectsGenitive && (!opensPredicate(next) || hasOption(parent, 'piece'));
  }
  if (expectsGenitive) return true;

  const isCountedByCopula =
    next?.verb?.verbClass === 'be' && phrase.slots.includes('gen.pl') && isPartitive(followingParts);
  if (isCountedByCopula) return false;

  const canBeObject = isMaterialPhrase(phrase) && isArgument(phrase, 'acc');
  if (hasCategory(parent, 'part', 'parameter') && !canBeObject) return true;
  if (isTimeExpression(parent) || isTimeExpression(phrase)) return false;
  return !isArgument(phrase, 'nom', 'acc') || isAmbiguousGenitive(parent, phrase, followingParts);
}

/** Returns whether the quantity `value` specifies `parent`: "hrúbka 6 cm", "polystyrén 10 cm". */
function isValueOf(value: NounPhrase, parent: NounPhrase): boolean {
  if (hasCategory(parent, 'parameter')) return parent.details.length === 0;
  return (isMaterialPhrase(parent) || hasOption(parent, 'portion')) && value.unit?.noun?.category === 'measure';
}

function findAttribute(parent: NounPhrase, phrase: NounPhrase, followingParts: Constituent[]): NounPhrase | undefined {
  if (phrase.preposition) return undefined;
  if (phrase.count && !phrase.head) return isValueOf(phrase, parent) ? phrase : undefined;
  if (phrase.head?.key === 'cislo') return phrase;

  const isSpecification = hasCategory(phrase, 'parameter') && (phrase.attribute ?? phrase.details[0]) !== undefined;
  if (isSpecification && isMaterialPhrase(parent)) return { ...phrase, cases: ['gen'], slots: ['gen.sg'] };
  return isGenitiveAttribute(parent, phrase, followingParts) ? selectCase(phrase, 'gen') : undefined;
}

function calculateDepth(phrase: NounPhrase): number {
  return phrase.attribute ? calculateDepth(phrase.attribute) + 1 : 0;
}

/** Moves genitives and values into the phrase before them: "strana strechy", "do hĺbky 1,2 m". */
export function attachAttributes(parts: Constituent[]): Constituent[] {
  const reversedParts: Constituent[] = [];
  for (const part of parts.toReversed()) {
    const [next, ...followingParts] = reversedParts.slice(-1 - LOOKAHEAD_COUNT).reverse();
    const canAttach =
      isNounPhrase(part) && part.head && isNounPhrase(next) && calculateDepth(next) < MAX_ATTRIBUTE_DEPTH;
    const attribute = canAttach ? findAttribute(part, next, followingParts) : undefined;
    if (attribute) reversedParts.pop();
    reversedParts.push(attribute && isNounPhrase(part) ? { ...part, attribute } : part);
  }
  return reversedParts.reverse();
}
