import { splitWords } from './split-text';

/** The parts of cardinal numerals, without diacritics. */
// prettier-ignore
export const NUMERAL_MORPHEMES: Record<string, number> = {
  nula: 0, jeden: 1, jedna: 1, jedno: 1, jednu: 1, dva: 2, dve: 2, tri: 3, styri: 4, styry: 4, pat: 5, sest: 6,
  sedem: 7, osem: 8, devat: 9, desat: 10, jedenast: 11, dvanast: 12, trinast: 13, strnast: 14, patnast: 15,
  sestnast: 16, sedemnast: 17, osemnast: 18, devatnast: 19, dvadsat: 20, tridsat: 30, styridsat: 40, patdesiat: 50,
  sestdesiat: 60, sedemdesiat: 70, osemdesiat: 80, devatdesiat: 90, sto: 100, tisic: 1000,
  // Colloquial, Czech and eastern forms.
  ctyri: 4, stiri: 4, pet: 5, pejc: 5, sesc: 6, sedm: 7, osm: 8, devet: 9, dzevec: 9, deset: 10, dzesec: 10,
  petnast: 15, dvacat: 20, dvacet: 20, dvacec: 20, tricat: 30, tricet: 30, styricat: 40, padesat: 50, pedesiat: 50,
  sejsc: 6, dzevjec: 9, trycec: 30, trycet: 30, styracec: 40, stiricat: 40, ctyricet: 40, sedesat: 60, sedmdesat: 70,
  osmdesat: 80, devadesat: 90, dvanact: 12, patnact: 15, jedenac: 11, trinac: 13, sesnac: 16, osemnac: 18,
  pejdzesat: 50, sesdzesat: 60, sedemdzesat: 70, osemdzesat: 80, dvanac: 12, petnac: 15, tricec: 30, steracec: 40,
};

/** Numerals that count persons or stand in an oblique case. */
// prettier-ignore
export const INFLECTED_NUMERALS = {
  dvaja: 2, traja: 3, štyria: 4, piati: 5, šiesti: 6, siedmi: 7, ôsmi: 8, deviati: 9, desiati: 10, jedenásti: 11,
  dvanásti: 12, dvoch: 2, troch: 3, štyroch: 4, piatich: 5, šiestich: 6, siedmich: 7, ôsmich: 8, deviatich: 9,
  desiatich: 10, dvanástich: 12, pätnástich: 15, dvadsiatich: 20, tridsiatich: 30, štyridsiatich: 40,
  päťdesiatich: 50, šesťdesiatich: 60, sedemdesiatich: 70, osemdesiatich: 80, deväťdesiatich: 90, jedenástich: 11,
  trinástich: 13, štrnástich: 14, šestnástich: 16, sedemnástich: 17, osemnástich: 18, devätnástich: 19, trinásti: 13,
  štrnásti: 14, pätnásti: 15, dvoma: 2, dvomi: 2, troma: 3, tromi: 3, štyrmi: 4, piatimi: 5, šiestimi: 6, siedmimi: 7,
  ôsmimi: 8, deviatimi: 9, desiatimi: 10, oba: 2, obe: 2, obaja: 2, oboch: 2, oboma: 2, obidva: 2, obidve: 2,
  obidvaja: 2, dvoje: 2, troje: 3,
  dvanástimi: 12, pätnástimi: 15, dvadsiatimi: 20, tridsiatimi: 30, štyridsiatimi: 40, päťdesiatimi: 50, obidvoch: 2,
};

export const FRACTIONS = new Map(Object.entries({ pol: 0.5, stvrt: 0.25, tristvrte: 0.75, poldruha: 1.5 }));

/** The numerals that count repetitions, from 1 to 10. */
export const MULTIPLICATIVE_NUMERALS = splitWords(`
  jedenkrát dvakrát trikrát štyrikrát päťkrát šesťkrát sedemkrát osemkrát deväťkrát desaťkrát
`);

/** The ordinals of clock hours, from 1 to 20. */
export const HOUR_ORDINALS = splitWords(`
  jednej druhej tretej stvrtej piatej siestej siedmej osmej deviatej desiatej jedenastej dvanastej trinastej strnastej
  patnastej sestnastej sedemnastej osemnastej devatnastej dvadsiatej
`);

/** Rewrites of the stem of a numeral noun ("osmič-ka") to its cardinal ("osem"). */
export const SIZE_STEMS: [RegExp, string][] = [
  [/jednot$/, 'jeden'],
  [/dvoj$/, 'dva'],
  [/troj$/, 'tri'],
  [/stvor$/, 'styri'],
  [/sedmic$/, 'sedem'],
  [/osmic$/, 'osem'],
  [/^(sto)?desiat$/, '$1desat'],
  [/dsiat$/, 'dsat'],
  [/stov$/, 'sto'],
];

// prettier-ignore
export const DIGIT_COUNT_BY_DENOMINATOR = new Map([
  ['desatina', 1], ['desatiny', 1], ['desatin', 1],
  ['stotina', 2], ['stotiny', 2], ['stotin', 2],
  ['tisicina', 3], ['tisiciny', 3], ['tisicin', 3],
]);
