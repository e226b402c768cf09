import type { ClassifiedClause } from '../clauses/classify-clauses';
import { canBeAntecedent, PLURAL_PRONOUNS } from '../clauses/find-antecedent';
import { isWorkClass } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import { hasPrefix } from '../morphology/affixes';
import { type Constituent, hasKey, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
} from '../phrases/noun-phrase';
import type { Token } from '../words/token';
import { findImpliedMaterial } from './find-implied-material';
import { findQuantity, isSameMaterial, type Mention } from './mention';

const SHIPMENT_NOUNS = ['dodávka', 'zásielka', 'tovar', 'materiál', 'náklad', 'fúra', 'objednávka', 'autodomiešavač'];
const NON_RESTRICTIVE_KEYS = splitWords('cely cela cele celu ten ta tu to tie tych tento tato tuto toto tieto tychto');
const NON_RESTRICTIVE_STEMS = splitWords('vset dovezen dodan vraten prevzat');
const PARTITIVE_KEYS = splitWords('nieco cast polka polku jeden jedna jedno jednu');
const PARTITIVE_STEMS = splitWords('niektor ostatn zvys polovic vacsin');

/** Returns whether an adjective selects a part of a delivery: "rozbité" or "druhý", unlike "celý" or "dovezený". */
function isRestrictive({ key }: Token): boolean {
  return !NON_RESTRICTIVE_KEYS.includes(key) && !hasPrefix(key, NON_RESTRICTIVE_STEMS);
}

/** Returns whether `word` names a part: "polovica", "niektoré". */
function isPartitiveWord(word: Token | undefined): boolean {
  return hasKey(word, ...PARTITIVE_KEYS) || hasPrefix(word?.key, PARTITIVE_STEMS);
}

/** Returns whether the count of `phrase` is the whole quantity of `delivery`: "všetkých 5 paliet". */
function hasWholeQuantity(phrase: NounPhrase, { quantity }: Mention): boolean {
  const spokenQuantity = findQuantity(phrase, quantity?.unit);
  return quantity !== undefined && spokenQuantity?.qty === quantity.qty && spokenQuantity.unit === quantity.unit;
}

/** Returns whether `clause` singles out a part of `delivery`: "tri boli prasknuté", "čo zostalo". */
function selectsPart({ parts, subject, action }: ClassifiedClause, delivery: Mention): boolean {
  if (action === 'remain' && isMaterialPhrase(subject)) return true;
  if (subject?.count && !isPerson(subject) && parts.includes(subject)) return !hasWholeQuantity(subject, delivery);
  const words = parts.map((part) => (isNounPhrase(part) ? part.head : part));
  return hasKey(parts[0], 'co') || words.some(isPartitiveWord);
}

/** Returns whether the crew fetched or unloaded something, or worked, so that a vehicle then leaves empty. */
function impliesUnloading({ voice, status, action }: ClassifiedClause): boolean {
  if (status === 'delivered') return voice === 'firstPerson';
  return status === 'done' && (action === 'consume' || isWorkClass(action));
}

/** Returns whether `vehicle` still holds `delivery`. A mixer holds only concrete, unless it brought the delivery. */
function holdsDelivery(vehicle: NounPhrase, delivery: Mention, precedingClauses: ClassifiedClause[]): boolean {
  if (precedingClauses.some(impliesUnloading)) return false;
  const usualLoad = findImpliedMaterial({ parts: [vehicle] });
  const isCarrier = precedingClauses[0]?.subject?.head?.noun?.standard === vehicle.head?.noun?.standard;
  return !usualLoad || isCarrier || isSameMaterial(usualLoad, delivery.phrase);
}

/** Returns whether `phrase` names all of `delivery`, by its material, its quantity or its vehicle. */
function namesDelivery(phrase: NounPhrase, delivery: Mention, precedingClauses: ClassifiedClause[]): boolean {
  if (phrase === delivery.source || phrase.head === delivery.phrase.head) return true;
  const deliveredKeys = delivery.phrase.modifiers.map(({ key }) => key);
  const isRestricted = [...phrase.unitModifiers, ...phrase.modifiers].some(
    (modifier) => isRestrictive(modifier) && !deliveredKeys.includes(modifier.key),
  );
  if (isRestricted || (phrase.count && !hasWholeQuantity(phrase, delivery))) return false;
  if (!phrase.head) return phrase.count !== undefined;

  const nouns = [phrase.head.noun?.spoken.head, phrase.head.noun?.standard.head];
  const isShipment = hasOption(phrase, 'load') || SHIPMENT_NOUNS.some((noun) => nouns.includes(noun));
  if (!isShipment) return isSameMaterial(phrase, delivery.phrase);
  const hasOtherLoad = phrase.attribute !== undefined && !isSameMaterial(phrase.attribute, delivery.phrase);
  return !hasOtherLoad && holdsDelivery(phrase, delivery, precedingClauses);
}

/** Returns what `remark` is about, unless that is a property or a document: "mali zlý rozmer", "chýbal dodací list". */
function findTopic(remark: ClassifiedClause, deliveries: Mention[]): NounPhrase | undefined {
  const { parts, objects, subject, action, finiteVerb } = remark;
  if (objects[0] && action !== 'have' && !isPerson(objects[0])) return objects[0];
  if (!subject || !finiteVerb || !parts.includes(subject)) return undefined;

  const isDelivered = deliveries.some(({ phrase }) => isSameMaterial(phrase, subject));
  const precedesVerb = parts.indexOf(subject) < parts.indexOf(finiteVerb);
  return isDelivered || (precedesVerb && hasCategory(subject, 'machine', 'product', 'general')) ? subject : undefined;
}

/** Returns the phrase of `deliveryClause` that a singular `pronoun` selects: "doviezli tehly a piesok, ten sme …". */
function findDeliveredReferent(pronoun: Constituent, deliveryClause: ClassifiedClause): NounPhrase | undefined {
  return deliveryClause.parts
    .filter(isNounPhrase)
    .filter((phrase) => isMaterialPhrase(phrase) || (isArgument(phrase, 'nom', 'acc') && !isPerson(phrase)))
    .findLast((phrase) => canBeAntecedent(phrase, pronoun));
}

/** Returns the goods that `rejection` names with a noun or a number. */
function listNamedGoods({ objects, subject, parts }: ClassifiedClause): NounPhrase[] {
  const hasGoodsAsSubject = objects.length === 0 && subject && parts.includes(subject) && !isAgent(subject);
  return hasGoodsAsSubject ? [subject] : objects;
}

/**
 * Returns whether `rejection` applies to the whole of `delivery`, which is one of the nearby `deliveries`.
 * `precedingClauses` start with the clause of `delivery` and end before `rejection`.
 */
export function coversDelivery(
  rejection: ClassifiedClause,
  delivery: Mention,
  precedingClauses: ClassifiedClause[],
  deliveries: Mention[],
): boolean {
  const goods = listNamedGoods(rejection);
  if (goods.length > 0) return goods.some((phrase) => namesDelivery(phrase, delivery, precedingClauses));

  const [deliveryClause, ...remarks] = precedingClauses;
  const isRestricted = rejection.parts.some((part) => part.role === 'adjective' && isRestrictive(part));
  if (isRestricted || [...remarks, rejection].some((clause) => selectsPart(clause, delivery))) return false;

  const pronoun = rejection.objectPronoun;
  const topic = remarks
    .flatMap((remark) => findTopic(remark, deliveries) ?? [])
    .findLast((phrase) => !pronoun || canBeAntecedent(phrase, pronoun));
  if (topic) return namesDelivery(topic, delivery, precedingClauses);
  if (!deliveryClause || !pronoun || hasKey(pronoun, ...PLURAL_PRONOUNS)) return true;

  const referent = findDeliveredReferent(pronoun, deliveryClause);
  return referent !== undefined && namesDelivery(referent, delivery, precedingClauses);
}
