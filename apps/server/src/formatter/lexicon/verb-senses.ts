const COATING =
  /object:compound:.*(?:omietk|malta|stierk|lepidlo|náter|nástrek|postrek|hmota|farba|tmel|izolácia|silikón|lak|mostík)/;

/**
 * Verbs whose standard equivalent depends on the clause. The cue is matched against the clause's subject, objects and
 * instrument, each written as `role:category:term`, then `location` for any place and `target` for one between, under
 * or above others. The first match applies.
 */
export const VERB_SENSES: [spokenVerbs: string[], cue: RegExp, standardVerb: string][] = [
  [['liať'], /object:compound:betón/, 'ukladať'],
  [['naliať', 'vyliať'], /object:compound:betón/, 'uložiť'],
  [['liať'], /^weather$/, 'pršať'],
  [['dať', 'hodiť'], /object:product.*target/, 'uložiť'],
  [['dať', 'hodiť'], /object:(?:compound|product|quantity)/, 'použiť'],
  [['dať'], /object:part:vrstva/, 'naniesť'],
  [['dať'], /object:(?:general|part):.*location/, 'umiestniť'],
  [['dávať'], /object:(?:compound|quantity)/, 'používať'],
  [['dávať'], /object:product/, 'osádzať'],
  [['nahádzať'], /object:compound:(?:piesok|štrk|cement|zemina|kamen)/, 'nasypať'],
  [['ťahať'], /object:compound:asfaltová zmes/, 'ukladať'],
  [['ťahať', 'naťahovať', 'hádzať'], COATING, 'nanášať'],
  [['natiahnuť'], /object:compound:asfaltová zmes/, 'položiť'],
  [['natiahnuť', 'nahodiť', 'nahádzať'], COATING, 'naniesť'],
  [['ťahať', 'naťahovať'], /object:product(?!.*instrument:machine)/, 'ukladať'],
  [['natiahnuť', 'naťahať'], /object:product:.*(?:kábel|vodič|rúr|chránička)/, 'uložiť'],
  [['natiahnuť'], /object:product:.*(?:fólia|textília)/, 'položiť'],
  [['zavesiť'], /object:product/, 'namontovať'],
  [['ťahať'], /instrument:machine:.*čerpadlo/, 'odčerpávať'],
  [['prejsť', 'prebehnúť', 'ubiť'], /instrument:machine:.*(?:vibr|valec)/, 'zhutniť'],
  [['nabiť'], /object:product:(?!hmoždinka)/, 'pribiť'],
  [['nabiť'], /object:product/, 'osadiť'],
  [['zvýšiť'], /subject:(?:compound|product|quantity)/, 'zostať'],
  [['pustiť'], /object:machine/, 'spustiť'],
  [['zhodiť'], /object:general/, 'odstrániť'],
  [['robiť'], /object:general:(?:hluk|prach|neporiadok|problém)/, 'spôsobovať'],
  [['robiť'], /object:pronoun/, 'robiť'],
  [['robiť'], /object:/, 'realizovať'],
  [['robiť'], /^/, 'pracovať'],
  [['spraviť', 'urobiť'], /object:\w+:.*(?:skúška|revízia|kontrola|oprava|obhliadka|meranie)/, 'vykonať'],
  [['spraviť', 'urobiť'], /object:/, 'zrealizovať'],

  [['dôjsť', 'nabehnúť'], /subject:(?:person|machine|organization)/, 'prísť'],
  [['ísť'], /^instrument:machine:(?!.*vozidlo)/, 'pokračovať'],
  [['zbaliť', 'zabaliť'], /^(?!.*object)/, 'skončiť'],
  [['točiť'], /object:machine/, 'striedať'],
  [['odísť'], /subject:general:(?:motor|ložisko)/, 'zlyhať'],
];
