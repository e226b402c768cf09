import type { ClassifiedClause } from '../clauses/classify-clauses';
import { type Clause, endsSentence, hasWord, type Segment } from '../clauses/clause';
import { isObjectPronoun } from '../clauses/find-antecedent';
import type { Mention } from '../items/mention';
import { type Constituent, hasKey, hasRole } from '../phrases/constituent';
import { isPerson } from '../phrases/noun-phrase';
import { COMMA, createToken, FULL_STOP, type Token } from '../words/token';
import { completeAmounts } from './complete-amounts';
import { declinePronouns } from './decline-pronouns';
import { regroupSentences } from './regroup-sentences';
import { rewriteClause } from './rewrite-clause';

const PAST_ENDING = /l[aoi]?$/;
const PAST_COPULA = /^bol[aoi]? (?=\S+$)/;

/** Returns whether `clause` adds a second verb to the object of `previous`: "obrúsili a natreli". */
function sharesObject(clause: Clause, previous: Clause | undefined): boolean {
  if (!previous || endsSentence(previous)) return false;
  if (clause.parts.some(isObjectPronoun) || !(hasKey(clause.parts[0], 'a') || clause.parts[0]?.verb)) return false;
  const object = clause.antecedent ?? clause.objects[0];
  return object !== undefined && object === (previous.objects[0] ?? previous.antecedent);
}

function continuesWithObject(clause: Clause | undefined, previous: Clause): boolean {
  return clause?.antecedent !== undefined && (hasKey(clause.parts[0], 'a') || sharesObject(clause, previous));
}

/** Returns whether `clause` adds a second verb to the named subject of `previous`: "tesári osadili krokvy a odišli". */
function continuesWithSubject(clause: Clause | undefined, previous: Clause): boolean {
  if (clause?.voice !== 'thirdPerson' || !isPerson(previous.subject) || endsSentence(previous)) return false;
  const [conjunction, verb] = clause.parts;
  return hasKey(conjunction, 'a') && verb?.verb !== undefined && verb.verb.form === previous.finiteVerb?.verb.form;
}

function findPastEnding(parts: Constituent[]): string | undefined {
  const verb = parts.find((part): part is Token => part.role === 'verb');
  return PAST_ENDING.exec(verb?.text ?? '')?.[0];
}

/** Removes the "sa" or the copula that the first of two coordinated verbs already has. */
function removeSharedWords(parts: Constituent[], previousParts: Constituent[]): Constituent[] {
  if (hasWord({ parts: previousParts }, 'sa')) {
    // Verbs that differ in agreement each need their own: "osadilo sa ich 14 a zavetrovali sa".
    const hasSameAgreement = findPastEnding(parts) === findPastEnding(previousParts);
    return hasSameAgreement ? parts.filter((part) => part.key !== 'sa') : parts;
  }
  const isPassive = (part: Constituent): part is Token => part.role === 'verb' && PAST_COPULA.test(part.text);
  if (!previousParts.some(isPassive)) return parts;
  return parts.map((part) => (isPassive(part) ? createToken(part.text.replace(PAST_COPULA, ''), 'verb') : part));
}

/** Returns whether `next` continues the main clause after the subordinate `clause`: "otĺkli sme, čo bolo duté, a …". */
function isEmbedded(clause: Clause, next: Clause | undefined): boolean {
  const isSubordinate = hasRole(clause.parts[0], 'subordinator') && !hasKey(clause.parts[0], 'preto', 'takze');
  return isSubordinate && clause.voice !== 'firstPerson' && next?.voice === 'firstPerson' && hasKey(next.parts[0], 'a');
}

/** Returns the formal wording of `clauses`. `mentions` shows which of their quantities were used up. */
export function rewriteClauses(clauses: ClassifiedClause[], mentions: Mention[]): Segment[] {
  const usedAmounts = new Set(mentions.filter(({ direction }) => direction === 'used').map(({ source }) => source));
  const segments: Segment[] = [];
  const supplements: Constituent[][] = [];
  let previousParts: Constituent[] = [];
  for (const [index, clause] of clauses.entries()) {
    const [previous, next] = [clauses[index - 1], clauses[index + 1]];
    const { statement, supplement } = completeAmounts(
      { ...clause, parts: declinePronouns(clause, previous) },
      usedAmounts,
    );
    const parts = rewriteClause(statement);
    const isInSeries = sharesObject(statement, previous);
    const ownParts = isInSeries ? removeSharedWords(parts, previousParts) : parts;
    const punctuation = clause.punctuation ?? (isEmbedded(clause, next) ? COMMA : undefined);
    if (supplement) supplements.push(supplement);
    // A supplement waits until the last action on the same object or by the same subject.
    const isContinued = continuesWithObject(next, clause) || continuesWithSubject(next, clause);
    const emittedSupplements = isContinued ? [] : supplements.splice(0);
    const sentences = [ownParts, ...emittedSupplements].filter((sentence) => sentence.length > 0);
    for (const sentence of sentences) {
      const isResumed = sentence === ownParts && (isInSeries || clause.isResumed);
      segments.push({
        parts: sentence,
        isResumed,
        punctuation: sentence === sentences.at(-1) ? punctuation : FULL_STOP,
      });
    }
    previousParts = parts;
  }
  return regroupSentences(segments, mentions);
}
