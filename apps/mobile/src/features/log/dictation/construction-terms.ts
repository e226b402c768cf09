/** Site vocabulary that a general Slovak recogniser tends to mishear. iOS accepts at most 100 terms. */
export const CONSTRUCTION_TERMS = `
  betón, kubík, kubíky, štvorcov, paleta, vrece, debnenie, šalung, šalovanie, výstuž, roxor, kari sieť, armatúra,
  veniec, preklad, priečka, pätka, základová doska, poter, nivelačka, omietka, stierka, penetrácia, perlinka,
  sadrokartón, polystyrén, minerálna vlna, hydroizolácia, geotextília, tvárnica, Ytong, Porotherm, malta, makadam,
  obrubník, zámková dlažba, krokva, pomúrnica, kontralata, škridla, cokel, špaleta, lešenie, chránička, bager,
  minibager, domiešavač, autožeriav, nakladač, vibračná doska, žaba, flexa, zbíjačka, stavebný dozor, geodet, statik
`
  .split(',')
  .map((term) => term.trim());
