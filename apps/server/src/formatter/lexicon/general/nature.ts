import type { Vocabulary } from '../vocabulary';

/** Weather, ground, plants and animals. */
export const NATURE: Vocabulary = {
  nouns: {
    general: `
      žaba; hruška; strom; koreň; tráva; dážď(stroj stem=dažď event) < dáždik, dižď(stroj stem=dižď)
      lejak(event) < slejvák, liják, lijavec(stem=lijavc), lejavec(stem=lejavc), cedák; prietrž(dlaň event)
      búrka(event) < bouřka, búrisko; prehánka(event)
      vietor(stem=vetr gen.sg=vetra event) < vetrisko, vítr(stem=větr), vetrík, viter(stem=vitr), fučák, fujak
      mráz(stem=mraz event) < mrazík, mrazisko; námraza(event); sneh(event) < šnih, sniežik; ľad; hmla(event) < mlha
      slnko(event) < slniečko, slnisko, slunko; počasie(event); horúčava(event) < hic, pálava, hicisko, sparno
      konár(stroj); peň(stem=pň); krík; trávnik; záhon; kaluž(dlaň) < barina, kalužina; skala; balvan
      výkopok(unstocked); navážka(unstocked); nános(unstocked); kal(unstocked); krupobitie(event); poľadovica(event)
      víchrica(event); prievan < cúg; tma; dažďová voda(unstocked) < dažďovka; víchor(stem=víchr gen.sg=víchra event)
      nepriaznivé počasie(event) < psina, psota, nečas, slota, pľušť(dlaň); krúpa(event); mrholenie(event)
      sneženie(event); inovať(event); rosa; mrak; blesk; tieň; spodná voda(unstocked); prameň; rieka; rybník; jazierko
      les(gen.sg=lesa); lúka; kopec; burina; lístie(unstocked); orech(gen.sg=orecha); jabloň(dlaň); čerešňa; lipa; breza
      smrek(gen.sg=smreka); pes(stem=ps gen.sg=psa acc.sg=psa dat.sg=psovi loc.sg=psovi animal) < psisko; mačka(animal)
      holub(animal gen.sg=holuba acc.sg=holuba); vták(animal acc.sg=vtáka); kuna(animal)
      potkan(animal gen.sg=potkana acc.sg=potkana); myš(kosť animal); včela(animal); sršeň(stem=sršň animal)
      lastovička(animal); netopier(animal); diviak(animal acc.sg=diviaka); srna(animal gen.pl=sŕn); krava(animal)
      ovca(animal gen.pl=oviec); sliepka(animal); mravec(animal); had(animal gen.sg=hada acc.sg=hada)
    `,
  },
};
