import type { Vocabulary } from '../vocabulary';

/** Hand tools, temporary works, furnishings and waste. */
export const EQUIPMENT: Vocabulary = {
  nouns: {
    general: `
      debnenie(unstocked) < šalung, šalunk, šalovanie, bednenie, šalovačka, šalunok(stem=šalunk),
        bednění(indeclinable mesto)
      debniaca doska(unstocked) = debniaci dielec(unstocked) < šalovacia doska, doka, šaltabuľa, šalovacia tabuľa,
        šalovací dielec, dokadoska, dokaplatňa, dokovka, trojvrstvovka
      lešenie(unstocked) < lešeňo, haki(indeclinable mesto), lešení(indeclinable mesto), lešeníčko, rúštovanie, hakina
      stojka(unstocked) < štajfa, štica, štempel(stem=štempl stroj), štender(stem=štendr stroj)
      podpera(unstocked) < šprajc, šprajcna
      sutina(unstocked) < suť, sutiny(žena plural), rumovisko, sajrajt, sutinka, suťka
      odpad(unstocked) < bordel, haraburdie, harabura, haraburda, hnus, svinstvo
      neporiadok < bordel, binec, svinčík, brajgel, bordelík, čurbes, bugeľ(stem=bugľ), bodrel; šrot(unstocked)
      prach(unstocked); blato < marast, bačkanica, brečka, čľapkanica, bahnisko, blatisko, sračka, marazg, čvachtanica
      materiál(unstocked) < matroš, matroško; tovar(unstocked)
      náradie(unstocked) < vercajg, vercajk, vercajch, nářadí(indeclinable mesto), cajk, verkcajg, vercajh,
        fidlátka(mesto plural nom.pl=fidlátka)
      fúrik(portion) < táčky(žena plural), kolečko, tragač, japonka, fúrek(stem=fúrk), táčka
      lopata(portion) < šaufľa, šufľa; naberačka; krompáč < krampáč, kramp; kladivo < kladivko, hamer
      rebrík < žebřík, drabina, lojtra, rebríček(stem=rebríčk); koza
      vodováha < vaserváha, vasrváha, vasrvága, vaservága, vodovážka; hladidlo < rajbák, hladítko, hladidielko; valček
      štetec < štetček(stem=štetčk), pemzeľ(stem=pemzľ); štetka; metla < koště(indeclinable mesto), metlička
      šnúra = špagát; plachta < celta, plachtička; murárska lyžica < kelňa, fanka, kelňička, kelma; sekera
      páčidlo < pajser, pajsr, pajcer, pajzer, kozia noha; prilba < helma, prilbička, šišak; vesta; rukavica; postroj
      lekárnička; kľúč; laser < lejzer, lajzer; nôž(stem=nož); auto < autíčko, autiak, kraksňa
      stroj < mašina, mašinka, mašinéria, strojček(stem=strojčk), strojisko; technika; píla; nábytok; skriňa; skrinka
      stôl(stem=stol gen.sg=stola); polica; eternit(unstocked); azbest(unstocked); obal; smeti(kosť plural nom.pl=smeti)
      paletový vozík < paleťák; vozík; hrable(ulica plural)
      kliešte(ulica plural gen.pl=klieští) < sikovky(žena plural), kombinačky(žena plural), štikačky(žena plural),
        cvikačky(žena plural), armováky(plural stem=armovák dub)
      sekáč < majzlík, majzel(stem=majzl stroj), špicák, oškrt; špachtľa < špachtlička; škrabka; kefa
      špongia < špongička; handra < handrička, hadra; pištoľ(dlaň) < pištolka; pásmo
      nivelačný prístroj = prístroj < nivelačák
      predlžovací kábel < predlžovačka, predlžka, predlžovák, predlžovka, prodlužka, prodlužovačka; lano; reťaz(dlaň)
      motor; koleso; pneumatika; ložisko < lager(stem=lagr stroj); okuliare(stroj plural stem=okuliar)
      umakart(unstocked); telefón = mobil < telefónik, mobilík; hadica [na vodu] < šlauch, šlauf, šlauška, šlaufka
      murárska šnúra < brnkačka; dvojitý rebrík < štafle(ulica plural stem=štafľ), štafličky(žena plural)
      maltovník < kalfas; zdvihák < hever; upínací popruh < gurtňa, kurtňa; palica < pucka; železo(unstocked)
      sťahovacia lata = lata < latôčka; ihla; krabica = krabička; systémové debnenie(unstocked)
      pojazdné lešenie(unstocked) < pojazdka, pojazďák; lešeňová podlážka(unstocked) = podlážka(unstocked)
      bahno(unstocked); rýľ < štychar, štichovka; zubové hladidlo < zubák, zubatka, zubáč, zubovka
      ručný skrutkovač < šróbovák, šraubovák, šroubovák; hasák; zvierka < cvinga; ručná píla = pílka, ručná pílka
      orezávací nôž(stem=nož) < zalamovák, odlamovák, orezávač, lamák; nožnice(ulica plural); pilník; dláto; rašpľa
      olovnica; zvinovací meter < zvinovák; skladací meter < colštok; totálna stanica < totálka
      vlhkomer(loc.sg=vlhkomere); skúšačka; merací prístroj < merák; čelové svietidlo < čelovka
      reflexná vesta < reflexka; pracovný odev; respirátor; sklz; kladka; popruh; žeriavové rameno; lyžica; remeň
      prevodovka; hydraulika; štartér; uhlík; tryska; šnek; piest; náprava; defekt
      veľkoobjemový kontajner(unstocked) < veľkoobjemák, véokáčko; príves < prívesák
      odrezok(unstocked) < odrezek(stem=odrezk), odkusok(stem=odkusk); piliny(žena plural unstocked); črep(unstocked)
      liatina(unstocked); rákos(unstocked); regál(stroj); posteľ(dlaň); sporák; práčka; umývačka; chladnička; lavica
      pult; kôš(stem=koš); zábrana; kužeľ; semafor; alarm; visiaci zámok < visiak; prísavka; bádia
      priečka [rebríka] < šprušľa, šprušeľ(stem=šprušľ); posuvné meradlo < šuplera, šublera
      debna < kastľa, kisňa, bedňa, bedna; stolička < štokrlík, štokrľa
      drôtená kefa < drôtenka, drôťák, drôtená kartáč, kartáč, drátenka; bočnica < sajtňa, sajtna; račňa
      vidlicový kľúč < vidličák; nastaviteľný kľúč; gumové kladivo < gumová palica; plynová fľaša < plynová bomba
      sito < prehadzovačka, riečica, katra; motyka; vidly(žena plural gen.pl=vidiel); ihlový valček < ježkový valček
      sadza(ulica unstocked gen.pl=sadzí); deka; taška; vrtuľník
    `,
  },
};
