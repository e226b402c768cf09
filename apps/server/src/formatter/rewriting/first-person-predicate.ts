import { type Clause, hasWord } from '../clauses/clause';
import { isPerfective } from '../dictionary/is-perfective';
import type { Verb } from '../dictionary/reading';
import { LEXICAL_REFLEXIVE_VERBS, PARTICIPLE_PASSIVE_VERBS } from '../lexicon/verb-valency';
import { conjugateVerb, isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import type { Agreement } from '../morphology/grammar';
import { type Constituent, hasRole } from '../phrases/constituent';
import { hasCategory, hasPreposition, isNounPhrase, isPerson, isTimeExpression } from '../phrases/noun-phrase';
import { createPossessionPredicate, findModalPredicate } from './copular-predicates';
import { getObjectAgreement } from './get-object-agreement';
import { COPULA, createPassive, formatVerb, type Predicate } from './predicate';

const PLURAL: Agreement = { gender: 'animate', slot: 'nom.pl' };
const MOVE = conjugateVerb('presunúť');

/** The fallback for a verb without an impersonal form: "zliezli sme" becomes "pracovníci zliezli". */
function createWorkerPredicate(verb: Verb): Predicate {
  if (isPluralForm(verb.form)) return { subject: 'pracovníci', text: formatVerb(verb, PLURAL) };
  const isFeminine = verb.form === 'past.feminine';
  const text = formatVerb(verb, { gender: isFeminine ? 'feminine' : 'animate', slot: 'nom.sg' });
  return { subject: isFeminine ? 'pracovníčka' : 'pracovník', text };
}

/** Makes the works the subject: "stáli sme" becomes "práce stáli", and "začali sme" becomes "práce sa začali". */
function findObjectlessPredicate(clause: Clause, verb: Verb): Predicate | undefined {
  const hasNextWorkplace = clause.parts.some(
    (part) => hasPreposition(part, 'na') && !hasCategory(part, 'time', 'machine'),
  );
  if (verb.spokenInfinitive === 'ísť' && !isPastForm(verb.form) && hasNextWorkplace) {
    return { subject: 'práce', text: formatVerb(verb, PLURAL, MOVE), isReflexive: true };
  }
  const hasLocation = clause.parts.some(
    (part) => hasPreposition(part, 'pred', 'pri', 'na', 'v', 'vo') && !isTimeExpression(part),
  );
  if (verb.spokenInfinitive === 'stáť' && !hasLocation) return { subject: 'práce', text: formatVerb(verb, PLURAL) };
  const hasComplement =
    clause.objects.length > 0 ||
    clause.parts.some((part) => hasRole(part, 'pronoun', 'adjective') || hasPreposition(part, 's', 'so'));
  if (hasComplement || !['začať', 'začínať', 'končiť', 'skončiť'].includes(verb.conjugation.infinitive)) {
    return undefined;
  }
  return { subject: 'práce', text: formatVerb(verb, PLURAL), isReflexive: true };
}

/** Returns whether the object can be a name, an unknown word or a phrase outside the clause. */
function hasUndeclinableObject({ parts, objects, objectPronoun, isResumed }: Clause): boolean {
  if (objects.length > 0 || objectPronoun) return false;
  const isName = (part: Constituent): boolean =>
    isNounPhrase(part) && isPerson(part) && !part.head && !part.preposition;
  return isResumed === true || parts.some((part) => hasRole(part, 'unknown', 'noun') || isName(part));
}

/** Returns whether "sa" would give `verb` another meaning: "stratil sa", "dostal sa", "dá sa natónovať". */
function hasReflexiveMeaning({ infinitive }: Clause, { spokenInfinitive, verbClass }: Verb): boolean {
  if (infinitive && (spokenInfinitive === 'dať' || verbClass === 'plan')) return true;
  return LEXICAL_REFLEXIVE_VERBS.includes(spokenInfinitive);
}

/** Returns whether a passive of `verb` would be ungrammatical or mean something else. */
function lacksPassive(clause: Clause, verb: Verb): boolean {
  return (
    hasWord(clause, 'sa', 'sam', 'sami', 'sebe', 'sebou') ||
    hasReflexiveMeaning(clause, verb) ||
    hasUndeclinableObject(clause)
  );
}

function createReflexivePassive(text: string): Predicate {
  return { text, isReflexive: true, promotesObjects: true };
}

function createWorkPredicate(clause: Clause, verb: Verb, agreement: Agreement): Predicate {
  if (clause.infinitive) return createReflexivePassive(formatVerb(verb, agreement));

  const hasObject =
    clause.objects.length > 0 || clause.antecedent !== undefined || hasWord(clause, 'to', 'mu', 'jej', 'im');
  if (hasObject && PARTICIPLE_PASSIVE_VERBS.includes(verb.conjugation.infinitive)) {
    return createPassive(verb, agreement);
  }

  // Speech states a plan in the present tense: "zajtra lejeme".
  const isPresent = !isPastForm(verb.form) && !isPerfective(verb) && verb.verbClass !== 'phase';
  const future = `${formatVerb(verb, agreement, COPULA)} ${verb.conjugation.infinitive}`;
  return createReflexivePassive(
    isPresent && hasWord(clause, 'zajtra', 'pozajtra') ? future : formatVerb(verb, agreement),
  );
}

/** Returns the impersonal predicate for a clause in the first person. */
export function createFirstPersonPredicate(clause: Clause, verb: Verb): Predicate {
  const { infinitive, objects, antecedent } = clause;
  const { verbClass } = verb;
  const agreement = getObjectAgreement(clause);
  const idiomaticPredicate =
    findModalPredicate(clause, verb, agreement) ?? (infinitive ? undefined : findObjectlessPredicate(clause, verb));
  if (idiomaticPredicate) return idiomaticPredicate;
  if (lacksPassive(clause, verb)) return createWorkerPredicate(verb);

  // A reflexive passive with a person reads as a true reflexive: "zavolal sa statik".
  if (isPerson(objects[0] ?? antecedent) && verbClass !== 'have') {
    const hasParticiple = !infinitive && isPerfective(verb) && verb.conjugation.participle !== '';
    return hasParticiple ? createPassive(verb, agreement) : createWorkerPredicate(verb);
  }

  const isFuture = infinitive && !isPastForm(verb.form) && (verbClass === 'go' || verbClass === 'be');
  if (isFuture) return createReflexivePassive(formatVerb(verb, agreement, COPULA));
  if (verbClass === 'have' && !infinitive) return createPossessionPredicate(clause, verb, agreement);

  const needsSubject = ['arrive', 'go', 'remain', 'personal', 'be'].includes(verbClass);
  return needsSubject ? createWorkerPredicate(verb) : createWorkPredicate(clause, verb, agreement);
}
