import { DIALECT_WORDS } from './dialect';

const SPOKEN_SYMBOLS = `
  čiarka > ,; bodka > .; dvojbodka > :; otáznik > ?; výkričník > .; nový riadok|odsek > .; nová veta > .
  stupeň|stupne|stupňov celzia > °C
`;

const QUANTITIES = `
  pol druha > poldruha; tri štvrte > trištvrte; polkubíka > pol kubíka; polpalety > pol palety; polvreca > pol vreca
  polmetra > pol metra; poltony > pol tony; pollitra > pol litra; polkila > pol kila; polvedra > pol vedra
  dvaapolka|dvaapolku|dvaapolky|dvaapol|dveapol > 2,5; jedenapolka|jedenapolku|jedenapolky|jedenapol > 1,5
  meter na meter > 1x1 m; dokopy|dohromady > spolu; suma sumárum > spolu; všehovšudy > spolu; plus mínus > približne
  vecej > viac; viac menej > približne; cirka|circa|bratu|bajočko|voko > približne; od oka > odhadom
  tak akurát > presne
  akurát tak > presne; necelý|necelá|necelú|necelé|necelých > takmer; niečo cez|vyše > vyše; čosi cez|vyše > vyše
  na dvakrát|nadvakrát > dvakrát; na trikrát > trikrát; kopec|hafo|mrte|fúúra|habadej|kvantum > veľa
  trocha|trošku|trošička|trošičku|trošíčku|máličko > trochu; zopár|pár > niekoľko
  tých pár > niekoľko; tucet > 12; pol tucta > 6; dva tucty > 24; fí > priemer
`;

const CORRECTIONS = `
  čo to hovorím|trepem|kecám|táram|vravím|melem|splietam > pardon; čo hovorím|trepem|kecám|táram > pardon
  chcel|chcela som povedať > pardon; lepšie|presnejšie povedané > pardon; alebo nie > pardon; či vlastne > pardon
  alebo vlastne > pardon; nie nie > pardon; zle hovorím|vravím > pardon; pomýlil som sa > pardon; beriem späť > pardon
  moment|momentík|blbosť|omyl|kecám|klamem|táram|trepem|čakaj|počkej|hopla|sorráč|resp > pardon
  , oprava , > , pardon ,;
`;

const ADVERBS = `
  poobede|poobedu > popoludní; po obede > popoludní; doobeda|doobedu > dopoludnia; naobed > na obed
  zrána|ráničko > ráno; furt|fúrt|furtom|ustavične > stále; furt dokola > opakovane
  mailom|emailom|mejlom > e-mailom; lebo > pretože; vraj > údajne
  zas|zasa|zase|zaseže > opäť
  moc|strašne|hrozne|kurevsky|sakramentsky|pekelne|brutálne|šialene|príšerne|desne|svinsky|fest|mega > veľmi
  ako|jak z krhly|konvy|cievky|vedra > výdatne; len-len > s ťažkosťami; raz dva > rýchlo; šup šup > rýchlo
  fofrom|švihom|cvalom > rýchlo; komplet|nakomplet|kompletka > kompletne; totálne|totál > úplne; nonstop > nepretržite
  v kuse > nepretržite; na jeden šup|záťah > naraz; jedným vrzom|šmahom > naraz
  napokon > nakoniec; ihneď|hned|hneďka|zaraz > hneď; z fleku > hneď; jakživ > nikdy
  ledva|ledvaže|horko-ťažko|ledva-ledva|taktak > s ťažkosťami; horko ťažko > s ťažkosťami; len tak tak > s ťažkosťami
  ako-tak|jakž-takž > čiastočne; jakž takž > čiastočne; halabala|odfláknuto|ledabolo|lajdácky > nedbalo
  hala bala > nedbalo; na fest > napevno; nafest > napevno; na blint > naslepo
  fajn|parádne|fešne|bezva|príma > dobre; blbo > zle; pomaličky|pomalinky > pomaly; pekne krásne > postupne
  na chlp|fous > presne; na knap > tesne; naknap > tesne; do foroty > do zásoby; vo forote > v zásobe
  za pochodu > priebežne; na poslednú chvíľu > tesne pred termínom
  ako|jak kone|kôň|mulice|somári|somár|blázni|blbci|debili|otroci > intenzívne
  ako|jak diví|šialení|hovädá|draci|mravce|včeličky|fretky > intenzívne
  ako|jak sviňa|hovado|prasa|blázon|šľak|hrom|divé|fras|hovno|čert|kráva|krava|bič|kokot|piča > veľmi
  jeden|jedna|jedno za druhým|druhou > postupne; ručne stručne > ručne; pre sichr|istotku > pre istotu
`;

const STATES = `
  v pohode|poho|cajku|porádku|pořádku|pohodičke|richtiku|oukeji > v poriadku; ok|tiptop|tip-top > v poriadku
  všetko okej|oukej > všetko v poriadku; je okej|oukej > je v poriadku; sú okej|oukej > sú v poriadku
  bolo okej|oukej > bolo v poriadku; bol okej|oukej > bol v poriadku; bola okej|oukej > bola v poriadku
  je to okej|oukej > je to v poriadku; bolo to okej|oukej > bolo to v poriadku
  tip top > v poriadku; na hovno|prd|figu|nič|houby|draka|kočku > nevyhovujúce; nanič|naprd|nahovno > nevyhovujúce
  v keli|riti|prdeli|háji|čudu|ťahu|piči > mimo prevádzky; kaput > mimo prevádzky
  mimo hry > mimo prevádzky; fuč > preč; ani ťuk > nefunguje; bola kosa > bola zima
  je kosa > je zima; do vágy|vasra|vodováhy|vasrvágy > do roviny; do lajny > do línie; vo vinkli > v pravom uhle
  do vinkla|vinklu > do pravého uhla; mimo vinkla|vinkel > mimo pravého uhla; z vinkla > z pravého uhla
  je na péenke|maródke|marodke|pn|pnke > je práceneschopný; sú na péenke|maródke|marodke|pn|pnke > sú práceneschopní
   na mraky|maděru|cimpr|kašu|sračky > úplne
`;

const PREDICATES = `
  myslím|dúfam|dúfame|tipujem|rátam|odhadujem , že > predpokladá sa , že; neviem|nevieme , či > nie je isté , či
  myslím|dúfam|dúfame|tipujem|rátam|odhadujem že > predpokladá sa že; neviem|nevieme či > nie je isté či
  myslím si že > predpokladá sa že; , myslím|tuším , > asi; tuším > asi; presne neviem > presný údaj nie je známy
  trebalo > bolo potrebné; bolo treba > bolo potrebné; bude treba > bude potrebné; netreba > nie je potrebné
  treba > je potrebné; je treba > je potrebné; nebolo treba > nebolo potrebné; nebude treba > nebude potrebné
  dali sme dokopy > opravili sme; dal dokopy > opravil; dali sme si obed > obedovali sme
  sme si dali obed > sme obedovali; dali si obed > obedovali sme; fajront o > skončili sme o
  fajront|padla bol|bola > skončili sme; padla o > skončili sme o; bol|bola fajront|padla > skončili sme
  dali|mali sme fajront|padla > skončili sme; dali|mali fajront|padla > skončili
  zobralo|zhltlo|vzalo|zožralo|zjedlo|zabralo|spapalo|vypilo|spolklo|zhltalo|vcuclo|vycuclo|zlízlo to > išlo na to
  zobralo|zhltlo|vzalo|zožralo|zjedlo|vypýtalo si|nám to > išlo na to; sa na to vykašlal|vysral|vyprdol > to nevykonal
  sa na to vykašlali|vysrali|vyprdli > to nevykonali
  sme sa na to vykašlali|vykašľali|vysrali|vyprdli > sme prerušili práce
`;

const CONJUNCTIONS = `
  tým pádom > takže; kvôli tomu že > pretože; preto lebo > pretože; nakoľko > keďže; i keď > hoci; aj keď > hoci
  zatiaľ čo > kým; len čo > akonáhle; hneď ako > akonáhle; akurát že > ale; až na to že > ale
  , blbec|debil|idiot|kretén|somár|hajzel|magor|chuj|kokot|trkvas|potvora|mrcha|sviňa , > ,;
`;

/** The speaker and the crew after a preposition. */
const FIRST_PERSON_PRONOUNS = `
  u nás > na stavbe; k nám > na stavbu; s nami > s pracovníkmi; po nás > po pracovníkoch; pre nás > pre pracovníkov
  od nás > od pracovníkov; na nás > na pracovníkov; za nami > za pracovníkmi; pred nami > pred pracovníkmi
  pri nás > pri pracovníkoch; bez nás > bez pracovníkov; z nás > z pracovníkov; vedľa nás > vedľa pracoviska
  nad nami > nad pracoviskom; pod nami > pod pracoviskom; okolo nás > okolo pracoviska; kvôli nám > kvôli pracovníkom
  so mnou > s pracovníkom; za mnou > za pracovníkom; u mňa > u pracovníka; odo mňa > od pracovníka
  ku mne > k pracovníkovi; na mňa > na pracovníka; pre mňa > pre pracovníka; podľa mňa|nás > pravdepodobne
`;

/**
 * Fixed phrases and their replacements, which are matched word by word before any other stage. `a|b` accepts either
 * word, and each word also matches without its diacritics.
 */
export const IDIOMS = [
  SPOKEN_SYMBOLS,
  QUANTITIES,
  CORRECTIONS,
  ADVERBS,
  STATES,
  PREDICATES,
  CONJUNCTIONS,
  FIRST_PERSON_PRONOUNS,
  DIALECT_WORDS,
].join(';');
