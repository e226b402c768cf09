import type { Trade } from './trade';

export const DRYWALL: Trade = {
  nouns: {
    compound: `
      tmel; tmel [Uniflott] < uniflott, uniflot; sadra < gyps, gips; finálna stierka < finiš
      akrylový tmel < akryl, akrylát
    `,
    product: `
      sadrokartón = sadrokartónová doska, SDK doska < sadroš, sádroš, sádrokarton, esdékáčko
      sadrokartón [Rigips] < rigips; sadrokartón [Knauf] < knauf; sadrovláknitá doska < fermacell(collective); profil
      profil [CD] < cédéčko, CD-čko; profil [UD] < údéčko, UD-čko; profil [CW] < cévéčko, CW-čko
      profil [UW] < úvéčko, UW-čko; záves = priamy záves < nonius; krížová spojka; spojka
      výstužná páska < bandáž, bandážka; tesniaca páska; páska; parozábrana = parotesná fólia; stropná kazeta = kazeta
      revízne dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok); akustická páska; rýchlozáves; rožný profil
      stavebné puzdro = puzdro; natĺkacia hmoždinka < natĺkačka
    `,
    machine: `
      brúska [na sadrokartón] < žirafa; zdvihák [dosiek]; priemyselný vysávač = vysávač
      nastreľovacia pištoľ(dlaň) < nastreľovačka
    `,
  },
  verbs: {
    treat: `
      opláštiť < zaklopiť; oplášťovať < opláštovať, záklopovať, zaklápať; tmeliť < kytovať, gitovať; vytmeliť
      bandážovať; páskovať; sadrovať
    `,
    handle: `
      brúsiť < šmirgľovať; prebrúsiť; obrúsiť
    `,
  },
};
