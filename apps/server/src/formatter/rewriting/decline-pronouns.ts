import { getAgreement } from '../clauses/agreement';
import type { Clause } from '../clauses/clause';
import type { GrammaticalCase } from '../morphology/grammar';
import {
  type Constituent,
  hasKey,
  hasRole,
  isArgument,
  isBareQuantity,
  isNounPhrase,
  type NounPhrase,
  removeQuantity,
} from '../phrases/noun-phrase';
import type { Token } from '../words/token';

type PronounClass = 'masculine' | 'feminine' | 'plural';

/** The third-person pronoun after a preposition. The neuter has the masculine forms. */
const PREPOSITIONAL_FORMS: Record<PronounClass, Partial<Record<GrammaticalCase, string>>> = {
  masculine: { gen: 'neho', dat: 'nemu', acc: 'neho', loc: 'ňom', ins: 'ním' },
  feminine: { gen: 'nej', dat: 'nej', acc: 'ňu', loc: 'nej', ins: 'ňou' },
  plural: { gen: 'nich', dat: 'nim', acc: 'ne', loc: 'nich', ins: 'nimi' },
};

const OBJECT_FORMS: Record<PronounClass, string> = { masculine: 'ho', feminine: 'ju', plural: 'ich' };
const PARTITIVE_FORMS: Record<PronounClass, string> = { ...OBJECT_FORMS, feminine: 'jej' };

function getPronounClass(phrase: NounPhrase, variant: 'spoken' | 'written'): PronounClass {
  const { gender, slot } = getAgreement(removeQuantity(phrase), variant);
  if (slot === 'nom.pl') return 'plural';
  return gender === 'feminine' ? 'feminine' : 'masculine';
}

/** Returns the form of `pronoun` for the written term of the last of `referents` that it agrees with. */
function declinePronoun(
  pronoun: Token,
  referents: NounPhrase[],
  getForm: (name: PronounClass) => string | undefined,
): Token {
  const referent = referents.findLast((phrase) => getForm(getPronounClass(phrase, 'spoken')) === pronoun.text);
  const text = referent && getForm(getPronounClass(referent, 'written'));
  return text ? { ...pronoun, text } : pronoun;
}

/** Gives each pronoun of `clause` the gender and number of the standard term that replaced its referent. */
export function declinePronouns(clause: Clause, previous: Clause | undefined): Constituent[] {
  function listReferents(index: number): NounPhrase[] {
    // A pronoun refers to the subject of its own clause only after a conjunction: "prišla žaba a za ňou valec".
    const end = clause.parts.slice(0, index).findLastIndex((part) => hasRole(part, 'coordinator', 'comma'));
    const ownParts = clause.parts
      .slice(0, index)
      .filter((part, partIndex) => part !== clause.subject || partIndex < end);
    return [...(previous?.parts ?? []), ...ownParts]
      .filter(isNounPhrase)
      .filter((phrase) => isArgument(phrase, 'nom', 'acc', 'ins') && !isBareQuantity(phrase));
  }

  return clause.parts.map((part, index) => {
    if (!isNounPhrase(part)) {
      if (!hasKey(part, 'ho', 'ju', 'jej', 'ich')) return part;
      if (clause.parts.some(isBareQuantity))
        return declinePronoun(part, listReferents(index), (name) => PARTITIVE_FORMS[name]);
      return clause.antecedent ? declinePronoun(part, [clause.antecedent], (name) => OBJECT_FORMS[name]) : part;
    }
    const [pronoun] = part.details;
    if (pronoun?.role !== 'pronoun') return part;
    const pronounCase = part.preposition?.cases?.find((name) =>
      Object.values(PREPOSITIONAL_FORMS).some((forms) => forms[name] === pronoun.text),
    );
    if (!pronounCase) return part;
    return {
      ...part,
      details: [declinePronoun(pronoun, listReferents(index), (name) => PREPOSITIONAL_FORMS[name][pronounCase])],
    };
  });
}
