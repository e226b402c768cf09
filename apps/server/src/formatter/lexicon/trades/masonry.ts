import type { Trade } from './trade';

export const MASONRY: Trade = {
  nouns: {
    compound: `
      malta(bedding) = murovacia zmes < mišung, malter(stem=maltr); zakladacia malta; tenkovrstvová malta
      vápno = vápenný hydrát; murovacia pena; murovacia pena [Dryfix] < dryfix; šamot; tepelnoizolačná malta
      šamotová malta; cementová malta < cementovka; vápenná kaša; murovacie lepidlo; spojivo [Multibat] < multibat
      hlinená malta; kachliarsky tmel
    `,
    product: `
      tehla(size=cm) < cihla(gen.pl=cihiel), cehla, cigla, cegla
      tehla [Porotherm] < porotherm(collective), poroterm(collective); tehla [Heluz] < heluz(collective)
      tvárnica = blok, kváder(stem=kvádr stroj)
      pórobetónová tvárnica = pórobetón < siporex(collective), plynosilikát(collective)
      tvárnica [Ytong] < ytong(collective), itong(collective); tvárnica [Porfix] < porfix(collective)
      tvárnica [Silka] < silka(collective); priečková tvárnica < priečkovka; vápennopiesková tehla; plotová tvárnica
      komínová tvárnica; komínová vložka; vencová tvárnica < vencovka; preklad; stropný nosník; nosník
      stropná vložka = vložka < miako, miakovka; murivová spojka; sklobetónová tvárnica < luxfera
      krycia strieška = strieška; lícová tehla < klinker, lícovka; murivová kotva; nárožná tehla; komínová hlavica
      komínové dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok); roletový preklad
      tvárnica [Hebel] < hebel(collective); tehla [Britterm] < britterm(collective)
      tvárnica [Durisol] < durisol(collective); komínový systém [Schiedel] < schiedel, šídel; šamotová tehla < šamotka
      škvarobetónová tvárnica < škvarovka; akustická tehla; stropný trámec = trámec; keramický preklad
      komínová tvarovka; dymovod; sopúch; krbová vložka; stenová spona; murivová výstuž; pieskovec; andezit; travertín
      plotová strieška; pilierová tvárnica; roletová schránka; schránka < kastlík, kaslík
    `,
    machine: `
      žeriav = vežový žeriav < jeřáb, jerab, vežiak; autožeriav < autojeřáb, adéčko, mobilák
      stavebný výťah = výťah < geda; stavebný vrátok = vrátok, navijak, elektrický kladkostroj; hydraulická ruka < ruka
      nákladné vozidlo [s hydraulickou rukou] < auto [s rukou], auto [s hydraulickou rukou], nákladiak [s rukou]
      teleskopický manipulátor = manipulátor < manitou(indeclinable), manitka, manitu(indeclinable), teleskop, merlo
      vysokozdvižný vozík < vysokozdvižka, vysokozdvih, jašterka, ještěrka, desta, vézetvéčko, vysokozdvižák
      pásová píla < pásovka; stolová píla < stolovka; bloková píla; elektrická píla = píla < aligátor
      elektrické miešadlo = miešadlo < mixér, kvedlačka, miešak; elektrický paletový vozík; kontinuálna miešačka
      pásový dopravník = dopravník; minižeriav; píla [na tehly]; píla [na pórobetón]
      samostaviteľný žeriav = rýchlostaviteľný žeriav; lámačka; bubnová miešačka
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
