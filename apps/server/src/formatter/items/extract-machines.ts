import { capitalizeText } from '@logbook/domain';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasCategory, hasKey, type NounPhrase } from '../phrases/noun-phrase';
import { listAssertedPhrases } from './list-asserted-phrases';

/** Returns whether the machine is only expected: "plocha pre žeriav", "čakali sme na pumpu". */
function isExpected({ preposition }: NounPhrase, { finiteVerb }: ClassifiedClause): boolean {
  return hasKey(preposition, 'pre') || (hasKey(preposition, 'na') && finiteVerb?.key.includes('caka') === true);
}

function listMachineNames(phrase: NounPhrase | undefined): string[] {
  if (!phrase) return [];
  const term = hasCategory(phrase, 'machine') ? phrase.head?.noun?.standard : undefined;
  return [...(term ? [capitalizeText(term.forms['nom.sg'])] : []), ...listMachineNames(phrase.attribute)];
}

/** Returns the standard name of each kind of machine that was present or used. */
export function extractMachines(clauses: ClassifiedClause[]): string[] {
  const names = clauses
    .filter(({ status }) => status !== 'negated' && status !== 'planned' && status !== 'earlier')
    .flatMap((clause) => listAssertedPhrases(clause).filter((phrase) => !isExpected(phrase, clause)))
    .flatMap(listMachineNames);
  return [...new Set(names)];
}
