import { getAgreement } from '../clauses/agreement';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasWord } from '../clauses/clause';
import type { Verb } from '../dictionary/reading';
import { isIntransitive, isSlangVerb } from '../dictionary/verb-predicates';
import { declineAdjective } from '../morphology/decline-adjective';
import type { Agreement } from '../morphology/grammar';
import { type Constituent, hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import { isArgument, isNounPhrase } from '../phrases/noun-phrase';
import { isAgreeing } from '../phrases/resolve-cases';
import { removeQuantity, selectCase } from '../phrases/transform-noun-phrase';
import { createToken } from '../words/token';
import { applyPredicate } from './apply-predicate';
import { chooseVerbSenses } from './choose-verb-senses';
import { createFirstPersonPredicate } from './first-person-predicate';
import { findAdjectiveAgreement, getObjectAgreement } from './get-object-agreement';
import { findIndefinitePredicate } from './indefinite-predicate';
import { normalizeWordOrder } from './normalize-word-order';
import { formatComplement, formatVerb, type Predicate } from './predicate';
import { replaceVagueObject } from './replace-vague-object';
import { insertWorkerNouns, rewriteHeadcount } from './rewrite-headcount';
import { rewriteHeading } from './rewrite-heading';
import { separateEllipticalClauses } from './separate-elliptical-clauses';
import { findSubjectAgreement, findThirdPersonPredicate } from './third-person-predicate';

function findPredicate(clause: ClassifiedClause): Predicate | undefined {
  const verb = clause.finiteVerb?.verb;
  if (!verb) return undefined;
  if (clause.voice === 'firstPerson') return createFirstPersonPredicate(clause, verb);
  return clause.voice === 'indefinite' ? findIndefinitePredicate(clause, verb) : findThirdPersonPredicate(clause, verb);
}

/** Declines the adjectives outside noun phrases that agreed with `spoken`: "žaba je pokazená", "ktorú sme". */
function declineFreeAdjectives(parts: Constituent[], spoken: Agreement, written: Agreement): Constituent[] {
  return parts.map((part, index) => {
    if (isNounPhrase(part) || !part.adjective || !isAgreeing(part, spoken)) return part;
    if (hasKey(parts[index - 1], 'vsetko', 'nic')) return part;

    const followsSeparator = parts.slice(1, index).some((word) => hasRole(word, 'comma', 'coordinator'));
    if (followsSeparator && !written.slot.startsWith('nom')) return part;
    return { ...part, text: declineAdjective(part.adjective, written) };
  });
}

/** A predicate agrees with a material whose quantity was spoken after it: "dovezený bol štrk, 12 ton". */
function getSpokenSubject(subject: NounPhrase): NounPhrase {
  return subject.unit && subject.slots[0]?.startsWith('nom') ? removeQuantity(subject) : subject;
}

function rewritePredicate(clause: ClassifiedClause): Constituent[] {
  const predicate = findPredicate(clause);
  if (!predicate) return clause.parts;

  const parts = applyPredicate(clause, predicate);
  const object = clause.objects[0] ?? clause.antecedent;
  const spokenAgreement = object ? getAgreement(removeQuantity(object), 'spoken') : findAdjectiveAgreement(clause);
  if (predicate.promotesObjects && spokenAgreement) {
    const { gender, slot } = spokenAgreement;
    return declineFreeAdjectives(
      parts,
      { gender, slot: slot === 'nom.pl' ? 'acc.pl' : 'acc.sg' },
      getObjectAgreement(clause),
    );
  }
  const agreement = findSubjectAgreement(clause);
  if (!clause.subject || !agreement) return parts;
  const spokenSubject = selectCase(getSpokenSubject(clause.subject), 'nom');
  return declineFreeAdjectives(parts, getAgreement(spokenSubject, 'spoken'), agreement);
}

/** Makes the object of "treba" the subject of its replacement: "treba novú flexu" is "je potrebná nová brúska". */
function rewriteNeed(clause: ClassifiedClause): Constituent[] | undefined {
  const verb = clause.finiteVerb?.verb;
  if (verb?.verbClass !== 'be' || clause.infinitive || !hasWord(clause, 'potrebne')) return undefined;
  const objects = clause.parts.filter(isNounPhrase).filter((phrase) => isArgument(phrase, phrase.head ? 'acc' : 'nom'));
  if (!objects[0]) return undefined;

  const agreement = getAgreement(selectCase(objects[0], 'acc'), 'written');
  return clause.parts.map((part): Constituent => {
    if (part === clause.finiteVerb) return createToken(formatVerb(verb, agreement), 'verb');
    if (part.key === 'potrebne') return createToken(formatComplement('potrebný', agreement));
    return isNounPhrase(part) && objects.includes(part) ? { ...selectCase(part, 'acc'), cases: ['nom'] } : part;
  });
}

/** Returns whether `part` is a first-person pronoun, or the "sa" of slang for an intransitive verb: "dotrepal sa". */
function isOmittedWord(part: Constituent, verb: Verb | undefined): boolean {
  if (hasKey(part, 'my', 'ja', 'nam', 'mi', 'ma', 'mna', 'mne')) return !part.verb;
  return hasKey(part, 'sa') && verb !== undefined && isIntransitive(verb) && isSlangVerb(verb);
}

/** Returns the constituents of `spokenClause` in the impersonal voice, with standard verbs. */
export function rewriteClause(spokenClause: ClassifiedClause): Constituent[] {
  const standardClause = replaceVagueObject(chooseVerbSenses(spokenClause));
  const parts = separateEllipticalClauses(standardClause).filter(
    (part) => !isOmittedWord(part, spokenClause.finiteVerb?.verb),
  );
  const clause = { ...standardClause, parts };
  if (!clause.finiteVerb) return normalizeWordOrder(rewriteHeading(parts));
  return normalizeWordOrder(
    rewriteHeadcount(clause) ?? rewriteNeed(clause) ?? insertWorkerNouns(clause, rewritePredicate(clause)),
  );
}
