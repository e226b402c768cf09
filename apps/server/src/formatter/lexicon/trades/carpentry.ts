import type { Trade } from './trade';

export const CARPENTRY: Trade = {
  nouns: {
    compound: `
      impregnácia = impregnačný náter; impregnácia [Bochemit] < bochemit; moridlo; olej
    `,
    product: `
      rezivo(mass) = drevo; drevený hranol = hranol, hranolček; trám; krokva < krokev(žena stem=krokv)
      pomúrnica < pozednica; väznica; klieština; väzník; doska(size=mm piece) < prkno, deska; fošňa < foršňa, fošna
      OSB doska(size=mm) < oesbéčko, OSB-čko, OSB(indeclinable collective), osbčko, oesbéčka, osbéčko
      preglejka(size=mm); drevotriesková doska < drevotrieska
      cementotriesková doska(size=mm) < cetris(collective), cetriska, cetris doska; tatranský profil < tatranec
      palubovka < palubka; terasová doska; drevovláknitá doska; klinec < hrebík, hřebík
      skrutka = vrut < šrób, šróba, šraub, šroub, šrauba, šrúb, šróbik; samorezná skrutka < samorez, texka; svorník
      matica < matka; podložka; uholník < vinkel(stem=vinkl stroj); tesárske kovanie = kovanie; kotevná pätka; spona
      kramľa; schodnica; zábradlie; madlo; stĺpik; pletivo; plotový dielec = plotový panel; rozpera; vzpera
      guľatina(mass); latovka; CLT panel; styčníková platňa; kolíček
      schodiskový stupeň(stem=stupň) = nástupnica, stupnica; podhrabová doska; napínací drôt; bránka
    `,
    machine: `
      motorová píla = reťazová píla < motorovka, štilka, stihlka, husqvarna
      okružná píla = kotúčová píla < cirkulárka, cirkulár, cirkula, okružka, mafl, maflík; pokosová píla < pokosovka
      priamočiara píla < priamočiarka, priamočiarovka; chvostová píla < chvostovka, mečovka
      akumulátorový skrutkovač = skrutkovač, aku skrutkovač, uťahovač, rázový uťahovač < akučka, akuška, akumulátorka, aku(indeclinable žena), uťahovačka, šróbovačka, rázovka
      vŕtačka = aku vŕtačka < príklepovka; elektrický hoblík < hobľovačka; klincovačka = pneumatická klincovačka
      sponkovačka; horná fréza; kompresor; dlabačka; hrúbkovačka; oscilačné náradie < multitool, oscilačka; nitovačka
      magnetická vŕtačka
    `,
  },
  verbs: {
    install: `
      pribiť; pribíjať; nabiť; zatĺkať; skrutkovať < šróbovať, šraubovať, šroubovať; priskrutkovať; zmontovať
    `,
    treat: `
      impregnovať; moriť; obiť; podbiť
    `,
    process: `
      píliť; hobľovať; tesať; dlabať; skrátiť
    `,
  },
};
