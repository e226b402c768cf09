import { hasSuffix } from '../../morphology/affixes';
import type { WordContext } from '../word-context';
import {
  isAsphaltPlant,
  isBathroomUnit,
  isBuildingBlock,
  isElectricity,
  isFrog,
  isMixture,
  isPearTree,
  isPetrolStation,
  isSawmill,
  isScrapIron,
  isStorageBox,
  isWaste,
} from './everyday-cues';
import { isDemolitionHammer, isHoist, isLoaderCrane, isPlateCompactor, isSludgePump, isVan } from './machine-cues';
import {
  isAsphaltSheet,
  isBeddingMortar,
  isBoard,
  isCirculationPump,
  isCoat,
  isFlexibleAdhesive,
  isGrout,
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

const BOX_SENSES: HomonymSense[] = [
  { term: 'elektroinštalačná krabica', hasCue: isMountedBox },
  { term: 'balenie', hasCue: isPackage },
  { term: 'elektroinštalačná krabica', hasCue: isWiredBox },
  { term: 'krabica', hasCue: isStorageBox },
  { term: 'balenie' },
];

const SENSES_BY_WORD: Record<string, HomonymSense[]> = {
  blok: [{ term: 'blok', hasCue: isBuildingBlock }, { term: 'tvárnica' }],
  bordel: [{ term: 'odpad', hasCue: isWaste }, { term: 'neporiadok' }],
  búračka: [{ term: 'búracie kladivo', hasCue: ({ key }) => key.endsWith('ou') }, { term: 'búracie práce' }],
  čerpadlo: [{ term: 'obehové čerpadlo', hasCue: isCirculationPump }, { term: 'čerpadlo' }],
  dodávka: [{ term: 'dodávkové vozidlo', hasCue: isVan }, { term: 'dodávka' }],
  doska: [
    { term: 'vibračná doska', hasCue: isPlateCompactor },
    { term: 'doska', hasCue: isBoard },
    { term: 'betónová doska' },
  ],
  elektrika: [{ term: 'elektrina', hasCue: isElectricity }, { term: 'elektroinštalácia' }],
  flexa: [{ term: 'flexibilné lepidlo', hasCue: isFlexibleAdhesive }, { term: 'uhlová brúska' }],
  fuga: [{ term: 'škárovacia hmota', hasCue: isGrout }, { term: 'škára' }],
  hruška: [{ term: 'hruška', hasCue: isPearTree }, { term: 'autodomiešavač' }],
  ihla: [{ term: 'ponorný vibrátor', nearbyRoots: ['beton', 'hutn', 'vibr', 'mix', 'lial'] }, { term: 'ihla' }],
  jadro: [{ term: 'bytové jadro', hasCue: isBathroomUnit }, { term: 'jadrová omietka' }],
  jadrovka: [
    { term: 'jadrová vŕtačka', nearbyRoots: ['vrt', 'prestup', 'otvor', 'dier'] },
    { term: 'jadrová omietka' },
  ],
  kladivo: [{ term: 'búracie kladivo', hasCue: isDemolitionHammer }, { term: 'kladivo' }],
  kocka: [{ term: 'skúšobná kocka', hasCue: isTestCube }, { term: 'dlažobná kocka' }],
  krabica: BOX_SENSES,
  krabička: BOX_SENSES,
  lata: [{ term: 'sťahovacia lata', hasCue: ({ key }) => key === 'latou' }, { term: 'strešná lata' }],
  mix: [{ term: 'kombinácia', hasCue: isMixture }, { term: 'autodomiešavač' }],
  obaľovačka: [{ term: 'obaľovňa', hasCue: isAsphaltPlant }, { term: 'asfaltová zmes' }],
  pás: [{ term: 'asfaltový pás', hasCue: isAsphaltSheet }, { term: 'pás' }],
  pásovka: [{ term: 'pásová brúska', nearbyRoots: ['brus'] }, { term: 'pásová píla' }],
  píla: [{ term: 'píla', hasCue: isSawmill }, { term: 'elektrická píla' }],
  pumpa: [
    { term: 'čerpacia stanica', hasCue: isPetrolStation },
    { term: 'kalové čerpadlo', hasCue: isSludgePump },
    { term: 'čerpadlo na betón', nearbyRoots: ['beton', 'mix', 'hrusk', 'domiesav', 'kubik', 'liali'] },
    { term: 'čerpadlo' },
  ],
  ruka: [{ term: 'hydraulická ruka', hasCue: isLoaderCrane }, { term: 'vrstva', hasCue: isCoat }, { term: 'ruka' }],
  sieťka: [
    { term: 'sieť proti hmyzu', nearbyRoots: ['hmyz', 'okn', 'okien', 'komar'] },
    { term: 'sklotextilná mriežka' },
  ],
  šalovačka: [
    { term: 'debniaca tvárnica', hasCue: ({ key }) => hasSuffix(key, ['ky', 'iek', 'kami']) },
    { term: 'debnenie' },
  ],
  teleskop: [
    { term: 'teleskopická kotva', nearbyRoots: ['kotv', 'foli', 'fatrafol'] },
    { term: 'teleskopický manipulátor' },
  ],
  vložka: [{ term: 'komínová vložka', nearbyRoots: ['komin'] }, { term: 'stropná vložka' }],
  voda: [{ term: 'rozvod vody', hasCue: isWaterPiping }, { term: 'voda' }],
  výťah: [{ term: 'stavebný výťah', hasCue: isHoist }, { term: 'výťah' }],
  zakladačka: [{ term: 'zakladacia malta', hasCue: isBeddingMortar }, { term: 'zakladacia lišta' }],
  žaba: [{ term: 'žaba', hasCue: isFrog }, { term: 'vibračné ubíjadlo' }],
  žehlička: [
    { term: 'polyfúzna zváračka', nearbyRoots: ['zvar', 'rur', 'trubk', 'ppr', 'potrub', 'rozvod'] },
    { term: 'vibračná doska' },
  ],
  železo: [{ term: 'železo', hasCue: isScrapIron }, { term: 'betonárska výstuž' }],
};

/** The senses of the words that have several lexicon entries. The first sense that matches the context applies. */
export const HOMONYMS = new Map(Object.entries(SENSES_BY_WORD));
