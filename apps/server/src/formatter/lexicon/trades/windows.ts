import type { Trade } from './trade';

export const WINDOWS: Trade = {
  nouns: {
    compound: `
      montážna pena = pena, polyuretánová pena, nízkoexpanzná pena < purpena, PUR pena, purka, montážka
      chemická kotva = chemická malta < chémia
    `,
    product: `
      okno; strešné okno < velux; dvere; zárubňa < zárubeň(dlaň stem=zárubň), futro; obložková zárubňa < obložka
      dverové krídlo; parapet = parapetná doska; prah; kľučka; zámok; pánt; sklo = izolačné sklo, trojsklo, dvojsklo
      garážová brána; žalúzia; roleta; sieť [proti hmyzu] < sieťka, sieťka [proti hmyzu]
      okenná páska = parotesná páska, paropriepustná páska; kompresná páska < komprimačka
      okenná skrutka < turbošrób, turboskrutka; krycia lišta; presklená stena; posuvný portál = portál
      vložka [zámku] < fabka; samozatvárač < brano; okenná kotva; podkladový profil; markíza
    `,
    machine: `
      vákuový zdvihák = vákuová prísavka
    `,
  },
  verbs: {
    treat: `
      peniť; zapeniť; vypeniť; zapeňovať; zaskliť; zasklievať; vyklinovať
    `,
  },
};
