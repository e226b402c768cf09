import { type Clause, hasWord } from '../clauses/clause';
import { isPerfective } from '../dictionary/is-perfective';
import type { Verb } from '../dictionary/reading';
import { PRESENT_COPULA } from '../dictionary/verb-readings';
import { LEXICAL_REFLEXIVE_VERBS, PARTICIPLE_PASSIVE_VERBS } from '../lexicon/verb-valency';
import { conjugateVerb, isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import { type Agreement, IMPERSONAL_AGREEMENT } from '../morphology/grammar';
import {
  type Constituent,
  hasCategory,
  hasOption,
  hasPreposition,
  hasRole,
  isNounPhrase,
  isPerson,
  isPrepositional,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { isResultAdjective } from '../words/token';
import { getObjectAgreement } from './get-object-agreement';
import { COPULA, createPassive, formatComplement, formatVerb, type Predicate } from './predicate';

const PLURAL: Agreement = { gender: 'animate', slot: 'nom.pl' };
const MOVE = conjugateVerb('presunúť');
const REMAIN = conjugateVerb('zostávať');

const IMPERSONAL_MODALS: Partial<Record<string, string>> = {
  musieť: 'potrebné',
  potrebovať: 'potrebné',
  môcť: 'možné',
  vedieť: 'možné',
  smieť: 'dovolené',
};

/** The fallback for a verb without an impersonal form: "zliezli sme" becomes "pracovníci zliezli". */
function createWorkerPredicate(verb: Verb): Predicate {
  if (isPluralForm(verb.form)) return { subject: 'pracovníci', text: formatVerb(verb, PLURAL) };
  const isFeminine = verb.form === 'past.feminine';
  const text = formatVerb(verb, { gender: isFeminine ? 'feminine' : 'animate', slot: 'nom.sg' });
  return { subject: isFeminine ? 'pracovníčka' : 'pracovník', text };
}

/** "musíme" becomes "je potrebné", "potrebujeme piesok" "je potrebný piesok", and "nemáme kam" "nie je kam". */
function findModalPredicate({ infinitive, parts }: Clause, verb: Verb, agreement: Agreement): Predicate | undefined {
  const isNeed = [verb, infinitive?.verb].findLast(Boolean)?.spokenInfinitive === 'potrebovať';
  const copula = formatVerb(
    verb,
    isNeed ? agreement : IMPERSONAL_AGREEMENT,
    verb.verbClass === 'be' ? COPULA : PRESENT_COPULA,
  );
  if (isNeed)
    return {
      text: `${copula} ${formatComplement('potrebný', agreement)}`,
      includesInfinitive: true,
      promotesObjects: true,
    };
  if (verb.verbClass === 'have' && infinitive && hasWord({ parts: parts.slice(1) }, 'co', 'kam', 'kde', 'kedy', 'cim'))
    return { text: copula };
  // The modal is itself an infinitive in the future tense: "budeme musieť".
  const modal = parts.find((part) => part !== infinitive && (part.verb?.spokenInfinitive ?? '') in IMPERSONAL_MODALS);
  if (!infinitive || !modal?.verb) return undefined;
  return { text: `${copula} ${IMPERSONAL_MODALS[modal.verb.spokenInfinitive]}`, includedKeys: [modal.key] };
}

/** "máme ešte 3 vrecia" becomes "zostávajú ešte 3 vrecia", and "máme hotový strop" becomes "je hotový strop". */
function createPossessionPredicate(clause: Clause, verb: Verb, agreement: Agreement): Predicate {
  const words = clause.parts.flatMap((part) => (isNounPhrase(part) ? [...part.qualifiers, ...part.modifiers] : [part]));
  const isResult = words.some(isResultAdjective);
  const isSupply =
    hasWord(clause, 'co') ||
    clause.objectPronoun !== undefined ||
    clause.objects.some(
      (object) =>
        object.unit?.noun?.category !== 'measure' &&
        (object.count !== undefined ||
          !hasCategory(object, 'general', 'part', 'unknown') ||
          hasOption(object, 'unstocked')),
    );
  if (!isResult && isSupply && !verb.isNegated && hasWord(clause, 'este', 'len', 'iba')) {
    return { text: formatVerb(verb, agreement, REMAIN), promotesObjects: true };
  }
  const copula = formatVerb(verb, agreement, PRESENT_COPULA);
  const lacksComplement = clause.parts.at(-1) === clause.finiteVerb && !clause.parts.some(isPrepositional);
  return {
    text: (isSupply || lacksComplement) && !isResult ? `${copula} k dispozícii` : copula,
    promotesObjects: true,
  };
}

function createObjectlessPredicate(clause: Clause, verb: Verb): Predicate | undefined {
  const hasNextWorkplace = clause.parts.some(
    (part) => isNounPhrase(part) && hasPreposition(part, 'na') && !hasCategory(part, 'time', 'machine'),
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
    clause.parts.some(
      (part) =>
        hasRole(part, 'pronoun', 'adjective') || (isNounPhrase(part) && /^so?$/.test(part.preposition?.key ?? '')),
    );
  if (hasComplement || !/^(?:začať|začínať|s?končiť)$/.test(verb.conjugation.infinitive)) return undefined;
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

/** Returns the impersonal predicate for a clause in the first person. */
export function createFirstPersonPredicate(clause: Clause, verb: Verb): Predicate {
  const agreement = getObjectAgreement(clause);
  const reflexivePassive = { text: formatVerb(verb, agreement), isReflexive: true, promotesObjects: true };
  const specialPredicate =
    findModalPredicate(clause, verb, agreement) ??
    (clause.infinitive ? undefined : createObjectlessPredicate(clause, verb));
  if (specialPredicate) return specialPredicate;

  if (
    hasWord(clause, 'sa', 'sam', 'sami', 'sebe', 'sebou') ||
    hasReflexiveMeaning(clause, verb) ||
    hasUndeclinableObject(clause)
  )
    return createWorkerPredicate(verb);

  // A reflexive passive with a person reads as a true reflexive: "zavolal sa statik".
  if (isPerson(clause.objects[0] ?? clause.antecedent) && verb.verbClass !== 'have') {
    return clause.infinitive || !isPerfective(verb) || verb.conjugation.participle === ''
      ? createWorkerPredicate(verb)
      : createPassive(verb, agreement);
  }

  if (clause.infinitive && !isPastForm(verb.form) && (verb.verbClass === 'go' || verb.verbClass === 'be')) {
    return { ...reflexivePassive, text: formatVerb(verb, agreement, COPULA) };
  }
  if (verb.verbClass === 'have' && !clause.infinitive) return createPossessionPredicate(clause, verb, agreement);
  if (['arrive', 'go', 'remain', 'personal', 'be'].includes(verb.verbClass)) return createWorkerPredicate(verb);
  if (clause.infinitive) return reflexivePassive;

  const hasObject =
    clause.objects.length > 0 || clause.antecedent !== undefined || hasWord(clause, 'to', 'mu', 'jej', 'im');
  if (hasObject && PARTICIPLE_PASSIVE_VERBS.includes(verb.conjugation.infinitive))
    return createPassive(verb, agreement);

  // Speech states a plan in the present tense: "zajtra lejeme".
  const isPlan =
    !isPastForm(verb.form) &&
    !isPerfective(verb) &&
    hasWord(clause, 'zajtra', 'pozajtra') &&
    verb.verbClass !== 'phase';
  return isPlan
    ? { ...reflexivePassive, text: `${formatVerb(verb, agreement, COPULA)} ${verb.conjugation.infinitive}` }
    : reflexivePassive;
}
