import type { Gender } from '../morphology/grammar';

function createClass(gender: Gender, endings: string): { gender: Gender; endings: string[] } {
  return { gender, endings: endings.split(' ').map((ending) => ending.replace('-', '')) };
}

/** The school paradigms. The endings follow the order of `SLOTS`; a hyphen is the zero ending. */
export const DECLENSION_CLASSES = {
  chlap: createClass('animate', '- a ovi a ovi om i ov om ov och mi'),
  hrdina: createClass('animate', 'a u ovi u ovi om i ov om ov och ami'),
  dub: createClass('masculine', '- u u - e om y ov om y och mi'),
  stroj: createClass('masculine', '- a u - i om e ov om e och mi'),
  žena: createClass('feminine', 'a y e u e ou y - ám y ách ami'),
  ulica: createClass('feminine', 'a e i u i ou e - iam e iach ami'),
  dlaň: createClass('feminine', '- e i - i ou e í iam e iach ami'),
  kosť: createClass('feminine', '- i i - i ou i í iam i iach ami'),
  mesto: createClass('neuter', 'o a u o e om á - ám á ách ami'),
  srdce: createClass('neuter', 'e a u e i om ia - iam ia iach ami'),
  vysvedčenie: createClass('neuter', 'ie ia iu ie í ím ia í iam ia iach iami'),
};

export type DeclensionClass = keyof typeof DECLENSION_CLASSES;

export const HARD_ADJECTIVE_ENDINGS = 'ý á é ého ému om ým ú ej ou é í ých ými'.split(' ');

export const SOFT_ADJECTIVE_ENDINGS = 'í ia ie ieho iemu om ím iu ej ou ie í ích ími'.split(' ');

export const POSSESSIVE_ENDINGS = ['', ...'a o ho mu om ým u ej ou e i ých ými'.split(' ')];
