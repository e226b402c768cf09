import type { MaterialDirection } from '@logbook/domain';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord, isFiniteVerb } from '../clauses/clause';
import type { VerbClass } from '../dictionary/reading';
import { hasRole, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
} from '../phrases/noun-phrase';
import { isExtentUnit } from '../phrases/quantity-predicates';
import { findQuantity } from './mention';

function isUsedObject(material: NounPhrase, action: VerbClass | undefined): boolean {
  const unit = findQuantity(material)?.unit;
  const isProduct = hasCategory(material, 'product');
  switch (action) {
    case 'install':
    case 'consume':
    case 'go':
      return true;
    case 'treat':
      return !isProduct && !isExtentUnit(unit) && (unit !== undefined || !hasOption(material, 'surface'));
    case 'process':
      if (unit === undefined) return hasCategory(material, 'compound') && !hasOption(material, 'surface');
      return isProduct || !isExtentUnit(unit);
    case 'phase':
    case undefined:
      return unit !== undefined && (isProduct || !isExtentUnit(unit));
    default:
      return false;
  }
}

/** Returns whether a counted material follows a complete statement of work: "komín je hotový, 13 tvárnic". */
function isAppendedAmount(phrase: NounPhrase, { parts, objects, subject }: ClassifiedClause): boolean {
  const topic = objects[0] ?? subject;
  if (!phrase.count || !topic || topic === phrase || isMaterialPhrase(topic)) return false;
  return parts
    .slice(parts.findIndex(isFiniteVerb) + 1, parts.indexOf(phrase))
    .some((part) => hasRole(part, 'comma', 'adjective'));
}

function isUsed(phrase: NounPhrase, material: NounPhrase, clause: ClassifiedClause): boolean {
  const { action } = clause;
  const isTravel = action === 'go' && (clause.voice !== 'thirdPerson' || isAgent(clause.subject));
  if (action === 'remove' || isTravel) return false;
  const isWork = action === 'install' || action === 'treat' || action === 'process';

  // "v lepení polystyrénu" is work in progress, and "na lepenie polystyrénu" is its purpose.
  const isObjectOfActionNoun = phrase !== material && !hasOption(phrase, 'portion') && hasCategory(phrase, 'part');
  if (isObjectOfActionNoun) return !hasPreposition(phrase, 'na', 'pred', 'pre');

  if (phrase.preposition) {
    const isBedding =
      hasPreposition(phrase, 'do') &&
      hasCategory(material, 'compound') &&
      (material.count !== undefined || hasOption(material, 'bedding'));
    const isMeans =
      hasPreposition(phrase, 'z', 'zo', 's', 'so') && !phrase.qualifiers.some(({ adjective }) => adjective);
    const isConnection = /pojiť$|pájať$/.test(clause.finiteVerb?.verb.conjugation.infinitive ?? '');
    if (isConnection && !material.count) return false;

    const isUncertain =
      clause.finiteVerb?.verb.isUnlisted === true && !material.count && clause.voice === 'thirdPerson';
    return (isBedding && action === 'install') || (isMeans && isWork && !isUncertain);
  }
  if (!isArgument(phrase, 'nom', 'acc', 'gen')) return phrase.cases.includes('ins') && (isWork || action === 'handle');

  // A quantity after the object lists what the work used: "sieťkovali sme štít, dve rolky perlinky".
  const [firstObject] = clause.objects;
  const earlierParts = clause.parts.slice(1, clause.parts.indexOf(phrase));
  const followsAmount = earlierParts.some(
    (part) => isNounPhrase(part) && part !== firstObject && part.count && isMaterialPhrase(part),
  );
  const isCoordinated =
    isMaterialPhrase(firstObject) &&
    (firstObject?.count !== undefined || (hasWord({ parts: earlierParts }, 'a') && !followsAmount));
  const isListed = firstObject !== undefined && firstObject !== phrase && !isCoordinated && isWork;
  const isPackaged = ['vrece', 'vedro', 'kartuša', 'rolka', 'balík'].includes(findQuantity(material)?.unit ?? '');
  return (
    isUsedObject(material, action) ||
    isAppendedAmount(phrase, clause) ||
    (isListed && material.count !== undefined) ||
    (isWork && isPackaged)
  );
}

export function findMaterialDirection(
  phrase: NounPhrase,
  material: NounPhrase,
  clause: ClassifiedClause,
): MaterialDirection | undefined {
  if (material.modifiers.some(({ adjective }) => adjective?.[0] === 'starý' || adjective?.[0] === 'pôvodný'))
    return undefined;
  // "Dozor prevzal výstuž" is an inspection.
  if (clause.finiteVerb?.verb.spokenInfinitive === 'prevziať' && !material.count) return undefined;
  if (clause.status === 'delivered') return !phrase.preposition || hasPreposition(phrase, 's', 'so') ? 'in' : undefined;
  if (clause.status === 'state') return isAppendedAmount(phrase, clause) ? 'used' : undefined;
  return clause.status === 'done' && isUsed(phrase, material, clause) ? 'used' : undefined;
}
