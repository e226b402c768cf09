import { isIntransitive } from '../dictionary/verb-predicates';
import { isPluralForm } from '../morphology/conjugate-verb';
import { createAdjectiveForms, declineAdjective } from '../morphology/decline-adjective';
import { createSlot, type GrammaticalCase } from '../morphology/grammar';
import { hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import { hasPreposition, isAgent, isArgument, isNounPhrase, isTimeExpression } from '../phrases/noun-phrase';
import { convertToSubject, removeNoun } from '../phrases/transform-noun-phrase';
import { createToken } from '../words/token';
import { canBeSubject, getAgreement } from './agreement';
import { getObjectGovernor, hasWord, isFiniteVerb, isFirstPerson, type Segment } from './clause';

const RELATIVE_FORMS = createAdjectiveForms('ktorý');

/** Returns the last noun of `segment` as a nominative, which a relative clause after it can describe. */
export function findRelativeReferent(segment: Segment | undefined): NounPhrase | undefined {
  const phrase = segment?.parts.at(-1);
  if (!isNounPhrase(phrase) || isTimeExpression(phrase) || segment?.punctuation?.role === 'terminator') {
    return undefined;
  }

  // The clause describes the unit in "z dvadsiatich vriec cementu, ktoré zostali".
  const isUnitReferent = phrase.unit !== undefined && (!phrase.head || hasPreposition(phrase, 'z', 'zo'));
  if (isUnitReferent) {
    return convertToSubject({ ...removeNoun(phrase), head: phrase.unit, slots: phrase.unit?.slots ?? [] });
  }
  return phrase.head && convertToSubject(phrase);
}

function findPronounCase({ parts }: Segment, referent: NounPhrase): GrammaticalCase | undefined {
  const verb = parts.find(isFiniteVerb)?.verb;
  if (!verb || parts.some((part) => hasRole(part, 'pronoun'))) return undefined;
  // "čo" refers to the whole statement in "zostali 3 vrecia tmelu, čo stačí".
  if (parts.some((part) => /stač(?:iť|ovať)$/.test(part.verb?.spokenInfinitive ?? ''))) return undefined;
  const hasOwnSubject = isFirstPerson(parts, verb) || parts.some(isAgent);
  const takesObject = !isIntransitive(getObjectGovernor(parts, verb)) && !hasWord({ parts }, 'sa');
  const hasInanimateArgument = parts.some((part) => isArgument(part, 'nom', 'acc') && !isAgent(part));
  const hasIndefiniteAgent = isPluralForm(verb.form) && !isAgent(referent);
  if (takesObject && !hasInanimateArgument && (hasOwnSubject || hasIndefiniteAgent)) return 'acc';
  return !hasOwnSubject && canBeSubject(referent, verb) && (takesObject || !hasInanimateArgument) ? 'nom' : undefined;
}

/** Replaces the colloquial "čo" after a noun by the form of "ktorý" that its clause needs: "spoj, čo kvapkal". */
export function resolveRelativePronouns(segments: Segment[]): Segment[] {
  return segments.map((segment, index) => {
    const referent = hasKey(segment.parts[0], 'co') ? findRelativeReferent(segments[index - 1]) : undefined;
    const pronounCase = referent && findPronounCase(segment, referent);
    if (!pronounCase) return segment;

    const { gender, slot } = getAgreement(referent, 'spoken');
    const text = declineAdjective(RELATIVE_FORMS, { gender, slot: createSlot(pronounCase, slot === 'nom.pl') });
    const pronoun = {
      ...createToken(text, 'subordinator'),
      adjective: RELATIVE_FORMS,
      spokenAdjective: RELATIVE_FORMS,
    };
    return { ...segment, parts: segment.parts.with(0, pronoun) };
  });
}
