import type { Trade } from './trade';

export const INSULATION: Trade = {
  nouns: {
    compound: `
      lepidlo = lepiaca malta, lepiaca stierka, lepiaci tmel < lepák; lepiaca pena; fúkaná izolácia = celulóza
      striekaná izolácia; hydroizolácia; hydroizolačná stierka = tekutá hydroizolácia < tekutá lepenka; perlit
      keramzit < liapor
    `,
    product: `
      polystyrén(size=cm) = EPS(indeclinable), polystyrénová doska < polystyrol, polyš, polák, épéesko
      extrudovaný polystyrén(size=cm) = XPS(indeclinable) < styrodur, styrodúr, extrudák, xpéesko
      perimetrický polystyrén(size=cm) < perimeter(stem=perimetr stroj)
      minerálna vlna(mass size=cm) = vlna, kamenná vlna, sklená vlna, čadičová vlna < vata, minerálka, sklená vata, kamenná vata
      minerálna vlna(mass size=cm) [Nobasil] < nobasil; minerálna vlna(mass size=cm) [Isover] < isover, izover
      minerálna vlna(mass size=cm) [Rockwool] < rockwool; izolácia(size=cm); izolačná doska(size=cm)
      sklotextilná mriežka = sklotextilná sieťka, výstužná sieťka, výstužná tkanina, armovacia sieťka < perlinka, sieťka, vertex
      hmoždinka(size=diameter) < hmoždina, hmožda; tanierová hmoždinka < tanierik, tanier; kotva
      zakladacia lišta = zakladací profil < zakladačka; rohová lišta = rohový profil < rohovník, rožok
      začisťovacia lišta = APU lišta < apučko, apučka; lišta; zátka; nopová fólia < nopovka, nopka
      vetracia mriežka = mriežka; konzola; kotviaci uholník; fasádna doska; fasádny obklad(mass)
      odkvapový profil < okapový profil; parapetný profil; izolačný pás; PIR doska(size=cm) < pirka; lamela; korok
    `,
    machine: `
      rezačka [polystyrénu] = rezačka [na polystyrén], tavná rezačka; fúkací stroj < fúkačka
    `,
  },
  verbs: {
    install: `
      nafúkať; navŕtať; fúkať
    `,
    treat: `
      zatepliť; zatepľovať; izolovať; odizolovať; sieťkovať; presieťkovať; kotviť; hmoždinkovať
    `,
  },
};
