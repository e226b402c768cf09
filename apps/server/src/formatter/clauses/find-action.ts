import type { VerbClass } from '../dictionary/reading';
import { isPastForm } from '../morphology/conjugate-verb';
import {
  type Constituent,
  hasCategory,
  hasKey,
  hasOption,
  hasPreposition,
  isAgent,
  isArgument,
  isMaterialPhrase,
  isNounPhrase,
  isPerson,
} from '../phrases/noun-phrase';
import type { Token } from '../words/token';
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
const FILLING_VERBS = ['naviezť', 'navoziť', 'navážať', 'voziť', 'nanosiť'];
const STORING_VERBS = ['dať', 'uložiť', 'poukladať', 'naukladať', 'umiestniť'];
const LIFTING_VERBS = ['vyložiť', 'vykladať', 'doniesť', 'priniesť', 'dostať'];

const UPPER_LEVEL = /^(?:strop|strechu|poschodie|lesenie|povalu)$/;
const STORAGE_PLACE = /^(?:sklad|bunk|unimobunk|kontajner|palet|placht|koz[ay]|kopu)/;
const STORAGE_ROOM = /^(?:pivnic|garaz|koln|hal[aeuy]$|sutere|pristres|stodol)/;

/** Returns the class of the action that a participle, a verbal noun or a noun with the `action` option names. */
function findNamedAction(word: Token | undefined): VerbClass | undefined {
  return word?.sourceVerbClass ?? (word?.noun?.standard.options.action as VerbClass | undefined);
}

/** Returns the action of a clause without a full verb: "bolo dodaných", "dovoz tehál", "na sklade". */
function findNominalAction({ parts, finiteVerb }: Clause): VerbClass | undefined {
  const words = parts.flatMap((part) => {
    if (!isNounPhrase(part)) return [part];
    if (part.preposition) return findNamedAction(part.head) === 'remain' ? [part.head] : [];
    return [...(part.count ? part.qualifiers : part.modifiers), finiteVerb ? undefined : part.head];
  });
  return words.map(findNamedAction).find(Boolean);
}

/** Returns whether someone other than the crew puts down a load: "vysypali nám štrk pred bránu". */
function isUnloading(clause: Clause): boolean {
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

/** Returns whether a load is brought into the structure instead of into stock: "medzi pásy sme navozili štrk". */
function isFilling({ finiteVerb, parts, voice, subject }: Clause): boolean {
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

/** Returns whether `clause` says how much the previous work contains: "roxoru tam je 320 kíl". */
function isBuiltInAmount(clause: Clause, previousWork: VerbClass | undefined): boolean {
  if (clause.finiteVerb?.verb.verbClass !== 'be' || !clause.subject?.count || isPerson(clause.subject)) return false;
  const followsWork = ['install', 'treat', 'process'].includes(previousWork ?? '');
  const refersToWork = clause.parts.some((part) =>
    isNounPhrase(part) ? hasKey(part.details[0], 'nom', 'nej', 'nich', 'tom') : part.key === 'tam',
  );
  const isPastTotal =
    isPastForm(clause.finiteVerb.verb.form) && isMaterialPhrase(clause.subject) && clause.parts.length === 2;
  return (
    followsWork && (refersToWork || isPastTotal) && !hasWord(clause, 'este') && findNominalAction(clause) === undefined
  );
}

/** Returns whether the object is put into storage. A room is a store only for a pronoun: "uložili sme ich do garáže". */
function isStoring({ finiteVerb, parts, objects }: Clause): boolean {
  if (!STORING_VERBS.includes(finiteVerb?.verb.spokenInfinitive ?? '')) return false;
  const places = parts.flatMap((part) =>
    isNounPhrase(part) && hasPreposition(part, 'do', 'v', 'na', 'pod') ? (part.head?.key ?? []) : [],
  );
  return places.some((key) => STORAGE_PLACE.test(key) || (objects.length === 0 && STORAGE_ROOM.test(key)));
}

function isDisposalSite(part: Constituent): boolean {
  return (
    isNounPhrase(part) &&
    hasPreposition(part, 'na', 'do') &&
    hasKey(part.head, 'skladku', 'srotu', 'zberu', 'kontajnera')
  );
}

/** Returns whether the crew moves a load up inside the site: "tehly sme vyložili na strop". */
function isLifting({ finiteVerb, voice, parts }: Clause): boolean {
  const isUpperLevel = (part: Constituent): boolean =>
    isNounPhrase(part) ? hasPreposition(part, 'na') && UPPER_LEVEL.test(part.head?.key ?? '') : part.key === 'hore';
  return (
    voice === 'firstPerson' &&
    parts.some(isUpperLevel) &&
    LIFTING_VERBS.includes(finiteVerb?.verb.spokenInfinitive ?? '')
  );
}

/** An instrumental material changes the sense of a verb: "stiahli svorníkmi", "vyložili tvárnicami". */
function isCovering({ finiteVerb, parts }: Clause): boolean {
  const isTransport = finiteVerb?.verb.verbClass === 'deliver' || finiteVerb?.verb.verbClass === 'remove';
  return (
    isTransport && parts.some((part) => isMaterialPhrase(part) && isArgument(part, 'ins') && !isArgument(part, 'acc'))
  );
}

/** Returns what `clause` does to its object. `previousWork` is the action of the clause before, if it was done. */
export function findAction(clause: Clause, previousWork: VerbClass | undefined): VerbClass | undefined {
  const verbClass = clause.finiteVerb?.verb.verbClass;
  if (verbClass === 'plan') return verbClass;
  if (verbClass === 'have' && clause.parts.some((part) => part.key?.startsWith('hotov'))) return 'be';
  if (isBuiltInAmount(clause, previousWork) || /^stacil[aoi]?$/.test(clause.finiteVerb?.key ?? '')) return 'consume';
  if (verbClass === 'deliver' && clause.voice === 'firstPerson' && hasWord(clause, 'sa')) return 'personal';
  if (isStoring(clause) || isLifting(clause)) return 'handle';
  if (hasWord(clause, 'niekto') || clause.subject?.head?.key.startsWith('zlodej')) return 'handle';
  if (isCovering(clause)) return 'treat';
  if (clause.parts.some(isDisposalSite)) return 'remove';
  if (isUnloading(clause)) return 'deliver';
  if (isFilling(clause)) return 'install';
  if (verbClass === 'go' && hasWord(clause, 'von', 'prec', 'spat', 'naspat', 'dole', 'dolu')) return 'remove';
  if (clause.infinitive && verbClass !== 'install' && verbClass !== 'consume') return clause.infinitive.verb.verbClass;
  return !verbClass || verbClass === 'be' || verbClass === 'have'
    ? (findNominalAction(clause) ?? verbClass)
    : verbClass;
}
