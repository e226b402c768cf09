import type { Vocabulary } from '../vocabulary';

export const DRYWALL: Vocabulary = {
  nouns: {
    compound: `
      tmel < kyt, tmelík, kit; tmel [Uniflott] < uniflott, uniflot; sadra < gyps, gips, sádrička
      finálna stierka < finiš, finish, finálka, finišovka, superfinish
      akrylový tmel < akryl, akrylák, akrylko, akril; škárovací tmel; sadrové lepidlo < rifix, perlfix
      finálny tmel = finálna pasta; akustický tmel; protipožiarny tmel; protipožiarna pena; sadrový tmel
      tmel [Rifino] < rifino; tmel [Fugenfüller] < fugenfüller, fugenfiler; tmel [Vario] < vario
      finálny tmel [Promix] < promix; brúsny tmel; pastový tmel; výplňový tmel; opravný tmel
      špachtľovací tmel < špachtľovačka; sadrová stierka; elektrikárska sadra; stavebná sadra; protipožiarna malta
    `,
    product: `
      sadrokartón = sadrokartónová doska, SDK doska < sadroš, esdékáčko, sadrák, sadrokartónka, gipskartón, sadrač,
        sadrošík, sadrokartoš, gipsák, gipsokartón, esdéká(indeclinable), sdkčko, SDK-čko, kartoš
      sadrokartón [Rigips] < rigips, rigipska, regips; sadrokartón [Knauf] < knauf, knaufka
      sadrovláknitá doska < sadrovláknitka, sadrovlákno(collective)
      sadrovláknitá doska [Fermacell] < fermacell(collective), fermacel(collective), fermacelka
      profil < profilček(stem=profilčk), profilík; profil [CD] < cédéčko, cédečko, CD-čko, cdčko
      profil [UD] < údéčko, UD-čko, udčko; profil [CW] < cévéčko, CW-čko, cwčko, cédvojvéčko
      profil [UW] < úvéčko, UW-čko, uwčko; záves = priamy záves < priamak; krížová spojka < krížovka; spojka
      výstužná páska < bandáž, bandážka, bandážna páska, bandážovka; tesniaca páska; páska
      parozábrana = parotesná fólia < parozábranka, parotes, parotěska, parotesnka, parotesná zábrana, parofólia,
        parotesňák
      stropná kazeta = kazeta < armstrong(collective); revízne dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok)
      akustická páska; rýchlozáves; rožný profil; stavebné puzdro = puzdro
      natĺkacia hmoždinka < natĺkačka, natloukačka, zatĺkačka, natĺkák; profil [UA] < úáčko, UA-čko; obvodový profil
      nosný profil; akustická doska; protipožiarna doska; cementová doska
      cementová doska [Aquapanel] < aquapanel(collective); minerálna kazeta; drôt [s okom]; pérový záves < perák
      krokvový záves; rýchloskrutka < rýchlošrób, téenka, sadrošrób; sklotextilná páska < sklopáska; papierová páska
      stropný klinec; dutinová hmoždinka < molly(indeclinable žena); revízna klapka; hliníková páska; akustický panel
      parobrzda(gen.pl=parobŕzd); penová páska; sadrovláknitá doska [Rigidur] < rigidur(collective)
      doska [Habito] < habito(collective); impregnovaná doska; stropný profil; stenový profil; výstužný profil
      hlavný profil; priečny profil; noniusový záves < nonius; profilová spojka; rohová páska; sieťová páska
      separačná páska; stropná kotva; rohová ochrana; hliníkový roh; protipožiarna manžeta; protipožiarna upchávka
      protipožiarna klapka; akustická izolácia(size=cm); akustická pena; perforovaná doska; sadrová lišta
    `,
    machine: `
      brúska [na sadrokartón] < žirafa, žirafka, žirafová brúska; zdvihák [dosiek] < zdvihák [na dosky]
      priemyselný vysávač = vysávač < vysávák
      nastreľovacia pištoľ(dlaň) < nastreľovačka, nastreľovák, vstreľovačka, spitka; pásový skrutkovač < páskovačka
      stenová brúska; stavebný vysávač; sadrokartonársky skrutkovač
    `,
  },
  verbs: {
    process: `
      roštovať
    `,
    treat: `
      opláštiť < zaklopiť, okapotovať, zakapotovať, zasadrošovať, zasadrokartónovať, osadrošovať,
        zarigipsovať, zakufrovať, obkapotovať, obšróbovať, obšraubovať
      oplášťovať < opláštovať, záklopovať, zaklápať, kapotovať, doskovať, sadrošovať, sadrokartónovať
      tmeliť < kytovať, gitovať, špachtľovať, špachtlovať; vytmeliť < vykytovať, vygitovať, vyšpachtľovať; bandážovať
      páskovať; sadrovať < gypsovať, gipsovať, sádrovať; prebandážovať; podlepiť; prelepovať; akrylovať
    `,
    handle: `
      brúsiť < šmirgľovať, šmirglovať, smirkovať, žirafovať, brousiť, šlajfovať
      prebrúsiť < prešmirgľovať, prešmirglovať, prežirafovať, prešlajfovať, zošlajfovať
      obrúsiť < ošmirgľovať, ošmirglovať, ožirafovať
    `,
  },
};
