import {
  type Constituent,
  hasCategory,
  hasOption,
  hasRole,
  isArgument,
  isBarePieceCount,
  isBareQuantity,
  isClitic,
  isCliticHost,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
  isTimeExpression,
  type NounPhrase,
  opensPredicate,
  selectCase,
} from './noun-phrase';

const LOOKAHEAD_COUNT = 5;
const MAX_ATTRIBUTE_DEPTH = 4;

/** Returns whether a genitive belongs to a later quantity, as "lepidla" does in "lepidla išlo päť vriec". */
function isPartitive(followingParts: Constituent[]): boolean {
  if (isCliticHost(followingParts[0], followingParts[1])) return false;
  const next = followingParts.find(
    (part) => hasRole(part, 'comma', 'terminator', 'coordinator') || isArgument(part, 'nom', 'acc'),
  );
  if (!isNounPhrase(next)) return false;
  return isBareQuantity(next) || isBarePieceCount(next) || (next.count?.role === 'quantifier' && !next.head);
}

function isActionNoun(phrase: NounPhrase): boolean {
  return hasCategory(phrase, 'part') && (hasOption(phrase, 'action') || phrase.head?.sourceVerbClass !== undefined);
}

/** A site has one building, so "na streche haly" is not about halls. */
function isMostlySingular(phrase: NounPhrase): boolean {
  return hasOption(phrase, 'building') && !phrase.count;
}

function isGenitiveAttribute(parent: NounPhrase, phrase: NounPhrase, followingParts: Constituent[]): boolean {
  if (phrase.preposition || !phrase.cases.includes('gen') || !phrase.head) return false;
  if (isActionNoun(parent)) return true;
  const [next] = followingParts;
  const expectsGenitive = hasCategory(parent, 'part') && !parent.preposition;
  const opensClause = opensPredicate(next) && !hasOption(parent, 'piece');
  const isSubstance = isMaterialPhrase(phrase) || hasOption(phrase, 'unstocked');
  if (isSubstance && isPartitive(followingParts)) return expectsGenitive && !opensClause;
  if (expectsGenitive) return true;
  if (next?.verb?.verbClass === 'be' && phrase.slots.includes('gen.pl') && isPartitive(followingParts)) return false;
  const canBeObject = isMaterialPhrase(phrase) && isArgument(phrase, 'acc');
  if (hasCategory(parent, 'part', 'parameter') && !canBeObject) return true;
  if (isTimeExpression(parent) || isTimeExpression(phrase)) return false;
  if (!isArgument(phrase, 'nom', 'acc')) return true;

  // The form is ambiguous: "steny" is a genitive singular or a direct plural.
  if (isMostlySingular(phrase) && !isMaterialPhrase(parent) && !isClitic(next)) return true;
  if (phrase.head.key.endsWith('osti') && (isPerson(parent) || !opensPredicate(next))) return true;
  if (isPerson(phrase) || isMaterialPhrase(parent) || hasCategory(parent, 'machine')) return false;
  return !parent.preposition && !isPerson(parent) && !isClitic(next) && !next?.verb && !isMaterialPhrase(phrase);
}

function findAttribute(parent: NounPhrase, phrase: NounPhrase, followingParts: Constituent[]): NounPhrase | undefined {
  const isValue = phrase.count !== undefined && !phrase.head && !phrase.preposition;
  if (isValue)
    return (hasCategory(parent, 'parameter') && parent.details.length === 0) ||
      ((isMaterialPhrase(parent) || hasOption(parent, 'portion')) && phrase.unit?.noun?.category === 'measure')
      ? phrase
      : undefined;
  if (phrase.head?.key === 'cislo' && !phrase.preposition) return phrase;
  if (
    isMaterialPhrase(parent) &&
    hasCategory(phrase, 'parameter') &&
    !phrase.preposition &&
    (phrase.attribute ?? phrase.details[0])
  )
    return { ...phrase, cases: ['gen'], slots: ['gen.sg'] };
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
