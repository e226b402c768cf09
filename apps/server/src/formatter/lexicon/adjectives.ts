import { splitWords } from './split-text';

export const COLOUR_ADJECTIVES = splitWords(`
  biely čierny sivý šedý červený modrý zelený žltý hnedý béžový oranžový antracitový krémový ružový fialový olivový
  okrový svetlosivý tmavosivý
`);

const PRODUCT_ADJECTIVE_LIST = `
  ${COLOUR_ADJECTIVES.join(' ')} transparentný farebný tehlový
  betónový železobetónový cementový vápenný vápennocementový sadrový anhydritový silikónový silikátový akrylátový
  akrylový epoxidový polyuretánový disperzný minerálny grafitový drevený smrekový dubový agátový oceľový pozinkovaný
  nerezový hliníkový medený liatinový plastový gumový sklenený keramický kamenný žulový mramorový gresový vinylový
  laminátový asfaltový bitúmenový papierový plechový kovový fasádny strešný podlahový stropný stenový soklový rohový
  vonkajší vnútorný interiérový exteriérový vchodový balkónový posuvný protipožiarny akustický tepelný izolačný
  impregnovaný flexibilný mrazuvzdorný jemný hrubý riečny kopaný praný drvený lomový triedený plný pálený dierovaný
  brúsený nosný priečkový obvodový záhradný cestný chodníkový parkový kanalizačný vodovodný odpadový dažďový drenážny
  plynový elektrický dátový murovací lepiaci škárovací montážny sanitárny sanačný tenkovrstvový mozaikový okenný dverový
  dvojitý dvojkrídlový syntetický latexový základný vrchný podkladový finálny tekutý suchý kročajový trapézový šamotový
  lícový tanierový chemický závitový doskový rebríkový nopový mosadzný titánzinkový poplastovaný smrekovcový borovicový
  bukový pórobetónový sadrokartónový lepený hobľovaný matný lesklý protišmykový samolepiaci modifikovaný armovací
  ohybný polcolový trojštvrťový colový coľový polcoľový zámkový krajný
`;

/** Adjectives that distinguish one product from another, and so stay in an item's name. */
export const PRODUCT_ADJECTIVES = new Set(splitWords(PRODUCT_ADJECTIVE_LIST));

export const ADJECTIVES = `
  ${PRODUCT_ADJECTIVE_LIST}
  ktorý každý celý ďalší iný ostatný nejaký niektorý žiadny taký samý rovnaký prvý druhý štvrtý
  piaty šiesty siedmy ôsmy deviaty desiaty posledný zvyšný minulý budúci dnešný včerajší zajtrajší ranný nočný
  nasledujúci nový starý pôvodný veľký malý väčší menší vysoký nízky dlhý krátky široký úzky hlboký tenký ťažký ľahký
  silný slabý dobrý zlý mokrý vlhký čistý špinavý čerstvý tvrdý mäkký krivý rovný šikmý plochý hotový prázdny voľný
  chorý studený teplý horný dolný spodný predný zadný bočný stredný ľavý pravý severný južný východný západný hlavný
  vedľajší susedný spoločný stavebný základový oporný príjazdový prístupový vodomerný revízny kontrolný tlakový
  technický mestský obecný detský obývací bytový rodinný pracovný dočasný potrebný možný nutný plesnivý hnilý chybný
  uťahovací
  vadný nesprávny správny nedotknutý prítomný funkčný nefunkčný nevyhovujúci zvislý vodorovný priečny pozdĺžny komínový
  schodiskový výťahový garážový kuchynský kúpeľňový pivničný verejný podzemný nadzemný požiarny bezpečnostný ochranný
  pomocný náhradný drobný riedky hustý prudký mierny úplný jednotlivý samostatný
  istý vlastný cudzí bývalý provizórny kompletný súvislý hladký drsný dutý pevný tesný vzdialený tmavý svetlý mastný
  prašný hrdzavý zhnitý prehnitý šmykľavý nerovný nečakaný výdatný celodenný dlhší kratší širší užší vyšší nižší hlbší
  tenší hrubší lepší horší ťažší silnejší prebytočný nadbytočný zbytočný použiteľný nepoužiteľný priechodný
  severovýchodný severozápadný juhovýchodný juhozápadný protiľahlý uličný štítový spokojný práceneschopný
`;

export const SLANG_ADJECTIVES = `
  silný < svinský, kurevský, brutálny, šialený, hrozný, strašný, sakramentský, pekelný; nejaký < dajaký, daký, voľajaký
  nepriaznivý < hnusný, mizerný; pokazený < dodrbaný, rozbabraný, dojebaný, dosratý, pokašľaný
  poškodený < rozflákaný, rozmlátený, rozjebaný, rozdrbaný; nespokojný < nasratý, naštvaný, nasraný, vytočený
  krivý < šišatý, šrégový, šrégovitý, šejdrový; zvyšný < zbytkový, zbylý, zbývajúci; veľký < obrovitánsky, ozrutný
  malý < malinký, maličký, mrňavý, prťavý, tintítkový; dobrý < fajný, parádny, bezvadný, fasový, šupový
  nekvalitný < odfláknutý, odflákaný, odfušovaný, lajdácky, šmejdový, šuntový, odrbaný; opitý < ožratý, nadrbaný
  unavený < uťahaný, zmordovaný, vyšťavený, zdrbaný; nefunkčný < zdochnutý, skapatý, kľaknutý
  znečistený < zasvinený, zaprasený, zababraný, zafúľaný; nový < novučičký, zbrusunový; riadny < poriadny
  gumový < gumený; odkvapový < okapový; debniaci < šalovací, bedniaci; škárovací < špárovací, spárovací, fugovací
  soklový < coklový; existujúci < stávajúci; vykurovací < topný; hrubý < tlustý
  zamrznutý < zamrzlý; stuhnutý < ztuhlý; stvrdnutý < ztvrdlý, stvrdlý; hrdzavý < rezavý, zrezivený; zhnitý < shnilý
  sadrokartónový < sadrošový, rigipsový; polyetylénový < igelitový; drôtený < drátený; murovací < zdiaci
`;

/** Irregular determiners, with their forms in the order of `HARD_ADJECTIVE_ENDINGS`. */
export const DETERMINERS = `
  ten tá to toho tomu tom tým tú tej tou tie tí tých tými
  tento táto toto tohto tomuto tomto týmto túto tejto touto tieto títo týchto týmito
  jeden jedna jedno jedného jednému jednom jedným jednu jednej jednou jedny jedni jedných jednými
  všetok všetka všetko všetkého všetkému všetkom všetkým všetku všetkej všetkou všetky všetci všetkých všetkými
  náš naša naše nášho nášmu našom naším našu našej našou naše naši našich našimi
  môj moja moje môjho môjmu mojom mojím moju mojej mojou moje moji mojich mojimi
  svoj svoja svoje svojho svojmu svojom svojím svoju svojej svojou svoje svoji svojich svojimi
  tretí tretia tretie tretieho tretiemu treťom tretím tretiu tretej treťou tretie tretí tretích tretími
`;

/** Adjectives that are the predicate when they follow a copula. */
export const STATE_ADJECTIVES = splitWords('spokojný nespokojný chorý mokrý vlhký krivý prázdny prítomný riedky');
