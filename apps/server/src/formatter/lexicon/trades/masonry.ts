import type { Vocabulary } from '../vocabulary';

export const MASONRY: Vocabulary = {
  nouns: {
    compound: `
      malta(bedding) = murovacia zmes < mišung, malter(stem=maltr), maltička, maltisko, zdiaca malta
      zakladacia malta(bedding) < zakladačka
      tenkovrstvová malta < tenkovrstvovka, tenkovrstvá malta; vápno = vápenný hydrát; murovacia pena
      murovacia pena [Dryfix] < dryfix; šamot; tepelnoizolačná malta; šamotová malta; cementová malta < cementovka
      vápenná kaša; murovacie lepidlo; spojivo [Multibat] < multibat; hlinená malta; kachliarsky tmel; murovacia malta
      vápenná malta; vápennocementová malta; nastavovaná malta; žiaruvzdorná malta; kachliarska hlina; komínový tmel
      komínové lepidlo; hasené vápno; nehasené vápno; hydraulické vápno; suchá zmes; maltová zmes
      lepidlo [na pórobetón]; perlitová malta; škárovacia zmes; vodné sklo; žiarobetón
    `,
    product: `
      tehla(size=cm) < cihla(gen.pl=cihiel), cehla, cigla, cegla, tehlička, cihlička, cihelka, tehlisko, cegľa
      tehla [Porotherm] < porotherm(collective), poroterm(collective), porothermka, porotermka, wienerberger(collective)
      tehla [Heluz] < heluz(collective); tvárnica = blok, kváder(stem=kvádr stroj) < tvárnička, kvádrik
      pórobetónová tvárnica = pórobetón < siporex(collective), plynosilikát(collective), siporexka, plynosilikátka,
        pórobetónka
      tvárnica [Ytong] < ytong(collective), itong(collective), ytongovka, ytonka
      tvárnica [Porfix] < porfix(collective), porfixka; tvárnica [Silka] < silka(collective)
      priečková tvárnica < priečkovka, příčkovka, priečkovica; vápennopiesková tehla < vápenopieskovka, vápennopieskovka
      plotová tvárnica; komínová tvárnica; komínová vložka = vložka; vencová tvárnica < vencovka; preklad < prekladík
      stropný nosník; nosník; stropná vložka = vložka < miako, miakovka, hurdiska, hurdis; murivová spojka < murivovka
      sklobetónová tvárnica < luxfera, luxfer, sklotehla; krycia strieška = strieška
      lícová tehla < klinker, lícovka, klinkerka; murivová kotva; nárožná tehla; komínová hlavica
      komínové dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok); roletový preklad
      tvárnica [Hebel] < hebel(collective); tehla [Britterm] < britterm(collective)
      tvárnica [Durisol] < durisol(collective)
      komínový systém [Schiedel] < schiedel, šídel, šídl(stroj), schiedl(stroj); šamotová tehla < šamotka
      škvarobetónová tvárnica < škvarovka, škvarobetónka; akustická tehla; stropný trámec = trámec; keramický preklad
      komínová tvarovka; dymovod; sopúch; krbová vložka; stenová spona; murivová výstuž; pieskovec; andezit; travertín
      plotová strieška; pilierová tvárnica; roletová schránka; schránka < kastlík, kaslík; plná tehla < plnka, plňačka
      dierovaná tehla < dierovka, voštinka, děrovka; brúsená tehla < brúsenka; pálená tehla; nepálená tehla < vepřovica
      polovičná tehla; tehlový blok; tehla [Leier] < leier(collective); tehla [Termobrik] < termobrik(collective)
      štiepaná tvárnica; rohová tvárnica; zakladacia tvárnica; nosná tvárnica; obvodová tvárnica; nosný preklad
      plochý preklad; žalúziový preklad; keramický nosník; stropná tvárnica; nerezová kotva; plochá kotva; tehlový pásik
      komínová strieška; komínový nadstavec; komínová rúra; krycia doska; krycia platňa; šamotová vložka
      šamotová platňa; plotový stĺpik; kamenný blok; kamenný obklad(mass); vetracia tvárnica; helikálna výstuž
      oceľové tiahlo = tiahlo
    `,
    machine: `
      žeriav = vežový žeriav < jeřáb, vežiak, žeriavik, žerjav, vežák, kran, žeriavisko
      autožeriav < autojeřáb, adéčko, mobilák, autožerjav, mobilný žeriav; stavebný výťah = výťah < geda, nošák, alimak
      stavebný vrátok = vrátok, navijak, elektrický kladkostroj < vrátek(stem=vrátk), elektrovrátok, elektrická kladka
      hydraulická ruka < ruka, hiab, palfinger, hydroruka
      nákladné vozidlo [s hydraulickou rukou] < auto [s rukou], auto [s hydraulickou rukou], nákladiak [s rukou]
      teleskopický manipulátor = manipulátor < manitou(indeclinable), manitka, manitu(indeclinable), teleskop, merlo,
        manitouka, manitko, maniťák, manipulák, teleskopák, teleskopický nakladač, manitůčko
      vysokozdvižný vozík < vysokozdvižka, vysokozdvih, jašterka, ještěrka, desta, vézetvéčko, vysokozdvižák,
        vysokozdvižník, vzvéčko, VZV(indeclinable mesto), vézévéčko, vidlák, vidličiak, vysokozdviž(stroj), ještěrák
      pásová píla < pásovka; stolová píla < stolovka; bloková píla < blokovka; elektrická píla = píla < aligátor
      elektrické miešadlo = miešadlo < mixér, kvedlačka, miešak, míchadlo, miešadielko, miešač, kvedlák
      elektrický paletový vozík; kontinuálna miešačka; pásový dopravník = dopravník
      minižeriav < pavúkový žeriav, minižeriavik; píla [na tehly]; píla [na pórobetón]
      samostaviteľný žeriav = rýchlostaviteľný žeriav; lámačka; bubnová miešačka; pásový žeriav; portálový žeriav
      mostový žeriav; ručné miešadlo; píla [na tvárnice]; rezačka [na tehly] = rezačka [tehál]; kamenárska píla
      reťazový kladkostroj
    `,
  },
  verbs: {
    install: `
      murovať < zdiť; vymurovať < vyzdiť; domurovať < dozdiť; primurovať; vymurovávať; premurovať
    `,
    treat: `
      obmurovať; podmurovať; premaltovať; klinovať; vyškárovať < vyšpárovať, vyfugovať; maltovať; previazať; nadmurovať
    `,
  },
};
