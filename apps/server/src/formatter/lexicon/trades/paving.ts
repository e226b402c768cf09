import type { Vocabulary } from '../vocabulary';

export const PAVING: Vocabulary = {
  nouns: {
    compound: `
      asfaltová zmes(surface) = asfalt, asfaltobetón < obaľovačka, živičná zmes, asfaltík
      asfaltová emulzia = emulzia, spojovací postrek < katebit, spojovák; asfaltová zálievka
      cementová stabilizácia = stabilizácia < stabilizačka; posypová soľ(kosť)
      studená asfaltová zmes < studený asfalt, studeňák; liaty asfalt(surface); škárovací piesok; kamenný prach
      cestný betón; infiltračný postrek; kamenivo [spevnené cementom] < kaesceéčko; cestná farba; asfaltový koberec
      obaľované kamenivo; polymérový piesok; posypový materiál; posypová drvina; drenážny betón; medzerovitý betón
      cementobetón; reflexná farba; studený plast; balotina; mlat; gumový granulát; ukladacia drvina; lôžková malta
    `,
    product: `
      zámková dlažba(mass size=cm) < zámkovka, zámkovica, zámkovačka, zámkáč
      zatrávňovacia tvárnica = zatrávňovacia dlažba < zatrávňovačka, zatrávňovák, zatrávňovka, vegetačka, zatrávňovač
      dlažobná kocka = kocka < kostka, kocôčka, dlažobka
      obrubník < obrubák, obruba, obrubníček(stem=obrubníčk), obrubniak, krajník, patník, obrubáč; prídlažba; palisáda
      betónová platňa(piece); platňa(piece); odvodňovací žľab = líniový žľab < acodrain, acodren, líniák
      žľabovka = priekopová tvárnica < melioračka, rigolák, rigolovka; uličný vpust < uličná vpusť(dlaň); mreža
      dopravná značka; zvodidlo
      cestný panel < panelka; dlažobná platňa; neviditeľný obrubník; retardér; lavička; stožiar(stroj)
      vyrovnávací prstenec = prstenec; kónus; cestný obrubník < cesťák; parkový obrubník < parkáč
      záhonový obrubník < záhoňák; nábehový obrubník < nábehák, nájazďák; žulová kocka < mačacia hlava
      dlažba(mass) [Premac] < premac; dlažba(mass) [Semmelrock] < semmelrock; nášľapný kameň < šlapák, nášľapák, šľapák
      vodiaca dlažba(mass); betónový žľab; liatinový poklop; kalový kôš(stem=koš); smerový stĺpik
      spomaľovací prah < ležiaci policajt; parkovací doraz; stojan [na bicykle]; odpadkový kôš(stem=koš)
      asfaltová páska; zatrávňovacia rohož; schodiskový blok; svahová tvárnica < svahovka; betónová dlažba(mass size=cm)
      terasová dlažba(mass); veľkoplošná dlažba(mass); drenážna dlažba(mass)
      vymývaná dlažba(mass) < vymývačka, vymývanka; dlažba(mass) [pre nevidiacich] < slepecká dlažba; vegetačná tvárnica
      čadičová kocka; chodníkový obrubník < chodníkáč; záhradný obrubník; žulový obrubník; oblúkový obrubník
      prechodový obrubník; nájazdový obrubník; zastávkový obrubník; štrbinový žľab < štrbinovka, štrbinák; dvorný vpust
      kanálová mreža; vtoková mreža; kanalizačný poklop; betónový panel; betónový schod; zahradzovací stĺpik
      parkovací stĺpik; dopravné zrkadlo; cestné zvodidlo; kvetináč; stromová mreža; závora
      cyklostojan(gen.sg=cyklostojana); trávnikový lem; plastový lem; oceľová pásovina = pásovina
    `,
    machine: `
      vibračná doska = vibračná platňa, hutniaca doska < vibrodoska, vibračka, doska, hutnička, vibroplatňa,
        vibračná deska, vibrodeska, vibrodoštička, hutniačka, hutnenka, vibračná žehlička, žehlička, zhutňovačka,
        zhutňovač
      valec = vibračný valec, cestný valec < ježko, vibrovalec, bomag, hamm, valčisko; finišer < finisher, finišr
      cestná fréza = fréza < frézovačka, wirtgen, asfaltová fréza, fréza [na asfalt]
      rezačka [škár] = rezačka [asfaltu], rezačka [na asfalt] < škárorez, spárořez, cestná píla, píla [na asfalt]
      zametacie vozidlo = zametacie auto < zametač, zametačka, zameták, zametací stroj, zametacia kefa
      kropiace vozidlo = kropiace auto < kropička, kropiak; tandemový valec < tandemák
      pneumatikový valec; distribútor [emulzie]; ukladač [dlažby]; reverzná vibračná doska < reverzka; sypač
      recyklér; ručný valec; varič [asfaltu]; zalievací stroj; vákuový ukladač; termokontajner; štiepačka
    `,
  },
  verbs: {
    install: `
      vmiesť; vmetať; zamietať; vyukladať; dokladať
    `,
    treat: `
      asfaltovať; zapieskovať; zaasfaltovať; vyasfaltovať; pieskovať; predláždiť; plátať
    `,
    process: `
      vydláždiť
    `,
    handle: `
      valcovať; uvalcovať; rozostaviť; uzatvoriť; uzatvárať; sprejazdniť
    `,
  },
};
