import {
  type Constituent,
  hasKey,
  hasRole,
  isAgent,
  isArgument,
  isBareQuantity,
  isNounPhrase,
  isPerson,
  type NounPhrase,
  selectCase,
} from '../phrases/noun-phrase';
import { canBeSubject, getAgreement } from './agreement';
import {
  type Clause,
  hasWord,
  isFiniteVerb,
  isInfinitive,
  isIntransitive,
  type Segment,
  type VerbToken,
  type Voice,
} from './clause';

const MAX_ANTECEDENT_DISTANCE = 2;

/** Marks a material as the genitive of a later quantity: "farby išli tri vedrá". */
function markPartitives(parts: Constituent[]): Constituent[] {
  const verbIndex = parts.findIndex(isFiniteVerb);
  const nextArgument = parts
    .slice(verbIndex + 1)
    .find((part) => isArgument(part, 'nom', 'acc') || hasRole(part, 'comma'));
  if (!isNounPhrase(nextArgument) || !nextArgument.count || nextArgument.head) return parts;
  return parts.map((part, index) =>
    index < verbIndex && isNounPhrase(part) && isArgument(part, 'gen') ? selectCase(part, 'gen') : part,
  );
}

function isFirstPerson(segment: Segment, { verb }: VerbToken): boolean {
  return verb.form.startsWith('present.1') || segment.parts.some((part) => part.role === 'auxiliary');
}

function findSubject(segment: Segment, finiteVerb: VerbToken, previous: Clause | undefined): NounPhrase | undefined {
  const { parts } = segment;
  const { verb } = finiteVerb;
  const isPlural = /plural|3pl/.test(verb.form);
  const candidates = parts.filter((part, index): part is NounPhrase => {
    const isCoordinated =
      isPlural &&
      isArgument(part, 'nom') &&
      (hasKey(parts[index + 1], 'a', 'aj') || (isPerson(part) && isPerson(parts[index + 1])));
    return isNounPhrase(part) && (isCoordinated || canBeSubject(part, verb));
  });
  const hasNoObject = isIntransitive(verb) || hasWord(segment, 'sa');
  const ownSubject = candidates.find(
    (phrase) =>
      hasNoObject ||
      (isAgent(phrase) && (!isPlural || isPerson(phrase) || parts.indexOf(phrase) < parts.indexOf(finiteVerb))) ||
      /^\D+[ai]$/.test(phrase.count?.text ?? ''),
  );
  if (ownSubject) return ownSubject;

  const inherited = previous?.subject;
  const startsNewTopic = verb.verbClass === 'deliver' && isPlural && !hasKey(parts[0], 'a');
  if (inherited && canBeSubject(inherited, verb) && !startsNewTopic && (isAgent(inherited) || hasNoObject || !isPlural))
    return inherited;
  return isPlural || previous?.voice === 'firstPerson' ? undefined : candidates[0];
}

function getVoice(
  segment: Segment,
  { verb }: VerbToken,
  subject: NounPhrase | undefined,
  previous: Clause | undefined,
): Voice {
  if (subject) return 'thirdPerson';
  // "položili sme dlažbu a minuli 9 vriec" omits the second auxiliary.
  const continuesFirstPerson = previous?.voice === 'firstPerson' && previous.finiteVerb?.verb.form === verb.form;
  if (
    continuesFirstPerson &&
    verb.verbClass !== 'deliver' &&
    (!isIntransitive(verb) || hasKey(segment.parts[0], 'a', 'potom'))
  )
    return 'firstPerson';
  return /plural|3pl/.test(verb.form) && !isIntransitive(verb) && !hasWord(segment, 'sa', 'oni')
    ? 'indefinite'
    : 'thirdPerson';
}

function findAntecedent(pronoun: Constituent, previousClauses: Clause[]): NounPhrase | undefined {
  const candidates = previousClauses
    .toReversed()
    .flatMap((clause) => [
      ...clause.objects.map((object) => selectCase(object, 'acc')),
      ...(clause.subject ? [clause.subject] : []),
      ...clause.parts.filter(isNounPhrase).filter(({ head }) => head?.noun?.category !== 'time' && head),
    ]);
  return candidates.find((phrase) => {
    const { gender, slot } = getAgreement({ ...phrase, count: undefined, unit: undefined }, 'spoken');
    if (slot === 'nom.pl') return hasKey(pronoun, 'ich', 'tie', 'ktore');
    if (hasKey(pronoun, 'ich', 'tie', 'ktore'))
      return phrase.count !== undefined || (gender === 'neuter' && pronoun.key === 'ktore');
    return (gender === 'feminine') === hasKey(pronoun, 'ju', 'tu', 'ktoru');
  });
}

function isObjectPronoun(part: Constituent): boolean {
  return part.role !== 'adverb' && hasKey(part, 'ho', 'ju', 'ich', 'ten', 'tu', 'tie', 'ktory', 'ktoru', 'ktore');
}

function parseClause(spokenSegment: Segment, previousClauses: Clause[]): Clause {
  const segment = { ...spokenSegment, parts: markPartitives(spokenSegment.parts) };
  const previous = previousClauses.at(-1);
  const finiteVerb = segment.parts.find(isFiniteVerb);
  const infinitive = segment.parts.findLast(isInfinitive);
  if (!finiteVerb) return { ...segment, infinitive, voice: 'thirdPerson', objects: [] };

  const hasFirstPersonForm = isFirstPerson(segment, finiteVerb);
  const subject = hasFirstPersonForm ? undefined : findSubject(segment, finiteVerb, previous);
  const voice = hasFirstPersonForm ? 'firstPerson' : getVoice(segment, finiteVerb, subject, previous);
  const objects = segment.parts.filter((part): part is NounPhrase => part !== subject && isArgument(part, 'acc'));
  const objectPronoun = segment.parts.find(isObjectPronoun);
  const antecedent = objectPronoun && findAntecedent(objectPronoun, previousClauses);
  return { ...segment, finiteVerb, infinitive, voice, subject, objects, objectPronoun, antecedent };
}

/** Finds the verbs, the voice, the subject and the objects of each segment. */
export function parseClauses(segments: Segment[]): Clause[] {
  const clauses: Clause[] = [];
  for (const segment of segments) clauses.push(parseClause(segment, clauses.slice(-MAX_ANTECEDENT_DISTANCE)));
  return clauses;
}
