import { capitalizeText, MAX_ITEM_COUNT, MAX_ITEM_NAME_LENGTH } from '@logbook/domain';
import type { ClassifiedClause } from '../clauses/classify-clauses';
import { hasPastVerb, hasWord } from '../clauses/clause';
import { isPerfective } from '../dictionary/is-perfective';
import { hasClass } from '../dictionary/verb-predicates';
import { splitWords } from '../lexicon/split-text';
import { hasPrefix, hasSuffix } from '../morphology/affixes';
import { hasKey, type NounPhrase } from '../phrases/constituent';
import { hasCategory } from '../phrases/noun-phrase';
import { formatNominal } from '../rewriting/format-nominal';
import { listAssertedPhrases } from './list-asserted-phrases';

const ABSENCE_VERBS = ['chýbať', 'zmiznúť', 'ukradnúť', 'hľadať', 'volať', 'zavolať'];
const POWER_MODIFIER_STEMS = splitWords('elektrick motorov akumulatorov vibracn pneumatick hydraulick benzinov naftov');
/** "zakružov-ačka", "zhutň-ovač", "gener-átor", each also without diacritics. */
const MACHINE_SUFFIXES = splitWords('ačka acka ička icka ovač ovac átor ator');

/** Returns whether the machine is expected or missing: "plocha pre žeriav", "čakali sme na pumpu", "chýba flexa". */
function isAbsent({ preposition }: NounPhrase, clause: ClassifiedClause): boolean {
  // "pokazil sa im kamión" is about the supplier's machine.
  if (hasWord(clause, 'im') && hasKey(clause.parts[0], 'pretoze')) return true;
  const infinitive = clause.finiteVerb?.verb.conjugation.infinitive ?? '';
  if (!preposition) return ABSENCE_VERBS.includes(infinitive);
  return hasKey(preposition, 'pre') || (hasKey(preposition, 'na') && infinitive === 'čakať');
}

/** Returns the name of a lexicon machine, or of an instrument whose suffix or adjective shows that it is powered. */
function findMachineName(phrase: NounPhrase): string | undefined {
  const { head, modifiers, cases } = phrase;
  const term = head?.noun?.standard;
  if (!term || hasCategory(phrase, 'machine')) return term?.forms['nom.sg'];

  // "ac" marks an adjective of purpose: "omietací stroj".
  const kindModifiers = modifiers.filter(({ key }) => hasPrefix(key, POWER_MODIFIER_STEMS) || key.includes('ac'));
  const isPowered =
    modifiers.some(({ key }) => hasPrefix(key, POWER_MODIFIER_STEMS)) ||
    (hasCategory(phrase, 'unknown') && hasSuffix(term.head, MACHINE_SUFFIXES));
  const isInstrument = cases[0] === 'ins' && !phrase.preposition && hasCategory(phrase, 'unknown', 'general');
  const isMachine = (isInstrument && isPowered) || (term.head === 'stroj' && kindModifiers.length > 0);
  return isMachine ? formatNominal(kindModifiers, head, term, 'nom.sg') : undefined;
}

function listMachineNames(phrase: NounPhrase | undefined): string[] {
  if (!phrase) return [];
  const name = capitalizeText(findMachineName(phrase) ?? '');
  return [...(name !== '' && name.length <= MAX_ITEM_NAME_LENGTH ? [name] : []), ...listMachineNames(phrase.attribute)];
}

function listPresentPhrases(clause: ClassifiedClause): NounPhrase[] {
  const { status, subject, finiteVerb } = clause;
  if (status === 'planned' || status === 'earlier') return [];
  if (status !== 'negated') {
    const omittedSubjects = subject && !clause.parts.includes(subject) ? [subject] : [];
    return [...listAssertedPhrases(clause), ...omittedSubjects].filter((phrase) => !isAbsent(phrase, clause));
  }

  // A machine that failed at a task was there: "pumpa nedočiahla", "žaba nechcela naštartovať".
  const verb = (clause.infinitive ?? finiteVerb)?.verb;
  const isTask = verb && isPerfective(verb) && hasClass(verb, 'handle', 'process', 'personal');
  return isTask && hasPastVerb(clause) && subject && !hasWord(clause, 'sa') ? [subject] : [];
}

/** Returns the standard name of each kind of machine that was present or used. */
export function extractMachines(clauses: ClassifiedClause[]): string[] {
  const names = clauses.flatMap(listPresentPhrases).flatMap(listMachineNames);
  return [...new Set(names)].slice(0, MAX_ITEM_COUNT);
}
