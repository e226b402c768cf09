import type { MaterialUnit } from '@logbook/domain';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { isSpokenAs } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import { hasKey, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
} from '../phrases/noun-phrase';
import { isExtentUnit } from '../phrases/quantity-predicates';
import { isDigits, isKindAdjective } from '../words/token-predicates';
import { findMaterialDirection } from './find-material-direction';
import { findQuantity, type Mention } from './mention';

/** Verbs whose object is a finished product, unlike that of "vymurovať". */
const MOUNTING_VERBS = splitWords('osadiť osádzať namontovať dať uložiť položiť zavesiť pripevniť priskrutkovať');
const RATE_UNIT_KEYS = splitWords('meter stvorec stvorak kubik m m2 m3 m² m³');

/** Returns whether a noun that the lexicon does not list as a material is one here, because of its quantity. */
function isMeasuredMaterial(phrase: NounPhrase, { action, status, finiteVerb }: ClassifiedClause): boolean {
  const unit = findQuantity(phrase)?.unit;
  if (!unit || hasOption(phrase, 'unstocked')) return false;
  const isStockMove = status === 'delivered' || action === 'consume' || action === 'go';
  if (hasCategory(phrase, 'general', 'part')) {
    const isProduct = phrase.modifiers.some(isKindAdjective);
    if (isStockMove) return isProduct || phrase.unit !== undefined;
    return isProduct && isSpokenAs(finiteVerb?.verb, MOUNTING_VERBS);
  }

  const isMaterialUnit = unit !== 'ks' && !isExtentUnit(unit);
  return hasCategory(phrase, 'unknown') && (isStockMove || action === 'install' || isMaterialUnit);
}

/** Returns whether a later quantity can make an unknown noun a material: "natreli sme to akvaizolom, dve vedrá". */
function isPossibleBrand(phrase: NounPhrase, { action }: ClassifiedClause): boolean {
  const isObject = (action === 'install' || action === 'consume' || action === 'deliver') && isArgument(phrase, 'acc');
  return hasCategory(phrase, 'unknown') && (isObject || isArgument(phrase, 'ins'));
}

/** Returns the stock unit of a noun that counts its genitive: "18 tabúľ plechu", "dve tatry štrku". */
function findContainerUnit(phrase: NounPhrase): MaterialUnit | undefined {
  if (hasOption(phrase, 'load')) return 'fúra';
  return hasOption(phrase, 'piece') ? 'ks' : undefined;
}

/** Returns the material in `phrase`, which can be its genitive: "zvyšok tehál", "v lepení polystyrénu". */
function findMaterialPhrase(phrase: NounPhrase, clause: ClassifiedClause): NounPhrase | undefined {
  if (findContainerUnit(phrase) && hasCategory(phrase.attribute, 'product', 'compound', 'unknown')) {
    return phrase.attribute;
  }
  if (isMaterialPhrase(phrase) || isMeasuredMaterial(phrase, clause)) return phrase;
  const isTransparent =
    hasOption(phrase, 'portion') ||
    hasOption(phrase, 'action') ||
    hasCategory(phrase, 'machine', 'unit') ||
    phrase.head?.sourceVerbClass === 'install';
  return isTransparent && phrase.attribute ? findMaterialPhrase(phrase.attribute, clause) : undefined;
}

/** Returns whether the quantity of `phrase` is a rate instead of a total: "6 hmoždiniek na meter". */
function isRate(phrase: NounPhrase, { parts }: ClassifiedClause): boolean {
  const next = parts[parts.indexOf(phrase) + 1];
  if (!isNounPhrase(next) || !hasPreposition(next, 'na') || isDigits(next.count) || next.attribute) return false;
  return hasKey(next.head ?? next.unit, ...RATE_UNIT_KEYS);
}

/** Returns the material that `phrase` names, with the direction in which `clause` moves it. */
export function findMention(phrase: NounPhrase, clause: ClassifiedClause, clauseIndex: number): Mention | undefined {
  const material = findMaterialPhrase(phrase, clause);
  if (!material) return isPossibleBrand(phrase, clause) ? { phrase, clauseIndex } : undefined;
  const containerUnit = findContainerUnit(phrase);
  const spokenQuantity = findQuantity(material) ?? (containerUnit && findQuantity(phrase, containerUnit));
  const quantity = isRate(phrase, clause) ? undefined : spokenQuantity;
  return { phrase: material, clauseIndex, quantity, direction: findMaterialDirection(phrase, material, clause) };
}
