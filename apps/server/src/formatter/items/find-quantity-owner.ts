import type { MaterialUnit } from '@logbook/domain';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import { isPluralSlot } from '../morphology/grammar';
import type { NounPhrase } from '../phrases/constituent';
import { hasCategory, hasOption } from '../phrases/noun-phrase';
import { isCompatibleUnit } from '../phrases/quantity-predicates';
import type { Mention } from './mention';

function canOwnUnit(material: NounPhrase, unit: MaterialUnit | undefined): boolean {
  const isUncertain = hasCategory(material, 'unknown') && !material.count;
  if (!isUncertain) return isCompatibleUnit(material, unit);

  // An area, or the length of a common noun, is the extent of work.
  const isExtent = unit === 'm²' || (unit === 'm' && hasOption(material, 'attested'));
  return unit !== undefined && !isExtent;
}

/** Returns whether a mention is an item whose quantity is still unknown. */
function lacksQuantity({ direction, quantity }: Mention): boolean {
  return direction !== undefined && !quantity;
}

/** Prefers the latest clause, and in it a material that was moved and has no quantity yet. */
function findLatestOwner(unit: MaterialUnit | undefined, recentMentions: Mention[]): Mention | undefined {
  const owners = recentMentions.filter(({ phrase }) => canOwnUnit(phrase, unit));
  // In "ťahali sme kábel, na svetlá išlo 200 m", the lights are only a location.
  const hasOpenItem = owners.some(lacksQuantity);
  const candidates = owners.filter(
    ({ phrase, direction }) => !hasOpenItem || direction !== undefined || !phrase.preposition,
  );
  const lastCandidates = candidates.filter(({ clauseIndex }) => clauseIndex === candidates.at(-1)?.clauseIndex);
  return (
    lastCandidates.findLast(lacksQuantity) ??
    lastCandidates.findLast(
      ({ phrase, quantity }) => !phrase.preposition && (!unit || !quantity || quantity.unit === unit),
    ) ??
    candidates.findLast(({ quantity }) => unit && !quantity) ??
    lastCandidates.at(-1)
  );
}

/** Returns the material that a verb installs without naming it again: "soklíky sme narezali a nalepili, 22 m". */
function findOmittedObject(
  unit: MaterialUnit | undefined,
  clause: ClassifiedClause,
  recentMentions: Mention[],
): Mention | undefined {
  if (clause.action !== 'install' || recentMentions.some(({ phrase }) => clause.parts.includes(phrase))) {
    return undefined;
  }
  return recentMentions.findLast(({ phrase }) => phrase.head === clause.antecedent?.head && canOwnUnit(phrase, unit));
}

/** Returns the last material when a plural pronoun counts it: "kotvili sme na tyče, tých išlo 18". */
function findPronounOwner(
  unit: MaterialUnit | undefined,
  clause: ClassifiedClause,
  recentMentions: Mention[],
): Mention | undefined {
  const mention = recentMentions.findLast(({ isImplied }) => !isImplied);
  if (!mention || mention.quantity || !mention.phrase.slots.some(isPluralSlot) || !canOwnUnit(mention.phrase, unit)) {
    return undefined;
  }
  return hasWord(clause, 'tych') || (hasWord(clause, 'ich') && mention.direction) ? mention : undefined;
}

/** Returns the one of `recentMentions` that a bare quantity in `unit` measures. */
export function findQuantityOwner(
  unit: MaterialUnit | undefined,
  clause: ClassifiedClause,
  recentMentions: Mention[],
): Mention | undefined {
  return (
    findPronounOwner(unit, clause, recentMentions) ??
    findOmittedObject(unit, clause, recentMentions) ??
    findLatestOwner(unit, recentMentions)
  );
}
