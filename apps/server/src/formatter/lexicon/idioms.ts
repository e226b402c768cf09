import { splitWords } from '../dictionary/parse-entries';
import { createAdjectiveForms } from '../morphology/decline-adjective';

/**
 * Both lists are matched word by word, before any other stage. `a|b` accepts either word, and each word also matches
 * without its diacritics.
 */

const SWEARING_ADJECTIVES = splitWords(`
  zasraný zasratý posraný posratý skurvený jebnutý pojebaný vyjebaný drbnutý prekliaty sprostý blbý debilný poondiaty
`)
  .flatMap((adjective) => createAdjectiveForms(adjective))
  .join('|');

export const FILLERS = `
  ${SWEARING_ADJECTIVES}; ten|tá|tú|to|tie|tí ${SWEARING_ADJECTIVES}
  no; nó; noo; hej; akože; proste; prosto; jednoducho; skrátka; ehm; hm; hmm; eee; ee; ééé; éé; aha; nuž; oné; oný; ono
  tak nejak; ten oný; tú onú; to oné; ta co; ta čo; no čo; ta hej; ta nič; ta tak; tak teda; no teda; ako tak
  tak či tak; no veď; ďakujem; dovidenia; dobrý deň; koniec zápisu; no tak; no a; no nič; vieš; viete; vieš čo; vieš ako
  chápeš; rozumieš; že jo; jo; šak; veď; fakt; normálne; reku; okej; oukej; v podstate; v zásade; ako sa hovorí
  ako by som povedal; dajme tomu; povedzme; čo ja viem; paráda; super; bohužiaľ; chvalabohu; a tak ďalej; a hotovo
  to je všetko; to je asi všetko; to je na dnes všetko; a to je všetko; toľko na dnes; čau; ahoj; jasné; jaj; joj; kurva
  kurňa; kurník; kurnik šopa; kua; kurde; kokos; ty kokos; ty vole; sakra; sakriš; dočerta; doprdele; doriti; dopekla
  dofrasa; do frasa|riti|kelu|prdele|piče|pekla|čerta|psej|paroma|boha|šľaka|prčíc|hája|pičky|kotla|prkvančic
  do psej matere; dokelu; dopiče; boha; boha jeho; bohuprisám; pre boha; preboha; ježiš; ježišmária; krucinál; kruci
  krucifix; hergot; himl; fakt už; piči; kokot; jebať
  kurvafix; do paroma; doparoma
  do psej riti; do riti aj s tým; pre pána; prepána; panebože; bože; ježišmarja; kristepane; krista; kriste; došľaka
  dokotla; doboha; dohája; do pičky matere; kurde balans; ja sa poseriem; ty brďo; čo už; čo narobíš; no nazdar; nazdar
  čože; tentok; tento no; takpovediac; ako sa to volá; jak sa to volá; ako vravím; ako hovorím; pravdupovediac; počúvaj
  počuj; hele; vole; mhm; ehmm; eh; hmmm; prosím ťa; to je tak všetko; to je celé; to by bolo všetko
  no a to je tak všetko; na dnes všetko; hotovo dvadsať; ta dobre; no dobre; dobre teda; ta ňe; šak hej; chvála bohu
  vďakabohu; zbohom; sviňa|potvora|mrcha|kurva jedna; hajzel|debil|somár|blbec jeden
`;

export const IDIOMS = `
  čiarka > ,; bodka > .; dvojbodka > :; otáznik > ?; výkričník > .; nový riadok|odsek > .; nová veta > .
  meter|metra|metre|metrov|metroch štvorcový|štvorcového|štvorcové|štvorcových|štvorečných > m²
  meter|metra|metre|metrov|metroch kubický|kubického|kubické|kubických > m³; stupeň|stupne|stupňov celzia > °C
  polhodinu|polhodinku > pol hodiny; pol druha > poldruha; tri štvrte > trištvrte; polkubíka > pol kubíka
  čo to hovorím|trepem|kecám|táram > pardon; chcel|chcela som povedať > pardon; lepšie povedané > pardon
  alebo nie > pardon; či vlastne > pardon; alebo vlastne > pardon; nie nie > pardon; zle hovorím > pardon
  moment|blbosť|omyl|kecám > pardon; zme > sme; sce > ste; dneska|neška|neská|dneskaj|nyní|ňeška > dnes
  jutre|zítra|zitra|zajtrá > zajtra; včéra|včeraj > včera; poobede|poobedu|odpoledne|odpoludnia > popoludní
  po obede > popoludní; doobeda|doobedu|dopoledne > dopoludnia; pak > potom; furt|pořád|porád|fúrt > stále
  lem|jen|jenom|len-len > len; bo|bó|lebo|protože > pretože; bars|barz|moc|strašne|hrozne|děsne > veľmi
  kurevsky|sakramentsky|pekelne|brutálne > veľmi; ešče|ešči|ještě|išče > ešte; dokopy|dohromady > spolu
  vraj|prý > údajne; zas|zasa|zase > opäť; tuná|tuto|tady > tu; teraz|teráz|terazky|ted|teď > teraz
  dačo|voľačo|něco > niečo; dakto|voľakto > niekto; daktorí > niektorí; nist|ništ > nič; kedz|kec|když > keď; jak > ako
  neni|není|nieje > nie je; niesu > nie sú; trocha|kapku > trochu; ta zme|sme|som > tak sme; ta som > tak som
  ta dneska|neška|dnes > dnes; ta ráno > ráno; ta potom > potom; ta še|sa > tak sa; še > sa; dovezli > doviezli
  dovezol|dovezl > doviezol; dovezla > doviezla; privezli|přivezli > priviezli; privezol > priviezol; odvezli > odviezli
  nedovezli > nedoviezli; prišol|přijel > prišiel; došol > došiel; nedošol > nedošiel; odišol > odišiel; išol > išiel; neprišol|nepřijel > neprišiel; cihel|cehli > tehál; dvě > dve
  stě > sto; taky > tiež; hodně|kopec|hafo|mrte > veľa; akorát > práve; spodem > zdola; šrégom|šrégem > šikmo
  vonka > vonku; šiel > išiel; šla > išla; šlo > išlo; šli > išli; dali sme dole|dolu > demontovali sme
  dali dole|dolu > demontovali; dali sme preč > odstránili sme; dali preč > odstránili
  dali sme si pauzu|prestávku > prerušili sme práce; nebul > nebol; nebula > nebola; nebulo > nebolo; nebuli > neboli
  bul > bol; bula > bola; bulo > bolo; buli > boli; mame > máme; trebalo > bolo treba; bolo treba > bolo potrebné
  bude treba > bude potrebné; netreba > nie je potrebné; treba > je potrebné; je treba > je potrebné
  nebolo treba > nebolo potrebné; nebude treba > nebude potrebné
  to zabalili|zapichli|zbalili|odpískali > ukončili práce; zabalili|zapichli|odpískali sme to > ukončili sme práce
  to zabalil|zapichol > ukončil práce; na dvakrát > dvakrát; na trikrát > trikrát
  v pohode|poho|cajku|porádku > v poriadku; ok > v poriadku; ako|jak z krhly|konvy > výdatne
  ako|jak kone|kôň|mulice|somári|somár|blázni|blbci|debili|otroci|diví|šialení|hovädá > namáhavo
  ako|jak sviňa|hovado|prasa|blázon|šľak|hrom|divé|fras|hovno|čert|kráva|krava > veľmi; na hovno|prd|figu|nič > nevyhovujúce
  plus mínus > približne; viac menej > približne; raz dva > rýchlo; hodinku > hodinu; hodinky > hodiny
  u nás > na stavbe; k nám > na stavbu
  zobralo|zhltlo|vzalo|zožralo|zjedlo|zabralo|spapalo|vypilo|spolklo|zhltalo to > išlo na to
  zobralo|zhltlo|vzalo|zožralo|zjedlo si|nám to > išlo na to; necelý|necelá|necelú|necelé|necelých > takmer
  jeden|jedna|jedno za druhým|druhou > postupne; ale nič vážne > ale nie je to nič vážne; s nami > s pracovníkmi
  po nás > po pracovníkoch; pre nás > pre pracovníkov; od nás > od pracovníkov; na nás > na pracovníkov
  za nami > za pracovníkmi; komplet > kompletne; fest > veľmi; nonstop > nepretržite; v kuse > nepretržite
  v jednom kuse > nepretržite; napokon > nakoniec; ihneď|hned|hneďka|zaraz > hneď; z fleku > hneď; naobed > na obed
  zrána > ráno; šicko|šitko|všecko|všechno > všetko; šicke|všecky|všechny > všetky; šicci|všeci > všetci; toten > ten
  tota > tá; totu > tú; tote > tie; co > čo; dakus|kapánek|trošku|trošička > trochu; daskeľo|dakoľko|zopár > niekoľko
  dze|gde > kde; dagde|dakde|voľakde > niekde; přišel > prišiel; přišli|přijeli > prišli; pošol > odišiel
  mušime|mušíme > musíme; mušeli > museli; budzeme > budeme; budze > bude; idzeme > ideme; ňebul > nebol
  jsme > sme; jsem > som; jsou > sú; se > sa; tež|tiž|takisto > tiež; včil|včul > teraz; dopoludní > dopoludnia
  kvôlivá|kvôliva|skrz > kvôli; vodorovno > vodorovne; do vágy|vasra|vodováhy > do roviny; do lajny > do línie
  do vinkla|vinklu > do pravého uhla; nakomplet > kompletne; akurát tak > presne; tip top > v poriadku
  v keli|riti|prdeli|háji|čudu > mimo prevádzky; kaput > mimo prevádzky; dali sme dokopy > opravili sme
  dal dokopy > opravil; vypovedal službu > zlyhal; vypovedala službu > zlyhala; vypovedalo službu > zlyhalo
  tým pádom > takže; kvôli tomu že > pretože; preto lebo > pretože; nakoľko > keďže; i keď > hoci; aj keď > hoci
  zatiaľ čo > kým; dvaapolka|dvaapolku|dvaapolky > 2,5; jedenapolka|jedenapolku|jedenapolky > 1,5
  dali sme si obed > obedovali sme; dali si obed > obedovali sme; sme si dali obed > sme obedovali; večar > večer; zbyl > zostal; zbyla > zostala; zbylo > zostalo; zbyli|zbyly > zostali
  jede > ide; nejede > nejde; meter na meter > 1x1 m
  , blbec|debil|idiot|kretén|somár|hajzel|magor|chuj , > ,
  večara > večera; to zabalili do > to obalili do; zabalili sme to do > obalili sme to do; buc > byť; ma buc > má byť
  neznam > neviem; cma > tma; po obedze > popoludní
  fajront o > skončili sme o; fajront bol > skončili sme; bol fajront > skončili sme; bola padla > skončili sme; dali sme fajront|padla > skončili sme
  mali sme fajront|padla > skončili sme; dali fajront|padla > skončili
  sme si dali pauzu|prestávku > sme prerušili práce; polovica|polovicu|polovička|polovičku palety > pol palety
  polovica|polovicu|polovička|polovičku vreca > pol vreca; polovica|polovicu|polovička|polovičku vedra > pol vedra
  polovica|polovicu|polovička|polovičku balíka > pol balíka; polovica|polovicu|polovička|polovičku rolky > pol rolky
  polovica|polovicu|polovička|polovičku kubíka > pol kubíka; fajn|parádne|fešne > dobre; bola kosa > bola zima
  sa na to vykašlal|vysral|vyprdol > to nevykonal; sa na to vykašlali|vysrali|vyprdli > to nevykonali; jakživ > nikdy
  dajako|voľajako > nejako; ledva|ledvaže|horko-ťažko > s ťažkosťami; horko ťažko > s ťažkosťami; od oka > odhadom
  na fest > napevno; nafest > napevno; do foroty > do zásoby; šup šup > rýchlo; na blint > naslepo
`;

/** Eastern and Czech sounds in a normalized word, with their standard equivalents: "pridze", "robeli", "murovac". */
export const DIALECT_SOUNDS: [dialect: RegExp, standard: string][] = [
  [/dz/, 'd'],
  [/(?<=[aei])c$|(?<=s)c(?=[ei])/, 't'],
  [/el(?=[aoi]?$)/, 'il'],
  [/(?<=[vn])e(?=[zs]o?l[aoi]?$)|(?<=^(?:na|za|vy)?(?:m|pr|p|sn))i(?=[sch])/, 'ie'],
  [/(?<=..)c(?=[ei])/, 't'],
  [/(?<=^[^aeiouy]+)e/, 'ie'],
  [/ou(?=.)/, 'u'],

  [/la(?=l[aoi]?$)/, 'lia'],
];
