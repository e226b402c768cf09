import type { Vocabulary } from '../vocabulary';

export const CARPENTRY: Vocabulary = {
  nouns: {
    compound: `
      impregnácia = impregnačný náter < impregnačka, impregnát; impregnácia [Bochemit] < bochemit; moridlo; olej
      lepidlo [na drevo]; terasový olej; fermež(dlaň); napúšťadlo; tmel [na drevo]; insekticíd; fungicíd
      impregnácia [Lignofix] < lignofix; ochranný náter; olejová lazúra; tvrdý vosk; ľanový olej; tíkový olej
      lepidlo [Duvilax] < duvilax; stolárske lepidlo < glej; karbolineum < karbolka; protipožiarny nástrek
    `,
    product: `
      rezivo(mass) = drevo < drevko; drevený hranol = hranol, hranolček < hranolík, hranolok(stem=hranolk)
      trám < trámik; krokva < krokev(žena stem=krokv), krokvička; pomúrnica < pozednica, múrnica; väznica
      klieština < kleština; väzník; doska(size=mm piece) < prkno, deska, prkénko, dyľa
      fošňa < foršňa, fošnička, fošen(žena stem=fošn), fošna
      OSB doska(size=mm) < oesbéčko, OSB-čko, OSB(indeclinable collective), osbčko, oesbéčka, osbéčko, osbčka, osbéčka,
        oesbé(indeclinable collective), oeszbéčko, osb-čka
      preglejka(size=mm) < překližka; drevotriesková doska < drevotrieska, dřevotříska, détédéčko
      cementotriesková doska(size=mm) < cetris(collective), cetriska, cetris doska
      tatranský profil < tatranec, tatranák, taťák, tatranský obklad, perodrážka; palubovka < palubka
      terasová doska < terasovka; drevovláknitá doska < hobra, emdéefka, steico(indeclinable mesto)
      klinec < hrebík, gvozd, klinček(stem=klinčk), klinčok(stem=klinčk), klinisko, cvok, cvek
      skrutka = vrut < šrób, šróba, šraub, šroub, šrauba, šrúb, šróbik, šraubka, šrúbka, vrutík, šróbka, šrúba,
        šraubík, šroubek(stem=šroubk), skrutôčka, šróbok(stem=šróbk), torx, torxka, spax, spaxka
      samorezná skrutka < samorez, texka, samorezka, samovrt, samovrtka, tex; svorník < šponovák
      matica < matka, matička; podložka < šajba, šajbička
      uholník < vinkel(stem=vinkl stroj), vinklík, úhelník, vingel(stem=vingl stroj); tesárske kovanie = kovanie
      kotevná pätka; spona; kramľa; schodnica; zábradlie < gelender, glender, zábradlí(indeclinable mesto); madlo
      pletivo; plotový dielec = plotový panel; rozpera; vzpera; guľatina(mass) < kulatina, guľáč; latovka; CLT panel
      styčníková platňa; kolíček; schodiskový stupeň(stem=stupň) = nástupnica, stupnica; podhrabová doska; napínací drôt
      bránka; KVH hranol < kávéháčko, kávéháčka, kvhčko, KVH-čko; lepený nosník; stropnica; hambálok; pásik
      nárožná krokva; väzný trám; škárovka; biodoska; sololit; drevoplastová doska < drevoplast; obkladová doska
      podlahová doska < dlážkovica; čelná doska; podkladový hranol; trámová papuča = papuča < botka; dierovaná páska
      konvexný klinec; tesárska skrutka; sponka < sponečka; záves [brány]; petlica; plotová lata
      ostnatý drôt; napinák < šponák; tieniaca tkanina; podstupnica
      sklápacie schody(plural stem=schod dub) = podkrovné schody(plural stem=schod dub)
      červený smrek = smrekovec, sibírsky smrekovec; termodrevo; dielec(piece); vrcholová väznica; stredová väznica
      priehradový väzník < priehradovka; vodovzdorná preglejka; drevocementová doska < heraklit(collective), heraklitka
      obkladová palubovka; podlahová palubovka; doska [WPC] < vépécéčko; BSH hranol < béesháčko; lepený hranol
      strešný hranol; krúžkový klinec; stavebný klinec; konštrukčná skrutka; terasová skrutka; vratová skrutka
      tesársky uholník; tesárska spojka; tesárska skoba = skoba; stĺpová pätka; dierovaný plech; zavetrovacia páska
      zavetrovacia doska; drevený kolík; drevený klin; polguľatina(mass) < polguláč; žrď(dlaň); drevený obklad(mass)
      drevený stĺp; plotová doska; plotová výplň(dlaň); zvárané pletivo; štvorhranné pletivo; posuvná brána; námetok
      stropný trám; podlahový hranol; podlahový rošt; stenový panel; schodiskové madlo; nerezové zábradlie
      pracovná doska; stĺpik < slupek(stem=slupk), slúpik, sloupek(stem=sloupk), stĺpček(stem=stĺpčk)
      podval < šveler(stem=švelr stroj), pražec; háčik < haklík; lanová svorka < blajchertka, blajcherka
    `,
    machine: `
      motorová píla = reťazová píla < motorovka, štilka, stihlka, husqvarna, reťazovka, benzínovka, štýlka, huskvarna,
        huska, motorovica, motorová pílka
      okružná píla = kotúčová píla < cirkulárka, cirkulár, cirkula, okružka, mafl, maflík, kotúčovka, cirkulárik,
        cirkulárečka, mafell, mafelka, okružnica, ručná okružka
      pokosová píla < pokosovka, kapovačka, kapovka, skracovačka, pokosačka, pokoska
      priamočiara píla < priamočiarka, priamočiarovka, přímočarka, kmitačka, dekupírka, priamočiara pílka
      chvostová píla < chvostovka, mečovka, ocaska, šabľovka, tigrí chvost, šabľová píla, mečová píla, chvostová pílka
      akumulátorový skrutkovač = skrutkovač, aku skrutkovač, uťahovač, rázový uťahovač < akučka, akuška, akumulátorka,
        aku(indeclinable žena), uťahovačka, šróbovačka, rázovka, uťahovák, rázový uťahovák, akučko, akuvrtačka, akina,
        aku šróbovák, akuskrutkovač, akušróbovák, akuskrutkovačka, aku skrutkovačka, skrutkovačka, šraubovačka,
        baterkáč, baterkovka, rázák, impakt, aku uťahovačka, akumulátorovka
      vŕtačka = aku vŕtačka < akuvŕtačka, príklepovka, bormašina, vŕtačička, vrtaška
      elektrický hoblík = hoblík < hobľovačka, hoblovka, elektrohoblík
      klincovačka = pneumatická klincovačka < hřebíkovačka, klincovka, klincovacia pištoľ(dlaň),
        paslode(indeclinable žena)
      sponkovačka < sponkovka, sponkovacia pištoľ(dlaň); horná fréza < horná frézka, vrchná fréza
      kompresor < kompresorík, kompresák, kompec; dlabačka; hrúbkovačka < preťahovačka, protahovačka
      oscilačné náradie < multitool, oscilačka, multifunkčka, multibrúska, multimaster, multikatr, oscilačná píla
      nitovačka; magnetická vŕtačka < magnetka; formátovacia píla < formátovka; ponorná píla; tesárska píla
      reťazová dlabačka; zrovnávačka < srovnávačka; frézka; lamelovačka; stojanová vŕtačka
      akumulátorová píla = aku píla; príklepová vŕtačka; akumulátorová vŕtačka
    `,
  },
  verbs: {
    install: `
      pribiť < priklincovať, priťuknúť; pribíjať < klincovať; nabiť; zatĺkať
      skrutkovať < šróbovať, šraubovať, šroubovať, šrúbovať, šrobovať, vrutovať
      priskrutkovať < prišróbovať, prišraubovať, prišroubovať, prišrúbovať, prišrobovať, privrutovať
      zmontovať; stĺkať; naskrutkovať < našróbovať, našraubovať, našroubovať
      zoskrutkovať < zošróbovať, zošraubovať, sešroubovať; sponkovať; nastreľovať; tĺcť; pritĺcť; natĺcť; stĺcť
      pozbíjať; osedlať
    `,
    treat: `
      impregnovať; moriť; obiť; podbiť; podbíjať; obíjať; zadoskovať; napúšťať
      vystužiť < vyštajfovať, zaarmovať, vyarmovať, naarmovať, doarmovať, zaštajfnúť; pobiť; pobíjať; vydoskovať
      naimpregnovať < nabochemitovať, obochemitovať; zavetrovať
    `,
    process: `
      píliť; hobľovať; tesať; dlabať; skrátiť; čapovať; zarezať; prirezať; dorezať; rozrezať < rozflexovať, rozfiknúť
      narezávať; skracovať; zakampovať; kampovať; zadlabať; začapovať; preplátovať; plátovať; ohobľovať; zhobľovať
      rozpíliť; popíliť; prirezávať; dorezávať; zarezávať
    `,
  },
};
