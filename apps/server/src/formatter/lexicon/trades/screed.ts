import type { Vocabulary } from '../vocabulary';

export const SCREED: Vocabulary = {
  nouns: {
    compound: `
      poter(surface) = poterová zmes, mazanina < estrich, poterík, estrih
      anhydritový poter(surface) < anhydrit, anhydrid, anhydrák, anhydriťák
      samonivelačná hmota(surface) = nivelačná hmota, samonivelačná stierka, nivelačná stierka < nivelačka,
        samonivelačka, nivelák, nivelka, nivelizačka, samonivel, samonivelka, nivelizačná hmota, samonivelizačka,
        samorozlievka, nivelit
      penetračný náter < penetrácia, penetrák, penetračka, penetrál, grunt, penetračák, penetra, penetroš, primer,
        prajmer, penetrace(indeclinable žena)
      epoxidová živica = živica < epoxid, epoxiďák, epoxidka, epoxidovka, epoxy(indeclinable)
      kremičitý piesok < kremičák; polypropylénové vlákno = vlákno; cementový poter(surface); liaty poter(surface)
      rýchlotuhnúci poter(surface) < rýchlopoter; vyrovnávací podsyp; epoxidový náter; polyuretánový náter
      lepidlo [na parkety]; hĺbková penetrácia < hĺbkovka; parketový lak; cementová pena; betónový poter(surface)
      betónová mazanina(surface); spádový poter(surface); suchý poter; samonivelačný poter(surface)
      epoxidová penetrácia; epoxidová stierka(surface); polyuretánová stierka(surface); polyuretánová živica
      uzatvárací náter; uzatvárací lak; podlahový náter; podlahový lak; podlahový olej; kamenný koberec
      liata podlaha(surface); suchý podsyp; lepidlo [na vinyl]; lepidlo [na koberce]; fixačný náter
    `,
    product: `
      dilatačná páska = dilatačný pás, dilatačný pásik, okrajová páska < dilatačka, dilatačný mirelon, dilatka
      dilatačný profil; penová izolácia [Mirelon] < mirelon, miralon, mirelonka; separačná fólia < separačka
      polyetylénová fólia < igelit, igeliťák, igelitová fólia
      kročajová izolácia(size=cm) < kročajovka, kročajka, kročejovka, kročajáč
      systémová doska < systémovka, nopová doska, systemka
      laminátová podlaha = plávajúca podlaha < plávačka, laminát, laminátka, plávajúčka, plovoučka, plávajka,
        laminátovka
      vinylová podlaha < vinyl, vinylka, vinylovka; parketa < parketka, vlys, vlyska; linoleum < lino, linolko; koberec
      prechodová lišta < prechodovka; soklová lišta < soklovka; poterová sieť; podložka [pod podlahu]; korková podlaha
      drevená podlaha; kobercový štvorec; obvodová lišta; podlahová lišta; čistiaca rohož; schodová hrana
      zváracia šnúra; marmoleum; obvodová páska = obvodový pás; okrajový pás = okrajový pásik
      hliníková fólia < alufólia; odrazová fólia; vinylový dielec; PVC podlaha; masívna podlaha; dubová parketa
      záťažový koberec < záťažák; gumová podlaha; gumová dlažba(mass); športová podlaha; umelý trávnik; zdvojená podlaha
      kobercová lišta; podlahová krytina(mass); poterová spona; vlnovec; podlahový konvektor
    `,
    machine: `
      čerpadlo [na poter] = poterové čerpadlo, poterový stroj < pumpa [na poter], mixokret, poterovačka, putzmeister,
        estrichovačka, mixokretka, estrichpumpa, poterová pumpa, brinkmann, pucmajster(stem=pucmajstr stroj), poterák
      brúska [na betón] = podlahová brúska; pásová brúska < pásovka
      brúska = excentrická brúska, vibračná brúska < brúsička, excentrička, excenter(stem=excentr stroj); leštička
      parketová brúska < parketovka; podlahová fréza; strhávač [podláh]; čistiaci stroj
      jednokotúčová brúska < jednokotúčovka; diamantová brúska < diamantovka; okrajová brúska; tanierová brúska
      valcová brúska; trojuholníková brúska < deltovka; hladička [poteru]; umývací automat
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
