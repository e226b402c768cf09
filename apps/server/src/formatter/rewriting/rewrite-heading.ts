import { getAgreement } from '../clauses/agreement';
import { getAgreeingForm } from '../morphology/conjugate-verb';
import {
  type Constituent,
  hasCategory,
  hasKey,
  hasOption,
  hasPreposition,
  hasRole,
  isArgument,
  isNounPhrase,
  isPerson,
  type NounPhrase,
} from '../phrases/noun-phrase';
import { COMMA, createToken } from '../words/token';
import { COPULA } from './predicate';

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
  const start = index - Number(hasRole(parts[index - 1], 'particle'));
  const [previous, headcount] = [parts[start - 1], parts[index]];
  const isAbsence = parts
    .slice(index + 1)
    .some((part) => hasRole(part, 'adjective', 'adverb') || hasPreposition(part, 'na'));
  if (!isCrewSize(headcount) || isAbsence || hasRole(previous, 'adjective') || hasKey(previous, ':')) return parts;

  const copula = COPULA[getAgreeingForm(getAgreement(headcount, 'written'), true)];
  const isIntroduced =
    hasKey(previous, 'dnes') || (isNounPhrase(previous) && /^(?:part|stavb)/.test(previous.head?.key ?? ''));
  const heading = parts.slice(0, start - Number(isIntroduced));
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
    const isTopic = isArgument(part, 'nom') && hasCategory(part, 'general', 'part', 'product', 'compound', 'unknown');
    const followsTopic = index > firstIndex && (isNounPhrase(parts[index - 1]) || hasRole(parts[index - 1], 'adverb'));
    return isTopic && followsTopic ? [COMMA, part] : [part];
  });
}

/** Returns the written form of a clause without a verb. */
export function rewriteHeading(parts: Constituent[]): Constituent[] {
  return completeHeadcount(separateTopics(labelTopic(parts)));
}
