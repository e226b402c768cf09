/** Options for words that several entries use as their head. An entry's own options override them. */
export const IRREGULAR_NOUNS = `
  meter(stem=metr stroj); kábel(stem=kábl stroj ins.pl=káblami); kotol(stem=kotl stroj); sokel(stem=sokl stroj ins.pl=soklami)
  tehla(gen.pl=tehál); škridla(gen.pl=škridiel); výstuž(dlaň mass size=diameter); sieť(dlaň); zmes(kosť); oceľ(dlaň mass); rohož(dlaň)
  dvere(dlaň plural gen.pl=dverí dat.pl=dverám loc.pl=dverách); zárubňa(gen.pl=zárubní); tyč(dlaň); drť(dlaň mass); čerpadlo(gen.pl=čerpadiel)
  okno(gen.pl=okien); sklo(gen.pl=skiel); pás(gen.sg=pásu); náter(gen.sg=náteru loc.sg=nátere); poter(gen.sg=poteru loc.sg=potere)
  panel(gen.sg=panela); ventil(gen.sg=ventilu); hranol(gen.sg=hranola); stĺp(gen.sg=stĺpa); rúra(size=diameter); rúrka(size=diameter)
  klinec(ins.pl=klincami); valec(ins.pl=valcami); stroj(ins.pl=strojmi); práca(gen.pl=prác); deň(stem=dň nom.pl=dni gen.pl=dní ins.pl=dňami)
  tvárnica(size=cm); lišta(gen.pl=líšt); kameň(ins.pl=kameňmi); žľab(gen.sg=žľabu); vozidlo(gen.pl=vozidiel load); auto(load); žeriav(gen.sg=žeriava)
`;
