import type { Vocabulary } from '../vocabulary';

/** The parts of a building and their defects. */
export const STRUCTURES: Vocabulary = {
  nouns: {
    general: `
      stena < zeď(kosť stem=zď), stenka, stienka, sciana; múr(gen.sg=múru); múrik < zídka, múrček(stem=múrčk)
      murivo < zdivo; priečka < příčka, priečočka; strop < plafón; podlaha; strecha(building) < dach, striecha; fasáda
      štít; atika; komín(gen.sg=komína); krov < krovík; vikier < vikýř; hrebeň
      úžľabie < úžlabina, úžlabí(indeclinable mesto); nárožie; rímsa; základ < fundament, základík, základovka
      pás; základový pás
      pätka; pilóta; pilier; stĺp < slup, sloup; veniec(stem=venc) < věnec(stem=věnc), venček(stem=venčk)
      prievlak < průvlak; podmurovka; sokel < cokel(stem=cokl stroj), coklík, cokl(stroj), sokl(stroj); podhľad
      predstena; betónová doska = doska, základová doska, stropná doska < deka; ostenie < špaleta, špaletka; nadpražie
      otvor(gen.sg=otvoru); diera < dzira, díra, lochňa, lochna; drážka < šlic, šlicka, drážočka
      škára < špára, fuga, špárka; spoj; prestup; prieraz; výkop; ryha < rigolík; jama < jamisko
      priekopa < škarpa, garáda; svah; terén; podklad; podložie; pláň(dlaň); lôžko; zásyp; násyp; podsyp; obsyp
      blok; šachta < šachtička, šachtica; prípojka; rozvod; kanalizácia = kanál < kanálka; vodovod; odtok
      stúpačka < stoupačka, stúpačôčka; podlahové vykurovanie < podlahovka, podlahovica, podlaháč; kúrenie < topenie
      vykurovanie; elektroinštalácia < elektrika, elektro, elektroinštalačka; elektrina(unstocked) < elektrika, šťava
      prúd(unstocked); plyn; voda(unstocked); osvetlenie; okruh; vývod; prívod; rám; krídlo
      rošt < roštík, konštrukcička; konštrukcia; záklop < záklopka; oplechovanie < oplecháč; drenáž
      bleskozvod = hromozvod; maľba < maľovka; trhlina; prasklina; nerovnosť; pleseň(dlaň stem=plesň)
      škvrna < fľak, flek, fľačik; svetlík; nika; výklenok; ostrovček; kozub; pec(dlaň); lávka; priepust; jarok; rigol
      krajnica; vozovka; podbitie < podbíjačka, podbitka, podbíjka; latovanie; obloženie; zateplenie; odvodnenie
      vetranie; uzemnenie < zemnenie; vzduchotechnika < vézetéčko; rekuperácia; klimatizácia; slaboprúd; sanita
      kuchynská linka = linka; dilatácia; výtlk; kaverna; hniezdo; hrdza; trasa; pole; os(kosť); bod; línia < lajna
      vetva; záber; rozvod [vody] < voda; oporný múr(gen.sg=múru) < oporák, operák, oporka, opěrka
      obvodová stena < obvodovka; nosná stena < nosňák; šikmina; valba(gen.pl=válb); dorez
      výšková značka < vágris, váhorys; trativod; vráta(mesto plural nom.pl=vráta gen.pl=vrát); krb
      dvierka(mesto plural nom.pl=dvierka gen.pl=dvierok); štítová stena < štítovka; nadmurovka; výmurovka; prímurovka
      plochá strecha; pultová strecha < pultovka; sedlová strecha < sedlovka; valbová strecha < valbovka
      klampiarske práce(ulica plural) < klampiarina, klampiarčina; tesárske práce(ulica plural) < tesarina, tesárčina
      zemné práce(ulica plural); dokončovacie práce(ulica plural) < dokončovačka, dorábka
      ležatá kanalizácia < ležatina, ležačka, ležiak; splašková kanalizácia < splaškovka, splaškáč; dažďová kanalizácia
      vsakovacia jama < vsakovačka, vsakovák; ústredné kúrenie < ústredko; fotovoltika < fotovoltaika, fotovolta
      zabezpečovací systém < zabezpečovačka; medzera; kapsa; hrboľ < hupeľ(stem=hupľ), boľák; vydutina
      priehlbina < dolík; koľaj(dlaň); puklina; šmuha; bublina; výkvet; riasa; mach; zatekanie; netesnosť; skrat
      priehyb; nedorobok < nedodelok(stem=nedodelk), nedorobek(stem=nedorobk), nedodělek(stem=nedodělk); rovina; kolmica
      pravý uhol(stem=uhl gen.sg=uhla); oblúk; klenba; ozub; zárez; výrez; odskok(stem=odskok); podstavec
      opláštenie < kapotáž; zasklenie; výplň(dlaň); raster(stem=rastr stroj); breh; hrádza(ulica gen.pl=hrádzí); koryto
      sonda(gen.pl=sond); vrt; vedenie; plynovod; teplovod; horúcovod; silnoprúd; závlaha; čiara; značka
      odkvapový chodník < okapový chodník; prekopávka; upchávka; zdravotechnika; škrabanec < škrabanček(stem=škrabančk)
      stekanec < stečenina; odštiepok < uštipok; elektrická prípojka < elektroprípojka; plynová prípojka < plynoprípojka
      hrubá stavba; základová škára; výťahová šachta < výťahovka
      anglický dvorec < anglický dvorček(stem=dvorčk), angličák; obvodový múr(gen.sg=múru) < obvoďák
      nosný múr(gen.sg=múru); medzibytová stena < medzibytovka; deliaca stena < deliačka; pracovná škára < pracovka
      kondenzát < kondenz; jadro
    `,
  },
};
