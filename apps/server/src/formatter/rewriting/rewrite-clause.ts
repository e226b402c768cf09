import { getAgreement } from '../clauses/agreement';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import type { Clause } from '../clauses/clause';
import { declineAdjective } from '../morphology/decline-adjective';
import type { Agreement } from '../morphology/grammar';
import {
  type Constituent,
  hasCategory,
  hasKey,
  hasOption,
  isArgument,
  isNounPhrase,
  type NounPhrase,
  removeQuantity,
  selectCase,
} from '../phrases/noun-phrase';
import { isAgreeing } from '../phrases/resolve-cases';
import { createToken } from '../words/token';
import { applyPredicate } from './apply-predicate';
import { chooseVerbSenses } from './choose-verb-senses';
import { createFirstPersonPredicate } from './first-person-predicate';
import { getObjectAgreement } from './get-object-agreement';
import type { Predicate } from './predicate';
import { rewriteHeadcount } from './rewrite-headcount';
import { findIndefinitePredicate, findSubjectAgreement, findThirdPersonPredicate } from './third-person-predicate';
import { tidyWordOrder } from './tidy-word-order';

function findPredicate(clause: ClassifiedClause): Predicate | undefined {
  const verb = clause.finiteVerb?.verb;
  if (!verb) return undefined;
  if (clause.voice === 'firstPerson') return createFirstPersonPredicate(clause, verb);
  return clause.voice === 'indefinite' ? findIndefinitePredicate(clause, verb) : findThirdPersonPredicate(clause, verb);
}

/** Declines the adjectives outside noun phrases that agreed with `spoken`: "žaba je pokazená", "ktorú sme". */
function declineFreeAdjectives(parts: Constituent[], spoken: Agreement, written: Agreement): Constituent[] {
  return parts.map((part) =>
    !isNounPhrase(part) && part.adjective && isAgreeing(part, spoken)
      ? { ...part, text: declineAdjective(part.adjective, written) }
      : part,
  );
}

/** A predicate agrees with a material whose quantity was spoken after it: "dovezený bol štrk, 12 ton". */
function getSpokenSubject(subject: NounPhrase): NounPhrase {
  return subject.unit && subject.slots[0]?.startsWith('nom') ? removeQuantity(subject) : subject;
}

function rewritePredicate(clause: ClassifiedClause): Constituent[] {
  const predicate = findPredicate(clause);
  if (!predicate) return clause.parts;

  const parts = applyPredicate(clause, predicate);
  const object = clause.objects[0] ?? clause.antecedent;
  if (predicate.promotesObjects && object) {
    const { gender, slot } = getAgreement(removeQuantity(object), 'spoken');
    return declineFreeAdjectives(
      parts,
      { gender, slot: slot === 'nom.pl' ? 'acc.pl' : 'acc.sg' },
      getObjectAgreement(clause),
    );
  }
  const agreement = findSubjectAgreement(clause);
  return clause.subject && agreement
    ? declineFreeAdjectives(
        parts,
        getAgreement(selectCase(getSpokenSubject(clause.subject), 'nom'), 'spoken'),
        agreement,
      )
    : parts;
}

/** Gives "ho", "ju" and "ich" the gender and number of the standard term that replaced their antecedent. */
function declinePronoun(part: Constituent, clause: Clause): Constituent {
  const noun = clause.antecedent?.head?.noun;
  if (!hasKey(part, 'ho', 'ju', 'ich') || noun?.written === noun?.spoken) return part;
  const { gender, slot } = getObjectAgreement({ ...clause, objects: [] });
  if (slot === 'nom.pl') return createToken('ich', 'pronoun');
  return createToken(gender === 'feminine' ? 'ju' : 'ho', 'pronoun');
}

/** Rewrites the verbless "dnes strecha" to "dnešné práce: strecha". */
function rewriteHeading(parts: Constituent[]): Constituent[] {
  const [first, topic] = parts;
  const isWorkTopic = isNounPhrase(topic) && isArgument(topic, 'nom') && !topic.count && !hasOption(topic, 'event');
  if (!hasKey(first, 'dnes') || !isWorkTopic || !hasCategory(topic, 'general', 'part', 'product', 'compound'))
    return parts;
  return parts.with(0, createToken('dnešné práce:'));
}

/** Returns the constituents of `spokenClause` in the impersonal voice, with standard verbs. */
export function rewriteClause(spokenClause: ClassifiedClause): Constituent[] {
  if (!spokenClause.finiteVerb) return tidyWordOrder(rewriteHeading(spokenClause.parts));

  const parts = spokenClause.parts
    .filter((part) => !hasKey(part, 'my', 'ja', 'nam', 'mi'))
    .map((part) => declinePronoun(part, spokenClause));
  const clause = chooseVerbSenses({ ...spokenClause, parts });
  return tidyWordOrder(rewriteHeadcount(clause) ?? rewritePredicate(clause));
}
