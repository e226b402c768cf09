/**
 * Verbs whose standard equivalent depends on the clause. The cue is matched against the clause's subject, objects and
 * instrument, each written as `role:category:term`. The first match applies.
 */
export const VERB_SENSES: [spokenVerbs: string[], cue: RegExp, standardVerb: string][] = [
  [['liať'], /object:compound:betón/, 'ukladať'],
  [['naliať', 'vyliať'], /object:compound:betón/, 'uložiť'],
  [['liať'], /^weather$/, 'pršať'],
  [['dať', 'hodiť', 'šupnúť', 'capnúť'], /object:(?:compound|product|quantity)/, 'použiť'],
  [['dávať'], /object:(?:compound|quantity)/, 'používať'],
  [['dávať'], /object:product/, 'osádzať'],
  [['ťahať', 'naťahovať', 'hádzať'], /object:compound/, 'nanášať'],
  [['natiahnuť', 'nahodiť', 'nahádzať'], /object:compound/, 'naniesť'],
  [['ťahať', 'naťahovať'], /object:product/, 'ukladať'],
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
  [['robiť'], /object:/, 'realizovať'],
  [['robiť'], /^/, 'pracovať'],
  [['spraviť', 'urobiť'], /object:/, 'zrealizovať'],
  [['chcieť'], /subject:person(?!.*infinitive)/, 'požadovať'],
  [['dôjsť'], /subject:(?:person|machine)/, 'prísť'],
];
