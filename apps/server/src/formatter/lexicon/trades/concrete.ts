import type { Vocabulary } from '../vocabulary';

export const CONCRETE: Vocabulary = {
  nouns: {
    compound: `
      betón(surface) = betónová zmes < betónik, betoš, beťák, betonisko; cement < ciment, cemenťák, portland
      prostý betón; vodostavebný betón < vodostavebák, vodostavbák; drátkobetón < drôtobetón
      polystyrénbetón < polybetón; penobetón; plastifikátor < plasťák, plastifikát; urýchľovač [tuhnutia] = urýchľovač
      prísada
      oddebňovací olej < odformovací olej, šalovací olej, odbedňovák, odformovák, oddebňovák, šalolej, odšalovací olej
      zálievková malta = zálievka; sanačná malta; vsyp; kryštalická hydroizolácia < kryštalizačka; nemrznúca prísada
      ošetrovací postrek; spomaľovač [tuhnutia]; popolček
      podkladový betón(surface) < podkladák, podkladňák, podkladniak, podkladka, podkladný betón
      suchý betón(bedding) < sucháč; samozhutniteľný betón; vláknobetón; ľahčený betón; striekaný betón < torkrét
      cementové mlieko; injektážna živica = injektážna zmes; reprofilačná malta = opravná malta; spojovací mostík
      vytvrdzovací nástrek; prevzdušňovacia prísada; kotviaca malta; kryštalizačný náter [Xypex] < xypex
      železobetón(surface); portlandský cement; biely cement; troskový cement; transportbetón
      pohľadový betón(surface) < pohľaďák; rýchlobetón; rýchlotuhnúci betón; chudobný betón < hubeňák; výplňový betón
      spádový betón(surface) < spáďák; zavlhnutý betón(bedding) < polosucháč, zavlhák; keramzitbetón; liaporbetón
      škvarobetón(surface); plastbetón; polymérbetón; superplastifikátor; protimrazová prísada = zimná prísada
      tesniaca prísada; kryštalizačná prísada; separačný prostriedok = separátor; separačný olej; ošetrovací prostriedok
      expanzná malta; podlievacia malta; zálievková hmota; rýchlotuhnúca malta; rýchlotuhnúci cement; antikorózna malta
      pancierový vsyp; korundový vsyp; mikrosilika; cementová suspenzia; injektážna malta; opravná stierka
      kozmetická malta; prísada [Sika] < sika
    `,
    product: `
      betonárska výstuž = výstuž, betonárska oceľ, oceľ < roxor, armatúra, železo, roksor, rebierková oceľ,
        roxorová tyč, roxorka, roxorák, armovačka, betonárina, armovacie železo, betonárske železo, výztuž(dlaň),
        rebrovka, roxork
      kari sieť(size=diameter) = sieť, kari rohož, zváraná sieť < karina, karisieť, karička, kari sieťka,
        kari(indeclinable žena), kariska, karisíť(dlaň), karirohož(dlaň), karinka, karisieťka, kárička, kary sieť,
        kari síť(dlaň)
      strmeň(size=diameter) < strmienok, třmínek(stem=třmínk), strmienko, strmenček(stem=strmenčk), třmen,
        bigeľ(stem=bigľ)
      oceľový prút(size=diameter piece) = prút; tyč(piece) < štangľa, štanga, štangla
      viazací drôt < viazák, vázák, rádlovák, rádlovací drôt; drôt < drát, drôtik
      dištančná podložka = dištančná lišta, dištančník < dištančka, dištančiak, dištanček(stem=dištančk),
        distanc(stroj), dištančné teliesko, dištanc(stroj ins.pl=dištancami)
      armokôš(stem=armokoš) < armovací kôš(stem=koš)
      debniaca tvárnica < détečko, DT-čko, DT-čka, detečka, DT tvárnica, šalovacia tvárnica, šalovačka, šalovák, dtčko,
        šalovka, debniačka, debniak, ztracenka, stratenka, zalievačka, šalovací blok, šalovacia kocka
      tesniaci pás = bentonitový pás < waterstop; panel; stropný panel; stropný panel [Spiroll] < spiroll, spirol
      filigránová doska < filigrán; prefabrikát < prefák; kotevná platňa
      závitová tyč(size=diameter) < závitovka, šrobtyč(dlaň), závitovica, závitka
      oceľový nosník < traverza, íčko, ípéčko, héčko, héebéčko, traverzna, tregeľ(stem=tregľ), tréger(stem=trégr stroj)
      oceľový profil < jokel(stem=jokl stroj), jakel(stem=jakl stroj), jekel(stem=jekl stroj), jokl(stroj),
        jakl(stroj), jekl(stroj), joklík
      elektróda; kotevná skrutka; spínacia tyč < šuptyč(dlaň), šuptyčka, dywidag, šponovačka; tŕň
      izolačný nosník < isokorb, izokorb, izonosník, isonosník; schodiskové rameno; trojhranná lišta < trojhranka
      dištančný krúžok; dištančný rebríček; napučiavací pás = bobtnavý pásik; tesniaci plech; injektážna hadička
      vylamovacia výstuž < vylamovák; šmyková lišta; oceľové vlákno; príložka; kompozitná výstuž; oceľový stĺp
      oceľová platňa; pororošt; ťahokov; plochá oceľ < plocháč; stratené debnenie; prestupová pažnica; pivničný svetlík
      kotevný svorník; dištančný had; dištančná rúrka; zalievacia tvárnica; betónová tvárnica; výstužný kôš(stem=koš)
      oceľový profil [U]; tesniaci profil; bentonitový pásik; napučiavací pásik; napučiavacia páska
      kotevný plech; kotevný kôš(stem=koš); spriahovací tŕň; šmykový tŕň; dilatačný tŕň; čakacia výstuž < čakačka
      prerušovač [tepelného mosta]; prefabrikované schodisko; betónový stĺpik; základová pätka; elastomérové ložisko
      papierové debnenie; zváracia elektróda; zvárací drôt; oceľová rúra; oceľový plech; oceľový uholník; oceľové lano
      oceľové lanko = lanko; napínacie lano; kotviaca platňa; roznášacia platňa
    `,
    machine: `
      autodomiešavač = domiešavač < mix, hruška, automix, domiešavák, domíchávač, autodomiešavák, domiešavačka, mixák,
        betónmix, mixík, autodomíchávač, betonárska hruška
      čerpadlo [na betón] = autočerpadlo, čerpadlo [betónu] < pumpa, betónpumpa, pumpa [na betón], betónová pumpa,
        švinga, šving, schwing, pumpomix, betonárska pumpa, autopumpa, švingovka
      ponorný vibrátor = vibrátor < vibrák, ihla, ponorák, ponorka, vibrátorik, vibračná ihla, ihlový vibrátor,
        vibroihla, vibrovačka
      vibračná lata = vibračná lišta < vibrolata, vibrolišta
      miešačka < miešačička, míchačka, mišačka, miešačisko, mieška, miešalka, mešačka, mišalka
      hladička [betónu] = hladička, rotačná hladička < helikoptéra, vrtuľník, hlaďák, lopatková hladička
      ohýbačka [výstuže] = ohýbačka < ohýbák; strihačka
      zváračka = zvárací agregát < zvárečka, svářečka, céóčko, zváračička, zvarka, šveiska, švajsovačka,
        trafozváračka, tigovka, migovka, elektrozváračka, invertorka
      viazačka [výstuže] = viazačka; torkrétovací stroj < torkrétovačka; injektážne čerpadlo
      stacionárne čerpadlo < stabilka; tryskací stroj < brokovačka; pieskovačka; plazmová rezačka < plazma
      fréza [na betón]; príložný vibrátor < príložák; dvojrotorová hladička; strihačka [výstuže]; rovnačka [výstuže]
      viazacia pištoľ(dlaň); píla [na betón]; rezačka [betónu] = rezačka [na betón]; vákuový odsávač
    `,
  },
  verbs: {
    process: `
      ohýbať; zavibrovať
    `,
    install: `
      liať; naliať < nachlístať; vyliať; doliať; vylievať; betónovať < betonovať; zabetónovať < zabetonovať
      vybetónovať < vybetonovať; viazať < rádlovať, vázať; naviazať; zviazať < zrádlovať, zdrôtovať; uviazať; vyviazať
      zvárať < švajsovať, svářať; privariť < prišvajsovať, pribodnúť, pribodovať, priheftovať, naheftovať; navariť
      dobetónovať; nadbetónovať; dolievať; nalievať; rozliať; rozlievať; vyväzovať; priviazať; zavariť; privárať
      zabetónovávať
    `,
    treat: `
      zaliať; zalievať; podliať; vystužovať < armovať; zvariť < zošvajsovať; obetónovať; podbetónovať; podlievať
      reprofilovať
    `,
    handle: `
      debniť < šalovať, bedniť, šalúvať, šalungovať; oddebniť < odšalovať, odbedniť, odšalungovať, rozšalovať
      oddebňovať < odšalovávať, odbedňovať; vibrovať; hladiť < rajbať; ošetrovať; ohnúť; strihať
      zhutniť < zvibrovať, užabkovať, zažabkovať, prežabkovať, zžabkovať, ožabkovať, upechovať, udusať, zdusať,
        ubúchať, utĺcť, ušliapať, utemovať
      stykovať; rozoprieť; podopierať; podstojkovať; zadebniť < zašalungovať, zabedniť, obšalovať, ošalovať, zašalovať
      vydebniť < vyšalovať; previbrovať; dodebniť < došalovať
    `,
  },
};
