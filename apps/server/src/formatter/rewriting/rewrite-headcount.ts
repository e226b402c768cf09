import { getAgreement } from '../clauses/agreement';
import { type Clause, hasWord } from '../clauses/clause';
import { declineNoun } from '../morphology/decline-noun';
import {
  type Constituent,
  hasCategory,
  hasKey,
  hasRole,
  isNounPhrase,
  isTimeExpression,
  type NounPhrase,
} from '../phrases/noun-phrase';
import { createToken } from '../words/token';
import { formatVerb } from './predicate';

const WORKER = declineNoun('pracovník', { person: '' });

function isHeadcount(part: Constituent): part is NounPhrase {
  if (!isNounPhrase(part) || part.count?.value === undefined || part.unit || part.preposition) return false;
  return !part.head || hasCategory(part, 'person');
}

/** Rewrites "bolo nás šesť" and "boli sme traja" to "na stavbe bolo 6 pracovníkov". */
export function rewriteHeadcount(clause: Clause): Constituent[] | undefined {
  const { finiteVerb, parts } = clause;
  const headcount = parts.find(isHeadcount);
  const isAlone = hasWord(clause, 'sam') && finiteVerb?.verb.verbClass === 'be';
  const isAboutSpeaker =
    hasWord(clause, 'nas') ||
    (clause.voice === 'firstPerson' &&
      (finiteVerb?.verb.verbClass === 'be' || finiteVerb?.verb.conjugation.infinitive === 'pracovať'));
  if (!finiteVerb || !isAboutSpeaker || clause.infinitive || (!headcount && !isAlone)) return undefined;

  const slot = headcount ? getAgreement(headcount, 'written').slot : 'nom.sg';
  const hasLocation = parts.some((part) => isNounPhrase(part) && part.cases.includes('loc') && !isTimeExpression(part));
  const verbText = formatVerb(finiteVerb.verb, { gender: 'animate', slot });
  return parts.flatMap((part): Constituent[] => {
    if (part === finiteVerb) return [createToken(hasLocation ? verbText : `na stavbe ${verbText}`)];
    if (hasKey(part, 'sam')) return [createToken('jeden pracovník')];
    if (part === headcount && !headcount.head) return [part, createToken(WORKER.forms[slot])];
    return hasRole(part, 'auxiliary') || hasKey(part, 'nas', 'tu', 'tam') ? [] : [part];
  });
}
