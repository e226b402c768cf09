import { getAgreement } from '../clauses/agreement';
import { isPerfective } from '../dictionary/is-perfective';
import type { Verb } from '../dictionary/reading';
import { PRESENT_COPULA } from '../dictionary/verb-readings';
import { splitWords } from '../lexicon/split-text';
import { conjugateVerb, type Conjugation, getAgreeingForm, isPastForm, negateVerb } from '../morphology/conjugate-verb';
import { createAdjectiveForms, declineAdjective } from '../morphology/decline-adjective';
import { type Agreement, IMPERSONAL_AGREEMENT } from '../morphology/grammar';
import { type Constituent, hasKey, type NounPhrase } from '../phrases/constituent';

/** The replacement of a clause's finite verb. */
export interface Predicate {
  text: string;
  /** Whether the clause needs the reflexive "sa". */
  isReflexive?: boolean;
  /** Whether the objects become the nominative subject. */
  promotesObjects?: boolean;
  /** Whether the spoken subject becomes the target of the action: "na rampu". */
  demotesSubject?: boolean;
  /** The normalized words that `text` also replaces. */
  includedKeys?: string[];
  /** Whether `text` also replaces the infinitive. */
  includesInfinitive?: boolean;
  /** A subject to insert, for a verb without an impersonal form. */
  subject?: string;
}

export const COPULA = conjugateVerb('byť');
export const CONSUME = conjugateVerb('spotrebovať');
export const DELIVER = conjugateVerb('dodať');
export const USE = conjugateVerb('použiť');

const COPULA_KEYS = new Set(
  splitWords('bol bola bolo boli je su bude budu').flatMap((key) => [key, `ne${key}`, `nie ${key}`]),
);
const CONSUMPTION_VERB_KEYS = splitWords(`
  spotreboval spotrebovala spotrebovalo spotrebovali pouzil pouzila pouzilo pouzili
`);

/** Conjugates `conjugation` for `agreement` in the tense and the polarity of `verb`. */
export function formatVerb(verb: Verb, agreement: Agreement, conjugation = verb.conjugation): string {
  const text = conjugation[getAgreeingForm(agreement, isPastForm(verb.form))];
  if (!verb.isNegated) return text;
  return conjugation === PRESENT_COPULA && !isPastForm(verb.form) ? `nie ${text}` : negateVerb(text);
}

/** Returns the past form of `conjugation` that agrees with the standard term of `subject`. */
export function formatPastVerb(conjugation: Conjugation, subject: NounPhrase): string {
  return conjugation[getAgreeingForm(getAgreement(subject, 'written'), true)];
}

/** Declines the adjective or participle after a copula: "bolo dodaných 8 vriec", "bolo dodané 1,5 vreca". */
export function formatComplement(adjective: string, agreement: Agreement): string {
  return declineAdjective(
    createAdjectiveForms(adjective),
    agreement.slot === 'gen.sg' ? IMPERSONAL_AGREEMENT : agreement,
  );
}

/** Returns the passive of `conjugation` in the tense of `verb`: "boli dodané", "je hlásený", "nebude dodaný". */
export function createPassive(verb: Verb, agreement: Agreement, conjugation = verb.conjugation): Predicate {
  const copula = isPerfective(verb) ? COPULA : PRESENT_COPULA;
  return {
    text: `${formatVerb(verb, agreement, copula)} ${formatComplement(conjugation.participle, agreement)}`,
    promotesObjects: true,
  };
}

export function isCopula(part: Constituent | undefined): boolean {
  return COPULA_KEYS.has(part?.key ?? '');
}

export function isConsumptionVerb(part: Constituent | undefined): boolean {
  return hasKey(part, ...CONSUMPTION_VERB_KEYS);
}
