import { splitWords } from '../dictionary/parse-entries';
import type { VerbClass } from '../dictionary/reading';

/** Verbs that belong to no single trade. Prefixed and negated forms follow by rule. */
export const GENERAL_VERBS: Record<VerbClass, string> = {
  be: 'byť',
  have: 'mať',
  modal: 'musieť; môcť; smieť; vedieť',
  phase: 'začať; začínať; skončiť; končiť; prestať; stihnúť; stíhať; podariť; pokračovať; skúsiť; zvládnuť',
  plan: `
    chcieť; potrebovať; objednať; objednávať; doobjednať; plánovať; požadovať; žiadať; nariadiť < kázať; prikázať
    sľúbiť; navrhnúť; odporučiť; vybrať; vyberať; zabezpečiť < zohnať, splašiť; vybaviť; zháňať; očakávať; rezervovať
    zrušiť; odložiť; zabudnúť; reklamovať; odmietnuť; preobjednať; odvolať; stornovať; vypýtať; prisľúbiť; urgovať
    zvažovať; hodlať; odkladať; vynechať; želať; naplánovať; požiadať; poprosiť; zjednať; zajednať; dojednať; zvoliť
    prosiť; sľubovať; odporúčať; vyradiť
  `,
  go: `
    ísť; pôjsť; padnúť; vyjsť; odísť; vojsť
  `,
  arrive: `
    prísť < dofrčať, dotrepať, dovaliť, prifrčať, dokotúľať, dogúľať; doraziť; dôjsť; prichádzať; dostaviť; nastúpiť
    nabehnúť; pricestovať
  `,
  deliver: `
    doviezť < dovláčiť, došikovať, dohodiť; priviezť; dodať; doniesť; priniesť; dovážať; privážať; dodávať; doručiť
    naviezť; navoziť; kúpiť; dokúpiť; nakúpiť; prikúpiť; dostať; prevziať < vyfasovať, nafasovať, fasovať; naskladniť
    zložiť; vyložiť; vykladať; pristaviť; dopraviť; poslať; vyklopiť < vykiprovať; navážať; zakúpiť; doposlať
  `,
  remain: `
    zostať < ostať; zostávať < ostávať; zvýšiť; chýbať; stačiť; vystačiť; stáť; ležať; dochádzať; vydržať; postačovať
    prebývať
  `,
  weather: `
    pršať < cediť, chcať; snežiť; mrholiť; mrznúť; fúkať; svietiť; spŕchnuť; padať; vyčasiť; oteplieť; ochladiť
    popŕchať; poprchávať; hrmieť; primrznúť; rozpršať
  `,
  personal: `
    zísť; zliezť; vyliezť; liezť; bežať; jazdiť; chodiť; spadnúť < zletieť, žuchnúť; stúpiť; sedieť; meškať; trvať
    tiecť; zatiecť; zatekať; vytiecť; kvapkať; prasknúť; vypadnúť; schnúť; vyschnúť; zaschnúť; uschnúť; tvrdnúť
    zatvrdnúť; vytvrdnúť; tuhnúť; zamrznúť; zmoknúť; fungovať; vyhovovať < pasovať, štimovať; vyhovieť; súhlasiť; stať
    prebiehať; presvitať; zlyhať < zdochnúť, skapať, kľaknúť, kiksnúť, zgegnúť, odkväcnúť, zhebnúť, dodýchať, zakapať; zhorieť
    zapadnúť; ochorieť; odpadnúť; vzniknúť; nastať; zmiznúť; obedovať; utiecť; hroziť; pomôcť; odchádzať; pribudnúť
    pretekať; presakovať; sadnúť; praskať; popraskať; opadať; stuhnúť; zatuhnúť; vyzerať; maródovať; odbehnúť; skočiť
    šliapnuť; hučať; vrčať; držať; zavadzať; prekážať; drieť; dunieť; vŕzgať; podtiecť; pretiecť; natiecť; stiecť
    unikať; vlhnúť; navlhnúť; premoknúť; premrznúť; rozmrznúť; preschnúť; zavädnúť; zrieť; vyzrieť; hrdzavieť
    plesnivieť; klesnúť; klesať; stúpať; trčať; visieť; odstávať; opadávať; odpadávať; parkovať; zaparkovať; uviaznuť
    cúvať; nacúvať; vbehnúť; vliezť; preliezť; štartovať; štrajkovať; vyhorieť; skratovať; krvácať; bolieť; opuchnúť
    zakopnúť; omdlieť; oddychovať; rátať; páčiť; protestovať; reagovať; dohliadať; asistovať
    zlyhávať < blbnúť, haprovať; horieť; puknúť; lietať; uletieť; zdať; hnevať; ponáhľať; vletieť; dopadnúť; poblúdiť
    zablúdiť; ujsť; zájsť; zbehnúť; vybehnúť; zabehnúť; vysychať; spať; vystreknúť < frknúť, fŕknuť; hniezdiť
  `,
  consume: `
    spotrebovať < minúť, zožrať, pomíňať, zhltnúť, zhltať, vypiť, spapať, vycucnúť; zabrať; spotrebúvať < míňať
    použiť < šľahnúť, fláknuť, vraziť, narvať, nadrbať, šmariť; používať; využiť; spracovať; zapracovať; zabudovať
  `,
  install: `
    dať < šupnúť, capnúť, plesnúť, bachnúť, ťapnúť, strčiť, prdnúť; dávať; hodiť; položiť; klásť; pokladať; uložiť
    ukladať; osadiť; osádzať; osadzovať; vsadiť; nasadiť; usadiť; montovať; namontovať; inštalovať; nainštalovať; pridať
    pridávať; doplniť; dopĺňať; vložiť; vkladať; rozložiť; natiahnuť; naťahovať; ťahať; naťahať; zatiahnuť; pretiahnuť
    roztiahnuť; lepiť; nalepiť; prilepiť; zavesiť; vešať; upevniť; pripevniť; prichytiť; uchytiť; aplikovať
    naniesť < nacapať, naplácať, napatlať; nanášať; vymeniť; vymieňať; meniť; umiestniť; postaviť; stavať
    miešať < míchať, mišať; namiešať < namíchať; zamiešať; rozmiešať; zarobiť; napchať; natlačiť; rozvinúť; rozprestrieť
    založiť; zakladať; tankovať; zbiť; napasovať; zacvaknúť; pripnúť < nacvaknúť; zasunúť; navliecť; prevliecť; nastreliť
    prisponkovať; zatĺcť; zaraziť; podsunúť; vtlačiť; zatlačiť; vtláčať; rozotrieť; rozťahovať; vyskladať; zostaviť
    primiešať; rozriediť; prikotviť; nakotviť; zakotviť; vlepiť; predĺžiť; nadstaviť; vybudovať; budovať; zabudovávať
    rozmiestniť; rozmiestňovať; umiestňovať; rozkladať; naukladať; poukladať; priložiť; prikladať; nahradiť; povymieňať
    nasunúť; zapustiť; rozvíjať; riediť; priliať; natankovať; dotankovať; odliať; odlievať; nastrieľať
    pristreliť; zapichnúť; nastoknúť; zaklapnúť; naklikať; zaklikať; viesť; vtiahnuť; vťahovať
  `,
  treat: `
    utesniť; tesniť; vyplniť; vypĺňať; zakryť; prikryť; prekryť; zakrývať; obaliť; ošetriť; opraviť < zreparovať
    opravovať; vyspraviť; vyrovnať; zarovnať; dorovnať; rovnať; vyrovnávať; spevniť; podložiť
    podoprieť < zašprajcovať, podštajfovať; zaistiť; spojiť; spájať; ochrániť; oblepiť; prelepiť; namazať; ošpricovať
    olištovať; lištovať; omotať; ovinúť; vystlať; vypchať; zaslepiť; zatesniť; potrieť; posypať
    postriekať < zašpricovať, našpricovať; odhlučniť; zaizolovať; zosilniť; stužiť; zavetriť; sanovať; injektovať
    zaplátať < zaflekovať, poflekovať; voskovať; olejovať; zafúkať; polepiť; pretmeliť; zatmeliť; zamazať; vymazať
    premazať; obtiahnuť; potiahnuť; obšiť
  `,
  process: `
    robiť < dělať, delať; spraviť < zrobiť, udělať, udelať, sfúknuť, zmáknuť; urobiť; porobiť
    dokončiť < dorobiť, doklepnúť; dokončovať < dorábať; zhotoviť < zmastiť, zbúchať, zmajstrovať; zhotovovať
    realizovať; zrealizovať; vykonať; vykonávať; vyrobiť; vytvoriť; rezať; narezať; prerobiť; prerábať; dotiahnuť
    rozviesť; kompletovať; zalepiť; zamurovať; ukotviť; zasekať; pustiť; púšťať; spustiť; spúšťať; tlačiť; vytlačiť
    napumpovať; prečerpať; oddeliť; oddeľovať; zdvojiť; doplátať
  `,
  handle: `
    pracovať < makať, fachčiť, hákovať, hrdlačiť; čakať < čekať; počkať < počekať; pomáhať; volať
    zavolať < brnknúť, cinknúť; privolať; telefonovať; povedať; hovoriť < hutoriť, hvarieť, vravieť, říkať, kecať; oznámiť; nahlásiť
    hlásiť; upozorniť; vytknúť; vynadať; písať; zapísať; podpísať; dohodnúť; riešiť; vyriešiť; rozhodnúť; povoliť
    schváliť; odsúhlasiť; zakázať; sťažovať; pýtať; ukázať; vidieť
    pozrieť < kuknúť, mrknúť, okuknúť, obkuknúť, popatriť; pozerať < kukať, čumieť; zistiť; nájsť; objaviť; hľadať
    naraziť; kontrolovať; skontrolovať < čeknúť, omrknúť; skúšať; vyskúšať; odskúšať; otestovať; preveriť; merať; zmerať
    zamerať; vymerať; odmerať; označiť; vyznačiť; odfotografovať < nafotiť, odfotiť; fotografovať < fotiť; odovzdať
    prebrať; preberať; upratať < spratať, uklidiť, poriadiť, popratať; upratovať; čistiť < pucovať
    vyčistiť < vypucovať, opucovať; očistiť; umyť; umývať; zamiesť; zametať; vysať; vysávať
    pripraviť < nachystať; prichystať; pripravovať < chystať; nosiť < vláčiť, trepať, teperiť; niesť
    vyniesť < vyteperiť, vytrepať, vyvláčiť; vynášať; preniesť; prenášať; presunúť; presúvať; posunúť < cuknúť, šuchnúť
    premiestniť
    preložiť; voziť; rozviezť < rozvoziť; previezť; dvíhať; zdvihnúť; vytiahnuť; podávať; skladať; uskladniť; schovať
    naložiť; nakladať; naplniť; otvoriť; zatvoriť; zavrieť; uzavrieť; zamknúť; zapnúť; vypnúť; naštartovať
    zastaviť < stopnúť; prerušiť; ukončiť
    pokaziť < posrať, dodrbať, dojebať, pokašľať, zbabrať, dosrať, odfláknuť, sfušovať, spackať, skurviť
    poškodiť < rozmlátiť, rozflákať, rozjebať, rozdrbať, zhumpľovať, dokaličiť, obúchať
    rozbiť < roztrieskať, rozfláknuť; zlomiť; pretrhnúť; preseknúť; prevŕtať; porezať; poraniť; zraniť
    udrieť < buchnúť, tresnúť, drbnúť, jebnúť; ukradnúť < šlohnúť, čmajznúť; stratiť; nechať; vziať; zobrať; brať
    požičať; prenajať; prejsť; prebehnúť; sušiť; vetrať; kúriť; polievať; kropiť; navlhčiť; triediť
    nastaviť < naštelovať, doštelovať, vyštelovať, poštelovať, zoštelovať; upraviť; upravovať; trafiť; chytiť; poliať
    pokropiť; namočiť; rozmyslieť; myslieť; informovať; poučiť; preškoliť; konzultovať; prerokovať; potvrdiť; pochváliť
    nadávať; tvrdiť; spísať; zdokumentovať; zakresliť; nakresliť; spočítať; prepočítať; zmeniť; vyžiadať; dostávať
    ohradiť; oplotiť; zabaliť; rozbaliť; vybaliť; poskladať; otočiť; prevrátiť; zosunúť; zrútiť; zatopiť; zaplaviť
    vytopiť; upchať; zaseknúť; zapchať; odfúknuť; pricviknúť; privrieť; popáliť; vyvrtnúť; pošmyknúť; pichnúť; obviazať
    zašiť; poškriabať; roztrhnúť; natrhnúť; zbrúsiť; vybrúsiť; zdrsniť; leštiť; odmastiť; oprášiť; utrieť; opláchnuť
    vyhladiť; zahladiť; utiahnuť; doťahovať; napnúť < našponovať, vyšponovať; vycentrovať; vyvážiť; regulovať
    sprevádzkovať; odhrnúť; hrabať; kosiť; orezať; prepichnúť; preraziť; prerezať; testovať; overiť; navštíviť
    obhliadnuť; zatvárať; otvárať; zamykať; odomknúť; potrhať; polámať; pokriviť; prehnúť; preliačiť; odrieť; škrtnúť
    zachytiť; zavadiť; prekopnúť; prepáliť; vyzdvihnúť; zdvíhať; vyťahovať; prevážať; prekladať; posúvať; odsunúť
    nanosiť; roznosiť; roznášať; vytriediť; vyfúkať; vyfúknuť; vysušiť; vysúšať; temperovať; schladiť; odobriť
    vyhovárať; ospravedlniť; ozvať; oznamovať; upozorňovať; vysvetliť; vysvetľovať; spresniť; dohadovať; dohovoriť
    rokovať; prezrieť; prehliadnuť; posúdiť; zhodnotiť; zisťovať; premeriavať; zameriavať; vymeriavať; označovať
    zaznamenať; zaevidovať; zaplatiť; vyfakturovať; zdržať; zdržiavať; blokovať; uvoľniť; sprístupniť; vyslobodiť
    pomýliť; zameniť; kritizovať < frflať, pindať, hundrať, šomrať, remcať; pokarhať < zjebať, zdrbať, sprdnúť, zprdnúť
    točiť; striedať; spôsobovať; obísť; zbaliť; baliť; drhnúť
  `,
  remove: `
    odstrániť; odstraňovať; odviezť < odšikovať; odvážať; vyviezť; vyvážať; odniesť; vyhodiť < vyšmariť; vyhadzovať
    vyhádzať; vrátiť; zlikvidovať; vypratať; vynosiť; odlepiť; zoťať; otĺcť; zosekať; odsekať; vyvaliť; vypáčiť
    rozbúrať; prebúrať; vyškrabať; vyťažiť; odpratať; vracať
  `,
};

/** Transitive verbs that are complete without an object, and so never share that of the clause before. */
export const OBJECTLESS_VERBS =
  /^(?:pracovať|robiť|(?:po)?(?:uprat|zamiesť|zametať|vysávať)|čakať|počkať|volať|zavolať|zamknúť|vetrať|vyvetrať|kúriť|pomáhať|povedať|zistiť)/;

/** Verbs that have an impersonal form but never an object. */
export const INTRANSITIVE_WORK_VERBS = ['pokračovať', 'pracovať', 'pomáhať', 'telefonovať', 'rokovať'];

/** Verbs that can govern an infinitive although their class cannot. */
export const INFINITIVE_GOVERNORS = splitWords(`
  dať dávať nechať pomôcť pomáhať chodiť skočiť odbehnúť zabehnúť povoliť dovoliť zakázať rozhodnúť skúšať zostať
  zostávať stačiť poslať
`);

export const LINKING_VERBS = /^(?:byť|mať|z?ostať|z?ostávať|stáť|ležať|nechať|nájsť|vyzerať|chcieť)$/;
