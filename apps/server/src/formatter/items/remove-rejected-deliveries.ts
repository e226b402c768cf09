import type { ClassifiedClause } from '../clauses/classify-clauses';
import { isRelativePronoun } from '../clauses/clause';
import { isRejection } from '../clauses/rejection-actions';
import { hasKey } from '../phrases/constituent';
import { coversDelivery } from './covers-delivery';
import { isSameMaterial, type Mention } from './mention';

/** How many clauses can separate a delivery from its rejection. */
const MAX_REJECTION_DISTANCE = 5;

/** Returns whether `clause` explains the one before: "mix sme poslali späť, lebo doviezli zlý betón". */
function isExplanation(clause: ClassifiedClause | undefined): boolean {
  return hasKey(clause?.parts[0], 'pretoze') || isRelativePronoun(clause?.parts[0]);
}

/** Returns the mentions of the latest delivery that `rejection`, the clause at `rejectionIndex`, cancels. */
function listRejectedMentions(
  rejection: ClassifiedClause,
  rejectionIndex: number,
  clauses: ClassifiedClause[],
  mentions: Mention[],
): Mention[] {
  const lastIndex = isExplanation(clauses[rejectionIndex + 1]) ? rejectionIndex + 1 : rejectionIndex;
  const nearbyMentions = mentions.filter(
    ({ clauseIndex }) => clauseIndex >= rejectionIndex - MAX_REJECTION_DISTANCE && clauseIndex <= lastIndex,
  );
  const deliveries = nearbyMentions.filter(({ direction }) => direction === 'in');
  const uses = nearbyMentions.filter(({ direction }) => direction === 'used');
  const isUsed = ({ phrase, clauseIndex }: Mention): boolean =>
    uses.some((use) => use.clauseIndex >= clauseIndex && isSameMaterial(use.phrase, phrase));

  const candidates = deliveries.filter(
    (delivery) =>
      !isUsed(delivery) &&
      coversDelivery(rejection, delivery, clauses.slice(delivery.clauseIndex, rejectionIndex), deliveries),
  );
  const latest = candidates.filter(({ clauseIndex }) => clauseIndex === candidates.at(-1)?.clauseIndex);

  // A material whose quantity follows it also has a mention without that quantity.
  return deliveries.filter((delivery) =>
    delivery.quantity ? latest.includes(delivery) : latest.some(({ phrase }) => phrase === delivery.phrase),
  );
}

/** Removes each delivery that was refused or sent back as a whole. */
export function removeRejectedDeliveries(mentions: Mention[], clauses: ClassifiedClause[]): Mention[] {
  const rejectedMentions = clauses.flatMap((clause, index) =>
    clause.status !== 'earlier' && isRejection(clause) ? listRejectedMentions(clause, index, clauses, mentions) : [],
  );
  return mentions.filter((mention) => !rejectedMentions.includes(mention));
}
