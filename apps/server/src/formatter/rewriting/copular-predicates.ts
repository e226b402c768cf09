import { type Clause, hasWord } from '../clauses/clause';
import type { Verb } from '../dictionary/reading';
import { PRESENT_COPULA } from '../dictionary/verb-readings';
import { conjugateVerb } from '../morphology/conjugate-verb';
import { type Agreement, IMPERSONAL_AGREEMENT } from '../morphology/grammar';
import type { NounPhrase } from '../phrases/constituent';
import { hasCategory, hasOption, isNounPhrase, isPrepositional } from '../phrases/noun-phrase';
import { isResultAdjective } from '../words/token-predicates';
import { COPULA, formatComplement, formatVerb, type Predicate } from './predicate';

const REMAIN = conjugateVerb('zostávať');

const IMPERSONAL_MODALS: Partial<Record<string, string>> = {
  musieť: 'potrebné',
  potrebovať: 'potrebné',
  môcť: 'možné',
  vedieť: 'možné',
  smieť: 'dovolené',
};

/** "musíme" becomes "je potrebné", "potrebujeme piesok" "je potrebný piesok", and "nemáme kam" "nie je kam". */
export function findModalPredicate(
  { infinitive, parts }: Clause,
  verb: Verb,
  agreement: Agreement,
): Predicate | undefined {
  const isNeed = (infinitive?.verb ?? verb).spokenInfinitive === 'potrebovať';
  const copula = formatVerb(
    verb,
    isNeed ? agreement : IMPERSONAL_AGREEMENT,
    verb.verbClass === 'be' ? COPULA : PRESENT_COPULA,
  );
  if (isNeed) {
    return {
      text: `${copula} ${formatComplement('potrebný', agreement)}`,
      includesInfinitive: true,
      promotesObjects: true,
    };
  }
  const hasInnerQuestionWord = hasWord({ parts: parts.slice(1) }, 'co', 'kam', 'kde', 'kedy', 'cim');
  if (verb.verbClass === 'have' && infinitive && hasInnerQuestionWord) return { text: copula };
  // The modal is itself an infinitive in the future tense: "budeme musieť".
  const modal = parts.find((part) => part !== infinitive && (part.verb?.spokenInfinitive ?? '') in IMPERSONAL_MODALS);
  if (!infinitive || !modal?.verb || hasWord({ parts }, 'sam', 'sami')) return undefined;
  return { text: `${copula} ${IMPERSONAL_MODALS[modal.verb.spokenInfinitive]}`, includedKeys: [modal.key, 'si'] };
}

function canBeSupply(object: NounPhrase): boolean {
  if (object.unit?.noun?.category === 'measure') return false;
  const isAbstract = hasCategory(object, 'general', 'part', 'unknown') && !hasOption(object, 'unstocked');
  return object.count !== undefined || !isAbstract;
}

/** "máme ešte 3 vrecia" becomes "zostávajú ešte 3 vrecia", and "máme hotový strop" becomes "je hotový strop". */
export function createPossessionPredicate(clause: Clause, verb: Verb, agreement: Agreement): Predicate {
  const words = clause.parts.flatMap((part) => (isNounPhrase(part) ? [...part.qualifiers, ...part.modifiers] : [part]));
  const isResult = words.some(isResultAdjective);
  const isSupply = hasWord(clause, 'co') || clause.objectPronoun !== undefined || clause.objects.some(canBeSupply);
  if (!isResult && isSupply && !verb.isNegated && hasWord(clause, 'este', 'len', 'iba')) {
    return { text: formatVerb(verb, agreement, REMAIN), promotesObjects: true };
  }
  const copula = formatVerb(verb, agreement, PRESENT_COPULA);
  const lacksComplement = clause.parts.at(-1) === clause.finiteVerb && !clause.parts.some(isPrepositional);
  return {
    text: (isSupply || lacksComplement) && !isResult ? `${copula} k dispozícii` : copula,
    promotesObjects: true,
  };
}
