import { capitalizeText } from '@logbook/domain';
import { endsSentence, isConjunction, type Segment } from '../clauses/clause';
import { isCondition } from '../clauses/separate-leading-conditions';
import { negateVerb } from '../morphology/conjugate-verb';
import { type Constituent, findFirstToken, hasKey, hasRole } from '../phrases/constituent';
import { isNounPhrase, isPerson } from '../phrases/noun-phrase';
import { isBareNumber } from '../phrases/quantity-predicates';
import { createToken, FULL_STOP, type Token } from '../words/token';
import { formatNounPhrase } from './format-noun-phrase';
import { spellCount } from './format-quantity';

/** From this many clauses on, a spoken "a" starts a new sentence. */
const MAX_CLAUSE_COUNT = 3;

/** Returns the form of the standard adjective that corresponds to the spoken one: "odšalované" gives "oddebnené". */
function findStandardAdjective({ adjective = [], spokenAdjective = [], text }: Token): string | undefined {
  return adjective[spokenAdjective.indexOf(text)];
}

function formatConstituent(part: Constituent): string {
  if (isNounPhrase(part)) return formatNounPhrase(part);
  if (!part.verb) return findStandardAdjective(part) ?? part.text;
  const text = part.verb.conjugation[part.verb.form];
  return part.verb.isNegated ? negateVerb(text) : text;
}

function isAttached(part: Constituent): boolean {
  return part.role === 'comma' || findFirstToken(part)?.isAttached === true;
}

function formatParts(parts: Constituent[]): string {
  return parts
    .map((part) => (isAttached(part) ? '' : ' ') + formatConstituent(part))
    .join('')
    .trim();
}

/** A written sentence starts with neither "a" nor, where a word can replace it, a digit. */
function adaptSentenceStart(parts: Constituent[]): Constituent[] {
  return parts
    .slice(hasKey(parts[0], 'a') ? 1 : 0)
    .map((part, index) => (index === 0 && isNounPhrase(part) ? spellCount(part) : part));
}

/** In "keď to zavädlo, tak …", the condition opens a sentence, and "tak" does not mean "preto". */
function markLeadingConditions(segments: Segment[]): Segment[] {
  const isLeading = (index: number): boolean =>
    isCondition(segments[index]) && !endsSentence(segments[index]) && hasKey(segments[index + 1]?.parts[0], 'preto');
  return segments.map((segment, index) => {
    const parts = isLeading(index - 1) ? segment.parts.with(0, createToken('tak', 'subordinator')) : segment.parts;
    const precedesCondition = isLeading(index + 1) && hasRole(segments[index + 1]?.parts[0], 'subordinator');
    return { ...segment, parts, punctuation: precedesCondition ? FULL_STOP : segment.punctuation };
  });
}

/** Returns whether `part` counts something of the clause before: "doviezli 17 krokiev, 2 sú krivé". */
function isPartialCount(part: Constituent | undefined): boolean {
  return isNounPhrase(part) && isBareNumber(part) && !isPerson(part) && part.count?.value !== 1;
}

/** Returns the text that joins `next` to `sentence`, or `undefined` when `next` starts a sentence. */
function findSeparator(sentence: Segment[], next: Segment, isPunctuated: boolean): string | undefined {
  const punctuation = sentence.at(-1)?.punctuation;
  if (punctuation?.role === 'terminator') return undefined;
  if (punctuation && (isPunctuated || punctuation.text !== ',' || hasKey(next.parts[0], 'a'))) {
    return `${punctuation.text} `;
  }

  const [first] = next.parts;
  if (hasRole(sentence.at(-1)?.parts.at(-1), 'symbol')) return first && isAttached(first) ? '' : ' ';
  if (hasRole(first, 'coordinator')) {
    const isRunOn = !isPunctuated && sentence.length >= MAX_CLAUSE_COUNT && hasRole(next.parts[1], 'timeAdverb');
    return isRunOn ? undefined : ' ';
  }
  const last = sentence.at(-1);
  const isDependent = isCondition(last) || hasKey(last?.parts[0], 'co', 'kde', 'aby');
  const expectsMainClause = isDependent && (sentence.length === 1 || hasKey(last?.parts[0], 'a', 'ale'));
  const continuesSentence = isConjunction(first) || hasRole(first, 'preposition') || isPartialCount(first);
  return continuesSentence || expectsMainClause || next.isResumed ? ', ' : undefined;
}

/**
 * Joins `spokenSegments` into capitalised sentences. A comma between two independent clauses stays when the transcript
 * `isPunctuated` with full stops, and otherwise ends the sentence.
 */
export function formatText(spokenSegments: Segment[], isPunctuated: boolean): string {
  const segments = markLeadingConditions(spokenSegments);
  const sentences: string[] = [];
  let sentence: Segment[] = [];
  let text = '';
  for (const [index, segment] of segments.entries()) {
    text += formatParts(sentence.length === 0 ? adaptSentenceStart(segment.parts) : segment.parts);
    sentence.push(segment);

    const next = segments[index + 1];
    const separator = next && findSeparator(sentence, next, isPunctuated);
    if (separator === undefined) {
      const terminator = segment.punctuation?.text.includes('?') ? '?' : '.';
      sentences.push(capitalizeText(text.replace(/\.$/, '')) + terminator);
      [sentence, text] = [[], ''];
    } else {
      text += separator;
    }
  }
  return sentences.join(' ');
}
