import { getAgreement } from '../clauses/agreement';
import { type Clause, hasWord } from '../clauses/clause';
import { isTrailingAmount } from '../clauses/merge-quantities';
import { type Agreement, IMPERSONAL_AGREEMENT } from '../morphology/grammar';
import { hasKey, hasOption, hasRole, removeQuantity } from '../phrases/noun-phrase';

function getPronounAgreement({ objectPronoun, antecedent }: Clause): Agreement {
  const includesQuantity = !objectPronoun || (antecedent?.count?.value === 1 && !hasKey(objectPronoun, 'ich'));
  const referent = includesQuantity ? antecedent : antecedent && removeQuantity(antecedent);
  const agreement = referent && getAgreement(referent, 'written');
  const becomesMassNoun = hasOption(antecedent, 'mass') && !antecedent?.unit;
  if (hasKey(objectPronoun, 'ich', 'tie') && !becomesMassNoun)
    return { gender: agreement?.gender ?? 'masculine', slot: 'nom.pl' };
  if (agreement) return agreement;
  if (hasKey(objectPronoun, 'ktore')) return { gender: 'masculine', slot: 'nom.pl' };
  return { gender: objectPronoun?.key?.endsWith('u') ? 'feminine' : 'masculine', slot: 'nom.sg' };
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
  if (!object || isInFragment || (hasWord(clause, 'to') && !object.count && parts.indexOf(object) > verbIndex)) {
    return clause.objectPronoun || clause.antecedent ? getPronounAgreement(clause) : IMPERSONAL_AGREEMENT;
  }

  // A verb agrees with the nearest of the subjects after it, and with all of those before it.
  const agreement = getAgreement(object, 'written');
  const hasTwoLeadingObjects = secondObject !== undefined && parts.indexOf(secondObject) < verbIndex;
  return hasTwoLeadingObjects && agreement.slot === 'nom.sg' ? { ...agreement, slot: 'nom.pl' } : agreement;
}
