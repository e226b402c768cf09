import { type Clause, isConjunction } from '../clauses/clause';
import { type Constituent, hasRole, type NounPhrase } from '../phrases/constituent';
import { isNounPhrase } from '../phrases/noun-phrase';
import { COMMA } from '../words/token';

/** Returns whether `object` repeats the role of `previousObject` without a conjunction, a comma or its own verb. */
function opensEllipticalClause({ parts }: Clause, object: NounPhrase, previousObject: NounPhrase): boolean {
  const index = parts.indexOf(object);
  const between = parts.slice(parts.indexOf(previousObject) + 1, index);
  const isJoined = between.some(
    (part) => isConjunction(part) || hasRole(part, 'comma', 'symbol') || part.key === 'ako',
  );
  const followsStatement = index > parts.findLastIndex((part) => part.verb) && !isJoined;
  const last = between.at(-1);
  const followsComplement = isNounPhrase(last)
    ? !hasRole(last.details[0], 'pronoun')
    : hasRole(last, 'adverb', 'adjective');
  return followsStatement && followsComplement && object.head !== undefined;
}

/** Puts a comma before each clause that omits the verb of `clause`: "steny sme natreli dvakrát, strop iba raz". */
export function separateEllipticalClauses(clause: Clause): Constituent[] {
  return clause.parts.flatMap((part): Constituent[] => {
    if (!isNounPhrase(part)) return [part];
    const previousObject = clause.objects[clause.objects.indexOf(part) - 1];
    return previousObject && opensEllipticalClause(clause, part, previousObject) ? [COMMA, part] : [part];
  });
}
