import type { Trade } from './trade';

export const PAINTING: Trade = {
  nouns: {
    compound: `
      farba = maliarska farba < barva, farbička; farba [Primalex] < primalex; farba [Jupol] < jupol
      farba [Dulux] < dulux; fasádna farba < fasádka; latexová farba < latex; syntetická farba < syntetika; náter
      základný náter = základná farba < základovka; antikorózny náter = antikorózny základ; abrazivo; protiplesňový prípravok = prípravok < savo; lak
      lazúra; lazúra [Luxol] < luxol; email; riedidlo; tónovacia pasta = pigment; vosk; odstraňovač; tužidlo
      hydrofóbny náter; vápenné mlieko; protipožiarny náter; odhrdzovač; odmasťovač
      disperzná farba < disperzia, disperzka; olejová farba < olejovka; vrchný náter; farba [Farmal] < farmal
      farba [Hammerite] < hammerit; farba [Balakryl] < balakryl; farba [Slovakryl] < slovakryl; izolačný náter
      maliarska stierka; tónovacia farba < tónovačka; technický benzín; acetón; lieh; hlinka; zinkový sprej
      značkovací sprej = sprej; maliarske mydlo; bezfarebný lak; konzervačný náter
    `,
    product: `
      maliarska páska = krycia páska, maskovacia páska < krepovka; zakrývacia fólia = krycia fólia; tapeta
      brúsny papier < šmirgeľ(stem=šmirgľ), šmirgel(stem=šmirgl stroj); rezný kotúč = diamantový kotúč; vrták; kartón
      zakrývacia plsť(kosť); brúsna mriežka; brúsny kotúč = lamelový kotúč; sklovláknitá tapeta; fototapeta
      zakrývací papier; vlnitá lepenka; lepiaca páska; pílový list; vŕtacia korunka = korunka
    `,
    machine: `
      striekacie zariadenie = striekacia pištoľ(dlaň) < airless, erles, striekačka
      vysokotlakový čistič = tlakový čistič < vapka, wapka, karcher, kärcher; parný odstraňovač [tapiet]
      značkovací stroj
    `,
  },
  verbs: {
    handle: `
      odhrdzaviť; odmasťovať; oprašovať
      znečistiť < zafŕkať, zasviniť, zababrať, zaprasiť, zasrať, ofŕkať, pofŕkať, zadrbať
    `,
    treat: `
      maľovať; vymaľovať; natrieť; natierať < natírať; pretrieť; lakovať; valčekovať; tapetovať; bieliť; olepiť
      olepovať; premaľovať; namaľovať; pretierať; vystriekať; prestriekať; tónovať; lazúrovať; zamaskovať; základovať
      vybieliť
    `,
    remove: `
      škrabať; oškrabať; zoškrabať; zmyť; zoškrabovať; oškrabávať; opáliť; opaľovať
    `,
  },
};
