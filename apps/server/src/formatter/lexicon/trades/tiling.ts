import type { Trade } from './trade';

export const TILING: Trade = {
  nouns: {
    compound: `
      škárovacia hmota = škárovacia malta < fuga, špárovačka, škárovačka, fugovačka, spárovačka, špárovacia hmota, fugovka, špárovka, spárovka
      silikón = silikónový tmel; flexibilné lepidlo < flexko, flex, flexa, flexilepidlo, flex lepidlo; čistič
      epoxidová škárovacia hmota; lepidlo [Mapei] < mapei(indeclinable); disperzné lepidlo; impregnácia [kameňa]
      odstraňovač [cementu]; montážne lepidlo < mamut
    `,
    product: `
      dlažba(mass) = dlaždica < dlažka, dlažbička; obklad(mass); obkladačka < kachlička, kachlica; mozaika
      gresová dlažba(mass) < gres; obkladový pásik; dištančný krížik = krížik; vyrovnávací klin = klin, klinok
      vyrovnávacia spona; ukončovacia lišta; rektifikačný terč = terč; schodová dlaždica < schodovka; soklík
      hydroizolačná páska; veľkoformátová dlažba(mass) < veľkoformát; obkladový kameň; nivelačná spona; tesniaca manžeta
      tesniaci roh; oddeľovacia rohož < ditra; balkónový profil; listela(gen.pl=listel); dekor(gen.sg=dekoru); zrkadlo
      kútová lišta; kútová páska; tesniaci povrazec = povrazec; mramor(gen.sg=mramoru); žula; schodový profil
    `,
    machine: `
      uhlová brúska < flexa, flexka, fleksa, rozbrusovačka, rozbruska, karbobrúska, uhlovka, flexina, karboflex, rozbrus
      rezačka [dlažby] = rezačka [na dlažbu], vodná rezačka, elektrická rezačka, mokrá píla; rezačka; vibračná prísavka
      stolová rezačka
    `,
  },
  verbs: {
    handle: `
      preklepať; poklepať; rozmerať; rozmeriavať; zmývať
    `,
    treat: `
      obložiť < okachličkovať, vykachličkovať; obkladať < kachličkovať; škárovať < špárovať, fugovať, spárovať
      silikónovať; dláždiť; zaškárovať < zašpárovať, zafugovať
    `,
  },
};
