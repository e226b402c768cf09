import { type DetectedMaterial, MAX_ITEM_COUNT } from '@logbook/domain';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import { hasKey } from '../phrases/noun-phrase';
import { findImpliedMaterial } from './find-implied-material';
import { findMention } from './find-mention';
import { formatMaterialName } from './format-material-name';
import { listAssertedPhrases } from './list-asserted-phrases';
import type { Mention } from './mention';
import { findBareQuantity, isPieceCount, resolveQuantity } from './resolve-quantity';

/** How many clauses can separate a material from its quantity. */
const MAX_QUANTITY_DISTANCE = 3;
const MAX_RECENT_MENTION_COUNT = 8;

function listRecentMentions(mentions: Mention[], clauseIndex: number): Mention[] {
  return mentions
    .slice(-MAX_RECENT_MENTION_COUNT)
    .filter((mention) => clauseIndex - mention.clauseIndex <= MAX_QUANTITY_DISTANCE);
}

/** Returns the use of a delivered material that a pronoun names: "doviezli 8 okien a hneď sme ich osadili". */
function findPronounUse(clause: ClassifiedClause, recentMentions: Mention[]): Mention | undefined {
  const usesObject = clause.status === 'done' && (clause.action === 'install' || clause.action === 'consume');
  if (!usesObject || clause.objects.length > 0) return undefined;
  const refersToDelivery = hasWord(clause, 'vsetko', 'vsetky', 'to');
  const mention = recentMentions.findLast(
    ({ phrase, direction }) => phrase.head === clause.antecedent?.head || (refersToDelivery && direction === 'in'),
  );
  return mention && mention.direction !== 'used' ? { ...mention, direction: 'used' } : undefined;
}

/** Returns whether the object of `clause` is also that of a delivery: "doviezli a rozhrnuli sme 5 ton štrku". */
function sharesObjectWithDelivery(
  { parts, finiteVerb }: ClassifiedClause,
  previous: ClassifiedClause | undefined,
): boolean {
  if (previous?.status !== 'delivered' || previous.action !== 'deliver' || previous.objects.length > 0) return false;
  return previous.parts.at(-1) === previous.finiteVerb && hasKey(parts[0], 'a') && parts[1] === finiteVerb;
}

function listMentions(clauses: ClassifiedClause[]): Mention[] {
  const mentions: Mention[] = [];
  for (const [clauseIndex, clause] of clauses.entries()) {
    const pronounUse = findPronounUse(clause, listRecentMentions(mentions, clauseIndex));
    if (pronounUse) mentions.push({ ...pronounUse, clauseIndex });

    const impliedMaterial = findImpliedMaterial(clause);
    if (impliedMaterial) mentions.push({ phrase: impliedMaterial, clauseIndex });

    for (const phrase of listAssertedPhrases(clause)) {
      const recentMentions = listRecentMentions(mentions, clauseIndex);
      const quantity = isPieceCount(
        phrase,
        recentMentions.findLast(({ direction }) => direction),
      )
        ? phrase
        : findBareQuantity(phrase, clause);
      const mention = quantity
        ? resolveQuantity(quantity, clause, recentMentions)
        : findMention(phrase, clause, clauseIndex);
      if (mention?.direction === 'used' && sharesObjectWithDelivery(clause, clauses[clauseIndex - 1])) {
        mentions.push({ ...mention, direction: 'in' });
      }
      if (mention) mentions.push({ ...mention, clauseIndex });
    }
  }
  return mentions;
}

function getMentionKey({ phrase, direction }: Mention): string {
  return `${direction} ${phrase.head?.noun?.standard.forms['nom.sg']}`;
}

/** Removes a mention without a quantity when the same material is listed again in the same direction. */
function removeDuplicates(mentions: Mention[]): Mention[] {
  const listedKeys = new Set(mentions.filter(({ quantity }) => quantity).map(getMentionKey));
  return mentions.filter((mention) => {
    const isDuplicate = !mention.quantity && listedKeys.has(getMentionKey(mention));
    listedKeys.add(getMentionKey(mention));
    return !isDuplicate;
  });
}

/** Returns the materials that were used or delivered, in spoken order. */
export function extractMaterials(clauses: ClassifiedClause[]): DetectedMaterial[] {
  return removeDuplicates(listMentions(clauses))
    .flatMap(({ phrase, quantity, direction }) =>
      direction
        ? [{ name: formatMaterialName(phrase), qty: quantity?.qty ?? null, unit: quantity?.unit ?? null, direction }]
        : [],
    )
    .slice(0, MAX_ITEM_COUNT);
}
