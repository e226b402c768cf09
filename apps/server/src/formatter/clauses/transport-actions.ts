import { type Constituent, hasKey } from '../phrases/constituent';
import {
  hasCategory,
  hasOption,
  hasPreposition,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
} from '../phrases/noun-phrase';
import { type Clause, hasWord } from './clause';

const UNLOADING_VERBS = [
  'vysypať',
  'zhodiť',
  'hodiť',
  'nechať',
  'dotiahnuť',
  'skladať',
  'voziť',
  'vyvaliť',
  'odovzdať',
];
const FILLING_VERBS = ['naviezť', 'navoziť', 'navážať', 'voziť', 'nanosiť', 'zamiesť', 'zametať'];
const STORING_VERBS = ['dať', 'uložiť', 'poukladať', 'naukladať', 'umiestniť'];
const LIFTING_VERBS = ['vyložiť', 'vykladať', 'doniesť', 'priniesť', 'dostať'];

const ROUTING_VERBS = ['potiahnuť', 'rozviesť', 'priviesť', 'vyviesť'];
const ASSEMBLING_VERBS = ['poskladať', 'skladať', 'zložiť'];
const UPPER_LEVEL = /^(?:strop|strechu|poschodie|lesenie|povalu)$/;
const STORAGE_LOCATION = /^(?:sklad|bunk|unimobunk|kontajner|palet|placht|koz[ay]|kopu)/;
const STORAGE_ROOM = /^(?:pivnic|garaz|koln|hal[aeuy]$|sutere|pristres|stodol)/;

/** Returns whether someone other than the crew puts down a load: "vysypali nám štrk pred bránu". */
export function isUnloading(clause: Clause): boolean {
  const { voice, subject, objects, finiteVerb } = clause;
  const isCarrier = voice === 'indefinite' || hasOption(subject, 'load');
  const isLoad = isCarrier && objects.some(({ count }) => count);
  if (finiteVerb?.verb.isUnlisted) return isLoad && hasWord(clause, 'nam') && finiteVerb.verb.verbClass !== 'remove';

  const isSupplyForCrew =
    hasWord(clause, 'nam') &&
    (!subject || isAgent(subject)) &&
    !objects.some((object) => hasOption(object, 'unstocked'));
  return (isLoad || isSupplyForCrew) && UNLOADING_VERBS.includes(finiteVerb?.verb.spokenInfinitive ?? '');
}

/** Returns whether "dotiahnuť" brings a load from a supplier: "z obchodu som dotiahol lepidlo". */
export function isFetching({ finiteVerb, parts }: Clause): boolean {
  const isSupplier = (part: Constituent): boolean =>
    isNounPhrase(part) &&
    hasPreposition(part, 'z', 'zo') &&
    (hasCategory(part, 'organization') || hasKey(part.head, 'obchodu', 'skladu'));
  return finiteVerb?.verb.conjugation.infinitive === 'dotiahnuť' && parts.some(isSupplier);
}

/** Returns whether a load is brought into the structure instead of into stock: "medzi pásy sme navozili štrk". */
export function isFilling({ finiteVerb, parts, voice, subject }: Clause): boolean {
  if (!FILLING_VERBS.includes(finiteVerb?.verb.spokenInfinitive ?? '') || voice === 'indefinite') return false;
  const hasTarget = parts.some(
    (part) => isNounPhrase(part) && hasPreposition(part, 'medzi', 'pod', 'do') && !hasOption(part, 'action'),
  );
  const isOwnTransport = voice === 'firstPerson' || (hasCategory(subject, 'machine') && !hasOption(subject, 'load'));
  return (
    (hasTarget || (isOwnTransport && finiteVerb?.verb.verbClass === 'deliver')) &&
    parts.some((part) => hasCategory(part, 'compound'))
  );
}

/** Returns whether the object is put into storage. A room is a store only for a pronoun: "uložili sme ich do garáže". */
export function isStoring({ finiteVerb, parts, objects }: Clause): boolean {
  if (!STORING_VERBS.includes(finiteVerb?.verb.spokenInfinitive ?? '')) return false;
  const locationKeys = parts.flatMap((part) =>
    isNounPhrase(part) && hasPreposition(part, 'do', 'v', 'na', 'pod') ? (part.head?.key ?? []) : [],
  );
  return locationKeys.some((key) => STORAGE_LOCATION.test(key) || (objects.length === 0 && STORAGE_ROOM.test(key)));
}

export function isDisposalSite(part: Constituent): boolean {
  return (
    isNounPhrase(part) &&
    hasPreposition(part, 'na', 'do') &&
    hasKey(part.head, 'skladku', 'srotu', 'zberu', 'kontajnera')
  );
}

/** Returns whether the crew moves a load up inside the site: "tehly sme vyložili na strop". */
export function isLifting({ finiteVerb, voice, parts }: Clause): boolean {
  const isUpperLevel = (part: Constituent): boolean =>
    isNounPhrase(part) ? hasPreposition(part, 'na') && UPPER_LEVEL.test(part.head?.key ?? '') : part.key === 'hore';
  return (
    voice === 'firstPerson' &&
    parts.some(isUpperLevel) &&
    LIFTING_VERBS.includes(finiteVerb?.verb.spokenInfinitive ?? '')
  );
}

function hasInstrumentalMaterial(parts: Constituent[]): boolean {
  return parts.some((part) => isMaterialPhrase(part) && isArgument(part, 'ins') && !isArgument(part, 'acc'));
}

/** An instrumental material changes the sense of a verb: "stiahli svorníkmi", "vyložili tvárnicami". */
export function isCovering({ finiteVerb, parts }: Clause): boolean {
  const isTransport = finiteVerb?.verb.verbClass === 'deliver' || finiteVerb?.verb.verbClass === 'remove';
  return isTransport && hasInstrumentalMaterial(parts);
}

/** Returns whether a verb of moving has its sense of building: "poskladali z tvárnic", "potiahli kábel". */
export function isAssembling({ finiteVerb, parts, objects, voice }: Clause): boolean {
  const infinitive = finiteVerb?.verb.spokenInfinitive ?? '';
  if (voice !== 'firstPerson') return false;
  if (ROUTING_VERBS.includes(infinitive)) return hasCategory(objects[0], 'product') && !hasInstrumentalMaterial(parts);

  return (
    ASSEMBLING_VERBS.includes(infinitive) &&
    parts.some((part) => hasCategory(part, 'product') && hasPreposition(part, 'z', 'zo'))
  );
}
