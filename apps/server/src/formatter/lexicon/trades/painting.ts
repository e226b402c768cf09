import type { Trade } from './trade';

export const PAINTING: Trade = {
  nouns: {
    compound: `
      farba = maliarska farba < barva; farba [Primalex] < primalex; farba [Jupol] < jupol; farba [Dulux] < dulux
      fasádna farba < fasádka; latexová farba < latex; syntetická farba < syntetika; náter
      základný náter = základná farba < základovka; antikorózny náter; protiplesňový prípravok = prípravok < savo; lak
      lazúra; lazúra [Luxol] < luxol; email; riedidlo; tónovacia pasta = pigment; vosk; odstraňovač; tužidlo
      hydrofóbny náter; vápenné mlieko; protipožiarny náter; odhrdzovač; odmasťovač
    `,
    product: `
      maliarska páska = krycia páska, maskovacia páska < krepovka; zakrývacia fólia = krycia fólia; tapeta
      brúsny papier < šmirgeľ(stem=šmirgľ), šmirgel(stem=šmirgl stroj); rezný kotúč = diamantový kotúč; vrták; kartón
      zakrývacia plsť(kosť)
    `,
    machine: `
      striekacie zariadenie = striekacia pištoľ(dlaň) < airless, erles, striekačka
      vysokotlakový čistič = tlakový čistič < vapka, wapka, karcher, kärcher
    `,
  },
  verbs: {
    treat: `
      maľovať; vymaľovať; natrieť; natierať; pretrieť; lakovať; valčekovať; tapetovať; bieliť; olepiť; olepovať
    `,
    remove: `
      škrabať; oškrabať; zoškrabať; zmyť
    `,
  },
};
