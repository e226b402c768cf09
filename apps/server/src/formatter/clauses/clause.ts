import type { Verb } from '../dictionary/reading';
import { hasPrefix } from '../morphology/affixes';
import { isPastForm, isPluralForm } from '../morphology/conjugate-verb';
import { type Constituent, hasKey, type NounPhrase } from '../phrases/constituent';
import type { Token } from '../words/token';

/** At most one finite verb with its dependents, and any verbless fragments after it. */
export interface Segment {
  parts: Constituent[];
  /** The comma or the terminator that was spoken after the segment. */
  punctuation?: Token;
  /** Whether the segment continues an earlier clause, after a relative clause or in a series of verbs. */
  isResumed?: boolean;
}

export type VerbToken = Token & { verb: Verb };

export interface VerbPosition {
  verb: Verb;
  index: number;
}

/** `indefinite` is the subjectless plural: "doviezli tehly". */
export type Voice = 'firstPerson' | 'indefinite' | 'thirdPerson';

export interface Clause extends Segment {
  finiteVerb?: VerbToken;
  infinitive?: VerbToken;
  voice: Voice;
  /** The subject, which can stand in an earlier clause. */
  subject?: NounPhrase;
  /** The direct objects. */
  objects: NounPhrase[];
  /** "ho", "ju" or "ich" in place of an object, or the adjective that the clause before has in place of one. */
  objectPronoun?: Constituent;
  /** The phrase of another clause that `objectPronoun` refers to, or that is the omitted object. */
  antecedent?: NounPhrase;
}

export function isFiniteVerb(part: Constituent | undefined): part is VerbToken {
  return part?.verb !== undefined && part.verb.form !== 'infinitive';
}

export function listFiniteVerbs(parts: Constituent[]): VerbPosition[] {
  return parts.flatMap((part, index) => (isFiniteVerb(part) ? [{ verb: part.verb, index }] : []));
}

export function isInfinitive(part: Constituent | undefined): part is VerbToken {
  return part?.verb?.form === 'infinitive';
}

export function isConjunction(part: Constituent | undefined): boolean {
  return part?.role === 'coordinator' || part?.role === 'adversative' || part?.role === 'subordinator';
}

export function isRelativePronoun(part: Constituent | undefined): boolean {
  return hasKey(part, 'co') || hasPrefix(part?.key, ['ktor']);
}

export function endsSentence(segment: Segment | undefined): boolean {
  return segment?.punctuation?.role === 'terminator';
}

export function hasPastVerb({ parts }: Segment): boolean {
  return parts.some((part) => isFiniteVerb(part) && isPastForm(part.verb.form));
}

export function hasWord({ parts }: Segment, ...keys: string[]): boolean {
  return parts.some(({ key }) => key !== undefined && keys.includes(key));
}

export function isFirstPerson(parts: Constituent[], verb: Verb): boolean {
  return (
    verb.form.startsWith('present.1') ||
    parts.some((part) => part.role === 'auxiliary' || (part.key === 'ja' && !isPluralForm(verb.form)))
  );
}

/** Returns whether `verb` continues `previous` without a second auxiliary: "položili sme dlažbu a minuli 9 vriec". */
export function continuesFirstPerson(verb: Verb, previous: Clause | undefined): boolean {
  return previous?.voice === 'firstPerson' && previous.finiteVerb?.verb.form === verb.form;
}

/** Returns the verb to which the object in `parts` belongs: their infinitive, except in "nechali to vyschnúť". */
export function getObjectGovernor(parts: Constituent[], finiteVerb: Verb): Verb {
  const infinitive = parts.findLast(isInfinitive)?.verb;
  return infinitive && finiteVerb.spokenInfinitive !== 'nechať' ? infinitive : finiteVerb;
}
