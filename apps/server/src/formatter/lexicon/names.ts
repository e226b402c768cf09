import { normalizeWord } from '../dictionary/normalize-word';
import { splitWords } from './split-text';

/** Nouns that a surname follows. */
export const TITLES = ['pán', 'pani', 'inžinier', 'inžinierka', 'doktor', 'doktorka', 'firma'];

/** Names that are capitalised when the recogniser writes them in lower case. */
const PROPER_NAMES = `
  Jano Jožo Fero Mišo Peťo Paľo Ďuro Maťo Laco Miro Rišo Robo Stano Tóno Vlado Števo Pišta Kubo Rasťo Braňo Dano Edo
  Igor Ivan Milan Marek Martin Peter Pavol Jozef Ján Juraj Michal Tomáš Lukáš Štefan Roman Dušan Marián Ondrej Andrej
  Patrik Jakub Matúš Tibor Karol Jana Joža Fera Miša Peťa Paľa Ďura Maťa Laca Mira Janovi Jožovi Ferovi Mišovi Peťovi
  Paľovi Ďurovi Janom Jožom Ferom Mišom Peťom Ďuri Jojo Julo Feri Laci Lacko Janko Jožko Ferko Miško Peťko Ondro
  Ivo Ľubo Ľuboš Maroš Miloš Slavo Vilo Vinco Zdeno Gabo Imro Emil Erik Filip Adam Dávid Denis Daniel Kamil Marcel
  Matej Norbert Richard Róbert Rudo Stanislav Viktor Vladimír Vojto Zoli Anton František Ladislav Miroslav Jaro Tomi
  Vasiľ
`;

export const NAMES_BY_KEY = new Map(splitWords(PROPER_NAMES).map((name) => [normalizeWord(name), name]));

/** Abbreviations that are written in upper case. */
const ACRONYMS = `
  CW UW CD UD UA HT PPR PVC PE HDPE DN NP PP RAL LED BOZP WC IPE HEB HEA UPN SDK KVH BSH TZB ZTI VZT NN TÚV AC PUR PIR
  EPDM OBI DEK PN ZSE SPP VSD SSD TDI ČOV
`;

export const ACRONYM_KEYS = new Set(splitWords(normalizeWord(ACRONYMS)));

/** The starts of the normalized nouns that a number can label: "byt 7", "os 3". */
export const NUMBERED_NOUN_STARTS = splitWords(`
  byt dom barak vchod objekt hal izb apartman sekci os pole poli radov sacht stlp patk
`);

/** The normalized words after which the first of two numbers is a label: "byt 4 200 m", unlike "hala 1 200 m²". */
export const LABELLED_WORD_KEYS = splitWords('byt bytu byte izba izby izbe izbu vchod vchodu vchode cislo c.');
