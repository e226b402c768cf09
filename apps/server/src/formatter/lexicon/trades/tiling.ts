import type { Trade } from './trade';

export const TILING: Trade = {
  nouns: {
    compound: `
      škárovacia hmota = škárovacia malta < špárovačka, škárovačka, fugovačka, spárovačka, špárovacia hmota, fugovka
      silikón = silikónový tmel; flexibilné lepidlo < flexko, flexilepidlo, flex lepidlo; čistič
    `,
    product: `
      dlažba(mass) = dlaždica < dlažka; obklad(mass) = obkladačka < kachlička, kachlica; mozaika
      gresová dlažba(mass) < gres; obkladový pásik; dištančný krížik = krížik; vyrovnávací klin = klin, klinok
      vyrovnávacia spona; ukončovacia lišta; rektifikačný terč = terč; schodová dlaždica < schodovka; soklík
      hydroizolačná páska
    `,
    machine: `
      uhlová brúska < flexa, flexka, fleksa, rozbrusovačka, rozbruska, karbobrúska, uhlovka
      rezačka [dlažby] = rezačka [na dlažbu], vodná rezačka, elektrická rezačka, mokrá píla; rezačka
    `,
  },
  verbs: {
    treat: `
      obložiť; obkladať < kachličkovať; škárovať < špárovať, fugovať, spárovať; silikónovať; dláždiť
    `,
  },
};
