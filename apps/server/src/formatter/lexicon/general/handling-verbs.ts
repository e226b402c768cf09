import type { Vocabulary } from '../vocabulary';

/** Transitive verbs that never use up their object. */
export const HANDLING_VERBS: Vocabulary = {
  verbs: {
    handle: `
      pracovať < makať, fachčiť, hákovať, hrdlačiť, robkať, otročiť, lopotiť, drhať, hrdlovať, pracuvať, rachať, fakčiť
      čakať < čekať, vyčkávať, kvasiť, dřepieť, čučať; počkať < počekať; pomáhať; volať
      zavolať < brnknúť, zabrnkať, drnknúť; privolať; telefonovať
      povedať < zahlásiť, povedzieť, povraviť, pohutoriť; hovoriť < hutoriť, hvarieť, vravieť, říkať, kecať, rečniť
      oznámiť; nahlásiť; hlásiť; upozorniť; vytknúť < vynadať, vyhubovať; písať; zapísať; podpísať
      dohodnúť < domluviť, dohutoriť, dokecať; riešiť; vyriešiť < poriešiť; rozhodnúť; povoliť
      schváliť < odklepnúť, odkývať, odfajknúť, odklepať, požehnať, posvätiť, odkývnuť, oukejnúť, odobriť; odsúhlasiť
      sťažovať < skuhrať, fňukať, lamentovať; pýtať; ukázať; vidieť
      pozrieť < kuknúť, mrknúť, okuknúť, obkuknúť, popatriť, kouknúť, juknúť, nakuknúť, pokukať, poobzerať, očumieť,
        očumovať, obzrieť, očíhnuť, podívať, popozerať, okukať
      pozerať < kukať, čumieť, koukať, zízať, okukávať, obzerať, dívať; zistiť < zjistiť, vyňuchať, vypátrať
      nájsť < vyšťúrať; objaviť; hľadať; naraziť < natrafiť; kontrolovať
      skontrolovať < čeknúť, omrknúť, prečeknúť, očekovať, skouknúť, skuknúť, čekovať, prekuknúť, zkontrolovať,
        prelustrovať, očeknúť, okontrolovať
      skúšať; vyskúšať; odskúšať; otestovať; preveriť; merať; zmerať; zamerať; vymerať; odmerať; označiť; vyznačiť
      odfotografovať < nafotiť, odfotiť, pofotiť, vyfotiť, sfotiť; fotografovať < fotiť; odovzdať; prebrať; preberať
      upratať < spratať, uklidiť, popratať, pokliziť, poodpratať; upratovať < uklízať
      čistiť < pucovať, krtkovať
      vyčistiť < vypucovať, opucovať, vyšúrovať, vyglancovať, vyriadiť, prepucovať, popucovať, dopucovať; očistiť
      umyť < ovapkovať, vyvapkovať, owapkovať, vywapkovať, opláknuť; umývať < vapkovať, wapkovať; zamiesť; zametať
      vysať; vysávať; pripraviť < nachystať, narichtovať, pririchtovať, pochystať, prichystať
      pripravovať < chystať, richtovať; nosiť < vláčiť, teperiť, terigať, vliecť; niesť
      vyniesť < vyteperiť, vytrepať, vyvláčiť, vyterigať, vyvliecť, vyredikať; vynášať
      preniesť < preteperiť, prevláčiť, pretrepať, preterigať, prenosiť; prenášať
      presunúť < prešupnúť, prešuchnúť, šiftnúť; presúvať
      posunúť < cuknúť, šuchnúť, pošupnúť, šoupnúť, pošuchnúť, odcuknúť; premiestniť; preložiť; voziť < fúrikovať
      rozviezť < rozvoziť; previezť; dvíhať; zdvihnúť; vytiahnuť; podávať; skladať
      uskladniť < zaštósovať, naštósovať, naštosovať, poštosovať; schovať; naložiť; nakladať; naplniť; otvoriť; zatvoriť
      zavrieť; uzavrieť; zamknúť; zapnúť; vypnúť; naštartovať; zastaviť < stopnúť, zastopovať; prerušiť
      ukončiť
      pokaziť < posrať, dodrbať, dojebať, pokašľať, zbabrať, dosrať, odfláknuť, sfušovať, spackať, skurviť, zmrviť,
        zvorať, skaziť, zvrzať, zmršiť, pobabrať, dobabrať, dokašľať, pokakať, spartačiť, sprasiť, odflákať, odfušovať,
        zfušovať, domrviť, dokurviť, pokurviť, pogebriť, dogabať, zhovadiť
      poškodiť < rozmlátiť, rozflákať, rozjebať, rozdrbať, zhumpľovať, dokaličiť, obúchať, dochrámať, domlátiť,
        dotrieskať, otrieskať, zrasovať, rozbabrať, dodriapať, zhuntovať, oflákať, odrbať
      rozbiť < roztrieskať, rozfláknuť, rozšľahať, rozdrbnúť, rozjebnúť, rozšvacnúť, rozmašírovať; zlomiť; pretrhnúť
      preseknúť < prefiknúť, prešmiknúť, precviknúť; prevŕtať; porezať; poraniť; zraniť
      udrieť < buchnúť, tresnúť, drbnúť, jebnúť, majznúť, ovaliť, švacnúť, praštiť, ťafnúť, ťuknúť, drcnúť
      ukradnúť < šlohnúť, čmajznúť, ukoristiť, čórnuť, čorknúť, uchmatnúť, zlohnúť, fajznúť,
        pokradnúť, ukrasť
      stratiť; nechať; vziať; zobrať; brať; požičať; prenajať; prejsť; prebehnúť; sušiť; vetrať; kúriť; polievať; kropiť
      navlhčiť; triediť
      nastaviť < naštelovať, doštelovať, vyštelovať, poštelovať, zoštelovať, preštelovať, seřídiť, doladiť, vyladiť,
        naladiť, poladiť
      upraviť; upravovať; trafiť; chytiť; poliať; pokropiť; namočiť; rozmyslieť; myslieť; informovať; poučiť; preškoliť
      konzultovať; prerokovať < prekecať, predebatovať; potvrdiť; pochváliť; tvrdiť; spísať; zdokumentovať; zakresliť
      nakresliť; spočítať; prepočítať; zmeniť; vyžiadať; dostávať; ohradiť; oplotiť; zabaliť; rozbaliť; vybaliť
      poskladať; otočiť; prevrátiť; zosunúť; zrútiť; zatopiť; zaplaviť; vytopiť; upchať; zaseknúť; zapchať; odfúknuť
      pricviknúť < priskřípnuť; privrieť; popáliť; vyvrtnúť; pošmyknúť; pichnúť; obviazať; zašiť; poškriabať; roztrhnúť
      natrhnúť; zbrúsiť; vybrúsiť; zdrsniť; leštiť; odmastiť; oprášiť; utrieť; opláchnuť
      vyhladiť < vyhelikoptérovať, vyrajbať, zarajbať, prerajbať; zahladiť; utiahnuť < zašponovať, došponovať; doťahovať
      napnúť < našponovať, vyšponovať; vycentrovať; vyvážiť; regulovať
      sprevádzkovať < rozchodiť, rozbehať, spojazdniť, rozhýbať; odhrnúť; hrabať; kosiť; orezať; prepichnúť; preraziť
      prerezať; testovať; overiť; navštíviť; obhliadnuť; zatvárať; otvárať; zamykať; odomknúť; potrhať
      polámať; pokriviť; prehnúť; preliačiť; odrieť; škrtnúť; zachytiť; zavadiť; prekopnúť; prepáliť; vyzdvihnúť
      zdvíhať; vyťahovať; prevážať; prekladať; posúvať; odsunúť; nanosiť; roznosiť; roznášať; vytriediť
      vyfúknuť; vysušiť; vysúšať; temperovať; schladiť; vyhovárať; ospravedlniť; ozvať; oznamovať; upozorňovať
      vysvetliť < polopatovať; vysvetľovať; spresniť; dohadovať; dohovoriť; rokovať; prezrieť; prehliadnuť; posúdiť
      zhodnotiť; zisťovať; premeriavať; zameriavať; vymeriavať; označovať; zaznamenať; zaevidovať
      zaplatiť < zacálovať, vycálovať; vyfakturovať; zdržať < zbrzdiť, pribrzdiť; zdržiavať < brzdiť; blokovať; uvoľniť
      sprístupniť; vyslobodiť; pomýliť < popliesť, dopliesť; zameniť
      kritizovať < frflať, pindať, hundrať, šomrať, remcať, nadávať, brblať, pičovať, mrmlať, reptať, buzerovať,
        papuľovať, ondiť, hromžiť, držkovať, sekírovať, hrešiť
      pokarhať < zjebať, zdrbať, sprdnúť, zprdnúť, zdupať, spucovať, zjazdiť, vyhrešiť, zhrešiť, zdrbnúť, pojebať; točiť
      striedať; spôsobovať; obísť; zbaliť < spakovať, zapakovať; baliť < pakovať; drhnúť; zatelefonovať; zvolať; vyčítať
      vytýkať; skritizovať; napomenúť; prediskutovať; prekontrolovať; pretlačiť < prepchať, predžgať; pozastaviť
      zničiť < oddrbať, odjebať, odkrágľovať; vykradnúť; kradnúť; vlámať; zašpiniť; zablatiť
      zaprášiť; prášiť; zdržovať; nahnevať < nasrať, naštvať, nakrknúť, namrzieť; rozčúliť; uznať; zaškoliť; školiť
      inštruovať; oboznámiť; kontaktovať; odpovedať; opýtať; spýtať; odkázať; uviesť; konštatovať; skonštatovať
      vyjadriť; pripomenúť; spomenúť; ohlásiť; odhlásiť; prihlásiť; avizovať; odovzdávať; podpisovať; zapisovať
      spisovať; napísať; vypísať; vystaviť; predložiť; posielať; odoslať; expedovať; fakturovať; účtovať; počítať
      zrátať; narátať; prerátať; napočítať; odhadnúť < tipnúť; porovnať; porovnávať; namerať; domerať; preverovať
      overovať; sledovať; strážiť; dozorovať; riadiť; usmerňovať; navigovať; obsluhovať; koordinovať; organizovať
      rozdeliť; rozkresliť; kresliť; narysovať; rysovať; obkresliť; naznačiť; vyznačovať; očíslovať; vykolíkovať
      kolíkovať; lokalizovať; sondovať; odhaliť; odkryť; odkrývať; obnažiť; zaťažiť; oprieť; zaprieť; skladovať
      uskladňovať; presťahovať; nasťahovať; vysťahovať; premiestňovať; prestavať; prestaviť; prestavovať; rozvážať
      odtiahnuť; pritiahnuť; priťahovať; uťahovať; povoľovať; uvoľňovať; napínať < šponovať; pritlačiť; stlačiť
      potlačiť; odtlačiť; pridržať; podržať; nadvihnúť; znížiť; znižovať; zvyšovať; zúžiť; zväčšiť; zmenšiť; zaobliť
      zošikmiť; skosiť; narovnať; nakloniť; prevrhnúť; preklopiť; sklopiť; obrátiť; otáčať; natočiť; nasmerovať
      zablokovať; odblokovať; zatarasiť; zahradiť; uzamknúť; zapínať; vypínať; reštartovať; vybiť; prehriať; prehrievať
      zohriať; nahriať; nahrievať; ohrievať; vykurovať; rozmraziť; roztopiť; topiť; páliť; zapáliť; uhasiť; osvetliť
      vyvetrať; osušiť; presušiť; zvlhčiť; zavlažiť; zavlažovať; máčať; oplachovať; vypláchnuť; poumývať; pozametať
      povysávať; poutierať; zotrieť; vytrieť; vydrhnúť; okefovať; vykefovať; kefovať; odprášiť; ofúkať; ofúknuť
      prefúknuť; prefúkať; dočistiť; dočisťovať; vyleštiť < naglancovať; preleštiť; uhladiť; prehladiť; vyhladzovať
      pohrabať; pokosiť; ostrihať; roztriediť; pretriediť; separovať; pošliapať; prešliapnuť; rozjazdiť; rozryť; podmyť
      odplaviť; vyplaviť; zaviať; zavaliť; zasiahnuť; ohroziť; ohrozovať; priškripnúť; pomliaždiť; rozseknúť; seknúť
      vykĺbiť; podvrtnúť; potknúť; šmyknúť; zošmyknúť; uštipnúť; poštípať; pohrýzť; prehrýzť; obhrýzť; ublížiť
      odštiepiť; odlomiť; ulomiť; prelomiť; nalomiť; štiepať; lámať; rozlomiť; skrútiť; zvlniť; vydúvať; rozpadnúť
      rozpadať; drobiť; mrviť; odlupovať; lúpať; odlepovať; zanášať; zaniesť; upchávať; zasekávať; zadrieť; kaziť
      opotrebovať; zodrať; otupiť; nabrúsiť; naostriť; servisovať; udržiavať; ponechať; nechávať; rušiť; obmedziť
      dodržať; porušiť; umožniť; dovoliť; znemožniť; spôsobiť; vyhnať < vypakovať; zahnať; prekvapiť; zaskočiť; zastúpiť
      vystriedať; prestriedať; najať; prepustiť; evakuovať; vypožičať; zapožičať; požičiavať; preletieť
      predať; predávať; darovať
      vykašľať < vykašlať, vysrať, vyprdnúť, vybodnúť; vypovedať; zalomiť; prehodiť; preparkovať; preskočiť; okartáčovať
      odmaskovať; vyvrátiť; dopichovať; predpokladať; ustaviť; pridvihnúť; hlučiť; otryskať; tryskať; udeliť; kývať
      počmárať; posprejovať; dobehnúť; priseknúť; prevariť; vytočiť; hriať; roztlačiť; zraziť; podrezať; podrezávať
      viezť; triasť; utriasť; piecť; počuť; búchať; oplatiť; blížiť; uvidieť; poskytovať; poskytnúť; odstrčiť; postrčiť
      zmeškať < prešvihnúť; pohmoždiť; sklamať < vypiecť, ojebať, oblafnúť, vybabrať; napáliť; zrúbať; nakopnúť
      sfúknuť < ufúknuť; štipnúť < štípnuť; zarúbať
    `,
    remove: `
      odstrániť < oddělať, odšupnúť, odkydať; odstraňovať < sundávať
      odviezť < odšikovať, odteperiť, odvláčiť, odfurmaniť, odvoziť, poodvážať, odtransportovať; odvážať
      vyviezť < vyvoziť, povyvážať, vyfúrikovať, odfúrikovať; vyvážať; odniesť
      vyhodiť < vyšmariť, vyfláknuť, vydrbať, vyjebať, vyšupnúť, vyšľahnúť, vymrsknúť; vyhadzovať; vyhádzať
      vrátiť; zlikvidovať; vypratať < vykuchať, vyklidiť, vykliziť; vynosiť; odlepiť; zoťať
      otĺcť < omlátiť, opikovať; zosekať; odsekať < odmajzľovať, odštemovať, odpikovať, odzbíjať; vyvaliť
      vypáčiť < vypajsrovať, vypajcrovať, odpajsrovať; rozbúrať; prebúrať; vyškrabať; vyťažiť; odpratať; vracať; zvliecť
      zhádzať; pozhadzovať; postŕhať; postrhávať; povytrhávať; povyhadzovať; odtŕhať; odlamovať; vylamovať; vylomiť
      vytĺcť; rozdrviť; podrviť; pomlieť; rozsekať; rozpáliť; zoškriabať; oškriabať; odškrabať; vyškrabnúť; vyškriabať
      odfrézovať; sfrézovať; zfrézovať; odbrúsiť; odsať; odsávať; zmiesť; zmetať; odhádzať; vyklčovať; vypíliť; orezávať
      vyhrabnúť; vyhrabávať; vyprázdniť; likvidovať; recyklovať; zošrotovať; odinštalovať; odpájať; odnášať
      vykopnúť; oklepať
    `,
  },
};
