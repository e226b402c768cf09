/**
 * Verbs that form one meaning with nearby words, written as `verbs words > standard verb words`. The verbs match in any
 * form, and `a|b` accepts either word. "sa" and "si" can stand apart from the other words.
 */
export const PHRASAL_VERBS = `
  dať|zobrať|vziať dole|dolu > odstrániť; dávať|brať dole|dolu > odstraňovať; dať preč|von > odstrániť
  dávať preč|von > odstraňovať; dať do poriadku|kopy|richtiku|pucu > opraviť
  dávať do poriadku|kopy|richtiku > opravovať; dať vedieť|echo > oznámiť; nechať tak > ponechať bez zmeny
  zabaliť|zapichnúť|zbaliť|odpískať|zalomiť|zaklincovať to > ukončiť práce; baliť to > ukončovať práce
  vykašľať|vysrať|vyprdnúť|vybodnúť|vykašlať sa na to > prerušiť práce; seknúť s tým > prerušiť práce
  dať|spraviť|urobiť si pauzu|prestávku|pauzičku|oddych > prerušiť práce; vypovedať službu|poslušnosť > zlyhať
  vykašľať|vykašlať|vysrať|vyprdnúť|vybodnúť sa na pracovníkov > porušiť dohodu; hodiť na hlavu > odmietnuť
  dať zelenú > udeliť súhlas; vypustiť dušu > zlyhať; otrčiť kopytá > zlyhať; hodiť okom|očkom > pozrieť
  zrovnať so zemou > zbúrať
  byť sa pozrieť|kuknúť|mrknúť > byť na obhliadke; prísť|dôjsť sa pozrieť|kuknúť|mrknúť > prísť na obhliadku
`;
