import type { Trade } from './trade';

export const ELECTRICAL: Trade = {
  nouns: {
    product: `
      kábel < kabel(stem=kabl stroj), káblik; kábel [CYKY] < CYKY(indeclinable), cykyna, cykáč, ciky(indeclinable)
      kábel [AYKY] < AYKY(indeclinable); dátový kábel [UTP] < UTP(indeclinable), utépéčko, UTP kábel
      koaxiálny kábel < koax, koaxiál; optický kábel < optika; uzemňovací vodič
      chránička(size=diameter) = ochranná rúrka; ohybná chránička(size=diameter) < husí krk, husák, kopoflex
      elektroinštalačná krabica = inštalačná krabica < krabica, elektrikárska krabica, krabička, elektrokrabica
      zásuvka = dvojzásuvka < štekdóza; vypínač = spínač, prepínač; istič < jistič; prúdový chránič = chránič < prúďák
      poistka; rozvádzač = rozvodnica, rozvodná skriňa; elektromer; svietidlo = svetlo, lampa
      bodové svietidlo < bodovka; reflektor; žiarovka; LED pás = LED pásik; svorka
      svorka [Wago] < wago, vago, wagovka, wago svorka
      svorkovnica; káblový žľab; káblová lišta
      uzemňovací pás = zemniaci pás, zemniaci pásik, zemniaca páska < pásovina, zemniaca pásovina, zemnič; uzemňovacia tyč = zemniaca tyč
      snímač = senzor, detektor < čidlo; termostat; sťahovacia páska < eska; dutinka; rámček; stýkač
      relé(indeclinable mesto); prepäťová ochrana < prepäťovka; zvonček; videovrátnik; kamera; menič = striedač
      transformátor < trafo; bleskozvodný drôt; zachytávacia tyč; vykurovacia rohož; hlásič
      kábel [CYSY] < CYSY(indeclinable); kábel [FTP] < FTP(indeclinable), eftépéčko; bezhalogénový kábel; silový kábel
      prívodný kábel; solárny kábel; káblová príchytka; káblový rošt; káblová spojka; káblová koncovka
      vývodka = priechodka; prístrojová krabica; rozbočovacia krabica = odbočná krabica; dátová zásuvka; tlačidlo
      stmievač; časovač; zdroj; núdzové svietidlo < núdzovka; žiarivka < neónka; LED svietidlo < ledka; LED panel
      luster(stem=lustr stroj); elektromerový rozvádzač; prípojková skriňa; prepojovacia lišta; prípojnica; zvodič
      izolačná páska < izolačka; zmršťovacia bužírka = bužírka; podpera [vedenia]; nabíjacia stanica < wallbox
      akumulátor; anténa; siréna; ústredňa; domáci telefón; vykurovací kábel; optimalizátor
    `,
    machine: `
      drážkovacia fréza < drážkovačka, šlicovačka; elektrocentrála = generátor, agregát < centrála
      vŕtacie kladivo = kombinované kladivo < hiltka, hilti(indeclinable žena), hiltina, príklepák
      jadrová vŕtačka < jadrovačka, jadrovka; zafukovačka; káblový navijak; hydraulický lis
    `,
  },
  verbs: {
    treat: `
      vystrojiť; vyzbrojiť; vystrojovať
    `,
    install: `
      zapojiť; zapájať; zasadrovať; zaťahovať; preťahovať; navliekať; zafúknuť; nasvorkovať
    `,
    process: `
      pripojiť; napojiť; napájať; prepojiť; uzemniť; pripájať; prepájať; svorkovať; ukončovať; priviesť; vyviesť
      rozvádzať
    `,
    handle: `
      vŕtať; vyvŕtať; drážkovať < šlicovať; frézovať; oživiť; premerať; plombovať; popísať; prepískať; predvŕtať
      odskúšavať; zrevidovať; programovať
    `,
  },
};
