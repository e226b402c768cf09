import type { Trade } from './trade';

export const CARPENTRY: Trade = {
  nouns: {
    compound: `
      impregnácia = impregnačný náter; impregnácia [Bochemit] < bochemit; moridlo; olej; lepidlo [na drevo]
      terasový olej; fermež(dlaň); napúšťadlo; tmel [na drevo]; insekticíd; fungicíd
    `,
    product: `
      rezivo(mass) = drevo; drevený hranol = hranol, hranolček; trám; krokva < krokev(žena stem=krokv)
      pomúrnica < pozednica; väznica; klieština; väzník; doska(size=mm piece) < prkno, deska; fošňa < foršňa, fošna
      OSB doska(size=mm) < oesbéčko, OSB-čko, OSB(indeclinable collective), osbčko, oesbéčka, osbéčko
      preglejka(size=mm); drevotriesková doska < drevotrieska
      cementotriesková doska(size=mm) < cetris(collective), cetriska, cetris doska; tatranský profil < tatranec
      palubovka < palubka; terasová doska; drevovláknitá doska; klinec < hrebík, hřebík, gvozd, klinček(stem=klinčk)
      skrutka = vrut < šrób, šróba, šraub, šroub, šrauba, šrúb, šróbik, šraubka, šrúbka, vrutík
      samorezná skrutka < samorez, texka; svorník; matica < matka; podložka; uholník < vinkel(stem=vinkl stroj)
      tesárske kovanie = kovanie; kotevná pätka; spona; kramľa; schodnica; zábradlie; madlo; stĺpik; pletivo
      plotový dielec = plotový panel; rozpera; vzpera; guľatina(mass); latovka; CLT panel; styčníková platňa; kolíček
      schodiskový stupeň(stem=stupň) = nástupnica, stupnica; podhrabová doska; napínací drôt; bránka
      KVH hranol < kávéháčko; lepený nosník; stropnica; hambálok; pásik; nárožná krokva; väzný trám; škárovka; biodoska
      sololit; drevoplastová doska < drevoplast; obkladová doska; podlahová doska < dlážkovica; čelná doska
      podkladový hranol; trámová papuča = papuča; dierovaná páska; konvexný klinec; tesárska skrutka; sponka
      záves [brány]; petlica; plotová lata < plotovka; ostnatý drôt; napinák; tieniaca tkanina; podstupnica
      sklápacie schody(plural stem=schod dub) = podkrovné schody(plural stem=schod dub)
      červený smrek = smrekovec, sibírsky smrekovec; termodrevo; dielec(piece)
    `,
    machine: `
      motorová píla = reťazová píla < motorovka, štilka, stihlka, husqvarna, reťazovka, benzínovka
      okružná píla = kotúčová píla < cirkulárka, cirkulár, cirkula, okružka, mafl, maflík, kotúčovka
      pokosová píla < pokosovka; priamočiara píla < priamočiarka, priamočiarovka; chvostová píla < chvostovka, mečovka
      akumulátorový skrutkovač = skrutkovač, aku skrutkovač, uťahovač, rázový uťahovač < akučka, akuška, akumulátorka, aku(indeclinable žena), uťahovačka, šróbovačka, rázovka, uťahovák, rázový uťahovák
      vŕtačka = aku vŕtačka < akuvŕtačka, príklepovka, bormašina; elektrický hoblík = hoblík < hobľovačka
      klincovačka = pneumatická klincovačka; sponkovačka; horná fréza; kompresor < kompresorík; dlabačka; hrúbkovačka
      oscilačné náradie < multitool, oscilačka; nitovačka; magnetická vŕtačka; formátovacia píla < formátovka
      ponorná píla; tesárska píla; reťazová dlabačka; zrovnávačka; frézka; lamelovačka; stojanová vŕtačka
      akumulátorová píla = aku píla
    `,
  },
  verbs: {
    install: `
      pribiť; pribíjať; nabiť; zatĺkať; skrutkovať < šróbovať, šraubovať, šroubovať
      priskrutkovať < prišróbovať, prišraubovať; zmontovať; stĺkať; naskrutkovať; zoskrutkovať; sponkovať; nastreľovať
      tĺcť; pritĺcť; natĺcť; stĺcť
    `,
    treat: `
      impregnovať; moriť; obiť; podbiť; podbíjať; obíjať; zadoskovať; napúšťať
      vystužiť < vyštajfovať, zaarmovať, vyarmovať
    `,
    process: `
      píliť; hobľovať; tesať; dlabať; skrátiť; čapovať; zarezať; prirezať; dorezať; rozrezať; narezávať; skracovať
    `,
  },
};
