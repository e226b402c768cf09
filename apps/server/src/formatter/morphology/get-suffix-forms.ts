import type { DeclensionClass } from '../lexicon/declension-classes';
import { hasSuffix } from './affixes';
import type { Slot } from './grammar';
import { appendEnding } from './syllables';

type SuffixForms = Partial<Record<Slot, string>>;

/** "geológ-ovia", "majitel-ia", "pracovníc-i". */
function getPersonPlural(stem: string): string {
  if (stem.endsWith('g')) return `${stem}ovia`;
  return stem.endsWith('teľ') ? appendEnding(stem, 'ia') : appendEnding(stem.replace(/k$/, 'c'), 'i');
}

/** "obrubník-a", "v roh-u", "v tunel-i". */
function getHardMasculineForms(stem: string): SuffixForms {
  const forms: SuffixForms = {};
  if (hasSuffix(stem, ['ík', 'ák', 'čk', 'ček', 'nik', 'ľik', 'iak', 'or', 'er'])) forms['gen.sg'] = `${stem}a`;
  if (hasSuffix(stem, ['k', 'g', 'h'])) forms['loc.sg'] = `${stem}u`;
  if (hasSuffix(stem, ['el', 'er', 'ér'])) forms['loc.sg'] = `${stem}i`;
  return forms;
}

/** "na pódi-u", "na schodisk-u". */
function getHardNeuterForms(stem: string): SuffixForms {
  if (hasSuffix(stem, ['i', 'e'])) return { 'loc.sg': `${stem}u`, 'gen.pl': `${stem}í` };
  return hasSuffix(stem, ['k', 'g', 'h']) ? { 'loc.sg': `${stem}u` } : {};
}

/** "fóli-í", "kúpeľn-í". */
function getSoftFeminineForms(stem: string): SuffixForms {
  if (stem.endsWith('i')) return { 'gen.pl': `${stem}í`, 'dat.pl': `${stem}ám`, 'loc.pl': `${stem}ách` };
  return /[ňšžľj]$/.test(stem) ? { 'gen.pl': appendEnding(stem, 'í') } : {};
}

/** Returns the forms in which the suffix of `stem` departs from `declensionClass`. */
export function getSuffixForms(declensionClass: DeclensionClass, stem: string): SuffixForms {
  switch (declensionClass) {
    case 'chlap':
      return { 'nom.pl': getPersonPlural(stem) };
    case 'hrdina':
      return stem.endsWith('c') ? { 'nom.pl': `${stem}ovia` } : {};
    case 'dub':
      return getHardMasculineForms(stem);
    case 'mesto':
      return getHardNeuterForms(stem);
    case 'ulica':
      return getSoftFeminineForms(stem);
    default:
      return {};
  }
}
