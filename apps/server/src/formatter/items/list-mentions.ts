import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import { hasKey } from '../phrases/constituent';
import { findImpliedMaterial } from './find-implied-material';
import { findMention } from './find-mention';
import { listAssertedPhrases } from './list-asserted-phrases';
import type { Mention } from './mention';
import { removeRejectedDeliveries } from './remove-rejected-deliveries';
import { findBareQuantity, isPieceCount, resolveQuantity } from './resolve-quantity';

/** How many clauses can separate a material from its quantity. */
const MAX_QUANTITY_DISTANCE = 3;
const MAX_RECENT_MENTION_COUNT = 8;

function listRecentMentions(mentions: Mention[], clauseIndex: number): Mention[] {
  return mentions
    .slice(-MAX_RECENT_MENTION_COUNT)
    .filter((mention) => clauseIndex - mention.clauseIndex <= MAX_QUANTITY_DISTANCE);
}

/** Returns the delivery or the use of a material that a pronoun names: "doviezli 8 okien a hneď sme ich osadili". */
function findPronounMention(clause: ClassifiedClause, recentMentions: Mention[]): Mention | undefined {
  const usesObject = clause.status === 'done' && (clause.action === 'install' || clause.action === 'consume');
  const isDelivery = clause.status === 'delivered' && clause.voice !== 'firstPerson';
  if (!(usesObject || isDelivery) || clause.objects.length > 0) return undefined;
  const refersToDelivery = hasWord(clause, 'vsetko', 'vsetky', 'vsetok', 'vsetka', 'vsetku', 'cely', 'celu', 'to');
  const omittedSubject = clause.subject && !clause.parts.includes(clause.subject) ? clause.subject : undefined;
  const referent = clause.antecedent ?? omittedSubject;
  const mention = recentMentions.findLast(
    ({ phrase, direction }) => phrase.head === referent?.head || (refersToDelivery && direction === 'in'),
  );
  if (!mention || mention.direction === 'used' || (isDelivery && mention.direction)) return undefined;
  return { ...mention, direction: isDelivery ? 'in' : 'used' };
}

/** Returns whether the object of `clause` is also that of a delivery: "doviezli a rozhrnuli sme 5 ton štrku". */
function sharesObjectWithDelivery(
  { parts, finiteVerb }: ClassifiedClause,
  previous: ClassifiedClause | undefined,
): boolean {
  if (previous?.status !== 'delivered' || previous.action !== 'deliver' || previous.objects.length > 0) return false;
  const [conjunction, verb] = parts.filter((part) => !hasKey(part, 'hned', 'rovno', 'aj'));
  return previous.parts.at(-1) === previous.finiteVerb && hasKey(conjunction, 'a') && verb === finiteVerb;
}

/** Returns every material that `clauses` name, in spoken order, except a delivery that was rejected. */
export function listMentions(clauses: ClassifiedClause[]): Mention[] {
  const mentions: Mention[] = [];
  for (const [clauseIndex, clause] of clauses.entries()) {
    const pronounMention = findPronounMention(clause, listRecentMentions(mentions, clauseIndex));
    if (pronounMention) mentions.push({ ...pronounMention, clauseIndex, source: undefined });

    const impliedMaterial = findImpliedMaterial(clause);
    if (impliedMaterial) mentions.push({ phrase: impliedMaterial, clauseIndex, isImplied: true });

    for (const phrase of listAssertedPhrases(clause)) {
      const recentMentions = listRecentMentions(mentions, clauseIndex);
      const lastMovedMention = recentMentions.findLast(({ direction }) => direction);
      const quantity = isPieceCount(phrase, lastMovedMention) ? phrase : findBareQuantity(phrase, clause);
      const mention = quantity
        ? resolveQuantity(quantity, clause, recentMentions)
        : findMention(phrase, clause, clauseIndex);
      if (mention?.direction === 'used' && sharesObjectWithDelivery(clause, clauses[clauseIndex - 1])) {
        mentions.push({ ...mention, direction: 'in' });
      }
      if (mention) mentions.push({ ...mention, clauseIndex, source: phrase });
    }
  }
  return removeRejectedDeliveries(mentions, clauses);
}
