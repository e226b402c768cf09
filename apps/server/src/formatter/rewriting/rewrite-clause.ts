import { getAgreement } from '../clauses/agreement';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { isConjunction } from '../clauses/clause';
import { declineAdjective } from '../morphology/decline-adjective';
import type { Agreement } from '../morphology/grammar';
import { type Constituent, hasKey, isNounPhrase, selectCase } from '../phrases/noun-phrase';
import { isAgreeing } from '../phrases/resolve-cases';
import { createToken } from '../words/token';
import { applyPredicate } from './apply-predicate';
import { chooseVerbSenses } from './choose-verb-senses';
import { createFirstPersonPredicate } from './first-person-predicate';
import { getObjectAgreement } from './get-object-agreement';
import type { Predicate } from './predicate';
import { rewriteHeadcount } from './rewrite-headcount';
import { findIndefinitePredicate, findSubjectAgreement, findThirdPersonPredicate } from './third-person-predicate';

function findPredicate(clause: ClassifiedClause): Predicate | undefined {
  const verb = clause.finiteVerb?.verb;
  if (!verb) return undefined;
  if (clause.voice === 'firstPerson') return createFirstPersonPredicate(clause, verb);
  return clause.voice === 'indefinite' ? findIndefinitePredicate(clause, verb) : findThirdPersonPredicate(clause, verb);
}

/** Declines the adjectives outside noun phrases that agreed with `spoken`: "žaba je pokazená", "ktorú sme". */
function declineFreeAdjectives(parts: Constituent[], spoken: Agreement, written: Agreement): Constituent[] {
  return parts.map((part) =>
    !isNounPhrase(part) && part.adjective && isAgreeing(part, spoken)
      ? { ...part, text: declineAdjective(part.adjective, written) }
      : part,
  );
}

function rewritePredicate(clause: ClassifiedClause): Constituent[] {
  const predicate = findPredicate(clause);
  if (!predicate) return clause.parts;

  const parts = applyPredicate(clause, predicate);
  const object = clause.objects[0] ?? clause.antecedent;
  if (predicate.promotesObjects && object) {
    const { gender, slot } = getAgreement(
      { ...selectCase(object, 'acc'), count: undefined, unit: undefined },
      'spoken',
    );
    return declineFreeAdjectives(
      parts,
      { gender, slot: slot === 'nom.pl' ? 'acc.pl' : 'acc.sg' },
      getObjectAgreement(clause),
    );
  }
  const agreement = findSubjectAgreement(clause);
  return clause.subject && agreement
    ? declineFreeAdjectives(parts, getAgreement(selectCase(clause.subject, 'nom'), 'spoken'), agreement)
    : parts;
}

/** Replaces "tu" by "na stavbe", which moves before a verb that opens the clause: "bol tu dozor". */
function rewriteSiteAdverb(parts: Constituent[], verbIndex: number): Constituent[] {
  const index = parts.findIndex((part) => part.role === 'adverb' && part.key === 'tu');
  if (index < 0) return parts;
  const opensWithVerb = index === verbIndex + 1 && parts.slice(0, verbIndex).every(isConjunction);
  return parts.toSpliced(index, 1).toSpliced(opensWithVerb ? verbIndex : index, 0, createToken('na stavbe'));
}

/** Returns the constituents of `spokenClause` in the impersonal voice, with standard verbs. */
export function rewriteClause(spokenClause: ClassifiedClause): Constituent[] {
  if (!spokenClause.finiteVerb) return spokenClause.parts;

  const parts = spokenClause.parts.filter((part) => !hasKey(part, 'my', 'ja', 'nam', 'mi'));
  const clause = chooseVerbSenses({ ...spokenClause, parts });
  return (
    rewriteHeadcount(clause) ?? rewriteSiteAdverb(rewritePredicate(clause), parts.indexOf(spokenClause.finiteVerb))
  );
}
