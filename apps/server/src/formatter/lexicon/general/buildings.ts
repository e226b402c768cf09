import type { Vocabulary } from '../vocabulary';

/** Buildings, rooms and other locations. */
export const BUILDINGS: Vocabulary = {
  nouns: {
    general: `
      stavba(building) < stavbička; stavenisko; dom(gen.sg=domu) < barák, baráčik, domisko, barabizňa, chajda
      budova(building); objekt; byt < bytík, kvartieľ, bejvák
      bytový dom(building) < bytovka, panelák, činžiak, činžák, bytovečka; hala(building); škola(building)
      škôlka(building); chata(building); stodola(building); kôlňa < šopa, kôlnička, šopka; prístavba(building)
      nadstavba(building); prízemie < parter; poschodie < patro, štok, štokverk; podlažie
      podkrovie < podkroví(indeclinable mesto), manzardka; povala < pôjd, pôjdik; suterén; pivnica < sklep, pivnička
      garáž(building) < garážka; izba < cimra, chyža, izbička; miestnosť; obývacia izba < obývačka, obývak, obývačôčka
      spálňa < ložnica; kuchyňa; kúpeľňa < kúpelka, koupelna, kúpeľnička, kúpeľnica
      záchod < hajzlík, hajzeľ(stem=hajzľ), záchodík; toaleta; sprcha; chodba; predsieň(dlaň); zádverie
      komora < špajza, špajz(stroj), špajzka, špajzňa, kumbál(stroj), kutica; šatník; šatňa; pracovňa; kotolňa; práčovňa
      dielňa; kancelária < kancel(stem=kancl stroj), kancľa; jedáleň(dlaň stem=jedálň); telocvičňa(building)
      sklad(action=remain); schodisko < schodište; schod < schodík; podesta; výťah; balkón(gen.sg=balkóna); lodžia
      terasa; vchod; vstup; vjazd; dvor(loc.sg=dvore) < dvorček(stem=dvorčk), dvorek(stem=dvork); záhrada; pozemok
      parcela; ulica; cesta < cestička; chodník < chodníček(stem=chodníčk), trotoár
      parkovisko < parking, parkplac, parkovačka; križovatka; most(gen.sg=mosta); potok(gen.sg=potoka stem=potok)
      skládka < smeťák; brána; plot(gen.sg=plota); oplotenie; pergola; prístrešok; altánok; bazén(gen.sg=bazéna); studňa
      žumpa; stavebná bunka = bunka < unimobunka, bunkovisko, unimo bunka, unimka
      kontajner(unstocked) < konťas, konťák, kontík, kontejner, kontajnerík; rampa
      čerpacia stanica < pumpa, benzínka, čerpačka; pohotovosť < urgent; nemocnica(building) < špitál(stroj), nemocka
      miesto < pľac; sauna; veranda; pavlač(dlaň); námestie; ihrisko; areál(stroj gen.sg=areálu nom.pl=areály); sekcia
      trakt; pracovisko; priestor(gen.sg=priestoru); okolie; interiér(gen.sg=interiéru); exteriér(gen.sg=exteriéru)
      kostol(gen.sg=kostola); hotel(gen.sg=hotela); obchod; predajňa(building); ambulancia; učebňa; apartmán
      chalupa(building); dedina < valal, dzedzina; mesto < varoš; bytové jadro = jadro, umakartové jadro
      zasadacia miestnosť < zasadačka; technická miestnosť; rodinný dom < rodinák; radový dom < radovka
      novostavba(building); garsónka; kultúrny dom < kulturák; základná škola < základka
      administratívna budova < administratívka; príjazdová cesta < príjazdovka; maštaľ(dlaň); nádvorie; medziskládka
      strojovňa; sociálne zariadenie < sociálka; domček; vila(building); drevodom(gen.sg=drevodomu)
      drevostavba(building); bungalov; dvojdom(gen.sg=dvojdomu); zrub; polyfunkčný dom < polyfunkcia, polyfunkčák
      obchodný dom; nákupné centrum(mesto stem=centr) < nákupák, nákupko; obecný úrad < obecák, obecňák
      materská škola < materka; stredná škola; gymnázium < gympel(stem=gympl stroj); internát < intrák
      zdravotné stredisko < zdravoťák, zdravotko
      hasičská zbrojnica = zbrojnica(building) < hasičiareň(dlaň stem=hasičiarň), hasička
      továreň(stem=továrň building) < fabrika; reštaurácia(building) < reštika; hostinec; krčma
      kaviareň(dlaň stem=kaviarň building); pekáreň(stem=pekárň building); lekáreň(stem=lekárň building)
      knižnica(building); pošta(building); fara(building); kaplnka(building); kaštieľ; penzión(gen.sg=penzióna)
      ubytovňa(building); poliklinika(building); štadión(gen.sg=štadióna); zimný štadión(gen.sg=štadióna) < zimák
      kúpalisko < kúpko; plaváreň(stem=plavárň building); posilňovňa < posilka, fitko; cintorín(gen.sg=cintorína)
      autobusová stanica < autobuska; stanica(building); zastávka; nástupište(stem=nástupišť)
      kruhový objazd < kruháč, kruhák; cyklotrasa = cyklochodník < cykloška; diaľnica; obchvat; priechod; podchod
      nadjazd; sídlisko; priemyselný park < priemyselka; státie; zberný dvor(loc.sg=dvore) < zberák; depónia
      medzidepónia; asfaltová cesta < asfaltka; panelová cesta < panelovka; poľná cesta < poľňačka
      prístupová cesta < prístupovka; predzáhradka; detská izba < deckáč; hosťovská izba < hosťovka; kuchynka
      prenosná toaleta < toitoika, tojtojka, toika, kadibúdka; pivničná kobka = kobka; medziposchodie; medzipodesta
      kočikáreň(stem=kočikárň); sušiareň(dlaň stem=sušiarň); čakáreň(stem=čakárň); umyváreň(stem=umyvárň) < umyvárka
      serverovňa; rozvodňa; recepcia; vrátnica; ordinácia; zborovňa; sála; vestibul; herňa; archív; kabinet
      dreváreň(stem=drevárň); senník; kravín(gen.sg=kravína); skleník; zimná záhrada; dvojgaráž(building)
      podzemná garáž < podzemka; transformačná stanica = trafostanica < trafačka; výmenníková stanica < výmenníčka
      jednoizbový byt < jednoizbák; dvojizbový byt < dvojizbák; trojizbový byt < trojizbák; štvorizbový byt < štvorizbák
      vzorový byt < vzorák; ganok; prejazd; výklad; priečelie < průčelí(indeclinable mesto); hranica; átrium; múzeum
      pódium; tribúna; veža; silo; WC(indeclinable mesto) < vécko, vécečko, wécko, WC-ko, wcko, wc-čko; ulička
    `,
  },
};
