import { hasRoot, hasSuffix } from '../../morphology/affixes';
import { splitWords } from '../split-text';
import {
  hasAddressee,
  hasCounterpart,
  hasErrand,
  hasRoute,
  hasUpwardDirection,
  lacksCounterpart,
  lacksDirection,
  lacksPreposition,
} from './adverbial-cues';
import { ABSENT, COMPOUND, GENERAL_NOUN, WALL } from './argument-cues';
import type { ArgumentCue, VerbSense } from './verb-sense';

const PRESENT: ArgumentCue = { excludedCategories: ['absent'] };
const IMPERSONAL: ArgumentCue = { categories: ['impersonal'] };
const REFLEXIVE_SUBJECT: ArgumentCue = { categories: ['reflexive'] };
const MACHINE: ArgumentCue = { categories: ['machine'] };
const PERSON: ArgumentCue = { categories: ['person'] };
const VISITOR: ArgumentCue = { categories: ['person', 'organization'] };
const AGENT: ArgumentCue = { categories: ['person', 'machine', 'organization'] };
const CREW_OR_MACHINE: ArgumentCue = { categories: ['absent', 'person', 'machine'] };
const MATERIAL: ArgumentCue = { categories: ['compound', 'product', 'quantity'] };
const INANIMATE: ArgumentCue = { categories: ['general', 'part', 'product', 'parameter', 'impersonal'] };
const DEVICE: ArgumentCue = { categories: ['machine', 'product', 'general'] };
/** Excludes a named subject, which can cause an accident: "bager zhodil plot". */
const CREW: ArgumentCue = { categories: ['absent', 'reflexive'] };

const PUMP: ArgumentCue = { roots: ['čerpadlo'] };
const LIFTING_GEAR: ArgumentCue = { roots: ['žeriav', 'vrátok', 'výťah', 'kladka'] };
const MACHINE_EXCEPT_VEHICLE: ArgumentCue = {
  categories: ['machine'],
  isMatch: ({ term }) => !term.includes('vozidlo'),
};
/** A machine that cannot leave by itself. */
const STATIONARY_MACHINE: ArgumentCue = {
  roots: splitWords('píla brúska vŕtačka miešačka kladivo miešadlo centrála kompresor zváračka vibr kalové'),
};
const MACHINE_PART: ArgumentCue = {
  categories: ['general'],
  prefixes: splitWords('motor ložisko hydraulika prevodovka'),
};
const INANIMATE_EXCEPT_EYE: ArgumentCue = { categories: ['product', 'general'], isMatch: ({ term }) => term !== 'oko' };
const TEMPORARY_WORKS: ArgumentCue = { roots: ['lešenie', 'debnenie', 'stojka', 'oplotenie'] };
const UTILITY: ArgumentCue = { roots: ['plyn', 'kábel', 'potrubie', 'vodovod', 'kanalizácia', 'vedenie'] };
const NUISANCE: ArgumentCue = { categories: ['general'], prefixes: ['hluk', 'prach', 'neporiadok', 'problém'] };
const DAMAGE: ArgumentCue = { categories: ['general'], prefixes: ['škoda'] };
const WORK_AREA: ArgumentCue = {
  roots: splitWords('izba kuchyňa kúpeľňa chodba spálňa miestnosť byt poschodie strana polovica'),
};
const STRUCTURE: ArgumentCue = {
  roots: splitWords(`
    podhľad priečka debnenie rošt konštrukcia poter omietka izolácia oplechovanie veniec predstena záklop lôžko krov
  `),
};
const OPENING: ArgumentCue = {
  categories: ['general'],
  prefixes: splitWords('diera otvor prestup prieraz drážka výrez sonda kapsa dilatácia'),
};
const SLOPE: ArgumentCue = { categories: ['parameter'], prefixes: ['spád'] };

const PROCEDURE_ROOTS = splitWords(`
  skúška revízia kontrola oprava obhliadka meranie výmena údržba práce inventúra príprava otočka
`);
const PROCEDURE: ArgumentCue = {
  isMatch: ({ term }) => hasRoot(term, PROCEDURE_ROOTS) || hasSuffix(term, ['montáž', 'betonáž']),
};

export const GENERAL_SENSES: VerbSense[] = [
  ['liať', { subject: IMPERSONAL, object: ABSENT }, 'pršať'],
  ['ťahať', { instrument: PUMP }, 'odčerpávať'],
  ['ťahať', { subject: PUMP }, 'odčerpávať'],
  ['ťahať', { instrument: LIFTING_GEAR }, 'dvíhať'],
  ['vyhodiť hodiť', { subject: MACHINE, adverbials: hasUpwardDirection }, 'vyzdvihnúť'],
  ['zvýšiť', { subject: MATERIAL }, 'zostať'],
  ['pustiť', { object: MACHINE }, 'spustiť'],
  ['púšťať', { object: MACHINE }, 'spúšťať'],
  ['zhodiť odstrániť', { subject: CREW, object: TEMPORARY_WORKS }, 'demontovať'],
  ['zhodiť', { subject: CREW, object: GENERAL_NOUN }, 'odstrániť'],

  ['robiť', { object: NUISANCE }, 'spôsobovať'],
  ['robiť', { object: { categories: ['pronoun'] } }, 'robiť'],
  ['robiť', { object: { roots: ['poriadok', 'chyba'] } }, 'robiť'],
  ['robiť', { object: PROCEDURE }, 'vykonávať'],
  ['robiť', { object: STRUCTURE }, 'zhotovovať'],
  ['robiť', { object: OPENING }, 'vytvárať'],
  ['robiť', { object: SLOPE }, 'vytvárať'],
  ['robiť', { object: PRESENT }, 'realizovať'],
  ['robiť', {}, 'pracovať'],

  ['spraviť urobiť', { object: NUISANCE }, 'spôsobiť'],
  ['spraviť urobiť', { object: DAMAGE }, 'spôsobiť'],
  ['spraviť urobiť', { object: { roots: ['poriadok', 'chyba', 'zápis', 'fotografia'] } }, 'urobiť'],
  ['spraviť urobiť', { object: PROCEDURE }, 'vykonať'],
  ['spraviť urobiť', { object: STRUCTURE }, 'zhotoviť'],
  ['spraviť urobiť', { object: OPENING }, 'vytvoriť'],
  ['spraviť urobiť', { object: SLOPE }, 'vytvoriť'],
  ['spraviť urobiť', { object: WORK_AREA }, 'dokončiť'],
  ['spraviť urobiť', { object: PRESENT }, 'zrealizovať'],

  ['dôjsť nabehnúť', { subject: AGENT }, 'prísť'],
  ['ísť', { subject: ABSENT, object: ABSENT, instrument: MACHINE_EXCEPT_VEHICLE }, 'pokračovať'],
  ['ísť', { subject: UTILITY, adverbials: hasRoute }, 'viesť'],
  ['zbaliť zabaliť', { object: ABSENT }, 'skončiť'],
  ['povedať', { subject: ABSENT, adverbials: hasAddressee }, 'oznámiť'],
  ['zvaliť', { subject: CREW_OR_MACHINE, object: WALL }, 'zbúrať'],
  ['sedieť', { subject: INANIMATE, adverbials: hasCounterpart }, 'súhlasiť'],
  ['sedieť', { subject: INANIMATE, adverbials: lacksPreposition }, 'vyhovovať'],
  ['ukázať objaviť', { subject: REFLEXIVE_SUBJECT, object: VISITOR }, 'dostaviť'],
  ['zrúbať', { subject: REFLEXIVE_SUBJECT }, 'zrútiť'],
  ['napáliť dať', { object: { roots: ['pokuta'] } }, 'udeliť'],
  ['vyplácať', { object: MATERIAL }, 'spotrebovať'],
  ['točiť', { object: MACHINE }, 'striedať'],
  ['odísť', { subject: MACHINE_PART }, 'zlyhať'],
  ['odísť', { subject: STATIONARY_MACHINE, adverbials: lacksDirection }, 'zlyhať'],
  ['kľaknúť skolabovať', { subject: DEVICE }, 'zlyhať'],
  ['štrajkovať blbnúť', { subject: DEVICE }, 'zlyhávať'],
  ['slziť', { subject: INANIMATE_EXCEPT_EYE }, 'presakovať'],
  ['nakopnúť', { object: MACHINE }, 'naštartovať'],
  ['ujsť utiecť', { subject: COMPOUND }, 'vytiecť'],
  ['chytiť', { subject: COMPOUND, object: ABSENT }, 'zatuhnúť'],
  ['prebrať', { subject: PERSON, object: PRESENT, adverbials: lacksCounterpart }, 'prevziať'],
  ['skočiť zbehnúť odbehnúť zabehnúť', { adverbials: hasErrand }, 'ísť'],
];
