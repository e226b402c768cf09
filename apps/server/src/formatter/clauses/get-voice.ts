import { isPerfective } from '../dictionary/is-perfective';
import type { Verb } from '../dictionary/reading';
import { isIntransitive } from '../dictionary/verb-predicates';
import { isPluralForm } from '../morphology/conjugate-verb';
import { hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import { isPerson } from '../phrases/noun-phrase';
import { type Clause, continuesFirstPerson, hasWord, type Segment, type Voice } from './clause';

const SINGULAR_SUBJECT_KEYS = ['ten', 'ta', 'on', 'ona'];
const PLURAL_SUBJECT_KEYS = ['oni', 'ti', 'vsetci', 'ostatni', 'niektori', 'zvysni', 'ini', 'ktori'];

/** Returns whether a subjectless `verb` has an agent other than the crew: "doviezli nám tehly". */
function hasOtherAgent(segment: Segment, { conjugation: { infinitive }, verbClass }: Verb): boolean {
  const [first] = segment.parts;
  const isSupply =
    infinitive === 'poslať' ? !hasKey(first, 'a') : /viezť$|dodať$/.test(infinitive) && verbClass === 'deliver';
  return isSupply || hasWord(segment, 'nam') || hasRole(first, 'subordinator');
}

/** Returns whether `verb` is in the first person although its clause omits the auxiliary. */
function omitsAuxiliary(segment: Segment, verb: Verb, previous: Clause | undefined): boolean {
  if (!continuesFirstPerson(verb, previous)) return false;

  // The agent of a singular can be the person just named: "poslal som Roba | vrátil sa o jednej".
  const [first] = segment.parts;
  const followsPerson = previous?.parts.some(isPerson) === true && !hasKey(first, 'a');
  if (isPluralForm(verb.form) ? hasOtherAgent(segment, verb) : followsPerson) return false;

  const isWork = !isIntransitive(verb) && (!verb.isUnlisted || isPerfective(verb));
  return isWork || hasKey(first, 'a', 'potom');
}

export function getVoice(
  segment: Segment,
  verb: Verb,
  subject: NounPhrase | undefined,
  previous: Clause | undefined,
): Voice {
  const isPlural = isPluralForm(verb.form);
  if (subject || hasWord(segment, ...(isPlural ? PLURAL_SUBJECT_KEYS : SINGULAR_SUBJECT_KEYS))) return 'thirdPerson';
  if (omitsAuxiliary(segment, verb, previous)) return 'firstPerson';

  // "vyzdvihli sa a osadili 2 okná" omits the second "sa".
  const followsReflexive = previous?.voice === 'thirdPerson' && hasWord(previous, 'sa');
  const omitsReflexive = followsReflexive && hasKey(segment.parts[0], 'a') && !hasOtherAgent(segment, verb);
  return isPlural && !isIntransitive(verb) && !hasWord(segment, 'sa') && !omitsReflexive ? 'indefinite' : 'thirdPerson';
}
