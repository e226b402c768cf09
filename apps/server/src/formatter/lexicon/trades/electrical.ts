import type { Vocabulary } from '../vocabulary';

export const ELECTRICAL: Vocabulary = {
  nouns: {
    product: `
      kábel < káblik, káblisko, kabeláž(dlaň collective)
      kábel [CYKY] < CYKY(indeclinable), cykyna, cykáč, ciky(indeclinable), cykyčko, cykina, cykáčko, cékáčko
      kábel [AYKY] < AYKY(indeclinable), ajky(indeclinable), aykyna
      dátový kábel [UTP] < UTP(indeclinable), utépéčko, UTP kábel, utpčko, UTP-čko
      koaxiálny kábel < koax, koaxiál, koaxák; optický kábel < optika; uzemňovací vodič < zelenožltý vodič
      chránička(size=diameter) = ochranná rúrka < chráničôčka
      ohybná chránička(size=diameter) < husí krk, husák, kopoflex, husací krk, kopoflexka, koplex, monoflex, fxpéčko,
        kopos
      elektroinštalačná krabica = inštalačná krabica < krabica, elektrikárska krabica, krabička, elektrokrabica, káučko
      zásuvka = dvojzásuvka < štekdóza, zásuvôčka, štekr, šteker(stem=štekr stroj), dvojzásuvôčka
      vypínač = spínač, prepínač < vypínák, šalter(stem=šaltr stroj); istič < jistič, ističík, ističák
      prúdový chránič = chránič < prúďák, prúdovák, prúdochránič, fíčko, proudák, prúďas; poistka
      rozvádzač = rozvodnica, rozvodná skriňa < rozvaděč, rozvádzák, rozvodka; elektromer
      svietidlo = svetlo, lampa < svetielko, svítidlo; bodové svietidlo < bodovka, bodovôčka, bodové svetlo, downlight
      reflektor < halogén, halogénka; žiarovka; LED pás = LED pásik < ledpás, ledpásik, ledkový pás
      svorka < svorčička, lustrovka; svorka [Wago] < wago, vago, wagovka, wago svorka, vagovka, wagosvorka, wagáč
      svorkovnica; káblový žľab; káblová lišta
      uzemňovací pás = zemniaci pás, zemniaci pásik, zemniaca páska < pásovina, zemniaca pásovina, zemnič, zemnička,
        fezetenko, zemniaca pásovka
      uzemňovacia tyč = zemniaca tyč; snímač = senzor, detektor < čidlo; termostat
      sťahovacia páska < eska, sťahovačka, esko, zdrhovačka; dutinka; rámček; stýkač; relé(indeclinable mesto)
      prepäťová ochrana < prepäťovka; zvonček; videovrátnik; kamera; menič = striedač; transformátor < trafo
      bleskozvodný drôt; zachytávacia tyč; vykurovacia rohož; hlásič; kábel [CYSY] < CYSY(indeclinable)
      kábel [FTP] < FTP(indeclinable), eftépéčko; bezhalogénový kábel; silový kábel; prívodný kábel; solárny kábel
      káblová príchytka; káblový rošt; káblová spojka; káblová koncovka; vývodka = priechodka; prístrojová krabica
      rozbočovacia krabica = odbočná krabica; dátová zásuvka; tlačidlo; stmievač; časovač; zdroj
      núdzové svietidlo < núdzovka; žiarivka < neónka; LED svietidlo < ledka; LED panel; luster(stem=lustr stroj)
      elektromerový rozvádzač; prípojková skriňa; prepojovacia lišta < hrebeňová lišta; prípojnica; zvodič
      izolačná páska < izolačka; zmršťovacia bužírka = bužírka < zmršťovačka; podpera [vedenia]
      nabíjacia stanica < wallbox; akumulátor; anténa; siréna; ústredňa; domáci telefón; vykurovací kábel; optimalizátor
      kábel [NAYY] < NAYY(indeclinable); kábel [JYTY] < JYTY(indeclinable); kábel [SYKFY] < SYKFY(indeclinable)
      kábel [CHKE] < CHKE(indeclinable); dátový kábel < dátovka, dátak; sieťový kábel; ovládací kábel; plochý kábel
      gumový kábel < gumovka; reproduktorový kábel; závesný kábel; zemný kábel; dvojlinka; medený vodič; ochranný vodič
      uzemňovací drôt = zemniaci drôt; uzemňovacia svorka = zemniaca svorka; skúšobná svorka; krížová svorka
      radová svorka; mikrotrubička; elektroinštalačná rúrka; pancierová rúrka; tuhá rúrka
      elektroinštalačná lišta < vkladačka; vkladacia lišta; parapetný žľab; drôtený žľab < drôtožľab, merkur
      káblový rebrík; káblová lávka; káblový kanál; podlahová krabica; rozvodná krabica; montážna krabica < acidurka
      trojzásuvka; trojfázová zásuvka < trojfázovka, päťkolík, motorová zásuvka; zásuvková skriňa = zásuvková skrinka
      schodiskový vypínač < schodišťák; krížový vypínač; hlavný vypínač; hlavný istič; trojfázový istič
      motorový spúšťač; poistkový odpínač = odpínač; bytový rozvádzač; staveniskový rozvádzač < staveniskáč
      dátový rozvádzač < rack, rek; elektromerová skriňa; poistková skriňa; istiaca skriňa; stropné svietidlo
      nástenné svietidlo; lineárne svietidlo; pouličné svietidlo; LED profil; svetelná lišta
      pohybový snímač = pohybový senzor < pohybovka, pohybák, pohybové čidlo
      dymový hlásič = požiarny hlásič < dymák, dymové čidlo; súmrakový spínač < súmrakáč; elektrický vrátnik; čítačka
      klávesnica; konektor; zástrčka = vidlica; ovládač; prijímač; napájač = napájací zdroj
      prepojovací panel < patchpanel; smerovač < router; reproduktor < reprák; výložník; osvetľovací stožiar(stroj)
      zberacia tyč < jímač, jímacia tyč; ochranný uholník; zvodový drôt; káblový štítok = štítok
      lišta [DIN] < dinka, dinlišta; batériové úložisko; vykurovacia fólia; infrapanel(gen.sg=infrapanela)
      elektrický zámok
    `,
    machine: `
      drážkovacia fréza < drážkovačka, šlicovačka, drážkovačička, drážkovka, šlicovka, fréza [na drážky],
        frézka [na drážky]
      elektrocentrála = generátor, agregát < centrála, centrálka, elektrocentrálka, agregátik, dieselagregát,
        dízelagregát, elektrický agregát, honda
      vŕtacie kladivo = kombinované kladivo < hiltka, hilti(indeclinable žena), hiltina, príklepák, hilťák, hiltna,
        hiltyna, kombikladivo, esdéeska, sdska, boschka, boška, pneumatická vŕtačka
      jadrová vŕtačka < jadrovačka, jadrovka, jadrovák, korunkovka, korunková vŕtačka, diamantová vŕtačka, jadrový vrták
      zafukovačka; káblový navijak; hydraulický lis; vŕtačka [Makita] < makita, makitka; optická zváračka
      zaťahovací navijak
    `,
  },
  verbs: {
    treat: `
      vystrojiť; vyzbrojiť; vystrojovať
    `,
    install: `
      zapojiť < nadrôtovať, vydrôtovať, zadrátovať, podrôtovať, zakáblovať, nakáblovať
      zapájať < drátovať, káblovať; zasadrovať < zagypsovať, zagipsovať; zaťahovať; preťahovať; navliekať
      zafúknuť; nasvorkovať; zadrôtovať; drôtovať
    `,
    process: `
      pripojiť; napojiť; napájať; prepojiť; uzemniť; pripájať; prepájať; svorkovať; ukončovať; priviesť; vyviesť
      rozvádzať
    `,
    handle: `
      vŕtať; vyvŕtať < vykorunkovať; drážkovať < šlicovať; frézovať; oživiť
      premerať < prepískať, prezvoniť, prepípať, prepípnuť, prepísknuť; plombovať; popísať; predvŕtať; odskúšavať
      zrevidovať; programovať; vydrážkovať < našlicovať; nakonfigurovať; naprogramovať; oštítkovať
    `,
  },
};
