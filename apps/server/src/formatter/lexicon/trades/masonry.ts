import type { Trade } from './trade';

export const MASONRY: Trade = {
  nouns: {
    compound: `
      malta = murovacia zmes < mišung; zakladacia malta; tenkovrstvová malta; vápno = vápenný hydrát; murovacia pena
      murovacia pena [Dryfix] < dryfix; šamot
    `,
    product: `
      tehla(size=cm) < cihla(gen.pl=cihiel), cehla, cigla
      tehla [Porotherm] < porotherm(collective), poroterm(collective); tehla [Heluz] < heluz(collective)
      tvárnica = blok, kváder(stem=kvádr stroj)
      pórobetónová tvárnica = pórobetón < siporex(collective), plynosilikát(collective)
      tvárnica [Ytong] < ytong(collective), itong(collective); tvárnica [Porfix] < porfix(collective)
      tvárnica [Silka] < silka(collective); priečková tvárnica < priečkovka; vápennopiesková tehla; plotová tvárnica
      komínová tvárnica; komínová vložka; vencová tvárnica < vencovka; preklad; stropný nosník = nosník
      stropná vložka = vložka < miako; murivová spojka; sklobetónová tvárnica < luxfera; krycia strieška = strieška
      lícová tehla < klinker; murivová kotva; nárožná tehla; komínová hlavica
      komínové dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok); roletový preklad
    `,
    machine: `
      žeriav = vežový žeriav < jeřáb, jerab, vežiak; autožeriav < autojeřáb, adéčko; stavebný výťah < geda
      stavebný vrátok = vrátok, navijak, elektrický kladkostroj; hydraulická ruka < ruka
      nákladné vozidlo [s hydraulickou rukou] < auto [s rukou], auto [s hydraulickou rukou], nákladiak [s rukou]
      teleskopický manipulátor = manipulátor < manitou(indeclinable), manitka, manitu(indeclinable), teleskop, merlo
      vysokozdvižný vozík < vysokozdvižka, vysokozdvih, jašterka, ještěrka, desta, vézetvéčko; pásová píla; stolová píla
      bloková píla; elektrická píla = píla < aligátor; elektrické miešadlo = miešadlo < mixér, kvedlačka
      elektrický paletový vozík; kontinuálna miešačka; pásový dopravník = dopravník; minižeriav
    `,
  },
  verbs: {
    install: `
      murovať; vymurovať; domurovať; primurovať; nadmurovať
    `,
    treat: `
      obmurovať; podmurovať; premaltovať
    `,
  },
};
