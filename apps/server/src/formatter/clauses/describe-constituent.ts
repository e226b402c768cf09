import type { Role } from '../dictionary/reading';
import { type Constituent, hasKey, hasRole, isClitic, isWeakPronoun, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { isInfinitive } from './clause';

/** The roles whose words each have a position of their own in a clause. */
const CLOSED_ROLES: Role[] = ['pronoun', 'particle', 'timeAdverb', 'coordinator'];

const POSITIONAL_ADVERB_KEYS = ['tu', 'tam', 'nikde', 'dalej', 'navyse', 'rucne', 'vedla', 'stale'];

function describeNoun(phrase: NounPhrase): string {
  if (isTimeExpression(phrase)) return hasRole(phrase.details[0], 'clockTime') ? 'clockTime' : 'time';
  if (isPerson(phrase)) return 'person';
  if (isMaterialPhrase(phrase)) return 'material';
  if (!phrase.head?.noun) return phrase.count ? 'quantity' : 'pronoun';
  return hasCategory(phrase, 'machine', 'organization', 'parameter') ? phrase.head.noun.category : 'inanimate';
}

/** Names the syntactic function that `part` can have: "adverbial", "agent", "clitic". */
export function describeFunction(part: Constituent | undefined): string {
  if (!part) return 'nothing';
  if (isInfinitive(part)) return 'infinitive';
  if (isClitic(part) || isWeakPronoun(part)) return 'clitic';
  if (!isNounPhrase(part)) return part.role;
  if (isTimeExpression(part)) return 'time';
  if (part.preposition) return 'adverbial';
  if (isAgent(part)) return 'agent';
  if (!isArgument(part, 'nom')) return part.cases[0] ?? 'noun';
  return part.count ? 'amount' : 'argument';
}

/** Names `part` more exactly than `describeFunction`: "potom", "do+gen clockTime", "nom/acc counted material". */
export function describeForm(part: Constituent | undefined): string {
  if (!isNounPhrase(part)) {
    const hasOwnPosition = hasRole(part, ...CLOSED_ROLES) || hasKey(part, ...POSITIONAL_ADVERB_KEYS);
    return part && hasOwnPosition ? part.key : describeFunction(part);
  }
  const marker = part.preposition ? `${part.preposition.key}+${part.cases[0] ?? 'noun'}` : part.cases.join('/');
  return `${marker} ${part.count && part.head ? 'counted ' : ''}${describeNoun(part)}`;
}
