import type { VerbClass } from '../dictionary/reading';

/** Verbs that belong to no single trade. Prefixed and negated forms follow by rule. */
export const GENERAL_VERBS: Record<VerbClass, string> = {
  be: 'byť',
  have: 'mať',
  modal: 'musieť; môcť; smieť; vedieť',
  phase: 'začať; začínať; skončiť; končiť; prestať; stihnúť; stíhať; podariť; pokračovať; skúsiť; zvládnuť',
  plan: `
    chcieť; potrebovať; objednať; objednávať; doobjednať; plánovať; požadovať; žiadať; nariadiť < kázať, prikázať
    sľúbiť; navrhnúť; odporučiť; vybrať; vyberať; zabezpečiť < zohnať, vybaviť; zháňať; očakávať; rezervovať; zrušiť
    odložiť; zabudnúť; reklamovať; odmietnuť
  `,
  go: 'ísť; pôjsť; padnúť; vyjsť; odísť',
  arrive: 'prísť; doraziť; dôjsť; prichádzať; dostaviť; nastúpiť',
  deliver: `
    doviezť; priviezť; dodať; doniesť; priniesť; dovážať; privážať; dodávať; doručiť; naviezť; navoziť; kúpiť; dokúpiť
    nakúpiť; prikúpiť; dostať; prevziať; naskladniť; zložiť; vyložiť; vykladať; pristaviť; dopraviť; poslať
    vyklopiť < vykiprovať
  `,
  remain: 'zostať < ostať; zostávať < ostávať; zvýšiť; chýbať; stačiť; vystačiť; stáť; ležať; dochádzať',
  weather: 'pršať; snežiť; mrholiť; mrznúť; fúkať; svietiť; spŕchnuť; padať; vyčasiť; oteplieť; ochladiť',
  personal: `
    zísť; zliezť; vyliezť; liezť; bežať; jazdiť; chodiť; spadnúť; stúpiť; sedieť; meškať; trvať; tiecť; zatiecť; zatekať
    vytiecť; kvapkať; prasknúť; vypadnúť; schnúť; vyschnúť; zaschnúť; uschnúť; tvrdnúť; zatvrdnúť; vytvrdnúť; tuhnúť
    zamrznúť; zmoknúť; fungovať; vyhovovať; vyhovieť; súhlasiť; stať; prebiehať; zlyhať < zdochnúť, skapať, kľaknúť
    zhorieť; zapadnúť; ochorieť; odpadnúť; vzniknúť; nastať; zmiznúť; obedovať; pasovať; utiecť; hroziť; pomôcť
    odchádzať; pribudnúť; pretekať; presakovať; sadnúť; praskať; popraskať; opadať; stuhnúť; zatuhnúť; vyzerať
    maródovať; odbehnúť; skočiť; šliapnuť; hučať; vrčať
  `,
  consume: `
    spotrebovať < minúť, zožrať, pomíňať; zabrať; spotrebúvať < míňať; použiť; používať; využiť; spracovať; zapracovať
    zabudovať
  `,
  install: `
    dať; dávať; hodiť; šupnúť; capnúť; položiť; klásť; pokladať; uložiť; ukladať; osadiť; osádzať; osadzovať; vsadiť
    nasadiť; usadiť; montovať; namontovať; inštalovať; nainštalovať; pridať; pridávať; doplniť; dopĺňať; vložiť; vkladať
    rozložiť; natiahnuť; naťahovať; ťahať; naťahať; zatiahnuť; pretiahnuť; roztiahnuť; lepiť; nalepiť; prilepiť; zavesiť
    vešať; upevniť; pripevniť; prichytiť; uchytiť; aplikovať; naniesť; nanášať; vymeniť; vymieňať; meniť; umiestniť
    postaviť; stavať; miešať; namiešať; zamiešať; rozmiešať; zarobiť; napchať; natlačiť; rozvinúť; rozprestrieť; založiť
    zakladať; tankovať; zbiť; napasovať; zacvaknúť; nacvaknúť; zasunúť; navliecť; prevliecť; nastreliť; prisponkovať
    zatĺcť; zaraziť; podsunúť; vtlačiť; zatlačiť; vtláčať; rozotrieť; rozťahovať; vyskladať; zostaviť; primiešať
    rozriediť; prikotviť; nakotviť; zakotviť; vlepiť; predĺžiť; nadstaviť; vybudovať; budovať
  `,
  treat: `
    utesniť; tesniť; vyplniť; vypĺňať; zakryť; prikryť; prekryť; zakrývať; obaliť; ošetriť; opraviť; opravovať
    vyspraviť; vyrovnať; zarovnať; dorovnať; rovnať; vyrovnávať; spevniť; podložiť; podoprieť; zaistiť; spojiť; spájať
    ochrániť; oblepiť; prelepiť; namazať; ošpricovať; olištovať; lištovať; omotať; ovinúť; vystlať; vypchať; zaslepiť
    zatesniť; potrieť; posypať; postriekať; odhlučniť; zaizolovať; zosilniť; stužiť; zavetriť; sanovať; injektovať
    zaplátať; voskovať; olejovať; zafúkať; polepiť; pretmeliť; zatmeliť
  `,
  process: `
    robiť; spraviť; urobiť; porobiť; dokončiť < dorobiť; dokončovať < dorábať; zhotoviť; zhotovovať; realizovať
    zrealizovať; vykonať; vykonávať; vyrobiť; vytvoriť; rezať; narezať; prerobiť; prerábať; dotiahnuť; viesť; rozviesť
    kompletovať; zalepiť; zamurovať; ukotviť; zasekať
  `,
  handle: `
    pracovať < makať, drieť, fachčiť, hákovať; čakať; počkať; pomáhať; volať; zavolať; privolať; telefonovať; povedať
    hovoriť; oznámiť; nahlásiť; hlásiť; upozorniť; vytknúť < vynadať; písať; zapísať; podpísať; dohodnúť; riešiť
    vyriešiť; rozhodnúť; povoliť; schváliť; odsúhlasiť; zakázať; sťažovať; pýtať; ukázať; vidieť; pozrieť; pozerať
    zistiť; nájsť; objaviť; hľadať; naraziť; kontrolovať; skontrolovať < čeknúť, omrknúť; skúšať; vyskúšať; odskúšať
    otestovať; preveriť; merať; zmerať; zamerať; vymerať; odmerať; označiť; vyznačiť; odfotografovať < nafotiť, odfotiť
    fotografovať < fotiť; odovzdať; prebrať; preberať; upratať; upratovať; čistiť; vyčistiť; očistiť; umyť; umývať
    zamiesť; zametať; vysať; vysávať; pripraviť < nachystať, prichystať; pripravovať < chystať; nosiť; niesť; vyniesť
    vynášať; preniesť; prenášať; presunúť; presúvať; posunúť; premiestniť; preložiť; voziť; rozviezť < rozvoziť
    previezť; dvíhať; zdvihnúť; vytiahnuť; podávať; skladať; uskladniť; schovať; naložiť; nakladať; naplniť; otvoriť
    zatvoriť; zavrieť; uzavrieť; zamknúť; zapnúť; vypnúť; pustiť; spustiť; naštartovať; zastaviť < stopnúť; prerušiť
    ukončiť; pokaziť < posrať, dodrbať, dojebať, pokašľať, zbabrať, dosrať; poškodiť; rozbiť; zlomiť; pretrhnúť
    preseknúť; prevŕtať; porezať; poraniť; zraniť; udrieť; ukradnúť < šlohnúť, čmajznúť; stratiť; nechať; vziať; zobrať
    brať; požičať; prenajať; prejsť; prebehnúť; tlačiť; držať; sušiť; vetrať; kúriť; polievať; kropiť; navlhčiť; triediť
    nastaviť; upraviť; upravovať; trafiť; chytiť; poliať; pokropiť; namočiť; zavadzať; prekážať; rozmyslieť; myslieť
    informovať; poučiť; preškoliť; konzultovať; prerokovať; potvrdiť; pochváliť; nadávať; tvrdiť; spísať; zdokumentovať
    zakresliť; nakresliť; spočítať; prepočítať; zmeniť; vyžiadať; dostávať; ohradiť; oplotiť; zabaliť; rozbaliť; vybaliť
    poskladať; spúšťať; otočiť; prevrátiť; zosunúť; zrútiť; zatopiť; zaplaviť; vytopiť; upchať; zaseknúť; zapchať
    odfúknuť; pricviknúť; privrieť; popáliť; vyvrtnúť; pošmyknúť; pichnúť; obviazať; zašiť; poškriabať; roztrhnúť
    natrhnúť; zbrúsiť; vybrúsiť; zdrsniť; leštiť; odmastiť; oprášiť; utrieť; opláchnuť; vyhladiť; zahladiť; utiahnuť
    doťahovať; napnúť; vycentrovať; vyvážiť; regulovať; sprevádzkovať; odhrnúť; hrabať; kosiť; orezať; prepichnúť
    preraziť; prerezať; testovať; overiť; navštíviť; obhliadnuť
  `,
  remove: `
    odstrániť; odstraňovať; odviezť; odvážať; vyviezť; vyvážať; odniesť; vyhodiť; vyhadzovať; vyhádzať; vrátiť
    zlikvidovať; vypratať; vynosiť; odlepiť; zoťať; otĺcť; zosekať; odsekať; vyvaliť; vypáčiť; rozbúrať; prebúrať
    vyškrabať; vyťažiť; odpratať
  `,
};

/** Transitive verbs that are complete without an object, and so never share that of the clause before. */
export const OBJECTLESS_VERBS =
  /^(?:pracovať|robiť|uprat|zamiesť|zametať|čakať|počkať|volať|zavolať|zamknúť|vetrať|vyvetrať|kúriť|pomáhať|povedať|zistiť)/;
