import type { Vocabulary } from '../vocabulary';

export const PAINTING: Vocabulary = {
  nouns: {
    compound: `
      farba = maliarska farba < barva, farbička, farbisko, fajba; farba [Primalex] < primalex, primalexka
      farba [Jupol] < jupol; farba [Dulux] < dulux; fasádna farba < fasádka; latexová farba < latex
      syntetická farba < syntetika, syntetka; náter(incidental)
      základný náter = základná farba < základovka, základovačka, základák, podkladovka, gruntovka, suřík, mínium
      antikorózny náter = antikorózny základ; abrazivo; protiplesňový prípravok = prípravok < savo; lak
      lazúra < lazúrka, lazurovací lak; lazúra [Luxol] < luxol; email < emailka, emajl; riedidlo < ředidlo
      tónovacia pasta = pigment < tónovadlo, tóner; vosk; odstraňovač; tužidlo; hydrofóbny náter; vápenné mlieko
      protipožiarny náter; odhrdzovač < odrezovač; odmasťovač; disperzná farba < disperzia, disperzka
      olejová farba < olejovka; vrchný náter; farba [Farmal] < farmal; farba [Hammerite] < hammerit, hamerit
      farba [Balakryl] < balakryl; farba [Slovakryl] < slovakryl; izolačný náter; maliarska stierka
      tónovacia farba < tónovačka; technický benzín; acetón; lieh; hlinka; zinkový sprej; značkovací sprej = sprej
      maliarske mydlo; bezfarebný lak; konzervačný náter; interiérová farba < interiérovka
      umývateľná farba < umývateľka; akrylátová farba < akrylátovka; silikátová farba; silikónová farba; vápenná farba
      vodou riediteľná farba < vodovka, vodouriediteľka; farba [Hetmal] < hetmal; farba [Remal] < remal
      farba [Sadakrin] < sadakrin; farba [Industrol] < industrol; farba [Alkyton] < alkyton; farba [Eternal] < eternal
      farba [Caparol] < caparol; antikorózna farba < antikorka, antikorózka; radiátorová farba; tabuľová farba
      magnetická farba; zinková farba; krycia farba; vrchná farba < vrchovka
      dvojzložková farba < dvojzložka, dvojzložkovka; protiplesňový náter < protiplesňovka, protiplesňák
      hrubovrstvová lazúra; tenkovrstvová lazúra; lazúra [Xyladecor] < xyladecor; lodný lak; nitroriedidlo
      syntetické riedidlo; terpentín; toluén; odstraňovač [náterov]; odstraňovač [grafitov]; antigrafitový náter
      lepidlo [na tapety]; farbivo; maliarsky tmel; saponát
    `,
    product: `
      maliarska páska = krycia páska, maskovacia páska < krepovka, krepka, krepová páska, maskovačka, papierovka,
        malířská páska, lepiačka
      zakrývacia fólia = krycia fólia < zakrývačka, maliarsky igelit; tapeta
      brúsny papier(incidental) < šmirgeľ(stem=šmirgľ), šmirglák, šmirgľový papier, šmirgl(stroj), šmirgeľpapier,
        smirek(stem=smirk)
      rezný kotúč(incidental) = diamantový kotúč < diamanťák; vrták(incidental) < vrtáčik, vidiák; kartón
      zakrývacia plsť(kosť); brúsna mriežka; brúsny kotúč = lamelový kotúč < lamelák; sklovláknitá tapeta; fototapeta
      zakrývací papier; vlnitá lepenka; lepiaca páska < izolepa; pílový list; vŕtacia korunka(incidental) = korunka
      obojstranná páska < obojstranka; textilná páska < kobercovka; maliarska fólia; brúsna hubka
      vliesová tapeta < vlieska; vinylová tapeta; maliarsky vlies = vlies; stropná lišta
    `,
    machine: `
      striekacie zariadenie = striekacia pištoľ(dlaň) < airless, erles, striekačka, airlesska, erleska, airleska,
        stříkačka, wagner, graco, striekačka [na farbu], striekacia mašina, striekací stroj, bezvzduchovka
      vysokotlakový čistič = tlakový čistič < vapka, wapka, karcher, vapko, wap, vap, kercher, kärcherka,
        tlaková umývačka, vysokotlak, vysokotlakovka, vapkovačka
      parný odstraňovač [tapiet]; značkovací stroj < značkovačka, lajnovačka; parný čistič < parák, naparovač
    `,
  },
  verbs: {
    handle: `
      odhrdzaviť; odmasťovať; oprašovať
      znečistiť < zafŕkať, zasviniť, zababrať, zaprasiť, zasrať, ofŕkať, pofŕkať, zadrbať, zafúľať, zagebriť,
        zaflákať, zacápať, ocápať, dofŕkať, osrať, zadrístať, pokydať, okydať
    `,
    treat: `
      maľovať < malovať; vymaľovať < vymalovať
      natrieť < opatlať, omatlať, oštetkovať, naštetkovať, pošmudlať, naluxolovať, oluxolovať, preluxolovať,
        naprimalexovať
      natierať < natírať; pretrieť < prepatlať, prematlať, preštetkovať, prelíznuť; lakovať; valčekovať; tapetovať
      bieliť; olepiť; olepovať; premaľovať; namaľovať; pretierať; vystriekať; prestriekať; tónovať; lazúrovať
      zamaskovať; základovať; vybieliť; nalakovať < nalakýrovať; zafarbiť; nafarbiť; farbiť
    `,
    remove: `
      škrabať; oškrabať; zoškrabať; zmyť; zoškrabovať; oškrabávať; opáliť; opaľovať
    `,
  },
};
