import dictionary from 'dictionary-sk';
import { normalizeWord } from './normalize-word';
import { listSpellingEntries, type SpellingEntry } from './spelling-dictionary';

/** A Hunspell suffix rule: a lemma with `flag` that matches `condition` replaces `lemmaEnding` by `ending`. */
interface SuffixRule {
  flag: string;
  lemmaEnding: string;
  ending: string;
  condition: RegExp;
}

const MAX_ENDING_LENGTH = 7;
const MIN_STEM_LENGTH = 2;
/** "SFX flag lemmaEnding ending condition". A line with "Y" in place of `lemmaEnding` is the flag's header. */
const SUFFIX_RULE_LINE = /^SFX (\S) +(?!Y )(\S+) +(\S+) +(\S+)/gm;

function parseSuffixRules(): SuffixRule[] {
  const lines = new TextDecoder().decode(dictionary.aff).matchAll(SUFFIX_RULE_LINE);
  // Hunspell writes an empty ending as "0".
  return [...lines].map(([, flag = '', lemmaEnding = '', ending = '', condition = '']) => ({
    flag,
    lemmaEnding: lemmaEnding.replace('0', ''),
    ending: ending.replace('0', ''),
    condition: new RegExp(`${condition}$`),
  }));
}

function groupRules(rules: SuffixRule[], getKey: (rule: SuffixRule) => string): Map<string, SuffixRule[]> {
  const rulesByKey = new Map<string, SuffixRule[]>();
  for (const rule of rules) {
    const key = getKey(rule);
    const group = rulesByKey.get(key);
    if (group) group.push(rule);
    else rulesByKey.set(key, [rule]);
  }

  return rulesByKey;
}

const SUFFIX_RULES = parseSuffixRules();
const RULES_BY_FLAG = groupRules(SUFFIX_RULES, ({ flag }) => flag);
const RULES_BY_ENDING = groupRules(SUFFIX_RULES, ({ ending }) => normalizeWord(ending));

function listLemmaEndings(rules: SuffixRule[]): string[] {
  return [...new Set(rules.map(({ lemmaEnding }) => normalizeWord(lemmaEnding)))];
}

const LEMMA_ENDINGS_BY_ENDING = new Map(
  [...RULES_BY_ENDING].map(([ending, rules]) => [ending, listLemmaEndings(rules)]),
);

function canApplyRule({ flag, lemmaEnding, condition }: SuffixRule, { lemma, flags }: SpellingEntry): boolean {
  return flags.includes(flag) && lemma.endsWith(lemmaEnding) && condition.test(lemma);
}

function applyRule({ lemmaEnding, ending }: SuffixRule, { lemma }: SpellingEntry): string {
  return lemma.slice(0, lemma.length - lemmaEnding.length) + ending;
}

/** Returns every form that the affix flags of `entry` generate. The forms have no grammatical tags. */
export function listAffixedForms(entry: SpellingEntry): string[] {
  return Array.from(entry.flags)
    .flatMap((flag) => RULES_BY_FLAG.get(flag)?.filter((rule) => canApplyRule(rule, entry)) ?? [])
    .map((rule) => applyRule(rule, entry));
}

/** Returns the generated forms whose normalized spelling is `key`, each with its dictionary entry. */
export function listAffixedWords(key: string): { text: string; entry: SpellingEntry }[] {
  const endingCount = Math.min(MAX_ENDING_LENGTH, key.length - MIN_STEM_LENGTH) + 1;
  const stems = Array.from({ length: endingCount }, (_value, length) => key.slice(0, key.length - length));
  return stems.flatMap((stem) => {
    const ending = key.slice(stem.length);
    const rules = RULES_BY_ENDING.get(ending) ?? [];
    return (LEMMA_ENDINGS_BY_ENDING.get(ending) ?? [])
      .flatMap((lemmaEnding) => listSpellingEntries(stem + lemmaEnding))
      .flatMap((entry) =>
        rules.filter((rule) => canApplyRule(rule, entry)).map((rule) => ({ text: applyRule(rule, entry), entry })),
      )
      .filter(({ text }) => normalizeWord(text) === key);
  });
}

/** Returns every word of the spelling dictionary, generated or listed, whose normalized spelling is `key`. */
export function listSpellings(key: string): string[] {
  return [...listSpellingEntries(key).map(({ lemma }) => lemma), ...listAffixedWords(key).map(({ text }) => text)];
}
