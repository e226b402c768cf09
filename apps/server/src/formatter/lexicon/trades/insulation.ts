import type { Vocabulary } from '../vocabulary';

export const INSULATION: Vocabulary = {
  nouns: {
    compound: `
      lepidlo(bedding) = lepiaca malta, lepiaca stierka, lepiaci tmel < lepák, lepidielko, lepidlisko
      lepiaca pena < penolepidlo, lepipena; fúkaná izolácia = celulóza < fúkanka, climatizer; striekaná izolácia
      hydroizolácia < hydroška, hydroizolačka, hydrák
      hydroizolačná stierka = tekutá hydroizolácia < tekutá lepenka, hydrostierka, tekutá izolačka; perlit; keramzit
      keramzit [Liapor] < liapor; armovacia stierka = armovacia malta; fasádne lepidlo; lepidlo [Ceresit] < ceresit
      lepidlo [Baumit] < baumit; bitúmenová stierka; injektážny krém; penové sklo < penosklo; fasádny čistič; vermikulit
      lepiaca hmota; stavebné lepidlo; cementové lepidlo(bedding); armovacie lepidlo; armovací tmel
      lepidlo [Weber] < weber; lepidlo [Cemix] < cemix; fúkaná vlna; striekaná pena; tekutá fólia; hydroizolačná hmota
      hydroizolačná stierka [Mapelastic] < mapelastic, mapelastik; hydroizolačná stierka [Aquafin] < aquafin
      hydroizolačná stierka [Mapegum] < mapegum; biocídny prípravok = biocíd; protiriasový náter; granulát
      polystyrénová drvina; injektážny roztok; izolačná pena; zatepľovacie lepidlo
    `,
    product: `
      polystyrén(size=cm) = EPS(indeclinable), polystyrénová doska < polystyrol, polyš, polák, épéesko, polystyrénka,
        polystirén, polysterén, polystrén, polystyrénik, polysťák, epsko, styropor, polystyrák
      extrudovaný polystyrén(size=cm) = XPS(indeclinable) < styrodur, extrudák, xpéesko, xpsko, iks-pé-esko, ikspéesko,
        XPS-ko, stirodur, extrud, styrodurka, roofmate(indeclinable)
      perimetrický polystyrén(size=cm) < perimeter(stem=perimetr stroj), perimetrák
      minerálna vlna(mass size=cm) = vlna < vata, minerálka, vatička, vatisko, minerálna vata
      sklená vlna(mass size=cm) < sklená vata, sklovata, sklenená vata, skelná vata
      kamenná vlna(mass size=cm) = čadičová vlna < kamenná vata, čadičová vata, čadičovka
      minerálna vlna(mass size=cm) [Nobasil] < nobasil; minerálna vlna(mass size=cm) [Isover] < isover, izover
      minerálna vlna(mass size=cm) [Rockwool] < rockwool, rokvul, rockwoolka; izolácia(size=cm) < izoška
      izolačná doska(size=cm)
      sklotextilná mriežka = sklotextilná sieťka, výstužná sieťka, výstužná tkanina, armovacia sieťka < perlinka,
        sieťka, vertex, perlina, perlička, perlinga, sklotextilka, sklosieťka, fasádna sieťka, sklovláknitá sieťka,
        síťka
      hmoždinka(size=diameter) < hmoždina, hmožda, hmoždík, tipla, hmoždinôčka, hmožka, hmoždenka,
        dibel(stem=dibl stroj), fišerka, tipľa
      tanierová hmoždinka < tanierik, tanier, tanierovka, talířovka; kotva
      zakladacia lišta = zakladací profil < zakladačka, zakladák, štartovacia lišta, štartovačka, štartovka
      rohová lišta = rohový profil < rohovník, rožok, roháč, rohovka, rožník, kombiroh
      začisťovacia lišta = APU lišta < apučko, apučka, apuľa, apéúčko, apučková lišta, apulišta, začisťovačka
      lišta < lajsňa, lištička, lištica, lajsna; zátka < špunt, štupeľ(stem=štupľ)
      nopová fólia < nopovka, nopka, nopovačka, nopkovka, nopkovaná fólia, bublinkovka, nopovica
      vetracia mriežka = mriežka; konzola; kotviaci uholník; fasádna doska; fasádny obklad(mass)
      odkvapový profil < okapový profil, okapový nos, okapovka, odkvapnička; parapetný profil; izolačný pás
      PIR doska(size=cm) < pirka; lamela; korok
      grafitový polystyrén(size=cm) < grafiťák, grafit, neopor, šedák, sivák, greywall
      podlahový polystyrén(size=cm) < podlahák; fasádny polystyrén(size=cm) < fasáďák; soklová doska(size=cm)
      fenolová doska(size=cm); minerálna vlna(mass size=cm) [Ursa] < ursa; pancierová mriežka < pancierovka
      soklový profil; nadokenný profil; dilatačná lišta; zatĺkacia hmoždinka; skrutkovacia hmoždinka
      polystyrénová zátka; montážna doska; vetrová fólia; reflexná fólia; fasádna kazeta
      vláknocementová doska < cembrit; protiradónová fólia; ovčia vlna; konopná izolácia; dištančná skrutka
      soklový polystyrén(size=cm) < soklák; strešný polystyrén(size=cm); spádový polystyrén
      kročajový polystyrén(size=cm); minerálna doska(size=cm); tepelná izolácia(size=cm)
      drevovláknitá izolácia(size=cm); vákuová izolácia; izolačná rohož; izolačný panel; armovacia tkanina
      sklotextilná tkanina; výstužná mriežka; fasádna hmoždinka; fasádna kotva; tanierová kotva; okenný profil
      okenná lišta; ukončovací profil; prechodový profil; pripojovací profil; fasádna zátka; minerálna zátka
      fasádna lamela; fasádny panel; fasádny profil; nosný rošt; hliníkový rošt; búdka; termorohož(dlaň)
      bublinková fólia; strečová fólia < streč, strečka; ochranná fólia
    `,
    machine: `
      rezačka [polystyrénu] = rezačka [na polystyrén], tavná rezačka < odporová rezačka, drôtová rezačka, termorezačka,
        tavný nôž(stem=nož), odporovka
      fúkací stroj < fúkačka, fúkač [izolácie], zafukovací stroj; závesná lávka; fasádny výťah; striekací agregát
    `,
  },
  verbs: {
    install: `
      nafúkať; navŕtať; fúkať; nalepovať; dolepiť; prilepovať; vlepovať
    `,
    treat: `
      zatepliť < opolystyrénovať, zapolystyrénovať; zatepľovať; izolovať < vatovať; odizolovať
      sieťkovať < perlinkovať, síťkovať; presieťkovať < preperlinkovať, zaperlinkovať, operlinkovať, naperlinkovať
      kotviť < hmoždinkovať, tanierovať; zaizolovávať; obaľovať; zasieťkovať; zátkovať; oblepovať; utesňovať
      hydroizolovať
    `,
  },
};
