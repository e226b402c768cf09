import type { Trade } from './trade';

export const PAVING: Trade = {
  nouns: {
    compound: `
      asfaltová zmes(surface) = asfalt, asfaltobetón < obaľovačka, živičná zmes
      asfaltová emulzia = emulzia, spojovací postrek; asfaltová zálievka; cementová stabilizácia = stabilizácia
      posypová soľ(kosť); studená asfaltová zmes; liaty asfalt(surface); škárovací piesok; kamenný prach; cestný betón
      infiltračný postrek; kamenivo [spevnené cementom] < kaesceéčko; cestná farba
    `,
    product: `
      zámková dlažba(mass size=cm) < zámkovka, zámka
      zatrávňovacia tvárnica = zatrávňovacia dlažba < zatrávňovačka, zatrávňovák; dlažobná kocka = kocka
      obrubník < obrubák, obruba; prídlažba; palisáda; betónová platňa(piece); platňa(piece)
      odvodňovací žľab = líniový žľab; žľabovka = priekopová tvárnica; uličný vpust; mreža; dopravná značka; zvodidlo
      cestný panel; dlažobná platňa; neviditeľný obrubník; retardér; lavička; stožiar(stroj)
      vyrovnávací prstenec = prstenec; kónus; cestný obrubník < cesťák; parkový obrubník < parkáč; záhonový obrubník
      nábehový obrubník; žulová kocka < mačacia hlava; dlažba(mass) [Premac] < premac
      dlažba(mass) [Semmelrock] < semmelrock; nášľapný kameň < šlapák; vodiaca dlažba(mass); betónový žľab
      liatinový poklop; kalový kôš(stem=koš); smerový stĺpik; spomaľovací prah; parkovací doraz; stojan [na bicykle]
      odpadkový kôš(stem=koš); asfaltová páska; zatrávňovacia rohož; schodiskový blok; svahová tvárnica < svahovka
    `,
    machine: `
      vibračná doska = vibračná platňa, hutniaca doska < vibrodoska, vibračka, doska, hutnička
      valec = vibračný valec, cestný valec < válec, ježko; finišer; cestná fréza = fréza
      rezačka [škár] = rezačka [asfaltu], rezačka [na asfalt]; zametacie vozidlo = zametacie auto < zametač, zametačka, zameták
      kropiace vozidlo = kropiace auto < kropička; tandemový valec; pneumatikový valec < gumák; distribútor [emulzie]; ukladač [dlažby]
      reverzná vibračná doska < reverzka; sypač; recyklér
    `,
  },
  verbs: {
    install: `
      vmiesť; vmetať; zamietať; vyukladať; dokladať
    `,
    treat: `
      asfaltovať; zapieskovať; zaasfaltovať; vyasfaltovať; pieskovať; predláždiť; plátať
    `,
    process: 'vydláždiť',
    handle: `
      valcovať; uvalcovať; rozostaviť; uzatvoriť; uzatvárať; sprejazdniť
    `,
  },
};
