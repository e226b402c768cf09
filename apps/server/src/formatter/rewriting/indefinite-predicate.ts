import type { ClassifiedClause } from '../clauses/classify-clauses';
import { type Clause, hasWord } from '../clauses/clause';
import { isPerfective } from '../dictionary/is-perfective';
import type { Verb } from '../dictionary/reading';
import { hasOptionalObject } from '../dictionary/verb-predicates';
import { hasSuffix } from '../morphology/affixes';
import { isPastForm } from '../morphology/conjugate-verb';
import type { Agreement } from '../morphology/grammar';
import { getObjectAgreement } from './get-object-agreement';
import { COPULA, createPassive, DELIVER, formatComplement, formatVerb, type Predicate } from './predicate';

/** "nemali štuk" becomes "nebol k dispozícii štuk", and "mali doviezť štuk" becomes "mal byť dodaný štuk". */
function findHavePredicate(
  clause: Clause,
  verb: Verb,
  agreement: Agreement,
  participle: string,
): Predicate | undefined {
  if (!clause.infinitive) {
    const text = `${formatVerb(verb, agreement, COPULA)} k dispozícii`;
    return isPastForm(verb.form) ? { text, promotesObjects: true } : undefined;
  }

  if (participle === '') return undefined;
  const text = `${formatVerb(verb, agreement)} byť ${formatComplement(participle, agreement)}`;
  return { text, promotesObjects: true, includesInfinitive: true };
}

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
    mainVerb.verbClass === 'deliver' &&
    hasSuffix(mainVerb.conjugation.infinitive, ['viezť', 'niesť', 'dodať', 'poslať']);
  const conjugation = isDelivery ? DELIVER : mainVerb.conjugation;
  if (verb.verbClass === 'have') return findHavePredicate(clause, verb, agreement, conjugation.participle);
  if (clause.infinitive || conjugation.participle === '' || hasWord(clause, 'si')) return undefined;
  // The passive of an imperfective verb is stilted: "boli pozerané zmluvy".
  return isPerfective(verb) ? createPassive(verb, agreement, conjugation) : undefined;
}
