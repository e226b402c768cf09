import { expect, test } from 'vitest';
import { formatTranscript } from '../../src/formatter/format-transcript';

test.each([
  ['a separated adverb', 'šalung dáme zajtra dole', 'Debnenie sa demontuje zajtra.'],
  ['a pronoun before the verb', 'o tretej sme to radšej zabalili', 'O 15.00 h sa radšej ukončili práce.'],
  ['a reflexive', 'investor sa bol pozrieť', 'Investor bol na obhliadke.'],
  ['an object', 'miešačka vypovedala službu', 'Miešačka zlyhala.'],
])('replaces a phrasal verb with %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['an adverb that opens the clause', 'dole sme dali fóliu', 'Dole sa položila fólia.'],
  ['a direction', 'zabalili sme to do fólie', 'Zabalilo sa to do fólie.'],
  ['a complement before it', 'statik sa na to príde pozrieť', 'Statik sa na to príde pozrieť.'],
])('keeps the literal sense of a phrasal verb with %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['a coating', 'na stenu sme dali penetrák', 'Na stenu sa naniesol penetračný náter.'],
  ['an aggregate', 'na dno sme šupli piesok', 'Na dno sa nasypal piesok.'],
  ['an ingredient', 'do betónu sme dali plastifikátor', 'Do betónu sa pridal plastifikátor.'],
  ['a cable', 'do drážok sme nahádzali káble', 'Do drážok sa uložili káble.'],
  ['a fitting', 'dali sme dva ventily', 'Osadili sa 2 ventily.'],
  ['a wall', 'vytiahli sme štít', 'Vymuroval sa štít.'],
  ['an instrument', 'steny sme prebehli šmirgľom', 'Steny sa prebrúsili brúsnym papierom.'],
  ['an absent person', 'klampiar sa neukázal', 'Klampiar sa nedostavil.'],
  ['a supplier', 'z obchodu som dotiahol lepidlo', 'Z obchodu sa doviezlo lepidlo.'],
  ['a broken machine', 'centrála nám odišla', 'Elektrocentrála zlyhala.'],
])('chooses the standard verb for %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['slang with „sa“ for an intransitive verb', 'geodet sa dotrepal o desiatej', 'Geodet prišiel o 10.00 h.'],
  [
    'a structure as the subject of a consumption',
    'rampa zhltla päť kubíkov betónu',
    'Na rampu sa spotrebovalo 5 m³ betónu.',
  ],
  ['a structure whose form can be an object', 'múr zožral štyri palety', 'Na múr sa spotrebovali 4 palety.'],
  ['„ísť dole“ as a removal', 'stará omietka išla dole', 'Stará omietka sa odstránila.'],
  ['a future modal', 'budeme musieť prerobiť stenu', 'Bude potrebné prerobiť stenu.'],
  ['a plan in the present tense', 'zajtra betónujeme strop', 'Zajtra sa bude betónovať strop.'],
  ['a verb with an ambiguous reflexive', 'vrátili sme dve palety tehál', 'Boli vrátené 2 palety tehál.'],
  ['an opinion', 'myslím, že malta vystačí', 'Predpokladá sa, že malta vystačí.'],
  ['„sám“ as a headcount of one', 'robil som sám', 'Na stavbe pracoval jeden pracovník.'],
])('rewrites %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['an animal', 'kábel prehrýzli potkany', 'Kábel prehrýzli potkany.'],
  ['an inanimate plural before an object', 'korene nadvihli dlažbu', 'Korene nadvihli dlažbu.'],
  ['„ten“', 'volal som statikovi a ten povolil betonáž', 'Volalo sa statikovi a ten povolil betonáž.'],
  ['the previous object', 'naniesli sme penetráciu, schla hodinu', 'Naniesol sa penetračný náter. Schol hodinu.'],
])('finds %s as the subject', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test.each([
  ['a standard verb that ends like slang', 'meranie zopakujú', 'Meranie zopakujú.'],
  ['slang for „dať“ without an object', 'auto vrazilo do plota', 'Auto vrazilo do plota.'],
  ['a weather verb after a counted subject', 'zostalo 6 vriec a začalo pršať', 'Zostalo 6 vriec a začalo pršať.'],
])('does not rewrite %s', (_name, transcript, expected) => {
  expect(formatTranscript(transcript).formalText).toBe(expected);
});

test('gives an impersonal modal no object from the previous clause', () => {
  expect(formatTranscript('peny išlo päť kartuší v ambulancii sa nedalo robiť').formalText).toBe(
    'Spotrebovalo sa 5 kartuší peny. V ambulancii sa nedalo pracovať.',
  );
});

test('repeats „sa“ for coordinated verbs that differ in agreement', () => {
  expect(formatTranscript('žeriav zdvihol väzníky, osadili sme ich štrnásť a zavetrovali latami').formalText).toContain(
    'sa ich 14 a zavetrovali sa latami.',
  );
});

test('reads an unlisted plural in „-áci“ as a personal subject', () => {
  expect(formatTranscript('Anhydriťáci naliali poter.').formalText).toBe('Anhydriťáci naliali poter.');
});
