import type { Trade } from './trade';

export const PLASTER: Trade = {
  nouns: {
    compound: `
      omietka(surface) = omietková zmes < omítka, vakovka; jadrová omietka(surface) < jadro, jadrovka
      štuková omietka(surface) < štuk, štuka, štukovka, fajnovka; sadrová omietka(surface) < sadrovka
      sadrová omietka [Rotband] < rotband; mozaiková omietka; mozaiková omietka [Marmolit] < marmolit
      fasádna omietka < šúchanka, zatieranka, brizolit; cementový prednástrek = prednástrek, cementový postrek < špric
      stierka(surface) = stierková hmota < glet; adhézny mostík = kontaktný mostík < betonkontakt, betónkontakt
      vápennocementová omietka(surface) < vápenocementovka, vépéceška; silikónová omietka(surface) < silikónovka
      silikátová omietka(surface) < silikátka, silikátovka; akrylátová omietka(surface) < akrylátka
      sanačná omietka(surface) < sanačka; vápenná omietka(surface) < vápenka; hlinená omietka(surface)
      strojová omietka(surface) < strojovka; tepelnoizolačná omietka(surface) < termoomietka; dekoratívna stierka
      vyrovnávacia hmota; opravná hmota; zmes; kontaktný náter < kontakťák; podkladový náter < podnáter; spevňovač
    `,
    product: `
      omietnik = omietacia lišta; rabicové pletivo < rabica, rabic; omietková sieťka; trstinová rohož; keramické pletivo
      ozdobná lišta
    `,
    machine: `
      omietací stroj = strojová omietačka < omietačka, péefťéčko, péefťéčka, péeftéčko, péeftéčka, PFT(indeclinable mesto); odvlhčovač = vysúšač
      ohrievač = teplovzdušný agregát < teplomet, delo; silomat; hladička [omietok] < filcovačka; omietacie čerpadlo
      brúska [na omietku]; naftový ohrievač < naftové delo
    `,
  },
  verbs: {
    handle: `
      zrezať; zrezávať; zdrsňovať; vlhčiť; zahladzovať
    `,
    install: `
      nahodiť; nahadzovať; nahádzať; hádzať; nastriekať
    `,
    treat: `
      omietnuť < ovakovať, omítnuť, zavakovať, vyvakovať; omietať < vakovať, omítať; štukovať; stierkovať < gletovať
      striekať < špricovať; filcovať; začistiť; začisťovať; zatrieť; zatierať; vyspravovať; prestierkovať; preštukovať
      šúchať
    `,
  },
};
