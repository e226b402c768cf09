import type { Vocabulary } from '../vocabulary';

/** Verbs that deliver or use up a material. */
export const WORK_VERBS: Vocabulary = {
  verbs: {
    deliver: `
      doviezť < dovláčiť, došikovať, doteperiť, dofurmaniť, dotransportovať, privláčiť; priviezť; dodať
      doniesť; priniesť; dovážať; privážať; dodávať; doručiť; naviezť; navoziť; kúpiť < kupiť, koupiť; dokúpiť; nakúpiť
      prikúpiť; dostať < obdržať; prevziať < vyfasovať, nafasovať, fasovať; naskladniť; zložiť; vyložiť; vykladať
      pristaviť; dopraviť; poslať; vyklopiť < vykiprovať, vykipovať, vykipnúť, skipovať, kipnúť; navážať; zakúpiť
      doposlať; podovážať; zaslať; prijať; dovoziť; nakupovať; kupovať; dohodiť
    `,
    consume: `
      spotrebovať < minúť, zožrať, pomíňať, zhltnúť, zhltať, vypiť, spapať, vycucnúť, zbaštiť, zblajznúť, zlupnúť,
        sežrať, požrať, vyžrať, pohltiť, spolknúť, zhlcnúť, vycucať, vychľastať, vypotrebovať, upotrebiť, zminúť,
        premrhať, vymíňať, utratiť, zúžitkovať, vypráskať, zmíňať, dominúť, vcucnúť, vcucať, zlízať, zliznúť
      zabrať; spotrebúvať < míňať, žrať, hltať, baštiť; použiť < odmotať; používať; využiť; spracovať; zapracovať
      zabudovať; spotrebovávať; spracovávať; spracúvať; využívať
    `,
    install: `
      dať < šupnúť, capnúť, plesnúť, bachnúť, ťapnúť, strčiť, prdnúť, šľahnúť, fláknuť, vraziť, narvať, nadrbať,
        šmariť, švihnúť, mrsknúť, prásknuť, pleštiť, šustnúť, šibnúť, mrdnúť, plácnuť, nabuchnúť, nabúchať, nadrbnúť,
        najebať, najebnúť, nafláknuť, naflákať, nacapnúť, našupnúť, našupať, naplesnúť, naplieskať, napráskať,
        našvihať, našľahať, naťapať, nahňahňať, natrieskať, namlátiť, nacpať, napratať, nadžgať, nastrkať,
        nastrčiť, vopchať, vdžgať, vrvať, vpáliť, zašupnúť, pricapiť, pricapnúť, priplesnúť, priplácnuť, prifláknuť,
        pridrbať, pridrbnúť, prijebať, pribuchnúť, capiť, naládovať, nafrkať, nafrcať, nakydať, nakydnúť, kydnúť,
        napchať
      dávať < pchať, napchávať, strkať, rvať, džgať, cpať, capať, plieskať, ťapať, kydať, šupať, ládovať, práskať; hodiť
      položiť < naklikať, zaklikať, poklásť, doklikať, poklikať; klásť < klikať; pokladať; uložiť; ukladať; osadiť
      osádzať; osadzovať; vsadiť; nasadiť; usadiť; montovať; namontovať < namontuvať, našróbiť; inštalovať; nainštalovať
      pridať; pridávať; doplniť; dopĺňať; vložiť; vkladať; rozložiť; natiahnuť < natáhnuť, nacahnuť; naťahovať
      ťahať < tahať, cahať; naťahať; zatiahnuť; pretiahnuť; roztiahnuť; lepiť; nalepiť < naglejiť, priglejiť, nalepkať
      prilepiť; zavesiť; vešať; upevniť; pripevniť < prichytnúť, prifixovať, zafixnúť; prichytiť; uchytiť; aplikovať
      naniesť < nacapať, naplácať, napatlať, namatlať, napacať, napackať, našmýkať; nanášať < patlať, matlať
      vymeniť < vyčenčovať; vymieňať; meniť; umiestniť; postaviť; stavať; miešať < míchať, mišať, kvedlať, mixovať
      namiešať < namíchať, umiešať, nakvedlať, rozkvedlať, ukvedlať, zmíchať, umíchať, namišať; zamiešať; rozmiešať
      zarobiť; natlačiť; rozvinúť; rozprestrieť; založiť; zakladať; tankovať; zbiť; napasovať
      pripnúť < nacvaknúť, nacvakať, pricvaknúť, docvaknúť, ponacvakávať; zasunúť; navliecť < navléknuť, navliknúť
      prevliecť; nastreliť; prisponkovať; zatĺcť; zaraziť; podsunúť; vtlačiť; zatlačiť; vtláčať; rozotrieť; rozťahovať
      vyskladať; zostaviť; primiešať; rozriediť; prikotviť < prihmoždinkovať, nahmoždinkovať; nakotviť; zakotviť; vlepiť
      predĺžiť; nadstaviť; vybudovať; budovať; zabudovávať; rozmiestniť; rozmiestňovať; umiestňovať; rozkladať
      naukladať; poukladať; priložiť; prikladať; nahradiť; povymieňať; nasunúť; zapustiť; rozvíjať; riediť; priliať
      natankovať; dotankovať; odliať; odlievať; nastrieľať; pristreliť; zapichnúť < napichať; nastoknúť
      zaklapnúť < zacvaknúť, zacvakať, scvaknúť; viesť; vtiahnuť; vťahovať; pripínať < cvakať, nacvakávať, zacvakávať
      zafixovať; fixovať; ukotvovať; prikotvovať; uchytávať; povešať; zavesovať; poosádzať; podsadiť; presadiť; dosadiť
      vystavať; dostavať; pristavať; nadstavať; zriadiť; zriaďovať; vztýčiť; vbiť; zabaraniť; baraniť; zarážať; zavŕtať
      zakrútiť; nakrútiť; navinúť; narolovať; rozrolovať; rozvinovať; rozhodiť; rozhádzať; rozhadzovať; rozťahať
      rozhrabať; rozvrstviť; navrstviť; vrstviť; vsypať; vliať; vlievať; prilievať; dávkovať; nadávkovať; vmiešať
      zmiešať; premiešať; domiešať; primiešavať; rozmiešavať; nariediť; zriediť; vstreknúť; vstrekovať; vsunúť; zasúvať
      nasúvať; vsúvať; podsúvať; prestrčiť; prevliekať; podvliecť; nahrádzať; obnoviť; doložiť; vyskladávať; zostavovať
      predlžovať; nadpojiť; zaústiť; zapúšťať; zaviazať; popripevňovať; poprichytávať; podopĺňať
    `,
    treat: `
      utesniť < zadichtovať; tesniť
      vyplniť < zapatlať, zacapať, zaplácať, zamatlať, zapackať, zadžgať, zacpať, ucpať, vyfutrovať, zafutrovať; vypĺňať
      zakryť < zadekovať, zacapiť, zaceltovať; prikryť; prekryť; zakrývať; obaliť
      ošetriť < nasavovať, osavovať, vysavovať
      opraviť < zreparovať, poreparovať, vyflekovať, zaflikovať, zflikovať, sflikovať, poflikovať, pofixovať
      opravovať < reparovať, flikovať, flekovať; vyspraviť
      vyrovnať < vyštrekovať, vyvinklovať, vylajnovať, vyvágovať, vyšnúrovať, srovnať; zarovnať; dorovnať; rovnať
      vyrovnávať; spevniť; podložiť < podfutrovať, podšajbovať, vypodkladať
      podoprieť < zašprajcovať, podštajfovať, podšprajcovať, vyšprajcovať, zaštajfovať, podštemplovať; zaistiť; spojiť
      spájať; ochrániť; oblepiť; prelepiť; namazať < našmírovať, premastiť, prešmírovať; olištovať; lištovať; omotať
      ovinúť; vystlať; vypchať; zaslepiť; zatesniť; potrieť; posypať
      postriekať < zašpricovať, našpricovať, prešpricovať, pošpricovať, ošpricovať; odhlučniť
      zaizolovať < zavatovať, vyvatovať; zosilniť < ztupľovať, stupľovať, natupľovať; stužiť; zavetriť
      sanovať < zasanovať; injektovať; zaplátať < zaflekovať, poflekovať; voskovať; olejovať; zafúkať; polepiť
      pretmeliť < prekytovať, pregitovať, prešpachtľovať; zatmeliť < zakytovať, zagitovať, zašpachtľovať; zamazať
      vymazať; premazať; obtiahnuť; potiahnuť; obšiť; zlícovať; podchytiť; priťažiť; obstavať; ohádzať; obhádzať
      obtočiť; ovíjať; omotávať; zatesňovať; dotesniť; pretesniť; vytesniť; spevňovať; zosilňovať; stužovať; zaisťovať
      podkladať; vypodložiť; zarovnávať; dorovnávať; zaslepovať; zazátkovať < zašpuntovať, zaštupľovať, zaštopľovať
      chrániť; konzervovať; nakonzervovať; hydrofobizovať; zinkovať; pozinkovať; naolejovať; potierať; mazať; poprášiť
      postrekovať; ostriekať; vystielať; vypchávať; zlepiť; zošiť; zopnúť; zopínať; prepáskovať; spríložkovať
      príložkovať; zaplentovať; plentovať; prekotviť; dokotviť; renovovať; zrenovovať; reštaurovať; repasovať
      zrekonštruovať; zaceliť; zaretušovať; retušovať; zjednotiť
    `,
    process: `
      robiť < dělať, delať, porábať, kutiť, majstrovať, bastliť
      spraviť < zrobiť, udělať, udelať, zmáknuť, spáchať, spichnúť, zosmoliť, zbastliť, odmakať, vystrúhať,
        zrichtovať
      urobiť; porobiť
      dokončiť < dorobiť, doklepnúť, dodělať, dodelať, dobúchať, domastiť, doťuknúť, doklepať, dofinišovať,
        sfinalizovať, dorichtovať, podorábať, dohotoviť
      dokončovať < dorábať, finišovať, finalizovať, dodělávať, doklepávať; zhotoviť < zmastiť, zbúchať, zmajstrovať
      zhotovovať; realizovať; zrealizovať; vykonať; vykonávať; vyrobiť; vytvoriť
      rezať < fikať, krájať, šmikať, flexovať, flexiť; narezať < nafikať, nakrájať, naporcovať, našmikať, nařezať
      prerobiť < předělať, predelať; prerábať; dotiahnuť < dovliecť; rozviesť; kompletovať; zalepiť; zamurovať
      ukotviť < zahmoždinkovať, ohmoždinkovať, zatanierovať; zasekať; pustiť; púšťať; spustiť; spúšťať; tlačiť; vytlačiť
      napumpovať; prečerpať; oddeliť; oddeľovať; zdvojiť < zduplovať; doplátať; vyhotoviť; vytvárať; vyrábať; tvarovať
      vytvarovať; formátovať; naformátovať; nastrihať; vystrihnúť; naohýbať; napíliť; nasekať; skompletizovať
      skompletovať; dokompletovať; predpripraviť; zmestiť; zakopať; dobiť; vyklepať; spáliť; vyplácať
    `,
  },
};
