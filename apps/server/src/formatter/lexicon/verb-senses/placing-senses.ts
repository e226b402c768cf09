import { hasPrefix, hasRoot } from '../../morphology/affixes';
import { splitWords } from '../split-text';
import { hasDirection, hasEnclosure, hasMountingPosition, hasTargetMixture, hasTargetSurface } from './adverbial-cues';
import { ABSENT, COMPOUND, GENERAL_NOUN } from './argument-cues';
import type { ArgumentCue, VerbSense } from './verb-sense';

const PRODUCT: ArgumentCue = { categories: ['product'] };
const QUANTITY: ArgumentCue = { categories: ['quantity'] };
const SUBSTANCE: ArgumentCue = { categories: ['compound', 'quantity'] };
/** The lookahead excludes an adjective: "betónový recyklát". */
const CONCRETE: ArgumentCue = { categories: ['compound'], isMatch: ({ term }) => /betón(?!ov)/.test(term) };
const POURED: ArgumentCue = {
  categories: ['compound'],
  isMatch: ({ term }) => /(?:betón|asfaltová zmes|poter)(?!ov)/.test(term),
};
const LOOSE: ArgumentCue = {
  categories: ['compound'],
  roots: splitWords('piesok štrk zemina ornica kamenivo drvina makadam recyklát keramzit kôra substrát'),
};
const SHEET: ArgumentCue = {
  categories: ['product'],
  roots: ['asfaltový pás', ...splitWords('fólia textília dlažba rohož krytina škridla podlaha koberec parketa šindeľ')],
};
const EMBEDDED: ArgumentCue = {
  categories: ['product'],
  roots: [
    'uzemňovací pás',
    ...splitWords('kábel vodič rúr potrubie chránička hadica výstuž kari vlna izolácia polystyrén'),
  ],
};
const FASTENER: ArgumentCue = {
  categories: ['product'],
  roots: splitWords('skrutka klinec hmoždinka páska drôt tehla tvárnica rezivo krížik spona svorka'),
};
const WALL_PLUG: ArgumentCue = { categories: ['product'], roots: ['hmoždinka'] };
const COURSE: ArgumentCue = { categories: ['part'], prefixes: ['rad'] };
const SERVICE_LINE: ArgumentCue = { categories: ['general'], prefixes: ['rozvod', 'prívod', 'kanalizácia'] };
const NON_MACHINE: ArgumentCue = { excludedCategories: ['machine'] };
const EQUIPMENT: ArgumentCue = {
  categories: ['general', 'part', 'unknown', 'machine'],
  isMatch: ({ term }) => !hasPrefix(term, ['sutina', 'odpad']),
};
const PRODUCT_EXCEPT_PLANT: ArgumentCue = {
  categories: ['product'],
  isMatch: ({ term }) => !hasPrefix(term, ['tuja', 'sadenica', 'trvalka', 'drevina']),
};
const PRODUCT_EXCEPT_TENSIONED: ArgumentCue = {
  categories: ['product'],
  isMatch: ({ term }) => !hasRoot(term, ['pletivo', 'lano', 'lanko']),
};

const COATING_ROOTS = splitWords(`
  omietk malta stierk lepidlo náter nástrek postrek hmota farba tmel izolácia silikón lak mostík lazúra
`);
/** A compound that is spread, or one coat of it: "vrstva". */
const COATING: ArgumentCue = {
  isMatch: ({ category, term }) =>
    (category === 'compound' && hasRoot(term, COATING_ROOTS)) || (category === 'part' && term.startsWith('vrstva')),
};

export const PLACING_SENSES: VerbSense[] = [
  ['dať hodiť', { object: SUBSTANCE, adverbials: hasTargetMixture }, 'pridať'],
  ['dať hodiť nahádzať naliať vyliať pustiť', { object: CONCRETE }, 'uložiť'],
  ['dať hodiť natiahnuť', { object: POURED }, 'uložiť'],
  ['liať hádzať', { object: CONCRETE }, 'ukladať'],
  ['dávať ťahať', { object: POURED }, 'ukladať'],
  ['dať hodiť natiahnuť nahodiť nahádzať', { object: COATING }, 'naniesť'],
  ['dávať ťahať naťahovať hádzať nahadzovať', { object: COATING }, 'nanášať'],
  ['dať hodiť nahádzať', { object: LOOSE, adverbials: hasDirection }, 'nasypať'],
  ['nahádzať', { object: COMPOUND }, 'nasypať'],
  ['nahádzať nahodiť natiahnuť', { object: QUANTITY, adverbials: hasTargetSurface }, 'naniesť'],
  ['dotiahnuť', { object: COATING }, 'naniesť'],
  ['dať hodiť natiahnuť', { object: SHEET }, 'položiť'],
  ['dávať', { object: SHEET }, 'klásť'],
  ['dať hodiť nahádzať natiahnuť naťahať', { object: EMBEDDED }, 'uložiť'],
  ['dávať', { object: EMBEDDED }, 'ukladať'],
  ['dať hodiť', { object: PRODUCT, adverbials: hasEnclosure }, 'uložiť'],
  ['dať hodiť', { object: FASTENER }, 'použiť'],
  ['dať hodiť nahodiť', { object: PRODUCT }, 'osadiť'],
  ['dať hodiť', { object: SUBSTANCE }, 'použiť'],
  ['dať hodiť', { object: EQUIPMENT, adverbials: hasDirection }, 'umiestniť'],
  ['dať', { object: COURSE }, 'uložiť'],
  ['ťahať', { object: SERVICE_LINE, instrument: ABSENT, subject: NON_MACHINE }, 'viesť'],
  ['dať', { object: GENERAL_NOUN, adverbials: hasMountingPosition }, 'osadiť'],
  ['dávať', { object: SUBSTANCE }, 'používať'],
  ['dávať sadiť nahadzovať', { object: PRODUCT_EXCEPT_PLANT }, 'osádzať'],
  ['ťahať naťahovať', { object: PRODUCT_EXCEPT_TENSIONED, instrument: NON_MACHINE }, 'ukladať'],
  ['zavesiť povešať navešať', { object: PRODUCT }, 'namontovať'],
  ['vešať', { object: PRODUCT }, 'montovať'],
  ['nabiť natĺcť', { object: WALL_PLUG }, 'osadiť'],
  ['nabiť natĺcť', { object: PRODUCT }, 'pribiť'],
  ['pripnúť', { object: PRODUCT }, 'osadiť'],
  ['zarobiť rozrobiť', { object: SUBSTANCE }, 'namiešať'],
  ['zarábať rozrábať', { object: SUBSTANCE }, 'miešať'],
];
