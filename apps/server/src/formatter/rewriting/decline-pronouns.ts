import { getAgreement } from '../clauses/agreement';
import type { Clause } from '../clauses/clause';
import type { GrammaticalCase } from '../morphology/grammar';
import { type Constituent, isListSeparator, isWeakPronoun, type NounPhrase } from '../phrases/constituent';
import { isArgument, isNounPhrase } from '../phrases/noun-phrase';
import { isBareQuantity } from '../phrases/quantity-predicates';
import { removeQuantity } from '../phrases/transform-noun-phrase';
import type { Token } from '../words/token';

type PronounClass = 'masculine' | 'feminine' | 'plural';

/** The forms of the third-person pronoun in one case. The neuter has the masculine forms. */
type PronounForms = Record<PronounClass, string>;

const INSTRUMENTAL_FORMS: PronounForms = { masculine: 'ním', feminine: 'ňou', plural: 'nimi' };
const OBJECT_FORMS: PronounForms = { masculine: 'ho', feminine: 'ju', plural: 'ich' };
const PARTITIVE_FORMS: PronounForms = { ...OBJECT_FORMS, feminine: 'jej' };
const PREPOSITIONAL_FORMS: Partial<Record<GrammaticalCase, PronounForms>> = {
  gen: { masculine: 'neho', feminine: 'nej', plural: 'nich' },
  dat: { masculine: 'nemu', feminine: 'nej', plural: 'nim' },
  acc: { masculine: 'neho', feminine: 'ňu', plural: 'ne' },
  loc: { masculine: 'ňom', feminine: 'nej', plural: 'nich' },
  ins: INSTRUMENTAL_FORMS,
};

function getPronounClass(phrase: NounPhrase, variant: 'spoken' | 'written'): PronounClass {
  const { gender, slot } = getAgreement(removeQuantity(phrase), variant);
  if (slot === 'nom.pl') return 'plural';
  return gender === 'feminine' ? 'feminine' : 'masculine';
}

/** Returns the form of `pronoun` for the written term of the last of `referents` that it agrees with. */
function declinePronoun(pronoun: Token, referents: NounPhrase[], forms: PronounForms): Token {
  const referent = referents.findLast((phrase) => forms[getPronounClass(phrase, 'spoken')] === pronoun.text);
  return referent ? { ...pronoun, text: forms[getPronounClass(referent, 'written')] } : pronoun;
}

/** Returns the phrases to which the pronoun at `index` of `clause` can refer, in spoken order. */
function listReferents({ parts, subject }: Clause, index: number, previous: Clause | undefined): NounPhrase[] {
  // A pronoun refers to the subject of its own clause only after a conjunction: "prišla žaba a za ňou valec".
  const conjunctionIndex = parts.slice(0, index).findLastIndex(isListSeparator);
  const ownParts = parts.slice(0, index).filter((part, partIndex) => part !== subject || partIndex < conjunctionIndex);
  return [...(previous?.parts ?? []), ...ownParts]
    .filter(isNounPhrase)
    .filter((phrase) => isArgument(phrase, 'nom', 'acc', 'ins') && !isBareQuantity(phrase));
}

function declineFreePronoun(pronoun: Token, { parts, antecedent }: Clause, referents: NounPhrase[]): Token {
  if (!isWeakPronoun(pronoun)) return declinePronoun(pronoun, referents, INSTRUMENTAL_FORMS);
  if (parts.some(isBareQuantity)) return declinePronoun(pronoun, referents, PARTITIVE_FORMS);
  return antecedent ? declinePronoun(pronoun, [antecedent], OBJECT_FORMS) : pronoun;
}

function declinePrepositionalPronoun(pronoun: Token, phrase: NounPhrase, referents: NounPhrase[]): NounPhrase {
  const forms = (phrase.preposition?.cases ?? [])
    .flatMap((grammaticalCase) => PREPOSITIONAL_FORMS[grammaticalCase] ?? [])
    .find((caseForms) => Object.values(caseForms).includes(pronoun.text));
  return forms ? { ...phrase, details: [declinePronoun(pronoun, referents, forms)] } : phrase;
}

/** Gives each pronoun of `clause` the gender and number of the standard term that replaced its referent. */
export function declinePronouns(clause: Clause, previous: Clause | undefined): Constituent[] {
  return clause.parts.map((part, index) => {
    const pronoun = isNounPhrase(part) ? part.details[0] : part;
    if (pronoun?.role !== 'pronoun') return part;

    const referents = listReferents(clause, index, previous);
    return isNounPhrase(part)
      ? declinePrepositionalPronoun(pronoun, part, referents)
      : declineFreePronoun(pronoun, clause, referents);
  });
}
