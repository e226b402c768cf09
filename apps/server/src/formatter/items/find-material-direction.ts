import type { MaterialDirection } from '@logbook/domain';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord, isFiniteVerb } from '../clauses/clause';
import type { VerbClass } from '../dictionary/reading';
import { isWorkClass } from '../dictionary/verb-predicates';
import { hasSuffix } from '../morphology/affixes';
import { hasRole, type NounPhrase } from '../phrases/constituent';
import { hasCategory, hasOption, hasPreposition, isAgent, isArgument, isMaterialPhrase } from '../phrases/noun-phrase';
import { hasCount, isExtentUnit } from '../phrases/quantity-predicates';
import { isFormOf } from '../words/token-predicates';
import { findQuantity } from './mention';

const PACKAGING_UNITS = ['vrece', 'vedro', 'kartuša', 'rolka', 'balík'];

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

/** Returns whether the work uses up the `material` of the prepositional `phrase`: "do lepidla", "z tvárnic". */
function isUsedInAdverbial(phrase: NounPhrase, material: NounPhrase, clause: ClassifiedClause): boolean {
  const verb = clause.finiteVerb?.verb;
  const isConnection = hasSuffix(verb?.conjugation.infinitive, ['pojiť', 'pájať']);
  if (isConnection && !material.count) return false;

  if (hasPreposition(phrase, 'do')) {
    const isBedding = hasCategory(material, 'compound') && (hasCount(material) || hasOption(material, 'bedding'));
    return isBedding && clause.action === 'install';
  }

  const isMeans = hasPreposition(phrase, 'z', 'zo', 's', 'so') && !phrase.qualifiers.some(({ adjective }) => adjective);
  const isUncertain = verb?.isUnlisted === true && !material.count && clause.voice === 'thirdPerson';
  return isMeans && isWorkClass(clause.action) && !isUncertain;
}

/** Returns whether `phrase` follows the object without being a second one: "sieťkovali sme štít, 2 rolky perlinky". */
function isListedAfterObject(phrase: NounPhrase, { parts, objects: [firstObject] }: ClassifiedClause): boolean {
  if (!firstObject || firstObject === phrase) return false;
  if (!isMaterialPhrase(firstObject)) return true;
  if (firstObject.count) return false;

  const earlierParts = parts.slice(1, parts.indexOf(phrase));
  const followsAmount = earlierParts.some((part) => hasCount(part) && isMaterialPhrase(part));
  return followsAmount || !hasWord({ parts: earlierParts }, 'a');
}

function isUsed(phrase: NounPhrase, material: NounPhrase, clause: ClassifiedClause): boolean {
  const { action } = clause;
  const isTravel = action === 'go' && (clause.voice !== 'thirdPerson' || isAgent(clause.subject));
  if (action === 'remove' || isTravel) return false;

  // "v lepení polystyrénu" is work in progress, and "na lepenie polystyrénu" is its purpose.
  const isObjectOfActionNoun = phrase !== material && !hasOption(phrase, 'portion') && hasCategory(phrase, 'part');
  const namesDelivery = phrase.head?.noun?.standard.options.action === 'deliver';
  if (isObjectOfActionNoun) return !namesDelivery && !hasPreposition(phrase, 'na', 'pred', 'pre');
  if (phrase.preposition) return isUsedInAdverbial(phrase, material, clause);
  if (!isArgument(phrase, 'nom', 'acc', 'gen')) {
    return phrase.cases.includes('ins') && (isWorkClass(action) || action === 'handle');
  }
  if (isUsedObject(material, action) || isAppendedAmount(phrase, clause)) return true;

  const isPackaged = PACKAGING_UNITS.includes(findQuantity(material)?.unit ?? '');
  const isListedAmount = hasCount(material) && isListedAfterObject(phrase, clause);
  return isWorkClass(action) && (isPackaged || isListedAmount);
}

export function findMaterialDirection(
  phrase: NounPhrase,
  material: NounPhrase,
  clause: ClassifiedClause,
): MaterialDirection | undefined {
  if (material.modifiers.some((modifier) => isFormOf(modifier, 'starý', 'pôvodný'))) return undefined;
  // "Dozor prevzal výstuž" is an inspection.
  if (clause.finiteVerb?.verb.spokenInfinitive === 'prevziať' && !material.count) return undefined;
  if (clause.status === 'delivered') return !phrase.preposition || hasPreposition(phrase, 's', 'so') ? 'in' : undefined;
  if (clause.status === 'state') return isAppendedAmount(phrase, clause) ? 'used' : undefined;
  return clause.status === 'done' && isUsed(phrase, material, clause) ? 'used' : undefined;
}
