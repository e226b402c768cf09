import { hasClass, isSpokenAs } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import { hasPrefix } from '../morphology/affixes';
import { type Constituent, hasKey, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasHead,
  hasOption,
  hasPreposition,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
  isPrepositional,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { findStockUnit } from '../phrases/quantity-predicates';
import { hasCount } from '../phrases/quantity-predicates';
import { type Clause, hasWord } from './clause';

const SUPPLYING_VERBS = splitWords('doviezť priviezť dodať');
const DISPATCHING_VERBS = splitWords('poslať zaslať doposlať');
const UNLOADING_VERBS = splitWords('vysypať zhodiť hodiť nechať dotiahnuť skladať voziť vyvaliť odovzdať');
const FILLING_VERBS = splitWords('naviezť navoziť navážať voziť nanosiť zamiesť zametať');
const STORING_VERBS = splitWords('dať uložiť poukladať naukladať umiestniť');
const LIFTING_VERBS = splitWords('vyložiť vykladať doniesť priniesť dostať');
const ROUTING_VERBS = splitWords('potiahnuť rozviesť priviesť vyviesť');
const ASSEMBLING_VERBS = splitWords('poskladať skladať zložiť');
/** The products that "ťahať" hoists, unlike the cables and sheets that it lays. */
const RIGID_PRODUCT_STARTS = splitWords('teh tvarnic skridl sadrokarton dos preklad okn okien hranol krokv ytong');
const CARRIED_UNITS = splitWords('paleta vrece vedro balík');

const UPPER_LEVEL_KEYS = splitWords('strop strechu poschodie lesenie povalu');
const STORAGE_LOCATION_STARTS = splitWords('sklad bunk unimobunk kontajner palet placht koza kozy kopu');
const STORAGE_ROOM_STARTS = splitWords('pivnic garaz koln sutere pristres stodol');
const HALL_KEYS = splitWords('hala hale halu haly');

/** Returns whether someone other than the crew delivers, whoever and wherever to: "niekto doviezol cement". */
export function isSupplying({ finiteVerb, infinitive, voice }: Clause): boolean {
  return voice !== 'firstPerson' && !infinitive && isSpokenAs(finiteVerb?.verb, SUPPLYING_VERBS);
}

/** Returns whether the crew sends a load away: "poslali sme 5 paliet tehál na druhú stavbu". */
export function isDispatching({ finiteVerb, voice }: Clause): boolean {
  return voice === 'firstPerson' && isSpokenAs(finiteVerb?.verb, DISPATCHING_VERBS);
}

/** Returns whether someone other than the crew puts down a load: "vysypali nám štrk pred bránu". */
export function isUnloading(clause: Clause): boolean {
  const { voice, subject, objects, finiteVerb } = clause;
  const isCarrier = voice === 'indefinite' || hasOption(subject, 'load');
  const isLoad = isCarrier && objects.some(hasCount);
  const isForCrew = hasWord(clause, 'nam');
  if (finiteVerb?.verb.isUnlisted) return isLoad && isForCrew && finiteVerb.verb.verbClass !== 'remove';

  const isSupply = (!subject || isAgent(subject)) && !objects.some((object) => hasOption(object, 'unstocked'));
  return isSpokenAs(finiteVerb?.verb, UNLOADING_VERBS) && (isLoad || (isSupply && isForCrew));
}

function isSupplier(part: Constituent): boolean {
  return hasCategory(part, 'organization') || hasHead(part, 'obchodu', 'skladu');
}

/** Returns whether "dotiahnuť" brings a load from a supplier: "z obchodu som dotiahol lepidlo". */
export function isFetching({ finiteVerb, parts }: Clause): boolean {
  if (finiteVerb?.verb.conjugation.infinitive !== 'dotiahnuť') return false;
  return parts.some((part) => hasPreposition(part, 'z', 'zo') && isSupplier(part));
}

/** Returns whether a load is brought into the structure instead of into stock: "medzi pásy sme navozili štrk". */
export function isFilling({ finiteVerb, parts, voice, subject }: Clause): boolean {
  if (!isSpokenAs(finiteVerb?.verb, FILLING_VERBS) || voice === 'indefinite') return false;
  if (!parts.some((part) => hasCategory(part, 'compound'))) return false;

  const hasTarget = parts.some(
    (part) => isNounPhrase(part) && hasPreposition(part, 'medzi', 'pod', 'do') && !hasOption(part, 'action'),
  );
  const isOwnTransport = voice === 'firstPerson' || (hasCategory(subject, 'machine') && !hasOption(subject, 'load'));
  return hasTarget || (isOwnTransport && hasClass(finiteVerb?.verb, 'deliver'));
}

function isStorageRoom(key: string): boolean {
  return hasPrefix(key, STORAGE_ROOM_STARTS) || HALL_KEYS.includes(key);
}

/** Returns whether the object is stored. A room is a store only for a pronoun: "uložili sme ich do garáže". */
export function isStoring({ finiteVerb, parts, objects }: Clause): boolean {
  if (!isSpokenAs(finiteVerb?.verb, STORING_VERBS)) return false;
  if (hasWord({ parts }, 'nabok', 'bokom')) return true;

  const locationKeys = parts
    .filter(isNounPhrase)
    .filter((phrase) => hasPreposition(phrase, 'do', 'v', 'na', 'pod'))
    .flatMap(({ head }) => head?.key ?? []);
  return locationKeys.some(
    (key) => hasPrefix(key, STORAGE_LOCATION_STARTS) || (objects.length === 0 && isStorageRoom(key)),
  );
}

export function isDisposalSite(part: Constituent): boolean {
  return hasPreposition(part, 'na', 'do') && hasHead(part, 'skladku', 'srotu', 'zberu', 'kontajnera');
}

function isUpperLevel(part: Constituent): boolean {
  return hasKey(part, 'hore') || (hasPreposition(part, 'na') && hasHead(part, ...UPPER_LEVEL_KEYS));
}

/** Returns whether the crew moves a load up inside the site: "tehly sme vyložili na strop". */
export function isLifting({ finiteVerb, voice, parts }: Clause): boolean {
  return voice === 'firstPerson' && isSpokenAs(finiteVerb?.verb, LIFTING_VERBS) && parts.some(isUpperLevel);
}

function isPackedLoad(phrase: NounPhrase): boolean {
  return CARRIED_UNITS.includes(findStockUnit(phrase) ?? '');
}

/** Returns whether "ťahať" hoists a load: "ťahali sme tehly na strechu", unlike "20 vriec omietky na strop". */
export function isHoisting({ finiteVerb, parts, objects }: Clause): boolean {
  if (finiteVerb?.verb.conjugation.infinitive !== 'ťahať') return false;
  const destination = parts.find(isUpperLevel);
  if (!destination) return false;
  const isRigid = objects.some(
    (object) => hasCategory(object, 'product') && hasPrefix(object.head?.key, RIGID_PRODUCT_STARTS),
  );
  const canBeWorkArea = hasKey(destination, 'hore') || hasHead(destination, 'strop', 'strechu');
  return isRigid || (objects.some(isPackedLoad) && !canBeWorkArea);
}

/** Returns whether a packed load goes to a person and not into the work: "dali sme 5 vriec cementu susedovi". */
export function isHandingOver({ finiteVerb, parts, objects, subject }: Clause): boolean {
  if (!isSpokenAs(finiteVerb?.verb, ['dať']) || !objects.some(isPackedLoad)) return false;
  if (parts.some((part) => isPrepositional(part) && !isTimeExpression(part))) return false;
  return (
    hasWord({ parts }, 'nam') || parts.some((part) => part !== subject && isPerson(part) && isArgument(part, 'dat'))
  );
}

function hasInstrumentalMaterial(parts: Constituent[]): boolean {
  return parts.some((part) => isMaterialPhrase(part) && isArgument(part, 'ins') && !isArgument(part, 'acc'));
}

/** An instrumental material changes the sense of a verb: "stiahli svorníkmi", "vyložili tvárnicami". */
export function isCovering({ finiteVerb, parts }: Clause): boolean {
  return hasClass(finiteVerb?.verb, 'deliver', 'remove') && hasInstrumentalMaterial(parts);
}

/** Returns whether a verb of moving has its sense of building: "poskladali z tvárnic", "potiahli kábel". */
export function isAssembling({ finiteVerb, parts, objects, voice }: Clause): boolean {
  if (voice !== 'firstPerson') return false;
  if (isSpokenAs(finiteVerb?.verb, ROUTING_VERBS)) {
    return hasCategory(objects[0], 'product') && !hasInstrumentalMaterial(parts);
  }
  return (
    isSpokenAs(finiteVerb?.verb, ASSEMBLING_VERBS) &&
    parts.some((part) => hasCategory(part, 'product') && hasPreposition(part, 'z', 'zo'))
  );
}
