import { hasRoot } from '../morphology/affixes';
import { type Constituent, hasKey } from '../phrases/constituent';
import { hasCategory, hasPreposition, isAgent, isNounPhrase, isTimeExpression } from '../phrases/noun-phrase';
import { isFormOf } from '../words/token-predicates';
import { type Clause, hasPastVerb, hasWord } from './clause';

const ACCEPTING_VERBS = ['prevziať', 'prebrať', 'preberať', 'prijať', 'vziať', 'zobrať'];
const RETURNING_VERBS = ['vrátiť', 'vracať'];
const SENDING_VERBS = ['poslať', 'posielať', 'odoslať', 'zaslať'];
const CARRYING_VERBS = ['odviezť', 'odvážať', 'viezť', 'zaviezť', 'odniesť', 'vziať', 'zobrať', 'brať', 'ísť'];
const RETURN_ADVERB_KEYS = ['spat', 'naspat', 'nazad'];
const INSPECTOR_ROOTS = ['dozor', 'statik', 'investor', 'projektant', 'architekt', 'technik', 'inspektor'];

function getMainInfinitive({ infinitive, finiteVerb }: Clause): string {
  return (infinitive ?? finiteVerb)?.verb.conjugation.infinitive ?? '';
}

function hasParticiple({ parts }: Clause, ...lemmas: string[]): boolean {
  return parts.some((part) => part.role === 'adjective' && isFormOf(part, ...lemmas));
}

/** Returns whether `part` is a destination other than the supplier, or an errand: "do skladu", "hore", "po štrk". */
function isOtherDestination(part: Constituent): boolean {
  if (!isNounPhrase(part)) return hasKey(part, 'hore', 'dole', 'dolu', 'dnu', 'dovnutra', 'von');
  const isSupplier =
    hasCategory(part, 'organization') || hasKey(part.head, 'obchodu', 'vyroby', 'reklamaciu', 'vymenu');
  return (
    hasPreposition(part, 'do', 'na', 'pod', 'po') && part.cases[0] !== 'loc' && !isTimeExpression(part) && !isSupplier
  );
}

/** Returns whether the object is sent away from the site: "tehly sme poslali späť". */
export function isSendingBack(clause: Clause): boolean {
  return (
    SENDING_VERBS.includes(getMainInfinitive(clause)) &&
    hasWord(clause, 'prec', ...RETURN_ADVERB_KEYS) &&
    !hasWord(clause, 'nam', 'mi')
  );
}

/** Returns whether people or vehicles travel instead of goods: "vrátili sme sa", "kamión išiel späť". */
function isTravelling(clause: Clause): boolean {
  if (!hasWord(clause, 'sa') && getMainInfinitive(clause) !== 'ísť') return false;
  if (hasWord(clause, 'to', 'ten', 'ta', 'tie', 'vsetko', 'vsetky')) return clause.voice === 'firstPerson';
  const { subject, parts } = clause;
  if (!subject || isAgent(subject)) return true;
  return hasWord(clause, 'sa') && !parts.includes(subject);
}

/** Matches "vrátili sme to", "šofér ich zobral späť" and "museli sme ho vrátiť", but not "chceli sme ho vrátiť". */
function isReturn(clause: Clause): boolean {
  const verb = clause.finiteVerb?.verb;
  const isIntention = clause.infinitive !== undefined && !['musieť', 'dať'].includes(verb?.spokenInfinitive ?? '');
  if (verb?.isNegated || isIntention || isTravelling(clause) || hasWord(clause, 'nam', 'mi')) return false;

  const infinitive = getMainInfinitive(clause);
  if (CARRYING_VERBS.includes(infinitive)) return hasWord(clause, ...RETURN_ADVERB_KEYS);
  return RETURNING_VERBS.includes(infinitive) || isSendingBack(clause) || hasParticiple(clause, 'vrátený');
}

/** Matches "neprevzali sme ich" and "odmietli sme ich prevziať". An inspector refuses work instead of a delivery. */
function isRefusal(clause: Clause): boolean {
  if (hasRoot(clause.subject?.head?.key, INSPECTOR_ROOTS) || hasWord(clause, ...RETURN_ADVERB_KEYS)) return false;
  const verb = clause.finiteVerb?.verb;
  const namesAcceptance = ACCEPTING_VERBS.includes(getMainInfinitive(clause)) || hasParticiple(clause, 'prevzatý');
  if (verb?.isNegated) return namesAcceptance;
  return verb?.conjugation.infinitive === 'odmietnuť' && (namesAcceptance || !clause.infinitive);
}

/** Returns whether `clause` reports that something was refused or went back to its supplier. */
export function isRejection(clause: Clause): boolean {
  if (!hasPastVerb(clause) || hasWord(clause, 'by', 'aby', 'keby')) return false;
  return (isRefusal(clause) || isReturn(clause)) && !clause.parts.some(isOtherDestination);
}
