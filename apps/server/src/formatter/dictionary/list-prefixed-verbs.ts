import { VERB_PREFIXES } from '../lexicon/conjugation-classes';
import { splitWords } from '../lexicon/split-text';
import { hasPrefix } from '../morphology/affixes';
import { listReadings } from './dictionary';
import { normalizeWord } from './normalize-word';
import type { Reading, Verb, VerbClass } from './reading';
import { listSpellingEntries } from './spelling-dictionary';
import { isSlangVerb, isWorkClass } from './verb-predicates';
import { listVerbReadings } from './verb-readings';

/** Shorter roots, such as those of "dať" and "liať", occur by chance at the end of other words. */
const MIN_ROOT_INFINITIVE_LENGTH = 5;
/** The starts of standard verbs that already have a prefix: "na-niesť", "o-mietnuť", "z-hutniť". */
const PREFIXED_VERB_STARTS = splitWords('na vy od u po pre pri roz za do om ob op zh zn zb zr sko ská spo spá');
const OTHER_PREFIXABLE_CLASSES: VerbClass[] = ['consume', 'handle', 'remove', 'weather', 'plan', 'personal'];

/** "odskrutkovať" removes its object and "obetónovať" covers it, although their roots install it. */
function getPrefixedClass(prefix: string, rootClass: VerbClass): VerbClass {
  if (prefix === 'od' && rootClass !== 'personal') return 'remove';
  if (rootClass === 'handle' && ['za', 'pri', 'v'].includes(prefix)) return 'process';
  return rootClass === 'install' && ['o', 'ob', 'pod'].includes(prefix) ? 'treat' : rootClass;
}

/** The distributive "po-" can precede another prefix: "po-za-šalovať". */
function listRootReadings(prefix: string, root: string): readonly Reading[] {
  const readings = listReadings(root);
  return readings.length === 0 && prefix === 'po' && !root.startsWith('po') ? listPrefixedVerbs(root) : readings;
}

/** Returns the standard infinitive for the verb that `prefix` derives from `root`. */
function getPrefixedInfinitive(prefix: string, root: Verb): string {
  const { infinitive } = root.conjugation;
  if (!isSlangVerb(root)) return prefix + infinitive;
  // A prefix would give "dať" an unrelated meaning: "vy-capiť" is not "vydať".
  if (['dať', 'dávať'].includes(infinitive)) return prefix === 'od' ? 'odstrániť' : 'dať';

  // The standard verb can have a prefix of its own, which only the distributive "po-" precedes.
  const hasOwnPrefix = hasPrefix(infinitive, PREFIXED_VERB_STARTS);
  const isDistributive = prefix === 'po' && infinitive.startsWith('za');
  return hasOwnPrefix && !isDistributive ? infinitive : prefix + infinitive;
}

/** A standard verb can end by chance in slang that names no work: "zo-pakovať" does not derive from "pakovať". */
function canTakePrefix(prefix: string, root: Verb): boolean {
  const { spokenInfinitive, verbClass } = root;
  if (spokenInfinitive.length < MIN_ROOT_INFINITIVE_LENGTH) return false;
  if (isWorkClass(verbClass)) return true;

  const isCoincidence = isSlangVerb(root) && listSpellingEntries(normalizeWord(prefix + spokenInfinitive)).length > 0;
  return OTHER_PREFIXABLE_CLASSES.includes(verbClass) && !isCoincidence;
}

export function listPrefixedVerbs(key: string): Reading[] {
  const prefixes = VERB_PREFIXES.filter((prefix) => key.startsWith(prefix));
  return prefixes.flatMap((prefix) =>
    listRootReadings(prefix, key.slice(prefix.length)).flatMap(({ verb }) => {
      if (!verb || !canTakePrefix(prefix, verb)) return [];

      const readings = listVerbReadings(
        prefix + verb.spokenInfinitive,
        getPrefixedInfinitive(prefix, verb),
        getPrefixedClass(prefix, verb.verbClass),
      );
      return readings.filter((reading) => reading.verb?.form === verb.form);
    }),
  );
}
