import type { Clause } from '../clauses/clause';
import { listReadings } from '../dictionary/dictionary';
import { isNounPhrase, type NounPhrase } from '../phrases/noun-phrase';
import { parseNounPhrases } from '../phrases/parse-noun-phrases';

/** The root of a verb or an action noun, and the compound that the action applies. */
const MATERIAL_BY_ROOT: [RegExp, string][] = [
  [/beton(?:ova[lnt]|uj|az)|\bmix[uy]?\b/, 'beton'],
  [/asfalt(?:ova[lnt]|uj)/, 'asfalt'],
  [/penetr(?:ova[lnt]|uj)/, 'penetracia'],
  [/stuk(?:ova[lnt]|uj)/, 'stuk'],
  [/stierk(?:ova[lnt]|uj)/, 'stierka'],
  [/silikon(?:ova[lnt]|uj)/, 'silikon'],
  [/peni[lmt]|penova[lt]/, 'pena'],
  [/s[kp]arova[lnt]/, 'skarovacia hmota'],
  [/tmel(?:i[lmt]|en)/, 'tmel'],
];

/** Returns the material that only the verb names, which can own a quantity: "betónovali sme pätky, 6 kubíkov". */
export function findImpliedMaterial({ parts }: Clause): NounPhrase | undefined {
  const keys = parts.map((part) => (isNounPhrase(part) ? part.head?.key : part.key)).join(' ');
  const key = MATERIAL_BY_ROOT.find(([root]) => root.test(keys))?.[1];
  if (!key) return undefined;
  return parseNounPhrases(listReadings(key).map((reading) => ({ ...reading, key }))).find(isNounPhrase);
}
