import type { Trade } from './trade';

export const SCREED: Trade = {
  nouns: {
    compound: `
      poter(surface) = poterová zmes, mazanina < estrich; anhydritový poter(surface) < anhydrit, anhydrid
      samonivelačná hmota(surface) = nivelačná hmota, samonivelačná stierka, nivelačná stierka < nivelačka, samonivelačka, nivelák, nivelka
      penetračný náter < penetrácia, penetrák, penetračka, penetrál; epoxidová živica = živica < epoxid
      kremičitý piesok; polypropylénové vlákno = vlákno
    `,
    product: `
      dilatačná páska = dilatačný pás, dilatačný pásik, okrajová páska < dilatačka; dilatačný profil
      penová izolácia [Mirelon] < mirelon, miralon; separačná fólia < separačka; polyetylénová fólia < igelit
      kročajová izolácia(size=cm) < kročajovka, kročajka; systémová doska < systémovka
      laminátová podlaha = plávajúca podlaha < plávačka, laminát, laminátka; vinylová podlaha < vinyl; parketa
      linoleum(mesto stem=linole acc.sg=linoleum gen.pl=linoleí) < lino; koberec; prechodová lišta
      soklová lišta < soklovka
    `,
    machine: `
      čerpadlo [na poter] = poterové čerpadlo, poterový stroj < mixokret, poterovačka, putzmeister, estrichovačka
      brúska [na betón] = podlahová brúska; brúska = pásová brúska, excentrická brúska, vibračná brúska; leštička
    `,
  },
  verbs: {
    treat: `
      penetrovať; napenetrovať; nivelovať; dilatovať
    `,
  },
};
