import { getAgreement } from '../clauses/agreement';
import { type Clause, hasWord } from '../clauses/clause';
import { declineNoun } from '../morphology/decline-noun';
import { type Constituent, hasKey, hasRole, isClitic, type NounPhrase } from '../phrases/constituent';
import { hasCategory, hasOption, hasPreposition, isNounPhrase, isTimeExpression } from '../phrases/noun-phrase';
import { createToken } from '../words/token';
import { isPersonCount } from '../words/token-predicates';
import { formatVerb } from './predicate';

const ABSENCE_KEYS = ['doma', 'prec', 'inde', 'chori', 'chorych'];
const WORKER = declineNoun('pracovník', { person: '' });

function isHeadcount(part: Constituent): part is NounPhrase {
  if (!isNounPhrase(part) || part.count?.value === undefined || part.unit || part.preposition) return false;
  return !part.head || hasCategory(part, 'person');
}

/** Returns whether `part` says where the workers were, which need not be the site: "v pivnici", "u lekára", "doma". */
function isLocation(part: Constituent): boolean {
  if (!isNounPhrase(part)) return hasKey(part, ...ABSENCE_KEYS);
  const isErrand = hasPreposition(part, 'po') || (hasPreposition(part, 'pre') && !hasOption(part, 'event'));
  return !isTimeExpression(part) && (part.cases.includes('loc') || hasPreposition(part, 'u') || isErrand);
}

/** Rewrites "bolo nás šesť" and "boli sme traja" to "na stavbe bolo 6 pracovníkov". */
export function rewriteHeadcount(clause: Clause): Constituent[] | undefined {
  const { finiteVerb, parts } = clause;
  const headcount = parts.find(isHeadcount);
  const isPresence = !clause.infinitive && ['byť', 'pracovať'].includes(finiteVerb?.verb.conjugation.infinitive ?? '');
  const isAlone = isPresence && hasWord(clause, 'sam');
  if (!finiteVerb || (!headcount && !isAlone)) return undefined;

  const countsPronoun = hasWord(clause, 'nas') && (isPresence || !headcount?.head);
  const countsSubject = clause.voice === 'firstPerson' && (isPresence || isPersonCount(headcount?.count));
  if (!countsPronoun && !countsSubject) return undefined;

  // A headcount after a comma is an afterthought, not the subject: "štukovali sme klenbu, traja ľudia".
  if (!isPresence && headcount && hasRole(parts[parts.indexOf(headcount) - 1], 'comma')) return undefined;

  const slot = headcount ? getAgreement(headcount, 'written').slot : 'nom.sg';
  const hasLocation = parts.some(isLocation);
  const verbText = formatVerb(finiteVerb.verb, { gender: 'animate', slot });
  const followsTime = parts.slice(0, parts.indexOf(finiteVerb)).some(isTimeExpression);
  const presence = followsTime ? `${verbText} na stavbe` : `na stavbe ${verbText}`;
  return parts.flatMap((part): Constituent[] => {
    if (part === finiteVerb) return [createToken(isPresence && !hasLocation ? presence : verbText, 'verb')];
    if (hasKey(part, 'sam')) return [createToken('jeden pracovník')];
    if (part === headcount && !headcount.head) return [part, createToken(WORKER.forms[slot])];
    return hasRole(part, 'auxiliary') || hasKey(part, 'nas', 'tu', 'tam') ? [] : [part];
  });
}

/** Adds the noun that speech omits for people: "prišli traja", "boli tu z elektrární", "upozornil nás". */
export function insertWorkerNouns({ subject, finiteVerb, voice }: Clause, parts: Constituent[]): Constituent[] {
  const isAnonymousVisit = !subject && voice === 'thirdPerson' && hasKey(finiteVerb, 'boli', 'prisli');
  const crewObject = parts.find((part) => part.key === 'nas' && isClitic(part));
  const lastWord = parts.findLast((part) => part.role === 'verb' || part.key === 'to');
  return parts.flatMap((part): Constituent[] => {
    if (part === crewObject) return [];
    if (crewObject && part === lastWord) return [part, createToken(WORKER.forms['acc.pl'])];
    if (!isNounPhrase(part)) return [part];
    if (part === subject && !part.head && isPersonCount(part.count)) return [part, createToken(WORKER.forms['nom.pl'])];
    const isEmployer = hasPreposition(part, 'z', 'zo') && hasCategory(part, 'organization');
    return isAnonymousVisit && isEmployer ? [createToken(WORKER.forms['nom.pl']), part] : [part];
  });
}
