import type { Segment } from '../clauses/clause';
import { listReadings } from '../dictionary/dictionary';
import { normalizeWord } from '../dictionary/normalize-word';
import type { Constituent, NounPhrase } from '../phrases/constituent';
import { hasPreposition, isMaterialPhrase, isNounPhrase } from '../phrases/noun-phrase';
import { parseNounPhrases } from '../phrases/parse-noun-phrases';
import { removeQuantity } from '../phrases/transform-noun-phrase';

/** The root of a word that names an action, its trade or its machine, and the compound that the action applies. */
const MATERIAL_BY_ROOT: [root: RegExp, materialKey: string][] = [
  [/beton(?:ova[lnt]|uj|az)/, 'beton'], // betónovali, betonáž
  [/\bautodomiesavac\b/, 'beton'],
  [/omiet(?:l|ol|a[ln]|nu|kar)/, 'omietka'], // omietli, omietkar
  [/malova[lnt]/, 'farba'], // vymaľovali
  [/\b(?:na|pre|za)?lakova[lnt]/, 'lak'], // nalakovali, but not natlakovali
  [/asfalt(?:ova[lnt]|uj|er)/, 'asfalt'], // asfaltovali, asfaltér
  [/\bfiniser\b/, 'asfalt'],
  [/penetr(?:ova[lnt]|uj)/, 'penetracia'], // penetrujeme
  [/stuk(?:ova[lnt]|uj)/, 'stuk'], // štukovali
  [/stierk(?:ova[lnt]|uj)/, 'stierka'], // stierkovanie
  [/silikon(?:ova[lnt]|uj)/, 'silikon'], // zasilikónovali
  [/peni[lmt]|penova[lt]/, 'pena'], // zapenili
  [/s[kp]arova[lnt]/, 'skarovacia hmota'], // škárovali
  [/tmel(?:i[lmt]|en)/, 'tmel'], // pretmelili
];

/** Returns the key of a word, or of the standard term of a machine, so that "mix" and "hruška" match alike. */
function getCueKey(part: Constituent): string | undefined {
  if (!isNounPhrase(part)) return part.key;
  const noun = part.head?.noun;
  return noun?.category === 'machine' ? normalizeWord(noun.standard.forms['nom.sg']) : part.head?.key;
}

/** Returns whether `part` states what each container holds: "2 palety po 48 vriec cementu". */
function isContainerContent(part: Constituent): part is NounPhrase {
  return isNounPhrase(part) && isMaterialPhrase(part) && hasPreposition(part, 'po') && part.unit !== undefined;
}

/** Returns the material that no argument names, which can own a quantity: "betónovali sme pätky, 6 kubíkov". */
export function findImpliedMaterial({ parts }: Segment): NounPhrase | undefined {
  const content = parts.find(isContainerContent);
  if (content) return { ...removeQuantity(content), preposition: undefined };
  const keys = parts.map(getCueKey).join(' ');
  const key = MATERIAL_BY_ROOT.find(([root]) => root.test(keys))?.[1];
  if (!key) return undefined;
  return parseNounPhrases(listReadings(key).map((reading) => ({ ...reading, key }))).find(isNounPhrase);
}
