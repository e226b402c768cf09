import type { MaterialDirection, MaterialUnit } from '@logbook/domain';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import { PARTITIVE_PRONOUN_KEYS } from '../lexicon/function-words';
import type { NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  isArgument,
  isMaterialPhrase,
  isPrepositional,
} from '../phrases/noun-phrase';
import {
  findStockUnit,
  isBareNumber,
  isBarePieceCount,
  isBareQuantity,
  isExtentUnit,
  isTotal,
} from '../phrases/quantity-predicates';
import { isDigits } from '../words/token-predicates';
import { findQuantityOwner } from './find-quantity-owner';
import { findQuantity, type Mention } from './mention';

/** Returns the quantity without a material in `phrase`: "9 roliek", "na 22 štvorcov", "v množstve 3 m³". */
export function findBareQuantity(phrase: NounPhrase, { action }: ClassifiedClause): NounPhrase | undefined {
  if (hasOption(phrase, 'amount') && isBareQuantity(phrase.attribute)) return phrase.attribute;
  const isDirect = !phrase.preposition || (hasPreposition(phrase, 'na') && action === 'go');
  return isDirect && isBareQuantity(phrase) && isDigits(phrase.count) ? phrase : undefined;
}

/** Returns whether `phrase` counts the pieces of the material in `mention`: "montovali sme sadroš, 22 dosiek". */
export function isPieceCount(phrase: NounPhrase, mention: Mention | undefined): boolean {
  if (!isBarePieceCount(phrase) || !mention?.direction || mention.quantity) return false;
  return hasCategory(mention.phrase, 'product') || !isMaterialPhrase(phrase);
}

/** Returns whether `object` is a structure that is worked on, unlike a material, its pieces or its portions. */
function isStructure(object: NounPhrase): boolean {
  return (
    object.head !== undefined &&
    !isMaterialPhrase(object) &&
    !hasOption(object, 'piece') &&
    !hasOption(object, 'portion')
  );
}

/** Returns whether the quantity measures the work, as in "natreli sme steny penetráciou, 40 štvorcov". */
function isExtentOfWork(unit: MaterialUnit | undefined, material: NounPhrase, clause: ClassifiedClause): boolean {
  const { status, action, objects } = clause;
  const canMeasureWork = unit === undefined || unit === 'ks' || isExtentUnit(unit);
  if (!canMeasureWork || status === 'delivered' || action === 'consume') return false;

  const isMeans = isPrepositional(material) || material.cases[0] === 'ins';
  // "murovali sme z tvárnic, 20 štvorcov"
  const isMasonry = isPrepositional(material) && action !== 'go' && unit === 'm²';
  const isCoating = hasCategory(material, 'compound');
  const isTreatedSurface = action === 'treat' && !isMeans;
  if (isExtentUnit(unit) && (isMasonry || isCoating || isTreatedSurface)) return true;
  if (isMeans) return unit === 'ks' && isCoating;
  return objects.some(isStructure) && !objects.includes(material);
}

function findDirection(mention: Mention, clause: ClassifiedClause): MaterialDirection | undefined {
  const { status, action } = clause;
  if (status === 'delivered') return 'in';
  if (status === 'state') return hasWord(clause, 'to', ...PARTITIVE_PRONOUN_KEYS) ? mention.direction : undefined;
  if (status !== 'done' || action === 'remove') return undefined;
  if (action === 'install' || action === 'consume' || action === 'go') return 'used';
  const isApplied = hasCategory(mention.phrase, 'unknown') && isArgument(mention.phrase, 'ins');
  const isBuiltFrom = hasPreposition(mention.phrase, 'z', 'zo') && clause.parts.includes(mention.phrase);
  if (isApplied || isBuiltFrom || (action === 'treat' && hasCategory(mention.phrase, 'compound'))) return 'used';
  if (action === 'process' || action === 'phase') {
    return clause.objects.includes(mention.phrase) ? 'used' : mention.direction;
  }
  return !action || clause.parts.includes(mention.phrase) ? mention.direction : undefined;
}

/** Returns whether `phrase` and `owner` state one quantity as a product and as its factors: "3 x 8 m³, čiže 24 m³". */
function restatesProduct(phrase: NounPhrase, owner: Mention, { parts }: ClassifiedClause): boolean {
  const multipliedPhrases = [phrase, owner.source].filter((candidate) => candidate?.count?.multiplier);
  const isInSameClause = owner.source !== undefined && parts.includes(owner.source);
  return isInSameClause && multipliedPhrases.length === 1 && findQuantity(phrase)?.qty === owner.quantity?.qty;
}

/** Returns a mention that gives the bare quantity `phrase` to the recent material that it measures. */
export function resolveQuantity(
  phrase: NounPhrase,
  clause: ClassifiedClause,
  recentMentions: Mention[],
): Mention | undefined {
  // The quantity restates something that is not stock: "7 fúr sutiny, asi 80 ton".
  const topic = clause.objects[0] ?? clause.subject;
  if (topic?.count && hasOption(topic, 'unstocked')) return undefined;

  // The quantity is a property: "každé sklo má 200 kíl".
  if (clause.action === 'have' && clause.voice === 'thirdPerson') return undefined;
  const unit = findStockUnit(phrase);
  const owner = findQuantityOwner(unit, clause, recentMentions);
  if (!owner || isExtentOfWork(unit, owner.phrase, clause)) return undefined;
  if (!unit && !owner.quantity && hasCategory(owner.phrase, 'compound')) return undefined;

  // The quantity measures the clause's own object in "zasiali sme trávu, 3 kilá".
  const followsObject = clause.objects.some((object) => object.head && !isMaterialPhrase(object) && object !== phrase);
  const isUnrelatedOwner = !owner.direction && !owner.isImplied && !clause.parts.includes(owner.source ?? owner.phrase);
  if (followsObject && isUnrelatedOwner) return undefined;
  // A second number counts the same material only as the argument of its own verb, unlike in "byty 1 až 4".
  if (isBareNumber(phrase) && owner.quantity && phrase !== topic) return undefined;

  const direction = findDirection(owner, clause);
  const quantity = findQuantity(phrase, owner.quantity?.unit);
  // "10 paliet, to je 600 kusov" and a total repeat a quantity that is already listed.
  const isListed = owner.quantity !== undefined && owner.direction === direction;
  const isRestatement =
    clause.status === 'state' ||
    isTotal(phrase) ||
    owner.quantity?.unit !== quantity?.unit ||
    restatesProduct(phrase, owner, clause);
  return isListed && isRestatement ? undefined : { ...owner, quantity, direction };
}
