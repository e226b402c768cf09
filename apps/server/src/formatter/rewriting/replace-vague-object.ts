import type { ClassifiedClause } from '../clauses/classify-clauses';
import { type Clause, hasWord } from '../clauses/clause';
import { hasRole, type NounPhrase } from '../phrases/constituent';
import { isAgent, isNounPhrase } from '../phrases/noun-phrase';
import { parseNounPhrases } from '../phrases/parse-noun-phrases';
import { createWordToken } from '../words/token';

/** The verbs whose spoken object "to" is always the surface being worked on, with the noun for that surface. */
const SURFACE_NOUNS: [infinitive: RegExp, accusative: string][] = [
  [/(?:hutniť|zhutňovať|valcovať)$/, 'plochu'],
  [/(?:(?<!c)hladiť|leštiť|filcovať)$/, 'povrch'],
];

function findSurfaceNoun(clause: Clause): NounPhrase | undefined {
  // An immersion vibrator compacts the whole depth.
  const hasVibrator = clause.parts.some((part) => isNounPhrase(part) && part.head?.noun?.standard.head === 'vibrátor');
  if (hasVibrator || clause.objects.length > 0 || hasWord(clause, 'cele', 'vsetko')) return undefined;

  const infinitive = clause.finiteVerb?.verb.conjugation.infinitive ?? '';
  const [, noun] = SURFACE_NOUNS.find(([pattern]) => pattern.test(infinitive)) ?? [];
  return noun ? parseNounPhrases([createWordToken(noun)]).find(isNounPhrase) : undefined;
}

/** Replaces the object "to" by a noun where the verb implies one: "zhutnili sme to" is about "plochu". */
export function replaceVagueObject(clause: ClassifiedClause): ClassifiedClause {
  const index = clause.parts.findIndex((part) => part.key === 'to');
  const hasAgent = clause.voice === 'firstPerson' || isAgent(clause.subject);
  const object = index >= 0 && hasAgent ? findSurfaceNoun(clause) : undefined;
  if (!object) return clause;

  // The noun is the topic, so it precedes a verb that would open the clause.
  const firstIndex = clause.parts.findIndex((part) => !hasRole(part, 'coordinator'));
  const objectIndex = clause.parts[firstIndex] === clause.finiteVerb ? firstIndex : index;
  return { ...clause, parts: clause.parts.toSpliced(index, 1).toSpliced(objectIndex, 0, object), objects: [object] };
}
