import { splitWords } from '../dictionary/parse-entries';

/**
 * Patterns for the arguments of a clause, all of which must match. An argument is written as `category:term`, and an
 * absent one is empty. The adverbials are adverbs and `preposition+case category:term`, each followed by a semicolon.
 */
export type SenseCue = Partial<Record<'subject' | 'object' | 'instrument' | 'adverbials', RegExp>>;

type VerbSense = [spokenVerbs: string, cue: SenseCue, standardVerb: string];

const ABSENT = /^$/;
const PRESENT = /./;
const DIRECTION = /\bdo\+gen (?!time)|\+acc (?!time)|\b(?:tam|dovnutra|navrch|don|nan);/;
const ENCLOSURE = /\b(?:medzi|pod|nad|dovnutra|nabok|bokom|von|spat|naspat)[+;]/;

const COATING =
  /^compound:.*(?:omietk|malta|stierk|lepidlo|náter|nástrek|postrek|hmota|farba|tmel|izolácia|silikón|lak|mostík|lazúra)|^part:vrstva/;
const POURED = /^compound:.*(?:betón|asfaltová zmes|poter)(?!ov)/;
const LOOSE = /^compound:.*(?:piesok|štrk|zemina|ornica|kamenivo|drvina|makadam|recyklát|keramzit|kôra|substrát)/;
const SHEET = /^product:.*(?:fólia|textília|dlažba|rohož|asfaltový pás|krytina|škridla|podlaha|koberec|parketa|šindeľ)/;
const EMBEDDED = /^product:.*(?:kábel|vodič|rúr|potrubie|chránička|hadica|výstuž|kari|vlna|izolácia|polystyrén)/;
const FASTENER = /^product:.*(?:skrutka|klinec|hmoždinka|páska|drôt|tehla|tvárnica|rezivo|krížik|spona|svorka)/;
const MASONRY = /^general:.*(?:múr|stena|štít|priečka|komín|atika|pilier)|^part:rad/;
const TEMPORARY_WORKS = /lešenie|debnenie|stojka|oplotenie/;
const PROCEDURE =
  /skúška|revízia|kontrola|oprava|obhliadka|meranie|montáž|betonáž|výmena|údržba|práce|inventúra|príprava|otočka/;
const STRUCTURE =
  /podhľad|priečka|debnenie|rošt|konštrukcia|poter|omietka|izolácia|oplechovanie|veniec|predstena|záklop|lôžko|krov/;
const OPENING = /^general:(?:diera|otvor|prestup|prieraz|drážka|výrez|sonda|kapsa|dilatácia)|^parameter:spád/;

const PLACING_SENSES: VerbSense[] = [
  [
    'dať hodiť',
    { object: /^(?:compound|quantity)/, adverbials: /do\+gen \w+:(?:miešačka|betón|malta|poter|zmes)/ },
    'pridať',
  ],
  ['dať hodiť nahádzať naliať vyliať pustiť', { object: /^compound:.*betón(?!ov)/ }, 'uložiť'],
  ['dať hodiť natiahnuť', { object: POURED }, 'uložiť'],
  ['liať hádzať', { object: /^compound:.*betón(?!ov)/ }, 'ukladať'],
  ['dávať ťahať', { object: POURED }, 'ukladať'],
  ['dať hodiť natiahnuť nahodiť nahádzať', { object: COATING }, 'naniesť'],
  ['dávať ťahať naťahovať hádzať nahadzovať', { object: COATING }, 'nanášať'],
  ['dať hodiť nahádzať', { object: LOOSE, adverbials: DIRECTION }, 'nasypať'],
  ['nahádzať', { object: /^compound/ }, 'nasypať'],
  ['nahádzať nahodiť natiahnuť', { object: /^quantity/, adverbials: /\bna\+acc general/ }, 'naniesť'],
  ['dotiahnuť', { object: COATING }, 'naniesť'],
  ['dať hodiť natiahnuť', { object: SHEET }, 'položiť'],
  ['dávať', { object: SHEET }, 'klásť'],
  ['dať hodiť nahádzať natiahnuť naťahať', { object: EMBEDDED }, 'uložiť'],
  ['dávať', { object: EMBEDDED }, 'ukladať'],
  ['dať hodiť', { object: /^product/, adverbials: ENCLOSURE }, 'uložiť'],
  ['dať hodiť', { object: FASTENER }, 'použiť'],
  ['dať hodiť nahodiť', { object: /^product/ }, 'osadiť'],
  ['dať hodiť', { object: /^(?:compound|quantity)/ }, 'použiť'],
  ['dať', { object: /^(?:general|part|unknown)/, adverbials: DIRECTION }, 'umiestniť'],
  ['dávať', { object: /^(?:compound|quantity)/ }, 'používať'],
  ['dávať sadiť nahadzovať', { object: /^product:(?!tuja|sadenica|trvalka|drevina)/ }, 'osádzať'],
  ['ťahať naťahovať', { object: /^product/, instrument: /^(?!machine)/ }, 'ukladať'],
  ['zavesiť povešať navešať', { object: /^product/ }, 'namontovať'],
  ['vešať', { object: /^product/ }, 'montovať'],
  ['nabiť natĺcť', { object: /^product:.*hmoždinka/ }, 'osadiť'],
  ['nabiť natĺcť', { object: /^product/ }, 'pribiť'],
  ['pripnúť', { object: /^product/ }, 'osadiť'],
  ['zarobiť rozrobiť', { object: /^(?:compound|quantity)/ }, 'namiešať'],
  ['zarábať rozrábať', { object: /^(?:compound|quantity)/ }, 'miešať'],
];

const SURFACE_SENSES: VerbSense[] = [
  ['vytiahnuť', { object: MASONRY }, 'vymurovať'],
  ['ťahať', { object: MASONRY, instrument: ABSENT }, 'murovať'],
  ['natiahnuť zatiahnuť nahodiť ohádzať', { instrument: /omietka/ }, 'omietnuť'],
  ['natiahnuť zatiahnuť pretiahnuť', { instrument: /lepidlo|stierka/ }, 'prestierkovať'],
  ['zatiahnuť pretiahnuť', { instrument: /tmel|silikón|sadra/ }, 'vyplniť'],
  ['pretiahnuť', { instrument: /fólia|parozábrana|mriežka|textília/ }, 'prekryť'],
  ['prejsť prebehnúť preletieť ubiť utiahnuť', { instrument: /^machine:.*(?:vibr|valec)/ }, 'zhutniť'],
  ['prejsť prebehnúť preletieť', { instrument: /brús/ }, 'prebrúsiť'],
  ['prejsť prebehnúť preletieť', { instrument: /hladi/ }, 'vyhladiť'],
  ['prejsť prebehnúť preletieť', { instrument: /náter|farba|lak|lazúra|valček/ }, 'pretrieť'],
  ['prejsť prebehnúť preletieť', { instrument: /vysávač|čistič|metla|špongia/ }, 'vyčistiť'],
];

const GENERAL_SENSES: VerbSense[] = [
  ['liať', { subject: /^impersonal/, object: ABSENT }, 'pršať'],
  ['ťahať', { instrument: /čerpadlo/ }, 'odčerpávať'],
  ['ťahať', { subject: /čerpadlo/ }, 'odčerpávať'],
  ['ťahať', { instrument: /žeriav|vrátok|výťah|kladka/ }, 'dvíhať'],
  ['vyhodiť hodiť', { subject: /^machine/, adverbials: /hore;|na\+acc/ }, 'vyzdvihnúť'],
  ['zvýšiť', { subject: /^(?:compound|product|quantity)/ }, 'zostať'],
  ['pustiť', { object: /^machine/ }, 'spustiť'],
  ['púšťať', { object: /^machine/ }, 'spúšťať'],
  ['zhodiť odstrániť', { subject: /^(?!general)/, object: TEMPORARY_WORKS }, 'demontovať'],
  ['zhodiť', { subject: /^(?!general)/, object: /^general/ }, 'odstrániť'],
  ['robiť', { object: /^general:(?:hluk|prach|neporiadok|problém)/ }, 'spôsobovať'],
  ['spraviť urobiť', { object: /^general:(?:hluk|prach|neporiadok|problém|škoda)/ }, 'spôsobiť'],
  ['robiť', { object: /^pronoun|poriadok|chyba/ }, 'robiť'],
  ['spraviť urobiť', { object: /poriadok|chyba|zápis|fotografia/ }, 'urobiť'],
  ['robiť', { object: PROCEDURE }, 'vykonávať'],
  ['spraviť urobiť', { object: PROCEDURE }, 'vykonať'],
  ['robiť', { object: STRUCTURE }, 'zhotovovať'],
  ['spraviť urobiť', { object: STRUCTURE }, 'zhotoviť'],
  ['robiť', { object: OPENING }, 'vytvárať'],
  ['spraviť urobiť', { object: OPENING }, 'vytvoriť'],
  ['robiť', { object: PRESENT }, 'realizovať'],
  [
    'spraviť urobiť',
    { object: /izba|kuchyňa|kúpeľňa|chodba|spálňa|miestnosť|byt|poschodie|strana|polovica/ },
    'dokončiť',
  ],
  ['spraviť urobiť', { object: PRESENT }, 'zrealizovať'],
  ['robiť', {}, 'pracovať'],
  ['dôjsť nabehnúť', { subject: /^(?:person|machine|organization)/ }, 'prísť'],
  ['ísť', { subject: ABSENT, object: ABSENT, instrument: /^machine:(?!.*vozidlo)/ }, 'pokračovať'],
  [
    'ísť',
    { subject: /plyn|kábel|potrubie|vodovod|kanalizácia|vedenie/, adverbials: /\+(?:loc|ins)|cez|popod|tade|tam;/ },
    'viesť',
  ],
  ['zbaliť zabaliť', { object: ABSENT }, 'skončiť'],
  ['povedať', { subject: ABSENT, adverbials: /\b(?:mu|im|jej);/ }, 'oznámiť'],
  ['zvaliť', { subject: /^(?:machine|person|$)/, object: MASONRY }, 'zbúrať'],
  ['točiť', { object: /^machine/ }, 'striedať'],
  [
    'odísť',
    { subject: /^general:(?:motor|ložisko|hydraulika|prevodovka)|píla|brúska|vŕtačka|miešačka|kladivo|miešadlo/ },
    'zlyhať',
  ],
  ['odísť', { subject: /^machine/, adverbials: /\b(?:nam|mi);/ }, 'zlyhať'],
  ['ujsť utiecť', { subject: /^compound/ }, 'vytiecť'],
  ['chytiť', { subject: /^compound/, object: ABSENT }, 'zatuhnúť'],
  ['prebrať', { subject: /^person/, object: PRESENT, adverbials: /^(?!.*\bso?\+)/ }, 'prevziať'],
  ['skočiť zbehnúť odbehnúť zabehnúť', { adverbials: /\bpo\+acc|organization|obchod/ }, 'ísť'],
];

/** Verbs whose standard equivalent depends on their arguments. The first match applies. */
export const VERB_SENSES = [...PLACING_SENSES, ...SURFACE_SENSES, ...GENERAL_SENSES].map(
  ([spokenVerbs, cue, standardVerb]) => ({ spokenVerbs: splitWords(spokenVerbs), cue, standardVerb }),
);
