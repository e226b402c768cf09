import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import { isPerfective } from '../dictionary/is-perfective';
import type { Verb } from '../dictionary/reading';
import { hasOptionalObject } from '../dictionary/verb-predicates';
import { isPastForm } from '../morphology/conjugate-verb';
import { getObjectAgreement } from './get-object-agreement';
import { COPULA, createPassive, DELIVER, formatComplement, formatVerb, type Predicate } from './predicate';

/** Returns the passive of a subjectless plural: "doviezli nám 4 palety" becomes "boli dodané 4 palety". */
export function findIndefinitePredicate(clause: ClassifiedClause, verb: Verb): Predicate | undefined {
  const agreement = getObjectAgreement(clause);
  const hasObject =
    clause.objects.length > 0 || clause.antecedent !== undefined || hasWord(clause, 'to', 'nic', 'vsetko');
  // An unlisted verb can be intransitive, and its seeming object the subject: "zahniezdili dážďovníky".
  const isUncertain = verb.isUnlisted === true && !hasWord(clause, 'ho', 'ju', 'ich') && clause.action !== 'deliver';
  if (!hasObject || isUncertain || hasOptionalObject(verb.conjugation.infinitive)) return undefined;

  const mainVerb = clause.infinitive?.verb ?? verb;
  const isDelivery =
    mainVerb.verbClass === 'deliver' && /(?:viezť|niesť|dodať|poslať)$/.test(mainVerb.conjugation.infinitive);
  const conjugation = isDelivery ? DELIVER : mainVerb.conjugation;
  if (verb.verbClass === 'have') {
    if (!clause.infinitive)
      return isPastForm(verb.form)
        ? { text: `${formatVerb(verb, agreement, COPULA)} k dispozícii`, promotesObjects: true }
        : undefined;
    if (conjugation.participle === '') return undefined;
    const text = `${formatVerb(verb, agreement)} byť ${formatComplement(conjugation.participle, agreement)}`;
    return { text, promotesObjects: true, includesInfinitive: true };
  }
  // The passive of an imperfective verb is stilted: "boli pozerané zmluvy".
  return clause.infinitive || !isPerfective(verb) || conjugation.participle === '' || hasWord(clause, 'si')
    ? undefined
    : createPassive(verb, agreement, conjugation);
}
