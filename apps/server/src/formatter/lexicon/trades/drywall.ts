import type { Trade } from './trade';

export const DRYWALL: Trade = {
  nouns: {
    compound: `
      tmel < kyt; tmel [Uniflott] < uniflott, uniflot; sadra < gyps, gips; finálna stierka < finiš
      akrylový tmel < akryl, akrylát; škárovací tmel; sadrové lepidlo < rifix, perlfix; finálny tmel = finálna pasta
      akustický tmel; protipožiarny tmel; protipožiarna pena
    `,
    product: `
      sadrokartón = sadrokartónová doska, SDK doska < sadroš, sádroš, sádrokarton, esdékáčko, sadrák, sádrák, sadrokartónka, gipskartón
      sadrokartón [Rigips] < rigips; sadrokartón [Knauf] < knauf; sadrovláknitá doska
      sadrovláknitá doska [Fermacell] < fermacell(collective); profil
      profil [CD] < cédéčko, cédečko, CD-čko, cdčko; profil [UD] < údéčko, UD-čko, udčko; profil [CW] < cévéčko, CW-čko, cwčko
      profil [UW] < úvéčko, UW-čko, uwčko; záves = priamy záves < nonius; krížová spojka; spojka
      výstužná páska < bandáž, bandážka; tesniaca páska; páska; parozábrana = parotesná fólia < parozábranka, parotes
      stropná kazeta = kazeta; revízne dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok); akustická páska; rýchlozáves
      rožný profil; stavebné puzdro = puzdro; natĺkacia hmoždinka < natĺkačka; profil [UA] < úáčko, UA-čko
      obvodový profil; nosný profil; akustická doska; protipožiarna doska; cementová doska
      cementová doska [Aquapanel] < aquapanel(collective); minerálna kazeta
      drôt [s okom]; pérový záves; krokvový záves; rýchloskrutka; sklotextilná páska < sklopáska; papierová páska
      stropný klinec; dutinová hmoždinka < molly(indeclinable žena); revízna klapka; hliníková páska; akustický panel
      parobrzda(gen.pl=parobŕzd); penová páska
    `,
    machine: `
      brúska [na sadrokartón] < žirafa; zdvihák [dosiek]; priemyselný vysávač = vysávač
      nastreľovacia pištoľ(dlaň) < nastreľovačka; pásový skrutkovač < páskovačka
    `,
  },
  verbs: {
    process: `
      roštovať
    `,
    treat: `
      opláštiť < zaklopiť, okapotovať, zakapotovať, zadeklovať, zasadrošovať
      oplášťovať < opláštovať, záklopovať, zaklápať, kapotovať, doskovať; tmeliť < kytovať, gitovať; vytmeliť
      bandážovať; páskovať; sadrovať; prebandážovať; podlepiť; prelepovať
    `,
    handle: `
      brúsiť < šmirgľovať; prebrúsiť; obrúsiť
    `,
  },
};
