import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';

test.each([
  ['minuli sme paletu tehál', 'Spotrebovala sa 1 paleta tehál.'],
  ['minuli sme tri vrecia malty', 'Spotrebovali sa 3 vrecia malty.'],
  ['minuli sme osem vriec malty', 'Spotrebovalo sa 8 vriec malty.'],
  ['minuli sme vrece a pol malty', 'Spotrebovalo sa 1,5 vreca malty.'],
  ['doviezli nám 4 palety cihiel', 'Boli dodané 4 palety tehál.'],
  ['prišli okná, 14 kusov', 'Bolo dodaných 14 ks okien.'],
])('makes the verb agree with the quantity in "%s"', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['a subject that is only a numeral', 'jedna bola rozbitá', 'Jedna bola rozbitá.'],
  ['a past form that resembles a Czech adjective', 'v pivnici praskla hadica', 'V pivnici praskla hadica.'],
])('keeps the spoken verb for %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['dokončili sme starý šalung', 'Dokončilo sa staré debnenie.'],
  ['bager prišiel a začal kopať', 'Rýpadlo prišlo a začalo kopať.'],
  ['žaba je pokazená', 'Vibračné ubíjadlo je pokazené.'],
  ['doviezli vatu a murári ju vyniesli', 'Bola dodaná minerálna vlna a murári ju vyniesli.'],
  ['prišla penetrácia a maliar ju naniesol', 'Bol dodaný penetračný náter a maliar ho naniesol.'],
])('follows the gender of the standard term in "%s"', (transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['a modal verb', 'musíme prerobiť stenu', 'Je potrebné prerobiť stenu.'],
  ['the future', 'zajtra budeme murovať priečky', 'Zajtra sa budú murovať priečky.'],
  ['remaining stock', 'tmelu máme ešte tri vrecia', 'Zostávajú ešte 3 vrecia tmelu.'],
  ['a headcount', 'bolo nás šesť', 'Na stavbe bolo 6 pracovníkov.'],
  ['a person as the object', 'zavolali sme statika', 'Bol zavolaný statik.'],
  ['a reflexive verb', 'dohodli sme sa s investorom', 'Pracovníci sa dohodli s investorom.'],
  ['a shared object', 'stenu sme obrúsili a natreli', 'Stena sa obrúsila a natrela.'],
  ['a running machine', 'miešačka išla celý deň', 'Miešačka bola v prevádzke celý deň.'],
  ['unlisted words', 'torkrétovali sme čadičovú balustrádu', 'Torkrétovala sa čadičová balustráda.'],
  ['a reason', 'nebetónovali sme lebo pršalo', 'Nebetónovalo sa, pretože pršalo.'],
  ['a leading condition', 'keď prestalo pršať murovali sme', 'Keď prestalo pršať, murovalo sa.'],
])('rewrites %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  'Uložilo sa 14,5 m³ betónu C25/30, ktorý sa zhutnil ponorným vibrátorom.',
  'Stavebný dozor Ing. Novák prevzal výstuž stropu nad 1. NP (bez pripomienok) a povolil betonáž.',
  'Stena má v strede odchýlku 2 cm a je potrebné ju prerobiť.',
  'Teplota o 7.00 h: -2 °C, o 13.00 h: +4 °C.',
  'Muroval sa štít z tvárnic Ytong hrúbky 30 cm. Okolo 14.00 h došlo k poruche miešačky.',
])('leaves the formal text "%s" unchanged', (text) => {
  expect(formatTranscript(text).formalText).toBe(text);
});

test.each([
  ['the active voice of an imperfective verb', 'hlásia mráz', 'Hlásia mráz.'],
  ['the future tense in a passive', 'okná privezú v utorok', 'Okná budú dodané v utorok.'],
  ['the short ending of a possessive', 'poškodili sme susedovu bránu', 'Poškodila sa susedova brána.'],
  ['a standard word that has a synonym', 'šofér zložil bojler', 'Šofér zložil bojler.'],
  ['a brand', 'nasypali sme liapor', 'Nasypal sa keramzit Liapor.'],
  ['the meaning of a verb that „sa“ would change', 'dostali sme pokutu', 'Pracovníci dostali pokutu.'],
  ['the verb of a shortage', 'lepidlo sa nám minulo', 'Lepidlo sa minulo.'],
  ['a „sa“ that two verbs share', 'Vyzdvihli sa a osadili 2 okná.', 'Vyzdvihli sa a osadili 2 okná.'],
  ['the subject of an unlisted verb', 'dvere škrípali', 'Dvere škrípali.'],
  [
    'the case of both nouns after „medzi“',
    'medzi dno a steny sme nalepili pásku',
    'Medzi dno a steny sa nalepila páska.',
  ],
])('keeps %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  [
    'an object after two verbs',
    'napustili a odvzdušnili sme podlahovku',
    'Napustilo sa a odvzdušnilo podlahové vykurovanie.',
  ],
  ['a series of three verbs', 'steny sme oškrabali, umyli a natreli', 'Steny sa oškrabali, umyli a natreli.'],
  ['two passives', 'doviezli a vysypali fúru štrku', 'Bola dodaná a vysypaná 1 fúra štrku.'],
  ['an adjective after its noun', 'vymenili sme päť ventilov mosadzných', 'Vymenilo sa 5 mosadzných ventilov.'],
  ['an adjective in place of its noun', 'novú sme osadili', 'Nová sa osadila.'],
  ['a pronoun for replaced slang', 'prišla žaba a za ňou valec', 'Prišlo vibračné ubíjadlo a za ním valec.'],
  ['„čo“ as a subject', 'opravili sme žabu čo sa pokazila', 'Opravilo sa vibračné ubíjadlo, ktoré sa pokazilo.'],
  ['a predicate after a relative clause', 'bager čo sme si požičali tečie', 'Rýpadlo, ktoré sa požičalo, tečie.'],
  ['a headcount with a work verb', 'kábel sme ťahali štyria', 'Kábel ukladali štyria pracovníci.'],
  ['a headcount without a verb', 'partia päť ľudí', 'Na stavbe bolo 5 ľudí.'],
  ['the crew as an object', 'správca nás upozornil', 'Správca upozornil pracovníkov.'],
  ['unnamed visitors', 'prišli z vodární', 'Prišli pracovníci z vodární.'],
  ['a heading of two topics', 'dom v Stupave strecha', 'Dom v Stupave, strecha.'],
  [
    'a condition with „tak“',
    'liali sme poter keď zatvrdol tak sme ho zakryli',
    'Lial sa poter. Keď zatvrdol, tak sa zakryl.',
  ],
  ['a limited condition', 'geodet príde až keď bude výkop', 'Geodet príde, až keď bude výkop.'],
  ['an embedded clause', 'otĺkli sme čo bolo duté a umyli stenu', 'Otĺklo sa, čo bolo duté, a umyla sa stena.'],
  ['„vyšlo to na“', 'vyšlo to na 9 balíkov', 'Spotrebovalo sa na to 9 balíkov.'],
  ['the object of „treba“', 'treba novú flexu', 'Je potrebná nová uhlová brúska.'],
  ['„sme“ as a copula', 'sme v sklze', 'Pracovníci sú v sklze.'],
  [
    'a clause that omits its verb',
    'steny sme natreli dvakrát strop iba raz',
    'Steny sa natreli dvakrát, strop iba raz.',
  ],
  ['a spoken range', 'položili sme dvadsať dvadsaťpäť štvorcov dlažby', 'Položilo sa 20 až 25 m² dlažby.'],
  ['an early shift', 'robili sme od piatej do jednej', 'Pracovalo sa od 5.00 do 13.00 h.'],
  ['a count at the start of a sentence', 'tri krokvy boli krivé', 'Tri krokvy boli krivé.'],
  ['the object of „nechať“', 'tri palety sme nechali schnúť', 'Tri palety sa nechali schnúť.'],
  ['an object after an adverbial', 'v piatok stenu dokončíme', 'V piatok sa stena dokončí.'],
  ['a slang participle', 'múr je odšalovaný', 'Múr je oddebnený.'],
  ['a compound word without diacritics', 'steny su tenkostenne', 'Steny sú tenkostenné.'],
  ['a brand that is also slang for its noun', 'Osadili sme vložky Miako.', 'Osadili sa vložky Miako.'],
  ['a size without a noun', 'v dvojke zatieklo', 'V čísle 2 zatieklo.'],
])('formalises %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test('makes the bare object „jednu“ a feminine subject', () => {
  expect(formatTranscript('jednu sme vrátili').formalText).toBe('Jedna bola vrátená.');
});

test('puts the clitic „jej“ between the copula and the participle', () => {
  expect(formatTranscript('povedali sme jej').formalText).toBe('Bolo jej oznámené.');
});

test.each(['boli sme dvaja u lekára', 'boli sme traja doma', 'boli sme dvaja po materiál'])(
  'does not place the workers of "%s" on the site',
  (transcript) => {
    expect(formatTranscript(transcript).formalText).not.toMatch(/na stavbe/i);
  },
);

test.each([
  ['a route', 'kábel išiel von cez stenu', 'Kábel viedol von cez stenu.'],
  ['a falling level', 'voda išla dole', 'Voda išla dole.'],
])('reads %s as no demolition', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['ambiguous insulation without a unit', 'dali sme xps tridsiatku', 'Uložil sa XPS s rozmerom 30.'],
  ['ambiguous masonry without a unit', 'murovali sme z tehly päťdesiatky', 'Murovalo sa z tehly s rozmerom 50.'],
  ['impact insulation in millimetres', 'dali sme kročajovku dvadsiatku', 'Uložila sa kročajová izolácia hrúbky 20 mm.'],
])('writes the thickness of %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});
