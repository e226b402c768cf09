import type { Trade } from './trade';

export const CONCRETE: Trade = {
  nouns: {
    compound: `
      betón(surface) = betónová zmes; cement < ciment; prostý betón; vodostavebný betón; drátkobetón; polystyrénbetón
      penobetón; plastifikátor; urýchľovač [tuhnutia] = urýchľovač; prísada; oddebňovací olej < odformovací olej, šalovací olej
      zálievková malta = zálievka; sanačná malta; vsyp; kryštalická hydroizolácia; nemrznúca prísada; ošetrovací postrek
      spomaľovač [tuhnutia]; popolček
      podkladový betón(surface) < podkladák, podkladňák, podkladniak, podkladka, podkladný betón; suchý betón(bedding) < sucháč
      samozhutniteľný betón; vláknobetón; ľahčený betón; striekaný betón < torkrét; cementové mlieko
      injektážna živica = injektážna zmes; reprofilačná malta = opravná malta; spojovací mostík; vytvrdzovací nástrek
      prevzdušňovacia prísada; kotviaca malta; kryštalizačný náter [Xypex] < xypex; železobetón(surface)
    `,
    product: `
      betonárska výstuž = výstuž, betonárska oceľ, oceľ < roxor, armatúra, železo, roksor, rebierková oceľ, roxorová tyč
      kari sieť(size=diameter) = sieť, kari rohož, zváraná sieť < karina, karisieť, karička, kari sieťka, kari(indeclinable žena), kariska
      strmeň(size=diameter) < strmienok, třmínek(stem=třmínk); oceľový prút(size=diameter piece) = prút
      tyč(piece) < štangľa; viazací drôt < viazák; drôt < drát
      dištančná podložka = dištančná lišta, dištančník < dištanc, dištančka; armokôš(stem=armokoš)
      debniaca tvárnica < détečko, DT-čko, détéčko, DT-čka, detečka, DT tvárnica, šalovacia tvárnica, šalovačka, šalovák, dtčko
      tesniaci pás = bentonitový pás; panel; stropný panel; stropný panel [Spiroll] < spiroll
      filigránová doska < filigrán; prefabrikát
      kotevná platňa; závitová tyč(size=diameter) < závitovka; oceľový nosník < traverza, íčko
      oceľový profil < jokel(stem=jokl stroj), jakel(stem=jakl stroj); elektróda; kotevná skrutka
      spínacia tyč < šuptyč(dlaň); tŕň; izolačný nosník < isokorb; schodiskové rameno; trojhranná lišta
      dištančný krúžok; dištančný rebríček; napučiavací pás = bobtnavý pásik; tesniaci plech; injektážna hadička
      vylamovacia výstuž < vylamovák; šmyková lišta; oceľové vlákno; príložka; kompozitná výstuž; oceľový stĺp
      oceľová platňa; pororošt; ťahokov; plochá oceľ < plocháč; stratené debnenie; prestupová pažnica; pivničný svetlík
      kotevný svorník
    `,
    machine: `
      autodomiešavač = domiešavač < mix, hruška, automix, domiešavák, domíchávač
      čerpadlo [na betón] = autočerpadlo, čerpadlo [betónu] < pumpa, betónpumpa, pumpa [na betón], betónová pumpa, švinga, šving, schwing, pumpomix
      ponorný vibrátor = vibrátor < vibrák, ihla, ponorák, ponorka
      vibračná lata = vibračná lišta < vibrolata, vibrolišta; miešačka < miešačička, míchačka, mišačka
      hladička [betónu] = hladička, rotačná hladička < helikoptéra, vrtuľník; ohýbačka [výstuže] = ohýbačka; strihačka
      zváračka = zvárací agregát < zvárečka, svářečka, céóčko, invertor; viazačka [výstuže] = viazačka
      torkrétovací stroj < torkrétovačka; injektážne čerpadlo; stacionárne čerpadlo < stabilka
      tryskací stroj < brokovačka; pieskovačka; plazmová rezačka < plazma; fréza [na betón]
    `,
  },
  verbs: {
    process: `
      ohýbať; zavibrovať
    `,
    install: `
      liať; naliať; vyliať; doliať; vylievať; betónovať; zabetónovať; vybetónovať; viazať; naviazať; zviazať; uviazať
      vyviazať; zvárať; privariť; navariť; dobetónovať; nadbetónovať; dolievať; nalievať; rozliať; rozlievať; vyväzovať
      priviazať; zavariť; privárať; zabetónovávať
    `,
    treat: `
      zaliať; zalievať; podliať; vystužovať < armovať; zvariť; obetónovať; podbetónovať; podlievať; reprofilovať
    `,
    handle: `
      debniť < šalovať, bedniť; oddebniť < odšalovať; oddebňovať < odšalovávať; vibrovať; hladiť; ošetrovať; ohnúť
      strihať; zhutniť < zvibrovať; stykovať; rozoprieť; podopierať; podstojkovať
    `,
  },
};
