import type { Trade } from './trade';

export const WINDOWS: Trade = {
  nouns: {
    compound: `
      montážna pena = pena, polyuretánová pena, nízkoexpanzná pena < purpena, PUR pena, purka, montážka
      chemická kotva = chemická malta < chémia; pištoľová pena; čistič [peny]; sklenársky tmel < git; neutrálny silikón
      hybridný tmel; polyuretánový tmel < polyuretán
    `,
    product: `
      okno < oblok(stem=oblok); strešné okno; strešné okno [Velux] < velux
      dvere < dveře(dlaň plural gen.pl=dveří)
      zárubňa < zárubeň(dlaň stem=zárubň), futro; obložková zárubňa < obložka; dverové krídlo = dverné krídlo; parapet = parapetná doska
      prah; kľučka; zámok; pánt; sklo = izolačné sklo, trojsklo, dvojsklo; garážová brána; žalúzia; roleta
      sieť [proti hmyzu] < sieťka, sieťka [proti hmyzu]; okenná páska = parotesná páska, paropriepustná páska
      kompresná páska < komprimačka; okenná skrutka < turbošrób, turboskrutka; krycia lišta; presklená stena
      posuvný portál = portál; vložka [zámku] < fabka; samozatvárač < brano; okenná kotva; podkladový profil; markíza
      balkónové dvere < balkónovky(žena plural); vchodové dvere < vchodovky(žena plural); francúzske okno; okenné krídlo
      okenný rám; rozširovací profil; zasklievacia lišta; zasklievacia podložka; kotviaci plech; rámová hmoždinka
      krytka; dverová zarážka = zarážka; priezor; pohon; vodiaca koľajnica = koľajnica; okenica; sekčná brána
      okenná fólia; plexisklo
    `,
    machine: `
      vákuový zdvihák = vákuová prísavka; sklenársky manipulátor; sklenársky robot
    `,
  },
  verbs: {
    remove: `
      vyvesiť; vyskliť
    `,
    handle: `
      nastavovať < štelovať; zoradiť
    `,
    install: `
      nasádzať; vsádzať; usádzať
    `,
    process: 'zapeniť; zapeňovať',
    treat: `
      peniť; vypeniť; zaskliť; zasklievať; vyklinovať
    `,
  },
};
