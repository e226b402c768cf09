import type { Role } from '../dictionary/reading';
import { hasPrefix } from '../morphology/affixes';
import type { GrammaticalCase, Slot } from '../morphology/grammar';
import type { Token } from '../words/token';

/** The fields are in spoken order: "na približne tri veľké vedrá bielej farby RAL 9010". */
export interface NounPhrase {
  role: 'nounPhrase';
  preposition?: Token;
  qualifiers: Token[];
  count?: Token;
  unitModifiers: Token[];
  unit?: Token;
  modifiers: Token[];
  head?: Token;
  /** Grades, sizes and names after the head. */
  details: Token[];
  /** A genitive or a value that belongs to the head: "strana strechy", "hrúbka 6 cm". */
  attribute?: NounPhrase;
  /** The slots that the spoken head can have. */
  slots: Slot[];
  /** The cases that the whole phrase can have, most probable first. */
  cases: GrammaticalCase[];
  key?: undefined;
  verb?: undefined;
}

export type Constituent = Token | NounPhrase;

export function hasRole(part: Constituent | undefined, ...roles: Role[]): boolean {
  return part !== undefined && part.role !== 'nounPhrase' && roles.includes(part.role);
}

export function hasKey(part: Constituent | undefined, ...keys: string[]): boolean {
  return part?.key !== undefined && keys.includes(part.key);
}

export function findFirstToken(part: Constituent | undefined): Token | undefined {
  if (part?.role !== 'nounPhrase') return part;
  return part.preposition ?? part.qualifiers[0] ?? part.count ?? part.modifiers[0] ?? part.head ?? part.details[0];
}

export function isListSeparator(part: Constituent | undefined): boolean {
  return hasRole(part, 'coordinator', 'comma');
}

export function isClitic(part: Constituent | undefined): boolean {
  return hasRole(part, 'auxiliary', 'clitic');
}

/** Returns whether `part` is an unstressed pronoun, which cannot open a clause. */
export function isWeakPronoun(part: Constituent | undefined): boolean {
  return hasKey(part, 'ho', 'ju', 'ich', 'jej');
}

/** Returns whether `part` is a verb or a clitic, so that the word before it can be the first of a clause. */
export function opensPredicate(part: Constituent | undefined): boolean {
  return part?.verb !== undefined || isClitic(part);
}

/** Returns whether `part` is a verb before the unstressed word `next`, so that the verb opens its clause. */
export function isCliticHost(part: Constituent | undefined, next: Constituent | undefined): boolean {
  return part?.verb !== undefined && (isClitic(next) || isWeakPronoun(next));
}

/** Returns whether `part` is an adjective that a quantity completes: "ryha dlhá 15 m". */
export function isDimensionAdjective(part: Constituent | undefined): boolean {
  return part?.role === 'adjective' && hasPrefix(part.key, ['dlh', 'vysok', 'hlbok', 'sirok', 'hrub']);
}
