import type { Trade } from './trade';

export const CONCRETE: Trade = {
  nouns: {
    compound: `
      betón(surface) = betónová zmes; cement; prostý betón; vodostavebný betón; drátkobetón; polystyrénbetón; penobetón
      plastifikátor; urýchľovač [tuhnutia]; prísada; oddebňovací olej < odformovací olej, šalovací olej
      zálievková malta = zálievka; sanačná malta; vsyp; kryštalická hydroizolácia; nemrznúca prísada; ošetrovací postrek
      spomaľovač [tuhnutia]; popolček; podkladový betón(surface) < podkladák, podkladný betón; suchý betón < sucháč
    `,
    product: `
      betonárska výstuž = výstuž, betonárska oceľ, oceľ < roxor, armatúra, železo, roksor, roxorová tyč
      kari sieť(size=diameter) = sieť, kari rohož, zváraná sieť < karina, karisieť, karička, kari sieťka, kari(indeclinable žena)
      strmeň(size=diameter) < strmienok, třmínek(stem=třmínk); oceľový prút(size=diameter piece) = prút; tyč(piece)
      viazací drôt < viazák; drôt < drát; dištančná podložka = dištančná lišta, dištančník < dištanc, dištančka
      armokôš(stem=armokoš)
      debniaca tvárnica < détečko, DT-čko, détéčko, DT-čka, detečka, DT tvárnica, šalovacia tvárnica, šalovačka, šalovák, dtčko
      tesniaci pás = bentonitový pás; stropný panel = panel < spiroll; filigránová doska < filigrán; prefabrikát
      kotevná platňa; závitová tyč(size=diameter) < závitovka; oceľový nosník < traverza, íčko
      oceľový profil < jokel(stem=jokl stroj), jakel(stem=jakl stroj); elektróda; kotevná skrutka; spínacia tyč < šuptyč
      tŕň; izolačný nosník < isokorb; schodiskové rameno; trojhranná lišta
    `,
    machine: `
      autodomiešavač = domiešavač < mix, hruška, automix
      čerpadlo [na betón] = autočerpadlo, čerpadlo [betónu] < pumpa, betónpumpa, pumpa [na betón], betónová pumpa, švinga, šving, schwing, pumpomix
      ponorný vibrátor = vibrátor < vibrák, ihla; vibračná lata = vibračná lišta
      miešačka < miešačička, míchačka, mišačka; hladička [betónu] = hladička, rotačná hladička < helikoptéra, vrtuľník
      ohýbačka [výstuže] = ohýbačka; strihačka; zváračka = zvárací agregát < zvárečka, svářečka, céóčko, invertor
    `,
  },
  verbs: {
    install: `
      liať; naliať; vyliať; doliať; vylievať; betónovať; zabetónovať; vybetónovať; viazať; naviazať; zviazať; uviazať
      vyviazať; zvárať; privariť; navariť
    `,
    treat: `
      zaliať; zalievať; podliať; vystužiť < zaarmovať, vyarmovať; vystužovať < armovať; zvariť
    `,
    handle: `
      debniť < šalovať, bedniť; oddebniť < odšalovať; oddebňovať < odšalovávať; vibrovať; hladiť; ošetrovať; ohýbať
      ohnúť; strihať
    `,
  },
};
