import { hasSuffix } from '../../morphology/affixes';
import type { WordContext } from '../word-context';
import {
  isAsphaltPlant,
  isBathroomUnit,
  isBlanket,
  isBuildingBlock,
  isElectricity,
  isFrog,
  isHeadOffice,
  isMixture,
  isMother,
  isPearTree,
  isPetrolStation,
  isSawmill,
  isScrapIron,
  isStorageBox,
  isStructuralCore,
  isWaste,
} from './everyday-cues';
import { isDemolitionHammer, isHoist, isLoaderCrane, isPlateCompactor, isSludgePump, isVan } from './machine-cues';
import {
  isAsphaltSheet,
  isBeddingMortar,
  isBoard,
  isCirculationPump,
  isCoat,
  isGrout,
  isMeasuredInBags,
  isMountedBox,
  isPackage,
  isTestCube,
  isWaterPiping,
  isWiredBox,
} from './material-cues';

/** One lexicon entry of a homonym. A sense with neither `nearbyRoots` nor `hasCue` is the default. */
export interface HomonymSense {
  /** The standard term of the entry. */
  term: string;
  /** Normalized roots, any of which selects the sense when it occurs near the word. */
  nearbyRoots?: string[];
  hasCue?: (context: WordContext) => boolean;
}

const DEWATERING_ROOTS = ['cerpal', 'cerpat', 'studn', 'zatop'];
const INJURY_ROOTS = ['ranil', 'zranen', 'uraz', 'zlomil', 'porezal', 'popalil', 'pricvik', 'obviaz', 'v sadre'];

const SUBMERSIBLE_SENSES: HomonymSense[] = [
  { term: 'čerpadlo', nearbyRoots: DEWATERING_ROOTS },
  { term: 'ponorný vibrátor' },
];

const BOX_SENSES: HomonymSense[] = [
  { term: 'elektroinštalačná krabica', hasCue: isMountedBox },
  { term: 'balenie', hasCue: isPackage },
  { term: 'elektroinštalačná krabica', hasCue: isWiredBox },
  { term: 'krabica', hasCue: isStorageBox },
  { term: 'balenie' },
];

const SENSES_BY_WORD: Record<string, HomonymSense[]> = {
  armatúra: [
    { term: 'armatúra', nearbyRoots: ['vodovod', 'vodomer', 'kotol', 'kotl', 'potrub', 'ventil', 'kuren'] },
    { term: 'betonárska výstuž' },
  ],
  blok: [{ term: 'blok', hasCue: isBuildingBlock }, { term: 'tvárnica' }],
  bordel: [{ term: 'odpad', hasCue: isWaste }, { term: 'neporiadok' }],
  búračka: [{ term: 'búracie kladivo', hasCue: ({ key }) => key.endsWith('ou') }, { term: 'búracie práce' }],
  cent: [{ term: 'cent', nearbyRoots: ['eur', 'platil', 'drah', 'lacn'] }, { term: 'centimeter' }],
  centrála: [{ term: 'centrála', hasCue: isHeadOffice }, { term: 'elektrocentrála' }],
  čerpadlo: [
    { term: 'čerpadlo', nearbyRoots: DEWATERING_ROOTS },
    { term: 'obehové čerpadlo', hasCue: isCirculationPump },
    { term: 'čerpadlo' },
  ],
  deka: [{ term: 'deka', hasCue: isBlanket }, { term: 'betónová doska' }],
  dodávka: [{ term: 'dodávkové vozidlo', hasCue: isVan }, { term: 'dodávka' }],
  doska: [
    { term: 'vibračná doska', hasCue: isPlateCompactor },
    { term: 'doska', hasCue: isBoard },
    { term: 'betónová doska' },
  ],
  elektrika: [{ term: 'elektrina', hasCue: isElectricity }, { term: 'elektroinštalácia' }],
  flexa: [{ term: 'flexibilné lepidlo', hasCue: isMeasuredInBags }, { term: 'uhlová brúska' }],
  fuga: [{ term: 'škárovacia hmota', hasCue: isGrout }, { term: 'škára' }],
  hruška: [{ term: 'hruška', hasCue: isPearTree }, { term: 'autodomiešavač' }],
  ihla: [{ term: 'ponorný vibrátor', nearbyRoots: ['beton', 'hutn', 'vibr', 'mix', 'lial'] }, { term: 'ihla' }],
  jadro: [
    { term: 'bytové jadro', hasCue: isBathroomUnit },
    { term: 'jadro', hasCue: isStructuralCore },
    { term: 'jadrová omietka' },
  ],
  jadrovka: [
    { term: 'jadrová omietka', hasCue: isMeasuredInBags },
    { term: 'jadrová vŕtačka', nearbyRoots: ['vrt', 'prestup', 'otvor', 'dier'] },
    { term: 'jadrová omietka' },
  ],
  kladivo: [{ term: 'búracie kladivo', hasCue: isDemolitionHammer }, { term: 'kladivo' }],
  kocka: [{ term: 'skúšobná kocka', hasCue: isTestCube }, { term: 'dlažobná kocka' }],
  krabica: BOX_SENSES,
  krabička: BOX_SENSES,
  lata: [{ term: 'sťahovacia lata', hasCue: ({ key }) => key === 'latou' }, { term: 'strešná lata' }],
  matka: [{ term: 'matka', hasCue: isMother }, { term: 'matica' }],
  mix: [{ term: 'kombinácia', hasCue: isMixture }, { term: 'autodomiešavač' }],
  obaľovačka: [{ term: 'obaľovňa', hasCue: isAsphaltPlant }, { term: 'asfaltová zmes' }],
  pás: [{ term: 'asfaltový pás', hasCue: isAsphaltSheet }, { term: 'pás' }],
  pásovina: [
    { term: 'uzemňovací pás', nearbyRoots: ['zemn', 'zvod', 'zaklad', 'vykop', 'fezn'] },
    { term: 'oceľová pásovina' },
  ],
  pásovka: [{ term: 'pásová brúska', nearbyRoots: ['brus'] }, { term: 'pásová píla' }],
  píla: [{ term: 'píla', hasCue: isSawmill }, { term: 'elektrická píla' }],
  ponorák: SUBMERSIBLE_SENSES,
  ponorka: SUBMERSIBLE_SENSES,
  pumpa: [
    { term: 'čerpacia stanica', hasCue: isPetrolStation },
    { term: 'kalové čerpadlo', hasCue: isSludgePump },
    { term: 'čerpadlo na betón', nearbyRoots: ['beton', 'mix', 'hrusk', 'domiesav', 'kubik', 'liali'] },
    { term: 'čerpadlo' },
  ],
  ruka: [
    { term: 'ruka', nearbyRoots: INJURY_ROOTS },
    { term: 'hydraulická ruka', hasCue: isLoaderCrane },
    { term: 'vrstva', hasCue: isCoat },
    { term: 'ruka' },
  ],
  sekačka: [{ term: 'kosačka', nearbyRoots: ['trav', 'kosil'] }, { term: 'búracie kladivo' }],
  sieťka: [
    { term: 'sieť proti hmyzu', nearbyRoots: ['hmyz', 'komar'] },
    { term: 'sklotextilná mriežka', nearbyRoots: ['lepi', 'stierk', 'fasad', 'polystyr', 'spalet'] },
    { term: 'sieť proti hmyzu', nearbyRoots: ['okn', 'okien'] },
    { term: 'sklotextilná mriežka' },
  ],
  šalovačka: [
    { term: 'debniaca tvárnica', hasCue: ({ key }) => hasSuffix(key, ['ky', 'iek', 'kami']) },
    { term: 'debnenie' },
  ],
  taška: [{ term: 'taška', nearbyRoots: ['narad', 'vercaj', 'dokladm'] }, { term: 'škridla' }],
  teleskop: [
    { term: 'teleskopická kotva', nearbyRoots: ['kotv', 'foli', 'fatrafol'] },
    { term: 'teleskopický manipulátor' },
  ],
  vložka: [
    { term: 'komínová vložka', nearbyRoots: ['komin'] },
    { term: 'vložka zámku', nearbyRoots: ['dver', 'zamk', 'zamok', 'kluc'] },
    { term: 'stropná vložka' },
  ],
  voda: [{ term: 'rozvod vody', hasCue: isWaterPiping }, { term: 'voda' }],
  vrtuľník: [
    { term: 'hladička betónu', nearbyRoots: ['hlad', 'lest', 'beton', 'poter', 'podlah', 'vsyp'] },
    { term: 'vrtuľník' },
  ],
  výťah: [{ term: 'stavebný výťah', hasCue: isHoist }, { term: 'výťah' }],
  zakladačka: [{ term: 'zakladacia malta', hasCue: isBeddingMortar }, { term: 'zakladacia lišta' }],
  základovka: [
    { term: 'základ', nearbyRoots: ['betonov', 'lial', 'liat', 'debn', 'salov'] },
    { term: 'základný náter' },
  ],
  žaba: [{ term: 'žaba', hasCue: isFrog }, { term: 'vibračné ubíjadlo' }],
  žehlička: [
    { term: 'polyfúzna zváračka', nearbyRoots: ['zvar', 'rur', 'trubk', 'ppr', 'potrub', 'rozvod'] },
    { term: 'vibračná doska' },
  ],
  železo: [{ term: 'železo', hasCue: isScrapIron }, { term: 'betonárska výstuž' }],
};

/** The senses of the words that have several lexicon entries. The first sense that matches the context applies. */
export const HOMONYMS = new Map(Object.entries(SENSES_BY_WORD));
