import type { Trade } from './trade';

export const INSULATION: Trade = {
  nouns: {
    compound: `
      lepidlo(bedding) = lepiaca malta, lepiaca stierka, lepiaci tmel < lepák; lepiaca pena; fúkaná izolácia = celulóza
      striekaná izolácia; hydroizolácia; hydroizolačná stierka = tekutá hydroizolácia < tekutá lepenka; perlit
      keramzit; keramzit [Liapor] < liapor
      armovacia stierka = armovacia malta; fasádne lepidlo; lepidlo [Ceresit] < ceresit
      lepidlo [Baumit] < baumit; bitúmenová stierka; injektážny krém; penové sklo < penosklo; fasádny čistič; vermikulit
    `,
    product: `
      polystyrén(size=cm) = EPS(indeclinable), polystyrénová doska < polystyrol, polyš, polák, épéesko, polystyrénka
      extrudovaný polystyrén(size=cm) = XPS(indeclinable) < styrodur, styrodúr, extrudák, xpéesko
      perimetrický polystyrén(size=cm) < perimeter(stem=perimetr stroj)
      minerálna vlna(mass size=cm) = vlna < vata, minerálka; sklená vlna(mass size=cm) < sklená vata
      kamenná vlna(mass size=cm) = čadičová vlna < kamenná vata, čadičová vata
      minerálna vlna(mass size=cm) [Nobasil] < nobasil; minerálna vlna(mass size=cm) [Isover] < isover, izover
      minerálna vlna(mass size=cm) [Rockwool] < rockwool; izolácia(size=cm); izolačná doska(size=cm)
      sklotextilná mriežka = sklotextilná sieťka, výstužná sieťka, výstužná tkanina, armovacia sieťka < perlinka, sieťka, vertex
      hmoždinka(size=diameter) < hmoždina, hmožda, hmoždík, tipla; tanierová hmoždinka < tanierik, tanier; kotva
      zakladacia lišta = zakladací profil < zakladačka; rohová lišta = rohový profil < rohovník, rožok, roháč
      začisťovacia lišta = APU lišta < apučko, apučka; lišta < lajsňa, lajsna, lištička; zátka
      nopová fólia < nopovka, nopka; vetracia mriežka = mriežka; konzola; kotviaci uholník; fasádna doska
      fasádny obklad(mass); odkvapový profil < okapový profil; parapetný profil; izolačný pás
      PIR doska(size=cm) < pirka; lamela; korok; grafitový polystyrén(size=cm) < grafiťák, grafit, neopor, šedák
      podlahový polystyrén(size=cm) < podlahák; fasádny polystyrén(size=cm); soklová doska(size=cm)
      fenolová doska(size=cm); minerálna vlna(mass size=cm) [Ursa] < ursa; pancierová mriežka < pancierovka
      soklový profil; nadokenný profil; dilatačná lišta; zatĺkacia hmoždinka; skrutkovacia hmoždinka
      polystyrénová zátka; montážna doska; vetrová fólia; reflexná fólia; fasádna kazeta
      vláknocementová doska < cembrit; protiradónová fólia; ovčia vlna; konopná izolácia; dištančná skrutka
    `,
    machine: `
      rezačka [polystyrénu] = rezačka [na polystyrén], tavná rezačka; fúkací stroj < fúkačka; závesná lávka
      fasádny výťah
    `,
  },
  verbs: {
    install: `
      nafúkať; navŕtať; fúkať; nalepovať; dolepiť; prilepovať; vlepovať; napchávať
    `,
    treat: `
      zatepliť; zatepľovať; izolovať; odizolovať; sieťkovať; presieťkovať; kotviť; hmoždinkovať; zaizolovávať; obaľovať
      zasieťkovať; zátkovať; oblepovať; utesňovať; hydroizolovať
    `,
  },
};
