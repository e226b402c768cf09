/** Nouns that a surname follows. */
export const TITLES = ['pán', 'pani', 'inžinier', 'inžinierka', 'firma'];

/** Names that are capitalised when the recogniser writes them in lower case. */
export const PROPER_NAMES = `
  Jano Jožo Fero Mišo Peťo Paľo Ďuro Maťo Laco Miro Rišo Robo Stano Tóno Vlado Števo Pišta Kubo Rasťo Braňo Dano Edo
  Igor Ivan Milan Marek Martin Peter Pavol Jozef Ján Juraj Michal Tomáš Lukáš Štefan Roman Dušan Marián Ondrej Andrej
  Patrik Jakub Matúš Tibor Karol Jana Joža Fera Miša Peťa Paľa Ďura Maťa Laca Mira Janovi Jožovi Ferovi Mišovi Peťovi
  Paľovi Ďurovi Janom Jožom Ferom Mišom Peťom
`;

/** Abbreviations that are written in upper case. */
export const ACRONYMS = `
  CW UW CD UD UA HT PPR PVC PE HDPE DN NP PP RAL LED BOZP WC IPE HEB HEA UPN SDK KVH BSH TZB ZTI VZT NN TÚV AC PUR PIR
  EPDM
`;
