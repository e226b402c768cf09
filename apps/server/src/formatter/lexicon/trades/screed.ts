import type { Trade } from './trade';

export const SCREED: Trade = {
  nouns: {
    compound: `
      poter(surface) = poterová zmes, mazanina < estrich; anhydritový poter(surface) < anhydrit, anhydrid
      samonivelačná hmota(surface) = nivelačná hmota, samonivelačná stierka, nivelačná stierka < nivelačka, samonivelačka, nivelák, nivelka
      penetračný náter < penetrácia, penetrák, penetračka, penetrál, grunt; epoxidová živica = živica < epoxid
      kremičitý piesok; polypropylénové vlákno = vlákno; cementový poter(surface); liaty poter(surface)
      rýchlotuhnúci poter(surface) < rýchlopoter; vyrovnávací podsyp; epoxidový náter; polyuretánový náter
      lepidlo [na parkety]; hĺbková penetrácia < hĺbkovka; parketový lak; cementová pena
    `,
    product: `
      dilatačná páska = dilatačný pás, dilatačný pásik, okrajová páska < dilatačka; dilatačný profil
      penová izolácia [Mirelon] < mirelon, miralon; separačná fólia < separačka; polyetylénová fólia < igelit
      kročajová izolácia(size=cm) < kročajovka, kročajka; systémová doska < systémovka
      laminátová podlaha = plávajúca podlaha < plávačka, laminát, laminátka; vinylová podlaha < vinyl; parketa
      linoleum < lino; koberec; prechodová lišta; soklová lišta < soklovka; poterová sieť; podložka [pod podlahu]
      korková podlaha; drevená podlaha; kobercový štvorec; obvodová lišta; podlahová lišta; čistiaca rohož
      schodová hrana; zváracia šnúra; marmoleum; obvodová páska = obvodový pás
    `,
    machine: `
      čerpadlo [na poter] = poterové čerpadlo, poterový stroj < pumpa [na poter], mixokret, poterovačka, putzmeister, estrichovačka
      brúska [na betón] = podlahová brúska; pásová brúska < pásovka; brúska = excentrická brúska, vibračná brúska; leštička
      parketová brúska; podlahová fréza; strhávač [podláh]; čistiaci stroj; jednokotúčová brúska < jednokotúčovka
    `,
  },
  verbs: {
    install: `
      rozrábať; rozrobiť; zarábať; rozotierať
    `,
    treat: `
      penetrovať < gruntovať; napenetrovať; nivelovať; dilatovať; znivelovať; vynivelovať; zošívať; oddilatovať
    `,
  },
};
