import { getAgreement } from '../clauses/agreement';
import { type Clause, hasWord } from '../clauses/clause';
import { isTrailingAmount } from '../clauses/is-trailing-amount';
import { type Agreement, IMPERSONAL_AGREEMENT, type Slot } from '../morphology/grammar';
import { hasKey, hasRole } from '../phrases/constituent';
import { hasOption, isPerson } from '../phrases/noun-phrase';
import { isAgreeing } from '../phrases/resolve-cases';
import { removeQuantity } from '../phrases/transform-noun-phrase';
import { isResultAdjective } from '../words/token-predicates';

function getPronounAgreement({ objectPronoun, antecedent }: Clause): Agreement {
  const includesQuantity = !objectPronoun || (antecedent?.count?.value === 1 && !hasKey(objectPronoun, 'ich'));
  const referent = includesQuantity ? antecedent : antecedent && removeQuantity(antecedent);
  const agreement = referent && getAgreement(referent, 'written');
  const becomesMassNoun = hasOption(antecedent, 'mass') && !antecedent?.unit;
  if (hasKey(objectPronoun, 'ich', 'tie') && !becomesMassNoun) {
    const isNameOrHeadcount = isPerson(antecedent) && !antecedent?.head;
    return { gender: isNameOrHeadcount ? 'animate' : (agreement?.gender ?? 'masculine'), slot: 'nom.pl' };
  }
  // "vody" can be a singular or a plural, and a singular pronoun decides.
  const isSingular =
    hasKey(objectPronoun, 'ju', 'ho', 'tu') && antecedent?.head?.noun?.written === antecedent?.head?.noun?.spoken;
  if (agreement) return isSingular ? { ...agreement, slot: 'nom.sg' } : agreement;
  // Without an antecedent, the ending decides: "ktor-é", "ktor-ú", "ktor-ý".
  if (objectPronoun?.key?.endsWith('e')) return { gender: 'masculine', slot: 'nom.pl' };
  return { gender: objectPronoun?.key?.endsWith('u') ? 'feminine' : 'masculine', slot: 'nom.sg' };
}

/** Returns the agreement of an adjective that stands for the object: "novú sme osadili". */
export function findAdjectiveAgreement({ parts, finiteVerb }: Clause): Agreement | undefined {
  // A participle after "mať" is its complement: "máme zašalované".
  const isPerfect = finiteVerb?.verb.verbClass === 'have';
  const word = parts.find((part) => part.role === 'adjective' && !(isPerfect && isResultAdjective(part)));
  if (word?.role !== 'adjective' || hasWord({ parts }, 'to', 'vsetko', 'ostatne', 'cele')) return undefined;
  const candidates: [accusative: Agreement, nominative: Slot][] = [
    [{ gender: 'feminine', slot: 'acc.sg' }, 'nom.sg'],
    [{ gender: 'masculine', slot: 'acc.sg' }, 'nom.sg'],
    [{ gender: 'masculine', slot: 'acc.pl' }, 'nom.pl'],
  ];
  const [accusative, slot] = candidates.find(([agreement]) => isAgreeing(word, agreement)) ?? [];
  return accusative && slot && { ...accusative, slot };
}

/** Returns the agreement of the verb of `clause` after its object becomes the subject. */
export function getObjectAgreement(clause: Clause): Agreement {
  const { parts, objects } = clause;
  const verbIndex = parts.findIndex((part) => part === clause.finiteVerb);
  const commaIndex = parts.findIndex((part, index) => index > verbIndex && hasRole(part, 'comma'));
  const [object, secondObject] = objects
    .slice(0, 2)
    .filter((phrase) => !clause.antecedent || !isTrailingAmount(phrase, parts[parts.indexOf(phrase) - 1]));
  const isInFragment = object !== undefined && commaIndex >= 0 && parts.indexOf(object) > commaIndex;
  const objectIndex = object ? parts.indexOf(object) : -1;
  const restatesPronoun =
    !object?.count && objectIndex > verbIndex && hasWord({ parts: parts.slice(0, objectIndex) }, 'to');
  if (!object || isInFragment || restatesPronoun) {
    if (clause.objectPronoun || clause.antecedent) return getPronounAgreement(clause);
    return findAdjectiveAgreement(clause) ?? IMPERSONAL_AGREEMENT;
  }

  // A verb agrees with the nearest of the subjects after it, and with all of those before it.
  const agreement = getAgreement(object, 'written');
  const hasTwoLeadingObjects = secondObject !== undefined && parts.indexOf(secondObject) < verbIndex;
  return hasTwoLeadingObjects && agreement.slot === 'nom.sg' ? { ...agreement, slot: 'nom.pl' } : agreement;
}
