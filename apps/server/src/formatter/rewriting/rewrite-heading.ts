import { getAgreement } from '../clauses/agreement';
import { isFutureExpression } from '../clauses/classify-clauses';
import { PRESENT_COPULA } from '../dictionary/verb-readings';
import { splitWords } from '../lexicon/split-text';
import { hasPrefix } from '../morphology/affixes';
import { getAgreeingForm } from '../morphology/conjugate-verb';
import { type Constituent, hasKey, hasRole, type NounPhrase } from '../phrases/constituent';
import {
  hasCategory,
  hasHead,
  hasOption,
  hasPreposition,
  isArgument,
  isNounPhrase,
  isPerson,
  isTimeExpression,
} from '../phrases/noun-phrase';
import { COMMA, createToken } from '../words/token';
import { isResultAdjective } from '../words/token-predicates';
import { COPULA, formatComplement, formatPastVerb } from './predicate';

const WEATHER_ADVERB_KEYS = splitWords(`
  zima teplo chladno slnecno zamracene jasno oblacno veterno sucho mokro horuco pekne
`);
const DAY_ORDINAL_KEYS = splitWords('prvy druhy treti stvrty piaty posledny');

/** Rewrites the verbless "dnes strecha" to "dnešné práce: strecha". */
function labelTopic(parts: Constituent[]): Constituent[] {
  const index = parts.findIndex((part) => part.key === 'dnes');
  const topic = parts[index + 1];
  const isWorkTopic = isNounPhrase(topic) && isArgument(topic, 'nom') && !topic.count && !hasOption(topic, 'event');
  if (index < 0 || !isWorkTopic || !hasCategory(topic, 'general', 'part', 'product', 'compound')) return parts;
  return parts.toSpliced(index, 1, ...(isNounPhrase(parts[index - 1]) ? [COMMA] : []), createToken('dnešné práce:'));
}

function isCrewSize(part: Constituent | undefined): part is NounPhrase {
  return isNounPhrase(part) && isPerson(part) && part.count !== undefined && isArgument(part, 'nom');
}

/** Gives the first headcount a verb: "partia päť ľudí" becomes "na stavbe bolo 5 ľudí". */
function completeHeadcount(parts: Constituent[]): Constituent[] {
  const index = parts.findIndex((part) => isPerson(part) && isArgument(part, 'nom'));
  const start = hasRole(parts[index - 1], 'particle') ? index - 1 : index;
  const [previous, headcount] = [parts[start - 1], parts[index]];
  const isAbsence = hasRole(parts[index + 1], 'adjective', 'adverb') || hasPreposition(parts[index + 1], 'na');
  if (!isCrewSize(headcount) || isAbsence || hasRole(previous, 'adjective') || hasKey(previous, ':')) return parts;

  const copula = formatPastVerb(COPULA, headcount);
  const followsCrewOrSite = isNounPhrase(previous) && hasPrefix(previous.head?.key, ['part', 'stavb']);
  const replacesPrevious = followsCrewOrSite || hasKey(previous, 'dnes');
  const heading = parts.slice(0, replacesPrevious ? start - 1 : start);
  const needsComma = heading.length > 0 && !hasRole(heading.at(-1), 'comma');
  const opening = createToken(`${hasKey(previous, 'dnes') ? 'dnes ' : ''}na stavbe ${copula}`, 'verb');
  const noun = headcount.head ? [] : [createToken('pracovníci')];
  return [
    ...heading,
    ...(needsComma ? [COMMA] : []),
    opening,
    ...parts.slice(start, index + 1),
    ...noun,
    ...parts.slice(index + 1),
  ];
}

/** Separates the nominatives that name the site and the work: "vila na Kolibe, veľké zasklenie". */
function separateTopics(parts: Constituent[]): Constituent[] {
  const firstIndex = parts.findIndex((part) => isArgument(part, 'nom'));
  return parts.flatMap((part, index) => {
    const isDayNumber =
      isNounPhrase(part) && hasKey(part.head, 'den') && hasKey(part.modifiers[0], ...DAY_ORDINAL_KEYS);
    const isTopic =
      isDayNumber ||
      (isArgument(part, 'nom') && hasCategory(part, 'general', 'part', 'product', 'compound', 'unknown'));
    const followsTopic = index > firstIndex && (isNounPhrase(parts[index - 1]) || hasRole(parts[index - 1], 'adverb'));
    const isStreet = hasHead(part, 'ulica', 'cesta', 'namestie') && isPerson(parts[index - 1]);
    return isTopic && followsTopic && !isStreet ? [COMMA, part] : [part];
  });
}

/** Returns the copula that speech omits between `previous` and `part`: "izolácia hotová", "ráno mokro". */
function findOmittedCopula(previous: Constituent | undefined, part: Constituent): string | undefined {
  if (isTimeExpression(previous) && !isFutureExpression(previous)) {
    if (!isNounPhrase(part)) return WEATHER_ADVERB_KEYS.includes(part.key) ? COPULA['past.neuter'] : undefined;
    const isEvent = isArgument(part, 'nom') && hasOption(part, 'event');
    return isEvent ? formatPastVerb(COPULA, part) : undefined;
  }

  const isState = isNounPhrase(part)
    ? hasPreposition(part, 'v') && hasKey(part.head, 'poriadku')
    : isResultAdjective(part);
  if (isState && hasKey(previous, 'vsetko')) return PRESENT_COPULA['present.3sg'];
  if (!isState || !isNounPhrase(previous) || !isArgument(previous, 'nom')) return undefined;
  return PRESENT_COPULA[getAgreeingForm(getAgreement(previous, 'written'), false)];
}

/** Declines a predicate adjective for the standard term of its subject `previous`: "šalung hotový". */
function declinePredicate(part: Constituent, previous: Constituent | undefined): Constituent {
  if (isNounPhrase(part) || !part.adjective || !isNounPhrase(previous)) return part;
  return createToken(formatComplement(part.adjective[0] ?? '', getAgreement(previous, 'written')), 'adjective');
}

function insertCopulas(parts: Constituent[]): Constituent[] {
  return parts.flatMap((part, index) => {
    const copula = findOmittedCopula(parts[index - 1], part);
    return copula ? [createToken(copula, 'verb'), declinePredicate(part, parts[index - 1])] : [part];
  });
}

/** Returns the written form of a clause without a verb. */
export function rewriteHeading(parts: Constituent[]): Constituent[] {
  return insertCopulas(completeHeadcount(separateTopics(labelTopic(parts))));
}
