import type { Vocabulary } from '../vocabulary';

export const TILING: Vocabulary = {
  nouns: {
    compound: `
      škárovacia hmota = škárovacia malta < fuga, špárovačka, škárovačka, fugovačka, špárovacia hmota, fugovka,
        špárovka, fugovacia hmota, fúga, spárovací hmota, fugamasa, špárovacia malta
      silikón = silikónový tmel < silikónik, silikoš
      flexibilné lepidlo < flexko, flex, flexa, flexilepidlo, flex lepidlo, flexák, flexi lepidlo, flexík, flexkleber
      čistič; epoxidová škárovacia hmota; lepidlo [Mapei] < mapei(indeclinable); disperzné lepidlo; impregnácia [kameňa]
      odstraňovač [cementu]; montážne lepidlo < mamut, tekuté klince(plural stem=klinc stroj); škárovací silikón
      sanitárny silikón < sanitárak; mrazuvzdorné lepidlo; rýchlotuhnúce lepidlo; epoxidové lepidlo
      čistiaci prostriedok; čistiaci prípravok; impregnačný prípravok; kyselina; leštidlo; tmel [Sikaflex] < sikaflex
    `,
    product: `
      dlažba(mass) = dlaždica < dlažka, dlažbička, dlaždička, dlažbisko, dlaška; obklad(mass) < obkladík
      obkladačka < kachlička, kachlica, kachlík, kachľa, obkladačôčka; mozaika < mozaička
      gresová dlažba(mass) < gres, greska, gresovka; obkladový pásik
      dištančný krížik = krížik < křížek(stem=křížk), krížiček(stem=krížičk)
      vyrovnávací klin = klin, klinok < klínek(stem=klínk); vyrovnávacia spona
      ukončovacia lišta < ukončovačka, ukončovák, šlíter, schlüter; rektifikačný terč = terč
      schodová dlaždica < schodovka; soklík; hydroizolačná páska
      veľkoformátová dlažba(mass) < veľkoformát, veľkoformátka, veľkoformátovka; obkladový kameň; nivelačná spona
      tesniaca manžeta; tesniaci roh; oddeľovacia rohož < ditra; balkónový profil; listela(gen.pl=listel)
      dekor(gen.sg=dekoru); zrkadlo; kútová lišta; kútová páska; tesniaci povrazec = povrazec; mramor(gen.sg=mramoru)
      žula; schodový profil; keramická dlažba(mass); terazzo < teraco; bazénová mozaika; bazénová fólia; bazénový lem
      nivelačný klin; nivelačný systém; hliníková lišta; nerezová lišta; spádová lišta; rektifikačná podložka; bordúra
      kamenná dlažba(mass); žulová doska; mramorová doska; kamenný parapet; schodový nášľap; protišmyková páska
      magnetické dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok)
      vaňové dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok); konštrukčná doska
      doska [Wedi] < wedi(indeclinable žena); obkladový pásik [Kabrinec] < kabrinec
    `,
    machine: `
      uhlová brúska < flexa, flexka, fleksa, rozbrusovačka, rozbruska, karbobrúska, uhlovka, flexina, karboflex,
        rozbrus, flexička, flexisko, fleksina, flekska, karbka, karbo(indeclinable žena), rozbrusovák, uhlovačka,
        aku flexa, akuflexa
      rezačka [dlažby] = rezačka [na dlažbu], vodná rezačka, elektrická rezačka, mokrá píla < vodná píla,
        mokrá rezačka, rezačka [na obklad], rezačka [s vodou]
      rezačka < rezačička; vibračná prísavka; stolová rezačka
    `,
  },
  verbs: {
    handle: `
      preklepať; poklepať; rozmerať; rozmeriavať; zmývať
    `,
    treat: `
      obložiť < okachličkovať, vykachličkovať; obkladať < kachličkovať; škárovať < špárovať, fugovať
      silikónovať; dláždiť; zaškárovať < zašpárovať, zafugovať
    `,
  },
};
