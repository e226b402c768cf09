import type { Trade } from './trade';

export const PLASTER: Trade = {
  nouns: {
    compound: `
      omietka(surface) = omietková zmes < omítka, vakovka; jadrová omietka(surface) < jadro, jadrovka
      štuková omietka(surface) < štuk, štuka, štukovka, fajnovka; sadrová omietka(surface) < sadrovka
      sadrová omietka [Rotband] < rotband; mozaiková omietka < marmolit
      fasádna omietka < šúchanka, zatieranka, brizolit; cementový prednástrek = prednástrek, cementový postrek < špric
      stierka(surface) = stierková hmota < glet; adhézny mostík = kontaktný mostík < betonkontakt, betónkontakt
    `,
    product: `
      omietnik = omietacia lišta; rabicové pletivo < rabica, rabic
    `,
    machine: `
      omietací stroj = strojová omietačka < omietačka, péefťéčko, PFT(indeclinable mesto); odvlhčovač = vysúšač
      ohrievač = teplovzdušný agregát < teplomet, delo; silomat
    `,
  },
  verbs: {
    install: `
      nahodiť; nahadzovať; nahádzať; hádzať; nastriekať
    `,
    treat: `
      omietnuť < ovakovať; omietať < vakovať; štukovať; stierkovať < gletovať; striekať < špricovať; filcovať; začistiť
      začisťovať; zatrieť
    `,
  },
};
